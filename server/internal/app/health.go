package app

import (
	"context"

	"firnline/internal/api"
)

// GetHealth serves GET /health. It ignores Redis, whose loss only delays background work.
func (a *App) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := a.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, err
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
