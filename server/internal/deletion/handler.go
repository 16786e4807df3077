package deletion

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

// DeleteMe serves DELETE /me.
func (h Handler) DeleteMe(ctx context.Context, request api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	if err := h.service.RequestDeletion(ctx, auth.GetUserID(ctx), request.Body.Password); err != nil {
		return nil, err
	}
	return api.DeleteMe204Response{}, nil
}
