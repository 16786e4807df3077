package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// seedKitItemNames holds Lena's kits, as names from her inventory.
var seedKitItemNames = map[string][]string{
	"Crevasse rescue":  {"Ice screw 17 cm", "Locking carabiner", "Dyneema sling 120 cm", "Prusik loop", "Progress capture pulley"},
	"Avalanche safety": {"Avalanche transceiver", "Avalanche shovel", "Probe 240 cm"},
	"Bivouac night":    {"Bivouac bag for two", "Down sleeping bag", "Sleeping pad", "Gas stove with pot", "Headlamp"},
	"Glacier day": {
		"Glacier rope 8 mm, 30 m", "Alpine harness", "Helmet", "12-point crampons", "Ice axe 58 cm",
		"Mountaineering boots", "Hardshell jacket", "Glacier glasses", "Backpack 35 L", "First aid kit",
	},
}

func (s *seeder) seedKits(ctx context.Context) error {
	lena := s.users["lena"]
	for name, itemNames := range seedKitItemNames {
		entries := api.MapSlice(itemNames, func(itemName string) api.KitEntryInput {
			item := lena.gear[itemName]
			return api.KitEntryInput{GearItemID: item.ID, Quantity: item.Quantity}
		})
		kit := api.KitCreate{ID: uuid.New(), Name: name, Entries: entries}
		if err := s.send(ctx, lena, http.MethodPost, "/kits", kit, nil); err != nil {
			return err
		}
	}
	return nil
}
