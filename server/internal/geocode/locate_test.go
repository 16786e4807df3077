package geocode

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLocate(t *testing.T) {
	t.Parallel()
	for name, scenario := range map[string]struct {
		position Position
		expected Location
	}{
		"Ben Nevis":      {Position{Lat: 56.7969, Lng: -5.0036}, Location{"Scotland, United Kingdom", new("GB"), "Europe/London"}},
		"Mount Audubon":  {Position{Lat: 40.099, Lng: -105.616}, Location{"Colorado, United States", new("US"), "America/Denver"}},
		"Aiguille Verte": {Position{Lat: 45.9346, Lng: 6.97}, Location{"Auvergne-Rhône-Alpes, France", new("FR"), "Europe/Paris"}},
		"Watzmann":       {Position{Lat: 47.5545, Lng: 12.922}, Location{"Bavaria, Germany", new("DE"), "Europe/Berlin"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			location, err := Locate(scenario.position)

			require.NoError(t, err)
			assert.Equal(t, scenario.expected, location)
		})
	}
}

func TestLocateNamesNoCountryFarFromAnyPlace(t *testing.T) {
	t.Parallel()
	location, err := Locate(Position{Lat: -78.525, Lng: -85.617})

	require.NoError(t, err)
	assert.Nil(t, location.CountryCode)
}

func TestEveryCountryOfTheGazetteerHasACode(t *testing.T) {
	t.Parallel()
	g, err := getGazetteer()
	require.NoError(t, err)

	for _, place := range g.places {
		require.NotEmpty(t, place.area.countryCode, place.area.country)
	}
}

func TestLocateStaysOnThePositionsSideOfABorder(t *testing.T) {
	t.Parallel()
	for expectedCode, position := range map[string]Position{
		"CH": {Lat: 45.9369, Lng: 7.8668},    // Dufourspitze
		"AR": {Lat: -32.6532, Lng: -70.0109}, // Aconcagua
		"SE": {Lat: 67.9044, Lng: 18.5283},   // Kebnekaise
		"CA": {Lat: 60.5672, Lng: -140.4053}, // Mount Logan
	} {
		location, err := Locate(position)

		require.NoError(t, err)
		assert.Equal(t, &expectedCode, location.CountryCode)
	}
}
