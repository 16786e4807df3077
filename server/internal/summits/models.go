// Package summits serves the shared summit catalog.
package summits

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// Summit is a row of summits. An archived summit is unlisted, but its outings still show it.
type Summit struct {
	ID          uuid.UUID
	Name        string
	SearchName  string `gorm:"->"`
	AltitudeM   int
	Difficulty  *api.Difficulty
	Lat         float64
	Lng         float64
	Region      string
	Description string
	TimeZone    string
	CountryCode *string
	RouteType   *api.RouteType
	// IsPersonal is set on a summit that belongs to CreatedBy and is not in the catalog.
	IsPersonal bool
	CreatedBy  *uuid.UUID
	CreatedAt  time.Time
	ArchivedAt *time.Time
}

// ToAPI returns the summit's response.
func (s Summit) ToAPI() api.Summit {
	summit := api.Summit{
		ID:          s.ID,
		Name:        s.Name,
		AltitudeM:   s.AltitudeM,
		Difficulty:  api.ToNullable(s.Difficulty),
		Lat:         s.Lat,
		Lng:         s.Lng,
		Region:      s.Region,
		Description: s.Description,
		TimeZone:    s.TimeZone,
		RouteType:   api.ToNullable(s.RouteType),
		CountryCode: s.CountryCode,
	}
	if s.ArchivedAt != nil {
		summit.IsArchived = new(true)
	}
	if s.IsPersonal {
		summit.IsPersonal = new(true)
	}
	return summit
}
