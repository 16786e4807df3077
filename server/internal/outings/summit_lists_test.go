package outings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func getSummitOutings(client *testkit.Client, summitID uuid.UUID) api.SummitOutings {
	return testkit.Decode[api.SummitOutings](client.Get("/summits/"+summitID.String()+"/outings"), http.StatusOK)
}

// createStartedOuting plans an outing and moves the clock past its start.
func createStartedOuting(server *testkit.Server, organizer *testkit.Client, overrides ...testkit.JSON) api.Outing {
	outing := organizer.CreateOuting(overrides...)
	server.Clock.Set(outing.StartAt.Add(time.Hour))
	return outing
}

func completeOuting(organizer *testkit.Client, outing api.Outing) {
	organizer.Post(getOutingPath(outing)+"/complete", nil).RequireStatus(http.StatusOK)
}

func insertPost(t *testing.T, server *testkit.Server, author *testkit.Client, outing api.Outing) uuid.UUID {
	t.Helper()
	postID := uuid.New()
	require.NoError(t, server.DB.Exec(
		"INSERT INTO posts (id, author_id, summit_id, outing_id, caption, created_at) VALUES (?, ?, ?, ?, '', ?)",
		postID, author.ID, outing.SummitID, outing.ID, server.Clock.Now()).Error)
	return postID
}

func TestRecentOutingsAreTheLatestTwentyCompleted(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, summit := server.SignUp(), server.CreateSummit()
	var latest api.Outing
	for range 21 {
		latest = createStartedOuting(server, lena, testkit.JSON{"summitId": summit.ID, "visibility": "open"})
		completeOuting(lena, latest)
	}
	createStartedOuting(server, lena, testkit.JSON{"summitId": summit.ID, "visibility": "open"})

	recent := getSummitOutings(server.SignUp(), summit.ID).Recent

	require.Len(t, recent, 20)
	assert.Equal(t, &latest.ID, recent[0].OutingID)
}

func TestPrivateRecentOutingShowsOnlyToParticipants(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := createStartedOuting(server, lena)

	completeOuting(lena, outing)

	assert.Len(t, getSummitOutings(lena, outing.SummitID).Recent, 1)
	assert.Empty(t, getSummitOutings(server.SignUp(), outing.SummitID).Recent)
}

func TestRecentOutingIsDatedInTheSummitsZone(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := createStartedOuting(server, lena, testkit.JSON{"startAt": "2027-07-16T22:30:00Z"})

	completeOuting(lena, outing)

	assert.Equal(t, "2027-07-17", getSummitOutings(lena, outing.SummitID).Recent[0].Date.String())
}

func TestSharedPrivateOutingShowsOutsidersOnlyThePost(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	outing := createStartedOuting(server, lena)
	server.AddParticipant(outing.ID, jonas)
	postID := insertPost(t, server, jonas, outing)

	recent := getSummitOutings(server.SignUp(), outing.SummitID).Recent

	require.Len(t, recent, 1)
	assert.Equal(t, api.RecentOuting{Date: recent[0].Date, Climber: recent[0].Climber, PostID: &postID}, recent[0])
	assert.Equal(t, jonas.ID, recent[0].Climber.ID)
}

func TestHiddenPostSharesNoOuting(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := createStartedOuting(server, lena)
	insertPost(t, server, lena, outing)

	require.NoError(t, server.DB.Exec("UPDATE posts SET hidden_at = created_at").Error)

	assert.Empty(t, getSummitOutings(server.SignUp(), outing.SummitID).Recent)
}

func TestRecentOutingOutlivesItsOrganizersAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := createStartedOuting(server, lena, testkit.JSON{"visibility": "open"})
	completeOuting(lena, outing)

	require.NoError(t, server.DB.Exec("DELETE FROM users WHERE id = ?", lena.ID).Error)

	recent := getSummitOutings(server.SignUp(), outing.SummitID).Recent
	require.Len(t, recent, 1)
	assert.Nil(t, recent[0].Climber)
}

func TestSummitListsOpenOutingsThatHaveNotStarted(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, summit := server.SignUp(), server.CreateSummit()
	createStartedOuting(server, lena, testkit.JSON{"summitId": summit.ID, "visibility": "open"})
	lena.CreateOuting(testkit.JSON{"summitId": summit.ID, "visibility": "private"})
	expected := lena.CreateOuting(testkit.JSON{"summitId": summit.ID, "visibility": "open"})

	open := getSummitOutings(lena, summit.ID).Open

	require.Len(t, open, 1)
	assert.Equal(t, expected.ID, open[0].ID)
}
