// Package passwordreset sets a new password for whoever can read the account's mail.
package passwordreset

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
)

var (
	requestsPerIP      = ratelimit.Rule{Name: "reset_request_ip", MaxAttempts: 300, Window: time.Hour}
	requestsPerEmail   = ratelimit.Rule{Name: "reset_request_email", MaxAttempts: 5, Window: time.Hour}
	confirmationsPerIP = ratelimit.Rule{Name: "reset_confirm_ip", MaxAttempts: 300, Window: time.Hour}
)

// Service resets passwords.
type Service struct {
	db       *gorm.DB
	limiter  *ratelimit.Limiter
	accounts *account.Service
	codes    *account.CodeStore
	hub      *realtime.Hub
}

// NewService returns a Service.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, accounts *account.Service, codes *account.CodeStore, hub *realtime.Hub) *Service {
	return &Service{db: db, limiter: limiter, accounts: accounts, codes: codes, hub: hub}
}

// RequestCode queues the mail. An unknown address gets the same answer.
func (s *Service) RequestCode(ctx context.Context, clientIP, email string) error {
	email = account.NormalizeEmail(email)
	if err := s.limiter.Consume(ctx, requestsPerIP, clientIP); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, requestsPerEmail, email); err != nil {
		return err
	}
	return s.codes.RequestCode(s.db.WithContext(ctx), account.ResetCode, email)
}

// ResetPassword sets the password, revokes all sessions and returns a new one.
// It returns a 422 error unless the code is valid.
func (s *Service) ResetPassword(ctx context.Context, clientIP string, request api.PasswordResetConfirmation) (account.SignedSession, error) {
	if err := s.limiter.Consume(ctx, confirmationsPerIP, clientIP); err != nil {
		return account.SignedSession{}, err
	}
	passwordHash, err := s.accounts.HashPassword(ctx, "password", request.Password)
	if err != nil {
		return account.SignedSession{}, err
	}
	email := account.NormalizeEmail(request.Email)
	user, err := s.codes.RedeemCode(ctx, account.ResetCode, email, request.Code, func(tx *gorm.DB, user account.User) error {
		if err := account.RevokeSessions(tx, user.ID); err != nil {
			return fmt.Errorf("revoke sessions: %w", err)
		}
		s.hub.DisconnectUser(tx, user.ID)
		return s.accounts.ReplacePassword(tx, user, passwordHash)
	})
	if err != nil {
		return account.SignedSession{}, err
	}
	return s.accounts.CreateSession(ctx, user)
}
