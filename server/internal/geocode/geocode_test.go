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
		"Chamonix":            "Chamonix-Mont-Blanc, France",
		"Zermatt":             "Zermatt, Switzerland",
		"Solden":              "Sölden, Austria",
		"Soelden":             "Sölden, Austria",
		"München":             "Munich, Germany",
		"Geneva":              "Genève, Switzerland",
		"Kals":                "Kals am Großglockner, Austria",
		"Talkeetna":           "Talkeetna, United States",
		"El Chalten":          "El Chaltén, Argentina",
		"chalten":             "El Chaltén, Argentina",
		"  SAAS FEE ":         "Saas-Fee, Switzerland",
		"val disere":          "Val-d'Isère, France",
		"Grindelw":            "Grindelwald, Switzerland",
		"Chamonx":             "Chamonix-Mont-Blanc, France",
		"Zermtat":             "Zermatt, Switzerland",
		"Insbruck":            "Innsbruck, Austria",
		"Courmayeor":          "Courmayeur, Italy",
		"Geneva, Illinois":    "Geneva, United States",
		"Sölden, Germany":     "Sölden, Germany",
		"Zermatt, Not a land": "Zermatt, Switzerland",
	} {
		places, err := geocode.SearchPlaces(text)
		require.NoError(t, err)
		if assert.NotEmpty(t, places, text) {
			assert.Equal(t, expected, places[0].Name+", "+places[0].Country, text)
		}
	}
}

func TestSearchFindsNothingForTextThatNamesNoPlace(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "z", "%_", ",", "qqqqxxxxzzzz", "🏔️"} {
		places, err := geocode.SearchPlaces(text)
		require.NoError(t, err)
		assert.Empty(t, places, text)
	}
}

func TestGeocodeAnswersWithRegionPositionAndTimeZone(t *testing.T) {
	t.Parallel()
	// Loading first keeps the race detector's slow load outside the request's timeout.
	_, err := geocode.SearchPlaces("")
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
	for name, text := range map[string]string{"exact": "Zermatt", "short_prefix": "sa", "typo": "Grindlewald"} {
		b.Run(name, func(b *testing.B) {
			_, err := geocode.SearchPlaces(text)
			require.NoError(b, err)
			for b.Loop() {
				_, _ = geocode.SearchPlaces(text)
			}
			runtime.GC()
			var memory runtime.MemStats
			runtime.ReadMemStats(&memory)
			b.ReportMetric(float64(memory.HeapAlloc)/1e6, "live-heap-MB")
		})
	}
}
