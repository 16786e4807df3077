package outings

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
)

// NotTurnedBackCondition selects the outings that count as a summit reached, which includes
// completed ones without a reported outcome.
const NotTurnedBackCondition = "outcome IS DISTINCT FROM 'turned_back'"

// SetResult completes an outing as Close does, and stores how it went.
func (s *Service) SetResult(ctx context.Context, organizerID, outingID uuid.UUID, result api.OutingResult) (View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		note := strings.TrimSpace(api.GetOrDefault(result.ConditionsNote, ""))
		err = tx.Model(&detail.Outing).Updates(map[string]any{"outcome": result.Outcome, "conditions_note": note}).Error
		if err != nil {
			return fmt.Errorf("set outing result: %w", err)
		}
		return s.CloseLocked(tx, detail.Outing, api.OutingStatusCompleted)
	})
	if err != nil {
		return View{}, err
	}
	return s.Get(ctx, organizerID, outingID)
}
