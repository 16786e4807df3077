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

func readQuota(tx *gorm.DB, userID uuid.UUID, now time.Time) (api.AssistantQuota, error) {
	dayStart := now.UTC().Truncate(quotaPeriod)
	var questionCount int
	err := tx.Raw("SELECT question_count FROM assistant_usages WHERE user_id = ? AND day_start = ?", userID, dayStart).
		Scan(&questionCount).Error
	if err != nil {
		return api.AssistantQuota{}, fmt.Errorf("read assistant usage: %w", err)
	}
	return api.AssistantQuota{
		Limit:          dailyQuestionLimit,
		RemainingCount: dailyQuestionLimit - questionCount,
		ResetsAt:       dayStart.Add(quotaPeriod),
	}, nil
}

// writeQuota requires the user's row lock, held since readQuota.
func writeQuota(tx *gorm.DB, userID uuid.UUID, quota api.AssistantQuota) error {
	err := tx.Exec(`
		INSERT INTO assistant_usages (user_id, day_start, question_count) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET day_start = excluded.day_start, question_count = excluded.question_count`,
		userID, quota.ResetsAt.Add(-quotaPeriod), quota.Limit-quota.RemainingCount).Error
	if err != nil {
		return fmt.Errorf("write assistant usage: %w", err)
	}
	return nil
}

func newLimitError(quota api.AssistantQuota, now time.Time) error {
	return &apperror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "assistant_limit",
		Message:    fmt.Sprintf("You’ve reached today’s limit of %d questions. It resets at 00:00 UTC.", quota.Limit),
		RetryAfter: quota.ResetsAt.Sub(now),
	}
}
