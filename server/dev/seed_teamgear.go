package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/oapi-codegen/nullable"

	"firnline/internal/api"
)

// seedEntryEdit changes one entry of an upcoming outing that Lena organizes.
type seedEntryEdit struct {
	summit, owner, item string
	wornQuantity        int
	isTeam              bool
	carrier             string
}

var seedEntryEdits = []seedEntryEdit{
	{summit: "Mönch", owner: "lena", item: "Mountaineering boots", wornQuantity: 1},
	{summit: "Mönch", owner: "lena", item: "Merino base layer", wornQuantity: 1},
	{summit: "Mönch", owner: "lena", item: "Glacier rope 8 mm, 30 m", isTeam: true},
	{summit: "Mönch", owner: "lena", item: "Map 1:25,000", isTeam: true},
	{summit: "Mönch", owner: "lena", item: "First aid kit", isTeam: true, carrier: "aiko"},
	{summit: "Mönch", owner: "jonas", item: "Gas stove", isTeam: true, carrier: "lena"},
	{summit: "Mönch", owner: "aiko", item: "Bivouac bag", isTeam: true},
	{summit: "Piz Palü", owner: "lena", item: "Mountaineering boots", wornQuantity: 1},
	{summit: "Piz Palü", owner: "lena", item: "Single rope 9.1 mm, 50 m", isTeam: true, carrier: "aiko"},
}

func (s *seeder) seedTeamGear(ctx context.Context) error {
	outings := s.users["lena"].outings
	jonasGear := append([]string{"Gas stove", "Backpack 40 L", "Hardshell jacket"}, partnerGlacierGear...)
	if err := s.fillChecklist(ctx, s.users["jonas"], outings["Mönch"].ID, jonasGear, len(jonasGear)); err != nil {
		return err
	}
	aikoGear := append([]string{"Backpack 30 L", "Ice screw 13 cm", "Bivouac bag"}, partnerGlacierGear...)
	if err := s.fillChecklist(ctx, s.users["aiko"], outings["Mönch"].ID, aikoGear, 2); err != nil {
		return err
	}

	for _, edit := range seedEntryEdits {
		owner := s.users[edit.owner]
		patch := api.ChecklistEntryPatch{WornQuantity: &edit.wornQuantity, IsTeam: &edit.isTeam}
		if edit.carrier != "" {
			patch.CarrierID = nullable.NewNullableWithValue(s.users[edit.carrier].ID)
		}
		path := fmt.Sprintf("/outings/%s/gear/%s", outings[edit.summit].ID, owner.gear[edit.item].ID)
		if err := s.send(ctx, owner, http.MethodPatch, path, patch, nil); err != nil {
			return fmt.Errorf("edit entry %q: %w", edit.item, err)
		}
	}
	return nil
}
