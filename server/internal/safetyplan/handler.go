package safetyplan

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
)

// Handler serves the safety plan operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// ListSafetyPlans serves GET /me/safety-plans.
func (h Handler) ListSafetyPlans(ctx context.Context, _ api.ListSafetyPlansRequestObject) (api.ListSafetyPlansResponseObject, error) {
	overview, err := h.getOverview(ctx)
	return api.ListSafetyPlans200JSONResponse(overview), err
}

// SaveSafetyPlan serves PUT /outings/{id}/safety-plan.
func (h Handler) SaveSafetyPlan(ctx context.Context, request api.SaveSafetyPlanRequestObject) (api.SaveSafetyPlanResponseObject, error) {
	plan, err := h.service.Save(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SaveSafetyPlan200JSONResponse(plan.ToAPI(h.service.PublicURL)), nil
}

// UpdateSafetyPlan serves PATCH /outings/{id}/safety-plan/details.
func (h Handler) UpdateSafetyPlan(ctx context.Context, request api.UpdateSafetyPlanRequestObject) (api.UpdateSafetyPlanResponseObject, error) {
	plan, err := h.service.Update(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateSafetyPlan200JSONResponse(plan.ToAPI(h.service.PublicURL)), nil
}

// ExtendSafetyPlan serves PATCH /outings/{id}/safety-plan.
func (h Handler) ExtendSafetyPlan(ctx context.Context, request api.ExtendSafetyPlanRequestObject) (api.ExtendSafetyPlanResponseObject, error) {
	plan, err := h.service.Extend(ctx, auth.GetUserID(ctx), request.ID, request.Body.AlarmAt)
	if err != nil {
		return nil, err
	}
	return api.ExtendSafetyPlan200JSONResponse(plan.ToAPI(h.service.PublicURL)), nil
}

// RemoveSafetyPlan serves DELETE /outings/{id}/safety-plan.
func (h Handler) RemoveSafetyPlan(ctx context.Context, request api.RemoveSafetyPlanRequestObject) (api.RemoveSafetyPlanResponseObject, error) {
	return api.RemoveSafetyPlan204Response{}, h.service.Remove(ctx, auth.GetUserID(ctx), request.ID)
}

// CreateCheckIn serves POST /outings/{id}/check-in.
func (h Handler) CreateCheckIn(ctx context.Context, request api.CreateCheckInRequestObject) (api.CreateCheckInResponseObject, error) {
	if err := h.service.CheckIn(ctx, auth.GetUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	overview, err := h.getOverview(ctx)
	return api.CreateCheckIn200JSONResponse(overview), err
}

func (h Handler) getOverview(ctx context.Context) (api.SafetyOverview, error) {
	overview, err := h.service.GetOverview(ctx, auth.GetUserID(ctx))
	response := api.SafetyOverview{
		Plans:                 api.MapSlice(overview.Plans, func(plan Plan) api.SafetyPlan { return plan.ToAPI(h.service.PublicURL) }),
		PartnerAlarmOutingIds: overview.PartnerAlarmOutingIDs,
	}
	if overview.RememberedContact != nil {
		response.RememberedContact = new(overview.RememberedContact.ToAPI())
	}
	return response, err
}
