// Package httpserver configures Fiber: limits, request logs, error responses,
// and the authentication and validation that the contract declares.
package httpserver

import (
	"errors"
	"fmt"
	"log/slog"
	"math"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/helmet"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
)

const (
	readTimeout  = 2 * time.Minute
	writeTimeout = 2 * time.Minute
	idleTimeout  = 2 * time.Minute
)

var (
	errMalformedRequest = apperror.New(fiber.StatusBadRequest, "malformed_request", "This request could not be read.")
	errBodyTooLarge     = apperror.New(fiber.StatusRequestEntityTooLarge, "too_large", "This is too much to send at once.")
	errUnknownRoute     = apperror.NotFound("This could not be found.")
	errUnavailable      = apperror.New(fiber.StatusServiceUnavailable, "unavailable", "Firnline is unavailable right now. Please try again.")
	errInternal         = apperror.New(fiber.StatusInternalServerError, "internal", "Something went wrong on our side. Please try again.")
)

// NewRouter returns a router with no routes. On a request from one of trustedProxies, the client's
// address is the last entry of X-Forwarded-For that is not a trusted proxy.
func NewRouter(logger *slog.Logger, trustedProxies []string) *fiber.App {
	config := fiber.Config{
		Immutable:               true,
		CaseSensitive:           true,
		DisableHeadAutoRegister: true,
		BodyLimit:               maxSmallBodyBytes,
		// The upload handler reads the raw body, so parsing it first would only make copies.
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 writeError,
	}
	if len(trustedProxies) > 0 {
		config.TrustProxy = true
		config.TrustProxyConfig = fiber.TrustProxyConfig{Proxies: trustedProxies}
		config.ProxyHeader = fiber.HeaderXForwardedFor
		// Without this, Fiber returns the whole header, including what the client wrote.
		config.EnableIPValidation = true
	}
	router := fiber.New(config)
	router.Use(requestid.New(), newRequestLogger(logger), setCommonHeaders)
	// Only a file can open in a browser. On JSON, these headers would outweigh most bodies.
	router.Use("/media", helmet.New())
	router.Use(recover.New(recover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c fiber.Ctx, value any) {
			logger.Error("handler panicked", "requestId", requestid.FromContext(c), "panic", fmt.Sprint(value), "stack", string(debug.Stack()))
		},
	}))
	router.Use(compress.New(compress.Config{Next: isMediaRequest}), newETagMiddleware())
	return router
}

// isMediaRequest reports whether the response is a file, which is compressed already and never changes.
func isMediaRequest(c fiber.Ctx) bool {
	return strings.HasPrefix(c.Path(), "/media/")
}

func setCommonHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}

// newRequestLogger logs the route pattern and never the URL, whose query can hold coordinates.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		handlerError := c.Next()
		if handlerError != nil {
			if err := writeError(c, handlerError); err != nil {
				return err
			}
		}

		status := c.Response().StatusCode()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestid.FromContext(c)),
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", status),
			slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if status >= fiber.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", handlerError))
		}
		logger.LogAttrs(c.Context(), level, "request", attributes...)
		return nil
	}
}

func writeError(c fiber.Ctx, err error) error {
	appError := ToAppError(err)
	body := api.ErrorBody{Code: appError.Code, Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = &appError.Fields
	}
	if appError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.Status(appError.Status)
	if render, ok := c.Locals(errorRendererKey{}).(ErrorRenderer); ok {
		return render(c, appError.Message)
	}
	return c.JSON(body)
}

// ErrorRenderer writes the body of an error response whose status is set.
type ErrorRenderer func(c fiber.Ctx, message string) error

type errorRendererKey struct{}

// SetErrorRenderer replaces the JSON error body for this request.
func SetErrorRenderer(c fiber.Ctx, render ErrorRenderer) {
	c.Locals(errorRendererKey{}, render)
}

// ToAppError returns what a client is told about err. A transient failure is a 503, because the
// app retries that without limit and gives up on a write after five 500s.
func ToAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsTransient(err) {
		return errUnavailable
	}
	fiberError, ok := errors.AsType[*fiber.Error](err)
	switch {
	case !ok || fiberError.Code >= fiber.StatusInternalServerError:
		return errInternal
	case fiberError.Code == fiber.StatusNotFound:
		return errUnknownRoute
	case fiberError.Code == fiber.StatusRequestEntityTooLarge:
		return errBodyTooLarge
	default:
		return apperror.New(fiberError.Code, errMalformedRequest.Code, errMalformedRequest.Message)
	}
}
