package checklist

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

// GetChecklist serves GET /outings/{id}/gear.
func (h Handler) GetChecklist(ctx context.Context, request api.GetChecklistRequestObject) (api.GetChecklistResponseObject, error) {
	entries, err := h.service.List(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetChecklist200JSONResponse(toChecklist(entries)), nil
}

// AddChecklistEntries serves POST /outings/{id}/gear.
func (h Handler) AddChecklistEntries(ctx context.Context, request api.AddChecklistEntriesRequestObject) (api.AddChecklistEntriesResponseObject, error) {
	entries, err := h.service.AddEntries(ctx, auth.GetUserID(ctx), request.ID, request.Body.Entries)
	if err != nil {
		return nil, err
	}
	return api.AddChecklistEntries200JSONResponse(toChecklist(entries)), nil
}

// UpdateChecklist serves PATCH /outings/{id}/gear.
func (h Handler) UpdateChecklist(ctx context.Context, request api.UpdateChecklistRequestObject) (api.UpdateChecklistResponseObject, error) {
	entries, err := h.service.SetAllPacked(ctx, auth.GetUserID(ctx), request.ID, request.Body.Packed)
	if err != nil {
		return nil, err
	}
	return api.UpdateChecklist200JSONResponse(toChecklist(entries)), nil
}

// PutChecklistEntry serves PUT /outings/{id}/gear/{gearItemId}.
func (h Handler) PutChecklistEntry(ctx context.Context, request api.PutChecklistEntryRequestObject) (api.PutChecklistEntryResponseObject, error) {
	entry, err := h.service.PutEntry(ctx, newEntryKey(ctx, request.ID, request.GearItemID), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.PutChecklistEntry200JSONResponse(entry.ToAPI()), nil
}

// UpdateChecklistEntry serves PATCH /outings/{id}/gear/{gearItemId}.
func (h Handler) UpdateChecklistEntry(ctx context.Context, request api.UpdateChecklistEntryRequestObject) (api.UpdateChecklistEntryResponseObject, error) {
	entry, err := h.service.UpdateEntry(ctx, newEntryKey(ctx, request.ID, request.GearItemID), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateChecklistEntry200JSONResponse(entry.ToAPI()), nil
}

// DeleteChecklistEntry serves DELETE /outings/{id}/gear/{gearItemId}.
func (h Handler) DeleteChecklistEntry(ctx context.Context, request api.DeleteChecklistEntryRequestObject) (api.DeleteChecklistEntryResponseObject, error) {
	if err := h.service.DeleteEntry(ctx, newEntryKey(ctx, request.ID, request.GearItemID)); err != nil {
		return nil, err
	}
	return api.DeleteChecklistEntry204Response{}, nil
}

func newEntryKey(ctx context.Context, outingID api.ID, gearItemID api.GearItemID) EntryKey {
	return EntryKey{OutingID: outingID, UserID: auth.GetUserID(ctx), GearItemID: gearItemID}
}

func toChecklist(entries []EntryDetail) api.Checklist {
	return api.Checklist{Items: api.MapSlice(entries, EntryDetail.ToAPI), NextCursor: api.ToNullable[string](nil)}
}
