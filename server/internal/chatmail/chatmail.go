// Package chatmail tells a user by mail that chat messages have stayed unread. A thread causes
// one mail, and no other until the user has read it. The mail quotes no message.
package chatmail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/clock"
	"firnline/internal/notifications"
)

const (
	unreadDelay = 15 * time.Minute
	// maxMessageAge bounds the threads that a run examines.
	maxMessageAge = 24 * time.Hour
)

// Service mails about unread messages.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notifications.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, notificationService *notifications.Service) *Service {
	return &Service{db: db, clock: clock, notifications: notificationService}
}

// unreadThread is a thread that is due a mail to one member.
type unreadThread struct {
	ThreadID     uuid.UUID
	UserID       uuid.UUID
	LastSequence int
	// AuthorName is the author of the oldest unread message.
	AuthorName string
	// SummitName is empty for a direct thread.
	SummitName string
}

func (t unreadThread) formatLine() string {
	if t.SummitName == "" {
		return t.AuthorName + " wrote to you."
	}
	return t.AuthorName + " wrote in the chat of your " + t.SummitName + " outing."
}

const unreadThreadsSQL = `
	SELECT threads.id AS thread_id, thread_members.user_id, threads.last_sequence,
		oldest.display_name AS author_name, coalesce(summits.name, '') AS summit_name
	FROM threads
	CROSS JOIN LATERAL (SELECT user_id FROM thread_members WHERE thread_id = threads.id) AS thread_members
	LEFT JOIN thread_reads ON thread_reads.thread_id = threads.id AND thread_reads.user_id = thread_members.user_id
	CROSS JOIN LATERAL (
		SELECT users.display_name FROM messages JOIN users ON users.id = messages.author_id
		WHERE messages.thread_id = threads.id AND sequence > coalesce(thread_reads.read_sequence, 0)
			AND sent_at BETWEEN @earliest AND @latest AND author_id <> thread_members.user_id
			AND NOT EXISTS (SELECT FROM inactive_users WHERE id = author_id)
			AND NOT EXISTS (SELECT FROM block_pairs WHERE user_id = thread_members.user_id AND other_user_id = author_id)
		ORDER BY sequence LIMIT 1
	) AS oldest
	LEFT JOIN outings ON outings.id = threads.outing_id
	LEFT JOIN summits ON summits.id = outings.summit_id
	WHERE threads.last_message_at >= @earliest
		AND coalesce(thread_reads.mailed_sequence <= thread_reads.read_sequence AND NOT thread_reads.is_muted, true)
		AND NOT EXISTS (SELECT FROM inactive_users WHERE id = thread_members.user_id)
	ORDER BY threads.last_message_at DESC, threads.id`

// SendDueMail sends each user one mail for all their threads with a message that has been unread for unreadDelay.
func (s *Service) SendDueMail(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var threads []unreadThread
	err := db.Raw(unreadThreadsSQL, map[string]any{"earliest": now.Add(-maxMessageAge), "latest": now.Add(-unreadDelay)}).Scan(&threads).Error
	if err != nil {
		return fmt.Errorf("list unread threads: %w", err)
	}
	threadsByUserID := map[uuid.UUID][]unreadThread{}
	for _, thread := range threads {
		threadsByUserID[thread.UserID] = append(threadsByUserID[thread.UserID], thread)
	}
	var errs []error
	for userID, userThreads := range threadsByUserID {
		errs = append(errs, db.Transaction(func(tx *gorm.DB) error { return s.sendMail(tx, userID, userThreads) }))
	}
	return errors.Join(errs...)
}

const markMailedSQL = `
	INSERT INTO thread_reads (thread_id, user_id, read_sequence, mailed_sequence) VALUES (?, ?, 0, ?)
	ON CONFLICT (thread_id, user_id) DO UPDATE SET mailed_sequence = excluded.mailed_sequence`

func (s *Service) sendMail(tx *gorm.DB, userID uuid.UUID, threads []unreadThread) error {
	for _, thread := range threads {
		if err := tx.Exec(markMailedSQL, thread.ThreadID, userID, thread.LastSequence).Error; err != nil {
			return fmt.Errorf("mark thread as mailed: %w", err)
		}
	}
	return s.notifications.SendMail(tx, userID, notifications.Mail{
		Category:   api.NotificationCategoryMessages,
		Subject:    "You have unread messages",
		Paragraphs: append(api.MapSlice(threads, unreadThread.formatLine), "Open Messages in Firnline to read and reply."),
	})
}
