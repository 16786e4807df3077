package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"firnline/internal/applinks"
	"firnline/internal/legal"
)

const minJWTSecretBytes = 32

// DatabaseSettings are the settings that every command needs.
type DatabaseSettings struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

type serveSettings struct {
	DatabaseSettings
	Apps           applinks.Config
	Operator       legal.Operator
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	RedisNamespace string     `env:"REDIS_NAMESPACE" envDefault:"firnline"`
	JWTSecret      string     `env:"JWT_SECRET"`
	MediaDirectory string     `env:"MEDIA_DIRECTORY,notEmpty"`
	PublicURL      string     `env:"PUBLIC_URL"`
	Host           string     `env:"HOST"`
	Port           string     `env:"PORT" envDefault:"8443"`
	TLSCertFile    string     `env:"TLS_CERT_FILE"`
	TLSKeyFile     string     `env:"TLS_KEY_FILE"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	SMTPHost       string     `env:"SMTP_HOST,notEmpty"`
	SMTPPort       string     `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername   string     `env:"SMTP_USERNAME"`
	SMTPPassword   string     `env:"SMTP_PASSWORD"`
	MailFrom       string     `env:"MAIL_FROM,notEmpty"`
	RunsWorker     bool       `env:"RUN_WORKER" envDefault:"true"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// parseServeSettings reports every missing or invalid setting in one error.
func parseServeSettings(environment map[string]string) (serveSettings, error) {
	var settings serveSettings
	errs := []error{env.ParseWithOptions(&settings, env.Options{Environment: environment})}
	if len(settings.JWTSecret) < minJWTSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes", minJWTSecretBytes))
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	if parsed, err := url.Parse(settings.PublicURL); err != nil || parsed.Host == "" || settings.PublicURL != "https://"+parsed.Host {
		errs = append(errs, errors.New("PUBLIC_URL must be this server's https address without a path, such as https://firnline.example.com"))
	}
	if (settings.TLSCertFile == "") != (settings.TLSKeyFile == "") {
		errs = append(errs, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	}
	if settings.TLSCertFile == "" && len(settings.TrustedProxies) == 0 {
		errs = append(errs, errors.New("set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES if a proxy terminates TLS"))
	}
	for _, proxy := range settings.TrustedProxies {
		// Fiber would skip the entry, and all clients of that proxy would share its rate limits.
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or CIDR range", proxy))
		}
	}
	return settings, errors.Join(errs...)
}
