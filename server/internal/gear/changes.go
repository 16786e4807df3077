package gear

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	pull := datasync.Pull{SessionID: caller.SessionID, ListName: inventoryListName, Since: since}
	return datasync.PullChanges(s.db.WithContext(ctx), pull, inventory{ownerID: caller.UserID})
}

const (
	outingCountJoin = `LEFT JOIN (
		SELECT gear_item_id, count(*) AS outing_count
		FROM checklist_entries JOIN outings ON outings.id = checklist_entries.outing_id
		WHERE checklist_entries.user_id = ? AND packed AND outings.status = 'completed'
		GROUP BY gear_item_id
	) usage ON usage.gear_item_id = gear_items.id`
	outingCountColumn = "coalesce(outing_count, 0) AS completed_outing_count"
	// revisionColumn is 32 bits of a hash of all that Item.ToAPI reads.
	revisionColumn = "uuid_hash_extended(gear_items.id, content_hash # coalesce(outing_count, 0)) & 4294967295 AS revision"
)

// inventory is one owner's items. It implements datasync.List.
type inventory struct {
	ownerID uuid.UUID
}

// QueryRevisions implements datasync.List.
func (i inventory) QueryRevisions(db *gorm.DB) *gorm.DB {
	return i.queryColumns(db, "gear_items.id", revisionColumn)
}

// FindRows implements datasync.List.
func (i inventory) FindRows(db *gorm.DB, ids []uuid.UUID) ([]Item, error) {
	var items []Item
	err := i.queryItems(db).Order("id").Find(&items, "id IN ?", ids).Error
	return items, err
}

func (i inventory) queryItems(db *gorm.DB) *gorm.DB {
	return i.queryColumns(db, "gear_items.*", outingCountColumn, revisionColumn).
		Preload("Events", func(db *gorm.DB) *gorm.DB { return db.Order("occurred_on, id") })
}

func (i inventory) queryColumns(db *gorm.DB, columns ...string) *gorm.DB {
	return db.Model(&Item{}).Select(columns).Joins(outingCountJoin, i.ownerID).Where("owner_id = ?", i.ownerID)
}
