package summits_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

const alpsViewport = "/map/summits?west=5&south=44&east=10&north=48"

func withName(name string) func(*summits.Summit) {
	return func(summit *summits.Summit) { summit.Name = name }
}

func withPosition(lat, lng float64) func(*summits.Summit) {
	return func(summit *summits.Summit) { summit.Lat, summit.Lng = lat, lng }
}

func withProfile(altitudeM int, difficulty api.Difficulty) func(*summits.Summit) {
	return func(summit *summits.Summit) { summit.AltitudeM, summit.Difficulty = altitudeM, &difficulty }
}

func archiveSummit(summit *summits.Summit) { summit.ArchivedAt = &testkit.StartTime }

// listNames returns the names in the items of a response.
func listNames(response *testkit.Response) []string {
	items := testkit.Decode[struct{ Items []api.Summit }](response, http.StatusOK).Items
	return api.MapSlice(items, func(summit api.Summit) string { return summit.Name })
}

func TestViewportListsTheSummitsInsideHighestFirst(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Niesen"), withProfile(2362, api.DifficultyF))
	server.CreateSummit(withName("Jungfrau"), withProfile(4158, api.DifficultyPD))
	server.CreateSummit(withName("Denali"), withPosition(63.07, -151.01))
	server.CreateSummit(withName("Archived"), archiveSummit)

	assert.Equal(t, []string{"Jungfrau", "Niesen"}, listNames(server.SignUp().Get(alpsViewport)))
}

func TestViewportSpansTheAntimeridian(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("West"), withPosition(-17, 178), withProfile(1000, api.DifficultyF))
	server.CreateSummit(withName("East"), withPosition(-17, -179), withProfile(1200, api.DifficultyF))
	server.CreateSummit(withName("Greenwich"), withPosition(-17, 0))

	assert.Equal(t, []string{"East", "West"}, listNames(server.SignUp().Get("/map/summits?west=170&south=-20&east=-170&north=-10")))
}

func TestViewportFiltersByGradeAndAltitude(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("Too low"), withProfile(2999, api.DifficultyF))
	server.CreateSummit(withName("Lower limit"), withProfile(3000, api.DifficultyF))
	server.CreateSummit(withName("Too hard"), withProfile(3500, api.DifficultyD))
	server.CreateSummit(withName("Upper limit"), withProfile(4000, api.DifficultyPD))
	server.CreateSummit(withName("Too high"), withProfile(4001, api.DifficultyPD))

	response := server.SignUp().Get(alpsViewport + "&difficulty=F&difficulty=PD&minAltitudeM=3000&maxAltitudeM=4000")

	assert.Equal(t, []string{"Upper limit", "Lower limit"}, listNames(response))
}

func TestViewportKeepsTheHighest200(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	template := server.CreateSummit(withProfile(1, api.DifficultyF))
	rows := make([]summits.Summit, 250)
	for index := range rows {
		rows[index] = template
		rows[index].ID, rows[index].AltitudeM = uuid.New(), 1001+index
	}
	require.NoError(t, server.DB.Create(&rows).Error)

	viewport := testkit.Decode[api.ViewportSummits](server.SignUp().Get(alpsViewport), http.StatusOK)

	assert.True(t, viewport.IsTruncated)
	require.Len(t, viewport.Items, 200)
	assert.Equal(t, 1051, viewport.Items[199].AltitudeM)
}

func TestTruncatedViewportSamplesTheAreasThatItsHighestSummitsLeaveEmpty(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	highSummit := server.CreateSummit(withPosition(28, 87), withProfile(7000, api.DifficultyD))
	copySummit(t, server, highSummit, 250, func(summit *summits.Summit, _ int) { summit.Lat, summit.AltitudeM = 28.1, 6000 })
	server.CreateSummit(withName("Mount Fuji"), withPosition(35.36, 138.73), withProfile(3776, api.DifficultyF))
	server.CreateSummit(withName("Hoei"), withPosition(35.34, 138.75), withProfile(2693, api.DifficultyF))
	server.CreateSummit(withName("Mauna Kea"), withPosition(19.82, -155.47), withProfile(4207, api.DifficultyF))
	server.CreateSummit(withName("Too low"), withPosition(55, 160), withProfile(900, api.DifficultyF))
	server.CreateSummit(withName("Archived"), withPosition(15, 121), archiveSummit)

	response := server.SignUp().Get("/map/summits?west=80&south=10&east=-130&north=60&minAltitudeM=1000")

	sample := *testkit.Decode[api.ViewportSummits](response, http.StatusOK).Sample
	assert.ElementsMatch(t, []string{"Mount Fuji", "Mauna Kea"}, api.MapSlice(sample, func(summit api.Summit) string { return summit.Name }))
}

func TestViewportRefusesInvalidRanges(t *testing.T) {
	t.Parallel()
	climber := testkit.NewServer(t).SignUp()

	climber.Get("/map/summits?west=5&south=48&east=10&north=44").RequireFieldError("south")
	climber.Get("/map/summits?west=-190&south=44&east=10&north=48").RequireFieldError("west")
	climber.Get("/map/summits?west=NaN&south=44&east=10&north=48").RequireStatus(http.StatusUnprocessableEntity)
	climber.Get(alpsViewport + "&minAltitudeM=4000&maxAltitudeM=3000").RequireFieldError("minAltitudeM")
}

func TestCenterIsTheDensestPartOfTheCatalog(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withPosition(46.0, 7.75))
	server.CreateSummit(withPosition(46.25, 8.25))
	server.CreateSummit(withPosition(63.07, -151.01))

	assert.JSONEq(t, `{"center": {"lat": 46.125, "lng": 8}}`, string(server.SignUp().Get("/map/center").Body))
}

func TestCenterIsNullForAnEmptyCatalog(t *testing.T) {
	t.Parallel()
	assert.JSONEq(t, `{"center": null}`, string(testkit.NewServer(t).SignUp().Get("/map/center").Body))
}
