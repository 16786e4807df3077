package participation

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
