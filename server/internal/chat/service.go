package chat

import (
	"context"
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
		threads.outing_id IS NULL AND EXISTS (
			SELECT FROM block_pairs WHERE block_pairs.user_id = ? AND other_user_id = users.id
		) AS is_blocked
	FROM thread_members
	JOIN threads ON threads.id = thread_members.thread_id
	JOIN users ON users.id = thread_members.user_id
	LEFT JOIN thread_reads USING (thread_id, user_id)
	WHERE thread_members.thread_id IN ? AND ` + account.ActiveCondition + `
	ORDER BY users.display_name, users.id`

func findMembers(db *gorm.DB, viewerID uuid.UUID, threadIDs ...uuid.UUID) (memberList, error) {
	var members memberList
	if err := db.Raw(membersSQL, viewerID, threadIDs).Scan(&members).Error; err != nil {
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
		return nil, errThreadNotFound
	}
	return members, nil
}

// AuthorizePhoto is the media.Authorizer of chat photos, which the members of their thread may see.
func (s *Service) AuthorizePhoto(ctx context.Context, caller auth.Caller, upload media.Media) (bool, error) {
	return database.Exists(s.db.WithContext(ctx).Model(&Message{}).Where("media_id = ?", upload.ID).
		Where("EXISTS (SELECT FROM thread_members WHERE thread_id = messages.thread_id AND user_id = ?)", caller.UserID).
		Where("NOT EXISTS (SELECT FROM inactive_users WHERE id = messages.author_id)"))
}

// PublishMemberChange is an outings.ParticipantHook. It tells the members, and userID who has
// joined or left, to reload the outing's thread.
func (s *Service) PublishMemberChange(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	members, err := findMembers(tx, userID, outing.ID)
	if err != nil || len(members) == 0 {
		return err
	}
	recipientIDs := members.getUserIDs()
	if _, isMember := members.findMember(userID); !isMember {
		recipientIDs = append(recipientIDs, userID)
	}
	s.hub.Publish(tx, recipientIDs, realtime.Event{Type: "thread_changed", Data: api.ThreadReference{ThreadID: outing.ID}})
	return nil
}
