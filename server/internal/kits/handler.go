package kits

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

// ListKits serves GET /kits.
func (h Handler) ListKits(ctx context.Context, request api.ListKitsRequestObject) (api.ListKitsResponseObject, error) {
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListKits200JSONResponse{
		Items:      api.MapSlice(page.Rows, Kit.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// CreateKit serves POST /kits.
func (h Handler) CreateKit(ctx context.Context, request api.CreateKitRequestObject) (api.CreateKitResponseObject, error) {
	kit, err := h.service.Create(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateKit201JSONResponse(kit.ToAPI()), nil
}

// UpdateKit serves PATCH /kits/{id}.
func (h Handler) UpdateKit(ctx context.Context, request api.UpdateKitRequestObject) (api.UpdateKitResponseObject, error) {
	if err := h.service.Update(ctx, auth.GetUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	return api.UpdateKit204Response{}, nil
}

// DeleteKit serves DELETE /kits/{id}.
func (h Handler) DeleteKit(ctx context.Context, request api.DeleteKitRequestObject) (api.DeleteKitResponseObject, error) {
	if err := h.service.Delete(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteKit204Response{}, nil
}
