package participation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func withdrawUser(t *testing.T, server *testkit.Server, client *testkit.Client) {
	t.Helper()
	require.NoError(t, server.App.DB.Transaction(func(tx *gorm.DB) error {
		return server.App.Outings.WithdrawUser(tx, client.ID)
	}))
}

func TestRequestIsShownOnlyToTheOrganizer(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.join(p.jonas).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Jonas"}, getNames(p.getOuting(p.lena).JoinRequests))
	assert.Empty(t, p.getOuting(p.jonas).JoinRequests)
}

func TestRequesterDoesNotSeeTheMeetingPoint(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.join(p.jonas).RequireStatus(http.StatusCreated)

	assert.Empty(t, p.getOuting(p.jonas).MeetingPoint)
}

func TestRequestMovesTheOutingFromOpenToUpcoming(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	require.Len(t, listOutings(p.jonas, "open"), 1)

	p.join(p.jonas).RequireStatus(http.StatusCreated)

	assert.Empty(t, listOutings(p.jonas, "open"))
	assert.Len(t, listOutings(p.jonas, "upcoming"), 1)
}

func TestAcceptedParticipantTakesASeatAfterTheOrganizer(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	p.setStatus(p.lena, p.jonas, "accepted").RequireStatus(http.StatusOK)

	outing := p.getOuting(p.jonas)
	assert.Equal(t, []string{"Lena", "Jonas"}, getNames(outing.Participants))
	assert.Equal(t, 2, outing.ParticipantCount)
}

func TestJoiningAFullOutingIsRefused(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 2})
	p.server.AddParticipant(p.outing.ID, p.jonas)

	refusal := p.join(p.server.SignUp()).RequireError(http.StatusConflict)

	assert.Equal(t, "Outing full", refusal.Message)
}

func TestRepeatedJoinKeepsTheSeatOfAFullOuting(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 2})
	p.server.AddParticipant(p.outing.ID, p.jonas)

	participation := testkit.Decode[api.Participation](p.join(p.jonas), http.StatusCreated)

	assert.Equal(t, api.ParticipationStatusAccepted, participation.Status)
}

func TestTenConcurrentAcceptsFillOneSeat(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 2})
	requesters := make([]*testkit.Client, 10)
	for index := range requesters {
		requesters[index] = p.server.SignUp()
		p.join(requesters[index]).RequireStatus(http.StatusCreated)
	}

	statusCounts := testkit.CountStatuses(len(requesters), func(index int) *testkit.Response {
		return p.setStatus(p.lena, requesters[index], "accepted")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, statusCounts)
	assert.Equal(t, 2, p.getOuting(p.lena).ParticipantCount)
}

func TestNobodyJoinsAfterTheStart(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	p.server.Clock.Set(p.outing.StartAt)

	assert.Equal(t, "outing_started", p.join(p.server.SignUp()).RequireError(http.StatusConflict).Code)
	assert.Equal(t, "outing_started", p.setStatus(p.lena, p.jonas, "accepted").RequireError(http.StatusConflict).Code)
}

func TestJoiningAPrivateOutingAnswersNotFound(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})

	p.join(p.jonas).RequireStatus(http.StatusNotFound)
}

func TestRequesterCannotAcceptThemselves(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	p.setStatus(p.jonas, p.jonas, "accepted").RequireStatus(http.StatusForbidden)
}

func TestOrganizerCannotAcceptAWithdrawnRequest(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)
	p.setStatus(p.jonas, p.jonas, "left").RequireStatus(http.StatusOK)

	p.setStatus(p.lena, p.jonas, "accepted").RequireStatus(http.StatusConflict)
}

func TestParticipantCannotMakeAnotherLeave(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.setStatus(p.server.SignUp(), p.jonas, "left").RequireStatus(http.StatusForbidden)
}

func TestOrganizerCannotLeave(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.setStatus(p.lena, p.lena, "left").RequireStatus(http.StatusConflict)
	p.setStatus(p.lena, p.lena, "declined").RequireStatus(http.StatusConflict)
}

func TestLeavingAPrivateOutingIsSafeToRepeat(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.setStatus(p.jonas, p.jonas, "left").RequireStatus(http.StatusOK)

	participation := testkit.Decode[api.Participation](p.setStatus(p.jonas, p.jonas, "left"), http.StatusOK)

	assert.Nil(t, participation.Outing)
}

func TestRemovedParticipantCannotAskAgain(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.setStatus(p.lena, p.jonas, "declined").RequireStatus(http.StatusOK)

	assert.Equal(t, "request_declined", p.join(p.jonas).RequireError(http.StatusConflict).Code)
}

func TestBlockedUserCannotAskToJoin(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.lena.Put("/blocks/"+p.jonas.ID.String(), nil).RequireStatus(http.StatusNoContent)

	p.join(p.jonas).RequireStatus(http.StatusForbidden)
	redeemCode(p.jonas, p.createCode()).RequireStatus(http.StatusForbidden)
	assert.Empty(t, listOutings(p.jonas, "open"))
}

func TestBlockHidesAnEarlierRequest(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	p.lena.Put("/blocks/"+p.jonas.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, p.getOuting(p.lena).JoinRequests)
}

func TestSuspendedOrganizerIsHiddenAndTakesNoRequests(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	require.NoError(t, p.server.DB.Exec("UPDATE users SET suspended_at = ? WHERE id = ?", testkit.StartTime, p.lena.ID).Error)

	assert.Nil(t, p.getOuting(p.jonas).Organizer)
	p.join(p.jonas).RequireStatus(http.StatusForbidden)
}

func TestSuspensionCancelsTheOrganizersFutureOutings(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.server.SuspendUser(p.lena)

	assert.Equal(t, api.OutingStatusCancelled, p.getOuting(p.jonas).Status)
}

func TestWithdrawnUserFreesTheirSeat(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	withdrawUser(t, p.server, p.jonas)

	assert.Equal(t, 1, p.getOuting(p.lena).ParticipantCount)
}

func TestWithdrawnOrganizersFutureOutingIsCancelled(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	withdrawUser(t, p.server, p.lena)

	assert.Equal(t, api.OutingStatusCancelled, p.getOuting(p.jonas).Status)
}

func TestWithdrawnOrganizersStartedOutingContinues(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.Clock.Set(p.outing.StartAt.Add(time.Hour))

	withdrawUser(t, p.server, p.lena)

	assert.Equal(t, api.OutingStatusPlanned, p.getOuting(p.jonas).Status)
}
