package participation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/outings"
)

// maxExpiryNoticeAge is how long after an outing's start an expired request is still worth a notice.
const maxExpiryNoticeAge = 7 * 24 * time.Hour

const unansweredCondition = "participations.status IN ('invited', 'requested')"

// ExpireUnanswered ends the requests and invitations of the outings that have started.
func (s *Service) ExpireUnanswered(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var outingIDs []uuid.UUID
	err := db.Model(&outings.Participation{}).Joins("JOIN outings ON outings.id = outing_id").
		Where(unansweredCondition+" AND outings.status <> 'cancelled' AND outings.start_at <= ?", s.clock.Now()).
		Distinct().Pluck("outing_id", &outingIDs).Error
	if err != nil {
		return fmt.Errorf("list outings with unanswered participations: %w", err)
	}
	return errors.Join(api.MapSlice(outingIDs, func(outingID uuid.UUID) error {
		return db.Transaction(func(tx *gorm.DB) error { return s.expireParticipations(tx, outingID) })
	})...)
}

func (s *Service) expireParticipations(tx *gorm.DB, outingID uuid.UUID) error {
	outing, err := outings.Lock(tx, outingID)
	if err != nil || outing.StartAt.After(s.clock.Now()) {
		return err
	}
	var participations []outings.Participation
	if err := tx.Find(&participations, "outing_id = ? AND "+unansweredCondition, outingID).Error; err != nil {
		return fmt.Errorf("list unanswered participations: %w", err)
	}
	cause := outings.CauseExpiry
	if s.clock.Now().Sub(outing.StartAt) > maxExpiryNoticeAge {
		cause = outings.CauseSilent
	}
	for _, participation := range participations {
		change := outings.ParticipationChange{UserID: participation.UserID, Previous: participation.Status, Current: api.ParticipationStatusLeft, Cause: cause}
		if err := s.outings.ChangeParticipation(tx, outing, change); err != nil {
			return err
		}
	}
	return nil
}
