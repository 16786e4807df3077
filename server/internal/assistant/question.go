package assistant

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/summits"
)

// followUpWindow is how long after an answer a question can continue its topic.
const followUpWindow = time.Hour

var errBlankQuestion = apperror.InvalidField("text", "Type a question.")

// readQuestion adds the previous topic and the summit to body, or returns errBlankQuestion.
func readQuestion(db *gorm.DB, userID uuid.UUID, body api.AssistantQuestion, now time.Time) (Question, error) {
	question := Question{UserID: userID, Text: strings.TrimSpace(body.Text), AskedAt: now}
	if question.Text == "" {
		return Question{}, errBlankQuestion
	}

	var lastTurn Turn
	if err := db.Where("user_id = ?", userID).Order("sequence_number DESC").Limit(1).Find(&lastTurn).Error; err != nil {
		return Question{}, fmt.Errorf("find last turn: %w", err)
	}
	if now.Sub(lastTurn.CreatedAt) < followUpWindow {
		question.Previous = lastTurn.Topic
	}
	// Attaching or detaching a summit starts a new topic, but does not end an emergency.
	if api.GetOrDefault(lastTurn.AttachedSummitID, uuid.Nil) != api.GetOrDefault(body.SummitID, uuid.Nil) {
		question.Previous = Topic{SituationID: question.Previous.SituationID}
	}
	question.Previous.OutingID = cmp.Or(body.OutingID, question.Previous.OutingID)

	var err error
	if question.AttachedSummit, err = findOptionalSummit(db, userID, body.SummitID); err != nil {
		return Question{}, err
	}
	question.PreviousSummit, err = findOptionalSummit(db, userID, question.Previous.SummitID)
	return question, err
}

// findOptionalSummit returns nil for a removed or hidden summit, which must not fail a question.
func findOptionalSummit(db *gorm.DB, userID uuid.UUID, summitID *uuid.UUID) (*summits.Summit, error) {
	if summitID == nil {
		return nil, nil
	}
	summit, err := summits.FindListed(db, userID, *summitID)
	if errors.Is(err, summits.ErrNotFound) {
		return nil, nil
	}
	return &summit, err
}
