package httpserver

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	contract "firnline/api"
	"firnline/internal/api"
	"firnline/internal/auth"
)

// requestTimeout is below the app's 15 s. Fiber does not cancel a context on disconnect.
const requestTimeout = 12 * time.Second

// Authenticator checks bearer tokens.
type Authenticator interface {
	// Authenticate resolves token, or returns auth.ErrUnauthenticated.
	Authenticate(ctx context.Context, token string) (auth.Caller, error)
	// IsSignedToken checks token without a query, before a large body is read.
	IsSignedToken(token string) bool
}

// operation is what the contract declares about one route.
type operation struct {
	isPublic   bool
	isStream   bool
	parameters openapi3.Parameters
	// bodySchema is nil unless the operation takes a JSON body.
	bodySchema *openapi3.Schema
	// maxBodyBytes is 0 unless the operation takes a token and a body.
	maxBodyBytes int
}

// RegisterOperations serves the contract's operations with handler. A request reaches
// handler only once it is authenticated and valid.
func RegisterOperations(router *fiber.App, handler api.StrictServerInterface, authenticator Authenticator) error {
	document, err := contract.Load()
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	bodyLimiter{operations: indexOperations(document), isSignedToken: authenticator.IsSignedToken}.install(router)

	return registerGuardedOperations(router, handler, func(c fiber.Ctx, operation operation, next fiber.Handler) error {
		ctx := auth.WithClientIP(c.Context(), c.IP())
		// A stream is written after its handler returns, and sets its own deadline.
		if !operation.isStream {
			var cancel context.CancelFunc
			ctx, cancel = context.WithTimeout(ctx, requestTimeout)
			defer cancel()
		}
		if !operation.isPublic {
			caller, err := authenticator.Authenticate(ctx, parseBearerToken(c.Get(fiber.HeaderAuthorization)))
			if err != nil {
				return err
			}
			ctx = auth.WithCaller(ctx, caller)
		}
		c.SetContext(ctx)

		if err := validateParameters(c, operation); err != nil {
			return err
		}
		if err := validateBody(c, operation); err != nil {
			return err
		}
		return next(c)
	})
}

// operationGuard runs in place of an operation's handler, which is next.
type operationGuard func(c fiber.Ctx, operation operation, next fiber.Handler) error

func registerGuardedOperations(router fiber.Router, handler api.StrictServerInterface, guard operationGuard) error {
	document, err := contract.Load()
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	operations := indexOperations(document)

	middleware := func(c fiber.Ctx, next fiber.Handler) error {
		route := c.Method() + " " + c.Route().Path
		operation, ok := operations[route]
		if !ok {
			return fmt.Errorf("route %s is not in openapi.yaml", route)
		}
		return guard(c, operation, next)
	}
	api.RegisterHandlersWithOptions(router, api.NewStrictHandler(handler, nil), api.FiberServerOptions{
		HandlerMiddlewares: []api.HandlerMiddlewareFunc{middleware},
	})
	return nil
}

// indexOperations keys operations by method and Fiber route, such as "GET /gear/:id".
func indexOperations(document *openapi3.T) map[string]operation {
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			indexed := operation{isPublic: definition.Security != nil && len(*definition.Security) == 0}
			indexed.parameters = append(indexed.parameters, pathItem.Parameters...)
			indexed.parameters = append(indexed.parameters, definition.Parameters...)
			if body := definition.RequestBody; body != nil && body.Value.Content[fiber.MIMEApplicationJSON] != nil {
				indexed.bodySchema = body.Value.Content[fiber.MIMEApplicationJSON].Schema.Value
			}
			if definition.RequestBody != nil && !indexed.isPublic {
				indexed.maxBodyBytes = maxUploadBodyBytes
				if indexed.bodySchema != nil {
					indexed.maxBodyBytes = maxJSONBodyBytes
				}
			}
			if response := definition.Responses.Status(fiber.StatusOK); response != nil {
				indexed.isStream = response.Value.Content["text/event-stream"] != nil
			}
			operations[method+" "+toFiberPath.Replace(path)] = indexed
		}
	}
	return operations
}

func parseBearerToken(authorization string) string {
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
