package account

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"firnline/internal/apperror"
)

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
