package chat

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
)

var (
	errThreadLeft  = apperror.New(http.StatusNotFound, "thread_left", "You have left this chat.")
	errCannotLeave = apperror.Conflict("outing_planned", "You can leave a chat once its outing is over. Until then, you can mute it.")
)

// explainMissingMember returns the 404 error for userID, who is not a member of the thread.
func explainMissingMember(db *gorm.DB, userID, threadID uuid.UUID) error {
	hasLeft, err := database.Exists(db.Table("thread_reads").Where("thread_id = ? AND user_id = ? AND has_left", threadID, userID))
	switch {
	case err != nil:
		return err
	case hasLeft:
		return errThreadLeft
	default:
		return errThreadNotFound
	}
}

const updateMembershipSQL = `
	INSERT INTO thread_reads (thread_id, user_id, read_sequence, is_muted, has_left)
	VALUES (@threadID, @userID, 0, coalesce(@isMuted, false), coalesce(@hasLeft, false))
	ON CONFLICT (thread_id, user_id) DO UPDATE
	SET is_muted = coalesce(@isMuted, thread_reads.is_muted), has_left = coalesce(@hasLeft, thread_reads.has_left)`

// UpdateMembership is idempotent. Leaving is a 409 error unless the thread is that of a closed or ended outing.
func (s *Service) UpdateMembership(ctx context.Context, userID, threadID uuid.UUID, patch api.ThreadMembershipPatch) error {
	db := s.db.WithContext(ctx)
	if _, err := authorizeMember(db, userID, threadID); err != nil && !errors.Is(err, errThreadLeft) {
		return err
	}
	if api.GetOrDefault(patch.HasLeft, false) {
		if err := s.requireFinishedOuting(db, threadID); err != nil {
			return err
		}
	}
	arguments := map[string]any{"threadID": threadID, "userID": userID, "isMuted": patch.IsMuted, "hasLeft": patch.HasLeft}
	if err := db.Exec(updateMembershipSQL, arguments).Error; err != nil {
		return fmt.Errorf("store thread membership: %w", err)
	}
	if patch.HasLeft == nil {
		return nil
	}
	return s.publishThreadChange(db, threadID, userID)
}

func (s *Service) requireFinishedOuting(db *gorm.DB, outingID uuid.UUID) error {
	isFinished, err := database.Exists(db.Model(&threadOuting{}).
		Where("id = ? AND (status <> ? OR ends_at <= ?)", outingID, api.OutingStatusPlanned, s.clock.Now()))
	if err == nil && !isFinished {
		return errCannotLeave
	}
	return err
}
