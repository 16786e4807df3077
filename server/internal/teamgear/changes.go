package teamgear

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/gear"
	"firnline/internal/notifications"
	"firnline/internal/outings"
)

var (
	kindWithdrawn  = newKind("team_gear_withdrawn", "{actor} is no longer bringing team gear to {subject}")
	kindWarned     = newKind("team_gear_warning", "Team gear for {subject} needs attention")
	kindHandedOver = newKind("team_gear_handed_over", "{actor} asks you to carry team gear on {subject}")
	kindChanged    = newKind("team_gear_changed", "Team gear for {subject} has changed")

	warningTexts = map[gear.Warning]string{
		gear.WarningRetire:                  "marked retire",
		gear.WarningExpired:                 "expired",
		gear.WarningInspect:                 "inspect before use",
		gear.WarningExpiresBeforeOutingEnds: "expires before the outing ends",
		gear.WarningOverdue:                 "lent out and not returned yet",
		gear.WarningLent:                    "lent out",
	}

	slugPattern = regexp.MustCompile(`^[a-z][a-z0-9-]*$`)
)

// noGearType is the gear type of an item whose owner said that none fits.
const noGearType = "none"

func newKind(name, template string) notifications.Kind {
	return notifications.Kind{Name: name, Category: api.NotificationCategoryTeamGear, SubjectType: api.NotificationSubjectTypeTeamGear, Template: template}
}

// announcedEntry is a row of announced_entries: the state of an Entry that notices depend on.
type announcedEntry struct {
	EntryKey
	AuthorID  uuid.UUID
	CarrierID uuid.UUID
	Quantity  int
	GearType  string
	Category  api.GearCategory
	Warning   gear.Warning
}

func toAnnouncedEntry(entry Entry, dates gear.WarningDates) announcedEntry {
	return announcedEntry{
		EntryKey: entry.EntryKey, AuthorID: entry.AuthorID, CarrierID: entry.CarrierID, Quantity: entry.Quantity,
		GearType: api.GetOrDefault(entry.Item.GearType, ""), Category: entry.Item.Category, Warning: gear.GetWarning(entry.Item.ToAPI(), dates),
	}
}

// getWarningActorID returns uuid.Nil for a warning that a date causes, which is news to the item's owner too.
func (e announcedEntry) getWarningActorID() uuid.UUID {
	if e.Warning == gear.WarningExpired || e.Warning == gear.WarningExpiresBeforeOutingEnds || e.Warning == gear.WarningOverdue {
		return uuid.Nil
	}
	return e.AuthorID
}

// formatLabel names the entry by its type or category. An item's name is free text that can name
// its owner, so no stored notice has it.
func (e announcedEntry) formatLabel() string {
	if e.GearType != noGearType && slugPattern.MatchString(e.GearType) {
		return formatSlug(e.GearType)
	}
	return formatSlug(string(e.Category)) + " gear"
}

// formatSlug returns "Ice screw" for the non-empty ASCII slug "ice-screw".
func formatSlug(slug string) string {
	return strings.ToUpper(slug[:1]) + strings.ReplaceAll(slug[1:], "-", " ")
}

// entryChange is one line of a notice.
type entryChange struct {
	// kind applies if all lines of the notice have it.
	kind notifications.Kind
	line string
	// actorID is not told, and is uuid.Nil if no user caused the change.
	actorID uuid.UUID
	// recipientID is uuid.Nil for a change that concerns everyone.
	recipientID uuid.UUID
}

func (c entryChange) concerns(userID uuid.UUID) bool {
	return userID != c.actorID && (c.recipientID == uuid.Nil || c.recipientID == userID)
}

// listEntryChanges compares an outing's entries. memberIDs holds its participants and guests.
func listEntryChanges(announced, current []announcedEntry, memberIDs []uuid.UUID) []entryChange {
	var changes []entryChange
	announcedByKey, currentByKey := indexByKey(announced), indexByKey(current)
	for _, previous := range announced {
		if line := describeWithdrawal(previous, currentByKey[previous.EntryKey].Quantity); line != "" {
			changes = append(changes, entryChange{kind: kindWithdrawn, line: line, actorID: previous.AuthorID})
		}
	}
	for _, entry := range current {
		previous, isAnnounced := announcedByKey[entry.EntryKey]
		if !isAnnounced {
			previous.CarrierID = entry.OwnerID
		}
		if entry.Warning != gear.WarningNone && entry.Warning != previous.Warning {
			changes = append(changes, entryChange{kind: kindWarned, line: entry.formatLabel() + ": " + warningTexts[entry.Warning], actorID: entry.getWarningActorID()})
		}
		if entry.CarrierID != previous.CarrierID {
			changes = append(changes, listCarrierChanges(entry, previous.CarrierID, memberIDs)...)
		}
	}
	return changes
}

func indexByKey(entries []announcedEntry) map[EntryKey]announcedEntry {
	entriesByKey := make(map[EntryKey]announcedEntry, len(entries))
	for _, entry := range entries {
		entriesByKey[entry.EntryKey] = entry
	}
	return entriesByKey
}

// describeWithdrawal returns "" unless quantity is less than that of previous.
func describeWithdrawal(previous announcedEntry, quantity int) string {
	switch {
	case quantity == 0:
		return previous.formatLabel() + ": withdrawn"
	case quantity < previous.Quantity:
		return fmt.Sprintf("%s: %d instead of %d", previous.formatLabel(), quantity, previous.Quantity)
	default:
		return ""
	}
}

func listCarrierChanges(entry announcedEntry, previousCarrierID uuid.UUID, memberIDs []uuid.UUID) []entryChange {
	label := entry.formatLabel()
	if entry.CarrierID == entry.OwnerID && !slices.Contains(memberIDs, previousCarrierID) {
		return []entryChange{{kind: kindChanged, line: label + ": its carrier has left, so whoever brings it carries it", recipientID: entry.AuthorID}}
	}
	return []entryChange{
		{kind: kindHandedOver, line: label + ": you carry it", actorID: entry.AuthorID, recipientID: entry.CarrierID},
		{kind: kindChanged, line: label + ": you no longer carry it", actorID: entry.AuthorID, recipientID: previousCarrierID},
	}
}

// getWarningDates returns the outing's dates in timeZone. After the last day, today is the first
// day, so that gear which was valid on the outing does not expire on its lists.
func getWarningDates(outing outings.Outing, timeZone string, now time.Time) (gear.WarningDates, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return gear.WarningDates{}, fmt.Errorf("load summit time zone: %w", err)
	}
	toDate := func(instant time.Time) time.Time {
		year, month, day := instant.In(location).Date()
		return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	}
	dates := gear.WarningDates{Today: toDate(now), FirstDay: toDate(outing.StartAt), LastDay: toDate(outing.EndsAt.Add(-time.Second))}
	if dates.Today.After(dates.LastDay) {
		dates.Today = dates.FirstDay
	}
	return dates, nil
}
