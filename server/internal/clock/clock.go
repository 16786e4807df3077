// Package clock is the server's source of time. Rules never call time.Now or SQL's now(),
// so that tests and the development server can move the clock.
package clock

import (
	"time"
	_ "time/tzdata" // Summit time zones must resolve on hosts without a zoneinfo database.
)

// Clock reports the current time in UTC, at PostgreSQL's microsecond precision.
type Clock interface {
	Now() time.Time
}

// System is the real clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// GetDayStart returns, in UTC, the first instant of date's calendar day in location.
func GetDayStart(date time.Time, location *time.Location) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
	// Where daylight saving time skips midnight, as in Chile, time.Date returns the evening before.
	if start.Day() != date.Day() {
		_, start = start.ZoneBounds()
	}
	return start.UTC()
}
