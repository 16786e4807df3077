package account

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

// SignUp serves POST /auth/signup.
func (h Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.service.SignUp(ctx, auth.GetClientIP(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SignUp201JSONResponse(session.ToAPI()), nil
}

// LogIn serves POST /auth/login.
func (h Handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.service.LogIn(ctx, auth.GetClientIP(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.LogIn200JSONResponse(session.ToAPI()), nil
}

// LogOut serves POST /auth/logout.
func (h Handler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	if err := h.service.LogOut(ctx, auth.GetCaller(ctx)); err != nil {
		return nil, err
	}
	return api.LogOut204Response{}, nil
}

// GetMe serves GET /me.
func (h Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.service.Get(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(user.ToAPI()), nil
}

// UpdateMe serves PATCH /me.
func (h Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.service.Update(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(user.ToAPI()), nil
}

// ChangeEmail serves PUT /me/email.
func (h Handler) ChangeEmail(ctx context.Context, request api.ChangeEmailRequestObject) (api.ChangeEmailResponseObject, error) {
	user, err := h.service.ChangeEmail(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ChangeEmail200JSONResponse(user.ToAPI()), nil
}

// RequestEmailVerification serves POST /me/email-verification.
func (h Handler) RequestEmailVerification(ctx context.Context, _ api.RequestEmailVerificationRequestObject) (api.RequestEmailVerificationResponseObject, error) {
	if err := h.service.RequestVerificationCode(ctx, auth.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return api.RequestEmailVerification204Response{}, nil
}

// ConfirmEmailVerification serves POST /me/email-verification/confirm.
func (h Handler) ConfirmEmailVerification(ctx context.Context, request api.ConfirmEmailVerificationRequestObject) (api.ConfirmEmailVerificationResponseObject, error) {
	user, err := h.service.VerifyEmail(ctx, auth.GetUserID(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.ConfirmEmailVerification200JSONResponse(user.ToAPI()), nil
}
