package profile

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

// GetClimberProfile serves GET /users/{id}.
func (h Handler) GetClimberProfile(ctx context.Context, request api.GetClimberProfileRequestObject) (api.GetClimberProfileResponseObject, error) {
	profile, err := h.service.GetProfile(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetClimberProfile200JSONResponse(profile.ToAPI()), nil
}

// SetProfilePhoto serves PUT /me/photo.
func (h Handler) SetProfilePhoto(ctx context.Context, request api.SetProfilePhotoRequestObject) (api.SetProfilePhotoResponseObject, error) {
	user, err := h.service.SetPhoto(ctx, auth.GetUserID(ctx), api.FromNullable(request.Body.MediaID))
	if err != nil {
		return nil, err
	}
	return api.SetProfilePhoto200JSONResponse(user.ToAPI()), nil
}

// ChangePassword serves PUT /me/password.
func (h Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	if err := h.service.ChangePassword(ctx, auth.GetCaller(ctx), *request.Body); err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, nil
}
