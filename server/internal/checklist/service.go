package checklist

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/gear"
	"firnline/internal/outings"
)

// lateEditPeriod is how long after an outing closes its checklists accept edits that were made offline.
const lateEditPeriod = 14 * 24 * time.Hour

var (
	errEntryNotFound = apperror.NotFound("This item is no longer on the checklist.")
	errChecklistFull = apperror.Conflict("checklist_full", "A checklist can hold up to 1,000 items.")
)

// ChangeListener runs after a write to userID's checklist is committed. It must not block.
type ChangeListener func(outingID, userID uuid.UUID)

// Service owns checklist entries.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	onChange ChangeListener
	// onPrivateTick replaces onChange for a tick of an entry that is not team gear.
	onPrivateTick ChangeListener
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, onChange, onPrivateTick ChangeListener) *Service {
	return &Service{db: db, clock: clock, onChange: onChange, onPrivateTick: onPrivateTick}
}

// List returns userID's entries, in one query unless there are none. It returns
// outings.ErrNotFound unless userID is an accepted participant.
func (s *Service) List(ctx context.Context, userID, outingID uuid.UUID) ([]EntryDetail, error) {
	db := s.db.WithContext(ctx)
	participation := db.Table("participations").Scopes(outings.WhereAccepted).Where("outing_id = ? AND user_id = ?", outingID, userID)
	var entries []EntryDetail
	err := db.Scopes(WithItems).Find(&entries, "outing_id = ? AND user_id = ? AND EXISTS (?)", outingID, userID, participation).Error
	if err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	if len(entries) > 0 {
		return entries, nil
	}
	_, err = findJoinedOuting(db, userID, outingID)
	return nil, err
}

// AddEntries adds the unlisted items that are in the inventory or unowned, and returns the entries of requests.
func (s *Service) AddEntries(ctx context.Context, userID, outingID uuid.UUID, requests []api.ChecklistEntryCreate) ([]EntryDetail, error) {
	itemIDs := api.MapSlice(requests, func(request api.ChecklistEntryCreate) uuid.UUID { return request.GearItemID })
	err := s.editChecklist(ctx, userID, outingID, func(tx *gorm.DB) error {
		isOwned, err := gear.LockItems(tx, userID, itemIDs)
		if err != nil {
			return err
		}
		var entries []Entry
		for _, request := range requests {
			if isOwned[request.GearItemID] || request.UnownedItem != nil {
				entries = append(entries, Entry{
					EntryKey:     EntryKey{OutingID: outingID, UserID: userID, GearItemID: request.GearItemID},
					Quantity:     request.Quantity,
					WornQuantity: min(api.GetOrDefault(request.WornQuantity, 0), request.Quantity),
					IsTeam:       api.GetOrDefault(request.IsTeam, false),
					UnownedItem:  newUnownedItem(request.UnownedItem),
				})
			}
		}
		if len(entries) == 0 {
			return nil
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&entries).Error; err != nil {
			return fmt.Errorf("insert entries: %w", err)
		}
		return checkEntryCount(tx, userID, outingID)
	})
	if err != nil {
		return nil, err
	}
	var entries []EntryDetail
	err = queryEntries(s.db.WithContext(ctx), userID, outingID).Scopes(WithItems).Find(&entries, "gear_item_id IN ?", itemIDs).Error
	return entries, err
}

// editChecklist runs edit under the outing's row lock, if userID may edit its checklist.
// An entry that it adds to a closed outing gets its snapshot.
func (s *Service) editChecklist(ctx context.Context, userID, outingID uuid.UUID, edit func(tx *gorm.DB) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := outings.Lock(tx, outingID); err != nil {
			return err
		}
		outing, err := findJoinedOuting(tx, userID, outingID)
		if err != nil {
			return err
		}
		if outing.ClosedAt == nil {
			return edit(tx)
		}
		if s.clock.Now().After(outing.ClosedAt.Add(lateEditPeriod)) {
			return outings.ErrClosed
		}
		if err := edit(tx); err != nil {
			return err
		}
		return tx.Exec(storeSnapshotsSQL, outingID).Error
	})
	if err != nil {
		return err
	}
	s.onChange(outingID, userID)
	return nil
}

func findJoinedOuting(db *gorm.DB, userID, outingID uuid.UUID) (outings.Detail, error) {
	outing, err := outings.FindVisible(db, userID, outingID)
	if err == nil && !outing.IsViewerAccepted() {
		return outings.Detail{}, outings.ErrNotFound
	}
	return outing, err
}

func checkEntryCount(tx *gorm.DB, userID, outingID uuid.UUID) error {
	var entryCount int64
	if err := queryEntries(tx, userID, outingID).Count(&entryCount).Error; err != nil {
		return fmt.Errorf("count entries: %w", err)
	}
	if entryCount > api.MaxChecklistEntryCount {
		return errChecklistFull
	}
	return nil
}

func queryEntries(db *gorm.DB, userID, outingID uuid.UUID) *gorm.DB {
	return db.Model(&Entry{}).Where("outing_id = ? AND user_id = ?", outingID, userID)
}
