package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"firnline/internal/apperror"
	"firnline/internal/ratelimit"
)

var confirmationFailuresPerUser = ratelimit.Rule{Name: "password_confirmation", MaxAttempts: 10, Window: 15 * time.Minute}

// maxPasswordBytes is bcrypt's input limit. Comparison ignores any further bytes.
const maxPasswordBytes = 72

// HashPassword returns the hash to store, or a 422 error on field if password is too long.
func (s *Service) HashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField(field, "This password is too long. Choose a shorter one.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.config.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// MatchPassword reports whether password is user's. It takes as long for the zero User,
// so response times do not reveal which addresses have accounts.
func (s *Service) MatchPassword(user User, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if user.PasswordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.config.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) == nil
}

// ConfirmPassword returns a signed-in user if password is theirs. Otherwise it returns a 422
// error on field, because a 401 would sign the app out, and a 429 error after repeated failures.
func (s *Service) ConfirmPassword(ctx context.Context, userID uuid.UUID, field, password string) (User, error) {
	if err := s.limiter.Consume(ctx, confirmationFailuresPerUser, userID.String()); err != nil {
		return User{}, err
	}
	user, err := s.Get(ctx, userID)
	if err != nil {
		return User{}, err
	}
	if !s.MatchPassword(user, password) {
		return User{}, apperror.InvalidField(field, "That isn’t your password.")
	}
	return user, s.limiter.Refund(ctx, confirmationFailuresPerUser, userID.String())
}
