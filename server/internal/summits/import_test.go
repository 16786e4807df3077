package summits_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

const (
	csvHeader = "name,altitude_m,difficulty,lat,lng,region,time_zone,route_type,normal_route\n"
	csvRow    = `Huascarán,6768,AD,-9.1217,-77.6042,"Cordillera Blanca, Peru",America/Lima,high_altitude_hike,Garganta` + "\n"
)

func parseValidCSV(t *testing.T, content string) []summits.Summit {
	t.Helper()
	parsedSummits, rowErrors, err := summits.ParseCSV(strings.NewReader(content))
	require.NoError(t, err)
	require.Empty(t, rowErrors)
	return parsedSummits
}

func TestParseCSVReadsTheFormsThatPeopleSave(t *testing.T) {
	t.Parallel()
	clean := csvHeader + csvRow
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	require.NoError(t, err)
	expected := summits.Summit{
		Name: "Huascarán", AltitudeM: 6768, Difficulty: new(api.DifficultyAD), Lat: -9.1217, Lng: -77.6042, Region: "Cordillera Blanca, Peru",
		TimeZone: "America/Lima", RouteType: new(api.RouteTypeHighAltitudeHike), CountryCode: new("PE"), Description: "Garganta",
	}
	for name, content := range map[string]string{
		"clean":                clean,
		"BOM and CRLF":         "\ufeff" + strings.ReplaceAll(clean, "\n", "\r\n"),
		"UTF-16":               utf16Content,
		"decomposed accents":   strings.Replace(clean, "á", "a\u0301", 1),
		"title and blank rows": "Our \"best\" summits\n\n" + csvHeader + ",,,,\n" + csvRow + "\n",
		"repeated header":      clean + csvHeader,
		"exponent":             strings.Replace(clean, "-77.6042", "-7.76042E+01", 1),
		"empty time zone":      strings.Replace(clean, "America/Lima", "", 1),
		"semicolons and decimal commas": strings.ReplaceAll(csvHeader, ",", ";") +
			"Huascarán;6.768;AD;-9,1217;-77,6042;Cordillera Blanca, Peru;America/Lima;high_altitude_hike;Garganta",
		"typed headings and values": "Grade\tName\tAltitude (m)\tLatitude\tLongitude\tRegion\tTime zone\tRoute type\tDescription\tNotes\n" +
			"ad\t Huascarán \t6'768 m\t9.1217° S\t−77.6042\tCordillera Blanca, Peru\tAmerica/Lima\tHigh-altitude hike\tGarganta\tcold",
	} {
		t.Run(name, func(t *testing.T) {
			parsedSummits := parseValidCSV(t, content)
			require.Len(t, parsedSummits, 1)
			parsedSummits[0].ID = uuid.Nil
			assert.Equal(t, expected, parsedSummits[0])
		})
	}
}

func TestParseCSVPrefersTheDescriptionToTheNormalRoute(t *testing.T) {
	t.Parallel()
	content := strings.TrimSpace(csvHeader) + ",description\n" + strings.TrimSpace(csvRow) + ",Peru's highest"
	assert.Equal(t, "Peru's highest", parseValidCSV(t, content)[0].Description)
}

func TestParseCSVNamesTheCauseOfARefusedRow(t *testing.T) {
	t.Parallel()
	for _, scenario := range []struct{ valid, invalid, expected string }{
		{"Huascarán", "", `row 2: name ""`},
		{"6768", "22205 ft", `row 2: altitude_m "22205 ft" is not a whole number of meters`},
		{"6768", "22205", `row 2: altitude_m "22205": number must be at most 9000`},
		{"Huascarán", "\x1b[32mHuascarán", "contains a control character"},
		{"AD", "hard", `row 2: difficulty "hard"`},
		{"-9.1217", "-109.1", `row 2: lat "-109.1": number must be at least -90`},
		{"-9.1217", "9.1 W", `row 2: lat "9.1 W" is not in decimal degrees`},
		{"America/Lima", "Peru", `row 2: time_zone "Peru"`},
		{`"Cordillera Blanca, Peru"`, "Cordillera Blanca, Peru", "row 2: has 10 cells but the header has 9"},
	} {
		_, rowErrors, err := summits.ParseCSV(strings.NewReader(csvHeader + strings.Replace(csvRow, scenario.valid, scenario.invalid, 1)))
		require.NoError(t, err)
		require.Len(t, rowErrors, 1, scenario.expected)
		assert.ErrorContains(t, rowErrors[0], scenario.expected)
	}
}

func TestParseCSVNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	t.Parallel()
	multilineRow := strings.Replace(csvRow, "Garganta", "\"Garganta\nroute\"", 1)

	_, rowErrors, err := summits.ParseCSV(strings.NewReader(csvHeader + multilineRow + "\n" + "Alpamayo\n"))

	require.NoError(t, err)
	require.Len(t, rowErrors, 1)
	assert.Equal(t, 4, rowErrors[0].RowNumber)
}

func TestParseCSVNamesTheCauseOfARefusedFile(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"": "lacks the columns: name, altitude_m",
		strings.Replace(csvHeader, "lat,", "", 1): "lacks the columns: lat",
		"latitude," + csvHeader:                   "the column lat twice",
		csvHeader + "Huascar\xe1n":                "not UTF-8",
		csvHeader + "\"Huascarán,6768\n" + csvRow: "quotation marks",
	} {
		_, _, err := summits.ParseCSV(strings.NewReader(content))
		assert.ErrorContains(t, err, expected)
	}
}

func TestImportTreatsTheSameNameWithin200MetersAsTheSameSummit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateSummit(withName("HUASCARAN"), withPosition(-9.1227, -77.6042))
	distantNamesake := strings.Replace(csvRow, "-9.1217", "-9.1", 1)
	neighbor := strings.Replace(csvRow, "Huascarán", "Huascarán Norte", 1)
	content := csvHeader + csvRow + distantNamesake + neighbor + neighbor

	for _, expectedCount := range []int{2, 0} {
		addedCount, err := server.App.Summits.Import(t.Context(), parseValidCSV(t, content))
		require.NoError(t, err)
		assert.Equal(t, expectedCount, addedCount)
	}
}
