package participation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// newPartyWithHistory returns a private outing whose organizer has been out with Jonas.
func newPartyWithHistory(t *testing.T, overrides ...testkit.JSON) party {
	p := newParty(t, append([]testkit.JSON{{"visibility": "private"}}, overrides...)...)
	pastOuting := p.lena.CreateOuting(testkit.JSON{"startAt": p.server.Clock.Now().Add(time.Minute)})
	p.server.AddParticipant(pastOuting.ID, p.jonas)
	p.server.Clock.Advance(time.Minute)
	return p
}

func listPartnerNames(client *testkit.Client) []string {
	return getNames(testkit.Decode[api.PartnerList](client.Get("/me/partners"), http.StatusOK).Items)
}

func TestPastPartnersExcludeThoseOfFutureOutings(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t)
	p.server.AddParticipant(p.outing.ID, p.server.SignUp())

	assert.Equal(t, []string{"Jonas"}, listPartnerNames(p.lena))
}

func TestInviteeJoinsWithoutARequest(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t)
	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusOK)

	participation := testkit.Decode[api.Participation](p.join(p.jonas), http.StatusCreated)

	assert.Equal(t, api.ParticipationStatusAccepted, participation.Status)
	assert.Equal(t, "Jonas joined your Mönch outing", listNotifications(p.lena)[0].Text)
}

func TestRepeatedInvitationNotifiesOnce(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t)

	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusOK)
	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusOK)

	notices := listNotifications(p.jonas)
	require.Len(t, notices, 1)
	assert.Equal(t, "Lena invited you to the Mönch outing", notices[0].Text)
}

func TestInviteeSeesNoMeetingPoint(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t, testkit.JSON{"meetingPoint": "Hut terrace"})

	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusOK)

	assert.Empty(t, p.getOuting(p.jonas).MeetingPoint)
}

func TestInviteeCannotJoinAFullOuting(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t, testkit.JSON{"maxParticipants": 2})
	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusOK)
	p.lena.AddGuest(p.outing.ID, "Sam")

	p.join(p.jonas).RequireStatus(http.StatusConflict)
}

func TestWithdrawnInvitationHidesAPrivateOuting(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t)
	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusOK)

	p.setStatus(p.lena, p.jonas, "declined").RequireStatus(http.StatusOK)

	p.join(p.jonas).RequireStatus(http.StatusNotFound)
}

func TestStrangerCannotBeInvitedByName(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusForbidden)
}

func TestBlockPreventsAnInvitation(t *testing.T) {
	t.Parallel()
	p := newPartyWithHistory(t)

	p.jonas.BlockUser(p.lena.ID)

	assert.Empty(t, listPartnerNames(p.lena))
	p.setStatus(p.lena, p.jonas, "invited").RequireStatus(http.StatusForbidden)
}

func TestRemovedParticipantIsNotToldOfADeclinedRequest(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.setStatus(p.lena, p.jonas, "declined").RequireStatus(http.StatusOK)

	assert.Equal(t, new(true), p.getOuting(p.jonas).WasRemoved)
	assert.Contains(t, p.join(p.jonas).RequireError(http.StatusConflict).Message, "removed you")
}
