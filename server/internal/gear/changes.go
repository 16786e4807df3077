package gear

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/datasync"
)

const inventoryListName = "inventory"

// ListGearChanges serves GET /gear/changes.
func (h Handler) ListGearChanges(ctx context.Context, request api.ListGearChangesRequestObject) (api.ListGearChangesResponseObject, error) {
	changes, items, err := h.service.ListChanges(ctx, auth.GetCaller(ctx), api.GetOrDefault(request.Params.Since, ""))
	if err != nil {
		return nil, err
	}
	return api.ListGearChanges200JSONResponse{
		Version:    changes.Version,
		IsReset:    changes.IsReset,
		Items:      api.MapSlice(items, Item.ToAPI),
		DeletedIds: changes.DeletedIDs,
		HasMore:    changes.HasMore,
		Checksum:   changes.Checksum,
	}, nil
}

// ListChanges returns how caller's inventory differs from the version since, and the changed items.
func (s *Service) ListChanges(ctx context.Context, caller auth.Caller, since string) (datasync.Changes, []Item, error) {
	var items []Item
	if err := s.queryInventory(ctx, caller.UserID).Find(&items).Error; err != nil {
		return datasync.Changes{}, nil, fmt.Errorf("list items: %w", err)
	}
	itemsByID := make(map[uuid.UUID]Item, len(items))
	revisions := make(datasync.Revisions, len(items))
	for _, item := range items {
		itemsByID[item.ID] = item
		revisions[item.ID] = *item.ToAPI().Revision
	}
	pull := datasync.Pull{SessionID: caller.SessionID, ListName: inventoryListName, Since: since}
	changes, err := datasync.FindChanges(s.db.WithContext(ctx), pull, revisions)
	return changes, api.MapSlice(changes.ChangedIDs, func(id uuid.UUID) Item { return itemsByID[id] }), err
}

func addRevision(item api.GearItem) api.GearItem {
	item.Revision = new(datasync.ComputeRevision(item))
	return item
}
