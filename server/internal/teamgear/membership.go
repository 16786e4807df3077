package teamgear

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/checklist"
	"firnline/internal/outings"
)

// HandleAccept is the outings.ParticipantHook for a new member.
func (s *Service) HandleAccept(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	s.broadcaster.markChangedAfterCommit(tx, outing.ID, userID)
	return nil
}

// HandleLeave is the outings.ParticipantHook that ends every carrier assignment to or from userID, and
// announces the result at once. Their entries stay, hidden, in case they rejoin.
func (s *Service) HandleLeave(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	err := errors.Join(
		tx.Model(&checklist.Entry{}).Where("outing_id = ? AND is_team AND ? IN (carrier_id, user_id)", outing.ID, userID).
			Updates(map[string]any{"carrier_id": nil, "guest_carrier_id": nil}).Error,
		tx.Model(&guestEntry{}).Where("outing_id = ? AND carrier_id = ?", outing.ID, userID).Update("carrier_id", nil).Error,
	)
	if err != nil {
		return fmt.Errorf("return entries to their owners: %w", err)
	}
	s.broadcaster.markChangedAfterCommit(tx, outing.ID, userID)
	return s.announcer.announceOuting(tx, outing)
}

// HandlePartyChange makes every participant's app reload the team gear, as after a change of guests.
func (s *Service) HandlePartyChange(tx *gorm.DB, outing outings.Outing) error {
	s.broadcaster.markChangedAfterCommit(tx, outing.ID, uuid.Nil)
	return nil
}

// HandleUpdate is the outings.UpdateHook for new dates, which decide the warnings and so what is covered.
func (s *Service) HandleUpdate(tx *gorm.DB, previous, current outings.Outing) error {
	if !outings.IsRescheduled(previous, current) {
		return nil
	}
	return s.HandlePartyChange(tx, current)
}
