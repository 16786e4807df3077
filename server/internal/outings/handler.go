package outings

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

// ListOutings serves GET /outings.
func (h Handler) ListOutings(ctx context.Context, request api.ListOutingsRequestObject) (api.ListOutingsResponseObject, error) {
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListOutings200JSONResponse{
		Items:      api.MapSlice(page.Rows, View.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// CreateOuting serves POST /outings.
func (h Handler) CreateOuting(ctx context.Context, request api.CreateOutingRequestObject) (api.CreateOutingResponseObject, error) {
	outing, err := h.service.Create(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateOuting201JSONResponse(outing.ToAPI()), nil
}

// GetOuting serves GET /outings/{id}.
func (h Handler) GetOuting(ctx context.Context, request api.GetOutingRequestObject) (api.GetOutingResponseObject, error) {
	outing, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetOuting200JSONResponse(outing.ToAPI()), nil
}

// UpdateOuting serves PATCH /outings/{id}.
func (h Handler) UpdateOuting(ctx context.Context, request api.UpdateOutingRequestObject) (api.UpdateOutingResponseObject, error) {
	outing, err := h.service.Update(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateOuting200JSONResponse(outing.ToAPI()), nil
}

// CompleteOuting serves POST /outings/{id}/complete.
func (h Handler) CompleteOuting(ctx context.Context, request api.CompleteOutingRequestObject) (api.CompleteOutingResponseObject, error) {
	outing, err := h.service.Close(ctx, auth.GetUserID(ctx), request.ID, api.OutingStatusCompleted)
	if err != nil {
		return nil, err
	}
	return api.CompleteOuting200JSONResponse(outing.ToAPI()), nil
}

// UpdateOutingResult serves PATCH /outings/{id}/result.
func (h Handler) UpdateOutingResult(ctx context.Context, request api.UpdateOutingResultRequestObject) (api.UpdateOutingResultResponseObject, error) {
	outing, err := h.service.SetResult(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateOutingResult200JSONResponse(outing.ToAPI()), nil
}

// ListSummitOutings serves GET /summits/{id}/outings.
func (h Handler) ListSummitOutings(ctx context.Context, request api.ListSummitOutingsRequestObject) (api.ListSummitOutingsResponseObject, error) {
	lists, err := h.service.ListForSummit(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListSummitOutings200JSONResponse{
		Open:   api.MapSlice(lists.Open, View.ToAPI),
		Recent: api.MapSlice(lists.Recent, RecentOuting.ToAPI),
	}, nil
}
