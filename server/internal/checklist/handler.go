package checklist

import (
	"context"
	"encoding/json"

	"github.com/gofiber/fiber/v3/middleware/etag"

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
	dismissedIDs, err := h.service.ListDismissedIDs(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	checklist := toChecklist(entries)
	checklist.DismissedEssentialIds = api.OmitEmpty(dismissedIDs)
	entityTag, err := computeETag(entries, dismissedIDs)
	return api.GetChecklist200JSONResponse{Body: checklist, Headers: api.GetChecklist200ResponseHeaders{ETag: entityTag}}, err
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
	if err := h.service.SetAllPacked(ctx, auth.GetUserID(ctx), request.ID, request.Body.Packed); err != nil {
		return nil, err
	}
	return api.UpdateChecklist204Response{}, nil
}

// UpdatePacking serves PATCH /outings/{id}/packing.
func (h Handler) UpdatePacking(ctx context.Context, request api.UpdatePackingRequestObject) (api.UpdatePackingResponseObject, error) {
	unlistedIDs, err := h.service.SetPacking(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdatePacking200JSONResponse{UnlistedIds: unlistedIDs}, nil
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

// DeleteChecklistEntries serves POST /outings/{id}/gear-removals.
func (h Handler) DeleteChecklistEntries(ctx context.Context, request api.DeleteChecklistEntriesRequestObject) (api.DeleteChecklistEntriesResponseObject, error) {
	if err := h.service.DeleteEntries(ctx, auth.GetUserID(ctx), request.ID, request.Body.Ids); err != nil {
		return nil, err
	}
	return api.DeleteChecklistEntries204Response{}, nil
}

// UpdateSuggestions serves PATCH /outings/{id}/suggestions.
func (h Handler) UpdateSuggestions(ctx context.Context, request api.UpdateSuggestionsRequestObject) (api.UpdateSuggestionsResponseObject, error) {
	if err := h.service.SetDismissed(ctx, auth.GetUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	return api.UpdateSuggestions204Response{}, nil
}

// UpdateDebrief serves PATCH /outings/{id}/debrief.
func (h Handler) UpdateDebrief(ctx context.Context, request api.UpdateDebriefRequestObject) (api.UpdateDebriefResponseObject, error) {
	if err := h.service.SetOutcomes(ctx, auth.GetUserID(ctx), request.ID, request.Body.Entries); err != nil {
		return nil, err
	}
	return api.UpdateDebrief204Response{}, nil
}

func newEntryKey(ctx context.Context, outingID api.ID, gearItemID api.GearItemID) EntryKey {
	return EntryKey{OutingID: outingID, UserID: auth.GetUserID(ctx), GearItemID: gearItemID}
}

func toChecklist(entries []EntryDetail) api.Checklist {
	return api.Checklist{Items: api.MapSlice(entries, EntryDetail.ToAPI), NextCursor: api.ToNullable[string](nil)}
}

// computeETag leaves out live items, so that editing one does not reload each checklist that lists it.
func computeETag(entries []EntryDetail, dismissedIDs []string) (string, error) {
	taggedEntries := api.MapSlice(entries, func(entry EntryDetail) EntryDetail {
		if !entry.HasSnapshot && entry.Item.Acquisition == nil {
			entry.Item = ItemSnapshot{}
		}
		return entry
	})
	content, err := json.Marshal([]any{taggedEntries, dismissedIDs})
	return string(etag.GenerateWeak(content)), err
}
