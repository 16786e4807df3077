package checklist

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
)

// SetAllPacked ticks or unticks all of userID's entries.
func (s *Service) SetAllPacked(ctx context.Context, userID, outingID uuid.UUID, packed bool) error {
	return s.editChecklist(ctx, userID, outingID, func(tx *gorm.DB) error {
		return queryEntries(tx, userID, outingID).Where("packed <> ?", packed).Update("packed", packed).Error
	})
}

// SetPacking unticks and then ticks the entries that request names, and returns the ids that are not listed.
func (s *Service) SetPacking(ctx context.Context, userID, outingID uuid.UUID, request api.PackingPatch) ([]uuid.UUID, error) {
	itemIDs := append(append([]uuid.UUID{}, request.UnpackedIds...), request.PackedIds...)
	var entries []Entry
	err := s.editChecklist(ctx, userID, outingID, func(tx *gorm.DB) error {
		// GORM renders an empty list as (NULL), for which IN is NULL.
		return tx.Model(&entries).Clauses(clause.Returning{Columns: []clause.Column{{Name: "gear_item_id"}}}).
			Where("outing_id = ? AND user_id = ? AND gear_item_id IN ?", outingID, userID, itemIDs).
			Update("packed", gorm.Expr("(gear_item_id IN ?) IS TRUE", request.PackedIds)).Error
	})
	if err != nil {
		return nil, fmt.Errorf("set packing: %w", err)
	}
	listedIDs := api.MapSlice(entries, func(entry Entry) uuid.UUID { return entry.GearItemID })
	return slices.DeleteFunc(itemIDs, func(itemID uuid.UUID) bool { return slices.Contains(listedIDs, itemID) }), nil
}
