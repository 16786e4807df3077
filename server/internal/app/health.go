package app

import (
	"context"
	"errors"
	"net/http"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

var errUnavailable = apperror.New(http.StatusServiceUnavailable, "unavailable", "Firnline is unavailable right now. Please try again.")

// GetHealth serves GET /health. It ignores Redis, whose loss only delays background work.
func (a *App) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := a.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
