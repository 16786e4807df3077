package main

import (
	"context"
	"net/http"

	"github.com/oapi-codegen/nullable"

	"firnline/internal/api"
)

type seedItem struct {
	name      string
	gearType  string
	category  api.GearCategory
	weightG   int
	quantity  int
	condition api.GearCondition
	// expiresInDays counts from today. 0 means no expiry date.
	expiresInDays int
	isConsumable  bool
}

var seedInventories = map[string][]seedItem{
	"lena": {
		{name: "Single rope 9.1 mm, 50 m", gearType: "rope", category: "rope", weightG: 2650, quantity: 1, condition: "good", expiresInDays: 1100},
		{name: fallenRopeName, gearType: "rope", category: "rope", weightG: 2520, quantity: 1, condition: "good"},
		{name: "Glacier rope 8 mm, 30 m", gearType: "rope", category: "rope", weightG: 1260, quantity: 1, condition: "worn", expiresInDays: -45},
		{name: "Dyneema sling 120 cm", gearType: "sling", category: "rope", weightG: 37, quantity: 2, condition: "good", expiresInDays: 900},
		{name: "Dyneema sling 60 cm", gearType: "sling", category: "rope", weightG: 19, quantity: 3, condition: "retire"},
		{name: "Prusik loop", gearType: "prusik", category: "rope", weightG: 30, quantity: 2, condition: "good"},
		{name: "Alpine harness", gearType: "harness", category: "protection", weightG: 260, quantity: 1, condition: "good", expiresInDays: 18},
		{name: "Helmet", gearType: "helmet", category: "protection", weightG: 210, quantity: 1, condition: "good", expiresInDays: 1900},
		{name: "12-point crampons", gearType: "crampons", category: "protection", weightG: 860, quantity: 1, condition: "good"},
		{name: "Ice axe 58 cm", gearType: "ice-axe", category: "protection", weightG: 410, quantity: 1, condition: "good"},
		{name: "Locking carabiner", gearType: "locking-carabiner", category: "protection", weightG: 52, quantity: 4, condition: "good"},
		{name: "Wiregate carabiner", gearType: "carabiner", category: "protection", weightG: 31, quantity: 6, condition: "good"},
		{name: "Ice screw 17 cm", gearType: "ice-screw", category: "protection", weightG: 100, quantity: 2, condition: "new"},
		{name: "Progress capture pulley", gearType: "pulley", category: "protection", weightG: 85, quantity: 1, condition: "good"},
		{name: "Belay device", gearType: "belay-device", category: "protection", weightG: 59, quantity: 1, condition: "worn"},
		{name: "Quickdraw", gearType: "quickdraw", category: "protection", weightG: 78, quantity: 6, condition: "good", expiresInDays: 1500},
		{name: "Avalanche transceiver", gearType: "transceiver", category: "protection", weightG: 210, quantity: 1, condition: "good"},
		{name: "Avalanche shovel", gearType: "shovel", category: "protection", weightG: 620, quantity: 1, condition: "good"},
		{name: "Probe 240 cm", gearType: "probe", category: "protection", weightG: 250, quantity: 1, condition: "good"},
		{name: "Mountaineering boots", gearType: "boots", category: "clothing", weightG: 1560, quantity: 1, condition: "good"},
		{name: "Hardshell jacket", gearType: "shell-jacket", category: "clothing", weightG: 380, quantity: 1, condition: "good"},
		{name: "Down jacket", gearType: "insulated-jacket", category: "clothing", weightG: 395, quantity: 1, condition: "new"},
		{name: "Softshell trousers", gearType: "trousers", category: "clothing", weightG: 470, quantity: 1, condition: "good"},
		{name: "Merino base layer", gearType: "base-layer", category: "clothing", weightG: 175, quantity: 2, condition: "good"},
		{name: "Insulated gloves", gearType: "gloves", category: "clothing", weightG: 165, quantity: 1, condition: "worn"},
		{name: "Wool socks", gearType: "socks", category: "clothing", weightG: 80, quantity: 3, condition: "good"},
		{name: "Glacier glasses", gearType: "glacier-glasses", category: "clothing", weightG: 34, quantity: 1, condition: "good"},
		{name: "Silk hut liner", gearType: "liner", category: "camping", weightG: 130, quantity: 1, condition: "good"},
		{name: "Bivouac bag for two", gearType: "bivouac-bag", category: "camping", weightG: 290, quantity: 1, condition: "new"},
		{name: "Down sleeping bag", gearType: "sleeping-bag", category: "camping", weightG: 890, quantity: 1, condition: "good"},
		{name: "Sleeping pad", gearType: "sleeping-pad", category: "camping", weightG: 440, quantity: 1, condition: "good"},
		{name: "Gas stove with pot", gearType: "stove", category: "camping", weightG: 370, quantity: 1, condition: "good"},
		{name: "Map 1:25,000", gearType: "map", category: "navigation", weightG: 65, quantity: 1, condition: "worn"},
		{name: "Compass", gearType: "compass", category: "navigation", weightG: 38, quantity: 1, condition: "good"},
		{name: "Headlamp", gearType: "headlamp", category: "navigation", weightG: 88, quantity: 1, condition: "good"},
		{name: "Backpack 35 L", gearType: "backpack", category: "other", weightG: 880, quantity: 1, condition: "good"},
		{name: "Trekking pole", gearType: "poles", category: "other", weightG: 225, quantity: 2, condition: "good"},
		{name: "First aid kit", gearType: "first-aid-kit", category: "other", weightG: 210, quantity: 1, condition: "good", expiresInDays: 400},
		{name: "Sunscreen SPF 50", gearType: "sunscreen", category: "other", weightG: 55, quantity: 1, condition: "new", isConsumable: true},
		{name: "Water, 1 L", gearType: "water", category: "other", weightG: 1000, quantity: 2, condition: "good", isConsumable: true},
		{name: "Energy bar", gearType: "food", category: "other", weightG: 55, quantity: 6, condition: "new", isConsumable: true},
	},
	"jonas": {
		{name: "Half rope 8.5 mm, 50 m", gearType: "rope", category: "rope", weightG: 2350, quantity: 1, condition: "good", expiresInDays: 800},
		{name: "Harness", gearType: "harness", category: "protection", weightG: 340, quantity: 1, condition: "good", expiresInDays: 1400},
		{name: "Helmet", gearType: "helmet", category: "protection", weightG: 300, quantity: 1, condition: "good", expiresInDays: 1200},
		{name: "Crampons", gearType: "crampons", category: "protection", weightG: 940, quantity: 1, condition: "good"},
		{name: "Ice axe", gearType: "ice-axe", category: "protection", weightG: 480, quantity: 1, condition: "good"},
		{name: "Locking carabiner", gearType: "locking-carabiner", category: "protection", weightG: 58, quantity: 3, condition: "good"},
		{name: "Mountaineering boots", gearType: "boots", category: "clothing", weightG: 1820, quantity: 1, condition: "worn"},
		{name: "Hardshell jacket", gearType: "shell-jacket", category: "clothing", weightG: 450, quantity: 1, condition: "good"},
		{name: "Gas stove", gearType: "stove", category: "camping", weightG: 340, quantity: 1, condition: "good"},
		{name: "Headlamp", gearType: "headlamp", category: "navigation", weightG: 95, quantity: 1, condition: "good"},
		{name: "Backpack 40 L", gearType: "backpack", category: "other", weightG: 1150, quantity: 1, condition: "good"},
	},
	"aiko": {
		{name: "Single rope 8.9 mm, 60 m", gearType: "rope", category: "rope", weightG: 3120, quantity: 1, condition: "new", expiresInDays: 2900},
		{name: "Harness", gearType: "harness", category: "protection", weightG: 150, quantity: 1, condition: "good", expiresInDays: 2100},
		{name: "Helmet", gearType: "helmet", category: "protection", weightG: 165, quantity: 1, condition: "new", expiresInDays: 3000},
		{name: "Crampons", gearType: "crampons", category: "protection", weightG: 790, quantity: 1, condition: "good"},
		{name: "Ice axe", gearType: "ice-axe", category: "protection", weightG: 360, quantity: 1, condition: "good"},
		{name: "Ice screw 13 cm", gearType: "ice-screw", category: "protection", weightG: 78, quantity: 6, condition: "good"},
		{name: "Mountaineering boots", gearType: "boots", category: "clothing", weightG: 1280, quantity: 1, condition: "good"},
		{name: "Bivouac bag", gearType: "bivouac-bag", category: "camping", weightG: 260, quantity: 1, condition: "good"},
		{name: "Headlamp", gearType: "headlamp", category: "navigation", weightG: 75, quantity: 1, condition: "good"},
		{name: "Backpack 30 L", gearType: "backpack", category: "other", weightG: 690, quantity: 1, condition: "good"},
	},
	"rosa": {
		{name: "Hiking boots", gearType: "boots", category: "clothing", weightG: 1050, quantity: 1, condition: "new"},
		{name: "Rain jacket", gearType: "shell-jacket", category: "clothing", weightG: 320, quantity: 1, condition: "good"},
		{name: "Headlamp", gearType: "headlamp", category: "navigation", weightG: 90, quantity: 1, condition: "new"},
		{name: "Daypack 24 L", gearType: "backpack", category: "other", weightG: 760, quantity: 1, condition: "good"},
		{name: "Water, 1 L", gearType: "water", category: "other", weightG: 1000, quantity: 1, condition: "good", isConsumable: true},
	},
}

func (s *seeder) seedGear(ctx context.Context) error {
	s.setDaysAgo(accountAgeDays)
	for userName, inventory := range seedInventories {
		user := s.users[userName]
		batch := api.GearItemBatchCreate{Items: api.MapSlice(inventory, s.toGearItemCreate)}
		if err := s.send(ctx, user, http.MethodPost, "/gear/batch", batch, nil); err != nil {
			return err
		}
		var page api.GearItemPage
		if err := s.send(ctx, user, http.MethodGet, "/gear", nil, &page); err != nil {
			return err
		}
		for _, item := range page.Items {
			user.gear[item.Name] = item
		}
	}
	return nil
}

func (s *seeder) toGearItemCreate(item seedItem) api.GearItemCreate {
	request := api.GearItemCreate{
		Name:         item.name,
		GearType:     nullable.NewNullableWithValue(item.gearType),
		Category:     item.category,
		WeightG:      item.weightG,
		Quantity:     item.quantity,
		Condition:    item.condition,
		IsConsumable: &item.isConsumable,
	}
	if item.expiresInDays != 0 {
		request.ExpiresOn = api.ToNullableDate(new(s.startedAt.Local().AddDate(0, 0, item.expiresInDays)))
	}
	return request
}
