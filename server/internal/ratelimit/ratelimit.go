// Package ratelimit counts attempts in fixed windows. The counters are in PostgreSQL,
// so they are atomic across instances and independent of Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"time"

	"gorm.io/gorm"

	"firnline/internal/apperror"
	"firnline/internal/clock"
)

// Rule allows each subject MaxAttempts in a Window that starts at its first attempt.
type Rule struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
}

// Counter names the attempts of one subject under one rule.
type Counter struct {
	Rule    Rule
	Subject string
}

// Limiter enforces rules.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, clock clock.Clock) *Limiter {
	return &Limiter{db: db, clock: clock}
}

type rateLimit struct {
	KeyHash      string
	AttemptCount int
	ResetsAt     time.Time
}

const consumeSQL = `
	INSERT INTO rate_limits AS counter (key_hash, attempt_count, resets_at) VALUES (@key, 1, @resetsAt)
	ON CONFLICT (key_hash) DO UPDATE SET
		attempt_count = CASE WHEN counter.resets_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
		resets_at = CASE WHEN counter.resets_at <= @now THEN excluded.resets_at ELSE counter.resets_at END
	RETURNING attempt_count, resets_at`

// Consume counts one attempt by subject, and returns a 429 error if it exceeds rule.
// It takes its own connection, so call it outside a transaction.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	var counter rateLimit
	arguments := map[string]any{"key": hashKey(rule, subject), "now": now, "resetsAt": now.Add(rule.Window)}
	if err := l.db.WithContext(ctx).Raw(consumeSQL, arguments).Scan(&counter).Error; err != nil {
		return fmt.Errorf("count attempt for rule %s: %w", rule.Name, err)
	}
	if counter.AttemptCount <= rule.MaxAttempts {
		return nil
	}
	return newExceededError(counter.ResetsAt.Sub(now))
}

// Check returns a 429 error if one of counters has no attempt left. It counts nothing.
func (l *Limiter) Check(ctx context.Context, counters ...Counter) error {
	now := l.clock.Now()
	maxAttemptsByKey := map[string]int{}
	for _, counter := range counters {
		maxAttemptsByKey[hashKey(counter.Rule, counter.Subject)] = counter.Rule.MaxAttempts
	}
	var rows []rateLimit
	err := l.db.WithContext(ctx).Order("resets_at DESC").
		Find(&rows, "key_hash IN ? AND resets_at > ?", slices.Collect(maps.Keys(maxAttemptsByKey)), now).Error
	if err != nil {
		return fmt.Errorf("query rate limits: %w", err)
	}
	for _, row := range rows {
		if row.AttemptCount >= maxAttemptsByKey[row.KeyHash] {
			return newExceededError(row.ResetsAt.Sub(now))
		}
	}
	return nil
}

// IsExceeded reports whether err is the 429 error of Consume or Check.
func IsExceeded(err error) bool {
	appError, ok := errors.AsType[*apperror.Error](err)
	return ok && appError.Status == http.StatusTooManyRequests
}

func newExceededError(retryAfter time.Duration) error {
	return &apperror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "rate_limited",
		Message:    "Too many attempts. Try again in " + formatDelay(retryAfter) + ".",
		RetryAfter: retryAfter,
	}
}

// Refund takes back one attempt, for rules that count only failures.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	return l.db.WithContext(ctx).Model(&rateLimit{}).Where("key_hash = ? AND attempt_count > 0", hashKey(rule, subject)).
		Update("attempt_count", gorm.Expr("attempt_count - 1")).Error
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Delete(&rateLimit{}, "resets_at <= ?", l.clock.Now()).Error
}

// hashKey keeps email addresses, IP addresses and user ids out of the table.
func hashKey(rule Rule, subject string) string {
	hash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return hex.EncodeToString(hash[:])
}

func formatDelay(delay time.Duration) string {
	if delay <= time.Minute {
		return "a minute"
	}
	return fmt.Sprintf("%d minutes", (delay+time.Minute-1)/time.Minute)
}
