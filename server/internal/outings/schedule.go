package outings

import (
	"fmt"
	"time"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
)

var (
	errStartNotInFuture  = apperror.InvalidField("startAt", "Choose a date and time in the future.")
	errEndsBeforeStart   = apperror.InvalidField("endsOn", "The last day can't be before the first day.")
	errTooLong           = apperror.InvalidField("endsOn", "An outing can last up to 120 days.")
	errReturnBeforeStart = apperror.InvalidField("expectedReturnTime", "Choose a time after the start, or a later last day.")
)

// computeEndsAt returns the midnight in timeZone that ends endsOn, or the day of startAt
// if endsOn is nil. It returns a 422 error if endsOn is out of range.
func computeEndsAt(startAt time.Time, endsOn *time.Time, timeZone string) (time.Time, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load summit time zone: %w", err)
	}
	year, month, day := startAt.In(location).Date()
	firstDay := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	lastDay := firstDay
	if endsOn != nil {
		lastDay = *endsOn
	}
	if lastDay.Before(firstDay) {
		return time.Time{}, errEndsBeforeStart
	}
	if lastDay.After(firstDay.AddDate(0, 0, api.MaxOutingDurationDays)) {
		return time.Time{}, errTooLong
	}
	return clock.GetDayStart(lastDay.AddDate(0, 0, 1), location), nil
}

// GetLastDayTime returns the instant at which clocks in location show timeOfDay, a valid HH:MM, on the last day.
func (o Outing) GetLastDayTime(timeOfDay string, location *time.Location) time.Time {
	year, month, day := o.EndsAt.Add(-time.Second).In(location).Date()
	parsed, _ := time.Parse("15:04", timeOfDay)
	return time.Date(year, month, day, parsed.Hour(), parsed.Minute(), 0, 0, location)
}

// validateExpectedReturn returns a 422 error if the outing's expected return is not after its start.
func validateExpectedReturn(outing Outing, timeZone string) error {
	if outing.ExpectedReturnTime == nil {
		return nil
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return fmt.Errorf("load summit time zone: %w", err)
	}
	start := outing.StartAt.In(location)
	isSingleDay := outing.EndsOn == nil || outing.EndsOn.Format(time.DateOnly) == start.Format(time.DateOnly)
	if isSingleDay && *outing.ExpectedReturnTime <= start.Format("15:04") {
		return errReturnBeforeStart
	}
	return nil
}
