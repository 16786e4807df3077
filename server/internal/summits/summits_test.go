package summits_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

func createSummits(server *testkit.Server, names ...string) {
	for _, name := range names {
		server.CreateSummit(func(summit *summits.Summit) { summit.Name = name })
	}
}

// searchNames reads all results one per page, so every search also exercises the cursor.
func searchNames(client *testkit.Client, text string) []string {
	var names []string
	query := url.Values{"q": {text}, "limit": {"1"}}
	for {
		page := testkit.Decode[api.SummitPage](client.Get("/summits?"+query.Encode()), http.StatusOK)
		for _, summit := range page.Items {
			names = append(names, summit.Name)
		}
		if page.NextCursor.IsNull() {
			return names
		}
		query.Set("cursor", page.NextCursor.MustGet())
	}
}

func TestSearchIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	createSummits(server, "Mönch", "Dent d'Hérens", "Galdhøpiggen")
	lena := server.SignUp()

	for text, expectedName := range map[string]string{
		"monch": "Mönch", " MÖNCH ": "Mönch", "dent d’herens": "Dent d'Hérens", "galdhop": "Galdhøpiggen",
	} {
		assert.Equal(t, []string{expectedName}, searchNames(lena, text), text)
	}
}

func TestSearchListsPrefixMatchesFirst(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	createSummits(server, "Grandes Montets", "Mont Blanc", "Eiger", "Monte Viso")

	assert.Equal(t, []string{"Mont Blanc", "Monte Viso", "Grandes Montets"}, searchNames(server.SignUp(), "mont"))
}

func TestListOmitsArchivedSummits(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	createSummits(server, "Jungfrau", "Eiger")
	server.CreateSummit(func(summit *summits.Summit) { summit.ArchivedAt = &testkit.StartTime })

	assert.Equal(t, []string{"Eiger", "Jungfrau"}, searchNames(server.SignUp(), ""))
}

func TestGetReturnsTheSummit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	summit := server.CreateSummit()

	response := server.SignUp().Get("/summits/" + summit.ID.String())

	assert.Equal(t, summit.ToAPI(), testkit.Decode[api.Summit](response, http.StatusOK))
}
