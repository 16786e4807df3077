package main

import (
	"context"
	"net/http"

	"firnline/internal/api"
)

type seedGuide struct {
	name string
	// displayName is empty for an account of accounts.json.
	displayName string
	isPending   bool
	profile     api.GuideProfile
}

var seedGuideProfiles = []seedGuide{
	{name: "marc", profile: api.GuideProfile{
		Bio:         "Guiding around Mont Blanc and in the Valais for twelve years. I like taking people up their first 4,000 m peak, at a pace that leaves room to learn.",
		Specialties: []api.ActivityType{"alpinism", "ice", "ski-touring"}, Languages: []api.Language{"fr", "en", "de"},
		DayRateCents: 56000, Currency: "EUR", AreaName: "Chamonix", Lat: 45.9237, Lng: 6.8694, RadiusKm: 80,
	}},
	{name: "ingrid", profile: api.GuideProfile{
		Bio:         "Born under the Mischabel. Long rock ridges in summer, glacier tours on skis in spring, and crevasse rescue days for teams who want to go on their own.",
		Specialties: []api.ActivityType{"alpinism", "rock", "ski-touring"}, Languages: []api.Language{"de", "en", "it"},
		DayRateCents: 70000, Currency: "CHF", AreaName: "Saas-Fee", Lat: 46.1081, Lng: 7.9274, RadiusKm: 60,
	}},
	{name: "reto", displayName: "Reto Amacher", profile: api.GuideProfile{
		Bio:         "The Eiger, Mönch and Jungfrau are my workplace. In winter you will find me on the icefalls of Kandersteg.",
		Specialties: []api.ActivityType{"alpinism", "ice"}, Languages: []api.Language{"de", "en"},
		DayRateCents: 72000, Currency: "CHF", AreaName: "Grindelwald", Lat: 46.6242, Lng: 8.0414, RadiusKm: 40,
	}},
	{name: "giulia", displayName: "Giulia Dibona", profile: api.GuideProfile{
		Bio:         "Classic Dolomite towers, via ferratas and hut-to-hut weeks. Families are welcome.",
		Specialties: []api.ActivityType{"rock", "hiking"}, Languages: []api.Language{"it", "de", "en"},
		DayRateCents: 42000, Currency: "EUR", AreaName: "Cortina d’Ampezzo", Lat: 46.5405, Lng: 12.1357, RadiusKm: 70,
	}},
	{name: "ane", displayName: "Ane Etxeberria", profile: api.GuideProfile{
		Bio:         "The 3,000 m peaks of the Pyrenees, by their normal routes or by the ridges between them.",
		Specialties: []api.ActivityType{"hiking", "alpinism"}, Languages: []api.Language{"es", "fr", "en"},
		DayRateCents: 30000, Currency: "EUR", AreaName: "Benasque", Lat: 42.6047, Lng: 0.5231, RadiusKm: 90,
	}},
	{name: "haruto", displayName: "Haruto Mori", profile: api.GuideProfile{
		Bio:         "Powder days in Hakuba, and the high traverses of the Northern Alps once the snow has gone.",
		Specialties: []api.ActivityType{"ski-touring", "hiking"}, Languages: []api.Language{"ja", "en"},
		DayRateCents: 48000, Currency: "JPY", AreaName: "Hakuba", Lat: 36.6982, Lng: 137.8619, RadiusKm: 100,
	}},
	{name: "elise", displayName: "Élise Ravanel", profile: api.GuideProfile{
		Bio:         "Granite ridges and north faces of the Mont Blanc range, one or two clients at a time.",
		Specialties: []api.ActivityType{api.ActivityTypeAlpinism, api.ActivityTypeRock}, Languages: []api.Language{"fr", "en"},
		DayRateCents: 59000, Currency: "EUR", AreaName: "Chamonix", Lat: 45.9237, Lng: 6.8694, RadiusKm: 50, MaxPartySize: new(2),
	}},
	{name: "florian", displayName: "Florian Gruber", isPending: true, profile: api.GuideProfile{
		Bio:         "Newly qualified, after eight seasons with the mountain rescue in East Tyrol. The Großglockner is my home peak.",
		Specialties: []api.ActivityType{"alpinism", "ski-touring"}, Languages: []api.Language{"de", "en"},
		DayRateCents: 48000, Currency: "EUR", AreaName: "Kals am Großglockner", Lat: 47.0022, Lng: 12.6453, RadiusKm: 50,
	}},
}

func (s *seeder) seedGuides(ctx context.Context) error {
	for _, guide := range seedGuideProfiles {
		s.setDaysAgo(200)
		if guide.isPending {
			s.setDaysAgo(2)
		}
		if err := s.seedGuide(ctx, guide); err != nil {
			return err
		}
	}
	return s.seedBookings(ctx)
}

func (s *seeder) seedGuide(ctx context.Context, guide seedGuide) error {
	if guide.displayName != "" {
		var session api.Session
		request := api.SignUpRequest{Email: guide.name + "@example.com", Password: s.users["lena"].password, DisplayName: guide.displayName, Level: api.LevelExpert}
		if err := s.send(ctx, nil, http.MethodPost, "/auth/signup", request, &session); err != nil {
			return err
		}
		s.users[guide.name] = &seedUser{User: session.User, token: session.Token}
	}
	user := s.users[guide.name]
	certificate, err := s.uploadPhoto(ctx, user, api.MediaPurposeCertificate, "certificate")
	if err != nil {
		return err
	}
	submission := api.GuideApplicationSubmission{Profile: guide.profile, CertificateID: certificate.ID}
	var application api.GuideApplication
	if err := s.send(ctx, user, http.MethodPut, "/me/guide-application", submission, &application); err != nil || guide.isPending {
		return err
	}
	review := api.GuideReview{Decision: api.GuideDecisionVerify, SubmittedAt: application.SubmittedAt}
	return s.send(ctx, s.users["moderator"], http.MethodPost, "/guide-applications/"+user.ID.String()+"/review", review, nil)
}
