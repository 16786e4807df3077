package bookings

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/guides"
)

// takesDaysCondition equals the predicate of overlapConstraint, so that its index applies.
const takesDaysCondition = "status IN ('accepted', 'confirmed', 'paid', 'completed')"

const unavailableDaysSQL = `
	SELECT date FROM guide_blocked_days WHERE guide_id = @guideID AND date >= @firstDate
	UNION
	SELECT date + day_index FROM bookings, generate_series(0, day_count - 1) AS day_index
	WHERE guide_id = @guideID AND due_at IS NOT NULL AND ` + takesDaysCondition + ` AND date + day_index >= @firstDate
	ORDER BY 1`

// blockedDay is a row of guide_blocked_days.
type blockedDay struct {
	GuideID uuid.UUID `gorm:"primaryKey"`
	Date    time.Time `gorm:"primaryKey"`
}

// TableName implements GORM's schema.Tabler.
func (blockedDay) TableName() string {
	return "guide_blocked_days"
}

// whereOverlaps selects the bookings with a day from startDate up to, but excluding, endDate.
func whereOverlaps(startDate, endDate time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("daterange(date, date + day_count) && daterange(?, ?)", startDate, endDate)
	}
}

// getEarliestToday returns a date that is not after today in any time zone.
func (s *Service) getEarliestToday() time.Time {
	return s.clock.Now().UTC().AddDate(0, 0, -1).Truncate(24 * time.Hour)
}

// ListUnavailableDays returns the coming days that a guide has blocked or is booked on, in order.
func (s *Service) ListUnavailableDays(ctx context.Context, viewerID, guideID uuid.UUID) ([]time.Time, error) {
	db := s.db.WithContext(ctx)
	if err := guides.RequireVisible(db, viewerID, guideID); err != nil {
		return nil, err
	}
	var dates []time.Time
	err := db.Raw(unavailableDaysSQL, map[string]any{"guideID": guideID, "firstDate": s.getEarliestToday()}).Scan(&dates).Error
	return dates, err
}

// ListBlockedDays returns the coming days that guideID has blocked, in order.
func (s *Service) ListBlockedDays(ctx context.Context, guideID uuid.UUID) ([]time.Time, error) {
	var dates []time.Time
	err := s.db.WithContext(ctx).Model(&blockedDay{}).Where("guide_id = ? AND date >= ?", guideID, s.getEarliestToday()).
		Order("date").Pluck("date", &dates).Error
	return dates, err
}

// SetDayBlocked blocks or frees a day of a verified guide. A past day is ignored, since a queued write can arrive late.
func (s *Service) SetDayBlocked(ctx context.Context, guideID uuid.UUID, change api.BlockedDayChange) error {
	day := blockedDay{GuideID: guideID, Date: change.Date.Time}
	// One day of slack covers a guide whose date is ahead of UTC.
	if day.Date.After(s.clock.Now().AddDate(api.MaxBookingYearsAhead, 0, 1)) {
		return errDateTooLate
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := guides.LockVerified(tx, guideID); err != nil || day.Date.Before(s.getEarliestToday()) {
			return err
		}
		if change.IsBlocked {
			return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&day).Error
		}
		return tx.Delete(&day).Error
	})
}
