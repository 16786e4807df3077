package kits

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/gear"
	"firnline/internal/paging"
)

const pageSize = 20

var (
	errNotFound    = apperror.NotFound("This kit no longer exists.")
	errTooManyKits = apperror.Conflict("too_many_kits", "You can have up to 100 kits. Delete one to add another.")
	errKitFull     = apperror.Conflict("kit_full", "A kit can hold up to 1,000 items.")
)

// Service owns kits.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

func (s *Service) queryKits(ctx context.Context, ownerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Where("owner_id = ?", ownerID).
		Preload("Entries", func(db *gorm.DB) *gorm.DB { return db.Order("kit_id, gear_item_id") })
}

// List returns a page of the owner's kits in id order.
func (s *Service) List(ctx context.Context, ownerID uuid.UUID, cursor *string) (paging.Page[Kit], error) {
	afterID, err := paging.DecodeCursor[uuid.UUID](cursor)
	if err != nil {
		return paging.Page[Kit]{}, err
	}
	query := s.queryKits(ctx, ownerID).Order("id")
	if afterID != nil {
		query = query.Where("id > ?", *afterID)
	}
	return paging.FindPage(query, pageSize, func(kit Kit) uuid.UUID { return kit.ID })
}

func (s *Service) getKit(ctx context.Context, ownerID, kitID uuid.UUID) (Kit, error) {
	var kit Kit
	err := s.queryKits(ctx, ownerID).Take(&kit, "id = ?", kitID).Error
	return kit, database.MapNotFound(err, errNotFound)
}

// Create stores a kit unless its id exists, and returns the stored kit. It returns a 404 for
// the id of a deleted kit or of another user's, and for another user's item.
func (s *Service) Create(ctx context.Context, ownerID uuid.UUID, request api.KitCreate) (Kit, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, ownerID); err != nil {
			return err
		}
		kit := Kit{ID: request.ID, OwnerID: ownerID, Name: strings.TrimSpace(request.Name)}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&kit)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		var kitCount int64
		if err := tx.Model(&Kit{}).Where("owner_id = ?", ownerID).Count(&kitCount).Error; err != nil {
			return fmt.Errorf("count kits: %w", err)
		}
		if kitCount > api.MaxKitCount {
			return errTooManyKits
		}
		return upsertEntries(tx, kit, request.Entries)
	})
	if err != nil {
		return Kit{}, err
	}
	return s.getKit(ctx, ownerID, request.ID)
}

// Update changes only the name and entries in patch, so that edits from two devices both survive.
func (s *Service) Update(ctx context.Context, ownerID, kitID uuid.UUID, patch api.KitPatch) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		kit, err := lockKit(tx, ownerID, kitID)
		if err != nil {
			return err
		}
		if patch.Name != nil {
			if err := tx.Model(&kit).Update("name", strings.TrimSpace(*patch.Name)).Error; err != nil {
				return fmt.Errorf("rename kit: %w", err)
			}
		}
		changedEntries, removedItemIDs := api.GetOrDefault(patch.ChangedEntries, nil), api.GetOrDefault(patch.RemovedItemIds, nil)
		if patch.ExpectedEntries != nil {
			isUnexpected, err := loadEntryCheck(tx, kitID, *patch.ExpectedEntries)
			if err != nil {
				return err
			}
			changedEntries = slices.DeleteFunc(changedEntries, func(input api.KitEntryInput) bool { return isUnexpected(input.GearItemID) })
			removedItemIDs = slices.DeleteFunc(removedItemIDs, isUnexpected)
		}
		if err := upsertEntries(tx, kit, changedEntries); err != nil {
			return err
		}
		if len(removedItemIDs) > 0 {
			if err := tx.Delete(&Entry{}, "kit_id = ? AND gear_item_id IN ?", kitID, removedItemIDs).Error; err != nil {
				return fmt.Errorf("remove entries: %w", err)
			}
		}
		var entryCount int64
		if err := tx.Model(&Entry{}).Where("kit_id = ?", kitID).Count(&entryCount).Error; err != nil {
			return fmt.Errorf("count entries: %w", err)
		}
		if entryCount > api.MaxKitEntryCount {
			return errKitFull
		}
		return nil
	})
}

// Delete marks a kit deleted and drops its entries. It succeeds for a deleted or unknown kit,
// and returns a 404 for another user's.
func (s *Service) Delete(ctx context.Context, ownerID, kitID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var kit Kit
		err := tx.Take(&kit, "id = ?", kitID).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return nil
		case err != nil:
			return fmt.Errorf("find kit: %w", err)
		case kit.OwnerID != ownerID:
			return errNotFound
		}
		// The row only blocks a replayed create.
		if err := tx.Model(&Kit{ID: kitID}).Updates(database.Changes{"deleted_at": tx.NowFunc(), "name": ""}).Error; err != nil {
			return fmt.Errorf("delete kit: %w", err)
		}
		return tx.Delete(&Entry{}, "kit_id = ?", kitID).Error
	})
}

// RemoveItems is the gear.DeleteHook that takes items out of every kit.
func RemoveItems(tx *gorm.DB, _ uuid.UUID, itemIDs []uuid.UUID) error {
	return tx.Delete(&Entry{}, "gear_item_id IN ?", itemIDs).Error
}

func lockKit(tx *gorm.DB, ownerID, kitID uuid.UUID) (Kit, error) {
	var kit Kit
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&kit, "id = ? AND owner_id = ?", kitID, ownerID).Error
	return kit, database.MapNotFound(err, errNotFound)
}

func newEntry(kitID uuid.UUID, input api.KitEntryInput) Entry {
	return Entry{
		KitID:        kitID,
		GearItemID:   input.GearItemID,
		Quantity:     input.Quantity,
		WornQuantity: min(api.GetOrDefault(input.WornQuantity, 0), input.Quantity),
	}
}

// loadEntryCheck returns a function that reports whether an item's stored entry differs from its entry in expectedInputs.
func loadEntryCheck(tx *gorm.DB, kitID uuid.UUID, expectedInputs []api.KitEntryInput) (func(itemID uuid.UUID) bool, error) {
	var storedEntries []Entry
	if err := tx.Find(&storedEntries, "kit_id = ?", kitID).Error; err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	storedByItemID, expectedByItemID := map[uuid.UUID]Entry{}, map[uuid.UUID]Entry{}
	for _, entry := range storedEntries {
		storedByItemID[entry.GearItemID] = entry
	}
	for _, input := range expectedInputs {
		expectedByItemID[input.GearItemID] = newEntry(kitID, input)
	}
	return func(itemID uuid.UUID) bool { return storedByItemID[itemID] != expectedByItemID[itemID] }, nil
}

// upsertEntries skips the inputs whose item is deleted, which another device may have done meanwhile.
func upsertEntries(tx *gorm.DB, kit Kit, inputs []api.KitEntryInput) error {
	itemIDs := api.MapSlice(inputs, func(input api.KitEntryInput) uuid.UUID { return input.GearItemID })
	isOwned, err := gear.LockItems(tx, kit.OwnerID, itemIDs)
	if err != nil {
		return err
	}
	entriesByItemID := map[uuid.UUID]Entry{}
	for _, input := range inputs {
		if isOwned[input.GearItemID] {
			entriesByItemID[input.GearItemID] = newEntry(kit.ID, input)
		}
	}
	if len(entriesByItemID) == 0 {
		return nil
	}
	entries := slices.Collect(maps.Values(entriesByItemID))
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&entries).Error; err != nil {
		return fmt.Errorf("upsert entries: %w", err)
	}
	return nil
}
