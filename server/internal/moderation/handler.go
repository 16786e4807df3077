package moderation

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

// CreateReport serves POST /reports.
func (h Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	if err := h.service.CreateReport(ctx, auth.GetUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	return api.CreateReport204Response{}, nil
}

// ListReportCases serves GET /moderation/reports.
func (h Handler) ListReportCases(ctx context.Context, request api.ListReportCasesRequestObject) (api.ListReportCasesResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	page, err := h.service.ListOpenCases(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListReportCases200JSONResponse{
		Items:      api.MapSlice(page.Rows, Case.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// ResolveReportCase serves POST /moderation/reports/{id}/resolution.
func (h Handler) ResolveReportCase(ctx context.Context, request api.ResolveReportCaseRequestObject) (api.ResolveReportCaseResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	if err := h.service.ResolveCase(ctx, auth.GetUserID(ctx), request.ID, request.Body.Action); err != nil {
		return nil, err
	}
	return api.ResolveReportCase204Response{}, nil
}

// ListSuspensions serves GET /moderation/suspensions.
func (h Handler) ListSuspensions(ctx context.Context, request api.ListSuspensionsRequestObject) (api.ListSuspensionsResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	page, err := h.service.ListSuspensions(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListSuspensions200JSONResponse{
		Items:      api.MapSlice(page.Rows, Suspension.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// LiftSuspension serves DELETE /moderation/suspensions/{id}.
func (h Handler) LiftSuspension(ctx context.Context, request api.LiftSuspensionRequestObject) (api.LiftSuspensionResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	if err := h.service.LiftSuspension(ctx, request.ID); err != nil {
		return nil, err
	}
	return api.LiftSuspension204Response{}, nil
}
