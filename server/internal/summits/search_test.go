package summits_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

func withRegion(region string) func(*summits.Summit) {
	return func(summit *summits.Summit) { summit.Region = region }
}

func searchSummits(client *testkit.Client, text string) *testkit.Response {
	return client.Get("/summits?q=" + url.QueryEscape(text))
}

func listRegions(response *testkit.Response) []string {
	return api.MapSlice(testkit.Decode[api.SummitPage](response, http.StatusOK).Items, func(summit api.Summit) string { return summit.Region })
}

// copySummit stores count copies of template, each changed by change.
func copySummit(t *testing.T, server *testkit.Server, template summits.Summit, count int, change func(summit *summits.Summit, index int)) {
	t.Helper()
	rows := make([]summits.Summit, count)
	for index := range rows {
		rows[index] = template
		rows[index].ID = uuid.New()
		change(&rows[index], index)
	}
	require.NoError(t, server.DB.Create(&rows).Error)
}

func TestSearchRanksTheMeantSummitFirst(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for _, name := range []string{
		"Mount Rainier", "Denali", "Denali North Peak", "Mönch", "Mönchsberg", "Klein Matterhorn", "Lion's Head", "Dent d'Hérens",
		"Dent Blanche", "Mont Blanc", "Mont Blanc du Tacul", "Mount St. Helens", "Grossglockner", "Aoraki / Mount Cook", "Mount Cooke",
		"Scafell Pike", "Eiger", "Roetlspitz", "Пик Майлы", "Aiguille du Midi",
	} {
		server.CreateSummit(withName(name), withRegion("Alps, Switzerland"))
	}
	server.CreateSummit(withName("Matterhorn"), withPosition(45.9764, 7.6586))
	server.CreateSummit(withName("Ortler"), func(summit *summits.Summit) { summit.AlternateNames = []string{"Ortles"} })
	climber := server.SignUp()

	for text, expected := range map[string]string{
		"DENT-D’HER": "Dent d'Hérens", "dent dherens": "Dent d'Hérens", "Lions Head": "Lion's Head",
		"Mt Rainier": "Mount Rainier", "mt saint helens": "Mount St. Helens", "Aig. du Midi": "Aiguille du Midi",
		"Mount Denali": "Denali", "Rainier": "Mount Rainier", "the Eiger": "Eiger", "Blanc Mont": "Mont Blanc", "tacul blanc": "Mont Blanc du Tacul",
		"Montblanc": "Mont Blanc", "Gross Glockner": "Grossglockner", "Großglockner": "Grossglockner",
		"Moench": "Mönch", "Rötlspitz": "Roetlspitz", "Майлы": "Пик Майлы",
		"Matterhon": "Matterhorn", "Mt Ranier": "Mount Rainier", "Skafell": "Scafell Pike", "Dent Blnache": "Dent Blanche",
		"Cervino": "Matterhorn", "Ortles": "Ortler", "Mount Cook": "Aoraki / Mount Cook",
		"Eiger Switzerland": "Eiger", "Eiger north face": "Eiger",
	} {
		if names := listNames(searchSummits(climber, text)); assert.NotEmpty(t, names, text) {
			assert.Equal(t, expected, names[0], text)
		}
	}
}

