package summits_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/geocode"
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
	_, err := geocode.SearchPlaces("")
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

	climber.Post("/summits", newSummitBody(nil)).RequireStatus(http.StatusForbidden)
	climber.Patch(path, testkit.JSON{"name": "Mine"}).RequireStatus(http.StatusForbidden)
	climber.Delete(path).RequireStatus(http.StatusForbidden)
	climber.Get("/summits?isArchived=true").RequireStatus(http.StatusForbidden)
	climber.Get("/map/surroundings?lat=46&lng=8").RequireStatus(http.StatusForbidden)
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

func TestNearbySummitsAreWithin200Meters(t *testing.T) {
	t.Parallel()
	preloadGazetteer(t)
	server := testkit.NewServer(t)
	server.CreateSummit(withName("193 m east"), withPosition(46, 7.7525))
	server.CreateSummit(withName("211 m north"), withPosition(46.0019, 7.75))

	response := server.SignUpWithRole(api.RoleModerator).Get("/map/surroundings?lat=46&lng=7.75")

	nearby := testkit.Decode[api.NearbyPlaceAndSummits](response, http.StatusOK)
	require.Len(t, nearby.Summits, 1)
	assert.Equal(t, "193 m east", nearby.Summits[0].Name)
	assert.Equal(t, "Zermatt", nearby.NearestPlace.Name)
}
