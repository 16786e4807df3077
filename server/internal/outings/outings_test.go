package outings_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

func getOutingPath(outing api.Outing) string {
	return "/outings/" + outing.ID.String()
}

// listOutingIDs reads all outings one per page, so every list also exercises the cursor.
func listOutingIDs(client *testkit.Client, scope string) []uuid.UUID {
	var outingIDs []uuid.UUID
	query := url.Values{"scope": {scope}, "limit": {"1"}}
	for {
		page := testkit.Decode[api.OutingPage](client.Get("/outings?"+query.Encode()), http.StatusOK)
		for _, outing := range page.Items {
			outingIDs = append(outingIDs, outing.ID)
		}
		if page.NextCursor.IsNull() {
			return outingIDs
		}
		query.Set("cursor", page.NextCursor.MustGet())
	}
}

func TestOrganizerIsTheFirstParticipant(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	outing := lena.CreateOuting()

	assert.Equal(t, lena.ID, outing.Organizer.ID)
	assert.Equal(t, 1, outing.ParticipantCount)
	assert.Equal(t, api.ParticipationStatusAccepted, *outing.ParticipationStatus)
}

func TestActivityTypeDefaultsFromRouteType(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	hike := server.CreateSummit(func(summit *summits.Summit) { summit.RouteType = new(api.RouteTypeExposedHike) })

	assert.Equal(t, api.ActivityTypeAlpinism, lena.CreateOuting().ActivityType)
	assert.Equal(t, api.ActivityTypeHiking, lena.CreateOuting(testkit.JSON{"summitId": hike.ID}).ActivityType)
}

func TestCreateAndUpdateNameTheInvalidField(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	for field, value := range map[string]any{
		"startAt": testkit.StartTime, "endsOn": "2027-07-07", "maxParticipants": 21, "summitId": uuid.New(),
	} {
		lena.Post("/outings", server.NewOutingBody(testkit.JSON{field: value})).RequireFieldError(field)
		lena.Patch(getOutingPath(outing), testkit.JSON{field: value}).RequireFieldError(field)
	}
}

func TestRepeatedCreateSucceedsAfterTheStart(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	server.Clock.Set(outing.StartAt.Add(time.Hour))

	assert.Equal(t, outing, lena.CreateOuting(testkit.JSON{"id": outing.ID, "startAt": outing.StartAt}))
}

func TestStartedOutingCanBeEditedWithoutMovingItsStart(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	server.Clock.Set(outing.StartAt.Add(time.Hour))

	response := lena.Patch(getOutingPath(outing), testkit.JSON{"startAt": outing.StartAt, "notes": "Running late"})

	assert.Equal(t, "Running late", testkit.Decode[api.Outing](response, http.StatusOK).Notes)
}

func TestMaximumCannotGoBelowParticipantCount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	server.AddParticipant(outing.ID, server.SignUp())

	lena.Patch(getOutingPath(outing), testkit.JSON{"maxParticipants": 1}).RequireFieldError("maxParticipants")
}

func TestOutingIsUpcomingThroughItsLastDayInTheSummitsZone(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for _, scenario := range []struct {
		timeZone string
		endsOn   string
		endsAt   time.Time
	}{
		{"Europe/Zurich", "2027-07-18", time.Date(2027, 7, 18, 22, 0, 0, 0, time.UTC)},
		{"Pacific/Auckland", "2027-07-18", time.Date(2027, 7, 18, 12, 0, 0, 0, time.UTC)},
		// Daylight saving time skips this midnight.
		{"America/Santiago", "2027-09-04", time.Date(2027, 9, 5, 4, 0, 0, 0, time.UTC)},
	} {
		server.Clock.Reset()
		lena := server.SignUp()
		summit := server.CreateSummit(func(summit *summits.Summit) { summit.TimeZone = scenario.timeZone })
		expectedIDs := []uuid.UUID{lena.CreateOuting(testkit.JSON{"summitId": summit.ID, "endsOn": scenario.endsOn}).ID}

		server.Clock.Set(scenario.endsAt.Add(-time.Second))
		assert.Equal(t, expectedIDs, listOutingIDs(lena, "upcoming"), scenario.timeZone)
		server.Clock.Set(scenario.endsAt)
		assert.Equal(t, expectedIDs, listOutingIDs(lena, "past"), scenario.timeZone)
	}
}

