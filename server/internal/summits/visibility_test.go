package summits_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
)

func newBookingBody(guide *testkit.Client, summit api.Summit) testkit.JSON {
	return testkit.JSON{"id": uuid.New(), "guideId": guide.ID, "summitId": summit.ID, "date": "2027-08-01", "partySize": 1}
}

// assertVisible checks the reads of summit by id.
func assertVisible(t *testing.T, viewer *testkit.Client, summit api.Summit, isExpected bool) {
	t.Helper()
	for _, path := range []string{getPath(summit), getPath(summit) + "/outings"} {
		assert.Equal(t, isExpected, viewer.Get(path).Status == http.StatusOK, path)
	}
}

// assertListed checks the search and the map for summit, which is the server's only one.
func assertListed(t *testing.T, viewer *testkit.Client, summit api.Summit, isExpected bool) {
	t.Helper()
	for _, path := range []string{
		"/summits", "/summits?q=pila", "/summits?q=latus", "/summits?q=pilatos", "/summits?lat=47&lng=8.3",
		worldViewportPath, "/map/surroundings?lat=46.98&lng=8.25",
	} {
		assert.Equal(t, isExpected, strings.Contains(string(viewer.Get(path).Body), summit.ID.String()), path)
	}
	assert.Equal(t, isExpected, !testkit.Decode[api.CatalogCenter](viewer.Get("/map/center"), http.StatusOK).Center.IsNull(), "center")
}

func TestPersonalSummitVisibility(t *testing.T) {
	t.Parallel()
	type fixture struct {
		server *testkit.Server
		owner  *testkit.Client
		summit api.Summit
	}
	createOuting := func(f fixture, visibility string) api.Outing {
		return f.owner.CreateOuting(testkit.JSON{"summitId": f.summit.ID, "visibility": visibility})
	}
	createPost := func(f fixture) api.Post { return f.owner.CreatePost(testkit.JSON{"summitId": f.summit.ID}) }
	addPartner := func(f fixture) (*testkit.Client, api.Outing) {
		partner, outing := f.server.SignUp(), createOuting(f, "private")
		f.server.AddParticipant(outing.ID, partner)
		return partner, outing
	}
	createDraft := func(f fixture) (*testkit.Client, api.Booking) {
		guide := f.server.SignUpGuide()
		return guide, testkit.Decode[api.Booking](f.owner.Post("/bookings", newBookingBody(guide, f.summit)), http.StatusCreated)
	}

	for name, scenario := range map[string]struct {
		isVisible    bool
		createViewer func(f fixture) *testkit.Client
	}{
		"the owner":   {true, func(f fixture) *testkit.Client { return f.owner }},
		"a stranger":  {false, func(f fixture) *testkit.Client { return f.server.SignUp() }},
		"a moderator": {false, func(f fixture) *testkit.Client { return f.server.SignUpWithRole(api.RoleModerator) }},
		"a stranger to a private outing": {false, func(f fixture) *testkit.Client {
			addPartner(f)
			return f.server.SignUp()
		}},
		"a stranger to an open outing": {true, func(f fixture) *testkit.Client {
			createOuting(f, "open")
			return f.server.SignUp()
		}},
		"an accepted partner": {true, func(f fixture) *testkit.Client {
			partner, _ := addPartner(f)
			return partner
		}},
		"a partner who left": {false, func(f fixture) *testkit.Client {
			partner, outing := addPartner(f)
			partner.Patch("/outings/"+outing.ID.String()+"/participations/"+partner.ID.String(), testkit.JSON{"status": "left"}).RequireStatus(http.StatusOK)
			return partner
		}},
		"a reader of a post": {true, func(f fixture) *testkit.Client {
			createPost(f)
			return f.server.SignUp()
		}},
		"a reader of a deleted post": {false, func(f fixture) *testkit.Client {
			f.owner.Delete("/posts/" + createPost(f).ID.String()).RequireStatus(http.StatusNoContent)
			return f.server.SignUp()
		}},
		"a reader whom the author blocked": {false, func(f fixture) *testkit.Client {
			createPost(f)
			reader := f.server.SignUp()
			f.owner.BlockUser(reader.ID)
			return reader
		}},
		"the guide of a draft booking": {false, func(f fixture) *testkit.Client {
			guide, _ := createDraft(f)
			return guide
		}},
		"the guide of a requested booking": {true, func(f fixture) *testkit.Client {
			guide, draft := createDraft(f)
			f.owner.Post("/bookings/"+draft.ID.String()+"/authorize", testkit.JSON{"cardToken": fakes.CardApprove}).RequireStatus(http.StatusOK)
			return guide
		}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, owner, summit := startWithPersonalSummit(t)

			viewer := scenario.createViewer(fixture{server, owner, summit})

			assertVisible(t, viewer, summit, scenario.isVisible)
			assertListed(t, viewer, summit, viewer == owner)
		})
	}
}

func TestTheAssistantDescribesAPersonalSummitToItsOwnerOnly(t *testing.T) {
	t.Parallel()
	preloadGazetteer(t)
	server := testkit.NewServer(t, testkit.WithRealAssistant)
	owner, question := server.SignUp(), testkit.JSON{"text": "Tell me about Pilatus"}
	owner.CreatePost(testkit.JSON{"summitId": owner.CreatePersonalSummit().ID})

	assert.Contains(t, string(owner.Post("/assistant", question).Body), "2,128 m")
	assert.NotContains(t, string(server.SignUp().Post("/assistant", question).Body), "2,128 m")
}

func TestTheAssistantIgnoresAnAttachedPersonalSummitOfAnotherUser(t *testing.T) {
	t.Parallel()
	preloadGazetteer(t)
	server := testkit.NewServer(t, testkit.WithRealAssistant)
	owner := server.SignUp()
	summit := owner.CreatePersonalSummit()
	owner.CreateOuting(testkit.JSON{"summitId": summit.ID, "visibility": "open"})

	response := server.SignUp().Post("/assistant", testkit.JSON{"text": "How high is it?", "summitId": summit.ID})

	assert.Contains(t, string(response.Body), "Which summit do you mean?")
}
