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
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Two batches would otherwise lock the same items in different orders.
		if err := account.LockUser(tx, ownerID); err != nil {
			return err
		}
		if err := rejectForeignItems(tx, ownerID, itemIDs); err != nil {
			return err
		}
		for _, update := range updates {
			if err := applyUpdate(tx, ownerID, update); err != nil && !errors.Is(err, ErrNotFound) {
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
