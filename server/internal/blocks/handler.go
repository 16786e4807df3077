package blocks

import (
	"context"

	"firnline/internal/account"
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

// ListBlockedUsers serves GET /blocks.
func (h Handler) ListBlockedUsers(ctx context.Context, _ api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	users, err := h.service.ListBlockedUsers(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListBlockedUsers200JSONResponse{
		Items:      api.MapSlice(users, func(user account.PublicUser) api.PublicUser { return *user.ToAPI() }),
		NextCursor: api.ToNullable[string](nil),
	}, nil
}

// BlockUser serves PUT /blocks/{id}.
func (h Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	if err := h.service.Block(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.BlockUser204Response{}, nil
}

// UnblockUser serves DELETE /blocks/{id}.
func (h Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	if err := h.service.Unblock(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.UnblockUser204Response{}, nil
}

// GetBlockExceptions serves GET /blocks/{id}/exceptions.
func (h Handler) GetBlockExceptions(ctx context.Context, request api.GetBlockExceptionsRequestObject) (api.GetBlockExceptionsResponseObject, error) {
	exceptions, err := h.service.GetExceptions(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBlockExceptions200JSONResponse(exceptions.ToAPI()), nil
}
