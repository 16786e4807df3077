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
	CreatedAt            time.Time
	DeletedAt            gorm.DeletedAt
	CompletedOutingCount int `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string {
	return "gear_items"
}

func newItem(ownerID uuid.UUID, request api.GearItemCreate) Item {
	return Item{
		ID:                api.GetOrDefault(request.ID, uuid.New()),
		OwnerID:           ownerID,
		Name:              strings.TrimSpace(request.Name),
		Category:          request.Category,
		WeightG:           request.WeightG,
		Quantity:          request.Quantity,
		Condition:         request.Condition,
		ExpiresOn:         api.FromNullableDate(request.ExpiresOn),
		GearType:          api.FromNullable(request.GearType),
		IsConsumable:      api.GetOrDefault(request.IsConsumable, false),
		IsWeightEstimated: api.GetOrDefault(request.IsWeightEstimated, false),
		Notes:             api.GetOrDefault(request.Notes, ""),
	}
}

// ToAPI returns the item's response.
func (i Item) ToAPI() api.GearItem {
	return api.GearItem{
		ID:                   i.ID,
		Name:                 i.Name,
		Category:             i.Category,
		WeightG:              i.WeightG,
		Quantity:             i.Quantity,
		Condition:            i.Condition,
		ExpiresOn:            api.ToNullableDate(i.ExpiresOn),
		GearType:             api.ToNullable(i.GearType),
		IsConsumable:         i.IsConsumable,
		IsWeightEstimated:    i.IsWeightEstimated,
		Notes:                i.Notes,
		CompletedOutingCount: i.CompletedOutingCount,
	}
}
