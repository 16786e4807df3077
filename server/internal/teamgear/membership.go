package teamgear

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/checklist"
	"firnline/internal/database"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

var teamGearWithdrawn = notifications.Kind{
	Name:        "team_gear_withdrawn",
	Category:    api.NotificationCategoryTeamGear,
	SubjectType: api.NotificationSubjectTypeTeamGear,
	Template:    "{actor} is no longer bringing team gear to {subject}",
}

// Membership keeps team gear consistent when an outing's participants change.
type Membership struct {
	notifications *notifications.Service
	broadcaster   *Broadcaster
}

// NewMembership returns a Membership.
func NewMembership(notificationService *notifications.Service, broadcaster *Broadcaster) *Membership {
	return &Membership{notifications: notificationService, broadcaster: broadcaster}
}

// HandleAccept is the outings.ParticipantHook for a new member.
func (m *Membership) HandleAccept(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	m.markChangedAfterCommit(tx, outing.ID, userID)
	return nil
}

// HandleLeave is the outings.ParticipantHook that ends every carrier assignment to or from userID, and
// tells the organizer if userID was bringing team gear. Their entries stay, hidden, in case they rejoin.
func (m *Membership) HandleLeave(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	err := tx.Model(&checklist.Entry{}).
		Where("outing_id = ? AND carrier_id IS NOT NULL AND ? IN (carrier_id, user_id)", outing.ID, userID).
		Update("carrier_id", nil).Error
	if err != nil {
		return fmt.Errorf("return entries to their owners: %w", err)
	}
	m.markChangedAfterCommit(tx, outing.ID, userID)

	var teamEntryCount int64
	err = tx.Model(&checklist.Entry{}).
		Where("outing_id = ? AND user_id = ? AND is_team", outing.ID, userID).Count(&teamEntryCount).Error
	if err != nil || teamEntryCount == 0 || outing.OrganizerID == nil {
		return err
	}
	summit, err := summits.Find(tx, outing.SummitID)
	if err != nil {
		return err
	}
	// Item names are free text that can name their owner, so the stored notice has none.
	return m.notifications.Notify(tx, notifications.Notice{
		Kind:         teamGearWithdrawn,
		RecipientIDs: []uuid.UUID{*outing.OrganizerID},
		ActorID:      userID,
		SubjectID:    outing.ID,
		SubjectName:  summit.Name,
		Detail:       "Check the Team view for what nobody is bringing.",
	})
}

func (m *Membership) markChangedAfterCommit(tx *gorm.DB, outingID, userID uuid.UUID) {
	database.AfterCommit(tx, func() { m.broadcaster.MarkChecklistChanged(outingID, userID) })
}
