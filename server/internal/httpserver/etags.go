package httpserver

import (
	"bytes"
	"context"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/etag"
	"github.com/valyala/fasthttp"

	"firnline/internal/api"
)

// requestContextKey is the Locals key of the context that an internal request inherits.
type requestContextKey struct{}

// newETagMiddleware tags GET responses with a hash of the uncompressed body, unless the handler set a tag.
func newETagMiddleware() fiber.Handler {
	return etag.New(etag.Config{
		Weak: true,
		Next: func(c fiber.Ctx) bool { return c.Method() != fiber.MethodGet || isMediaRequest(c) },
	})
}

// ETagReader runs the contract's GET operations in process. Its zero value is ready for Register.
type ETagReader struct {
	handleRequest fasthttp.RequestHandler
}

// Register sets the operations' handler. Call it once, while wiring.
func (r *ETagReader) Register(handler api.StrictServerInterface) error {
	router := fiber.New(fiber.Config{Immutable: true, CaseSensitive: true})
	router.Use(newETagMiddleware(), func(c fiber.Ctx) error {
		if isMediaRequest(c) {
			return fiber.ErrNotFound
		}
		return c.Next()
	})
	err := registerGuardedOperations(router, handler, func(c fiber.Ctx, operation operation, next fiber.Handler) error {
		c.SetContext(fiber.Locals[context.Context](c, requestContextKey{}))
		if err := validateParameters(c, operation); err != nil {
			return err
		}
		return next(c)
	})
	r.handleRequest = router.Handler()
	return err
}

// ReadResponse returns the ETag and body with which GET url would answer the caller of ctx.
// Both are empty unless it would answer 200 with JSON.
func (r *ETagReader) ReadResponse(ctx context.Context, url string) (entityTag string, body []byte) {
	var request fasthttp.Request
	request.SetRequestURI(url)
	var requestCtx fasthttp.RequestCtx
	requestCtx.Init(&request, nil, nil)
	requestCtx.SetUserValue(requestContextKey{}, ctx)
	r.handleRequest(&requestCtx)
	response := &requestCtx.Response
	if response.StatusCode() != fiber.StatusOK || !bytes.HasPrefix(response.Header.ContentType(), []byte(fiber.MIMEApplicationJSON)) {
		return "", nil
	}
	return string(response.Header.Peek(fiber.HeaderETag)), response.Body()
}
