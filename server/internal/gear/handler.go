package gear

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

// ListGearItems serves GET /gear.
func (h Handler) ListGearItems(ctx context.Context, request api.ListGearItemsRequestObject) (api.ListGearItemsResponseObject, error) {
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListGearItems200JSONResponse{
		Items:      api.MapSlice(page.Rows, Item.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// CreateGearItem serves POST /gear.
func (h Handler) CreateGearItem(ctx context.Context, request api.CreateGearItemRequestObject) (api.CreateGearItemResponseObject, error) {
	item, err := h.service.Create(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateGearItem201JSONResponse(item.ToAPI()), nil
}

// CreateGearItems serves POST /gear/batch.
func (h Handler) CreateGearItems(ctx context.Context, request api.CreateGearItemsRequestObject) (api.CreateGearItemsResponseObject, error) {
	if err := h.service.CreateBatch(ctx, auth.GetUserID(ctx), request.Body.Items); err != nil {
		return nil, err
	}
	return api.CreateGearItems204Response{}, nil
}

// GetGearItem serves GET /gear/{id}.
func (h Handler) GetGearItem(ctx context.Context, request api.GetGearItemRequestObject) (api.GetGearItemResponseObject, error) {
	item, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetGearItem200JSONResponse(item.ToAPI()), nil
}

// UpdateGearItem serves PATCH /gear/{id}.
func (h Handler) UpdateGearItem(ctx context.Context, request api.UpdateGearItemRequestObject) (api.UpdateGearItemResponseObject, error) {
	item, err := h.service.Update(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateGearItem200JSONResponse(item.ToAPI()), nil
}

// UpdateGearItems serves PATCH /gear.
func (h Handler) UpdateGearItems(ctx context.Context, request api.UpdateGearItemsRequestObject) (api.UpdateGearItemsResponseObject, error) {
	if err := h.service.UpdateBatch(ctx, auth.GetUserID(ctx), request.Body.Updates); err != nil {
		return nil, err
	}
	return api.UpdateGearItems204Response{}, nil
}

// RevertGearItems serves POST /gear/batch-revert.
func (h Handler) RevertGearItems(ctx context.Context, request api.RevertGearItemsRequestObject) (api.RevertGearItemsResponseObject, error) {
	if err := h.service.RevertBatch(ctx, auth.GetUserID(ctx), request.Body.Reverts); err != nil {
		return nil, err
	}
	return api.RevertGearItems204Response{}, nil
}

// DeleteGearItems serves POST /gear/batch-delete.
func (h Handler) DeleteGearItems(ctx context.Context, request api.DeleteGearItemsRequestObject) (api.DeleteGearItemsResponseObject, error) {
	if err := h.service.Delete(ctx, auth.GetUserID(ctx), request.Body.Ids...); err != nil {
		return nil, err
	}
	return api.DeleteGearItems204Response{}, nil
}

// DeleteGearItem serves DELETE /gear/{id}.
func (h Handler) DeleteGearItem(ctx context.Context, request api.DeleteGearItemRequestObject) (api.DeleteGearItemResponseObject, error) {
	if err := h.service.Delete(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteGearItem204Response{}, nil
}

// AddGearEvent serves POST /gear/{id}/events.
func (h Handler) AddGearEvent(ctx context.Context, request api.AddGearEventRequestObject) (api.AddGearEventResponseObject, error) {
	item, err := h.service.AddEvent(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.AddGearEvent201JSONResponse(item.ToAPI()), nil
}

// DeleteGearEvent serves DELETE /gear/{id}/events/{eventId}.
func (h Handler) DeleteGearEvent(ctx context.Context, request api.DeleteGearEventRequestObject) (api.DeleteGearEventResponseObject, error) {
	item, err := h.service.DeleteEvent(ctx, auth.GetUserID(ctx), request.ID, request.EventID)
	if err != nil {
		return nil, err
	}
	return api.DeleteGearEvent200JSONResponse(item.ToAPI()), nil
}

// ListGearOutings serves GET /gear/outings.
func (h Handler) ListGearOutings(ctx context.Context, request api.ListGearOutingsRequestObject) (api.ListGearOutingsResponseObject, error) {
	page, err := h.service.ListOutings(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListGearOutings200JSONResponse{
		Items:      api.MapSlice(page.Rows, Outing.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}
