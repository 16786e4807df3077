package gear

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
)

// UpdateBatch applies all updates or none, and skips the items that are deleted or unknown. It
// returns ErrNotFound if an id belongs to another user.
func (s *Service) UpdateBatch(ctx context.Context, ownerID uuid.UUID, updates []api.GearItemUpdate) error {
	itemIDs := api.MapSlice(updates, func(update api.GearItemUpdate) uuid.UUID { return update.ID })
	return s.editItems(ctx, ownerID, itemIDs, func(tx *gorm.DB, index int) error {
		return applyUpdate(tx, ownerID, updates[index])
	})
}

// RevertBatch is UpdateBatch for reverts. A patch whose expected values differ from the item's is skipped.
func (s *Service) RevertBatch(ctx context.Context, ownerID uuid.UUID, reverts []api.GearItemRevert) error {
	itemIDs := api.MapSlice(reverts, func(revert api.GearItemRevert) uuid.UUID { return revert.ID })
	return s.editItems(ctx, ownerID, itemIDs, func(tx *gorm.DB, index int) error {
		return applyRevert(tx, ownerID, reverts[index])
	})
}

// editItems calls edit with each index of itemIDs in one transaction, and ignores its ErrNotFound.
func (s *Service) editItems(ctx context.Context, ownerID uuid.UUID, itemIDs []uuid.UUID, edit func(tx *gorm.DB, index int) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Two batches would otherwise lock the same items in different orders.
		if err := account.LockUser(tx, ownerID); err != nil {
			return err
		}
		if err := rejectForeignItems(tx, ownerID, itemIDs); err != nil {
			return err
		}
		for index := range itemIDs {
			if err := edit(tx, index); err != nil && !errors.Is(err, ErrNotFound) {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	for _, itemID := range itemIDs {
		s.onChange(itemID)
	}
	return nil
}

func applyUpdate(tx *gorm.DB, ownerID uuid.UUID, update api.GearItemUpdate) error {
	if err := patchItem(tx, ownerID, update.ID, update.Changes); err != nil || len(update.Events) == 0 {
		return err
	}
	return applyHistoryEdit(tx, ownerID, update.ID, func(tx *gorm.DB) error {
		for _, request := range update.Events {
			if err := insertEvent(tx, newEvent(update.ID, request)); err != nil {
				return err
			}
		}
		return nil
	})
}

func applyRevert(tx *gorm.DB, ownerID uuid.UUID, revert api.GearItemRevert) error {
	for _, patch := range revert.Patches {
		if err := patchItem(tx.Where(toColumnValues(patch.Expected)), ownerID, revert.ID, patch.Changes); err != nil {
			return err
		}
	}
	if len(revert.DeletedEventIds) == 0 {
		return nil
	}
	return applyHistoryEdit(tx, ownerID, revert.ID, func(tx *gorm.DB) error {
		return deleteEvents(tx, revert.ID, revert.DeletedEventIds...)
	})
}
