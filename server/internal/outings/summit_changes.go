package outings

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/summits"
)

// KeepLocalTimes gives the planned outings of previous the same local times in the time zone of
// current, and returns them.
func KeepLocalTimes(tx *gorm.DB, previous, current summits.Summit) ([]Outing, error) {
	var planned []Outing
	err := tx.Clauses(database.ForUpdate).Order("id").
		Find(&planned, "summit_id = ? AND status = ?", previous.ID, api.OutingStatusPlanned).Error
	if err != nil || previous.TimeZone == current.TimeZone {
		return planned, err
	}
	from, err := time.LoadLocation(previous.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load previous time zone: %w", err)
	}
	to, err := time.LoadLocation(current.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load current time zone: %w", err)
	}
	for index := range planned {
		outing := &planned[index]
		outing.StartAt = replaceLocation(outing.StartAt, from, to)
		if outing.EndsAt, err = computeEndsAt(outing.StartAt, outing.EndsOn, current.TimeZone); err != nil {
			return nil, err
		}
		if err := tx.Save(outing).Error; err != nil {
			return nil, fmt.Errorf("move outing %s to time zone %s: %w", outing.ID, current.TimeZone, err)
		}
	}
	return planned, nil
}

// replaceLocation returns the instant at which clocks in to show what those in from show at instant.
func replaceLocation(instant time.Time, from, to *time.Location) time.Time {
	local := instant.In(from)
	return time.Date(local.Year(), local.Month(), local.Day(), local.Hour(), local.Minute(), local.Second(), local.Nanosecond(), to).UTC()
}
