// Package kits keeps each user's named sets of gear items.
package kits

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
)

// Kit is a row of kits. GORM leaves deleted kits out of queries unless they are Unscoped.
type Kit struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	Name      string
	DeletedAt gorm.DeletedAt
	Entries   []Entry
}

// Entry is a row of kit_entries.
type Entry struct {
	KitID        uuid.UUID `gorm:"primaryKey"`
	GearItemID   uuid.UUID `gorm:"primaryKey"`
	Quantity     int
	WornQuantity int
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string {
	return "kit_entries"
}

// ToAPI returns the kit's response.
func (k Kit) ToAPI() api.Kit {
	return api.Kit{ID: k.ID, Name: k.Name, Entries: api.MapSlice(k.Entries, Entry.toAPI)}
}

func (e Entry) toAPI() api.KitEntry {
	return api.KitEntry{GearItemID: e.GearItemID, Quantity: e.Quantity, WornQuantity: e.WornQuantity}
}
