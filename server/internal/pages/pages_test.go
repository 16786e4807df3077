package pages_test

import (
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/apperror"
	"firnline/internal/httpserver"
	"firnline/internal/pages"
)

func TestPageEscapesTitleAndContent(t *testing.T) {
	t.Parallel()
	_, body := requestPage(t, func(c fiber.Ctx) error { return pages.RenderMessage(c, `"><b>Eiger`, "<script>1</script>") })

	assert.Contains(t, body, "<h1>&#34;&gt;&lt;b&gt;Eiger</h1>")
	assert.Contains(t, body, "<p>&lt;script&gt;1&lt;/script&gt;</p>")
}

func TestPageIsNotIndexed(t *testing.T) {
	t.Parallel()
	response, _ := requestPage(t, func(c fiber.Ctx) error { return pages.RenderMessage(c, "Eiger", "") })

	assert.Equal(t, "noindex, nofollow", response.Header.Get("X-Robots-Tag"))
}

func TestRefusalRendersAsAPage(t *testing.T) {
	t.Parallel()
	response, body := requestPage(t, func(fiber.Ctx) error { return apperror.NotFound("Ask for a new link.") })

	require.Equal(t, http.StatusNotFound, response.StatusCode)
	assert.Contains(t, body, "<p>Ask for a new link.</p>")
}

func TestInternalErrorIsNotShown(t *testing.T) {
	t.Parallel()
	response, body := requestPage(t, func(fiber.Ctx) error { return errors.New("relation is missing") })

	require.Equal(t, http.StatusInternalServerError, response.StatusCode)
	assert.NotContains(t, body, "relation is missing")
}

func requestPage(t *testing.T, handle fiber.Handler) (http.Response, string) {
	t.Helper()
	router := httpserver.NewRouter(slog.New(slog.DiscardHandler), nil)
	router.Get("/", pages.NewHandler(handle))
	response, err := router.Test(httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil), fiber.TestConfig{Timeout: time.Minute})
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return *response, string(body)
}
