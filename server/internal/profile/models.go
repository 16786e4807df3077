package profile

import (
	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/outings"
)

// Profile is a user with the completed outings that one viewer may see.
type Profile struct {
	User         account.User
	IsGuide      bool
	Totals       Totals
	RecentClimbs []outings.Detail
}

// Totals aggregates completed outings. One that turned back counts only in OutingCount.
type Totals struct {
	OutingCount      int
	SummitCount      int
	HighestAltitudeM *int
}

// ToAPI returns the public part of the profile.
func (p Profile) ToAPI() api.ClimberProfile {
	return api.ClimberProfile{
		User:                 api.PublicUser{ID: p.User.ID, DisplayName: p.User.DisplayName, Level: p.User.Level, PhotoURL: api.ToNullable(p.User.PhotoURL)},
		IsGuide:              p.IsGuide,
		CompletedOutingCount: p.Totals.OutingCount,
		SummitCount:          p.Totals.SummitCount,
		HighestAltitudeM:     api.ToNullable(p.Totals.HighestAltitudeM),
		RecentClimbs: api.MapSlice(p.RecentClimbs, func(climb outings.Detail) api.Climb {
			return api.Climb{OutingID: climb.ID, StartAt: climb.StartAt, Summit: climb.Summit.ToAPI(), Outcome: climb.Outcome}
		}),
	}
}
