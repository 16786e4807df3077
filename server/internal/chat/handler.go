package chat

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
)

const defaultPageSize = 50

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// ListThreads serves GET /threads.
func (h Handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	page, err := h.service.ListThreads(ctx, auth.GetUserID(ctx), request.Params.Cursor, api.GetOrDefault(request.Params.Limit, defaultPageSize))
	if err != nil {
		return nil, err
	}
	return api.ListThreads200JSONResponse{
		Items:            api.MapSlice(page.Rows, ThreadDetail.ToAPI),
		NextCursor:       api.ToNullable(page.NextCursor),
		OlderUnreadCount: page.OlderUnreadCount,
	}, nil
}

// OpenDirectThread serves POST /threads.
func (h Handler) OpenDirectThread(ctx context.Context, request api.OpenDirectThreadRequestObject) (api.OpenDirectThreadResponseObject, error) {
	thread, err := h.service.OpenDirectThread(ctx, auth.GetUserID(ctx), request.Body.UserID)
	if err != nil {
		return nil, err
	}
	return api.OpenDirectThread200JSONResponse(thread.ToAPI()), nil
}

// GetThread serves GET /threads/{id}.
func (h Handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	thread, err := h.service.GetThread(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetThread200JSONResponse(thread.ToAPI()), nil
}

// ListMessages serves GET /threads/{id}/messages.
func (h Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.service.ListMessages(ctx, auth.GetUserID(ctx), request.ID, request.Params.Cursor, api.GetOrDefault(request.Params.Limit, defaultPageSize))
	if err != nil {
		return nil, err
	}
	return api.ListMessages200JSONResponse{Items: api.MapSlice(page.Rows, Message.ToAPI), NextCursor: api.ToNullable(page.NextCursor)}, nil
}

// UpdateThreadMembership serves PATCH /threads/{id}.
func (h Handler) UpdateThreadMembership(ctx context.Context, request api.UpdateThreadMembershipRequestObject) (api.UpdateThreadMembershipResponseObject, error) {
	if err := h.service.UpdateMembership(ctx, auth.GetUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	return api.UpdateThreadMembership204Response{}, nil
}
