package blocks

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/outings"
)

// Exceptions are the chats of two users that a block leaves open.
type Exceptions struct {
	SummitNames    []string
	HasOpenBooking bool
}

// ToAPI returns the exceptions' response.
func (e Exceptions) ToAPI() api.BlockExceptions {
	return api.BlockExceptions{SummitNames: e.SummitNames, HasOpenBooking: e.HasOpenBooking}
}

// GetExceptions returns what userID shares with otherUserID, which is nothing for an unknown user.
func (s *Service) GetExceptions(ctx context.Context, userID, otherUserID uuid.UUID) (Exceptions, error) {
	db := s.db.WithContext(ctx)
	exceptions := Exceptions{SummitNames: []string{}}
	otherOutingIDs := db.Table("participations").Select("outing_id").Where("user_id = ?", otherUserID).Scopes(outings.WhereAccepted)
	err := db.Model(&outings.Outing{}).Joins("JOIN summits ON summits.id = outings.summit_id").
		Scopes(outings.WhereParticipant(userID)).
		Where("outings.id IN (?)", otherOutingIDs).
		Where("outings.status = ?", api.OutingStatusPlanned).
		Distinct().Order("summits.name").Pluck("summits.name", &exceptions.SummitNames).Error
	if err != nil {
		return Exceptions{}, fmt.Errorf("query shared outings: %w", err)
	}
	exceptions.HasOpenBooking, err = database.Exists(db.Table("open_booking_pairs").Where("user_id = ? AND other_user_id = ?", userID, otherUserID))
	return exceptions, err
}
