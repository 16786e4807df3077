package app

import (
	"context"

	"gorm.io/gorm"

	"firnline/internal/api"
)

type healthHandler struct {
	db *gorm.DB
}

// GetHealth serves GET /health. It ignores Redis, whose loss only delays background work.
func (h healthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, err
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
