package chat

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"math"
	"path"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/media"
	"firnline/internal/paging"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
)

const (
	maxBodyLength = 4000
	// A shorter delay is not shown.
	minDelaySeconds = 2 * 60
	maxDelaySeconds = 365 * 24 * 60 * 60
)

// notHiddenSQL excludes the messages that a block hides from @userID.
const notHiddenSQL = `NOT EXISTS (
	SELECT FROM hidden_authors
	WHERE hidden_authors.thread_id = messages.thread_id AND hidden_authors.user_id = @userID AND hidden_authors.author_id = messages.author_id)`

var (
	messagesPerUser = ratelimit.Rule{Name: "messages", MaxAttempts: 300, Window: time.Minute}

	errMissingID       = apperror.InvalidField("id", "This message has no id.")
	errEmptyMessage    = apperror.InvalidField("body", "Write a message or add a photo.")
	errBodyTooLong     = apperror.InvalidField("body", "A message can have at most 4,000 characters.")
	errInvalidMediaURL = apperror.InvalidField("mediaUrl", "Only an uploaded photo can be sent.")
	errInvalidSequence = apperror.InvalidField("sequence", "This is not a message of the chat.")
	errMessageNotFound = apperror.NotFound("This message could not be found.")
)

func selectVisibleMessages(db *gorm.DB) *gorm.DB {
	return db.InnerJoins("Author").Joins("Media").Scopes(account.WhereActiveAs("Author"))
}

// ListMessages returns a page of a thread's history, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, threadID uuid.UUID, cursor *string, limit int) (paging.Page[Message], error) {
	beforeSequence, err := paging.DecodeCursor[int32](cursor)
	if err != nil {
		return paging.Page[Message]{}, err
	}
	db := s.db.WithContext(ctx)
	if _, err := authorizeMember(db, userID, threadID); err != nil {
		return paging.Page[Message]{}, err
	}
	query := selectVisibleMessages(db).Where(notHiddenSQL, sql.Named("userID", userID)).
		Where("thread_id = ? AND sequence < ?", threadID, api.GetOrDefault(beforeSequence, math.MaxInt32)).Order("sequence DESC")
	return paging.FindPage(query, limit, func(row Message) int { return row.Sequence })
}

// SendMessage stores a message and publishes it to the thread's members.
// Repeating an id returns the stored message and publishes nothing.
func (s *Service) SendMessage(ctx context.Context, authorID uuid.UUID, request api.MessageCreate) (Message, error) {
	row, err := parseMessage(authorID, request)
	if err != nil {
		return Message{}, err
	}
	if err := s.limiter.Consume(ctx, messagesPerUser, authorID.String()); err != nil {
		return Message{}, err
	}
	db := s.db.WithContext(ctx)
	members, err := authorizeMember(db, authorID, row.ThreadID)
	if err != nil {
		return Message{}, err
	}
	if !members.canSend() {
		// The message may have been stored before the block, with its acknowledgement lost.
		return findOwnMessage(db, row, errCannotMessage)
	}
	author, _ := members.findMember(authorID)
	row.Author = author.PublicUser
	row.WrittenAt = s.getWrittenAt(api.GetOrDefault(request.DelaySeconds, 0))

	err = db.Transaction(func(tx *gorm.DB) error {
		if err := s.insertMessage(tx, &row); err != nil {
			return err
		}
		s.hub.Publish(tx, members.getRecipientIDs(), realtime.Event{Type: "message", Data: row.ToAPI()})
		return nil
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return findOwnMessage(db, row, errMessageNotFound)
	}
	return row, err
}

func (s *Service) getWrittenAt(delaySeconds int) *time.Time {
	if delaySeconds < minDelaySeconds {
		return nil
	}
	delay := time.Duration(min(delaySeconds, maxDelaySeconds)) * time.Second
	return new(s.clock.Now().Add(-delay).Truncate(time.Second))
}

func parseMessage(authorID uuid.UUID, request api.MessageCreate) (Message, error) {
	row := Message{ID: request.ID, ThreadID: request.ThreadID, AuthorID: authorID, Body: strings.TrimSpace(request.Body)}
	if request.MediaURL != nil {
		mediaID, err := uuid.Parse(path.Base(*request.MediaURL))
		if err != nil || media.GetURL(mediaID) != *request.MediaURL {
			return Message{}, errInvalidMediaURL
		}
		row.MediaID = &mediaID
	}
	switch {
	case row.ID == uuid.Nil:
		return Message{}, errMissingID
	case row.Body == "" && row.MediaID == nil:
		return Message{}, errEmptyMessage
	case utf8.RuneCountInString(row.Body) > maxBodyLength:
		return Message{}, errBodyTooLong
	}
	return row, nil
}

// The row lock makes sequence order equal commit order, and greatest keeps times in that order too.
const nextSequenceSQL = `
	UPDATE threads SET last_sequence = last_sequence + 1, last_message_at = greatest(last_message_at, ?)
	WHERE id = ? RETURNING last_sequence, last_message_at`

func (s *Service) insertMessage(tx *gorm.DB, row *Message) error {
	if row.MediaID != nil {
		uploads, err := media.Attach(tx, row.AuthorID, api.MediaPurposeChat, *row.MediaID)
		if err != nil {
			return err
		}
		row.Media = &uploads[0]
	}
	if err := tx.Raw(nextSequenceSQL, s.clock.Now(), row.ThreadID).Row().Scan(&row.Sequence, &row.SentAt); err != nil {
		return fmt.Errorf("advance thread sequence: %w", err)
	}
	return tx.Omit(clause.Associations).Create(row).Error
}

func findOwnMessage(db *gorm.DB, row Message, notFoundError error) (Message, error) {
	var stored Message
	err := selectVisibleMessages(db).Take(&stored, "messages.id = ? AND thread_id = ? AND author_id = ?", row.ID, row.ThreadID, row.AuthorID).Error
	return stored, database.MapNotFound(err, notFoundError)
}

const markReadSQL = `
	INSERT INTO thread_reads (thread_id, user_id, read_sequence)
	SELECT id, ?, least(?, last_sequence) FROM threads WHERE id = ?
	ON CONFLICT (thread_id, user_id) DO UPDATE SET read_sequence = greatest(thread_reads.read_sequence, excluded.read_sequence)
	RETURNING read_sequence`

// MarkRead moves a member's read position forward, never back or past the last message.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, request api.ThreadRead) (ReadPosition, error) {
	if request.Sequence < 0 || request.Sequence > math.MaxInt32 {
		return ReadPosition{}, errInvalidSequence
	}
	db := s.db.WithContext(ctx)
	members, err := authorizeMember(db, userID, request.ThreadID)
	if err != nil {
		return ReadPosition{}, err
	}
	position := ReadPosition{ThreadID: request.ThreadID, UserID: userID}
	if err := db.Raw(markReadSQL, userID, request.Sequence, request.ThreadID).Row().Scan(&position.Sequence); err != nil {
		return ReadPosition{}, fmt.Errorf("store read position: %w", err)
	}
	s.hub.Publish(db, members.getRecipientIDs(), realtime.Event{Type: "read", Data: position.ToAPI()})
	return position, nil
}
