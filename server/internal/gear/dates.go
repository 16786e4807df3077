package gear

import (
	"cmp"
	"time"

	"gorm.io/gorm"

	"firnline/internal/apperror"
)

// maxUTCOffset is the offset of the time zone in which a day starts first.
const maxUTCOffset = 14 * time.Hour

// rejectFutureDate returns an error for field if date has not started in any time zone.
func rejectFutureDate(db *gorm.DB, field string, date *time.Time) error {
	if date != nil && date.After(db.NowFunc().Add(maxUTCOffset)) {
		return apperror.InvalidField(field, "Choose today or an earlier day.")
	}
	return nil
}

// rejectFutureAge refuses the dates that would postpone an item's retirement if they were in the future.
func rejectFutureAge(db *gorm.DB, manufacturedOn, firstUsedOn *time.Time) error {
	return cmp.Or(rejectFutureDate(db, "manufacturedOn", manufacturedOn), rejectFutureDate(db, "firstUsedOn", firstUsedOn))
}
