package checklist

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/gear"
	"firnline/internal/outings"
)

const entryKeyCondition = "outing_id = ? AND user_id = ? AND gear_item_id = ?"

// PutEntry adds or replaces an entry. It returns gear.ErrNotFound unless the item is in the inventory.
func (s *Service) PutEntry(ctx context.Context, key EntryKey, request api.ChecklistEntryPut) (EntryDetail, error) {
	entry := Entry{
		EntryKey:     key,
		Quantity:     request.Quantity,
		Packed:       request.Packed,
		WornQuantity: min(api.GetOrDefault(request.WornQuantity, 0), request.Quantity),
		IsTeam:       api.GetOrDefault(request.IsTeam, false),
	}
	if entry.IsTeam {
		entry.CarrierID = normalizeCarrierID(key, api.FromNullable(request.CarrierID))
	}

	var detail EntryDetail
	err := s.editChecklist(ctx, key.UserID, key.OutingID, func(tx *gorm.DB) error {
		isOwned, err := gear.LockItems(tx, key.UserID, []uuid.UUID{key.GearItemID})
		if err != nil {
			return err
		}
		if !isOwned[key.GearItemID] {
			return gear.ErrNotFound
		}
		if err := checkCarrier(tx, key.OutingID, entry.CarrierID); err != nil {
			return err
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

// UpdateEntry sets the fields in patch. A tick is one statement; only naming a carrier
// takes the outing's lock, so that the carrier cannot leave meanwhile.
func (s *Service) UpdateEntry(ctx context.Context, key EntryKey, patch api.ChecklistEntryPatch) (EntryDetail, error) {
	carrierID := normalizeCarrierID(key, api.FromNullable(patch.CarrierID))
	if carrierID != nil {
		var detail EntryDetail
		err := s.editChecklist(ctx, key.UserID, key.OutingID, func(tx *gorm.DB) (err error) {
			if err := checkCarrier(tx, key.OutingID, carrierID); err != nil {
				return err
			}
			detail, err = applyPatch(tx, key, patch, carrierID)
			return err
		})
		return detail, err
	}

	db := s.db.WithContext(ctx)
	detail, err := applyPatch(db, key, patch, nil)
	if errors.Is(err, errEntryNotFound) {
		// A closed or hidden outing is the more useful reason.
		if err := checkEditable(db, key.UserID, key.OutingID); err != nil {
			return EntryDetail{}, err
		}
	}
	if err != nil {
		return EntryDetail{}, err
	}
	if isTick := reflect.DeepEqual(patch, api.ChecklistEntryPatch{Packed: patch.Packed}); isTick && !detail.IsTeam {
		s.onPrivateTick(key.OutingID, key.UserID)
	} else {
		s.onChange(key.OutingID, key.UserID)
	}
	return detail, nil
}

// updateEntrySQL needs no lock on the outing: closing it sets item_snapshot on this same row.
const updateEntrySQL = `
	UPDATE checklist_entries entry SET
		quantity = COALESCE(@quantity, entry.quantity),
		packed = COALESCE(@packed, packed),
		worn_quantity = LEAST(COALESCE(@wornQuantity, worn_quantity), COALESCE(@quantity, entry.quantity)),
		is_team = COALESCE(@isTeam, is_team),
		carrier_id = CASE
			WHEN NOT COALESCE(@isTeam, is_team) THEN NULL
			WHEN @hasCarrierID THEN CAST(@carrierID AS uuid)
			ELSE carrier_id END
	FROM gear_items item, participations participation
	WHERE entry.outing_id = @outingID AND entry.user_id = @userID AND entry.gear_item_id = @gearItemID
		AND entry.item_snapshot IS NULL AND item.id = entry.gear_item_id
		AND participation.outing_id = entry.outing_id AND participation.user_id = entry.user_id
		AND participation.status = 'accepted'
	RETURNING entry.*, to_item_snapshot(item) AS item`

func applyPatch(db *gorm.DB, key EntryKey, patch api.ChecklistEntryPatch, carrierID *uuid.UUID) (EntryDetail, error) {
	var detail EntryDetail
	result := db.Raw(updateEntrySQL, map[string]any{
		"outingID":     key.OutingID,
		"userID":       key.UserID,
		"gearItemID":   key.GearItemID,
		"quantity":     patch.Quantity,
		"packed":       patch.Packed,
		"wornQuantity": patch.WornQuantity,
		"isTeam":       patch.IsTeam,
		"hasCarrierID": patch.CarrierID.IsSpecified(),
		"carrierID":    carrierID,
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

// normalizeCarrierID maps the owner to nil, which is how "carried by its owner" is stored.
func normalizeCarrierID(key EntryKey, carrierID *uuid.UUID) *uuid.UUID {
	if carrierID != nil && *carrierID == key.UserID {
		return nil
	}
	return carrierID
}

func checkCarrier(tx *gorm.DB, outingID uuid.UUID, carrierID *uuid.UUID) error {
	if carrierID == nil {
		return nil
	}
	userIDs, err := outings.ListAcceptedUserIDs(tx, outingID)
	if err == nil && !slices.Contains(userIDs, *carrierID) {
		return errInvalidCarrier
	}
	return err
}
