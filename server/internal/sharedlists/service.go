// Package sharedlists publishes a checklist or the team's gear as a page. It stores the text that
// the sharer previewed, so the page never shows anything that was added later.
package sharedlists

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/clock"
	"firnline/internal/outings"
	"firnline/internal/pages"
	"firnline/internal/ratelimit"
)

// retention counts from the outing's end, or from the sharing if that is later.
const retention = 7 * 24 * time.Hour

var shareRule = ratelimit.Rule{Name: "shared-list", MaxAttempts: 60, Window: time.Hour}

// SharedList is a row of shared_lists.
type SharedList struct {
	OutingID  uuid.UUID          `gorm:"primaryKey"`
	UserID    uuid.UUID          `gorm:"primaryKey"`
	Kind      api.SharedListKind `gorm:"primaryKey"`
	PageToken string
	Content   api.SharedListContent `gorm:"serializer:json"`
	SharedAt  time.Time
}

// ToAPI returns the list's address, without its content.
func (l SharedList) ToAPI(publicURL pages.PublicURL) api.SharedList {
	return api.SharedList{Kind: l.Kind, PageURL: publicURL.JoinPath(pagePathPrefix + l.PageToken), SharedAt: l.SharedAt}
}

// Service owns shared lists.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter) *Service {
	return &Service{db: db, clock: clock, limiter: limiter}
}

// List returns what userID has shared of the outing, without the content.
func (s *Service) List(ctx context.Context, userID, outingID uuid.UUID) ([]SharedList, error) {
	db := s.db.WithContext(ctx)
	if _, err := outings.FindAsParticipant(db, userID, outingID); err != nil {
		return nil, err
	}
	var lists []SharedList
	err := db.Omit("content").Order("kind").Find(&lists, "outing_id = ? AND user_id = ?", outingID, userID).Error
	return lists, err
}

// Share stores list.Content. A list of the same outing, user and kind keeps its address.
func (s *Service) Share(ctx context.Context, list SharedList) (SharedList, error) {
	if err := s.limiter.Consume(ctx, shareRule, list.UserID.String()); err != nil {
		return SharedList{}, err
	}
	list.PageToken, list.SharedAt = rand.Text(), s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, list.UserID); err != nil {
			return err
		}
		if _, err := outings.LockAsParticipant(tx, list.UserID, list.OutingID); err != nil {
			return err
		}
		return tx.Clauses(
			clause.OnConflict{
				Columns:   []clause.Column{{Name: "outing_id"}, {Name: "user_id"}, {Name: "kind"}},
				DoUpdates: clause.AssignmentColumns([]string{"content", "shared_at"}),
			},
			clause.Returning{Columns: []clause.Column{{Name: "page_token"}}},
		).Create(&list).Error
	})
	return list, err
}

// Revoke deletes the list, so its address stops working.
func (s *Service) Revoke(ctx context.Context, userID, outingID uuid.UUID, kind api.SharedListKind) error {
	db := s.db.WithContext(ctx)
	if _, err := outings.FindAsParticipant(db, userID, outingID); err != nil {
		return err
	}
	return db.Delete(&SharedList{}, "outing_id = ? AND user_id = ? AND kind = ?", outingID, userID, kind).Error
}

// DeleteExpired deletes the lists that are past their retention.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(
		"DELETE FROM shared_lists USING outings WHERE outings.id = outing_id AND greatest(ends_at, shared_at) <= ?",
		s.clock.Now().Add(-retention)).Error
}

// HandleLeave is the outings.ParticipantHook that deletes the lists of someone who could no longer revoke them.
func HandleLeave(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	return tx.Delete(&SharedList{}, "outing_id = ? AND user_id = ?", outing.ID, userID).Error
}

// WithdrawUser is the account.WithdrawFunc that deletes the user's lists, and the team lists that may name them.
func WithdrawUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Delete(&SharedList{}, `user_id = ? OR (kind = ? AND outing_id IN (
		SELECT outing_id FROM participations WHERE participations.user_id = ?))`, userID, api.SharedListKindTeamGear, userID).Error
	if err != nil {
		return fmt.Errorf("delete shared lists: %w", err)
	}
	return nil
}
