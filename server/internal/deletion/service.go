// Package deletion closes an account at once, and purges its records and files later.
package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/bookings"
	"firnline/internal/clock"
	"firnline/internal/mail"
	"firnline/internal/media"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

// purgeDelay lets refunds and notices finish, and leaves 23 days of retries before the promised 30.
const purgeDelay = 7 * 24 * time.Hour

const confirmationBody = `Your Firnline account is closed. Your profile, posts and comments are hidden, your upcoming outings and open bookings are cancelled, and you are signed out on every device.

All of your records and files will be erased within 30 days. You can sign up again with this address at any time.`

// Service deletes accounts.
type Service struct {
	db           *gorm.DB
	clock        clock.Clock
	accounts     *account.Service
	media        *media.Service
	outbox       *mail.Outbox
	withdrawUser account.WithdrawFunc
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, accounts *account.Service, media *media.Service, outbox *mail.Outbox, withdrawUser account.WithdrawFunc) *Service {
	return &Service{db: db, clock: clock, accounts: accounts, media: media, outbox: outbox, withdrawUser: withdrawUser}
}

// RequestDeletion closes userID's account, or returns a 422 error if password is wrong.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.accounts.ConfirmPassword(ctx, userID, "password", password)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.closeAccount(tx, user)
	})
}

func (s *Service) closeAccount(tx *gorm.DB, user account.User) error {
	update := tx.Model(&account.User{ID: user.ID}).Scopes(account.WhereNotDeleted).
		Update("deletion_requested_at", s.clock.Now())
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	if err := s.withdrawUser(tx, user.ID); err != nil {
		return err
	}
	if err := bookings.EraseMessages(tx, user.ID); err != nil {
		return fmt.Errorf("erase booking messages: %w", err)
	}
	return account.EnqueueMail(tx, s.outbox, user, "Your Firnline account is deleted", confirmationBody)
}

// PurgeDueAccounts erases the accounts closed at least purgeDelay ago. A user's row goes last,
// so the next run resumes an interrupted purge, and one failure does not delay the others.
func (s *Service) PurgeDueAccounts(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&account.User{}).
		Where("deletion_requested_at <= ?", s.clock.Now().Add(-purgeDelay)).Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list accounts to purge: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		if err := s.purgeAccount(ctx, userID); err != nil {
			errs = append(errs, fmt.Errorf("purge user %s: %w", userID, err))
		}
	}
	return errors.Join(errs...)
}

// purgeStatements run in order. The foreign keys' ON DELETE rules do the rest.
var purgeStatements = []string{
	`DELETE FROM outings WHERE organizer_id = @userID AND NOT EXISTS (
		SELECT FROM participations WHERE outing_id = outings.id AND user_id <> @userID AND ` + outings.AcceptedCondition + `)`,
	// Partners keep the outing, without the text that its organizer wrote.
	`UPDATE outings SET route_name = '', meeting_point = '', notes = '', conditions_note = '', invitation_code = NULL WHERE organizer_id = @userID`,
	// A notice of an edit repeats that text.
	`UPDATE notifications SET detail = '' WHERE actor_id = @userID AND subject_type = 'outing'`,
	`DELETE FROM users WHERE id = @userID`,
}

func (s *Service) purgeAccount(ctx context.Context, userID uuid.UUID) error {
	if err := s.media.DeleteUserFiles(ctx, userID); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, statement := range purgeStatements {
			if err := tx.Exec(statement, map[string]any{"userID": userID}).Error; err != nil {
				return err
			}
		}
		return summits.PurgeOwnerless(tx)
	})
}
