package gear_test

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

func listOnChecklist(client *testkit.Client, outing api.Outing, item api.GearItem, packed bool) {
	path := "/outings/" + outing.ID.String() + "/gear/" + item.ID.String()
	client.Put(path, testkit.JSON{"quantity": 1, "packed": packed}).RequireStatus(http.StatusOK)
}

func completeOuting(server *testkit.Server, organizer *testkit.Client, outing api.Outing) {
	server.Clock.Set(outing.StartAt.Add(time.Hour))
	organizer.Post("/outings/"+outing.ID.String()+"/complete", nil).RequireStatus(http.StatusOK)
}

func listOutings(client *testkit.Client, query string) api.GearOutingPage {
	return testkit.Decode[api.GearOutingPage](client.Get("/gear/outings"+query), http.StatusOK)
}

func TestOutingsListOnlyOwnPackedItemsOfCompletedOutings(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	rope, outing := lena.CreateGearItem(), lena.CreateOuting()
	server.AddParticipant(outing.ID, jonas)
	listOnChecklist(lena, outing, rope, true)
	listOnChecklist(lena, outing, lena.CreateGearItem(), false)
	listOnChecklist(jonas, outing, jonas.CreateGearItem(), true)
	listOnChecklist(lena, lena.CreateOuting(), rope, true)

	completeOuting(server, lena, outing)

	outings := listOutings(lena, "").Items
	require.Len(t, outings, 1)
	assert.Equal(t, []uuid.UUID{rope.ID}, outings[0].PackedItemIds)
}

func TestOutingDaysAreOnTheSummitsClock(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	day := testkit.StartTime.UTC().Truncate(24*time.Hour).AddDate(0, 0, 5)
	outing := lena.CreateOuting(testkit.JSON{"startAt": day.Add(-30 * time.Minute)})
	listOnChecklist(lena, outing, lena.CreateGearItem(), true)

	completeOuting(server, lena, outing)

	stored := listOutings(lena, "").Items[0]
	assert.Equal(t, []time.Time{day, day}, []time.Time{stored.FirstDay.Time, stored.LastDay.Time})
}

func TestOutingPagesRunFromOldestToLatest(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	rope := lena.CreateGearItem()
	var expectedIDs []uuid.UUID
	for range 2 {
		outing := lena.CreateOuting(testkit.JSON{"startAt": server.Clock.Now().Add(24 * time.Hour)})
		listOnChecklist(lena, outing, rope, true)
		completeOuting(server, lena, outing)
		expectedIDs = append(expectedIDs, outing.ID)
	}

	first := listOutings(lena, "?limit=1")
	second := listOutings(lena, "?limit=1&cursor="+first.NextCursor.MustGet())

	assert.Equal(t, expectedIDs, []uuid.UUID{first.Items[0].ID, second.Items[0].ID})
}
