// Package profile serves climbers' public profiles, and changes the caller's photo and password.
package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/guides"
	"firnline/internal/media"
	"firnline/internal/outings"
	"firnline/internal/realtime"
)

const recentClimbCount = 5

// Service reads and edits profiles.
type Service struct {
	db       *gorm.DB
	accounts *account.Service
	hub      *realtime.Hub
}

// NewService returns a Service.
func NewService(db *gorm.DB, accounts *account.Service, hub *realtime.Hub) *Service {
	return &Service{db: db, accounts: accounts, hub: hub}
}

// GetProfile returns userID's profile as viewerID sees it, or account.ErrNotFound.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (Profile, error) {
	user, err := s.accounts.Get(ctx, userID)
	if err != nil {
		return Profile{}, err
	}
	if user.SuspendedAt != nil {
		return Profile{}, account.ErrNotFound
	}

	db := s.db.WithContext(ctx)
	profile := Profile{User: user}
	if profile.IsGuide, err = guides.IsVerified(db, userID); err != nil {
		return Profile{}, fmt.Errorf("query guide status: %w", err)
	}
	err = db.Table("(?) AS climbs", queryClimbs(db, viewerID, userID)).
		Select(`count(*) AS outing_count,
			count(DISTINCT summit_id) FILTER (WHERE ` + outings.NotTurnedBackCondition + `) AS summit_count,
			max("Summit__altitude_m") FILTER (WHERE ` + outings.NotTurnedBackCondition + `) AS highest_altitude_m`).
		Scan(&profile.Totals).Error
	if err != nil {
		return Profile{}, fmt.Errorf("count climbs: %w", err)
	}
	err = queryClimbs(db, viewerID, userID).Order("outings.start_at DESC").Limit(recentClimbCount).Find(&profile.RecentClimbs).Error
	if err != nil {
		return Profile{}, fmt.Errorf("list climbs: %w", err)
	}
	return profile, nil
}

// queryClimbs selects the completed outings of userID that viewerID may see.
func queryClimbs(db *gorm.DB, viewerID, userID uuid.UUID) *gorm.DB {
	return outings.QueryVisible(db, viewerID).Scopes(outings.WhereParticipant(userID)).Where("outings.status = 'completed'")
}

// SetPhoto makes an upload the user's photo, or removes the photo if mediaID is nil.
// The previous upload is deleted.
func (s *Service) SetPhoto(ctx context.Context, userID uuid.UUID, mediaID *uuid.UUID) (account.User, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, userID); err != nil {
			return err
		}
		previous := tx.Model(&media.Media{}).
			Where("owner_id = ? AND purpose = ? AND expires_at IS NULL", userID, api.MediaPurposeProfile)
		var photoURL *string
		if mediaID != nil {
			if _, err := media.Attach(tx, userID, api.MediaPurposeProfile, *mediaID); err != nil {
				return err
			}
			previous = previous.Where("id <> ?", *mediaID)
			photoURL = new(media.GetThumbnailURL(*mediaID))
		}
		var previousIDs []uuid.UUID
		if err := previous.Pluck("id", &previousIDs).Error; err != nil {
			return fmt.Errorf("find previous photo: %w", err)
		}
		if err := media.Detach(tx, previousIDs...); err != nil {
			return err
		}
		return tx.Model(&account.User{ID: userID}).Update("photo_url", photoURL).Error
	})
	if err != nil {
		return account.User{}, err
	}
	return s.accounts.Get(ctx, userID)
}

// ChangePassword sets a new password, and ends every session but caller's.
// Repeating the change that caller made last succeeds and does nothing.
func (s *Service) ChangePassword(ctx context.Context, caller auth.Caller, change api.PasswordChange) error {
	user, err := s.accounts.ConfirmPassword(ctx, caller.UserID, "currentPassword", change.CurrentPassword)
	if err != nil {
		if s.isRepeatedChange(ctx, caller, change) {
			return nil
		}
		return err
	}
	passwordHash, err := s.accounts.HashPassword(ctx, "newPassword", change.NewPassword)
	if err != nil {
		return err
	}
	var endedSessions []account.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.accounts.ReplacePassword(tx, user, passwordHash); err != nil {
			return err
		}
		if err := tx.Model(&account.Session{ID: caller.SessionID}).Update("has_changed_password", true).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.Returning{}).Delete(&endedSessions, "user_id = ? AND id <> ?", caller.UserID, caller.SessionID).Error
	})
	if err != nil {
		return fmt.Errorf("change password: %w", err)
	}
	for _, session := range endedSessions {
		s.hub.DisconnectSession(ctx, auth.Caller{UserID: caller.UserID, SessionID: session.ID})
	}
	return nil
}

// isRepeatedChange reports whether caller's session has already set change.NewPassword.
func (s *Service) isRepeatedChange(ctx context.Context, caller auth.Caller, change api.PasswordChange) bool {
	if err := s.db.WithContext(ctx).Take(&account.Session{}, "id = ? AND has_changed_password", caller.SessionID).Error; err != nil {
		return false
	}
	_, err := s.accounts.ConfirmPassword(ctx, caller.UserID, "newPassword", change.NewPassword)
	return err == nil
}
