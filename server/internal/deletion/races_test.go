package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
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

func TestJoinRequestDuringDeletionIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, outing := server.SignUp(), server.SignUp().CreateOuting(testkit.JSON{"visibility": "open"})

	status := sendDuringDeletion(server, lena, func() *testkit.Response {
		return lena.Post("/outings/"+outing.ID.String()+"/participations", nil)
	})

	assert.Equal(t, http.StatusUnauthorized, status)
}
