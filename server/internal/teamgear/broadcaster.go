package teamgear

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/checklist"
	"firnline/internal/database"
	"firnline/internal/realtime"
)

const (
	changedEventType = "team_gear_changed"
	flushInterval    = 250 * time.Millisecond
	// maxBatchSize keeps a query's parameter count below PostgreSQL's limit of 65,535.
	maxBatchSize = 5000
)

// checklistKey identifies one participant's checklist.
type checklistKey struct {
	OutingID uuid.UUID
	UserID   uuid.UUID
}

// Broadcaster tells participants that a partner's checklist has changed. A request only adds
// a key to a set; a background loop finds the recipients, with one query for all changes
// in an interval, so a burst of ticks costs a partner one reload.
type Broadcaster struct {
	db     *gorm.DB
	hub    *realtime.Hub
	logger *slog.Logger
	loop   sync.WaitGroup

	mutex             sync.Mutex
	changedChecklists map[checklistKey]struct{}
	tickedChecklists  map[checklistKey]struct{}
	changedItemIDs    map[uuid.UUID]struct{}
}

// NewBroadcaster returns a Broadcaster, which publishes nothing until Start.
func NewBroadcaster(db *gorm.DB, hub *realtime.Hub, logger *slog.Logger) *Broadcaster {
	return &Broadcaster{
		db:                db,
		hub:               hub,
		logger:            logger,
		changedChecklists: map[checklistKey]struct{}{},
		tickedChecklists:  map[checklistKey]struct{}{},
		changedItemIDs:    map[uuid.UUID]struct{}{},
	}
}

// MarkChecklistChanged is a checklist.ChangeListener.
func (b *Broadcaster) MarkChecklistChanged(outingID, userID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.changedChecklists[checklistKey{OutingID: outingID, UserID: userID}] = struct{}{}
}

// markChangedAfterCommit tells everyone but userID, which is uuid.Nil to tell all.
func (b *Broadcaster) markChangedAfterCommit(tx *gorm.DB, outingID, userID uuid.UUID) {
	database.AfterCommit(tx, func() { b.MarkChecklistChanged(outingID, userID) })
}

// MarkItemChanged is a gear.ChangeListener. It marks every planned checklist that lists the item.
func (b *Broadcaster) MarkItemChanged(itemID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.changedItemIDs[itemID] = struct{}{}
}

// Start runs the background loop until ctx is cancelled.
func (b *Broadcaster) Start(ctx context.Context) error {
	b.loop.Go(func() {
		ticker := time.NewTicker(flushInterval)
		defer ticker.Stop()
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.C:
				if err := b.flushChanges(ctx); err != nil && ctx.Err() == nil {
					b.logger.Error("cannot publish team gear changes", "error", err)
				}
			}
		}
	})
	return nil
}

// Shutdown waits for the loop, and publishes the remaining changes.
func (b *Broadcaster) Shutdown(ctx context.Context) error {
	b.loop.Wait()
	return b.flushChanges(ctx)
}

// takeKeys returns the keys of set, and empties it. The caller holds the mutex.
func takeKeys[Key comparable](set map[Key]struct{}) []Key {
	keys := slices.Collect(maps.Keys(set))
	clear(set)
	return keys
}

func (b *Broadcaster) flushChanges(ctx context.Context) error {
	db := b.db.WithContext(ctx)
	b.mutex.Lock()
	keys, tickedKeys, itemIDs := takeKeys(b.changedChecklists), takeKeys(b.tickedChecklists), takeKeys(b.changedItemIDs)
	b.mutex.Unlock()
	for batch := range slices.Chunk(tickedKeys, maxBatchSize) {
		if err := b.publishProgress(db, batch); err != nil {
			return err
		}
	}
	for batch := range slices.Chunk(itemIDs, maxBatchSize) {
		var itemKeys []checklistKey
		err := db.Model(&checklist.Entry{}).Distinct("outing_id", "user_id").
			Find(&itemKeys, "gear_item_id IN ? AND item_snapshot IS NULL", batch).Error
		if err != nil {
			return fmt.Errorf("find checklists of changed items: %w", err)
		}
		keys = append(keys, itemKeys...)
	}
	for batch := range slices.Chunk(keys, maxBatchSize) {
		if err := b.publishToPartners(db, batch); err != nil {
			return err
		}
	}
	return nil
}

func (b *Broadcaster) publishToPartners(db *gorm.DB, changedKeys []checklistKey) error {
	editorIDsByOuting := map[uuid.UUID][]uuid.UUID{}
	for _, key := range changedKeys {
		editorIDsByOuting[key.OutingID] = append(editorIDsByOuting[key.OutingID], key.UserID)
	}
	participantIDsByOuting, err := listParticipantIDs(db, changedKeys)
	if err != nil {
		return err
	}
	for outingID, participantIDs := range participantIDsByOuting {
		recipientIDs := slices.DeleteFunc(participantIDs, func(participantID uuid.UUID) bool {
			return !slices.ContainsFunc(editorIDsByOuting[outingID], func(editorID uuid.UUID) bool { return editorID != participantID })
		})
		b.hub.Publish(db, recipientIDs, realtime.Event{Type: changedEventType, Data: api.TeamGearChange{OutingID: outingID}})
	}
	return nil
}
