package account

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

	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/jobs"
	"firnline/internal/mail"
)

const (
	codeCount           = 100_000_000
	maxCodeAttemptCount = 5
)

// CodeKind is the purpose of a mailed code. Its mail holds no user's text, because the address may be a stranger's.
type CodeKind struct {
	table    string
	jobKind  string
	lifetime time.Duration
	subject  string
	// bodyFormat takes the code.
	bodyFormat string
}

var (
	// ResetCode lets its reader choose a new password.
	ResetCode = CodeKind{
		table: "password_resets", jobKind: "passwordreset.send_code", lifetime: 30 * time.Minute,
		subject: "Your Firnline password reset code",
		bodyFormat: "Your code to choose a new Firnline password is:\n\n%s\n\n" +
			"It works once, for 30 minutes. If you didn't ask for it, ignore this email and your password stays as it is.",
	}
	verificationCode = CodeKind{
		table: "email_verifications", jobKind: "account.send_verification_code", lifetime: 24 * time.Hour,
		subject: "Your Firnline verification code",
		bodyFormat: "Your code to verify this email address is:\n\n%s\n\n" +
			"In Firnline, open Settings and choose \"Verify your email\". The code works for 24 hours.\n\n" +
			"If you have no Firnline account, someone mistyped their address. Ignore this email and you will get no notifications.",
	}

	errInvalidCode = apperror.InvalidField("code", "This code is wrong or has expired. Check it, or ask for a new one.")
)

// storedCode is a row of a CodeKind's table.
type storedCode struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// CodeStore mails and checks the 8-digit codes which prove that someone reads an account's mail.
type CodeStore struct {
	db         *gorm.DB
	clock      clock.Clock
	queue      *jobs.Queue
	mailSender mail.Sender
	// hashKey keys the stored hashes, which a code's few digits would otherwise not protect.
	hashKey string
}

// NewCodeStore returns a CodeStore and registers its jobs.
func NewCodeStore(db *gorm.DB, clock clock.Clock, queue *jobs.Queue, mailSender mail.Sender, hashKey string) *CodeStore {
	s := &CodeStore{db: db, clock: clock, queue: queue, mailSender: mailSender, hashKey: hashKey}
	for _, kind := range []CodeKind{ResetCode, verificationCode} {
		jobs.Register(queue, kind.jobKind, func(ctx context.Context, email string) error { return s.sendCode(ctx, kind, email) })
	}
	return s
}

// RequestCode queues a code that replaces the previous one. Only the job looks email up, so
// neither the answer nor its timing reveals whether an account exists.
func (s *CodeStore) RequestCode(tx *gorm.DB, kind CodeKind, email string) error {
	return s.queue.Enqueue(tx, kind.jobKind, email)
}

// sendCode bypasses the outbox, which would store the code in a job's payload.
func (s *CodeStore) sendCode(ctx context.Context, kind CodeKind, email string) error {
	db := s.db.WithContext(ctx)
	var user User
	err := db.Scopes(WhereActive).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) || (kind == verificationCode && user.IsEmailVerified) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("query recipient of code: %w", err)
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	row := storedCode{UserID: user.ID, CodeHash: s.hashCode(kind, email, code), ExpiresAt: s.clock.Now().Add(kind.lifetime)}
	if err := db.Table(kind.table).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return s.mailSender.Send(ctx, mail.Message{To: email, Subject: kind.subject, Body: fmt.Sprintf(kind.bodyFormat, code)})
}

const countAttemptSQL = `
	UPDATE ? SET attempt_count = attempt_count + 1
	FROM users
	WHERE users.id = user_id AND users.email = ? AND ` + ActiveCondition + `
		AND attempt_count < ? AND expires_at > ?
	RETURNING user_id`

// RedeemCode deletes the code, marks email as verified, and calls apply in the same transaction.
// A wrong, used or expired code and an unknown address all give the same 422 error.
func (s *CodeStore) RedeemCode(ctx context.Context, kind CodeKind, email, code string, apply func(*gorm.DB, User) error) (User, error) {
	db := s.db.WithContext(ctx)
	// The attempt is counted first and outside the transaction, so that concurrent guesses cannot exceed the limit.
	var userID uuid.UUID
	err := db.Raw(countAttemptSQL, clause.Table{Name: kind.table}, email, maxCodeAttemptCount, s.clock.Now()).Row().Scan(&userID)
	if err != nil {
		return User{}, database.MapNotFound(err, errInvalidCode)
	}
	var user User
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", userID).Error; err != nil {
			return database.MapNotFound(err, errInvalidCode)
		}
		deletion := tx.Table(kind.table).Delete(&storedCode{}, "user_id = ? AND code_hash = ?", userID, s.hashCode(kind, user.Email, code))
		if deletion.Error != nil {
			return fmt.Errorf("delete code: %w", deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errInvalidCode
		}
		user.IsEmailVerified = true
		if err := MarkEmailVerified(tx, userID); err != nil {
			return err
		}
		return apply(tx, user)
	})
	return user, err
}

func revokeCode(tx *gorm.DB, kind CodeKind, userID uuid.UUID) error {
	return tx.Table(kind.table).Delete(&storedCode{}, "user_id = ?", userID).Error
}

// hashCode includes email, so that a code stops working when the account's address changes.
func (s *CodeStore) hashCode(kind CodeKind, email, code string) string {
	hash := hmac.New(sha256.New, []byte(s.hashKey))
	hash.Write([]byte(kind.table + " " + email + " " + code))
	return hex.EncodeToString(hash.Sum(nil))
}
