package geocode_test

import (
	"net/http"
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/geocode"
)

func TestSearchRanksTheExpectedPlaceFirst(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"Chamonix":                   "Chamonix-Mont-Blanc, France",
		"Zermatt":                    "Zermatt, Switzerland",
		"Solden":                     "Sölden, Austria",
		"Soelden":                    "Sölden, Austria",
		"München":                    "Munich, Germany",
		"Geneva":                     "Genève, Switzerland",
		"Kals":                       "Kals am Großglockner, Austria",
		"Talkeetna":                  "Talkeetna, United States",
		"El Chalten":                 "El Chaltén, Argentina",
		"chalten":                    "El Chaltén, Argentina",
		"  SAAS FEE ":                "Saas-Fee, Switzerland",
		"val disere":                 "Val-d'Isère, France",
		"Grindelw":                   "Grindelwald, Switzerland",
		"Chamonx":                    "Chamonix-Mont-Blanc, France",
		"Zermtat":                    "Zermatt, Switzerland",
		"Insbruck":                   "Innsbruck, Austria",
		"Courmayeor":                 "Courmayeur, Italy",
		"Geneva, Illinois":           "Geneva, United States",
		"Sölden, Germany":            "Sölden, Germany",
		"Chamonix France":            "Chamonix-Mont-Blanc, France",
		"France Chamonix":            "Chamonix-Mont-Blanc, France",
		"Sölden Deutschland":         "Sölden, Germany",
		"Geneva IL":                  "Geneva, United States",
		"Zermatt Valais Switzerland": "Zermatt, Switzerland",
		"Zermat Schweiz":             "Zermatt, Switzerland",
		"Zermatt village":            "Zermatt, Switzerland",
		"Fee Saas":                   "Saas-Fee, Switzerland",
		"Ft William":                 "Fort William, United Kingdom",
		"Saint Anton":                "St Anton am Arlberg, Austria",
		"46.021, 7.749":              "Near Zermatt, Switzerland",
		"Zermatt, Not a land":        "Zermatt, Switzerland",
	} {
		matches, err := geocode.SearchPlaces(text, nil)
		require.NoError(t, err)
		if assert.NotEmpty(t, matches.Places, text) {
			assert.Equal(t, expected, matches.Places[0].Name+", "+matches.Places[0].Country, text)
		}
	}
}

func TestSearchFindsNothingForTextThatNamesNoPlace(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "z", "%_", ",", "qqqqxxxxzzzz", "🏔️"} {
		matches, err := geocode.SearchPlaces(text, nil)
		require.NoError(t, err)
		assert.Empty(t, matches.Places, text)
	}
}

func TestSearchPrefersTheNamesakeNearTheOrigin(t *testing.T) {
	t.Parallel()
	matches, err := geocode.SearchPlaces("Jackson", &geocode.Position{Lat: 43.7, Lng: -110.8})

	require.NoError(t, err)
	assert.Equal(t, "Wyoming", matches.Places[0].Region)
}

func TestSearchReportsHowWellTheFirstPlaceMatches(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]api.MatchQuality{
		"Zermatt": api.MatchQualityExact, "Grindelw": api.MatchQualityPartial, "Denali": api.MatchQualityApproximate,
	} {
		matches, err := geocode.SearchPlaces(text, nil)
		require.NoError(t, err)
		assert.Equal(t, &expected, matches.Quality, text)
	}
}

func TestGeocodeAnswersWithRegionPositionAndTimeZone(t *testing.T) {
	t.Parallel()
	// Loading first keeps the race detector's slow load outside the request's timeout.
	_, err := geocode.SearchPlaces("", nil)
	require.NoError(t, err)

	page := testkit.Decode[api.PlacePage](testkit.NewServer(t).SignUp().Get("/geocode?q=zermatt"), http.StatusOK)

	assert.Equal(t, api.Place{Name: "Zermatt", Region: "Valais", Country: "Switzerland", Lat: 46.02, Lng: 7.749, TimeZone: "Europe/Zurich"}, page.Items[0])
}

func TestNearestPlaceIsFoundAcrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	place, err := geocode.FindNearestPlace(geocode.Position{Lat: -16.6, Lng: -179.99})
	require.NoError(t, err)
	assert.Equal(t, "Pacific/Fiji", place.TimeZone)
}

func BenchmarkSearchPlaces(b *testing.B) {
	for name, text := range map[string]string{"exact": "Zermatt", "short_prefix": "sa", "typo": "Grindlewald", "area": "Zermat Valais Switzerland"} {
		b.Run(name, func(b *testing.B) {
			_, err := geocode.SearchPlaces(text, nil)
			require.NoError(b, err)
			for b.Loop() {
				_, _ = geocode.SearchPlaces(text, nil)
			}
			runtime.GC()
			var memory runtime.MemStats
			runtime.ReadMemStats(&memory)
			b.ReportMetric(float64(memory.HeapAlloc)/1e6, "live-heap-MB")
		})
	}
}
