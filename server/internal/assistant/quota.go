package assistant

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

const (
	dailyQuestionLimit = 30
	quotaPeriod        = 24 * time.Hour
)

// Quota is a row of assistant_usages: the questions that a user asked on one UTC day.
type Quota struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	DayStart      time.Time
	QuestionCount int
}

// TableName implements GORM's schema.Tabler.
func (Quota) TableName() string {
	return "assistant_usages"
}

// ToAPI returns the quota's response.
func (q Quota) ToAPI() api.AssistantQuota {
	return api.AssistantQuota{Limit: dailyQuestionLimit, RemainingCount: dailyQuestionLimit - q.QuestionCount, ResetsAt: q.DayStart.Add(quotaPeriod)}
}

func readQuota(tx *gorm.DB, userID uuid.UUID, now time.Time) (Quota, error) {
	quota := Quota{UserID: userID, DayStart: now.UTC().Truncate(quotaPeriod)}
	if err := tx.Find(&quota, "user_id = ? AND day_start = ?", userID, quota.DayStart).Error; err != nil {
		return Quota{}, fmt.Errorf("read assistant usage: %w", err)
	}
	return quota, nil
}

func newLimitError(quota Quota, now time.Time) error {
	return &apperror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "assistant_limit",
		Message:    fmt.Sprintf("You’ve reached today’s limit of %d questions. It resets at 00:00 UTC.", dailyQuestionLimit),
		RetryAfter: quota.DayStart.Add(quotaPeriod).Sub(now),
	}
}
