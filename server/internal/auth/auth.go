// Package auth carries the identity of a request's sender in its context.
package auth

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

// ErrUnauthenticated answers a missing, invalid, expired or revoked token.
var ErrUnauthenticated = apperror.New(http.StatusUnauthorized, "unauthenticated", "Please sign in again.")

// Caller is the signed-in user. Role is read from the database on every request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
}

type (
	callerKey   struct{}
	clientIPKey struct{}
)

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// FindCaller returns the caller, and whether the request was authenticated.
func FindCaller(ctx context.Context) (Caller, bool) {
	caller, ok := ctx.Value(callerKey{}).(Caller)
	return caller, ok
}

// GetCaller returns the caller. It panics in an operation that the contract marks as public.
func GetCaller(ctx context.Context) Caller {
	caller, ok := FindCaller(ctx)
	if !ok {
		panic("auth: context has no caller")
	}
	return caller
}

// GetUserID returns the caller's user id.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetCaller(ctx).UserID
}

// RequireRole returns a 403 error unless the caller has role.
func RequireRole(ctx context.Context, role api.Role) error {
	if GetCaller(ctx).Role != role {
		return apperror.Forbidden("Only a " + string(role) + " can do this.")
	}
	return nil
}

// WithClientIP returns a context that carries the sender's IP address.
func WithClientIP(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientIPKey{}, address)
}

// GetClientIP returns the sender's IP address, for rate limits.
func GetClientIP(ctx context.Context) string {
	address, _ := ctx.Value(clientIPKey{}).(string)
	return address
}
