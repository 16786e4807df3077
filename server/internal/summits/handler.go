package summits

import (
	"context"

	"firnline/internal/api"
)

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// ListSummits serves GET /summits.
func (h Handler) ListSummits(ctx context.Context, request api.ListSummitsRequestObject) (api.ListSummitsResponseObject, error) {
	page, err := h.service.List(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListSummits200JSONResponse{
		Items:      api.MapSlice(page.Rows, Summit.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// GetSummit serves GET /summits/{id}.
func (h Handler) GetSummit(ctx context.Context, request api.GetSummitRequestObject) (api.GetSummitResponseObject, error) {
	summit, err := h.service.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSummit200JSONResponse(summit.ToAPI()), nil
}
