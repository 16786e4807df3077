package teamgear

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

// GetTeamGear serves GET /outings/{id}/team-gear.
func (h Handler) GetTeamGear(ctx context.Context, request api.GetTeamGearRequestObject) (api.GetTeamGearResponseObject, error) {
	team, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTeamGear200JSONResponse(team.ToAPI()), nil
}

// PutGuestEntry serves PUT /outings/{id}/guest-gear/{gearItemId}.
func (h Handler) PutGuestEntry(ctx context.Context, request api.PutGuestEntryRequestObject) (api.PutGuestEntryResponseObject, error) {
	if err := h.service.PutGuestEntry(ctx, auth.GetUserID(ctx), request.ID, request.GearItemID, *request.Body); err != nil {
		return nil, err
	}
	return api.PutGuestEntry204Response{}, nil
}

// UpdateGuestEntry serves PATCH /outings/{id}/guest-gear/{gearItemId}.
func (h Handler) UpdateGuestEntry(ctx context.Context, request api.UpdateGuestEntryRequestObject) (api.UpdateGuestEntryResponseObject, error) {
	if err := h.service.UpdateGuestEntry(ctx, auth.GetUserID(ctx), request.ID, request.GearItemID, *request.Body); err != nil {
		return nil, err
	}
	return api.UpdateGuestEntry204Response{}, nil
}

// DeleteGuestEntry serves DELETE /outings/{id}/guest-gear/{gearItemId}.
func (h Handler) DeleteGuestEntry(ctx context.Context, request api.DeleteGuestEntryRequestObject) (api.DeleteGuestEntryResponseObject, error) {
	if err := h.service.DeleteGuestEntry(ctx, auth.GetUserID(ctx), request.ID, request.GearItemID); err != nil {
		return nil, err
	}
	return api.DeleteGuestEntry204Response{}, nil
}

// UpdateRequiredGear serves PATCH /outings/{id}/required-gear.
func (h Handler) UpdateRequiredGear(ctx context.Context, request api.UpdateRequiredGearRequestObject) (api.UpdateRequiredGearResponseObject, error) {
	if err := h.service.UpdateRequiredGear(ctx, auth.GetUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	return api.UpdateRequiredGear204Response{}, nil
}

// SendRequiredGearReminders serves POST /outings/{id}/required-gear/reminders.
func (h Handler) SendRequiredGearReminders(ctx context.Context, request api.SendRequiredGearRemindersRequestObject) (api.SendRequiredGearRemindersResponseObject, error) {
	recipientCount, err := h.service.RemindUncovered(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.SendRequiredGearReminders200JSONResponse{RecipientCount: recipientCount}, nil
}
