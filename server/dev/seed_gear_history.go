package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"firnline/internal/api"
)

const fallenRopeName = "Blue half rope 60 m"

// seedGearHistory gives one of Lena's ropes its age, an inspection, and a later fall.
func (s *seeder) seedGearHistory(ctx context.Context) error {
	lena := s.users["lena"]
	path := "/gear/" + lena.gear[fallenRopeName].ID.String()
	today := s.startedAt.Local()
	getMonthStart := func(monthsAgo int) nullable.Nullable[types.Date] {
		return api.ToNullableDate(new(today.AddDate(0, -monthsAgo, 1-today.Day())))
	}
	patch := api.GearItemPatch{
		ManufacturedOn: getMonthStart(34),
		FirstUsedOn:    getMonthStart(31),
		UsageFrequency: nullable.NewNullableWithValue(api.UsageFrequencyMonthly),
	}
	if err := s.send(ctx, lena, http.MethodPatch, path, patch, nil); err != nil {
		return err
	}
	for _, event := range []api.GearEvent{
		{ID: uuid.New(), Kind: api.GearEventKindInspectionPassed, OccurredOn: types.Date{Time: today.AddDate(0, 0, -91)}},
		{ID: uuid.New(), Kind: api.GearEventKindFall, OccurredOn: types.Date{Time: today.AddDate(0, 0, -8)}, Note: new("Over an edge, about 6 m")},
	} {
		if err := s.send(ctx, lena, http.MethodPost, path+"/events", event, nil); err != nil {
			return err
		}
	}
	return nil
}
