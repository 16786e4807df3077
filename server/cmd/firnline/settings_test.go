package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestServeNamesEveryMissingSetting(t *testing.T) {
	_, err := parseServeSettings(map[string]string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "OPERATOR_NAME", "SUPPORT_EMAIL", "MEDIA_DIRECTORY", "PUBLIC_URL", "SMTP_HOST", "MAIL_FROM", "TLS_CERT_FILE", "TRUSTED_PROXIES"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestTrustedProxyReplacesTLS(t *testing.T) {
	_, err := parseServeSettings(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8"})

	assert.NotContains(t, err.Error(), "TLS_CERT_FILE")
}

func TestTrustedProxyMustBeAnAddressOrRange(t *testing.T) {
	_, err := parseServeSettings(map[string]string{"TRUSTED_PROXIES": "10.0.0.1,proxy.example.com"})

	assert.ErrorContains(t, err, `TRUSTED_PROXIES entry "proxy.example.com"`)
}

func TestPublicURLMustBeAnHTTPSOrigin(t *testing.T) {
	for _, value := range []string{"firnline.example", "http://firnline.example", "https://firnline.example/api"} {
		_, err := parseServeSettings(map[string]string{"PUBLIC_URL": value})

		assert.ErrorContains(t, err, "PUBLIC_URL", value)
	}
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	settings, _ := parseServeSettings(map[string]string{"PUBLIC_URL": "https://firnline.example/"})

	assert.Equal(t, "https://firnline.example", settings.PublicURL)
}
