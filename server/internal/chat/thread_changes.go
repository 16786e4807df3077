package chat

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/outings"
	"firnline/internal/realtime"
)

func newThreadChange(threadID uuid.UUID) realtime.Event {
	return realtime.Event{Type: "thread_changed", Data: api.ThreadReference{ThreadID: threadID}}
}

// publishThreadChange tells the members of a thread, and userID who may not be one, to reload it.
// It does nothing for a thread that does not exist yet.
func (s *Service) publishThreadChange(tx *gorm.DB, threadID, userID uuid.UUID) error {
	members, err := findMembers(tx, userID, threadID)
	if err != nil || len(members) == 0 {
		return err
	}
	recipientIDs := members.getUserIDs()
	if userID != uuid.Nil && !slices.Contains(recipientIDs, userID) {
		recipientIDs = append(recipientIDs, userID)
	}
	s.hub.Publish(tx, recipientIDs, newThreadChange(threadID))
	return nil
}

// PublishMemberChange is the outings.ParticipantHook for userID, who has joined or left.
func (s *Service) PublishMemberChange(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	return s.publishThreadChange(tx, outing.ID, userID)
}

// HandleOutingUpdate is the outings.UpdateHook that renews a thread's title.
func (s *Service) HandleOutingUpdate(tx *gorm.DB, previous, current outings.Outing) error {
	if previous.SummitID == current.SummitID && previous.StartAt.Equal(current.StartAt) {
		return nil
	}
	return s.publishThreadChange(tx, current.ID, uuid.Nil)
}

// HandleOutingClose is the outings.CloseHook that renews a thread's status and hidden messages.
func (s *Service) HandleOutingClose(tx *gorm.DB, outing outings.Outing) error {
	return s.publishThreadChange(tx, outing.ID, uuid.Nil)
}

// HandleBlockChange is the blocks.ChangeHook that locks or unlocks an open direct thread on both users' phones.
func (s *Service) HandleBlockChange(tx *gorm.DB, userID, otherUserID uuid.UUID) error {
	row, err := findDirectThread(tx, userID, otherUserID)
	if err != nil {
		return err
	}
	if row.ID != uuid.Nil {
		s.hub.Publish(tx, []uuid.UUID{userID, otherUserID}, newThreadChange(row.ID))
	}
	return nil
}
