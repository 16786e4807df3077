package chat

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/auth"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/media"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
)

var (
	errThreadNotFound = apperror.NotFound("This chat could not be found. An outing's chat is for its participants only.")
	errCannotMessage  = apperror.Forbidden("You can't send messages to this person.")
)

// Service owns threads, messages and read positions.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
	hub     *realtime.Hub
}

// NewService returns a Service and registers its frames on hub.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, hub *realtime.Hub) *Service {
	s := &Service{db: db, clock: clock, limiter: limiter, hub: hub}
	s.registerFrames()
	return s
}

const membersSQL = `
	SELECT users.id, users.display_name, users.level, users.photo_url, thread_members.thread_id,
		threads.outing_id IS NULL AS is_direct,
		coalesce(thread_reads.read_sequence, 0) AS read_sequence,
		coalesce(thread_reads.is_muted, false) AS is_muted,
		CASE WHEN threads.outing_id IS NULL
			THEN EXISTS (SELECT FROM closed_direct_pairs AS pairs WHERE pairs.user_id = @viewerID AND other_user_id = users.id)
			ELSE EXISTS (
				SELECT FROM hidden_authors AS hidden
				WHERE hidden.thread_id = threads.id AND hidden.user_id = @viewerID AND author_id = users.id
			)
		END AS is_blocked
	FROM thread_members
	JOIN threads ON threads.id = thread_members.thread_id
	JOIN users ON users.id = thread_members.user_id
	LEFT JOIN thread_reads USING (thread_id, user_id)
	WHERE thread_members.thread_id IN @threadIDs AND ` + account.ActiveCondition + `
	ORDER BY users.display_name, users.id`

func findMembers(db *gorm.DB, viewerID uuid.UUID, threadIDs ...uuid.UUID) (memberList, error) {
	var members memberList
	if err := db.Raw(membersSQL, sql.Named("viewerID", viewerID), sql.Named("threadIDs", threadIDs)).Scan(&members).Error; err != nil {
		return nil, fmt.Errorf("query thread members: %w", err)
	}
	return members, nil
}

const createOutingThreadSQL = `
	INSERT INTO threads (id, outing_id)
	SELECT outing_id, outing_id FROM participations WHERE outing_id = ? AND user_id = ? AND ` + outings.AcceptedCondition + `
	ON CONFLICT DO NOTHING`

// authorizeMember returns the members of a thread, or a 404 error unless userID is one.
// It creates an outing's thread on first use.
func authorizeMember(db *gorm.DB, userID, threadID uuid.UUID) (memberList, error) {
	members, err := findMembers(db, userID, threadID)
	if err == nil && len(members) == 0 {
		if err := db.Exec(createOutingThreadSQL, threadID, userID).Error; err != nil {
			return nil, fmt.Errorf("insert outing thread: %w", err)
		}
		members, err = findMembers(db, userID, threadID)
	}
	if err != nil {
		return nil, err
	}
	if _, isMember := members.findMember(userID); !isMember {
		return nil, explainMissingMember(db, userID, threadID)
	}
	return members, nil
}

// queryReadableMessages selects the messages that userID may read.
func queryReadableMessages(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Message{}).
		Where("EXISTS (SELECT FROM thread_members WHERE thread_id = messages.thread_id AND user_id = ?)", userID).
		Where("NOT EXISTS (SELECT FROM inactive_users WHERE id = messages.author_id)").
		Where(notHiddenSQL, sql.Named("userID", userID))
}

// AuthorizePhoto is the media.Authorizer of chat photos, which the members of their thread may see.
// A moderator also sees the photo of a message with an open report.
func (s *Service) AuthorizePhoto(ctx context.Context, caller auth.Caller, upload media.Media) (bool, error) {
	db := s.db.WithContext(ctx)
	isReadable, err := database.Exists(queryReadableMessages(db, caller.UserID).Where("media_id = ?", upload.ID))
	if err != nil || isReadable || caller.Role != api.RoleModerator {
		return isReadable, err
	}
	return database.Exists(db.Model(&Message{}).Where("media_id = ?", upload.ID).
		Where("EXISTS (SELECT FROM report_cases WHERE message_id = messages.id AND status = 'open')"))
}
