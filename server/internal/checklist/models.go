// Package checklist keeps what each participant brings on an outing.
package checklist

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/gear"
)

// EntryKey identifies an entry. GearItemID is an item of UserID, or the id chosen for an unowned item.
type EntryKey struct {
	OutingID   uuid.UUID `gorm:"primaryKey"`
	UserID     uuid.UUID `gorm:"primaryKey"`
	GearItemID uuid.UUID `gorm:"primaryKey"`
}

// Entry is a row of checklist_entries, without its item_snapshot.
type Entry struct {
	EntryKey
	Quantity     int
	Packed       bool
	WornQuantity int
	IsTeam       bool
	Carrier
	CreatedAt time.Time
	// UnownedItem applies until UserID has a gear item with the id GearItemID.
	UnownedItem *ItemSnapshot     `gorm:"serializer:json"`
	Outcome     *api.EntryOutcome `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string {
	return "checklist_entries"
}

// ItemSnapshot is a gear item as the SQL function to_item_snapshot encodes it. The JSON keys are
// columns of gear_items. A snapshot stored before a column existed decodes with its zero value.
type ItemSnapshot struct {
	Name                string              `json:"name"`
	Category            api.GearCategory    `json:"category"`
	WeightG             int                 `json:"weight_g"`
	GearType            *string             `json:"gear_type"`
	IsConsumable        bool                `json:"is_consumable"`
	Condition           api.GearCondition   `json:"condition"`
	ExpiresOn           *types.Date         `json:"expires_on"`
	ManufacturedOn      *types.Date         `json:"manufactured_on"`
	FirstUsedOn         *types.Date         `json:"first_used_on"`
	UsageFrequency      *api.UsageFrequency `json:"usage_frequency"`
	LentUntil           *types.Date         `json:"lent_until"`
	NeedsInspection     bool                `json:"needs_inspection"`
	HasFailedInspection bool                `json:"has_failed_inspection"`
	IsWeightEstimated   bool                `json:"is_weight_estimated"`
	// Acquisition is no column. Only an unowned item has it.
	Acquisition *api.Acquisition `json:"acquisition,omitempty"`
}

// newUnownedItem returns nil for a nil request.
func newUnownedItem(request *api.UnownedItem) *ItemSnapshot {
	if request == nil {
		return nil
	}
	return &ItemSnapshot{
		Name:              strings.TrimSpace(request.Name),
		Category:          request.Category,
		WeightG:           request.WeightG,
		GearType:          api.FromNullable(request.GearType),
		IsConsumable:      request.IsConsumable,
		Condition:         api.GearConditionGood,
		IsWeightEstimated: request.IsWeightEstimated,
		Acquisition:       &request.Acquisition,
	}
}

// ToAPI returns the item's response.
func (i ItemSnapshot) ToAPI() api.ChecklistItem {
	return api.ChecklistItem{
		Name:              i.Name,
		Category:          i.Category,
		WeightG:           i.WeightG,
		GearType:          api.ToNullable(i.GearType),
		IsConsumable:      i.IsConsumable,
		Condition:         gear.ResolveCondition(i.Condition, i.HasFailedInspection),
		ExpiresOn:         api.ToNullable(i.ExpiresOn),
		ManufacturedOn:    api.OmitNil(i.ManufacturedOn),
		FirstUsedOn:       api.OmitNil(i.FirstUsedOn),
		UsageFrequency:    api.OmitNil(i.UsageFrequency),
		LentUntil:         api.OmitNil(i.LentUntil),
		NeedsInspection:   api.OmitZero(i.NeedsInspection),
		IsWeightEstimated: api.OmitZero(i.IsWeightEstimated),
		Acquisition:       i.Acquisition,
	}
}

// EntryDetail is an entry with its item. Query it with the scope WithItems.
type EntryDetail struct {
	Entry
	Item        ItemSnapshot `gorm:"serializer:json"`
	HasSnapshot bool
}

// WithItems is the scope that selects EntryDetail rows in checklist order. Item is the current
// gear item or the unowned item while the outing is planned, and the stored snapshot afterwards.
func WithItems(db *gorm.DB) *gorm.DB {
	return db.Select("checklist_entries.*, COALESCE(item_snapshot, to_item_snapshot(gear_items), unowned_item) AS item, " +
		"item_snapshot IS NOT NULL AS has_snapshot").
		Joins("LEFT JOIN gear_items ON gear_items.id = gear_item_id AND gear_items.owner_id = checklist_entries.user_id").
		Order("checklist_entries.created_at, gear_item_id")
}

// ToAPI returns the entry's response.
func (d EntryDetail) ToAPI() api.ChecklistEntry {
	return api.ChecklistEntry{
		GearItemID:   d.GearItemID,
		Quantity:     d.Quantity,
		Packed:       d.Packed,
		WornQuantity: d.WornQuantity,
		IsTeam:       d.IsTeam,
		CarrierID:    api.ToNullable(d.GetCarrierID()),
		Item:         d.Item.ToAPI(),
		Outcome:      d.Outcome,
	}
}
