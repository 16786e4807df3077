// Package notifications is the one path that tells a user about something: it stores a row
// for the Activity screen, publishes it, and mails it if the user's settings allow.
package notifications

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"firnline/internal/account"
	"firnline/internal/api"
)

// formerActorName replaces {actor} once that account is deleted or suspended.
const formerActorName = "A former member"

// Kind is a type of notification. The feature that sends it declares it as a variable.
type Kind struct {
	// Name is a stable snake_case identifier.
	Name string
	// Category selects the mail setting that applies.
	Category    api.NotificationCategory
	SubjectType api.NotificationSubjectType
	// Template is one sentence without a full stop, with optional {actor} and {subject} placeholders.
	Template string
}

// Notice is the input of Notify. SubjectName and Detail are stored, so they must not name a user.
type Notice struct {
	Kind Kind
	// RecipientIDs may include the actor, who is skipped.
	RecipientIDs []uuid.UUID
	// ActorID is uuid.Nil if no user caused the event.
	ActorID   uuid.UUID
	SubjectID uuid.UUID
	// SubjectName replaces {subject}, for example with a summit's name.
	SubjectName string
	// Detail is an optional second line.
	Detail string
}

// Notification is a row of notifications.
type Notification struct {
	ID          uuid.UUID
	RecipientID uuid.UUID
	ActorID     *uuid.UUID
	Actor       *account.PublicUser `gorm:"foreignKey:ActorID"`
	Kind        string
	Category    api.NotificationCategory
	Template    string
	SubjectType api.NotificationSubjectType
	SubjectID   uuid.UUID
	SubjectName string
	Detail      string
	IsRead      bool
	MailStatus  mailStatus
	CreatedAt   time.Time
}

func (n Notification) formatText() string {
	actorName := formerActorName
	if actor := n.Actor.ToAPI(); actor != nil {
		actorName = actor.DisplayName
	}
	return strings.NewReplacer("{actor}", actorName, "{subject}", n.SubjectName).Replace(n.Template)
}

func (n Notification) formatParagraphs() []string {
	sentence := n.formatText()
	if !strings.HasSuffix(n.Template, "?") {
		sentence += "."
	}
	if n.Detail == "" {
		return []string{sentence}
	}
	return []string{sentence, n.Detail}
}

// ToAPI returns the notification's response.
func (n Notification) ToAPI() api.Notification {
	return api.Notification{
		ID:          n.ID,
		Kind:        n.Kind,
		Category:    n.Category,
		Actor:       n.Actor.ToAPI(),
		Text:        n.formatText(),
		Detail:      n.Detail,
		SubjectType: n.SubjectType,
		SubjectID:   n.SubjectID,
		IsRead:      n.IsRead,
		CreatedAt:   n.CreatedAt,
	}
}

type mailOptOut struct {
	UserID   uuid.UUID                `gorm:"primaryKey"`
	Category api.NotificationCategory `gorm:"primaryKey"`
}
