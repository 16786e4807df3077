package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/mail"
	"firnline/internal/paging"
	"firnline/internal/realtime"
)

const retention = 180 * 24 * time.Hour

var errAccountMailRequired = apperror.InvalidField("category", "Emails about your account cannot be switched off.")

// Service owns notifications and mail settings.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	hub    *realtime.Hub
	outbox *mail.Outbox
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub, outbox *mail.Outbox) *Service {
	return &Service{db: db, clock: clock, hub: hub, outbox: outbox}
}

// List returns a page of a user's notifications, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, cursor *string, limit int) (api.NotificationPage, error) {
	after, err := paging.DecodeCursor[paging.TimeKey](cursor)
	if err != nil {
		return api.NotificationPage{}, err
	}
	db := s.db.WithContext(ctx)
	query := db.Joins("Actor", db.Where(`"Actor".suspended_at IS NULL`)).
		Where("recipient_id = ?", userID).Order("notifications.created_at DESC, notifications.id DESC")
	if after != nil {
		query = query.Where("(notifications.created_at, notifications.id) < (?, ?)", after.Time, after.ID)
	}
	page, err := paging.FindPage(query, limit, func(row notification) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return api.NotificationPage{}, err
	}
	var unreadCount int64
	if err := db.Model(&notification{}).Where("recipient_id = ? AND NOT is_read", userID).Count(&unreadCount).Error; err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications: %w", err)
	}
	return api.NotificationPage{
		Items:       api.MapSlice(page.Rows, notification.toAPI),
		NextCursor:  api.ToNullable(page.NextCursor),
		UnreadCount: int(unreadCount),
	}, nil
}

const markReadSQL = `
	UPDATE notifications SET is_read = true
	WHERE recipient_id = @userID AND NOT is_read
		AND (created_at, id) <= (SELECT created_at, id FROM notifications WHERE id = @throughID AND recipient_id = @userID)`

// MarkRead marks throughID and all older notifications as read. An unknown id marks none.
func (s *Service) MarkRead(ctx context.Context, userID, throughID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(markReadSQL, map[string]any{"userID": userID, "throughID": throughID}).Error
}

// GetMailSettings returns the categories whose mail the user has switched off.
func (s *Service) GetMailSettings(ctx context.Context, userID uuid.UUID) (api.MailSettings, error) {
	categories := []api.NotificationCategory{}
	err := s.db.WithContext(ctx).Model(&mailOptOut{}).Where("user_id = ?", userID).Order("category").Pluck("category", &categories).Error
	return api.MailSettings{DisabledCategories: categories}, err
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
	return s.db.WithContext(ctx).Delete(&notification{}, "created_at <= ?", s.clock.Now().Add(-retention)).Error
}
