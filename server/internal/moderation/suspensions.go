package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/paging"
)

var errModeratorSuspension = apperror.Forbidden("A moderator can't be suspended.")

// suspendUser withdraws and suspends user, whose row tx has locked.
func (s *Service) suspendUser(tx *gorm.DB, user account.User) error {
	if user.Role == api.RoleModerator {
		return errModeratorSuspension
	}
	if user.SuspendedAt != nil {
		return nil
	}
	if err := s.withdrawUser(tx, user.ID); err != nil {
		return err
	}
	if err := tx.Model(&user).Update("suspended_at", tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("suspend user: %w", err)
	}
	return s.sendMail(tx, user, "Your account is suspended",
		"A moderator suspended your Firnline account after reviewing reports. You can't sign in, and your posts and comments are hidden, until the suspension is lifted. "+
			"The outings that you planned and your open bookings are cancelled, and you have left the outings that you joined.\n\n"+
			"To appeal: "+s.publicURL.JoinPath("/contact")+"\n"+
			"The terms of use: "+s.publicURL.JoinPath("/terms")+"\n"+
			"To delete your account: "+s.publicURL.JoinPath("/delete-account"))
}

// LiftSuspension succeeds for a user who is not suspended, and returns account.ErrNotFound for an unknown one.
func (s *Service) LiftSuspension(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user account.User
		if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", userID).Error; err != nil {
			return database.MapNotFound(err, account.ErrNotFound)
		}
		if user.SuspendedAt == nil {
			return nil
		}
		if err := tx.Model(&user).Update("suspended_at", nil).Error; err != nil {
			return fmt.Errorf("lift suspension: %w", err)
		}
		return s.sendMail(tx, user, "Your account is active again", "The suspension of your Firnline account was lifted. You can sign in again.")
	})
}

// ListSuspensions returns a page of the suspended users, latest first.
func (s *Service) ListSuspensions(ctx context.Context, params api.ListSuspensionsParams) (paging.Page[Suspension], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Suspension]{}, err
	}
	query := s.db.WithContext(ctx).Model(&Suspension{}).
		Scopes(account.WhereNotDeleted).Where("suspended_at IS NOT NULL").Order("suspended_at DESC, id DESC")
	if after != nil {
		query = query.Where("(suspended_at, id) < (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(suspension Suspension) paging.TimeKey {
		return paging.TimeKey{Time: suspension.SuspendedAt, ID: suspension.ID}
	})
}
