package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/paging"
	"firnline/internal/ratelimit"
)

var (
	newThreadsPerUser = ratelimit.Rule{Name: "new_threads", MaxAttempts: 100, Window: time.Hour}

	errSelfThread = apperror.InvalidField("userId", "You can't message yourself.")
)

// ThreadPage is a page of threads. OlderUnreadCount covers the later pages, and is nil on the last one.
type ThreadPage struct {
	paging.Page[ThreadDetail]
	OlderUnreadCount *int
}

// ListThreads returns a page of a user's threads that have a message, most recently active first.
func (s *Service) ListThreads(ctx context.Context, userID uuid.UUID, cursor *string, limit int) (ThreadPage, error) {
	after, err := paging.DecodeCursor[paging.TimeKey](cursor)
	if err != nil {
		return ThreadPage{}, err
	}
	db := s.db.WithContext(ctx)
	query := db.Where("id IN (SELECT thread_id FROM thread_members WHERE user_id = ?) AND last_sequence > 0", userID).
		Order("last_message_at DESC, id DESC")
	if after != nil {
		query = query.Where("(last_message_at, id) < (?, ?)", after.Time, after.ID)
	}
	page, err := paging.FindPage(query, limit, func(row thread) paging.TimeKey {
		return paging.TimeKey{Time: row.LastMessageAt, ID: row.ID}
	})
	if err != nil {
		return ThreadPage{}, err
	}
	result := ThreadPage{Page: paging.Page[ThreadDetail]{NextCursor: page.NextCursor}}
	result.Rows, err = loadThreadDetails(db, userID, page.Rows)
	if err != nil || page.NextCursor == nil {
		return result, err
	}
	olderUnreadCount, err := countOlderUnread(db, userID, page.Rows[len(page.Rows)-1])
	result.OlderUnreadCount = &olderUnreadCount
	return result, err
}

// GetThread returns a thread, or a 404 error unless userID is a member.
func (s *Service) GetThread(ctx context.Context, userID, threadID uuid.UUID) (ThreadDetail, error) {
	db := s.db.WithContext(ctx)
	if _, err := authorizeMember(db, userID, threadID); err != nil {
		return ThreadDetail{}, err
	}
	var row thread
	if err := db.Take(&row, "id = ?", threadID).Error; err != nil {
		return ThreadDetail{}, database.MapNotFound(err, errThreadNotFound)
	}
	threads, err := loadThreadDetails(db, userID, []thread{row})
	if err != nil {
		return ThreadDetail{}, err
	}
	return threads[0], nil
}

const (
	pairSQL = `least(CAST(@userID AS uuid), @otherUserID), greatest(CAST(@userID AS uuid), @otherUserID)`

	// The update makes RETURNING yield the row of a concurrent insert.
	createDirectThreadSQL = `
		INSERT INTO threads (id, first_user_id, second_user_id) VALUES (gen_random_uuid(), ` + pairSQL + `)
		ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET last_sequence = threads.last_sequence
		RETURNING id`
)

func newPairArguments(userID, otherUserID uuid.UUID) map[string]any {
	return map[string]any{"userID": userID, "otherUserID": otherUserID}
}

// findDirectThread returns the zero value if the two users have no thread.
func findDirectThread(db *gorm.DB, userID, otherUserID uuid.UUID) (thread, error) {
	var row thread
	err := db.Where("(first_user_id, second_user_id) = ("+pairSQL+")", newPairArguments(userID, otherUserID)).Find(&row).Error
	if err != nil {
		return row, fmt.Errorf("query direct thread: %w", err)
	}
	return row, nil
}

// OpenDirectThread returns the thread of two users. Creating it is a 403 error across a block,
// unless they have an open booking.
func (s *Service) OpenDirectThread(ctx context.Context, userID, otherUserID uuid.UUID) (ThreadDetail, error) {
	if userID == otherUserID {
		return ThreadDetail{}, errSelfThread
	}
	db := s.db.WithContext(ctx)
	row, err := findDirectThread(db, userID, otherUserID)
	if err != nil {
		return ThreadDetail{}, err
	}
	if row.ID == uuid.Nil {
		if err := s.authorizeNewThread(ctx, userID, otherUserID); err != nil {
			return ThreadDetail{}, err
		}
		if err := db.Raw(createDirectThreadSQL, newPairArguments(userID, otherUserID)).Scan(&row).Error; err != nil {
			return ThreadDetail{}, fmt.Errorf("insert direct thread: %w", err)
		}
	}
	return s.GetThread(ctx, userID, row.ID)
}

func (s *Service) authorizeNewThread(ctx context.Context, userID, otherUserID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	err := db.Scopes(account.WhereActive).Take(&account.PublicUser{}, "id = ?", otherUserID).Error
	if err != nil {
		return database.MapNotFound(err, account.ErrNotFound)
	}
	isBlocked, err := database.Exists(db.Table("closed_direct_pairs").Where("user_id = ? AND other_user_id = ?", userID, otherUserID))
	if err != nil {
		return err
	}
	if isBlocked {
		return errCannotMessage
	}
	return s.limiter.Consume(ctx, newThreadsPerUser, userID.String())
}
