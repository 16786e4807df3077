package assistant

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// Turn is a row of assistant_turns. The fields from Kind to AttachedSummitID are zero for a question.
type Turn struct {
	UserID         uuid.UUID
	ID             uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	Role           api.AssistantTurnRole
	Text           string
	Kind           *api.AssistantAnswerKind
	FollowUps      []string           `gorm:"serializer:json"`
	Card           *api.AssistantCard `gorm:"serializer:json"`
	SituationIDs   []string           `gorm:"column:situation_ids;serializer:json"`
	Topic          Topic              `gorm:"serializer:json"`
	// AttachedSummitID is the summitId of the request.
	AttachedSummitID *uuid.UUID
	CreatedAt        time.Time
}

// TableName implements GORM's Tabler.
func (Turn) TableName() string { return "assistant_turns" }

// ToAPI returns the turn's response.
func (t Turn) ToAPI() api.AssistantTurn {
	turn := api.AssistantTurn{
		ID:        t.ID,
		UserID:    t.UserID,
		Role:      t.Role,
		Text:      t.Text,
		Kind:      t.Kind,
		FollowUps: append([]string{}, t.FollowUps...),
		Card:      t.Card,
		CreatedAt: t.CreatedAt,
	}
	if len(t.SituationIDs) > 0 {
		turn.SituationIds = &t.SituationIDs
	}
	return turn
}

// Exchange is a stored question and its answer, with the quota that remains.
type Exchange struct {
	Question Turn
	Answer   Turn
	Quota    Quota
}

// deriveAnswerID lets a repeated question find its answer by primary key.
func deriveAnswerID(questionID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(questionID, []byte("answer"))
}
