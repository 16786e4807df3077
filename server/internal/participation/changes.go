package participation

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"firnline/internal/api"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

const notSetText = "not set"

var (
	activityLabels = map[api.ActivityType]string{
		"alpinism": "Alpinism", "rock": "Rock", "ice": "Ice", "ski-touring": "Ski touring", "hiking": "Hiking",
	}
	overnightLabels = map[api.Overnight]string{"none": "day trip", "hut": "hut", "tent": "tent", "bivouac": "bivouac"}
)

// fieldChange is one edited field of an outing.
type fieldChange struct {
	// line names the field and its new value.
	line string
	// kind applies if this is the only change.
	kind notifications.Kind
	// isPrivate is true for a field that only accepted participants see.
	isPrivate bool
}

// listChanges returns what partners must know of an edit. summit is that of current.
func listChanges(previous, current outings.Outing, summit summits.Summit, schedule string) []fieldChange {
	var changes []fieldChange
	if previous.SummitID != current.SummitID {
		changes = append(changes, fieldChange{line: "Summit: " + summit.Name, kind: kindMoved})
	}
	if !previous.StartAt.Equal(current.StartAt) || !previous.EndsAt.Equal(current.EndsAt) {
		changes = append(changes, fieldChange{line: "Start: " + schedule, kind: kindRescheduled})
	}
	for _, field := range comparedFields {
		if value := field.format(current); value != field.format(previous) {
			// A line break in a value would read as another change.
			line := field.label + ": " + cmp.Or(strings.Join(strings.Fields(value), " "), notSetText)
			changes = append(changes, fieldChange{line: line, kind: cmp.Or(field.kind, kindChanged), isPrivate: field.isPrivate})
		}
	}
	return changes
}

var comparedFields = []struct {
	label     string
	format    func(outings.Outing) string
	kind      notifications.Kind
	isPrivate bool
}{
	{label: "Meeting point", format: func(o outings.Outing) string { return o.MeetingPoint }, kind: kindMeetingPointChanged, isPrivate: true},
	{label: "Expected return", format: func(o outings.Outing) string { return api.GetOrDefault(o.ExpectedReturnTime, "") }, isPrivate: true},
	{label: "Activity", format: func(o outings.Outing) string { return activityLabels[o.ActivityType] }},
	{label: "Route", format: func(o outings.Outing) string { return o.RouteName }},
	{label: "Grade", format: func(o outings.Outing) string { return string(api.GetOrDefault(o.Difficulty, "the summit's")) }},
	{label: "Snow and ice", format: func(o outings.Outing) string { return formatHazard(o.HasSnow) }},
	{label: "Glacier", format: func(o outings.Outing) string { return formatHazard(o.HasGlacier) }},
	{label: "Avalanche terrain", format: func(o outings.Outing) string { return formatHazard(o.HasAvalancheTerrain) }},
	{label: "Night", format: func(o outings.Outing) string { return overnightLabels[api.GetOrDefault(o.Overnight, "")] }},
	{label: "Seats", format: func(o outings.Outing) string { return fmt.Sprint(o.MaxParticipants) }},
	{label: "Visibility", format: func(o outings.Outing) string { return string(o.Visibility) }},
	{label: "Notes", format: func(o outings.Outing) string { return strings.TrimSpace(o.Notes) }, isPrivate: true},
}

func formatHazard(isPresent *bool) string {
	switch {
	case isPresent == nil:
		return "assumed from the summit and season"
	case *isPresent:
		return "yes"
	default:
		return "no"
	}
}

// formatSchedule returns "Sat 17 Jul 2027, 04:30 local time", followed by the last day if that is a later one.
func formatSchedule(outing outings.Outing, timeZone string) (string, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return "", fmt.Errorf("load summit time zone: %w", err)
	}
	startAt := outing.StartAt.In(location)
	schedule := startAt.Format("Mon 2 Jan 2006, 15:04") + " local time"
	if outing.EndsOn != nil && outing.EndsOn.Format(time.DateOnly) != startAt.Format(time.DateOnly) {
		schedule += ", until " + outing.EndsOn.Format("Mon 2 Jan")
	}
	return schedule, nil
}
