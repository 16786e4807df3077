// Package guides handles guide applications, their review, and the directory of verified guides.
package guides

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/media"
)

// Profile is a row of guide_profiles.
type Profile struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	Bio          string
	Specialties  []api.ActivityType `gorm:"serializer:json"`
	Languages    []api.Language     `gorm:"serializer:json"`
	DayRateCents int
	Currency     api.Currency
	AreaName     string
	Lat          float64
	Lng          float64
	RadiusKm     int
	// MaxPartySize is nil if the guide has set none.
	MaxPartySize    *int
	CertificateID   *uuid.UUID
	Status          api.GuideStatus
	RejectionReason string
	SubmittedAt     time.Time
}

// TableName implements GORM's schema.Tabler.
func (Profile) TableName() string {
	return "guide_profiles"
}

func (p *Profile) setPublicFields(fields api.GuideProfile) {
	p.Bio = strings.TrimSpace(fields.Bio)
	p.Specialties, p.Languages = fields.Specialties, fields.Languages
	p.DayRateCents, p.Currency = fields.DayRateCents, fields.Currency
	p.AreaName = strings.TrimSpace(fields.AreaName)
	p.Lat, p.Lng, p.RadiusKm = fields.Lat, fields.Lng, fields.RadiusKm
	p.MaxPartySize = fields.MaxPartySize
}

func (p *Profile) applyPatch(patch api.GuideProfilePatch) {
	p.setPublicFields(api.GuideProfile{
		Bio:          api.GetOrDefault(patch.Bio, p.Bio),
		Specialties:  api.GetOrDefault(patch.Specialties, p.Specialties),
		Languages:    api.GetOrDefault(patch.Languages, p.Languages),
		DayRateCents: api.GetOrDefault(patch.DayRateCents, p.DayRateCents),
		Currency:     api.GetOrDefault(patch.Currency, p.Currency),
		AreaName:     api.GetOrDefault(patch.AreaName, p.AreaName),
		Lat:          api.GetOrDefault(patch.Lat, p.Lat),
		Lng:          api.GetOrDefault(patch.Lng, p.Lng),
		RadiusKm:     api.GetOrDefault(patch.RadiusKm, p.RadiusKm),
		MaxPartySize: cmp.Or(patch.MaxPartySize, p.MaxPartySize),
	})
}

func (p Profile) getPublicFields() api.GuideProfile {
	return api.GuideProfile{
		Bio:          p.Bio,
		Specialties:  p.Specialties,
		Languages:    p.Languages,
		DayRateCents: p.DayRateCents,
		Currency:     p.Currency,
		AreaName:     p.AreaName,
		Lat:          p.Lat,
		Lng:          p.Lng,
		RadiusKm:     p.RadiusKm,
		MaxPartySize: p.MaxPartySize,
	}
}

// Application is a profile as its owner and moderators see it.
type Application struct {
	Profile
	User        account.PublicUser `gorm:"foreignKey:UserID;references:ID"`
	Certificate *media.Media       `gorm:"foreignKey:CertificateID"`
}

// ToAPI returns the application's response.
func (a Application) ToAPI() api.GuideApplication {
	response := api.GuideApplication{
		User:            *a.User.ToAPI(),
		Profile:         a.getPublicFields(),
		Status:          a.Status,
		RejectionReason: a.RejectionReason,
		SubmittedAt:     a.SubmittedAt,
	}
	if a.Certificate != nil {
		response.Certificate = new(a.Certificate.ToAPI())
	}
	return response
}
