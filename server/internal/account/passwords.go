package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"firnline/internal/apperror"
	"firnline/internal/ratelimit"
)

const (
	// maxPasswordBytes is bcrypt's input limit. Comparison ignores any further bytes.
	maxPasswordBytes = 72

	passwordChangedMailBody = "Hello %s,\n\nYour Firnline password was changed, and all your other devices were signed out.\n\n" +
		"If this wasn't you, secure your email account, then choose \"Forgot password?\" in Firnline."
)

// The limit per IP address allows for many people who share one connection. The limit per
// email is looser than that per email and address, so a stranger cannot easily lock an account.
var (
	failuresPerIP               = ratelimit.Rule{Name: "login_ip", MaxAttempts: 300, Window: 15 * time.Minute}
	failuresPerEmailAndIP       = ratelimit.Rule{Name: "login_email_ip", MaxAttempts: 10, Window: 15 * time.Minute}
	failuresPerEmail            = ratelimit.Rule{Name: "login_email", MaxAttempts: 100, Window: 15 * time.Minute}
	confirmationFailuresPerUser = ratelimit.Rule{Name: "password_confirmation", MaxAttempts: 10, Window: 15 * time.Minute}

	errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "The email or password is incorrect.")
)

// newHashSemaphore leaves one core to the requests that hash no password.
func newHashSemaphore() *semaphore.Weighted {
	return semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)-1)))
}

// HashPassword returns the hash to store, or a 422 error on field if password is too long.
// It may wait for other hashes, so call it outside a transaction.
func (s *Service) HashPassword(ctx context.Context, field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField(field, "This password is too long. Choose a shorter one.")
	}
	if err := s.hashSemaphore.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait to hash password: %w", err)
	}
	defer s.hashSemaphore.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.config.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// matchPassword reports whether password is user's. It takes as long for the zero User,
// so response times do not reveal which addresses have accounts.
func (s *Service) matchPassword(ctx context.Context, user User, password string) (bool, error) {
	if len(password) > maxPasswordBytes {
		return false, nil
	}
	if user.PasswordHash == "" {
		_, err := s.HashPassword(ctx, "password", password)
		return false, err
	}
	if err := s.hashSemaphore.Acquire(ctx, 1); err != nil {
		return false, fmt.Errorf("wait to compare password: %w", err)
	}
	defer s.hashSemaphore.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) == nil, nil
}

// checkPassword returns mismatchError for a wrong password, and counts it on counters. Once one is
// full it returns a 429 error for any password, so concurrent guesses past a limit reveal nothing.
func (s *Service) checkPassword(ctx context.Context, user User, password string, mismatchError error, counters ...ratelimit.Counter) error {
	if err := s.limiter.Check(ctx, counters...); err != nil {
		return err
	}
	isMatch, err := s.matchPassword(ctx, user, password)
	if err != nil {
		return err
	}
	if isMatch {
		return s.limiter.Check(ctx, counters...)
	}
	for _, counter := range counters {
		if err := s.limiter.Consume(ctx, counter.Rule, counter.Subject); err != nil {
			return err
		}
	}
	return mismatchError
}

// VerifyCredentials returns the user with email and password, who may be suspended.
// Otherwise it returns a 401 error, and a 429 error after repeated failures.
func (s *Service) VerifyCredentials(ctx context.Context, clientIP, email, password string) (User, error) {
	user, err := s.GetByEmail(ctx, email)
	if err != nil && !errors.Is(err, ErrNotFound) {
		return User{}, err
	}
	// The hash is part of the subject, so that a new password ends a lockout.
	subject := NormalizeEmail(email) + " " + user.PasswordHash
	err = s.checkPassword(ctx, user, password, errInvalidCredentials,
		ratelimit.Counter{Rule: failuresPerEmailAndIP, Subject: subject + " " + clientIP},
		ratelimit.Counter{Rule: failuresPerIP, Subject: clientIP},
		ratelimit.Counter{Rule: failuresPerEmail, Subject: subject},
	)
	if err != nil {
		return User{}, err
	}
	return user, nil
}

// ConfirmPassword returns a signed-in user if password is theirs. Otherwise it returns a 422
// error on field, because a 401 would sign the app out, and a 429 error after repeated failures.
func (s *Service) ConfirmPassword(ctx context.Context, userID uuid.UUID, field, password string) (User, error) {
	user, err := s.Get(ctx, userID)
	if err != nil {
		return User{}, err
	}
	counter := ratelimit.Counter{Rule: confirmationFailuresPerUser, Subject: userID.String() + " " + user.PasswordHash}
	if err := s.checkPassword(ctx, user, password, apperror.InvalidField(field, "That isn’t your password."), counter); err != nil {
		return User{}, err
	}
	return user, nil
}

// ReplacePassword stores passwordHash, revokes an unused reset code, and mails a confirmation.
func (s *Service) ReplacePassword(tx *gorm.DB, user User, passwordHash string) error {
	if err := tx.Model(&User{ID: user.ID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password: %w", err)
	}
	if err := revokeCode(tx, ResetCode, user.ID); err != nil {
		return fmt.Errorf("revoke reset code: %w", err)
	}
	return EnqueueMail(tx, s.outbox, user, "Your Firnline password was changed", fmt.Sprintf(passwordChangedMailBody, user.DisplayName))
}
