// Package assistant serves the mountain assistant: its daily quota, history and event stream.
// A Responder writes the answers.
package assistant

import (
	"context"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/summits"
)

// Question is what a user asked, and in which context.
type Question struct {
	UserID  uuid.UUID
	Text    string
	AskedAt time.Time
	// AttachedSummit is nil unless the user asks from a summit's page.
	AttachedSummit *summits.Summit
	// Previous is the topic of the answer that the question may follow up. It is zero if there is none.
	Previous       Topic
	PreviousSummit *summits.Summit
}

// Topic is what an answer was about. It is stored with the answer, for a follow-up to continue.
type Topic struct {
	// Subject is the Responder's label, such as an article's title or an intent.
	Subject  string     `json:"subject,omitempty"`
	SummitID *uuid.UUID `json:"summitId,omitempty"`
	OutingID *uuid.UUID `json:"outingId,omitempty"`
	// SituationID is the likeliest situation of an emergency.
	SituationID string `json:"situationId,omitempty"`
	Month       *int   `json:"month,omitempty"`
}

// Answer is a Responder's reply. Text is Markdown, without the advice that Service prepends.
type Answer struct {
	Kind         api.AssistantAnswerKind
	Text         string
	FollowUps    []string
	Card         *api.AssistantCard
	SituationIDs []string
	Topic        Topic
	// IsLimitExempt marks an answer that the daily limit never blocks.
	IsLimitExempt bool
}

// Responder answers questions. It must be safe for concurrent use.
type Responder interface {
	Respond(ctx context.Context, question Question) (Answer, error)
}
