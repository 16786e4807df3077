package teamgear_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) putGuestEntry(caller *testkit.Client, body testkit.JSON) *testkit.Response {
	return caller.Put(f.outingPath+"/guest-gear/"+uuid.NewString(), body)
}

func (f fixture) removeGuest(guestID uuid.UUID) {
	f.lena.Delete(f.outingPath + "/guests/" + guestID.String()).RequireStatus(http.StatusOK)
}

func (f fixture) handRopeTo(carrierID uuid.UUID) api.ChecklistEntry {
	f.shareItem(f.jonas, f.rope, f.lena)
	return testkit.Decode[api.ChecklistEntry](f.jonas.Patch(f.getEntryPath(f.rope), testkit.JSON{"carrierId": carrierID}), http.StatusOK)
}

func TestGuestBringsTeamGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guestID := f.lena.AddGuest(f.outing.ID, "Sam")

	f.putGuestEntry(f.lena, testkit.NewGuestEntryBody(guestID, testkit.JSON{"carrierId": f.jonas.ID})).RequireStatus(http.StatusNoContent)

	team := f.getTeamGear()
	require.Len(t, team.Entries, 1)
	assert.Equal(t, []uuid.UUID{guestID, f.jonas.ID}, []uuid.UUID{team.Entries[0].OwnerID, team.Entries[0].CarrierID})
	assert.Equal(t, 3000, team.Members[2].TotalWeightG)
}

// addGuestEntry returns the path of the new entry.
func (f fixture) addGuestEntry(body testkit.JSON) string {
	path := f.outingPath + "/guest-gear/" + uuid.NewString()
	f.lena.Put(path, body).RequireStatus(http.StatusNoContent)
	return path
}

func TestGuestEntryKeepsTheOmittedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.addGuestEntry(testkit.NewGuestEntryBody(f.lena.AddGuest(f.outing.ID, "Sam"), testkit.JSON{"carrierId": f.jonas.ID, "packed": true}))
	expected := f.getTeamGear().Entries[0]
	expected.Item.WeightG = 2500

	f.lena.Patch(path, testkit.JSON{"weightG": 2500}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.getTeamGear().Entries[0])
}

func TestGuestEntryThatIsNotHandedOverFollowsItsGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.addGuestEntry(testkit.NewGuestEntryBody(f.lena.AddGuest(f.outing.ID, "Sam")))
	kimID := f.lena.AddGuest(f.outing.ID, "Kim")

	f.lena.Patch(path, testkit.JSON{"guestId": kimID}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, kimID, f.getTeamGear().Entries[0].CarrierID)
}

func TestUpdateDoesNotRestoreARemovedGuestEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.addGuestEntry(testkit.NewGuestEntryBody(f.lena.AddGuest(f.outing.ID, "Sam")))
	f.lena.Delete(path).RequireStatus(http.StatusNoContent)

	f.lena.Patch(path, testkit.JSON{"packed": true}).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheOrganizerUpdatesAGuestEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.addGuestEntry(testkit.NewGuestEntryBody(f.lena.AddGuest(f.outing.ID, "Sam")))

	f.jonas.Patch(path, testkit.JSON{"packed": true}).RequireStatus(http.StatusForbidden)
}

func TestGuestCarriesAPartnersGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guestID := f.lena.AddGuest(f.outing.ID, "Sam")

	entry := f.handRopeTo(guestID)

	assert.Equal(t, guestID, entry.CarrierID.MustGet())
	assert.Equal(t, guestID, f.getTeamGear().Entries[0].CarrierID)
}

func TestRemovedGuestReturnsWhatTheyCarry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guestID := f.lena.AddGuest(f.outing.ID, "Sam")
	f.handRopeTo(guestID)

	f.removeGuest(guestID)

	assert.Equal(t, f.jonas.ID, f.getTeamGear().Entries[0].CarrierID)
}

func TestLateHandoverToARemovedGuestResolvesToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guestID := f.lena.AddGuest(f.outing.ID, "Sam")
	f.removeGuest(guestID)

	assert.True(t, f.handRopeTo(guestID).CarrierID.IsNull())
}

func TestRemovedGuestsGearIsAnnouncedAsWithdrawn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guestID := f.lena.AddGuest(f.outing.ID, "Sam")
	f.putGuestEntry(f.lena, testkit.NewGuestEntryBody(guestID)).RequireStatus(http.StatusNoContent)

	f.removeGuest(guestID)

	assert.Equal(t, []string{"Rope: withdrawn"}, f.listNoticeDetails(f.jonas))
}

func TestGuestOfAnotherOutingIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guestID := f.lena.AddGuest(f.lena.CreateOuting().ID, "Sam")

	f.putGuestEntry(f.lena, testkit.NewGuestEntryBody(guestID)).RequireFieldError("guestId")
}

func TestParticipantCannotEditAGuestsGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putGuestEntry(f.jonas, testkit.NewGuestEntryBody(f.lena.AddGuest(f.outing.ID, "Sam"))).RequireStatus(http.StatusForbidden)
}
