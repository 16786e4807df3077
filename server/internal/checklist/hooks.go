package checklist

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/database"
	"firnline/internal/outings"
)

const freezeSQL = `
	UPDATE checklist_entries entry SET
		is_frozen = true,
		frozen_name = item.name,
		frozen_category = item.category,
		frozen_weight_g = item.weight_g,
		frozen_gear_type = item.gear_type,
		frozen_is_consumable = item.is_consumable,
		frozen_condition = item.condition,
		frozen_expires_on = item.expires_on
	FROM gear_items item
	WHERE entry.outing_id = ? AND item.id = entry.gear_item_id`

const deleteFormerParticipantEntriesSQL = `
	DELETE FROM checklist_entries entry USING participations participation
	WHERE entry.outing_id = ? AND participation.outing_id = entry.outing_id
		AND participation.user_id = entry.user_id AND participation.status <> 'accepted'`

// FreezeEntries is the outings.CloseHook that copies each item into its entry. It deletes the
// entries of former participants, which are kept only while they could still rejoin.
func FreezeEntries(tx *gorm.DB, outing outings.Outing) error {
	if err := tx.Exec(deleteFormerParticipantEntriesSQL, outing.ID).Error; err != nil {
		return fmt.Errorf("delete entries of former participants: %w", err)
	}
	return tx.Exec(freezeSQL, outing.ID).Error
}

// RemoveItem is the gear.DeleteHook that takes an item off the checklists of planned outings.
func (s *Service) RemoveItem(tx *gorm.DB, itemID uuid.UUID) error {
	var removedKeys []EntryKey
	err := tx.Raw("DELETE FROM checklist_entries WHERE gear_item_id = ? AND NOT is_frozen RETURNING outing_id, user_id", itemID).
		Scan(&removedKeys).Error
	if err != nil {
		return fmt.Errorf("delete entries of item: %w", err)
	}
	database.AfterCommit(tx, func() {
		for _, key := range removedKeys {
			s.runChangeHooks(key.OutingID, key.UserID)
		}
	})
	return nil
}
