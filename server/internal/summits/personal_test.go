package summits_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

const worldViewportPath = "/map/summits?west=-180&south=-90&east=180&north=90"

func getPath(summit api.Summit) string {
	return "/summits/" + summit.ID.String()
}

func getOuting(client *testkit.Client, outingID uuid.UUID) api.Outing {
	return testkit.Decode[api.Outing](client.Get("/outings/"+outingID.String()), http.StatusOK)
}

// startWithPersonalSummit returns a new server, and a climber's personal summit named Pilatus.
func startWithPersonalSummit(t *testing.T) (*testkit.Server, *testkit.Client, api.Summit) {
	t.Helper()
	preloadGazetteer(t)
	server := testkit.NewServer(t)
	owner := server.SignUp()
	return server, owner, owner.CreatePersonalSummit()
}

func purgeAccount(server *testkit.Server, client *testkit.Client) {
	client.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password}).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(8 * 24 * time.Hour)
	server.RunJobs()
}

func TestRegionCountryAndTimeZoneFollowFromThePosition(t *testing.T) {
	t.Parallel()
	_, _, summit := startWithPersonalSummit(t)

	assert.True(t, strings.HasSuffix(summit.Region, ", Switzerland"), summit.Region)
	assert.Equal(t, new("CH"), summit.CountryCode)
	assert.Equal(t, "Europe/Zurich", summit.TimeZone)
}

func TestAMovedPersonalSummitTakesItsNewLocation(t *testing.T) {
	t.Parallel()
	_, owner, summit := startWithPersonalSummit(t)

	moved := testkit.Decode[api.Summit](owner.Patch(getPath(summit), testkit.JSON{"lat": 56.7969, "lng": -5.0036}), http.StatusOK)

	assert.Equal(t, []any{"Scotland, United Kingdom", new("GB"), "Europe/London"}, []any{moved.Region, moved.CountryCode, moved.TimeZone})
}

func TestAModeratorCanAddAPersonalSummit(t *testing.T) {
	t.Parallel()
	preloadGazetteer(t)
	moderator := testkit.NewServer(t).SignUpWithRole(api.RoleModerator)

	moderator.CreatePersonalSummit(testkit.JSON{"isPersonal": true})

	assert.Equal(t, []string{"Pilatus"}, listNames(moderator.Get("/me/summits")))
}

func TestARepeatedCreateReturnsThePersonalSummitToItsOwnerOnly(t *testing.T) {
	t.Parallel()
	server, owner, summit := startWithPersonalSummit(t)
	body := testkit.NewPersonalSummitBody(testkit.JSON{"id": summit.ID, "name": "Other"})

	assert.Equal(t, summit, testkit.Decode[api.Summit](owner.Post("/summits", body), http.StatusCreated))
	server.SignUp().Post("/summits", body).RequireStatus(http.StatusNotFound)
}

func TestALateCreateDoesNotReviveADeletedSummit(t *testing.T) {
	t.Parallel()
	_, owner, summit := startWithPersonalSummit(t)
	owner.Delete(getPath(summit)).RequireStatus(http.StatusOK)

	owner.Post("/summits", testkit.NewPersonalSummitBody(testkit.JSON{"id": summit.ID})).RequireStatus(http.StatusNotFound)
}

func TestConcurrentCreatesStopAtTheLimit(t *testing.T) {
	t.Parallel()
	server, owner, _ := startWithPersonalSummit(t)
	for range api.MaxPersonalSummitCount - 2 {
		server.CreateSummit(func(summit *summits.Summit) { summit.IsPersonal, summit.CreatedBy = true, &owner.ID })
	}

	statuses := testkit.CountStatuses(3, func(int) *testkit.Response { return owner.Post("/summits", testkit.NewPersonalSummitBody()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 2}, statuses)
}

func TestARemovedSummitStaysOnItsOuting(t *testing.T) {
	t.Parallel()
	_, owner, summit := startWithPersonalSummit(t)
	outing := owner.CreateOuting(testkit.JSON{"summitId": summit.ID})

	owner.Delete(getPath(summit)).RequireStatus(http.StatusOK)

	assert.Empty(t, listNames(owner.Get("/me/summits")))
	assert.Equal(t, "Pilatus", getOuting(owner, outing.ID).Summit.Name)
}

func TestAPartnerCannotChangeAPersonalSummit(t *testing.T) {
	t.Parallel()
	server, owner, summit := startWithPersonalSummit(t)
	partner := server.SignUp()
	server.AddParticipant(owner.CreateOuting(testkit.JSON{"summitId": summit.ID}).ID, partner)

	partner.Patch(getPath(summit), testkit.JSON{"name": "Mine"}).RequireStatus(http.StatusForbidden)
	partner.Delete(getPath(summit)).RequireStatus(http.StatusForbidden)
}

func TestAStrangersDeleteLeavesAPersonalSummit(t *testing.T) {
	t.Parallel()
	server, owner, summit := startWithPersonalSummit(t)

	server.SignUp().Delete(getPath(summit)).RequireStatus(http.StatusOK)

	owner.Get(getPath(summit)).RequireStatus(http.StatusOK)
}

func TestAStrangerCannotReferToAPersonalSummit(t *testing.T) {
	t.Parallel()
	server, _, summit := startWithPersonalSummit(t)
	stranger, reference := server.SignUp(), testkit.JSON{"summitId": summit.ID}

	stranger.Post("/outings", server.NewOutingBody(reference)).RequireFieldError("summitId")
	stranger.Patch("/outings/"+stranger.CreateOuting().ID.String(), reference).RequireFieldError("summitId")
	stranger.Post("/posts", stranger.NewPostBody(reference)).RequireFieldError("summitId")
	stranger.Post("/bookings", newBookingBody(server.SignUpGuide(), summit)).RequireFieldError("summitId")
}

func TestThePurgeDeletesAnUnsharedPersonalSummit(t *testing.T) {
	t.Parallel()
	server, owner, summit := startWithPersonalSummit(t)
	owner.CreateOuting(testkit.JSON{"summitId": summit.ID})
	owner.CreatePost(testkit.JSON{"summitId": summit.ID})

	purgeAccount(server, owner)

	_, err := summits.Find(server.DB, summit.ID)
	assert.ErrorIs(t, err, summits.ErrNotFound)
}

func TestAfterThePurgeOnlyAPartnerSeesASharedPersonalSummit(t *testing.T) {
	t.Parallel()
	server, owner, summit := startWithPersonalSummit(t)
	partner := server.SignUp()
	server.AddParticipant(owner.CreateOuting(testkit.JSON{"summitId": summit.ID}).ID, partner)

	purgeAccount(server, owner)

	partner.Get(getPath(summit)).RequireStatus(http.StatusOK)
	server.SignUp().Get(getPath(summit)).RequireStatus(http.StatusNotFound)
}

func TestEveryTableThatRefersToASummitIsMergedAndPurged(t *testing.T) {
	t.Parallel()
	var tables []string
	err := testkit.NewServer(t).DB.Raw("SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'summits'::regclass").Scan(&tables).Error
	require.NoError(t, err)

	slices.Sort(tables)
	assert.Equal(t, []string{"bookings", "outings", "posts", "removed_summits", "summit_search_keys"}, tables, "add a new table to referringTables and isVisible")
}
