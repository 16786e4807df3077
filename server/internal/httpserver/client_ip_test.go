package httpserver_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/httpserver"
)

func TestClientAddressIsTheLastUntrustedHop(t *testing.T) {
	t.Parallel()
	// Fiber's in-memory test connection comes from this address.
	const peerAddress = "0.0.0.0"
	trustedProxies := []string{peerAddress, "10.0.0.0/8"}
	for name, scenario := range map[string]struct {
		trustedProxies  []string
		headerLines     []string
		expectedAddress string
	}{
		"one proxy":               {trustedProxies, []string{"203.0.113.7"}, "203.0.113.7"},
		"two proxies":             {trustedProxies, []string{"203.0.113.7, 10.0.0.2"}, "203.0.113.7"},
		"entry from the client":   {trustedProxies, []string{"198.51.100.1, 203.0.113.7"}, "203.0.113.7"},
		"header from the client":  {trustedProxies, []string{"198.51.100.1", "203.0.113.7"}, "203.0.113.7"},
		"peer is another address": {[]string{"10.0.0.0/8"}, []string{"198.51.100.1"}, peerAddress},
		"no proxy is trusted":     {nil, []string{"198.51.100.1"}, peerAddress},
	} {
		t.Run(name, func(t *testing.T) {
			router := httpserver.NewRouter(slog.New(slog.DiscardHandler), scenario.trustedProxies)
			router.Get("/", func(c fiber.Ctx) error { return c.SendString(c.IP()) })
			request := httptest.NewRequest(http.MethodGet, "/", nil)
			request.Header[fiber.HeaderXForwardedFor] = scenario.headerLines

			response, err := router.Test(request, fiber.TestConfig{})
			require.NoError(t, err)
			defer response.Body.Close()

			address, err := io.ReadAll(response.Body)
			require.NoError(t, err)
			assert.Equal(t, scenario.expectedAddress, string(address))
		})
	}
}
