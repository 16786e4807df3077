package teamgear_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/app"
)

const changedEventType = "team_gear_changed"

// fixture is an outing of Lena, the organizer, and Jonas, who owns a rope that is not listed yet.
type fixture struct {
	server     *testkit.Server
	lena       *testkit.Client
	jonas      *testkit.Client
	outing     api.Outing
	rope       api.GearItem
	outingPath string
	teamPath   string
}

func newFixture(t *testing.T, options ...testkit.Option) fixture {
	f := fixture{server: testkit.NewServer(t, options...)}
	f.lena, f.jonas = f.server.SignUp(), f.server.SignUp(testkit.JSON{"displayName": "Jonas"})
	f.outing = f.lena.CreateOuting(testkit.JSON{"visibility": "open"})
	f.server.AddParticipant(f.outing.ID, f.jonas)
	f.rope = f.jonas.CreateGearItem(testkit.JSON{"name": "Rope", "weightG": 2400, "expiresOn": "2027-05-02"})
	f.outingPath = "/outings/" + f.outing.ID.String()
	f.teamPath = f.outingPath + "/team-gear"
	return f
}

func (f fixture) getEntryPath(item api.GearItem) string {
	return f.outingPath + "/gear/" + item.ID.String()
}

func (f fixture) shareItem(owner *testkit.Client, item api.GearItem, carrier *testkit.Client) {
	body := testkit.JSON{"quantity": 1, "packed": false, "isTeam": true, "carrierId": carrier.ID}
	owner.Put(f.getEntryPath(item), body).RequireStatus(http.StatusOK)
}

func (f fixture) getTeamGear() api.TeamGear {
	return testkit.Decode[api.TeamGear](f.lena.Get(f.teamPath), http.StatusOK)
}

func (f fixture) leaveOuting(client *testkit.Client) {
	path := f.outingPath + "/participations/" + client.ID.String()
	client.Patch(path, testkit.JSON{"status": "left"}).RequireStatus(http.StatusOK)
}

// openSocketAfterSharing returns Lena's socket once it has received the event of Jonas listing the rope.
func (f fixture) openSocketAfterSharing() *testkit.Socket {
	socket := f.lena.OpenSocket()
	f.shareItem(f.jonas, f.rope, f.jonas)
	testkit.ReadEvent[api.TeamGearChange](socket, changedEventType)
	return socket
}

func TestPartnerSeesTeamEntryWithOwnerCarrierAndExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.jonas, f.rope, f.lena)

	entries := f.getTeamGear().Entries

	require.Len(t, entries, 1)
	assert.Equal(t, f.jonas.ID, entries[0].OwnerID)
	assert.Equal(t, f.lena.ID, entries[0].CarrierID)
	assert.Equal(t, f.rope.ExpiresOn, entries[0].Item.ExpiresOn)
}

func TestPersonalEntryCountsInTotalsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	medication := f.jonas.CreateGearItem(testkit.JSON{"name": "Medication", "weightG": 30})
	f.jonas.Put(f.getEntryPath(medication), testkit.JSON{"quantity": 2, "packed": true}).RequireStatus(http.StatusOK)
	f.shareItem(f.jonas, f.rope, f.jonas)

	response := f.lena.Get(f.teamPath)

	assert.NotContains(t, string(response.Body), "Medication")
	assert.NotContains(t, string(response.Body), medication.ID.String())
	partner := api.PartyMember{ID: f.jonas.ID, DisplayName: "Jonas", Level: &f.jonas.Level, PhotoURL: f.jonas.PhotoURL}
	expected := api.TeamMember{User: partner, EntryCount: 2, PackedCount: 1, TotalWeightG: 2460}
	assert.Contains(t, testkit.Decode[api.TeamGear](response, http.StatusOK).Members, expected)
}

func TestUnacceptedRequesterCannotSeeTeamGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requester := f.server.SignUp()
	requester.Post(f.outingPath+"/participations", nil).RequireStatus(http.StatusCreated)

	requester.Get(f.teamPath).RequireStatus(http.StatusNotFound)
}

func TestFormerParticipantCannotSeeTeamGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.leaveOuting(f.jonas)

	f.jonas.Get(f.teamPath).RequireStatus(http.StatusNotFound)
}

func TestSuspendedCarrierIsHidden(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.lena, f.lena.CreateGearItem(), f.jonas)
	require.NoError(t, f.server.DB.Exec("UPDATE users SET suspended_at = ? WHERE id = ?", testkit.StartTime, f.jonas.ID).Error)

	response := f.lena.Get(f.teamPath)

	response.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(response.Body), f.jonas.ID.String())
}

func TestOwnerLeavingWithdrawsTheirGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.jonas, f.rope, f.lena)

	f.leaveOuting(f.jonas)

	assert.Empty(t, f.getTeamGear().Entries)
}

func TestOwnerLeavingNotifiesTheOrganizer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.jonas, f.rope, f.jonas)

	f.leaveOuting(f.jonas)

	assert.Contains(t, string(f.lena.Get("/notifications").Body), "Jonas is no longer bringing team gear to Mönch")
}

func TestLeavingWithoutTeamGearSendsNoGearNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.leaveOuting(f.jonas)

	assert.NotContains(t, string(f.lena.Get("/notifications").Body), "team gear")
}

func TestCarrierLeavingReturnsTheItemToItsOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.lena, f.lena.CreateGearItem(), f.jonas)

	f.leaveOuting(f.jonas)

	checklist := testkit.Decode[api.Checklist](f.lena.Get(f.outingPath+"/gear"), http.StatusOK)
	assert.True(t, checklist.Items[0].CarrierID.IsNull())
}

func TestFormerParticipantsItemDoesNotCountTheCompletedOuting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.jonas, f.rope, f.jonas)
	f.leaveOuting(f.jonas)

	f.server.Clock.Set(f.outing.StartAt.Add(time.Hour))
	f.lena.Post(f.outingPath+"/complete", nil).RequireStatus(http.StatusOK)

	assert.Zero(t, testkit.Decode[api.GearItem](f.jonas.Get("/gear/"+f.rope.ID.String()), http.StatusOK).CompletedOutingCount)
}

func TestChangeReachesPartnersSocket(t *testing.T) {
	t.Parallel()
	for name, makeChange := range map[string]func(fixture){
		"tick":        func(f fixture) { f.jonas.Patch(f.getEntryPath(f.rope), testkit.JSON{"packed": true}) },
		"item edit":   func(f fixture) { f.jonas.Patch("/gear/"+f.rope.ID.String(), testkit.JSON{"condition": "retire"}) },
		"item delete": func(f fixture) { f.jonas.Delete("/gear/" + f.rope.ID.String()) },
		"leave":       func(f fixture) { f.leaveOuting(f.jonas) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			socket := f.openSocketAfterSharing()

			makeChange(f)

			assert.Equal(t, f.outing.ID, testkit.ReadEvent[api.TeamGearChange](socket, changedEventType).OutingID)
		})
	}
}

func TestChangeIsNotSentToItsAuthorOrAnOutsider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	authorSocket, outsiderSocket := f.jonas.OpenSocket(), f.server.SignUp().OpenSocket()

	f.openSocketAfterSharing()

	assert.Empty(t, authorSocket.ReadPendingTypes())
	assert.Empty(t, outsiderSocket.ReadPendingTypes())
}

func TestChangeReachesPartnerWithoutRedis(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(_ *app.Config, dependencies *app.Dependencies) {
		closedClient := redis.NewClient(&redis.Options{Addr: dependencies.Redis.Options().Addr})
		require.NoError(t, closedClient.Close())
		dependencies.Redis = closedClient
	})
	socket := f.lena.OpenSocket()

	f.shareItem(f.jonas, f.rope, f.jonas)

	assert.Equal(t, f.outing.ID, testkit.ReadEvent[api.TeamGearChange](socket, changedEventType).OutingID)
}
