package testkit

import (
	"encoding/json"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

// Password is the password of every user from SignUp.
const Password = "correct horse battery"

func mergeJSON(body JSON, overrides []JSON) JSON {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

// NewSignUpBody returns a valid body for POST /auth/signup, with a unique email.
func NewSignUpBody(overrides ...JSON) JSON {
	return mergeJSON(JSON{
		"email": uuid.NewString() + "@example.com", "password": Password, "displayName": "Test Climber", "level": "intermediate",
	}, overrides)
}

// SignUp creates a climber with a verified address. It skips the route, so no code is mailed.
func (s *Server) SignUp(overrides ...JSON) *Client {
	s.t.Helper()
	body, err := json.Marshal(NewSignUpBody(overrides...))
	require.NoError(s.t, err)
	var request api.SignUpRequest
	require.NoError(s.t, json.Unmarshal(body, &request))
	user, err := s.App.Accounts.CreateUser(s.t.Context(), request)
	require.NoError(s.t, err)
	require.NoError(s.t, account.MarkEmailVerified(s.DB, user.ID))
	user.IsEmailVerified = true
	session, err := s.App.Accounts.CreateSession(s.t.Context(), user)
	require.NoError(s.t, err)
	return &Client{User: user.ToAPI(), Token: session.Token, server: s}
}

// SignUpUnverified creates a climber through POST /auth/signup.
func (s *Server) SignUpUnverified(overrides ...JSON) *Client {
	s.t.Helper()
	session := Decode[api.Session](s.NewClient("").Post("/auth/signup", NewSignUpBody(overrides...)), http.StatusCreated)
	return &Client{User: session.User, Token: session.Token, server: s}
}

// SignUpWithRole creates a user and grants role directly in the database.
func (s *Server) SignUpWithRole(role api.Role) *Client {
	s.t.Helper()
	client := s.SignUp()
	require.NoError(s.t, account.SetRole(s.DB, client.ID, role))
	client.Role = role
	return client
}

// CreateSummit stores a PD summit in Europe/Zurich, after applying edits.
func (s *Server) CreateSummit(edits ...func(*summits.Summit)) summits.Summit {
	s.t.Helper()
	summit := summits.Summit{
		ID: uuid.New(), Name: "Mönch", AltitudeM: 4110, Difficulty: new(api.DifficultyPD), Lat: 46.5586, Lng: 7.9972,
		Region: "Bernese Alps", TimeZone: "Europe/Zurich", RouteType: new(api.RouteTypeMountaineering), CountryCode: new("CH"),
	}
	for _, edit := range edits {
		edit(&summit)
	}
	require.NoError(s.t, s.DB.Create(&summit).Error)
	return summit
}

// NewPersonalSummitBody returns the least that POST /summits needs, for a peak near Lucerne.
func NewPersonalSummitBody(overrides ...JSON) JSON {
	return mergeJSON(JSON{"id": uuid.New(), "name": "Pilatus", "lat": 46.9789, "lng": 8.2525, "altitudeM": 2128}, overrides)
}

// CreatePersonalSummit adds a summit that belongs to the client.
func (c *Client) CreatePersonalSummit(overrides ...JSON) api.Summit {
	c.server.t.Helper()
	return Decode[api.Summit](c.Post("/summits", NewPersonalSummitBody(overrides...)), http.StatusCreated)
}

// NewGearItemBody returns a valid body for POST /gear: one harness of 600 g.
func NewGearItemBody(overrides ...JSON) JSON {
	return mergeJSON(JSON{
		"id": uuid.New(), "name": "Harness", "category": "protection", "weightG": 600, "quantity": 1, "condition": "good",
	}, overrides)
}

// CreateGearItems adds itemCount items, at most 1,000, and returns their ids.
func (c *Client) CreateGearItems(itemCount int) []uuid.UUID {
	c.server.t.Helper()
	itemIDs := api.MapSlice(make([]int, itemCount), func(int) uuid.UUID { return uuid.New() })
	bodies := api.MapSlice(itemIDs, func(id uuid.UUID) JSON { return NewGearItemBody(JSON{"id": id}) })
	c.Post("/gear/batch", JSON{"items": bodies}).RequireStatus(http.StatusNoContent)
	return itemIDs
}

// CreateGearItem adds an item to the client's inventory.
func (c *Client) CreateGearItem(overrides ...JSON) api.GearItem {
	c.server.t.Helper()
	return Decode[api.GearItem](c.Post("/gear", NewGearItemBody(overrides...)), http.StatusCreated)
}

// NewOutingBody returns a valid body for POST /outings: private, for 4, starting in 7 days,
// on a new summit unless overrides has a summitId.
func (s *Server) NewOutingBody(overrides ...JSON) JSON {
	s.t.Helper()
	body := mergeJSON(JSON{
		"id": uuid.New(), "startAt": s.Clock.Now().Add(7 * 24 * time.Hour),
		"meetingPoint": "Grindelwald station", "maxParticipants": 4, "visibility": "private",
	}, overrides)
	if body["summitId"] == nil {
		body["summitId"] = s.CreateSummit().ID
	}
	return body
}

// CreateOuting plans an outing that the client organizes.
func (c *Client) CreateOuting(overrides ...JSON) api.Outing {
	c.server.t.Helper()
	return Decode[api.Outing](c.Post("/outings", c.server.NewOutingBody(overrides...)), http.StatusCreated)
}

// AddParticipant makes client an accepted participant directly in the database.
func (s *Server) AddParticipant(outingID uuid.UUID, client *Client) {
	s.t.Helper()
	participation := outings.Participation{OutingID: outingID, UserID: client.ID, Status: api.ParticipationStatusAccepted}
	require.NoError(s.t, s.DB.Create(&participation).Error)
}
