package notifications

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/mail"
	"firnline/internal/pages"
	"firnline/internal/paging"
	"firnline/internal/realtime"
)

const retention = 180 * 24 * time.Hour

var errAccountMailRequired = apperror.InvalidField("category", "Emails about your account cannot be switched off.")

// Config holds what unsubscribe links are made of.
type Config struct {
	PublicURL  pages.PublicURL
	SigningKey string
}

// Service owns notifications and mail settings.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	hub    *realtime.Hub
	outbox *mail.Outbox
	config Config
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub, outbox *mail.Outbox, config Config) *Service {
	return &Service{db: db, clock: clock, hub: hub, outbox: outbox, config: config}
}

// List returns a page of a user's notifications, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, cursor *string, limit int) (paging.Page[Notification], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](cursor)
	if err != nil {
		return paging.Page[Notification]{}, err
	}
	db := s.db.WithContext(ctx)
	query := db.Joins("Actor", db.Where(`"Actor".suspended_at IS NULL`)).
		Where("recipient_id = ?", userID).Order("notifications.created_at DESC, notifications.id DESC")
	if after != nil {
		query = query.Where("(notifications.created_at, notifications.id) < (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, limit, func(row Notification) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
}

// CountUnread returns the number of a user's unread notifications.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int64
	err := s.db.WithContext(ctx).Model(&Notification{}).Where("recipient_id = ? AND NOT is_read", userID).Count(&unreadCount).Error
	return int(unreadCount), err
}

const markReadSQL = `
	UPDATE notifications SET is_read = true
	WHERE recipient_id = @userID AND NOT is_read
		AND (created_at, id) <= (SELECT created_at, id FROM notifications WHERE id = @throughID AND recipient_id = @userID)`

// MarkRead marks throughID and all older notifications as read. An unknown id marks none.
func (s *Service) MarkRead(ctx context.Context, userID, throughID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(markReadSQL, map[string]any{"userID": userID, "throughID": throughID}).Error
}

// ListMailOptOuts returns the categories whose mail the user has switched off.
func (s *Service) ListMailOptOuts(ctx context.Context, userID uuid.UUID) ([]api.NotificationCategory, error) {
	categories := []api.NotificationCategory{}
	err := s.db.WithContext(ctx).Model(&mailOptOut{}).Where("user_id = ?", userID).Order("category").Pluck("category", &categories).Error
	return categories, err
}

// SetMailEnabled switches the mail of category. It returns a 422 error for the account category.
func (s *Service) SetMailEnabled(ctx context.Context, userID uuid.UUID, category api.NotificationCategory, isEnabled bool) error {
	if category == api.NotificationCategoryAccount {
		return errAccountMailRequired
	}
	optOut := mailOptOut{UserID: userID, Category: category}
	if isEnabled {
		return s.db.WithContext(ctx).Delete(&optOut).Error
	}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&optOut).Error
}

// DeleteExpired removes the notifications that are past their retention.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&Notification{}, "created_at <= ?", s.clock.Now().Add(-retention)).Error
}
