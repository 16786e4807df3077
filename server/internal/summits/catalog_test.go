package summits_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/geocode"
	"firnline/internal/summits"
)

func newSummitBody(overrides testkit.JSON) testkit.JSON {
	body := testkit.JSON{
		"id": uuid.New(), "name": "Denali", "altitudeM": 6190, "difficulty": "AD", "lat": 63.0695, "lng": -151.0074,
		"region": "Alaska Range", "routeType": "mountaineering", "timeZone": "America/Anchorage",
	}
	maps.Copy(body, overrides)
	return body
}

// preloadGazetteer keeps the race detector's slow load outside a request's timeout.
func preloadGazetteer(t *testing.T) {
	t.Helper()
	_, err := geocode.Locate(geocode.Position{})
	require.NoError(t, err)
}

func TestCreateDefaultsTheTimeZoneToThatOfTheNearestPlace(t *testing.T) {
	t.Parallel()
	preloadGazetteer(t)
	moderator := testkit.NewServer(t).SignUpWithRole(api.RoleModerator)

	summit := testkit.Decode[api.Summit](moderator.Post("/summits", newSummitBody(testkit.JSON{"timeZone": ""})), http.StatusCreated)

	assert.Equal(t, "America/Anchorage", summit.TimeZone)
}

func TestRepeatedCreateStoresOneSummit(t *testing.T) {
	t.Parallel()
	moderator := testkit.NewServer(t).SignUpWithRole(api.RoleModerator)
	body := newSummitBody(nil)

	moderator.Post("/summits", body).RequireStatus(http.StatusCreated)
	moderator.Post("/summits", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Denali"}, listNames(moderator.Get("/summits")))
}

func TestCreateAndUpdateRefuseInvalidFields(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	moderator := server.SignUpWithRole(api.RoleModerator)
	path := "/summits/" + server.CreateSummit().ID.String()

	for field, value := range (testkit.JSON{"name": " ", "altitudeM": 9001, "lat": 91, "difficulty": "XX", "timeZone": "Alps/Zermatt"}) {
		moderator.Post("/summits", newSummitBody(testkit.JSON{field: value})).RequireFieldError(field)
		moderator.Patch(path, testkit.JSON{field: value}).RequireFieldError(field)
	}
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	expected := server.CreateSummit().ToAPI()
	expected.Name = "Moench"

	response := server.SignUpWithRole(api.RoleModerator).Patch("/summits/"+expected.ID.String(), testkit.JSON{"name": " Moench "})

	assert.Equal(t, expected, testkit.Decode[api.Summit](response, http.StatusOK))
}

func TestOnlyAModeratorEditsTheCatalog(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	path := "/summits/" + server.CreateSummit().ID.String()

	climber.Post("/summits", newSummitBody(testkit.JSON{"isPersonal": false})).RequireStatus(http.StatusForbidden)
	climber.Patch(path, testkit.JSON{"name": "Mine"}).RequireStatus(http.StatusForbidden)
	climber.Delete(path).RequireStatus(http.StatusForbidden)
	climber.Get("/summits?isArchived=true").RequireStatus(http.StatusForbidden)
}

func TestDeleteRemovesAnUnusedSummitAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	moderator := server.SignUpWithRole(api.RoleModerator)
	path := "/summits/" + server.CreateSummit().ID.String()

	for range 2 {
		assert.False(t, testkit.Decode[api.SummitRemoval](moderator.Delete(path), http.StatusOK).IsArchived)
	}
	moderator.Get(path).RequireStatus(http.StatusNotFound)
}

func TestDeleteArchivesASummitInUse(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	moderator := server.SignUpWithRole(api.RoleModerator)
	path := "/summits/" + moderator.CreateOuting().SummitID.String()

	assert.True(t, testkit.Decode[api.SummitRemoval](moderator.Delete(path), http.StatusOK).IsArchived)

	assert.Equal(t, new(true), testkit.Decode[api.Summit](moderator.Get(path), http.StatusOK).IsArchived)
	assert.Empty(t, listNames(moderator.Get("/summits")))
	assert.Equal(t, []string{"Mönch"}, listNames(moderator.Get("/summits?isArchived=true")))
}

func TestUpdateRestoresAnArchivedSummit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	moderator := server.SignUpWithRole(api.RoleModerator)

	moderator.Patch("/summits/"+server.CreateSummit(archiveSummit).ID.String(), testkit.JSON{"isArchived": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Mönch"}, listNames(moderator.Get("/summits")))
}

func TestNearbySummitsAreWithin2KilometersNearestFirst(t *testing.T) {
	t.Parallel()
	preloadGazetteer(t)
	server := testkit.NewServer(t)
	server.CreateSummit(withName("1,930 m east"), withPosition(46, 7.775))
	server.CreateSummit(withName("211 m north"), withPosition(46.0019, 7.75))
	server.CreateSummit(withName("2,110 m north"), withPosition(46.019, 7.75))

	nearby := testkit.Decode[api.NearbyPlaceAndSummits](server.SignUp().Get("/map/surroundings?lat=46&lng=7.75"), http.StatusOK)

	assert.Equal(t, []string{"211 m north", "1,930 m east"}, api.MapSlice(nearby.Summits, func(summit api.Summit) string { return summit.Name }))
	assert.Equal(t, "Zermatt", nearby.NearestPlace.Name)
}

func TestUpdateClearsTheGrade(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.SignUpWithRole(api.RoleModerator).Patch("/summits/"+server.CreateSummit().ID.String(), testkit.JSON{"difficulty": nil})

	assert.True(t, testkit.Decode[api.Summit](response, http.StatusOK).Difficulty.IsNull())
}

func TestANewTimeZoneKeepsAPlannedOutingAtItsLocalTime(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting(testkit.JSON{"startAt": "2028-07-15T04:30:00+02:00"})

	server.SignUpWithRole(api.RoleModerator).Patch("/summits/"+outing.SummitID.String(), testkit.JSON{"timeZone": "Asia/Kathmandu"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "2028-07-14T22:45:00Z", getOuting(lena, outing.ID).StartAt.Format(time.RFC3339))
}

func TestANewTimeZoneLeavesACancelledOutingUnchanged(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	lena.Post("/outings/"+outing.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	server.SignUpWithRole(api.RoleModerator).Patch("/summits/"+outing.SummitID.String(), testkit.JSON{"timeZone": "Asia/Kathmandu"}).RequireStatus(http.StatusOK)

	assert.Equal(t, outing.StartAt, getOuting(lena, outing.ID).StartAt)
}

func TestHikesOnlyLeavesOutMountaineeringAndUnknownRoutes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Hike"), func(summit *summits.Summit) { summit.RouteType = new(api.RouteTypeExposedHike) })
	server.CreateSummit(withName("Unknown"), func(summit *summits.Summit) { summit.RouteType = nil })
	server.CreateSummit(withName("Glacier"))

	assert.Equal(t, []string{"Hike"}, listNames(server.SignUp().Get(worldViewportPath+"&isHikeOnly=true")))
}
