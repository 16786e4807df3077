package participation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (p party) putGuest(caller *testkit.Client, guestID uuid.UUID, name string) *testkit.Response {
	return caller.Put(p.path+"/guests/"+guestID.String(), testkit.JSON{"name": name})
}

func TestGuestTakesASeat(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 2})

	p.lena.AddGuest(p.outing.ID, "Sam")

	assert.Equal(t, 2, p.getOuting(p.lena).ParticipantCount)
	assert.Equal(t, "Outing full", p.join(p.jonas).RequireError(http.StatusConflict).Message)
}

func TestRepeatedGuestRenamesAndTakesNoSecondSeat(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 2})
	guestID := p.lena.AddGuest(p.outing.ID, "Sam")

	outing := testkit.Decode[api.Outing](p.putGuest(p.lena, guestID, " Sam\nReid "), http.StatusOK)

	assert.Equal(t, &[]api.Guest{{ID: guestID, Name: "Sam Reid"}}, outing.Guests)
}

func TestConcurrentGuestsCannotOverfillAnOuting(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 3})

	statuses := testkit.CountStatuses(5, func(int) *testkit.Response { return p.putGuest(p.lena, uuid.New(), "Sam") })

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 3}, statuses)
}

func TestOutsiderSeesTheGuestCountWithoutNames(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.lena.AddGuest(p.outing.ID, "Sam")

	outing := p.getOuting(p.jonas)

	assert.Equal(t, new(1), outing.GuestCount)
	assert.Nil(t, outing.Guests)
}

func TestParticipantCannotAddAGuest(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.putGuest(p.jonas, uuid.New(), "Sam").RequireStatus(http.StatusForbidden)
}

func TestGuestCannotHaveAUsersID(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.putGuest(p.lena, p.jonas.ID, "Sam").RequireStatus(http.StatusNotFound)
}

func TestRemovingAGuestFreesTheSeatAndIsRepeatable(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	guestPath := p.path + "/guests/" + p.lena.AddGuest(p.outing.ID, "Sam").String()

	p.lena.Delete(guestPath).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, testkit.Decode[api.Outing](p.lena.Delete(guestPath), http.StatusOK).ParticipantCount)
}
