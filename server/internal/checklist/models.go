// Package checklist keeps what each participant brings on an outing.
package checklist

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// EntryKey identifies an entry. UserID owns both the entry and the item.
type EntryKey struct {
	OutingID   uuid.UUID `gorm:"primaryKey"`
	UserID     uuid.UUID `gorm:"primaryKey"`
	GearItemID uuid.UUID `gorm:"primaryKey"`
}

// Entry is a row of checklist_entries, without its frozen columns.
type Entry struct {
	EntryKey
	Quantity     int
	Packed       bool
	WornQuantity int
	IsTeam       bool
	CarrierID    *uuid.UUID
	CreatedAt    time.Time
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string {
	return "checklist_entries"
}

// EntryDetail is a row of the view checklist_entry_details: an entry with its live or frozen item.
type EntryDetail struct {
	Entry
	Name         string
	Category     api.GearCategory
	WeightG      int
	GearType     *string
	IsConsumable bool
	Condition    api.GearCondition
	ExpiresOn    *time.Time
}

// TableName implements GORM's schema.Tabler.
func (EntryDetail) TableName() string {
	return "checklist_entry_details"
}

// ToAPI returns the entry's response.
func (d EntryDetail) ToAPI() api.ChecklistEntry {
	return api.ChecklistEntry{
		GearItemID:   d.GearItemID,
		Quantity:     d.Quantity,
		Packed:       d.Packed,
		WornQuantity: d.WornQuantity,
		IsTeam:       d.IsTeam,
		CarrierID:    api.ToNullable(d.CarrierID),
		Item: api.ChecklistItem{
			Name:         d.Name,
			Category:     d.Category,
			WeightG:      d.WeightG,
			GearType:     api.ToNullable(d.GearType),
			IsConsumable: d.IsConsumable,
			Condition:    d.Condition,
			ExpiresOn:    api.ToNullableDate(d.ExpiresOn),
		},
	}
}
