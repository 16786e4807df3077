package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"firnline/dev/fakes"
	"firnline/internal/api"
)

type seedBooking struct {
	client, guide, summit string
	requestedDaysAgo      int
	dateInDays            int
	// extraDayCount is the number of days after the first.
	extraDayCount int
	partySize     int
	message       string
	// steps follow the authorization. The client takes "capture", and the guide the others.
	steps []string
}

var seedBookingRequests = []seedBooking{
	{client: "lena", guide: "marc", summit: "Mont Blanc du Tacul", requestedDaysAgo: 90, dateInDays: -60, partySize: 2, steps: []string{"accept", "capture"}},
	{client: "lena", guide: "reto", summit: "Mönch", requestedDaysAgo: 50, dateInDays: -35, partySize: 2, steps: []string{"decline"}},
	{client: "aiko", guide: "marc", summit: "Aiguille Verte", requestedDaysAgo: 12, dateInDays: 9, partySize: 1, steps: []string{"accept", "capture"}},
	{
		client: "lena", guide: "ingrid", summit: "Lagginhorn", requestedDaysAgo: 9, dateInDays: 16, partySize: 2, steps: []string{"accept", "capture"},
		message: "We would like to practise short-roping on the west ridge.",
	},
	{
		client: "lena", guide: "marc", summit: "Dent du Géant", requestedDaysAgo: 3, dateInDays: 13, partySize: 2, steps: []string{"accept"},
		message: "Two of us, both comfortable on 5a in boots.",
	},
	{
		client: "rosa", guide: "marc", summit: "Aiguille du Tour", requestedDaysAgo: 2, dateInDays: 20, partySize: 3,
		message: "This would be our first glacier. We hike a lot, but have never worn crampons.",
	},
	{
		client: "jonas", guide: "marc", summit: "Mont Blanc", requestedDaysAgo: 1, dateInDays: 33, extraDayCount: 1, partySize: 1,
		message: "I have a place at the Goûter hut for the night before.",
	},
}

func (s *seeder) seedBookings(ctx context.Context) error {
	for _, entry := range seedBookingRequests {
		if err := s.seedBooking(ctx, entry); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedBooking(ctx context.Context, entry seedBooking) error {
	s.setDaysAgo(entry.requestedDaysAgo)
	client, guide := s.users[entry.client], s.users[entry.guide]
	request := api.BookingCreate{
		ID: uuid.New(), GuideID: guide.ID, SummitID: s.summits[entry.summit].ID,
		Date: types.Date{Time: s.startedAt.AddDate(0, 0, entry.dateInDays)}, PartySize: entry.partySize, Message: &entry.message,
		DayCount: new(1 + entry.extraDayCount),
	}
	var booking api.Booking
	if err := s.send(ctx, client, http.MethodPost, "/bookings", request, &booking); err != nil {
		return err
	}
	path := "/bookings/" + request.ID.String() + "/"
	isPaidByCard := booking.PaymentMode == api.PaymentModeCard
	if isPaidByCard {
		if err := s.send(ctx, client, http.MethodPost, path+"authorize", api.CardAuthorization{CardToken: fakes.CardApprove}, nil); err != nil {
			return err
		}
	}
	s.setDaysAgo(entry.requestedDaysAgo - 1)
	for _, step := range entry.steps {
		actor := guide
		if step == "capture" {
			if !isPaidByCard {
				continue
			}
			actor = client
		}
		if err := s.send(ctx, actor, http.MethodPost, path+step, nil, nil); err != nil {
			return err
		}
	}
	return nil
}
