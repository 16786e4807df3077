// Package assistant serves the mountain assistant: its daily quota, history and event stream.
// A Responder writes the answers.
package assistant

import (
	"context"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/summits"
)

// Question is what a user asked. Summit is nil unless they asked from a summit's page.
type Question struct {
	UserID uuid.UUID
	Text   string
	Summit *summits.Summit
}

// Answer is a Responder's reply. Text is Markdown, without the advice that Service prepends.
type Answer struct {
	Kind      api.AssistantAnswerKind
	Text      string
	FollowUps []string
	// IsCrisisSupport marks the reply to self-harm, which the daily limit never blocks.
	IsCrisisSupport bool
}

// Responder answers questions. It must be safe for concurrent use.
type Responder interface {
	Respond(ctx context.Context, question Question) (Answer, error)
}
