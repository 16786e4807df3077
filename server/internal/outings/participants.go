package outings

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/database"
)

// Cause is why a participation changed, where its statuses do not tell.
type Cause int

const (
	// CauseUser is an action of the organizer or of the participation's user.
	CauseUser Cause = iota
	// CauseExpiry is the start of an outing with an unanswered request or invitation.
	CauseExpiry
	// CauseSilent is a change of which nobody is notified.
	CauseSilent
)

// ParticipationChange is one user's move between statuses. Previous is empty on their first request.
type ParticipationChange struct {
	UserID   uuid.UUID
	Previous api.ParticipationStatus
	Current  api.ParticipationStatus
	Cause    Cause
}

// ParticipationHook runs in the transaction that stored change, under the outing's row lock.
type ParticipationHook func(tx *gorm.DB, outing Outing, change ParticipationChange) error

// ParticipantHook is a ParticipationHook for one kind of change.
type ParticipantHook func(tx *gorm.DB, outing Outing, userID uuid.UUID) error

// OnParticipationChange registers hooks for every change. Call it only while wiring.
func (s *Service) OnParticipationChange(hooks ...ParticipationHook) {
	s.participationHooks = append(s.participationHooks, hooks...)
}

// OnParticipantAccept registers hooks for an accepted request. Call it only while wiring.
func (s *Service) OnParticipantAccept(hooks ...ParticipantHook) {
	s.acceptHooks = append(s.acceptHooks, hooks...)
}

// OnParticipantLeave registers hooks for an accepted participant who leaves, is removed or
// loses their account. Call it only while wiring.
func (s *Service) OnParticipantLeave(hooks ...ParticipantHook) {
	s.leaveHooks = append(s.leaveHooks, hooks...)
}

// FindParticipationStatus returns userID's status, which is empty if they never asked to join.
func FindParticipationStatus(db *gorm.DB, outingID, userID uuid.UUID) (api.ParticipationStatus, error) {
	var participation Participation
	err := db.Limit(1).Find(&participation, "outing_id = ? AND user_id = ?", outingID, userID).Error
	return participation.Status, err
}

// ChangeParticipation stores change on an outing that tx has locked, and runs the hooks. It checks no rule.
func (s *Service) ChangeParticipation(tx *gorm.DB, outing Outing, change ParticipationChange) error {
	wasRemoved := change.Previous == api.ParticipationStatusAccepted && change.Current == api.ParticipationStatusDeclined
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "outing_id"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"status", "was_removed"}),
	}).Create(&Participation{OutingID: outing.ID, UserID: change.UserID, Status: change.Current, WasRemoved: wasRemoved}).Error
	if err != nil {
		return fmt.Errorf("set participation status to %s: %w", change.Current, err)
	}
	for _, hook := range s.participationHooks {
		if err := hook(tx, outing, change); err != nil {
			return err
		}
	}
	var participantHooks []ParticipantHook
	if change.Current == api.ParticipationStatusAccepted {
		participantHooks = s.acceptHooks
	} else if change.Previous == api.ParticipationStatusAccepted {
		participantHooks = s.leaveHooks
	}
	for _, hook := range participantHooks {
		if err := hook(tx, outing, change.UserID); err != nil {
			return err
		}
	}
	return nil
}

// LockUpcoming locks the outings that WithdrawUser changes, in id order.
func (s *Service) LockUpcoming(tx *gorm.DB, userID uuid.UUID) error {
	_, err := s.findUpcomingForUpdate(tx, userID)
	return err
}

// WithdrawUser cancels the future outings that userID organizes, and ends their requests and
// participations in other people's upcoming outings.
func (s *Service) WithdrawUser(tx *gorm.DB, userID uuid.UUID) error {
	upcomingOutings, err := s.findUpcomingForUpdate(tx, userID)
	if err != nil {
		return err
	}
	for _, outing := range upcomingOutings {
		if err := s.withdrawFromOuting(tx, userID, outing); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) findUpcomingForUpdate(tx *gorm.DB, userID uuid.UUID) ([]Outing, error) {
	var upcomingOutings []Outing
	err := tx.Clauses(database.ForUpdate).
		Joins("JOIN participations ON participations.outing_id = outings.id").
		Where("participations.user_id = ?", userID).Scopes(WherePendingOrAccepted).
		Where("outings.status = 'planned' AND outings.ends_at > ?", s.clock.Now()).
		Order("outings.id").Find(&upcomingOutings).Error
	if err != nil {
		return nil, fmt.Errorf("lock upcoming outings: %w", err)
	}
	return upcomingOutings, nil
}

func (s *Service) withdrawFromOuting(tx *gorm.DB, userID uuid.UUID, outing Outing) error {
	if outing.IsOrganizer(userID) {
		if !outing.StartAt.After(s.clock.Now()) {
			return nil
		}
		return s.CloseLocked(tx, outing, api.OutingStatusCancelled)
	}
	status, err := FindParticipationStatus(tx, outing.ID, userID)
	if err != nil {
		return err
	}
	return s.ChangeParticipation(tx, outing, ParticipationChange{UserID: userID, Previous: status, Current: api.ParticipationStatusLeft})
}