func TestSearchFindsNothingForTextThatNamesNoSummit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Mount Rainier"))
	climber := server.SignUp()

	for _, text := range []string{"%_", "🏔️", "Mount Baker", "Rinaeir", `{"a",b} \`} {
		assert.Empty(t, listNames(searchSummits(climber, text)), text)
	}
}

func TestSearchGivesAWellKnownNameOnlyToTheSummitAtItsPosition(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Matterhorn"), withPosition(45.9764, 7.6586), withRegion("Valais"))
	server.CreateSummit(withName("Matterhorn"), withPosition(45.2285, -117.29), withRegion("Oregon"))

	assert.Equal(t, []string{"Valais"}, listRegions(searchSummits(server.SignUp(), "Cervino")))
}

func TestSearchOrdersNamesakes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Red Peak"), withPosition(39, -106), withRegion("Colorado"), withProfile(4000, api.DifficultyF))
	server.CreateSummit(withName("Red Peak"), withPosition(50, -123), withRegion("Coast Mountains"), withProfile(2000, api.DifficultyF))
	climber := server.SignUp()

	for query, expected := range map[string][]string{
		"q=red+peak":                   {"Colorado", "Coast Mountains"},
		"q=red+peak&lat=49.3&lng=-123": {"Coast Mountains", "Colorado"},
		"q=red+peak,+CO":               {"Colorado"},
	} {
		assert.Equal(t, expected, listRegions(climber.Get("/summits?"+query)), query)
	}
}

func TestSearchFindsTheNearestOfHundredsOfNamesakes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	template := server.CreateSummit(withName("Bald Mountain"), withPosition(44, -72), withRegion("Vermont"), withProfile(600, api.DifficultyF))
	copySummit(t, server, template, 300, func(summit *summits.Summit, _ int) { summit.Lng, summit.Region, summit.AltitudeM = -115, "Idaho", 2500 })

	assert.Equal(t, []string{"Vermont"}, listRegions(server.SignUp().Get("/summits?q=bald+mountain&lat=44&lng=-73&limit=1")))
}

func TestSearchIsNotCrowdedByOtherClimbersPersonalSummits(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	stranger := server.SignUp()
	copySummit(t, server, server.CreateSummit(withName("Piz Palü")), 600, func(summit *summits.Summit, _ int) {
		summit.Name, summit.IsPersonal, summit.CreatedBy = "Pa", true, &stranger.ID
	})

	assert.Equal(t, []string{"Piz Palü"}, listNames(searchSummits(server.SignUp(), "pa")))
}

func TestSearchFollowsARename(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	summit := server.CreateSummit(withName("Niesen"))
	moderator := server.SignUpWithRole(api.RoleModerator)

	moderator.Patch(fmt.Sprintf("/summits/%s", summit.ID), testkit.JSON{"name": "Stockhorn"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Stockhorn"}, listNames(searchSummits(moderator, "Mt Stockhorn")))
	assert.Empty(t, listNames(searchSummits(moderator, "Niesen")))
}

func TestSearchListsTheSummitsAroundPastedCoordinates(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Dent d'Hérens"), withPosition(45.9701, 7.6051))
	server.CreateSummit(withName("Matterhorn"), withPosition(45.9764, 7.6586))
	server.CreateSummit(withName("Eiger"), withPosition(46.5776, 8.0053))

	assert.Equal(t, []string{"Matterhorn", "Dent d'Hérens"}, listNames(searchSummits(server.SignUp(), "45°58′35″N 7°39′31″E")))
}

func TestListWithoutTextStartsNearestToTheOrigin(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Aconcagua"), withPosition(-32.65, -70.01))
	server.CreateSummit(withName("Zugspitze"), withPosition(47.42, 10.98))

	assert.Equal(t, []string{"Zugspitze", "Aconcagua"}, listNames(server.SignUp().Get("/summits?lat=48&lng=11.5")))
}

func TestSearchReportsHowWellTheFirstSummitMatches(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Mount Rainier"))
	climber := server.SignUp()

	for text, expected := range map[string]api.MatchQuality{
		"Mt Rainier": api.MatchQualityExact, "Rainier": api.MatchQualityEquivalent, "Rain": api.MatchQualityPartial, "Ranier": api.MatchQualityApproximate,
	} {
		assert.Equal(t, &expected, testkit.Decode[api.SummitPage](searchSummits(climber, text), http.StatusOK).MatchQuality, text)
	}
}

func TestListPagesThroughEverySummitOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for _, name := range []string{"Breithorn", "Horn B", "Dom", "Aletschhorn", "Horn A"} {
		server.CreateSummit(withName(name))
	}
	climber := server.SignUp()

	for text, expected := range map[string][]string{
		"":     {"Aletschhorn", "Breithorn", "Dom", "Horn A", "Horn B"},
		"horn": {"Horn A", "Horn B", "Aletschhorn", "Breithorn"},
	} {
		var names []string
		for query := ""; ; {
			response := climber.Get("/summits?limit=1&q=" + text + query)
			names = append(names, listNames(response)...)
			cursor := api.FromNullable(testkit.Decode[api.SummitPage](response, http.StatusOK).NextCursor)
			if cursor == nil {
				break
			}
			query = "&cursor=" + *cursor
		}
		assert.Equal(t, expected, names, text)
	}
}
