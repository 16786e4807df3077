package teamgear

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
)

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// GetTeamGear serves GET /outings/{id}/team-gear.
func (h Handler) GetTeamGear(ctx context.Context, request api.GetTeamGearRequestObject) (api.GetTeamGearResponseObject, error) {
	team, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTeamGear200JSONResponse(team.ToAPI()), nil
}
