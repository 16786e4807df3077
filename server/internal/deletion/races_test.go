package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// sendDuringDeletion returns the status of a request that was authenticated before client's deletion committed.
func sendDuringDeletion(server *testkit.Server, client *testkit.Client, send func() *testkit.Response) int {
	// The deletion stops here, after it has locked the user and ended their outings.
	unlock := server.LockTable("jobs")
	deleted := make(chan struct{})
	go func() {
		defer close(deleted)
		client.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password})
	}()
	server.WaitForBlockedQueries(1)
	status := make(chan int)
	go func() { status <- send().Status }()
	server.WaitForBlockedQueries(2)
	unlock()
	<-deleted
	return <-status
}

func TestOutingCreatedDuringDeletionIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, body := server.SignUp(), server.NewOutingBody()

	status := sendDuringDeletion(server, lena, func() *testkit.Response { return lena.Post("/outings", body) })

	assert.Equal(t, http.StatusUnauthorized, status)
}

// startOuting returns an outing of organizer that has begun, which a deletion does not cancel.
func startOuting(server *testkit.Server, organizer *testkit.Client) api.Outing {
	outing := organizer.CreateOuting(testkit.JSON{"startAt": server.Clock.Now().Add(time.Minute)})
	server.Clock.Advance(time.Minute)
	return outing
}

func TestJoinRequestDuringDeletionIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	path := "/outings/" + server.SignUp().CreateOuting(testkit.JSON{"visibility": "open"}).ID.String() + "/participations"

	status := sendDuringDeletion(server, lena, func() *testkit.Response { return lena.Post(path, nil) })

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestAlarmSetDuringDeletionIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	path := "/outings/" + startOuting(server, lena).ID.String() + "/safety-plan"
	body := testkit.JSON{"contactName": "Sam", "contactEmail": "sam@example.com", "alarmAt": server.Clock.Now().Add(time.Hour)}

	status := sendDuringDeletion(server, lena, func() *testkit.Response { return lena.Put(path, body) })

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestListSharedDuringDeletionIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	path := "/outings/" + lena.CreateOuting().ID.String() + "/shared-lists/checklist"
	body := testkit.JSON{"title": "Gear", "subtitle": "", "total": "", "summary": "", "rows": []testkit.JSON{}}

	status := sendDuringDeletion(server, lena, func() *testkit.Response { return lena.Put(path, body) })

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestGuideCannotBeBookedDuringTheirDeletion(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, guide := server.SignUp(), server.SignUpGuide()
	body := testkit.JSON{"id": uuid.New(), "guideId": guide.ID, "summitId": server.CreateSummit().ID, "date": "2027-07-17", "partySize": 1}

	status := sendDuringDeletion(server, guide, func() *testkit.Response { return lena.Post("/bookings", body) })

	assert.Equal(t, http.StatusNotFound, status)
}

func TestPartnerCannotBeInvitedDuringTheirDeletion(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	server.AddParticipant(startOuting(server, lena).ID, jonas)
	server.Clock.Advance(3 * 24 * time.Hour)
	path := "/outings/" + lena.CreateOuting().ID.String() + "/participations/" + jonas.ID.String()

	status := sendDuringDeletion(server, jonas, func() *testkit.Response { return lena.Patch(path, testkit.JSON{"status": "invited"}) })

	assert.Equal(t, http.StatusForbidden, status)
}
