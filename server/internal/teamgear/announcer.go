package teamgear

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/clock"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

const (
	// AnnouncementInterval is how often AnnounceChanges runs. One notice holds the changes of an interval.
	AnnouncementInterval = 3 * time.Minute

	comparisonBatchSize = 200
	insertBatchSize     = 1000
	maxNoticeLineCount  = 12

	upcomingCondition = "outings.status = 'planned' AND outings.ends_at > ?"
)

// Announcer notifies participants of team gear that was withdrawn, handed over or gained a warning. It
// compares states, so it also finds what an inventory edit, a new date or the passing of time caused.
type Announcer struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notifications.Service
}

// NewAnnouncer returns an Announcer.
func NewAnnouncer(db *gorm.DB, clock clock.Clock, notificationService *notifications.Service) *Announcer {
	return &Announcer{db: db, clock: clock, notifications: notificationService}
}

// comparison holds both states of an outing's team entries, in the same order.
type comparison struct {
	announced, current []announcedEntry
}

// AnnounceChanges sends each participant of an upcoming outing at most one notice. It locks only changed outings.
func (a *Announcer) AnnounceChanges(ctx context.Context) error {
	db, now := a.db.WithContext(ctx), a.clock.Now()
	err := db.Delete(&announcedEntry{}, "NOT EXISTS (SELECT FROM outings WHERE outings.id = outing_id AND "+upcomingCondition+")", now).Error
	if err != nil {
		return fmt.Errorf("delete announced entries of past outings: %w", err)
	}
	var outingIDs []uuid.UUID
	if err := db.Model(&outings.Outing{}).Where(upcomingCondition, now).Pluck("id", &outingIDs).Error; err != nil {
		return fmt.Errorf("list upcoming outings: %w", err)
	}
	var errs []error
	for batch := range slices.Chunk(outingIDs, comparisonBatchSize) {
		comparisons, err := a.findChangedOutings(db, batch)
		errs = append(errs, err)
		for outingID := range comparisons {
			errs = append(errs, db.Transaction(func(tx *gorm.DB) error {
				outing, err := outings.Lock(tx, outingID)
				if err != nil {
					return err
				}
				return a.announceOuting(tx, outing)
			}))
		}
	}
	return errors.Join(errs...)
}

// findChangedOutings returns the comparison of each upcoming outing among outingIDs whose states differ.
func (a *Announcer) findChangedOutings(db *gorm.DB, outingIDs []uuid.UUID) (map[uuid.UUID]comparison, error) {
	const keyOrder = "owner_id, gear_item_id"
	var (
		details          []outings.Detail
		announcedEntries []announcedEntry
		entries          []Entry
	)
	now := a.clock.Now()
	err := errors.Join(
		db.Select("outings.*").InnerJoins("Summit").Find(&details, "outings.id IN ? AND "+upcomingCondition, outingIDs, now).Error,
		db.Order(keyOrder).Find(&announcedEntries, "outing_id IN ?", outingIDs).Error,
		db.Order(keyOrder).Find(&entries, "outing_id IN ?", outingIDs).Error,
	)
	if err != nil {
		return nil, fmt.Errorf("load team entries: %w", err)
	}
	announcedByOuting, entriesByOuting := map[uuid.UUID][]announcedEntry{}, map[uuid.UUID][]Entry{}
	for _, entry := range announcedEntries {
		announcedByOuting[entry.OutingID] = append(announcedByOuting[entry.OutingID], entry)
	}
	for _, entry := range entries {
		entriesByOuting[entry.OutingID] = append(entriesByOuting[entry.OutingID], entry)
	}
	comparisons := map[uuid.UUID]comparison{}
	for _, detail := range details {
		dates, err := getWarningDates(detail.Outing, detail.Summit.TimeZone, now)
		if err != nil {
			return nil, err
		}
		current := api.MapSlice(entriesByOuting[detail.ID], func(entry Entry) announcedEntry { return toAnnouncedEntry(entry, dates) })
		if !slices.Equal(announcedByOuting[detail.ID], current) {
			comparisons[detail.ID] = comparison{announced: announcedByOuting[detail.ID], current: current}
		}
	}
	return comparisons, nil
}

// announceOuting sends the notices of an outing that tx has locked, and stores its entries as announced.
func (a *Announcer) announceOuting(tx *gorm.DB, outing outings.Outing) error {
	comparisons, err := a.findChangedOutings(tx, []uuid.UUID{outing.ID})
	states, isChanged := comparisons[outing.ID]
	if err != nil || !isChanged {
		return err
	}
	participantIDs, err := outings.ListAcceptedUserIDs(tx, outing.ID)
	if err != nil {
		return err
	}
	guests, err := outings.ListGuests(tx, outing.ID)
	if err != nil {
		return err
	}
	guestIDs := api.MapSlice(guests, func(guest outings.Guest) uuid.UUID { return guest.ID })
	changes := listEntryChanges(states.announced, states.current, slices.Concat(participantIDs, guestIDs))
	for _, userID := range participantIDs {
		userChanges := slices.DeleteFunc(slices.Clone(changes), func(change entryChange) bool { return !change.concerns(userID) })
		if err := a.sendChanges(tx, outing, userID, userChanges); err != nil {
			return err
		}
	}
	if err := tx.Delete(&announcedEntry{}, "outing_id = ?", outing.ID).Error; err != nil || len(states.current) == 0 {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(states.current, insertBatchSize).Error
}

// sendChanges merges changes into one notice, which names their actor and kind if all agree.
func (a *Announcer) sendChanges(tx *gorm.DB, outing outings.Outing, recipientID uuid.UUID, changes []entryChange) error {
	if len(changes) == 0 {
		return nil
	}
	kind, actorID := changes[0].kind, changes[0].actorID
	if slices.ContainsFunc(changes, func(change entryChange) bool { return change.kind != kind || change.actorID != actorID }) {
		kind, actorID = kindChanged, uuid.Nil
	}
	lines := api.MapSlice(changes, func(change entryChange) string { return change.line })
	if len(lines) > maxNoticeLineCount {
		lines = append(lines[:maxNoticeLineCount], fmt.Sprintf("And %d more in the Team view", len(lines)-maxNoticeLineCount))
	}
	return a.sendNotice(tx, kind, outing, actorID, strings.Join(lines, "\n"), recipientID)
}

func (a *Announcer) sendNotice(tx *gorm.DB, kind notifications.Kind, outing outings.Outing, actorID uuid.UUID, detail string, recipientIDs ...uuid.UUID) error {
	summit, err := summits.Find(tx, outing.SummitID)
	if err != nil {
		return err
	}
	return a.notifications.Notify(tx, notifications.Notice{
		Kind: kind, RecipientIDs: recipientIDs, ActorID: actorID, SubjectID: outing.ID, SubjectName: summit.Name, Detail: detail,
	})
}
