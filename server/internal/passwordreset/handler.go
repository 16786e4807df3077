package passwordreset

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

// RequestPasswordReset serves POST /auth/password-reset.
func (h Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := h.service.RequestCode(ctx, auth.GetClientIP(ctx), request.Body.Email); err != nil {
		return nil, err
	}
	return api.RequestPasswordReset204Response{}, nil
}

// ConfirmPasswordReset serves POST /auth/password-reset/confirm.
func (h Handler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	session, err := h.service.ResetPassword(ctx, auth.GetClientIP(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ConfirmPasswordReset200JSONResponse(session.ToAPI()), nil
}
