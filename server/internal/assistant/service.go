package assistant

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/paging"
)

// ForecastAdvice is the first paragraph of every answer but an emergency reply, which leads with the call.
const ForecastAdvice = "Check the official forecast and avalanche bulletin before you go."

const defaultPageSize = 40

var errIDInUse = apperror.Conflict("id_in_use", "This question could not be sent. Ask it again.")

// Service counts, answers and stores questions.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	responder Responder
}

// NewService returns a Service whose answers come from responder.
func NewService(db *gorm.DB, clock clock.Clock, responder Responder) *Service {
	return &Service{db: db, clock: clock, responder: responder}
}

// Ask answers and stores a question, or returns a 429 error. The question is counted in the
// transaction that stores it, so a failure never counts.
func (s *Service) Ask(ctx context.Context, userID uuid.UUID, body api.AssistantQuestion) (Exchange, error) {
	db := s.db.WithContext(ctx)
	question, err := readQuestion(db, userID, body, s.clock.Now())
	if err != nil {
		return Exchange{}, err
	}
	// The answer precedes the quota check, because an emergency is exempt from it.
	answer, err := s.responder.Respond(ctx, question)
	if err != nil {
		return Exchange{}, fmt.Errorf("respond to question: %w", err)
	}

	var exchange Exchange
	err = db.Transaction(func(tx *gorm.DB) error {
		exchange, err = s.storeExchange(tx, body, question, answer)
		return err
	})
	return exchange, err
}

func (s *Service) storeExchange(tx *gorm.DB, body api.AssistantQuestion, question Question, answer Answer) (Exchange, error) {
	questionID := api.GetOrDefault(body.ID, uuid.New())
	userID, answerID := question.UserID, deriveAnswerID(questionID)
	if err := account.LockUser(tx, userID); err != nil {
		return Exchange{}, err
	}
	now := s.clock.Now()
	quota, err := readQuota(tx, userID, now)
	if err != nil {
		return Exchange{}, err
	}

	var turns []Turn
	err = tx.Where("user_id = ? AND id IN ?", userID, []uuid.UUID{questionID, answerID}).Order("role DESC").Find(&turns).Error
	switch {
	case err != nil:
		return Exchange{}, fmt.Errorf("find repeated question: %w", err)
	case len(turns) == 2:
		return Exchange{Question: turns[0], Answer: turns[1], Quota: quota}, nil
	case len(turns) == 1:
		return Exchange{}, errIDInUse
	}

	if quota.QuestionCount < dailyQuestionLimit {
		quota.QuestionCount++
		if err := tx.Save(&quota).Error; err != nil {
			return Exchange{}, fmt.Errorf("write assistant usage: %w", err)
		}
	} else if !answer.IsLimitExempt {
		return Exchange{}, newLimitError(quota, now)
	}

	turns = []Turn{
		{UserID: userID, ID: questionID, Role: api.AssistantTurnRoleUser, Text: question.Text, CreatedAt: now},
		{
			UserID: userID, ID: answerID, Role: api.AssistantTurnRoleAssistant, CreatedAt: now,
			Text: addForecastAdvice(answer), Kind: &answer.Kind, FollowUps: answer.FollowUps, Card: answer.Card,
			SituationIDs: answer.SituationIDs, Topic: answer.Topic, AttachedSummitID: body.SummitID,
		},
	}
	if err := tx.Create(&turns).Error; err != nil {
		return Exchange{}, fmt.Errorf("store turns: %w", err)
	}
	return Exchange{Question: turns[0], Answer: turns[1], Quota: quota}, nil
}

func addForecastAdvice(answer Answer) string {
	if answer.Kind == api.AssistantAnswerKindEmergency {
		return answer.Text
	}
	return ForecastAdvice + "\n\n" + answer.Text
}

// GetQuota returns the user's quota for the current UTC day.
func (s *Service) GetQuota(ctx context.Context, userID uuid.UUID) (Quota, error) {
	return readQuota(s.db.WithContext(ctx), userID, s.clock.Now())
}

// ListTurns returns a page of the user's conversation, newest first.
func (s *Service) ListTurns(ctx context.Context, userID uuid.UUID, params api.ListAssistantTurnsParams) (paging.Page[Turn], error) {
	before, err := paging.DecodeCursor[int64](params.Cursor)
	if err != nil {
		return paging.Page[Turn]{}, err
	}
	query := s.db.WithContext(ctx).Where("user_id = ?", userID).Order("sequence_number DESC")
	if before != nil {
		query = query.Where("sequence_number < ?", *before)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(turn Turn) int64 { return turn.SequenceNumber })
}

// DeleteTurns deletes the user's conversation.
func (s *Service) DeleteTurns(ctx context.Context, userID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Where("user_id = ?", userID).Delete(&Turn{}).Error; err != nil {
		return fmt.Errorf("delete turns: %w", err)
	}
	return nil
}
