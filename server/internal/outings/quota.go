package outings

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

const (
	maxUpcomingOutingCount = 100
	maxOutingCount         = 10_000
)

var (
	errTooManyUpcomingOutings = apperror.Conflict("limit_reached",
		fmt.Sprintf("You can organize up to %d upcoming outings. Cancel one to plan another.", maxUpcomingOutingCount))
	errTooManyOutings = apperror.Conflict("limit_reached", "You have organized as many outings as one account can.")
)

// requireOutingQuota returns a 409 error if organizerID may create no more outings. The caller holds the user's lock.
func (s *Service) requireOutingQuota(tx *gorm.DB, organizerID uuid.UUID) error {
	var counts struct{ Total, Upcoming int }
	err := tx.Model(&Outing{}).Where("organizer_id = ?", organizerID).
		Select("count(*) AS total, count(*) FILTER (WHERE status = ? AND start_at > ?) AS upcoming", api.OutingStatusPlanned, s.clock.Now()).
		Scan(&counts).Error
	switch {
	case err != nil:
		return fmt.Errorf("count outings of organizer: %w", err)
	case counts.Upcoming >= maxUpcomingOutingCount:
		return errTooManyUpcomingOutings
	case counts.Total >= maxOutingCount:
		return errTooManyOutings
	default:
		return nil
	}
}
