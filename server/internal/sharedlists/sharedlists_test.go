package sharedlists_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func startServer(t *testing.T) (server *testkit.Server, sharer *testkit.Client, pathPrefix string) {
	t.Helper()
	server = testkit.NewServer(t)
	sharer = server.SignUp()
	return server, sharer, "/outings/" + sharer.CreateOuting().ID.String() + "/shared-lists/"
}

func shareRows(sharer *testkit.Client, path string, rows ...testkit.JSON) api.SharedList {
	body := testkit.JSON{"title": "Gear for Mönch", "subtitle": "Thu 8 Jul", "total": "8.42 kg", "summary": "", "rows": append([]testkit.JSON{}, rows...)}
	return testkit.Decode[api.SharedList](sharer.Put(path, body), http.StatusOK)
}

func TestPageShowsTheSharedRowsAsText(t *testing.T) {
	t.Parallel()
	server, lena, path := startServer(t)
	list := shareRows(lena, path+"checklist", testkit.JSON{"text": "Rope", "figure": "", "isHeading": true}, testkit.JSON{"text": "<i>Half rope</i>", "figure": "2.52 kg", "warning": "Expired"})

	body := string(server.GetPage(list.PageURL).Body)

	assert.Contains(t, body, `<data>2.52 kg</data>&lt;i&gt;Half rope&lt;/i&gt;<small class="danger">Expired</small>`)
}

func TestSharingAgainUpdatesTheSameAddress(t *testing.T) {
	t.Parallel()
	server, lena, path := startServer(t)
	first := shareRows(lena, path+"checklist", testkit.JSON{"text": "Helmet", "figure": ""})

	second := shareRows(lena, path+"checklist", testkit.JSON{"text": "Crampons", "figure": ""})

	require.Equal(t, first.PageURL, second.PageURL)
	assert.Contains(t, string(server.GetPage(first.PageURL).Body), "Crampons")
}

func TestRevokedAddressStaysDead(t *testing.T) {
	t.Parallel()
	server, lena, path := startServer(t)
	list := shareRows(lena, path+"checklist")

	lena.Delete(path + "checklist").RequireStatus(http.StatusNoContent)
	shareRows(lena, path+"checklist")

	server.GetPage(list.PageURL).RequireStatus(http.StatusNotFound)
}

func TestListExpiresSevenDaysAfterTheOuting(t *testing.T) {
	t.Parallel()
	server, lena, path := startServer(t)
	list := shareRows(lena, path+"checklist")

	server.Clock.Advance(15 * 24 * time.Hour)
	server.RunJobs()

	server.GetPage(list.PageURL).RequireStatus(http.StatusNotFound)
}

func TestPartnersAccountDeletionRevokesTheTeamList(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	outing := lena.CreateOuting()
	server.AddParticipant(outing.ID, jonas)
	list := shareRows(lena, "/outings/"+outing.ID.String()+"/shared-lists/team_gear")

	jonas.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password}).RequireStatus(http.StatusNoContent)

	server.GetPage(list.PageURL).RequireStatus(http.StatusNotFound)
}

func TestLongListIsSplitIntoPagesUnder30Kilobytes(t *testing.T) {
	t.Parallel()
	server, lena, path := startServer(t)
	const rowCount = 1000
	rows := make([]testkit.JSON, rowCount)
	for index := range rows {
		rows[index] = testkit.JSON{"text": "Sling " + strings.Repeat("+&", index%20), "figure": "60 g", "detail": "Packed", "warning": "Expired"}
	}
	list := shareRows(lena, path+"checklist", rows...)

	shownCount := 0
	for pageNumber, hasNext := 1, true; hasNext; pageNumber++ {
		body := string(server.GetPage(list.PageURL + "?page=" + strconv.Itoa(pageNumber)).Body)
		require.Less(t, len(body), 30_000)
		shownCount, hasNext = shownCount+strings.Count(body, "Sling "), strings.Contains(body, "Next page")
	}

	assert.Equal(t, rowCount, shownCount)
}