func TestListsStartNearestToToday(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	later := lena.CreateOuting(testkit.JSON{"startAt": "2027-07-20T06:00:00Z"})
	sooner := lena.CreateOuting(testkit.JSON{"startAt": "2027-07-10T06:00:00Z"})

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, listOutingIDs(lena, "upcoming"))
	server.Clock.Advance(30 * 24 * time.Hour)
	assert.Equal(t, []uuid.UUID{later.ID, sooner.ID}, listOutingIDs(lena, "past"))
}

func TestCompleteRequiresTheStartToHavePassed(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	lena.Post(getOutingPath(outing)+"/complete", nil).RequireStatus(http.StatusConflict)

	server.Clock.Set(outing.StartAt.Add(time.Second))

	completed := testkit.Decode[api.Outing](lena.Post(getOutingPath(outing)+"/complete", nil), http.StatusOK)
	assert.Equal(t, api.OutingStatusCompleted, completed.Status)
}

func TestCancellationIsFinal(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	lena.Post(getOutingPath(outing)+"/cancel", nil).RequireStatus(http.StatusOK)
	server.Clock.Set(outing.StartAt.Add(time.Hour))

	lena.Post(getOutingPath(outing)+"/cancel", nil).RequireStatus(http.StatusOK)
	lena.Post(getOutingPath(outing)+"/complete", nil).RequireStatus(http.StatusConflict)
	lena.Patch(getOutingPath(outing), testkit.JSON{"notes": "Back on"}).RequireStatus(http.StatusConflict)
}

func TestPrivateOutingAnswersNotFoundToOutsiders(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	outing, outsider := server.SignUp().CreateOuting(), server.SignUp()

	outsider.Get(getOutingPath(outing)).RequireStatus(http.StatusNotFound)
	outsider.Patch(getOutingPath(outing), testkit.JSON{}).RequireStatus(http.StatusNotFound)
	outsider.Post(getOutingPath(outing)+"/cancel", nil).RequireStatus(http.StatusNotFound)
	outsider.Post("/outings", server.NewOutingBody(testkit.JSON{"id": outing.ID})).RequireStatus(http.StatusNotFound)
}

func TestOpenOutingHidesMeetingPointAndNotesFromOutsiders(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	outing := server.SignUp().CreateOuting(testkit.JSON{"visibility": "open", "notes": "Key under the mat"})

	visible := testkit.Decode[api.Outing](server.SignUp().Get(getOutingPath(outing)), http.StatusOK)

	outing.MeetingPoint, outing.Notes, outing.ParticipationStatus = "", "", nil
	assert.Equal(t, outing, visible)
}

func TestListOmitsOtherPeoplesOpenOutings(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.SignUp().CreateOuting(testkit.JSON{"visibility": "open"})

	assert.Empty(t, listOutingIDs(server.SignUp(), "upcoming"))
}

func TestParticipantCannotActAsOrganizer(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	outing, jonas := server.SignUp().CreateOuting(), server.SignUp()
	server.AddParticipant(outing.ID, jonas)

	jonas.Patch(getOutingPath(outing), testkit.JSON{}).RequireStatus(http.StatusForbidden)
	jonas.Post(getOutingPath(outing)+"/cancel", nil).RequireStatus(http.StatusForbidden)
}

func TestOutingOutlivesItsOrganizersAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	outing := lena.CreateOuting()
	server.AddParticipant(outing.ID, jonas)

	require.NoError(t, server.DB.Exec("DELETE FROM users WHERE id = ?", lena.ID).Error)

	assert.Nil(t, testkit.Decode[api.Outing](jonas.Get(getOutingPath(outing)), http.StatusOK).Organizer)
}
