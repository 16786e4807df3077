// Package apperror defines the error that reaches API clients. Any other error answers 500 or 503.
package apperror

import (
	"net/http"
	"time"
)

// Error is a refusal. The app shows Message and the values of Fields to the user as is.
type Error struct {
	Status     int
	Code       string
	Message    string
	Fields     map[string]string
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error with any HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NotFound returns a 404, also for a resource that the caller may not see.
func NotFound(message string) *Error {
	return New(http.StatusNotFound, "not_found", message)
}

// Forbidden returns a 403, for an action on a resource that the caller may see.
func Forbidden(message string) *Error {
	return New(http.StatusForbidden, "forbidden", message)
}

// Conflict returns a 409, for an action that the resource's state does not allow.
func Conflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// Invalid returns a 422 with a message for each field.
func Invalid(message string, fields map[string]string) *Error {
	return &Error{Status: http.StatusUnprocessableEntity, Code: "invalid", Message: message, Fields: fields}
}

// InvalidField returns a 422 for one field, named as in the request's JSON.
func InvalidField(field, message string) *Error {
	return Invalid(message, map[string]string{field: message})
}
