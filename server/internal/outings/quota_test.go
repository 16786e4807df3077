package outings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
)

func TestOrganizerHasAtMost100UpcomingOutings(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, summitID := server.SignUp(), server.CreateSummit().ID

	statuses := testkit.CountStatuses(101, func(int) *testkit.Response {
		return lena.Post("/outings", server.NewOutingBody(testkit.JSON{"id": uuid.New(), "summitId": summitID}))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 100, http.StatusConflict: 1}, statuses)
}
