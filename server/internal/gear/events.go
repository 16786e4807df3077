package gear

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
)

const eventsPerInsert = 1000

var (
	errHistoryFull = apperror.Conflict("history_full", "An item's history can hold up to 200 events. Delete some to add more.")
	errEventIDUsed = apperror.Conflict("event_id_used", "This event is already in another item's history.")

	// incidentKinds are the kinds of event after which an item needs an inspection.
	incidentKinds = []api.GearEventKind{api.GearEventKindFall, api.GearEventKindDamage, api.GearEventKindInspectionRequested}
)

// Event is a row of gear_events.
type Event struct {
	ID              uuid.UUID
	GearItemID      uuid.UUID
	Kind            api.GearEventKind
	OccurredOn      time.Time
	Note            string
	OutingID        *uuid.UUID
	ClearedEventIDs []uuid.UUID `gorm:"column:cleared_event_ids;serializer:json"`
	DeletedAt       gorm.DeletedAt
}

// TableName implements GORM's schema.Tabler.
func (Event) TableName() string {
	return "gear_events"
}

func newEvent(itemID uuid.UUID, request api.GearEvent) Event {
	return Event{
		ID:              request.ID,
		GearItemID:      itemID,
		Kind:            request.Kind,
		OccurredOn:      request.OccurredOn.Time,
		Note:            strings.TrimSpace(api.GetOrDefault(request.Note, "")),
		OutingID:        request.OutingID,
		ClearedEventIDs: api.GetOrDefault(request.ClearedEventIds, nil),
	}
}

// ToAPI returns the event's response.
func (e Event) ToAPI() api.GearEvent {
	return api.GearEvent{
		ID:              e.ID,
		Kind:            e.Kind,
		OccurredOn:      types.Date{Time: e.OccurredOn},
		Note:            api.OmitZero(e.Note),
		OutingID:        e.OutingID,
		ClearedEventIds: api.OmitEmpty(e.ClearedEventIDs),
	}
}

// clearsIncident reports whether e is a passed inspection that came after incident. On the
// incident's own day it must name the incident, because the date does not say which came first.
func (e Event) clearsIncident(incident Event) bool {
	if e.Kind != api.GearEventKindInspectionPassed {
		return false
	}
	if e.OccurredOn.Equal(incident.OccurredOn) {
		return slices.Contains(e.ClearedEventIDs, incident.ID)
	}
	return e.OccurredOn.After(incident.OccurredOn)
}

func hasOpenIncident(events []Event) bool {
	return slices.ContainsFunc(events, func(incident Event) bool {
		return slices.Contains(incidentKinds, incident.Kind) &&
			!slices.ContainsFunc(events, func(event Event) bool { return event.clearsIncident(incident) })
	})
}

func hasFailedInspection(events []Event) bool {
	return slices.ContainsFunc(events, func(event Event) bool { return event.Kind == api.GearEventKindInspectionFailed })
}

// AddEvent adds an event to the history of one of the owner's items, and returns the item. An
// event that is stored or deleted already stays as it is.
func (s *Service) AddEvent(ctx context.Context, ownerID, itemID uuid.UUID, request api.GearEvent) (Item, error) {
	return s.editHistory(ctx, ownerID, itemID, func(tx *gorm.DB) error {
		return insertEvent(tx, newEvent(itemID, request))
	})
}

// insertEvent inserts event if its id is new, and refuses an id that another item's event has.
func insertEvent(tx *gorm.DB, event Event) error {
	if _, err := insertEvents(tx, []Event{event}); err != nil {
		return err
	}
	err := tx.Unscoped().Take(&Event{}, "id = ? AND gear_item_id = ?", event.ID, event.GearItemID).Error
	return database.MapNotFound(err, errEventIDUsed)
}

// DeleteEvent removes an event from an item's history, if it is there, and returns the item.
func (s *Service) DeleteEvent(ctx context.Context, ownerID, itemID, eventID uuid.UUID) (Item, error) {
	return s.editHistory(ctx, ownerID, itemID, func(tx *gorm.DB) error {
		return deleteEvents(tx, itemID, eventID)
	})
}

func deleteEvents(tx *gorm.DB, itemID uuid.UUID, eventIDs ...uuid.UUID) error {
	return tx.Model(&Event{}).Where("id IN ? AND gear_item_id = ?", eventIDs, itemID).
		Updates(database.Changes{"deleted_at": tx.NowFunc(), "note": ""}).Error
}

// editHistory commits applyHistoryEdit, and returns the item.
func (s *Service) editHistory(ctx context.Context, ownerID, itemID uuid.UUID, edit func(tx *gorm.DB) error) (Item, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return applyHistoryEdit(tx, ownerID, itemID, edit)
	})
	if err != nil {
		return Item{}, err
	}
	s.onChange(itemID)
	return s.Get(ctx, ownerID, itemID)
}

// applyHistoryEdit runs edit under the item's row lock, and stores in the item what its events now imply.
func applyHistoryEdit(tx *gorm.DB, ownerID, itemID uuid.UUID, edit func(tx *gorm.DB) error) error {
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&Item{}, "id = ? AND owner_id = ?", itemID, ownerID).Error
	if err != nil {
		return database.MapNotFound(err, ErrNotFound)
	}
	if err := edit(tx); err != nil {
		return err
	}
	var events []Event
	if err := tx.Find(&events, "gear_item_id = ?", itemID).Error; err != nil {
		return fmt.Errorf("list events: %w", err)
	}
	if len(events) > api.MaxGearEventCount {
		return errHistoryFull
	}
	return tx.Model(&Item{ID: itemID}).Updates(database.Changes{
		"needs_inspection":      hasOpenIncident(events),
		"has_failed_inspection": hasFailedInspection(events),
	}).Error
}

// insertEvents inserts the events whose ids are new, and returns their number. It refuses an event
// in the future, where an inspection would clear falls that have not happened yet.
func insertEvents(tx *gorm.DB, events []Event) (int, error) {
	for _, event := range events {
		if err := rejectFutureDate(tx, "occurredOn", &event.OccurredOn); err != nil {
			return 0, err
		}
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(events, eventsPerInsert)
	if result.Error != nil {
		return 0, fmt.Errorf("insert events: %w", result.Error)
	}
	return int(result.RowsAffected), nil
}
