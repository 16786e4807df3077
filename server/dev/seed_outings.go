package main

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

type seedOuting struct {
	organizer string
	summit    string
	// startInDays counts from today. An outing in the past is completed.
	startInDays     int
	startHour       int
	nightCount      int
	meetingPoint    string
	maxParticipants int
	visibility      api.OutingVisibility
	notes           string
	routeName       string
	// returnTime is HH:MM on the last day, or empty.
	returnTime string
	// partners are accepted participants, and requesters await an answer.
	partners, requesters []string
	// gear names the organizer's checklist, of which the first packedCount entries are packed.
	gear        []string
	packedCount int
}

var (
	lenaHikingGear = []string{
		"Backpack 35 L", "Hardshell jacket", "Merino base layer", "Trekking pole", "Map 1:25,000",
		"Headlamp", "First aid kit", "Sunscreen SPF 50", "Water, 1 L", "Energy bar",
	}
	lenaGlacierGear = slices.Concat([]string{
		"Helmet", "12-point crampons", "Ice axe 58 cm", "Locking carabiner", "Mountaineering boots", "Glacier glasses",
	}, lenaHikingGear, []string{
		"Alpine harness", "Ice screw 17 cm", "Dyneema sling 120 cm", "Prusik loop", "Down jacket", "Insulated gloves", "Silk hut liner",
	})
	lenaGearWithValidRope   = slices.Concat(lenaGlacierGear, []string{"Single rope 9.1 mm, 50 m"})
	lenaGearWithExpiredRope = slices.Concat(lenaGlacierGear, []string{"Glacier rope 8 mm, 30 m"})
	lenaGearWithFallenRope  = slices.Concat(lenaGearWithExpiredRope, []string{fallenRopeName})
	partnerGlacierGear      = []string{"Harness", "Helmet", "Crampons", "Ice axe", "Mountaineering boots", "Headlamp"}
)

var seedOutingPlans = []seedOuting{
	{
		organizer: "lena", summit: "Mönch", startInDays: 6, startHour: 7, nightCount: 1,
		routeName: "South-east ridge", returnTime: "14:30",
		meetingPoint: "Grindelwald Terminal, ticket hall", maxParticipants: 4, visibility: "open",
		partners: []string{"jonas", "aiko"}, requesters: []string{"rosa"},
		notes: "Night at the Mönchsjoch hut, then the south-east ridge at first light. We turn back at 10:00.",
		gear:  lenaGearWithExpiredRope, packedCount: 14,
	},
	{
		organizer: "lena", summit: "Piz Palü", startInDays: 17, startHour: 14, nightCount: 2,
		meetingPoint: "Diavolezza valley station", maxParticipants: 3, visibility: "private",
		partners: []string{"aiko"},
		notes:    "Two nights at the Diavolezza, so we have a spare day for the weather.",
		gear:     lenaGearWithValidRope,
	},
	{
		organizer: "lena", summit: "Säntis", startInDays: 34, startHour: 8, returnTime: "18:30",
		meetingPoint: "Schwägalp bus stop", maxParticipants: 6, visibility: "open",
	},
	{
		organizer: "lena", summit: "Allalinhorn", startInDays: -21, startHour: 7,
		meetingPoint: "Saas-Fee, Alpin Express", maxParticipants: 4, visibility: "open",
		partners: []string{"jonas", "aiko"},
		gear:     lenaGearWithValidRope, packedCount: len(lenaGearWithValidRope),
	},
	{
		organizer: "lena", summit: "Faulhorn", startInDays: -58, startHour: 8,
		meetingPoint: "First gondola, top station", maxParticipants: 5, visibility: "open",
		partners: []string{"rosa"},
		gear:     lenaHikingGear, packedCount: len(lenaHikingGear),
	},
	{
		organizer: "lena", summit: "Gran Paradiso", startInDays: -120, startHour: 11, nightCount: 1,
		meetingPoint: "Pont car park, Valsavarenche", maxParticipants: 3, visibility: "private",
		gear: lenaGearWithFallenRope, packedCount: len(lenaGearWithFallenRope),
	},
	{
		organizer: "jonas", summit: "Breithorn", startInDays: 11, startHour: 7,
		meetingPoint: "Zermatt, Matterhorn Express", maxParticipants: 4, visibility: "open",
		partners: []string{"lena"},
		notes:    "An easy glacier day to acclimatize.", gear: partnerGlacierGear, packedCount: 2,
	},
	{
		organizer: "aiko", summit: "Weissmies", startInDays: 24, startHour: 12, nightCount: 1,
		meetingPoint: "Saas-Almagell, village square", maxParticipants: 3, visibility: "open",
		partners: []string{"jonas"}, requesters: []string{"lena"},
		notes: "Traverse from the Almageller hut.", gear: partnerGlacierGear,
	},
	{
		organizer: "aiko", summit: "Mönch", startInDays: -12, startHour: 6,
		meetingPoint: "Mönchsjoch hut", maxParticipants: 2, visibility: "open",
		partners: []string{"jonas"},
		gear:     partnerGlacierGear, packedCount: len(partnerGlacierGear),
	},
	{
		organizer: "rosa", summit: "Rigi", startInDays: 9, startHour: 9,
		meetingPoint: "Weggis boat pier", maxParticipants: 8, visibility: "open",
		partners: []string{"moderator", "jonas"},
		notes:    "Relaxed pace, with lunch at the top.", gear: []string{"Hiking boots", "Rain jacket", "Daypack 24 L"},
	},
	{
		organizer: "aiko", summit: "Dom", startInDays: 40, startHour: 10, nightCount: 1,
		meetingPoint: "Randa station", maxParticipants: 2, visibility: "open",
		partners: []string{"jonas"},
	},
}

