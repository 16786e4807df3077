package legal_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/legal"
)

func TestEachPageNamesTheOperatorAsText(t *testing.T) {
	t.Parallel()
	router := fiber.New()
	legal.RegisterPages(router, legal.Operator{Name: "Rock & <Ice>", SupportEmail: "help@example.com"})

	for _, path := range []string{"/terms", "/privacy", "/contact"} {
		response, err := router.Test(httptest.NewRequest(http.MethodGet, path, nil), fiber.TestConfig{})
		require.NoError(t, err)
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())

		assert.Contains(t, string(body), "Rock &amp; &lt;Ice&gt;", path)
		assert.Contains(t, string(body), "mailto:help@example.com", path)
	}
}
