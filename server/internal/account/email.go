package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/mail"
	"firnline/internal/ratelimit"
)

const (
	emailTakenMessage = "An account with this email already exists."

	emailChangedMailBody = "Hello %s,\n\nYour Firnline account now uses another email address, so this one no longer signs in.\n\n" +
		"If this wasn't you, open Settings on a phone that is still signed in, and change your password and then the address."
)

var (
	errInvalidEmail    = apperror.InvalidField("email", "Enter a valid email address.")
	errEmailUnverified = apperror.New(http.StatusForbidden, "email_unverified", "Verify your email address first. It takes the code that we emailed you.")
	errEmailTaken      = &apperror.Error{
		Status:  http.StatusConflict,
		Code:    "email_taken",
		Message: emailTakenMessage,
		Fields:  map[string]string{"email": emailTakenMessage},
	}

	verificationCodesPerUser  = ratelimit.Rule{Name: "verification_user", MaxAttempts: 10, Window: time.Hour}
	verificationCodesPerEmail = ratelimit.Rule{Name: "verification_email", MaxAttempts: 5, Window: time.Hour}
)

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func parseEmail(text string) (string, error) {
	email := NormalizeEmail(text)
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return "", errInvalidEmail
	}
	return email, nil
}

// EnqueueMail mails user once tx has committed, unless their address is unverified.
func EnqueueMail(tx *gorm.DB, outbox *mail.Outbox, user User, subject, body string) error {
	if !user.IsEmailVerified {
		return nil
	}
	return outbox.Enqueue(tx, mail.Message{To: user.Email, Subject: subject, Body: body})
}

// RequireVerifiedEmail returns a 403 error unless userID has verified their address.
func RequireVerifiedEmail(db *gorm.DB, userID uuid.UUID) error {
	err := db.Select("id").Take(&User{}, "id = ? AND is_email_verified", userID).Error
	return database.MapNotFound(err, errEmailUnverified)
}

// MarkEmailVerified records that userID reads the mail to their address.
func MarkEmailVerified(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&User{ID: userID}).Update("is_email_verified", true).Error
}

// RequestVerificationCode mails a new code, unless the address is verified. It returns a 429 error after too many.
func (s *Service) RequestVerificationCode(ctx context.Context, userID uuid.UUID) error {
	user, err := s.Get(ctx, userID)
	if err != nil || user.IsEmailVerified {
		return err
	}
	if err := s.consumeVerificationLimits(ctx, userID, user.Email); err != nil {
		return err
	}
	return s.codes.RequestCode(s.db.WithContext(ctx), verificationCode, user.Email)
}

func (s *Service) consumeVerificationLimits(ctx context.Context, userID uuid.UUID, email string) error {
	if err := s.limiter.Consume(ctx, verificationCodesPerUser, userID.String()); err != nil {
		return err
	}
	return s.limiter.Consume(ctx, verificationCodesPerEmail, email)
}

// VerifyEmail redeems code. For a verified address it succeeds with any code, so a request can be repeated.
func (s *Service) VerifyEmail(ctx context.Context, userID uuid.UUID, code string) (User, error) {
	user, err := s.Get(ctx, userID)
	if err != nil || user.IsEmailVerified {
		return user, err
	}
	return s.codes.RedeemCode(ctx, verificationCode, user.Email, code, func(*gorm.DB, User) error { return nil })
}

// ChangeEmail replaces the address with an unverified one, mails it a code, and tells the previous
// address. The current address changes nothing. It returns a 409 error if the address is taken.
func (s *Service) ChangeEmail(ctx context.Context, userID uuid.UUID, change api.EmailChange) (User, error) {
	email, err := parseEmail(change.Email)
	if err != nil {
		return User{}, err
	}
	user, err := s.ConfirmPassword(ctx, userID, "password", change.Password)
	if err != nil || user.Email == email {
		return user, err
	}
	if err := s.consumeVerificationLimits(ctx, userID, email); err != nil {
		return User{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&User{ID: userID}).Updates(map[string]any{"email": email, "is_email_verified": false}).Error; err != nil {
			return err
		}
		if err := s.codes.RequestCode(tx, verificationCode, email); err != nil {
			return err
		}
		return EnqueueMail(tx, s.outbox, user, "Your Firnline email address was changed", fmt.Sprintf(emailChangedMailBody, user.DisplayName))
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return User{}, errEmailTaken
	}
	if err != nil {
		return User{}, fmt.Errorf("change email: %w", err)
	}
	return s.Get(ctx, userID)
}
