package guides

import (
	"context"
	"errors"

	"firnline/internal/api"
	"firnline/internal/auth"
)

// Handler serves the guide operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// ListGuides serves GET /guides.
func (h Handler) ListGuides(ctx context.Context, request api.ListGuidesRequestObject) (api.ListGuidesResponseObject, error) {
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListGuides200JSONResponse{Items: api.MapSlice(page.Rows, Listing.ToAPI), NextCursor: api.ToNullable(page.NextCursor)}, nil
}

// GetGuide serves GET /guides/{id}.
func (h Handler) GetGuide(ctx context.Context, request api.GetGuideRequestObject) (api.GetGuideResponseObject, error) {
	guide, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.GetGuide200JSONResponse(guide.ToAPI()), nil
}

// ListGuidePins serves GET /guide-pins.
func (h Handler) ListGuidePins(ctx context.Context, request api.ListGuidePinsRequestObject) (api.ListGuidePinsResponseObject, error) {
	guides, err := h.service.ListPins(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListGuidePins200JSONResponse{Items: api.MapSlice(guides, Listing.toAPIPin)}, nil
}

// GetOwnGuideApplication serves GET /me/guide-application.
func (h Handler) GetOwnGuideApplication(ctx context.Context, _ api.GetOwnGuideApplicationRequestObject) (api.GetOwnGuideApplicationResponseObject, error) {
	application, err := h.service.GetApplication(ctx, auth.GetUserID(ctx))
	if errors.Is(err, errApplicationNotFound) {
		return api.GetOwnGuideApplication200JSONResponse{}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.GetOwnGuideApplication200JSONResponse{Application: new(application.ToAPI())}, nil
}

// SubmitGuideApplication serves PUT /me/guide-application.
func (h Handler) SubmitGuideApplication(ctx context.Context, request api.SubmitGuideApplicationRequestObject) (api.SubmitGuideApplicationResponseObject, error) {
	application, err := h.service.Apply(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SubmitGuideApplication200JSONResponse(application.ToAPI()), nil
}

// UpdateGuideProfile serves PATCH /me/guide-profile.
func (h Handler) UpdateGuideProfile(ctx context.Context, request api.UpdateGuideProfileRequestObject) (api.UpdateGuideProfileResponseObject, error) {
	application, err := h.service.UpdateProfile(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateGuideProfile200JSONResponse(application.ToAPI()), nil
}

// ListGuideApplications serves GET /guide-applications.
func (h Handler) ListGuideApplications(ctx context.Context, request api.ListGuideApplicationsRequestObject) (api.ListGuideApplicationsResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	page, err := h.service.ListApplications(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListGuideApplications200JSONResponse{Items: api.MapSlice(page.Rows, Application.ToAPI), NextCursor: api.ToNullable(page.NextCursor)}, nil
}

// GetGuideApplication serves GET /guide-applications/{id}.
func (h Handler) GetGuideApplication(ctx context.Context, request api.GetGuideApplicationRequestObject) (api.GetGuideApplicationResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	application, err := h.service.GetApplication(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetGuideApplication200JSONResponse(application.ToAPI()), nil
}

// ReviewGuideApplication serves POST /guide-applications/{id}/review.
func (h Handler) ReviewGuideApplication(ctx context.Context, request api.ReviewGuideApplicationRequestObject) (api.ReviewGuideApplicationResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	application, err := h.service.Review(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReviewGuideApplication200JSONResponse(application.ToAPI()), nil
}
