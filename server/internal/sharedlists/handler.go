package sharedlists

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/pages"
)

// Handler serves the shared list operations.
type Handler struct {
	service   *Service
	publicURL pages.PublicURL
}

// NewHandler returns a Handler.
func NewHandler(service *Service, publicURL pages.PublicURL) Handler {
	return Handler{service: service, publicURL: publicURL}
}

// ListSharedLists serves GET /outings/{id}/shared-lists.
func (h Handler) ListSharedLists(ctx context.Context, request api.ListSharedListsRequestObject) (api.ListSharedListsResponseObject, error) {
	lists, err := h.service.List(ctx, auth.GetUserID(ctx), request.ID)
	items := api.MapSlice(lists, func(list SharedList) api.SharedList { return list.ToAPI(h.publicURL) })
	return api.ListSharedLists200JSONResponse{Lists: items}, err
}

// ShareList serves PUT /outings/{id}/shared-lists/{kind}.
func (h Handler) ShareList(ctx context.Context, request api.ShareListRequestObject) (api.ShareListResponseObject, error) {
	list, err := h.service.Share(ctx, SharedList{OutingID: request.ID, UserID: auth.GetUserID(ctx), Kind: request.Kind, Content: *request.Body})
	return api.ShareList200JSONResponse(list.ToAPI(h.publicURL)), err
}

// RevokeSharedList serves DELETE /outings/{id}/shared-lists/{kind}.
func (h Handler) RevokeSharedList(ctx context.Context, request api.RevokeSharedListRequestObject) (api.RevokeSharedListResponseObject, error) {
	return api.RevokeSharedList204Response{}, h.service.Revoke(ctx, auth.GetUserID(ctx), request.ID, request.Kind)
}
