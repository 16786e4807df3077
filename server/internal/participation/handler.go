package participation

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

// CreateParticipation serves POST /outings/{id}/participations.
func (h Handler) CreateParticipation(ctx context.Context, request api.CreateParticipationRequestObject) (api.CreateParticipationResponseObject, error) {
	participation, err := h.service.Join(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateParticipation201JSONResponse(participation.ToAPI()), nil
}

// UpdateParticipation serves PATCH /outings/{id}/participations/{userId}.
func (h Handler) UpdateParticipation(ctx context.Context, request api.UpdateParticipationRequestObject) (api.UpdateParticipationResponseObject, error) {
	participation, err := h.service.SetStatus(ctx, auth.GetUserID(ctx), request.ID, request.UserID, request.Body.Status)
	if err != nil {
		return nil, err
	}
	return api.UpdateParticipation200JSONResponse(participation.ToAPI()), nil
}

// CreateInvitation serves PUT /outings/{id}/invitation.
func (h Handler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	outing, err := h.service.CreateInvitation(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateInvitation200JSONResponse(outing.ToAPI()), nil
}

// RevokeInvitation serves DELETE /outings/{id}/invitation.
func (h Handler) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	outing, err := h.service.RevokeInvitation(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RevokeInvitation200JSONResponse(outing.ToAPI()), nil
}

// RedeemInvitation serves POST /invitations/redeem.
func (h Handler) RedeemInvitation(ctx context.Context, request api.RedeemInvitationRequestObject) (api.RedeemInvitationResponseObject, error) {
	outing, err := h.service.RedeemInvitation(ctx, auth.GetUserID(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.RedeemInvitation200JSONResponse(outing.ToAPI()), nil
}

// PutGuest serves PUT /outings/{id}/guests/{guestId}.
func (h Handler) PutGuest(ctx context.Context, request api.PutGuestRequestObject) (api.PutGuestResponseObject, error) {
	outing, err := h.service.PutGuest(ctx, auth.GetUserID(ctx), request.ID, request.GuestID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.PutGuest200JSONResponse(outing.ToAPI()), nil
}

// DeleteGuest serves DELETE /outings/{id}/guests/{guestId}.
func (h Handler) DeleteGuest(ctx context.Context, request api.DeleteGuestRequestObject) (api.DeleteGuestResponseObject, error) {
	outing, err := h.service.DeleteGuest(ctx, auth.GetUserID(ctx), request.ID, request.GuestID)
	if err != nil {
		return nil, err
	}
	return api.DeleteGuest200JSONResponse(outing.ToAPI()), nil
}

// ListPastPartners serves GET /me/partners.
func (h Handler) ListPastPartners(ctx context.Context, _ api.ListPastPartnersRequestObject) (api.ListPastPartnersResponseObject, error) {
	partners, err := h.service.ListPastPartners(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListPastPartners200JSONResponse{Items: api.MapSlice(partners, func(user account.PublicUser) api.PublicUser { return *user.ToAPI() })}, nil
}
