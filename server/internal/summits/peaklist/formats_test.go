package peaklist_test

import (
	"archive/zip"
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/geocode"
	"firnline/internal/summits/peaklist"
)

var eigerPosition = geocode.Position{Lat: 46.5776, Lng: 8.0053}

func newCollection(features ...string) string {
	return `{"type": "FeatureCollection", "features": [` + strings.Join(features, ",") + `]}`
}

func newPoint(coordinates, properties string) string {
	return `{"type": "Feature", "geometry": {"type": "Point", "coordinates": ` + coordinates + `}, "properties": ` + properties + `}`
}

func newGeoNamesLine(featureCode, elevation, modelElevation string) string {
	return strings.Join([]string{
		"1", "Eiger", "Eiger", "aigeo,Eiger,L'Ogre", "46.5776", "8.0053", "T", featureCode, "CH", "", "BE", "", "", "", "0",
		elevation, modelElevation, "Europe/Zurich", "2020-01-01",
	}, "\t") + "\n"
}

func TestGeoJSONReadsTheAltitudeFromAPropertyOrTheThirdCoordinate(t *testing.T) {
	t.Parallel()
	for _, point := range []string{
		newPoint("[8.0053, 46.5776]", `{"name": "Eiger", "meters": 3967, "feet": 13000}`),
		newPoint("[8.0053, 46.5776]", `{"NAME": "Eiger", "ELEV_FT": 13015.092}`),
		newPoint("[8.0053, 46.5776, 0]", `{"name": "Eiger", "natural": "peak", "ele": "3967"}`),
		newPoint("[8.0053, 46.5776, 3967.2]", `{"name": "Eiger", "ele": null}`),
	} {
		expected := []peaklist.Peak{{Name: "Eiger", Position: eigerPosition, AltitudeM: 3967}}
		assert.Equal(t, expected, readValidList(t, newCollection(point)).Peaks, point)
	}
}

func TestGeoJSONReadsRegionsCountriesAndOtherNames(t *testing.T) {
	t.Parallel()
	properties := `{"name": "Matterhorn", "name:de": "Matterhorn", "name:it": "Cervino", "ele": 4478,
		"regions": ["Alps", "Pennine Alps"], "countries": ["Switzerland", "Italy"]}`

	peak := readValidList(t, newCollection(newPoint("[7.6586, 45.9764]", properties))).Peaks[0]

	assert.Equal(t, "Pennine Alps, Switzerland/Italy", peak.Region)
	assert.Equal(t, []string{"CH", "IT"}, peak.CountryCodes)
	assert.Equal(t, []string{"Cervino"}, peak.AlternateNames)
}

func TestGeoJSONSkipsFeaturesThatAreNotPeaks(t *testing.T) {
	t.Parallel()
	content := newCollection(
		`{"geometry": {"type": "LineString", "coordinates": [[8, 46], [8, 47]]}}`,
		`{"geometry": null}`,
		newPoint("[8, 46]", `{"name": "Eigerjoch", "natural": "saddle", "ele": 3605}`))

	assert.Equal(t, peaklist.List{SkippedCount: 3}, readValidList(t, content))
}

func TestGeoJSONRefusesProjectedCoordinates(t *testing.T) {
	t.Parallel()
	list, err := peaklist.Read(strings.NewReader(newCollection(newPoint("[643432, 158637]", `{"name": "Eiger", "ele": 3967}`))))

	require.NoError(t, err)
	assert.EqualError(t, list.EntryErrors[0], `feature 1 "Eiger": lat "158637" is not a latitude in degrees`)
}

func TestGeoJSONRefusesATruncatedFile(t *testing.T) {
	t.Parallel()
	_, err := peaklist.Read(strings.NewReader(`{"type": "FeatureCollection", "features": [`))

	assert.ErrorContains(t, err, "not valid GeoJSON")
}

func TestGeoNamesReadsOnlyPeaks(t *testing.T) {
	t.Parallel()
	content := newGeoNamesLine("PASS", "", "2000") + newGeoNamesLine("MT", "3967", "3900") + newGeoNamesLine("MTS", "", "3000")

	assert.Equal(t, peaklist.List{SkippedCount: 2, Peaks: []peaklist.Peak{{
		Name: "Eiger", AlternateNames: []string{"L'Ogre", "aigeo"}, Position: eigerPosition, AltitudeM: 3967,
		CountryCodes: []string{"CH"}, TimeZone: "Europe/Zurich",
	}}}, readValidList(t, content))
}

func TestGeoNamesMarksAnAltitudeFromTheTerrainModel(t *testing.T) {
	t.Parallel()
	peak := readValidList(t, newGeoNamesLine("PK", "", "3900")).Peaks[0]

	assert.Equal(t, 3900, peak.AltitudeM)
	assert.Contains(t, peak.Description, "estimate")
}

func assertFileHasOnePeak(t *testing.T, name string, content []byte) {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	list, err := peaklist.ReadFile(path)
	require.NoError(t, err)
	assert.Len(t, list.Peaks, 1)
}

func TestReadFileDecompressesGzip(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	writer := gzip.NewWriter(&content)
	_, err := writer.Write([]byte(csvHeader + csvRow))
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	assertFileHasOnePeak(t, "peaks.csv.gz", content.Bytes())
}

func TestReadFileOpensAGeoNamesArchive(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for name, text := range map[string]string{"readme.txt": "Readme", "CH.txt": newGeoNamesLine("MT", "3967", "3900")} {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		_, err = writer.Write([]byte(text))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())

	assertFileHasOnePeak(t, "CH.zip", content.Bytes())
}
