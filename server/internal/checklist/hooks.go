package checklist

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/database"
	"firnline/internal/outings"
)

const storeSnapshotsSQL = `
	UPDATE checklist_entries entry SET item_snapshot = COALESCE(
		(SELECT to_item_snapshot(item) FROM gear_items item WHERE item.id = entry.gear_item_id AND item.owner_id = entry.user_id),
		unowned_item)
	WHERE outing_id = ? AND item_snapshot IS NULL`

const deleteFormerParticipantEntriesSQL = `
	DELETE FROM checklist_entries entry USING participations
	WHERE entry.outing_id = ? AND participations.outing_id = entry.outing_id
		AND participations.user_id = entry.user_id AND NOT ` + outings.AcceptedCondition

// FreezeEntries is the outings.CloseHook that stores each entry's item_snapshot. It deletes the
// entries of former participants, which are kept only while they could still rejoin.
func FreezeEntries(tx *gorm.DB, outing outings.Outing) error {
	if err := tx.Exec(deleteFormerParticipantEntriesSQL, outing.ID).Error; err != nil {
		return fmt.Errorf("delete entries of former participants: %w", err)
	}
	return tx.Exec(storeSnapshotsSQL, outing.ID).Error
}

// RemoveItems is the gear.DeleteHook that takes items off the checklists of planned outings.
func (s *Service) RemoveItems(tx *gorm.DB, ownerID uuid.UUID, itemIDs []uuid.UUID) error {
	var removedEntries []Entry
	err := tx.Clauses(clause.Returning{}).
		Delete(&removedEntries, "gear_item_id IN ? AND user_id = ? AND item_snapshot IS NULL", itemIDs, ownerID).Error
	if err != nil {
		return fmt.Errorf("delete entries of items: %w", err)
	}
	database.AfterCommit(tx, func() {
		for _, entry := range removedEntries {
			s.onChange(entry.OutingID, entry.UserID)
		}
	})
	return nil
}
