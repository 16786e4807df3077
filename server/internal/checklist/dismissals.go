package checklist

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

const maxDismissalCount = 100

var errTooManyDismissals = apperror.Conflict("too_many_dismissals", "You can dismiss up to 100 suggestions for an outing.")

// DismissedSuggestion is a row of dismissed_suggestions. The app defines the values of EssentialID.
type DismissedSuggestion struct {
	OutingID    uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	EssentialID string    `gorm:"primaryKey"`
}

// ListDismissedIDs returns the essentials that userID has dismissed. It checks no permission.
func (s *Service) ListDismissedIDs(ctx context.Context, userID, outingID uuid.UUID) ([]string, error) {
	var essentialIDs []string
	err := queryDismissals(s.db.WithContext(ctx), userID, outingID).Order("essential_id").Pluck("essential_id", &essentialIDs).Error
	return essentialIDs, err
}

// SetDismissed dismisses or restores the essentials that patch names.
func (s *Service) SetDismissed(ctx context.Context, userID, outingID uuid.UUID, patch api.SuggestionPatch) error {
	return s.editChecklist(ctx, userID, outingID, func(tx *gorm.DB) error {
		if !patch.IsDismissed {
			return queryDismissals(tx, userID, outingID).Delete(&DismissedSuggestion{}, "essential_id IN ?", patch.EssentialIds).Error
		}
		dismissals := api.MapSlice(patch.EssentialIds, func(essentialID string) DismissedSuggestion {
			return DismissedSuggestion{OutingID: outingID, UserID: userID, EssentialID: essentialID}
		})
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&dismissals).Error; err != nil {
			return fmt.Errorf("insert dismissals: %w", err)
		}
		var dismissalCount int64
		if err := queryDismissals(tx, userID, outingID).Count(&dismissalCount).Error; err != nil {
			return fmt.Errorf("count dismissals: %w", err)
		}
		if dismissalCount > maxDismissalCount {
			return errTooManyDismissals
		}
		return nil
	})
}

func queryDismissals(db *gorm.DB, userID, outingID uuid.UUID) *gorm.DB {
	return db.Model(&DismissedSuggestion{}).Where("outing_id = ? AND user_id = ?", outingID, userID)
}
