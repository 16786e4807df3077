// Package safetyplan alerts a participant's home contact when no check-in arrives by a deadline.
// The deadline and the state of the contact's mail are in PostgreSQL, and delivery needs no Redis.
package safetyplan

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/outings"
	"firnline/internal/pages"
	"firnline/internal/summits"
)

// minMovedMailInterval merges a series of edits of the outing into one mail.
const minMovedMailInterval = 15 * time.Minute

// state is what the climber or the contact last did. Being overdue is not a state: it is stateArmed after AlarmAt.
type state string

const (
	stateArmed     state = "armed"
	stateCheckedIn state = "checked_in"
	stateDeclined  state = "declined"
	// stateEnded is an alarm that was removed, or whose outing was cancelled or left.
	stateEnded state = "ended"
)

type mailKind string

const (
	mailNone     mailKind = ""
	mailPlan     mailKind = "plan"
	mailMoved    mailKind = "moved"
	mailOverdue  mailKind = "overdue"
	mailExtended mailKind = "extended"
	mailAllClear mailKind = "all_clear"
	mailEnded    mailKind = "ended"
)

// Contact is who is alerted, and the climber's details that apply to any outing.
type Contact struct {
	ContactName  string
	ContactEmail string
	ContactPhone string
	ClimberPhone string
	Car          string
}

// ToAPI returns the contact's response.
func (c Contact) ToAPI() api.HomeContact {
	return api.HomeContact{ContactName: c.ContactName, ContactEmail: c.ContactEmail, ContactPhone: c.ContactPhone, ClimberPhone: c.ClimberPhone, Car: c.Car}
}

// homeContact is a row of home_contacts: the Contact that a user set last.
type homeContact struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Contact
}

// Plan is a row of safety_plans.
type Plan struct {
	ID       uuid.UUID
	OutingID uuid.UUID
	Outing   plannedOuting `gorm:"foreignKey:OutingID"`
	UserID   uuid.UUID
	// PageToken is the secret in the address of the contact's page.
	PageToken string
	Contact
	Note    string
	Preview preview `gorm:"serializer:json"`
	// IsPreviewOutdated is set by markOutdatedPreview.
	IsPreviewOutdated bool `gorm:"-"`
	AlarmAt           time.Time
	// ArmedAt is when the climber last set or extended the alarm.
	ArmedAt     time.Time
	State       state
	CheckedInAt *time.Time
	// IsRemoved revokes the page. The row stays for the contact's last mail, and to remember a refusal.
	IsRemoved bool

	// LastMail is the latest mail that the mail server accepted, at LastMailAt.
	LastMail          mailKind
	LastMailAt        *time.Time
	IsMoveUnannounced bool
	IsMailRefused     bool
	// MailDueAt is the stored result of getNextMail, which DeliverDueMail selects by.
	MailDueAt *time.Time
	// MailLeasedUntil is set while an instance sends a mail, and after a failed attempt.
	MailLeasedUntil *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Plan) TableName() string {
	return "safety_plans"
}

type plannedOuting struct {
	outings.Outing
	Summit summits.Summit `gorm:"foreignKey:SummitID"`
}

// TableName implements GORM's schema.Tabler.
func (plannedOuting) TableName() string {
	return "outings"
}

// getNextMail compares the plan with what the contact was last told, so a mail that a later change
// outdates is never sent. It returns mailNone if no mail follows without a further change.
func (p Plan) getNextMail(now time.Time) (kind mailKind, dueAt time.Time) {
	isContactWatching := p.LastMail != mailNone && p.LastMail != mailAllClear && p.LastMail != mailEnded
	switch {
	case p.IsMailRefused:
		return mailNone, now
	case p.State == stateArmed:
		return p.getNextMailWhileArmed(now, isContactWatching)
	case p.State == stateCheckedIn && (p.LastMail == mailOverdue || p.LastMail == mailExtended):
		return mailAllClear, now
	case p.State == stateEnded && isContactWatching:
		return mailEnded, now
	default:
		return mailNone, now
	}
}

func (p Plan) getNextMailWhileArmed(now time.Time, isContactWatching bool) (kind mailKind, dueAt time.Time) {
	isOverdue := !now.Before(p.AlarmAt)
	switch {
	case isOverdue && p.LastMail == mailOverdue:
		return mailNone, now
	case isOverdue:
		return mailOverdue, now
	case !isContactWatching:
		return mailPlan, now
	case p.LastMail == mailOverdue:
		return mailExtended, now
	case p.IsMoveUnannounced && p.LastMail != mailMoved:
		return mailMoved, now
	case p.IsMoveUnannounced && p.LastMailAt.Add(minMovedMailInterval).Before(p.AlarmAt):
		return mailMoved, p.LastMailAt.Add(minMovedMailInterval)
	default:
		return mailOverdue, p.AlarmAt
	}
}

func (p Plan) getStatus() api.SafetyPlanStatus {
	switch {
	case p.State == stateDeclined:
		return api.SafetyPlanStatusDeclined
	case p.IsMailRefused:
		return api.SafetyPlanStatusMailRefused
	case p.State == stateEnded:
		return api.SafetyPlanStatusEnded
	case p.State == stateCheckedIn:
		return api.SafetyPlanStatusCheckedIn
	case p.LastMail == mailOverdue && !p.LastMailAt.Before(p.AlarmAt):
		return api.SafetyPlanStatusAlerted
	default:
		return api.SafetyPlanStatusArmed
	}
}

func (p Plan) getPageURL(publicURL pages.PublicURL) string {
	return publicURL.JoinPath(pagePathPrefix + p.PageToken)
}

// ToAPI returns the plan as its climber sees it. Outing must be loaded.
func (p Plan) ToAPI(publicURL pages.PublicURL) api.SafetyPlan {
	return api.SafetyPlan{
		OutingID:       p.OutingID,
		SummitName:     p.Outing.Summit.Name,
		TimeZone:       p.Outing.Summit.TimeZone,
		Contact:        p.Contact.ToAPI(),
		Note:           p.Note,
		AlarmAt:        p.AlarmAt,
		Status:         p.getStatus(),
		IsMailPending:  p.MailDueAt != nil && (p.State != stateArmed || !p.MailDueAt.Equal(p.AlarmAt)),
		PageURL:        p.getPageURL(publicURL),
		IsPageOutdated: p.IsPreviewOutdated,
	}
}

// Overview is what one user's app stores.
type Overview struct {
	Plans []Plan
	// RememberedContact is nil if the user has none.
	RememberedContact *Contact
	// PartnerAlarmOutingIDs lists the user's outings on which another participant's alarm is armed.
	PartnerAlarmOutingIDs []uuid.UUID
}
