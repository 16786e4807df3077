// Package summits serves the shared summit catalog and users' personal summits.
package summits

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/geocode"
)

// Summit is a row of summits. An archived summit is unlisted, but its outings still show it.
type Summit struct {
	ID         uuid.UUID
	Name       string
	SearchName string `gorm:"->"`
	// AlternateNames come from an imported list. See listAlternateNames.
	AlternateNames []string `gorm:"serializer:json"`
	AltitudeM      int
	Difficulty     *api.Difficulty
	Lat            float64
	Lng            float64
	Region         string
	Description    string
	TimeZone       string
	CountryCode    *string
	RouteType      *api.RouteType
	// IsPersonal is set on a summit that belongs to CreatedBy and is not in the catalog.
	IsPersonal     bool
	ProposalStatus *api.SummitProposalStatus
	CreatedBy      *uuid.UUID
	CreatedAt      time.Time
	ArchivedAt     *time.Time
}

// removedSummit is a row of removed_summits.
type removedSummit struct {
	ID           uuid.UUID
	MergedIntoID *uuid.UUID
}

func (s Summit) isCreatedBy(userID uuid.UUID) bool {
	return s.CreatedBy != nil && *s.CreatedBy == userID
}

func (s Summit) getPosition() geocode.Position {
	return geocode.Position{Lat: s.Lat, Lng: s.Lng}
}

// ToAPI returns the summit's response.
func (s Summit) ToAPI() api.Summit {
	summit := api.Summit{
		ID:             s.ID,
		Name:           s.Name,
		AltitudeM:      s.AltitudeM,
		Difficulty:     api.ToNullable(s.Difficulty),
		Lat:            s.Lat,
		Lng:            s.Lng,
		Region:         s.Region,
		Description:    s.Description,
		TimeZone:       s.TimeZone,
		RouteType:      api.ToNullable(s.RouteType),
		CountryCode:    s.CountryCode,
		ProposalStatus: s.ProposalStatus,
	}
	if names := s.listAlternateNames(); len(names) > 0 {
		summit.AlternateNames = &names
	}
	if s.ArchivedAt != nil {
		summit.IsArchived = new(true)
	}
	if s.IsPersonal {
		summit.IsPersonal = new(true)
	}
	return summit
}
