package fakes

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/assistant"
)

// CannedAnswerText is the answer of Responder to every question.
const CannedAnswerText = "# Canned answer\n\nStart early."

// Responder is an assistant.Responder with one answer.
type Responder struct {
	// Err, if set, is returned in place of the answer.
	Err error
}

// Respond implements assistant.Responder.
func (r Responder) Respond(context.Context, assistant.Question) (assistant.Answer, error) {
	if r.Err != nil {
		return assistant.Answer{}, r.Err
	}
	return assistant.Answer{Kind: api.AssistantAnswerKindAnswer, Text: CannedAnswerText, FollowUps: []string{"What next?"}}, nil
}
