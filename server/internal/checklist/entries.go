package checklist

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/gear"
	"firnline/internal/outings"
)

const entryKeyCondition = "outing_id = ? AND user_id = ? AND gear_item_id = ?"

// PutEntry adds or replaces an entry. It returns gear.ErrNotFound unless the item is in the
// inventory or request has an unowned item.
func (s *Service) PutEntry(ctx context.Context, key EntryKey, request api.ChecklistEntryPut) (EntryDetail, error) {
	entry := Entry{
		EntryKey:     key,
		Quantity:     request.Quantity,
		Packed:       request.Packed,
		WornQuantity: min(api.GetOrDefault(request.WornQuantity, 0), request.Quantity),
		IsTeam:       api.GetOrDefault(request.IsTeam, false),
		UnownedItem:  newUnownedItem(request.UnownedItem),
	}

	var detail EntryDetail
	err := s.editChecklist(ctx, key.UserID, key.OutingID, func(tx *gorm.DB) error {
		isOwned, err := gear.LockItems(tx, key.UserID, []uuid.UUID{key.GearItemID})
		if err != nil {
			return err
		}
		if !isOwned[key.GearItemID] && entry.UnownedItem == nil {
			return gear.ErrNotFound
		}
		if entry.IsTeam {
			if entry.Carrier, err = ResolveCarrier(tx, key.OutingID, key.UserID, api.FromNullable(request.CarrierID)); err != nil {
				return err
			}
		}
		// UpdateAll keeps created_at, and with it the entry's position.
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&entry).Error; err != nil {
			return fmt.Errorf("upsert entry: %w", err)
		}
		if err := checkEntryCount(tx, key.UserID, key.OutingID); err != nil {
			return err
		}
		return tx.Scopes(WithItems).Take(&detail, entryKeyCondition, key.OutingID, key.UserID, key.GearItemID).Error
	})
	return detail, err
}

// UpdateEntry sets the fields in patch. A tick of a planned outing is one statement. Naming a
// carrier takes the outing's lock, so that the carrier cannot leave meanwhile.
func (s *Service) UpdateEntry(ctx context.Context, key EntryKey, patch api.ChecklistEntryPatch) (EntryDetail, error) {
	requestedCarrierID := api.FromNullable(patch.CarrierID)
	if requestedCarrierID == nil && patch.UnownedItem == nil {
		detail, err := applyPatch(s.db.WithContext(ctx), key, patch, patchOptions{isPlannedOnly: true})
		if err == nil {
			s.announcePatch(detail, patch)
		}
		if !errors.Is(err, errEntryNotFound) {
			return detail, err
		}
	}

	var detail EntryDetail
	err := s.editChecklist(ctx, key.UserID, key.OutingID, func(tx *gorm.DB) error {
		carrier, err := ResolveCarrier(tx, key.OutingID, key.UserID, requestedCarrierID)
		if err != nil {
			return err
		}
		if patch.UnownedItem != nil {
			if err := updateUnownedItem(tx, key, *patch.UnownedItem); err != nil {
				return err
			}
		}
		detail, err = applyPatch(tx, key, patch, patchOptions{carrier: carrier})
		return err
	})
	return detail, err
}

func (s *Service) announcePatch(entry EntryDetail, patch api.ChecklistEntryPatch) {
	if isTick := reflect.DeepEqual(patch, api.ChecklistEntryPatch{Packed: patch.Packed}); isTick && !entry.IsTeam {
		s.onPrivateTick(entry.OutingID, entry.UserID)
	} else {
		s.onChange(entry.OutingID, entry.UserID)
	}
}

