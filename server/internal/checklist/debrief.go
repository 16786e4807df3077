package checklist

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

var errNotCompleted = apperror.Conflict("outing_not_completed", "This outing isn't marked completed, so it has no debrief.")

const setOutcomesSQL = `
	UPDATE checklist_entries entry SET outcome = report.outcome,
		packed = report.outcome IS NOT NULL OR COALESCE(report.packed, entry.packed)
	FROM jsonb_to_recordset(CAST(? AS jsonb)) AS report("gearItemId" uuid, outcome text, packed boolean)
	WHERE entry.outing_id = ? AND entry.user_id = ? AND entry.gear_item_id = report."gearItemId"`

// SetOutcomes stores what became of userID's entries, and ticks each one that has an outcome. It
// skips unlisted ids, and returns errNotCompleted for a planned or cancelled outing.
func (s *Service) SetOutcomes(ctx context.Context, userID, outingID uuid.UUID, reports []api.DebriefEntry) error {
	db := s.db.WithContext(ctx)
	outing, err := findJoinedOuting(db, userID, outingID)
	if err != nil {
		return err
	}
	if outing.Status != api.OutingStatusCompleted {
		return errNotCompleted
	}
	encodedReports, err := json.Marshal(reports)
	if err != nil {
		return fmt.Errorf("encode outcomes: %w", err)
	}
	if err := db.Exec(setOutcomesSQL, string(encodedReports), outingID, userID).Error; err != nil {
		return fmt.Errorf("set outcomes: %w", err)
	}
	s.onChange(outingID, userID)
	return nil
}
