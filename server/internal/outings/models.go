// Package outings plans outings and decides who may see them.
package outings

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/summits"
)

// Outing is a row of outings.
type Outing struct {
	ID       uuid.UUID
	SummitID uuid.UUID
	// OrganizerID is nil once the organizer's account is purged.
	OrganizerID *uuid.UUID
	StartAt     time.Time
	EndsOn      *time.Time
	// EndsAt is the midnight that ends the last day, in the summit's time zone.
	EndsAt          time.Time
	ActivityType    api.ActivityType
	MeetingPoint    string
	MaxParticipants int
	Visibility      api.OutingVisibility
	Status          api.OutingStatus
	Notes           string
	InvitationCode  *string
	CreatedAt       time.Time
	RouteName       string
	// Difficulty is nil when the summit's grade applies.
	Difficulty *api.Difficulty
	// ExpectedReturnTime is HH:MM on the last day, in the summit's time zone.
	ExpectedReturnTime *string
	Conditions
	// ClosedAt is nil while the outing is planned.
	ClosedAt *time.Time
	// Outcome is nil unless the organizer has reported it.
	Outcome        *api.OutingOutcome
	ConditionsNote string
	RequiredGear   []api.RequiredGear `gorm:"serializer:json"`
}

// Conditions holds what the organizer has set. The app assumes each nil value.
type Conditions struct {
	HasSnow             *bool
	HasGlacier          *bool
	HasAvalancheTerrain *bool
	Overnight           *api.Overnight
}

// IsOrganizer reports whether userID organizes the outing.
func (o Outing) IsOrganizer(userID uuid.UUID) bool {
	return o.OrganizerID != nil && *o.OrganizerID == userID
}

// IsRescheduled reports whether an edit changed the outing's summit, start or last day.
func IsRescheduled(previous, current Outing) bool {
	return previous.SummitID != current.SummitID || !previous.StartAt.Equal(current.StartAt) || !previous.EndsAt.Equal(current.EndsAt)
}

// Participation is a row of participations. The organizer has an accepted one.
type Participation struct {
	OutingID uuid.UUID `gorm:"primaryKey"`
	UserID   uuid.UUID `gorm:"primaryKey"`
	Status   api.ParticipationStatus
	// WasRemoved is true if Status changed from accepted to declined.
	WasRemoved bool
	CreatedAt  time.Time
}

// Detail is an outing as one viewer sees it. QueryVisible loads it.
type Detail struct {
	Outing
	Summit summits.Summit `gorm:"foreignKey:SummitID"`
	// ParticipantCount includes the guests.
	ParticipantCount int `gorm:"->"`
	// GuideID is the guide who accepted the outing's open booking, if any.
	GuideID *uuid.UUID `gorm:"->"`
	// ParticipationStatus is the viewer's, and nil if they never asked to join.
	ParticipationStatus *api.ParticipationStatus `gorm:"->"`
	WasRemoved          bool                     `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Detail) TableName() string {
	return "outings"
}

// IsBookedGuide reports whether viewerID guides the outing, and is invited to it or on it.
func (d Detail) IsBookedGuide(viewerID uuid.UUID) bool {
	isInvited := api.GetOrDefault(d.ParticipationStatus, "") == api.ParticipationStatusInvited
	return api.GetOrDefault(d.GuideID, uuid.Nil) == viewerID && (isInvited || d.IsViewerAccepted())
}

// IsViewerAccepted reports whether the viewer is the organizer or an accepted participant.
func (d Detail) IsViewerAccepted() bool {
	return d.ParticipationStatus != nil && *d.ParticipationStatus == api.ParticipationStatusAccepted
}
