// Package applinks serves the files with which iOS and Android let the app open invitation links.
package applinks

import "github.com/gofiber/fiber/v3"

// applicationID equals APPLICATION_ID in app.config.ts.
const applicationID = "app.firnline"

// Config describes the published apps. Each field is empty until its app is published.
type Config struct {
	AppStoreURL  string `env:"APP_STORE_URL"`
	PlayStoreURL string `env:"PLAY_STORE_URL"`
	AppleTeamID  string `env:"APPLE_TEAM_ID"`
	// AndroidCertFingerprints holds the SHA-256 fingerprints of the app's signing certificates.
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// RegisterRoutes serves the association file of each platform that config describes.
func RegisterRoutes(router fiber.Router, config Config) {
	if config.AppleTeamID != "" {
		router.Get("/.well-known/apple-app-site-association", func(c fiber.Ctx) error {
			return c.JSON(fiber.Map{"applinks": fiber.Map{"details": []fiber.Map{{
				"appIDs":     []string{config.AppleTeamID + "." + applicationID},
				"components": []fiber.Map{{"/": "/invitation/*"}},
			}}}})
		})
	}
	if len(config.AndroidCertFingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", func(c fiber.Ctx) error {
			return c.JSON([]fiber.Map{{
				"relation": []string{"delegate_permission/common.handle_all_urls"},
				"target":   fiber.Map{"namespace": "android_app", "package_name": applicationID, "sha256_cert_fingerprints": config.AndroidCertFingerprints},
			}})
		})
	}
}
