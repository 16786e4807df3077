package teamgear

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/checklist"
	"firnline/internal/database"
	"firnline/internal/outings"
)

var (
	errUnknownGuest        = apperror.InvalidField("guestId", "This guest is no longer on the outing.")
	errGuestEntryNotFound  = apperror.NotFound("This item is no longer in the team gear.")
	errTooManyGuestEntries = apperror.Conflict("too_many_guest_entries", "Guests can bring up to 100 items to an outing.")
)

// guestEntry is a row of guest_entries.
type guestEntry struct {
	OutingID   uuid.UUID `gorm:"primaryKey"`
	GearItemID uuid.UUID `gorm:"primaryKey"`
	GuestID    uuid.UUID
	Item       checklist.ItemSnapshot `gorm:"serializer:json"`
	Quantity   int
	Packed     bool
	checklist.Carrier
	CreatedAt time.Time
}

// PutGuestEntry adds or replaces team gear that a guest brings.
func (s *Service) PutGuestEntry(ctx context.Context, organizerID, outingID, gearItemID uuid.UUID, request api.GuestEntryPut) error {
	entry := guestEntry{
		OutingID: outingID, GearItemID: gearItemID, GuestID: request.GuestID, Quantity: request.Quantity, Packed: request.Packed,
		Item: checklist.ItemSnapshot{
			Name:              strings.TrimSpace(request.Name),
			Category:          request.Category,
			WeightG:           request.WeightG,
			GearType:          api.FromNullable(request.GearType),
			Condition:         api.GearConditionGood,
			IsWeightEstimated: request.IsWeightEstimated,
		},
	}
	return s.editGuestEntries(ctx, organizerID, outingID, func(tx *gorm.DB) error {
		if err := storeGuestEntry(tx, entry, request.CarrierID); err != nil {
			return err
		}
		var entryCount int64
		err := tx.Model(&guestEntry{}).Where("outing_id = ?", outingID).Count(&entryCount).Error
		if err == nil && entryCount > api.MaxGuestEntryCount {
			return errTooManyGuestEntries
		}
		return err
	})
}

// UpdateGuestEntry sets the fields of patch. An entry that has not been handed over follows its guest.
func (s *Service) UpdateGuestEntry(ctx context.Context, organizerID, outingID, gearItemID uuid.UUID, patch api.GuestEntryPatch) error {
	return s.editGuestEntries(ctx, organizerID, outingID, func(tx *gorm.DB) error {
		var entry guestEntry
		if err := tx.Take(&entry, "outing_id = ? AND gear_item_id = ?", outingID, gearItemID).Error; err != nil {
			return database.MapNotFound(err, errGuestEntryNotFound)
		}
		entry.GuestID = api.GetOrDefault(patch.GuestID, entry.GuestID)
		entry.Quantity = api.GetOrDefault(patch.Quantity, entry.Quantity)
		entry.Packed = api.GetOrDefault(patch.Packed, entry.Packed)
		item := &entry.Item
		item.Name = strings.TrimSpace(api.GetOrDefault(patch.Name, item.Name))
		item.Category = api.GetOrDefault(patch.Category, item.Category)
		item.WeightG = api.GetOrDefault(patch.WeightG, item.WeightG)
		item.IsWeightEstimated = api.GetOrDefault(patch.IsWeightEstimated, item.IsWeightEstimated)
		if patch.GearType.IsSpecified() {
			item.GearType = api.FromNullable(patch.GearType)
		}
		return storeGuestEntry(tx, entry, cmp.Or(patch.CarrierID, entry.GetCarrierID()))
	})
}

// storeGuestEntry upserts entry with the carrier carrierID. It returns a 422 error for an unknown guest or carrier.
func storeGuestEntry(tx *gorm.DB, entry guestEntry, carrierID *uuid.UUID) (err error) {
	if err := tx.Take(&outings.Guest{}, "id = ? AND outing_id = ?", entry.GuestID, entry.OutingID).Error; err != nil {
		return database.MapNotFound(err, errUnknownGuest)
	}
	if entry.Carrier, err = checklist.ResolveCarrier(tx, entry.OutingID, entry.GuestID, carrierID); err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&entry).Error; err != nil {
		return fmt.Errorf("upsert guest entry: %w", err)
	}
	return nil
}

// DeleteGuestEntry removes team gear that a guest brings. It succeeds if there is none.
func (s *Service) DeleteGuestEntry(ctx context.Context, organizerID, outingID, gearItemID uuid.UUID) error {
	return s.editGuestEntries(ctx, organizerID, outingID, func(tx *gorm.DB) error {
		return tx.Delete(&guestEntry{}, "outing_id = ? AND gear_item_id = ?", outingID, gearItemID).Error
	})
}

func (s *Service) editGuestEntries(ctx context.Context, organizerID, outingID uuid.UUID, edit func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		outing, err := outings.LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		if outing.ClosedAt != nil {
			return outings.ErrClosed
		}
		s.broadcaster.markChangedAfterCommit(tx, outingID, organizerID)
		return edit(tx)
	})
}