func (s *seeder) seedOutings(ctx context.Context) error {
	for _, plan := range seedOutingPlans {
		if err := s.createOuting(ctx, plan); err != nil {
			return fmt.Errorf("seed outing to %s: %w", plan.summit, err)
		}
	}
	return nil
}

func (s *seeder) createOuting(ctx context.Context, plan seedOuting) error {
	user, summit := s.users[plan.organizer], s.summits[plan.summit]
	location, err := time.LoadLocation(summit.TimeZone)
	if err != nil {
		return err
	}
	year, month, day := s.startedAt.In(location).Date()
	startAt := time.Date(year, month, day+plan.startInDays, plan.startHour, 0, 0, 0, location)
	request := api.OutingCreate{
		ID:                 uuid.New(),
		SummitID:           summit.ID,
		StartAt:            startAt,
		MeetingPoint:       plan.meetingPoint,
		MaxParticipants:    plan.maxParticipants,
		Visibility:         plan.visibility,
		Notes:              &plan.notes,
		RouteName:          &plan.routeName,
		ExpectedReturnTime: api.OmitNil(api.OmitZero(plan.returnTime)),
	}
	if plan.nightCount > 0 {
		request.EndsOn = api.ToNullableDate(new(startAt.AddDate(0, 0, plan.nightCount)))
	}

	const planningDays = 10
	s.setDaysAgo(max(0, -plan.startInDays) + planningDays)
	var outing api.Outing
	if err := s.send(ctx, user, http.MethodPost, "/outings", request, &outing); err != nil {
		return err
	}
	path := "/outings/" + outing.ID.String()
	if err := s.addPartners(ctx, plan, outing.ID); err != nil {
		return err
	}
	if err := s.fillChecklist(ctx, user, outing.ID, plan.gear, plan.packedCount); err != nil {
		return err
	}
	if plan.startInDays < 0 {
		s.clock.Set(startAt.AddDate(0, 0, plan.nightCount+1))
		if err := s.send(ctx, user, http.MethodPost, path+"/complete", nil, &outing); err != nil {
			return err
		}
	}
	user.outings[plan.summit] = outing
	return nil
}

// fillChecklist adds itemNames to user's empty checklist, with the first packedCount of them packed.
func (s *seeder) fillChecklist(ctx context.Context, user *seedUser, outingID uuid.UUID, itemNames []string, packedCount int) error {
	path := "/outings/" + outingID.String() + "/gear"
	addEntries := func(names []string) error {
		if len(names) == 0 {
			return nil
		}
		entries := api.MapSlice(names, func(name string) api.ChecklistEntryCreate {
			return api.ChecklistEntryCreate{GearItemID: user.gear[name].ID, Quantity: user.gear[name].Quantity}
		})
		return s.send(ctx, user, http.MethodPost, path, api.ChecklistAddition{Entries: entries}, nil)
	}
	if err := addEntries(itemNames[:packedCount]); err != nil {
		return err
	}
	if err := s.send(ctx, user, http.MethodPatch, path, api.ChecklistPatch{Packed: true}, nil); err != nil {
		return err
	}
	return addEntries(itemNames[packedCount:])
}
