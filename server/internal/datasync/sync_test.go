package datasync_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func fetchETags(client *testkit.Client, urls ...string) testkit.JSON {
	etags := testkit.JSON{}
	for _, url := range urls {
		etags[url] = client.Get(url).Header.Get("ETag")
	}
	return etags
}

func findChangedURLs(client *testkit.Client, etags testkit.JSON) []string {
	return testkit.Decode[api.ResourceChanges](client.Post("/sync", testkit.JSON{"etags": etags}), http.StatusOK).ChangedUrls
}

func completeOuting(server *testkit.Server, client *testkit.Client, outingPath string) {
	server.Clock.Set(testkit.Decode[api.Outing](client.Get(outingPath), http.StatusOK).StartAt)
	client.Post(outingPath+"/complete", nil).RequireStatus(http.StatusOK)
}

func TestOnlyChangedURLsAreReported(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	etags := fetchETags(lena, "/me", "/kits", "/outings?scope=upcoming", "/outings?scope=past&limit=20")

	lena.CreateOuting()

	assert.Equal(t, []string{"/outings?scope=upcoming"}, findChangedURLs(lena, etags))
}

func TestURLThatTheCallerMayNotReadCountsAsChanged(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	itemPath := "/gear/" + lena.CreateGearItem().ID.String()

	assert.Equal(t, []string{itemPath}, findChangedURLs(server.SignUp(), fetchETags(lena, itemPath)))
}

func TestURLOfNoJSONOperationCountsAsChanged(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	for _, url := range []string{"", "me", "/socket", "/sync", "/%zz", "/gear?limit=-1", lena.UploadPhoto(api.MediaPurposeProfile).URL} {
		assert.Equal(t, []string{url}, findChangedURLs(lena, testkit.JSON{url: "old"}))
	}
}

func loadResponses(client *testkit.Client, urls ...string) []api.ResourceResponse {
	response := client.Post("/sync", testkit.JSON{"etags": testkit.JSON{}, "loadUrls": urls})
	return api.GetOrDefault(testkit.Decode[api.ResourceChanges](response, http.StatusOK).Responses, nil)
}

func TestLoadedURLHasTheBodyAndETagOfItsOwnRequest(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	expected := lena.Get("/me")

	responses := loadResponses(lena, "/me", "/kits")

	require.Len(t, responses, 2)
	assert.Equal(t, expected.Header.Get("ETag"), responses[0].Etag)
	assert.JSONEq(t, string(expected.Body), string(responses[0].Body))
}

func TestURLThatTheCallerMayNotReadIsNotLoaded(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	itemPath := "/gear/" + server.SignUp().CreateGearItem().ID.String()

	assert.Empty(t, loadResponses(server.SignUp(), itemPath, "/moderation/summit-proposals"))
}

func TestLargeResponseIsNotLoaded(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	lena.CreateGearItems(300)

	assert.Empty(t, loadResponses(lena, "/gear/changes"))
}

func TestEditingAListedItemLeavesThePlannedChecklistUnchanged(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item, checklistPath := lena.CreateGearItem(), "/outings/"+lena.CreateOuting().ID.String()+"/gear"
	lena.Put(checklistPath+"/"+item.ID.String(), testkit.JSON{"quantity": 1, "packed": true}).RequireStatus(http.StatusOK)
	etags := fetchETags(lena, checklistPath)

	setWeight(lena, item.ID, 1)

	assert.Empty(t, findChangedURLs(lena, etags))
}

func TestClosingTheOutingChangesItsChecklist(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	item, outingPath := lena.CreateGearItem(), "/outings/"+lena.CreateOuting().ID.String()
	lena.Put(outingPath+"/gear/"+item.ID.String(), testkit.JSON{"quantity": 1, "packed": true}).RequireStatus(http.StatusOK)
	etags := fetchETags(lena, outingPath+"/gear")

	completeOuting(server, lena, outingPath)

	assert.Len(t, findChangedURLs(lena, etags), 1)
}

func TestWriteIsAnnouncedToTheUsersSockets(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	socket := lena.OpenSocket()

	lena.CreateGearItem()

	assert.Equal(t, api.OwnWrite{}, testkit.ReadEvent[api.OwnWrite](socket, "own_write"))
}

func TestReadsAndRefusedWritesAreNotAnnounced(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	socket := lena.OpenSocket()

	findChangedURLs(lena, fetchETags(lena, "/me"))
	lena.Post("/gear", testkit.JSON{}).RequireStatus(http.StatusUnprocessableEntity)

	socket.Send("ping", nil)
	for frame := (testkit.Frame{}); frame.Type != "pong"; {
		require.NoError(t, socket.ReadJSON(&frame))
		assert.NotEqual(t, "own_write", frame.Type)
	}
}

func TestJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	lena.CreateGearItems(10)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/gear", nil)
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + lena.Token}, "Accept-Encoding": {"gzip"}, "Connection": {"close"}}

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}
