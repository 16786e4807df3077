package gear

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"firnline/internal/api"
)

// Warning is the kind of a warning on an outing's lists. The values are the app's.
type Warning string

// The warnings, most serious first.
const (
	WarningNone                    Warning = ""
	WarningRetire                  Warning = "retire"
	WarningExpired                 Warning = "expired"
	WarningInspect                 Warning = "inspect"
	WarningExpiresBeforeOutingEnds Warning = "expiresBeforeOutingEnds"
	WarningOverdue                 Warning = "overdue"
	WarningLent                    Warning = "lent"
)

// WarningDates holds calendar dates, each at midnight UTC.
type WarningDates struct {
	Today, FirstDay, LastDay time.Time
}

// ageLimitsJSON is the one table of age limits. The app imports the same file.
//
//go:embed age_limits.json
var ageLimitsJSON []byte

type ageLimitTable struct {
	YearsFromManufacture map[string]int                        `json:"yearsFromManufacture"`
	YearsFromFirstUse    map[string]map[api.UsageFrequency]int `json:"yearsFromFirstUse"`
}

var ageLimits = mustParseAgeLimits()

func mustParseAgeLimits() ageLimitTable {
	var table ageLimitTable
	if err := json.Unmarshal(ageLimitsJSON, &table); err != nil {
		panic(fmt.Errorf("parse age_limits.json: %w", err))
	}
	return table
}

// GetWarning returns the most serious warning of item on an outing. It must agree with the app's
// getGearWarning, and testdata/warning_cases.json tests both.
func GetWarning(item api.ChecklistItem, dates WarningDates) Warning {
	retirementDates := listRetirementDates(item)
	lentUntil := api.FromNullableDate(item.LentUntil)
	switch {
	case item.Condition == api.GearConditionRetire:
		return WarningRetire
	case slices.ContainsFunc(retirementDates, dates.Today.After):
		return WarningExpired
	case api.GetOrDefault(item.NeedsInspection, false):
		return WarningInspect
	case slices.ContainsFunc(retirementDates, dates.LastDay.After):
		return WarningExpiresBeforeOutingEnds
	case lentUntil != nil && lentUntil.Before(dates.Today):
		return WarningOverdue
	case lentUntil != nil && !lentUntil.Before(dates.FirstDay):
		return WarningLent
	default:
		return WarningNone
	}
}

// listRetirementDates returns the last day of use by each rule that applies to item.
func listRetirementDates(item api.ChecklistItem) []time.Time {
	var dates []time.Time
	if expiresOn := api.FromNullableDate(item.ExpiresOn); expiresOn != nil {
		dates = append(dates, *expiresOn)
	}
	applyLimit := func(startDate *time.Time, yearCount int) {
		if startDate != nil && yearCount > 0 {
			dates = append(dates, addYears(*startDate, yearCount))
		}
	}
	gearType := api.GetOrDefault(api.FromNullable(item.GearType), "")
	usage := api.GetOrDefault(api.FromNullable(item.UsageFrequency), "")
	applyLimit(api.FromNullableDate(item.ManufacturedOn), ageLimits.YearsFromManufacture[gearType])
	applyLimit(api.FromNullableDate(item.FirstUsedOn), ageLimits.YearsFromFirstUse[gearType][usage])
	applyLimit(api.FromNullableDate(item.FirstUsedOn), ageLimits.YearsFromManufacture[gearType])
	return dates
}

// addYears maps 29 February to 28 February in a common year, where AddDate gives 1 March.
func addYears(date time.Time, yearCount int) time.Time {
	later := date.AddDate(yearCount, 0, 0)
	if later.Day() != date.Day() {
		return later.AddDate(0, 0, -1)
	}
	return later
}
