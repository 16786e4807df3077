// Package passwordreset sets a new password for whoever can read the account's mail.
package passwordreset

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/jobs"
	"firnline/internal/mail"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
)

const (
	sendCodeJobKind = "passwordreset.send_code"
	codeCount       = 100_000_000
	codeLifetime    = 30 * time.Minute
	maxAttemptCount = 5

	codeMailBody = "Hello %s,\n\nYour code to choose a new Firnline password is:\n\n%s\n\n" +
		"It works once, for 30 minutes. If you didn't ask for it, ignore this email and your password stays as it is."
	changedMailBody = "Hello %s,\n\nYour Firnline password was changed, and all your other devices were signed out.\n\n" +
		"If this wasn't you, secure your email account, then choose \"Forgot password?\" in Firnline."
)

var (
	requestsPerIP      = ratelimit.Rule{Name: "reset_request_ip", MaxAttempts: 300, Window: time.Hour}
	requestsPerEmail   = ratelimit.Rule{Name: "reset_request_email", MaxAttempts: 5, Window: time.Hour}
	confirmationsPerIP = ratelimit.Rule{Name: "reset_confirm_ip", MaxAttempts: 300, Window: time.Hour}

	errInvalidCode = apperror.InvalidField("code", "This code is wrong or has expired. Check it, or ask for a new one.")
)

type passwordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// Service owns reset codes.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	limiter    *ratelimit.Limiter
	accounts   *account.Service
	queue      *jobs.Queue
	outbox     *mail.Outbox
	mailSender mail.Sender
	hub        *realtime.Hub
	// hashKey keys the stored hashes, which a code's few digits would otherwise not protect.
	hashKey string
}

// NewService returns a Service and registers its job.
func NewService(
	db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, accounts *account.Service,
	queue *jobs.Queue, outbox *mail.Outbox, mailSender mail.Sender, hub *realtime.Hub, hashKey string,
) *Service {
	s := &Service{
		db: db, clock: clock, limiter: limiter, accounts: accounts,
		queue: queue, outbox: outbox, mailSender: mailSender, hub: hub, hashKey: hashKey,
	}
	jobs.Register(s.queue, sendCodeJobKind, s.sendCode)
	return s
}

// RequestCode queues the mail. Only the job looks the address up, so neither the answer
// nor its timing reveals whether an account exists.
func (s *Service) RequestCode(ctx context.Context, clientIP, email string) error {
	email = account.NormalizeEmail(email)
	if err := s.limiter.Consume(ctx, requestsPerIP, clientIP); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, requestsPerEmail, email); err != nil {
		return err
	}
	return s.queue.Enqueue(s.db.WithContext(ctx), sendCodeJobKind, email)
}

// sendCode bypasses the outbox, which would store the code in a job's payload.
func (s *Service) sendCode(ctx context.Context, email string) error {
	user, err := s.accounts.GetByEmail(ctx, email)
	if errors.Is(err, account.ErrNotFound) || user.SuspendedAt != nil {
		return nil
	}
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	reset := passwordReset{UserID: user.ID, CodeHash: s.hashCode(code), ExpiresAt: s.clock.Now().Add(codeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return s.mailSender.Send(ctx, mail.Message{
		To: user.Email, Subject: "Your Firnline password reset code", Body: fmt.Sprintf(codeMailBody, user.DisplayName, code),
	})
}

const countAttemptSQL = `
	UPDATE password_resets SET attempt_count = attempt_count + 1
	FROM users
	WHERE users.id = user_id AND users.email = ? AND ` + account.ActiveCondition + `
		AND attempt_count < ? AND expires_at > ?
	RETURNING user_id`

// ResetPassword sets the password, revokes all sessions and returns a new one. A wrong, used
// or expired code and an unknown address all give the same 422 error.
func (s *Service) ResetPassword(ctx context.Context, clientIP string, request api.PasswordResetConfirmation) (account.SignedSession, error) {
	if err := s.limiter.Consume(ctx, confirmationsPerIP, clientIP); err != nil {
		return account.SignedSession{}, err
	}
	passwordHash, err := s.accounts.HashPassword("password", request.Password)
	if err != nil {
		return account.SignedSession{}, err
	}
	db := s.db.WithContext(ctx)
	// The attempt is counted first and outside the transaction, so that concurrent guesses cannot exceed the limit.
	var userID uuid.UUID
	err = db.Raw(countAttemptSQL, account.NormalizeEmail(request.Email), maxAttemptCount, s.clock.Now()).Row().Scan(&userID)
	if err != nil {
		return account.SignedSession{}, database.MapNotFound(err, errInvalidCode)
	}
	user, err := s.accounts.Get(ctx, userID)
	if err != nil {
		return account.SignedSession{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := s.consumeCode(tx, userID, request.Code); err != nil {
			return err
		}
		return s.replacePassword(tx, user, passwordHash)
	})
	if err != nil {
		return account.SignedSession{}, err
	}
	return s.accounts.CreateSession(ctx, user)
}

func (s *Service) consumeCode(tx *gorm.DB, userID uuid.UUID, code string) error {
	deletion := tx.Delete(&passwordReset{}, "user_id = ? AND code_hash = ?", userID, s.hashCode(code))
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return errInvalidCode
	}
	return deletion.Error
}

func (s *Service) replacePassword(tx *gorm.DB, user account.User, passwordHash string) error {
	if err := tx.Model(&account.User{ID: user.ID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password: %w", err)
	}
	if err := account.RevokeSessions(tx, user.ID); err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	s.hub.DisconnectUser(tx, user.ID)
	return s.outbox.Enqueue(tx, mail.Message{
		To: user.Email, Subject: "Your Firnline password was changed", Body: fmt.Sprintf(changedMailBody, user.DisplayName),
	})
}

func (s *Service) hashCode(code string) string {
	hash := hmac.New(sha256.New, []byte(s.hashKey))
	hash.Write([]byte("password reset:" + code))
	return hex.EncodeToString(hash.Sum(nil))
}