// updateUnownedItem sets the fields of patch. It also replaces the entry's snapshot, if that is of the unowned item.
func updateUnownedItem(tx *gorm.DB, key EntryKey, patch api.UnownedItemPatch) error {
	changes := database.Changes{}
	database.SetField(changes, "acquisition", patch.Acquisition)
	database.SetTrimmedField(changes, "name", patch.Name)
	database.SetField(changes, "category", patch.Category)
	database.SetField(changes, "weight_g", patch.WeightG)
	database.SetNullableField(changes, "gear_type", patch.GearType)
	database.SetField(changes, "is_consumable", patch.IsConsumable)
	database.SetField(changes, "is_weight_estimated", patch.IsWeightEstimated)
	changesJSON, err := json.Marshal(changes)
	if err != nil {
		return fmt.Errorf("encode unowned item changes: %w", err)
	}
	mergedItem := gorm.Expr("unowned_item || CAST(? AS jsonb)", string(changesJSON))
	if err := tx.Table("checklist_entries").Where(entryKeyCondition, key.OutingID, key.UserID, key.GearItemID).
		Update("unowned_item", mergedItem).Error; err != nil {
		return fmt.Errorf("update unowned item: %w", err)
	}
	return tx.Model(&Entry{EntryKey: key}).Where("item_snapshot->>'acquisition' IS NOT NULL").
		Update("item_snapshot", gorm.Expr("unowned_item")).Error
}

type patchOptions struct {
	// carrier replaces the patch's own value, if that is specified.
	carrier Carrier
	// isPlannedOnly skips a closed outing without a lock: closing it sets item_snapshot on the same row.
	isPlannedOnly bool
}

const updateEntrySQL = `
	UPDATE checklist_entries entry SET
		quantity = COALESCE(@quantity, entry.quantity),
		packed = COALESCE(@packed, packed),
		worn_quantity = LEAST(COALESCE(@wornQuantity, worn_quantity), COALESCE(@quantity, entry.quantity)),
		is_team = COALESCE(@isTeam, is_team),
		carrier_id = CASE
			WHEN NOT COALESCE(@isTeam, is_team) THEN NULL
			WHEN @hasCarrierID THEN CAST(@carrierID AS uuid)
			ELSE carrier_id END,
		guest_carrier_id = CASE
			WHEN NOT COALESCE(@isTeam, is_team) THEN NULL
			WHEN @hasCarrierID THEN CAST(@guestCarrierID AS uuid)
			ELSE guest_carrier_id END
	FROM participations
	WHERE entry.outing_id = @outingID AND entry.user_id = @userID AND entry.gear_item_id = @gearItemID
		AND (entry.item_snapshot IS NULL OR NOT @isPlannedOnly)
		AND participations.outing_id = entry.outing_id AND participations.user_id = entry.user_id
		AND ` + outings.AcceptedCondition + `
	RETURNING entry.*, COALESCE(item_snapshot, (
		SELECT to_item_snapshot(item) FROM gear_items item WHERE item.id = entry.gear_item_id AND item.owner_id = entry.user_id
	), unowned_item) AS item`

func applyPatch(db *gorm.DB, key EntryKey, patch api.ChecklistEntryPatch, options patchOptions) (EntryDetail, error) {
	var detail EntryDetail
	result := db.Raw(updateEntrySQL, map[string]any{
		"outingID":       key.OutingID,
		"userID":         key.UserID,
		"gearItemID":     key.GearItemID,
		"quantity":       patch.Quantity,
		"packed":         patch.Packed,
		"wornQuantity":   patch.WornQuantity,
		"isTeam":         patch.IsTeam,
		"hasCarrierID":   patch.CarrierID.IsSpecified(),
		"carrierID":      options.carrier.CarrierID,
		"guestCarrierID": options.carrier.GuestCarrierID,
		"isPlannedOnly":  options.isPlannedOnly,
	}).Find(&detail)
	if result.Error != nil {
		return EntryDetail{}, fmt.Errorf("update entry: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return EntryDetail{}, errEntryNotFound
	}
	return detail, nil
}

// DeleteEntry removes an entry. It succeeds if there is none.
func (s *Service) DeleteEntry(ctx context.Context, key EntryKey) error {
	return s.editChecklist(ctx, key.UserID, key.OutingID, func(tx *gorm.DB) error {
		return tx.Delete(&Entry{}, entryKeyCondition, key.OutingID, key.UserID, key.GearItemID).Error
	})
}

// DeleteEntries is DeleteEntry for each of itemIDs.
func (s *Service) DeleteEntries(ctx context.Context, userID, outingID uuid.UUID, itemIDs []uuid.UUID) error {
	return s.editChecklist(ctx, userID, outingID, func(tx *gorm.DB) error {
		return tx.Delete(&Entry{}, "outing_id = ? AND user_id = ? AND gear_item_id IN ?", outingID, userID, itemIDs).Error
	})
}
