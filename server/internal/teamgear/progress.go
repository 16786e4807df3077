package teamgear

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/checklist"
	"firnline/internal/outings"
	"firnline/internal/realtime"
)

const progressEventType = "team_progress_changed"

// MarkPrivateEntryTicked is a checklist.ChangeListener for a tick that changes only the packed count
// that partners see. Its event carries that count, so they reload nothing.
func (b *Broadcaster) MarkPrivateEntryTicked(outingID, userID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.tickedChecklists[checklistKey{OutingID: outingID, UserID: userID}] = struct{}{}
}

func (b *Broadcaster) publishProgress(db *gorm.DB, tickedKeys []checklistKey) error {
	var progressRows []struct {
		OutingID    uuid.UUID
		UserID      uuid.UUID
		PackedCount int
	}
	keyTuples := api.MapSlice(tickedKeys, func(key checklistKey) []any { return []any{key.OutingID, key.UserID} })
	err := db.Model(&checklist.Entry{}).Select("outing_id, user_id, count(*) FILTER (WHERE packed) AS packed_count").
		Where("(outing_id, user_id) IN ?", keyTuples).Group("outing_id, user_id").Find(&progressRows).Error
	if err != nil {
		return fmt.Errorf("count packed entries: %w", err)
	}
	participantIDsByOuting, err := listParticipantIDs(db, tickedKeys)
	if err != nil {
		return err
	}
	for _, row := range progressRows {
		partnerIDs := slices.DeleteFunc(slices.Clone(participantIDsByOuting[row.OutingID]), func(id uuid.UUID) bool { return id == row.UserID })
		progress := api.TeamProgressChange{OutingID: row.OutingID, UserID: row.UserID, PackedCount: row.PackedCount}
		b.hub.Publish(db, partnerIDs, realtime.Event{Type: progressEventType, Data: progress})
	}
	return nil
}

// listParticipantIDs returns the accepted participants of the outings of keys.
func listParticipantIDs(db *gorm.DB, keys []checklistKey) (map[uuid.UUID][]uuid.UUID, error) {
	var participants []checklistKey
	outingIDs := api.MapSlice(keys, func(key checklistKey) uuid.UUID { return key.OutingID })
	err := db.Table("participations").Scopes(outings.WhereAccepted).Select("outing_id", "user_id").
		Find(&participants, "outing_id IN ?", outingIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list participants of changed outings: %w", err)
	}
	userIDsByOuting := map[uuid.UUID][]uuid.UUID{}
	for _, participant := range participants {
		userIDsByOuting[participant.OutingID] = append(userIDsByOuting[participant.OutingID], participant.UserID)
	}
	return userIDsByOuting, nil
}
