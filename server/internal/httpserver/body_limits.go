package httpserver

import (
	"errors"
	"io"
	"net"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"firnline/internal/auth"
)

const (
	// maxSmallBodyBytes applies without a token, and to every route that declares no larger body.
	maxSmallBodyBytes = 16 << 10
	// maxJSONBodyBytes fits a batch of 1,000 gear items with the longest notes.
	maxJSONBodyBytes   = 5 << 20
	maxUploadBodyBytes = 10 << 20
	// minUploadBytesPerSecond is 32 kbit/s. A request's body extends readTimeout at that rate.
	minUploadBytesPerSecond = 4000
	discardTimeout          = 5 * time.Second
)

// bodyLimiter decides from a request's header alone how large a body the server reads.
type bodyLimiter struct {
	operations    map[string]operation
	isSignedToken func(token string) bool
}

// install raises the limit of router for the requests that may have a large body.
func (l bodyLimiter) install(router *fiber.App) {
	server := router.Server()
	server.HeaderReceived = l.getRequestConfig
	writeServerError := server.ErrorHandler
	server.ErrorHandler = func(ctx *fasthttp.RequestCtx, err error) {
		if !errors.Is(err, fasthttp.ErrBodyTooLarge) {
			writeServerError(ctx, err)
			return
		}
		c := router.AcquireCtx(ctx)
		defer router.ReleaseCtx(c)
		_ = writeError(c, l.getRefusal(&ctx.Request.Header))
		sendAndDiscardBody(ctx)
	}
}

// getRefusal prefers a 401, after which the app keeps a queued write for the next sign-in.
func (l bodyLimiter) getRefusal(header *fasthttp.RequestHeader) error {
	if l.getRouteLimit(header) > maxSmallBodyBytes && !l.hasSignedToken(header) {
		return auth.ErrUnauthenticated
	}
	return errBodyTooLarge
}

// sendAndDiscardBody ends the response, and then discards what the client is still sending.
// Closing a connection that has unread data resets it, and the client would lose the response.
func sendAndDiscardBody(ctx *fasthttp.RequestCtx) {
	connection, canHalfClose := ctx.Conn().(interface {
		net.Conn
		CloseWrite() error
	})
	if !canHalfClose {
		return
	}
	ctx.SetConnectionClose()
	_ = connection.SetDeadline(time.Now().Add(discardTimeout))
	if _, err := ctx.Response.WriteTo(connection); err == nil && connection.CloseWrite() == nil {
		_, _ = io.CopyN(io.Discard, connection, 2*maxUploadBodyBytes)
	}
}

func (l bodyLimiter) getRequestConfig(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	config := fasthttp.RequestConfig{MaxRequestBodySize: maxSmallBodyBytes, ReadTimeout: readTimeout}
	isChunked := header.ContentLength() == -1
	if (isChunked || header.ContentLength() > maxSmallBodyBytes) && l.hasSignedToken(header) {
		config.MaxRequestBodySize = l.getRouteLimit(header)
		bodyBytes := min(header.ContentLength(), config.MaxRequestBodySize)
		config.ReadTimeout += time.Duration(bodyBytes/minUploadBytesPerSecond) * time.Second
	}
	return config
}

func (l bodyLimiter) hasSignedToken(header *fasthttp.RequestHeader) bool {
	return l.isSignedToken(parseBearerToken(string(header.Peek(fiber.HeaderAuthorization))))
}

func (l bodyLimiter) getRouteLimit(header *fasthttp.RequestHeader) int {
	path, _, _ := strings.Cut(string(header.RequestURI()), "?")
	limit := maxSmallBodyBytes
	for route, operation := range l.operations {
		pattern, hasMethod := strings.CutPrefix(route, string(header.Method())+" ")
		if hasMethod && operation.maxBodyBytes > limit && fiber.RoutePatternMatch(path, pattern) {
			limit = operation.maxBodyBytes
		}
	}
	return limit
}
