// Package gear keeps each user's private inventory.
package gear

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
)

// Item is a row of gear_items. GORM leaves deleted items out of queries unless they are Unscoped.
type Item struct {
	ID                   uuid.UUID
	OwnerID              uuid.UUID
	Name                 string
	Category             api.GearCategory
	WeightG              int
	Quantity             int
	Condition            api.GearCondition
	ExpiresOn            *time.Time
	GearType             *string
	IsConsumable         bool
	IsWeightEstimated    bool
	Notes                string
	ManufacturedOn       *time.Time
	FirstUsedOn          *time.Time
	UsageFrequency       *api.UsageFrequency
	SerialNumber         *string
	LentTo               *string
	LentUntil            *time.Time
	NeedsInspection      bool
	HasFailedInspection  bool
	Events               []Event `gorm:"foreignKey:GearItemID"`
	CreatedAt            time.Time
	DeletedAt            gorm.DeletedAt
	CompletedOutingCount int    `gorm:"->"`
	Revision             uint32 `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string {
	return "gear_items"
}

func newItem(ownerID uuid.UUID, request api.GearItemCreate) Item {
	itemID := api.GetOrDefault(request.ID, uuid.New())
	events := api.MapSlice(api.GetOrDefault(request.Events, nil), func(event api.GearEvent) Event { return newEvent(itemID, event) })
	return Item{
		ID:                  itemID,
		OwnerID:             ownerID,
		Name:                strings.TrimSpace(request.Name),
		Category:            request.Category,
		WeightG:             request.WeightG,
		Quantity:            request.Quantity,
		Condition:           request.Condition,
		ExpiresOn:           api.FromNullableDate(request.ExpiresOn),
		GearType:            api.FromNullable(request.GearType),
		IsConsumable:        api.GetOrDefault(request.IsConsumable, false),
		IsWeightEstimated:   api.GetOrDefault(request.IsWeightEstimated, false),
		Notes:               api.GetOrDefault(request.Notes, ""),
		ManufacturedOn:      api.FromNullableDate(request.ManufacturedOn),
		FirstUsedOn:         api.FromNullableDate(request.FirstUsedOn),
		UsageFrequency:      api.FromNullable(request.UsageFrequency),
		SerialNumber:        api.FromNullable(request.SerialNumber),
		LentTo:              api.FromNullable(request.LentTo),
		LentUntil:           api.FromNullableDate(request.LentUntil),
		NeedsInspection:     hasOpenIncident(events),
		HasFailedInspection: hasFailedInspection(events),
		Events:              events,
	}
}

// ResolveCondition returns the condition that responses show. A failed inspection overrides the
// stored condition without replacing it, so that deleting a mistaken one restores it.
func ResolveCondition(stored api.GearCondition, hasFailedInspection bool) api.GearCondition {
	if hasFailedInspection {
		return api.GearConditionRetire
	}
	return stored
}

// ToAPI returns the item's response.
func (i Item) ToAPI() api.GearItem {
	var overriddenCondition *api.GearCondition
	if i.HasFailedInspection {
		overriddenCondition = &i.Condition
	}
	return api.GearItem{
		ID:                   i.ID,
		Name:                 i.Name,
		Category:             i.Category,
		WeightG:              i.WeightG,
		Quantity:             i.Quantity,
		Condition:            ResolveCondition(i.Condition, i.HasFailedInspection),
		ExpiresOn:            api.ToNullableDate(i.ExpiresOn),
		GearType:             api.ToNullable(i.GearType),
		IsConsumable:         i.IsConsumable,
		IsWeightEstimated:    i.IsWeightEstimated,
		Notes:                i.Notes,
		ManufacturedOn:       api.OmitNilDate(i.ManufacturedOn),
		FirstUsedOn:          api.OmitNilDate(i.FirstUsedOn),
		UsageFrequency:       api.OmitNil(i.UsageFrequency),
		SerialNumber:         api.OmitNil(i.SerialNumber),
		LentTo:               api.OmitNil(i.LentTo),
		LentUntil:            api.OmitNilDate(i.LentUntil),
		OverriddenCondition:  overriddenCondition,
		NeedsInspection:      api.OmitZero(i.NeedsInspection),
		Events:               api.OmitEmpty(api.MapSlice(i.Events, Event.ToAPI)),
		CompletedOutingCount: i.CompletedOutingCount,
		Revision:             &i.Revision,
	}
}
