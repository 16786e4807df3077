package participation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/outings"
)

const maxListedPartnerCount = 50

var errNotPastPartner = apperror.Forbidden("You can invite by name only climbers who have been out with you. Share the invitation instead.")

// queryPastPartners selects the users who shared a started outing with userID, one row for each outing.
func (s *Service) queryPastPartners(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("outings").Scopes(outings.WhereParticipant(userID), account.WhereActive).
		Joins("JOIN participations partner ON partner.outing_id = outings.id").Scopes(outings.WhereAcceptedAs("partner")).
		Joins("JOIN users ON users.id = partner.user_id").
		Where("users.id <> ? AND outings.status <> 'cancelled' AND outings.start_at <= ?", userID, s.clock.Now()).
		Where("NOT EXISTS (SELECT FROM block_pairs WHERE block_pairs.user_id = ? AND other_user_id = users.id)", userID)
}

// ListPastPartners returns the users whom userID can invite by name, by their latest shared outing.
func (s *Service) ListPastPartners(ctx context.Context, userID uuid.UUID) ([]account.PublicUser, error) {
	var partners []account.PublicUser
	err := s.queryPastPartners(s.db.WithContext(ctx), userID).
		Select("users.id, users.display_name, users.level, users.photo_url").
		Group("users.id").Order("max(outings.start_at) DESC, users.id").Limit(maxListedPartnerCount).Scan(&partners).Error
	return partners, err
}

// invitePartner lets a past partner join without a request, and accepts one who has already asked.
func (s *Service) invitePartner(tx *gorm.DB, organizerID, outingID, userID uuid.UUID) error {
	if err := account.LockUserPair(tx, organizerID, userID); err != nil {
		return err
	}
	detail, err := outings.LockAsOrganizer(tx, organizerID, outingID)
	if err != nil {
		return err
	}
	previous, err := outings.FindParticipationStatus(tx, outingID, userID)
	if err != nil || previous == api.ParticipationStatusInvited || previous == api.ParticipationStatusAccepted {
		return err
	}
	if previous == api.ParticipationStatusRequested {
		return s.decideRequest(tx, organizerID, outingID, userID, api.ParticipationStatusAccepted)
	}
	isPastPartner, err := database.Exists(s.queryPastPartners(tx, organizerID).Where("users.id = ?", userID))
	if err != nil {
		return err
	}
	if !isPastPartner {
		return errNotPastPartner
	}
	if err := s.requireCapacity(tx, detail.Outing); err != nil {
		return err
	}
	return s.outings.ChangeParticipation(tx, detail.Outing, outings.ParticipationChange{UserID: userID, Previous: previous, Current: api.ParticipationStatusInvited})
}
