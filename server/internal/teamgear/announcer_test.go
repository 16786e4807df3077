package teamgear_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// listNoticeDetails runs the recurring work, and returns the details of client's team gear notices, newest first.
func (f fixture) listNoticeDetails(client *testkit.Client) []string {
	f.server.RunJobs()
	var details []string
	for _, notice := range testkit.Decode[api.NotificationPage](client.Get("/notifications"), http.StatusOK).Items {
		if notice.Category == api.NotificationCategoryTeamGear {
			details = append(details, notice.Detail)
		}
	}
	return details
}

// shareNewItem lists an item of Jonas that has gearType and no warning.
func (f fixture) shareNewItem(gearType string, carrier *testkit.Client) api.GearItem {
	item := f.jonas.CreateGearItem(testkit.JSON{"name": "Jonas's own", "gearType": gearType})
	f.shareItem(f.jonas, item, carrier)
	return item
}

func (f fixture) addParticipant() *testkit.Client {
	client := f.server.SignUp()
	f.server.AddParticipant(f.outing.ID, client)
	return client
}

func TestHandoverNotifiesOnlyTheNewCarrierOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	aiko := f.addParticipant()

	f.shareNewItem("rope", f.lena)

	assert.Empty(t, f.listNoticeDetails(aiko))
	assert.Empty(t, f.listNoticeDetails(f.jonas))
	assert.Equal(t, []string{"Rope: you carry it"}, f.listNoticeDetails(f.lena))
}

func TestWithdrawalNotifiesEveryPartner(t *testing.T) {
	t.Parallel()
	for name, withdraw := range map[string]func(fixture, api.GearItem){
		"entry removed": func(f fixture, rope api.GearItem) { f.jonas.Delete(f.getEntryPath(rope)) },
		"made personal": func(f fixture, rope api.GearItem) { f.jonas.Patch(f.getEntryPath(rope), testkit.JSON{"isTeam": false}) },
		"item deleted":  func(f fixture, rope api.GearItem) { f.jonas.Delete("/gear/" + rope.ID.String()) },
		"owner left":    func(f fixture, _ api.GearItem) { f.leaveOuting(f.jonas) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			aiko := f.addParticipant()

			withdraw(f, f.shareNewItem("rope", f.jonas))

			assert.Equal(t, []string{"Rope: withdrawn"}, f.listNoticeDetails(f.lena))
			assert.Equal(t, []string{"Rope: withdrawn"}, f.listNoticeDetails(aiko))
		})
	}
}

func TestChangesMergeIntoOneNotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rope, screw := f.shareNewItem("rope", f.jonas), f.shareNewItem("ice-screw", f.jonas)
	f.server.RunJobs()

	f.jonas.Patch("/gear/"+rope.ID.String(), testkit.JSON{"condition": "retire"}).RequireStatus(http.StatusOK)
	f.jonas.Delete(f.getEntryPath(screw)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Ice screw: withdrawn\nRope: marked retire"}, f.listNoticeDetails(f.lena))
}

func TestUndoneRemovalNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rope := f.shareNewItem("rope", f.jonas)

	f.jonas.Delete(f.getEntryPath(rope)).RequireStatus(http.StatusNoContent)
	f.shareItem(f.jonas, rope, f.jonas)

	assert.Empty(t, f.listNoticeDetails(f.lena))
}

func TestLaterDateAnnouncesGearThatExpiresBeforeItToEveryone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rope := f.jonas.CreateGearItem(testkit.JSON{"gearType": "rope", "expiresOn": "2030-01-01"})
	f.shareItem(f.jonas, rope, f.jonas)
	f.server.RunJobs()

	f.lena.Patch(f.outingPath, testkit.JSON{"startAt": "2030-02-01T05:00:00Z"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Rope: expires before the outing ends"}, f.listNoticeDetails(f.lena))
	assert.Equal(t, []string{"Rope: expires before the outing ends"}, f.listNoticeDetails(f.jonas))
}

func TestOwnerLearnsThatTheCarrierLeft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	aiko := f.addParticipant()
	f.shareNewItem("rope", aiko)
	f.server.RunJobs()

	f.leaveOuting(aiko)

	assert.Equal(t, []string{"Rope: its carrier has left, so whoever brings it carries it"}, f.listNoticeDetails(f.jonas))
}

func TestPersonalGearIsNeverAnnounced(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.jonas.Put(f.getEntryPath(f.rope), testkit.JSON{"quantity": 1, "packed": false}).RequireStatus(http.StatusOK)

	f.jonas.Patch("/gear/"+f.rope.ID.String(), testkit.JSON{"condition": "retire"}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listNoticeDetails(f.lena))
}
