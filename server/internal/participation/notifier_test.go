package participation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestRepeatedRequestNotifiesTheOrganizerOnce(t *testing.T) {
	t.Parallel()
	p := newParty(t)

	p.join(p.jonas).RequireStatus(http.StatusCreated)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Jonas asked to join Mönch"}, p.lena.GetMailSubjects())
}

func TestAnswerNotifiesTheRequester(t *testing.T) {
	t.Parallel()
	for _, status := range []string{"accepted", "declined"} {
		t.Run(status, func(t *testing.T) {
			t.Parallel()
			p := newParty(t)
			p.join(p.jonas).RequireStatus(http.StatusCreated)

			p.setStatus(p.lena, p.jonas, status).RequireStatus(http.StatusOK)

			assert.Equal(t, []string{"Lena " + status + " your request to join Mönch"}, p.jonas.GetMailSubjects())
		})
	}
}

func TestRemovalNotifiesTheParticipant(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.setStatus(p.lena, p.jonas, "declined").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Lena removed you from the Mönch outing"}, p.jonas.GetMailSubjects())
}

func TestLeavingNotifiesTheOrganizer(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.setStatus(p.jonas, p.jonas, "left").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Jonas left your Mönch outing"}, p.lena.GetMailSubjects())
}

func TestReschedulingStatesTheNewTimeInTheSummitsZone(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.lena.Patch(p.path, testkit.JSON{"startAt": "2027-07-17T02:30:00Z", "endsOn": "2027-07-18"}).RequireStatus(http.StatusOK)

	messages := p.jonas.GetMail()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Sat 17 Jul 2027, 04:30 local time, until Sun 18 Jul")
}

func TestNewMeetingPointNotifiesOnlyAcceptedParticipants(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)
	requester := p.server.SignUp()
	p.join(requester).RequireStatus(http.StatusCreated)

	p.lena.Patch(p.path, testkit.JSON{"meetingPoint": "Hut terrace"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Lena changed the meeting point for Mönch"}, p.jonas.GetMailSubjects())
	assert.Empty(t, requester.GetMail())
}

func TestEditingNotesRefreshesParticipants(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)
	socket := p.jonas.OpenSocket()

	p.lena.Patch(p.path, testkit.JSON{"notes": "Bring poles"}).RequireStatus(http.StatusOK)

	assert.Equal(t, p.outing.ID, testkit.ReadEvent[api.OutingChange](socket, "outing_changed").OutingID)
}

func TestEditListsEveryChangeWithItsNewValue(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.lena.Patch(p.path, testkit.JSON{
		"startAt": "2027-07-17T02:30:00Z", "meetingPoint": "Hut terrace", "activityType": "ice", "hasGlacier": true, "notes": "Bring\npoles",
	}).RequireStatus(http.StatusOK)

	notices := listNotifications(p.jonas)
	require.Len(t, notices, 1)
	assert.Equal(t, "Start: Sat 17 Jul 2027, 04:30 local time\nMeeting point: Hut terrace\nActivity: Ice\nGlacier: yes\nNotes: Bring poles", notices[0].Detail)
}

func TestRequesterLearnsOnlyThePublicChanges(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	p.lena.Patch(p.path, testkit.JSON{"routeName": "Nollen", "meetingPoint": "Hut terrace", "notes": "Bring poles"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Route: Nollen", listNotifications(p.jonas)[0].Detail)
}

func TestRepeatedEditNotifiesNobody(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"notes": "Bring poles"})
	p.server.AddParticipant(p.outing.ID, p.jonas)

	p.lena.Patch(p.path, testkit.JSON{"notes": "Bring poles"}).RequireStatus(http.StatusOK)

	assert.Empty(t, listNotifications(p.jonas))
}

func TestRequestThatIsOpenAtTheStartIsAnsweredOnce(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.join(p.jonas).RequireStatus(http.StatusCreated)

	p.server.Clock.Set(p.outing.StartAt)
	p.server.RunJobs()
	p.server.RunJobs()

	notices := listNotifications(p.jonas)
	require.Len(t, notices, 1)
	assert.Equal(t, "join_expired", notices[0].Kind)
	assert.Empty(t, p.getOuting(p.lena).JoinRequests)
}

func TestCompletionAsksPartnersForTheirDebrief(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.server.Clock.Set(p.outing.StartAt)

	p.lena.Post(p.path+"/complete", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Lena completed the Mönch outing. How did your gear do?"}, p.jonas.GetMailSubjects())
}

func TestCancellationNotifiesEveryParticipantButTheOrganizer(t *testing.T) {
	t.Parallel()
	p := newParty(t)
	aiko := p.server.SignUp()
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.server.AddParticipant(p.outing.ID, aiko)

	p.lena.Post(p.path+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Lena cancelled the Mönch outing"}, p.jonas.GetMailSubjects())
	assert.Equal(t, []string{"Lena cancelled the Mönch outing"}, aiko.GetMailSubjects())
	assert.Empty(t, p.lena.GetMail())
}
