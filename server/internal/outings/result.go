package outings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/database"
)

// NotTurnedBackCondition selects the outings that count as a summit reached, which includes
// completed ones without a reported outcome.
const NotTurnedBackCondition = "outcome IS DISTINCT FROM 'turned_back'"

// SetResult completes an outing as Close does, and stores the fields of patch.
func (s *Service) SetResult(ctx context.Context, organizerID, outingID uuid.UUID, patch api.OutingResult) (View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		changes := database.Changes{}
		database.SetField(changes, "outcome", patch.Outcome)
		database.SetTrimmedField(changes, "conditions_note", patch.ConditionsNote)
		if err := tx.Model(&detail.Outing).Updates(changes).Error; err != nil {
			return fmt.Errorf("set outing result: %w", err)
		}
		return s.CloseLocked(tx, detail.Outing, api.OutingStatusCompleted)
	})
	if err != nil {
		return View{}, err
	}
	return s.Get(ctx, organizerID, outingID)
}
