package summits_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/geocode"
	"firnline/internal/summits"
	"firnline/internal/summits/peaklist"
)

func newPeak(name string, lat float64, altitudeM int) peaklist.Peak {
	return peaklist.Peak{Name: name, Position: geocode.Position{Lat: lat, Lng: -77.6042}, AltitudeM: altitudeM}
}

func importPeaks(t *testing.T, server *testkit.Server, peaks ...peaklist.Peak) int {
	t.Helper()
	addedCount, err := server.App.Summits.Import(t.Context(), peaks, func(int) {})
	require.NoError(t, err)
	return addedCount
}

func TestImportRecognizesASummitOfTheCatalog(t *testing.T) {
	t.Parallel()
	for name, scenario := range map[string]struct {
		peak          peaklist.Peak
		expectedCount int
	}{
		"same name 110 m away":            {newPeak("HUASCARAN", -9.1227, 6700), 0},
		"same name but a generic word":    {newPeak("Nevado Huascarán", -9.1217, 6768), 0},
		"rounded position":                {newPeak("Huascarán", -9.1167, 6770), 0},
		"lower namesake 550 m away":       {newPeak("Huascarán", -9.1167, 6655), 1},
		"namesake 2 km away":              {newPeak("Huascarán", -9.1, 6768), 1},
		"other name at the same position": {newPeak("Huascarán Norte", -9.1217, 6768), 1},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testkit.NewServer(t)
			server.CreateSummit(withName("Huascarán"), withPosition(-9.1217, -77.6042), withProfile(6768, api.DifficultyAD))

			assert.Equal(t, scenario.expectedCount, importPeaks(t, server, scenario.peak))
		})
	}
}

func TestImportKeepsTwinSummitsApart(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 2, importPeaks(t, testkit.NewServer(t), newPeak("Twin (North)", -9.121, 5000), newPeak("Twin (South)", -9.122, 5000)))
}

func TestImportAddsARepeatedPeakOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	peak := newPeak("Huascarán", -9.1217, 6768)

	assert.Equal(t, 1, importPeaks(t, server, peak, peak))
	assert.Equal(t, 0, importPeaks(t, server, peak))
}

func TestImportIgnoresPersonalSummits(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	server.CreateSummit(withName("Huascarán"), withPosition(-9.1217, -77.6042), func(summit *summits.Summit) {
		summit.IsPersonal, summit.CreatedBy = true, &climber.ID
	})

	assert.Equal(t, 1, importPeaks(t, server, newPeak("Huascarán", -9.1217, 6768)))
}

func TestImportReportsProgress(t *testing.T) {
	t.Parallel()
	peaks := make([]peaklist.Peak, 2500)
	for index := range peaks {
		peaks[index] = newPeak(fmt.Sprintf("Peak %d", index), -10+float64(index)/500, 5000)
	}
	var doneCounts []int

	addedCount, err := testkit.NewServer(t).App.Summits.Import(t.Context(), peaks, func(doneCount int) { doneCounts = append(doneCounts, doneCount) })

	require.NoError(t, err)
	assert.Equal(t, len(peaks), addedCount)
	assert.Equal(t, []int{1000, 2000}, doneCounts)
}

func TestConvertPeaksTakesTheLocationFromThePosition(t *testing.T) {
	t.Parallel()
	converted, err := summits.ConvertPeaks([]peaklist.Peak{newPeak("Huascarán", -9.1217, 6768)})

	require.NoError(t, err)
	assert.Equal(t, []any{"Ancash, Peru", new("PE"), "America/Lima"}, []any{converted[0].Region, converted[0].CountryCode, converted[0].TimeZone})
}

func TestConvertPeaksPrefersTheListsCountry(t *testing.T) {
	t.Parallel()
	peak := peaklist.Peak{Name: "Vinson", Position: geocode.Position{Lat: -78.525, Lng: -85.617}, AltitudeM: 4892, CountryCodes: []string{"AQ"}}

	converted, err := summits.ConvertPeaks([]peaklist.Peak{peak})

	require.NoError(t, err)
	assert.Equal(t, []any{"Antarctica", new("AQ")}, []any{converted[0].Region, converted[0].CountryCode})
}
