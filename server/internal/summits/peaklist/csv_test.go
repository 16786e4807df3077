package peaklist_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"firnline/internal/api"
	"firnline/internal/geocode"
	"firnline/internal/summits/peaklist"
)

const (
	csvHeader = "name,altitude_m,difficulty,lat,lng,region,time_zone,route_type,normal_route\n"
	csvRow    = `Huascarán,6768,AD,-9.1217,-77.6042,"Cordillera Blanca, Peru",America/Lima,high_altitude_hike,Garganta` + "\n"
)

func readValidList(t *testing.T, content string) peaklist.List {
	t.Helper()
	list, err := peaklist.Read(strings.NewReader(content))
	require.NoError(t, err)
	require.Empty(t, list.EntryErrors)
	return list
}

func TestCSVReadsTheFormsThatPeopleSave(t *testing.T) {
	t.Parallel()
	clean := csvHeader + csvRow
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	require.NoError(t, err)
	expected := peaklist.Peak{
		Name: "Huascarán", AltitudeM: 6768, Difficulty: new(api.DifficultyAD), Position: geocode.Position{Lat: -9.1217, Lng: -77.6042},
		Region: "Cordillera Blanca, Peru", TimeZone: "America/Lima", RouteType: new(api.RouteTypeHighAltitudeHike), Description: "Garganta",
	}
	for name, content := range map[string]string{
		"clean":                clean,
		"BOM and CRLF":         "\ufeff" + strings.ReplaceAll(clean, "\n", "\r\n"),
		"UTF-16":               utf16Content,
		"decomposed accents":   strings.Replace(clean, "á", "a\u0301", 1),
		"title and blank rows": "Our \"best\" summits\n\n" + csvHeader + ",,,,\n" + csvRow + "\n",
		"repeated header":      clean + csvHeader,
		"exponent":             strings.Replace(clean, "-77.6042", "-7.76042E+01", 1),
		"semicolons and decimal commas": strings.ReplaceAll(csvHeader, ",", ";") +
			"Huascarán;6.768;AD;-9,1217;-77,6042;Cordillera Blanca, Peru;America/Lima;high_altitude_hike;Garganta",
		"typed headings and values": "Grade\tName\tAltitude (m)\tLatitude\tLongitude\tRegion\tTime zone\tRoute type\tDescription\tNotes\n" +
			"ad\t Huascarán \t6'768 m\t9.1217° S\t−77.6042\tCordillera Blanca, Peru\tAmerica/Lima\tHigh-altitude hike\tGarganta\tcold",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []peaklist.Peak{expected}, readValidList(t, content).Peaks)
		})
	}
}

func TestCSVPrefersTheDescriptionToTheNormalRoute(t *testing.T) {
	t.Parallel()
	content := strings.TrimSpace(csvHeader) + ",description\n" + strings.TrimSpace(csvRow) + ",Peru's highest"
	assert.Equal(t, "Peru's highest", readValidList(t, content).Peaks[0].Description)
}

func TestCSVNamesTheCauseOfARefusedRow(t *testing.T) {
	t.Parallel()
	for _, scenario := range []struct{ valid, invalid, expected string }{
		{"Huascarán", "", "row 2: has no name"},
		{"6768", "", `row 2 "Huascarán": has no altitude`},
		{"6768", "high", `altitude_m "high" is not a number of meters or feet`},
		{"6768", "22205", `altitude_m "22205" is not between 1 and 9000 meters`},
		{"Huascarán", "\x1b[32mHuascarán", "contains a control character"},
		{"Huascarán", strings.Repeat("a", 101), "maximum string length is 100"},
		{"-9.1217", "-109.1", `lat "-109.1" is not a latitude`},
		{"-9.1217", "9.1 W", `lat "9.1 W" is not a latitude`},
		{"-9.1217,-77.6042", "0,0", "has the position 0, 0"},
		{"America/Lima", "Peru", `time_zone "Peru"`},
		{`"Cordillera Blanca, Peru"`, "Cordillera Blanca, Peru", "has 10 cells but the header has 9"},
	} {
		list, err := peaklist.Read(strings.NewReader(csvHeader + strings.Replace(csvRow, scenario.valid, scenario.invalid, 1)))
		require.NoError(t, err)
		require.Len(t, list.EntryErrors, 1, scenario.expected)
		assert.ErrorContains(t, list.EntryErrors[0], scenario.expected)
	}
}

func TestCSVNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	t.Parallel()
	multilineRow := strings.Replace(csvRow, "Garganta", "\"Garganta\nroute\"", 1)

	list, err := peaklist.Read(strings.NewReader(csvHeader + multilineRow + "\n" + "Alpamayo\n"))

	require.NoError(t, err)
	require.Len(t, list.EntryErrors, 1)
	assert.Equal(t, `row 4 "Alpamayo"`, list.EntryErrors[0].Location)
}

func TestCSVNamesTheCauseOfARefusedFile(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"": "lacks the columns: name, altitude_m",
		strings.Replace(csvHeader, "lat,", "", 1):                           "lacks the columns: lat",
		"Lat," + csvHeader:                                                  "the column lat twice",
		"name,elevation,lat,lng\nMount Washington,6288,44.2706,-71.3033":    `could be meters or feet (row 2 has "6288")`,
		"name,height,lat,lng\nRigi,5896,47.06,8.49\nEiger,13015,46.58,8.01": `could be meters or feet (row 3 has "13015")`,
		csvHeader + "Huascar\xe1n":                                          "not UTF-8",
		csvHeader + "\"Huascarán,6768\n" + csvRow:                           "quotation marks",
	} {
		_, err := peaklist.Read(strings.NewReader(content))
		assert.ErrorContains(t, err, expected)
	}
}

func TestCSVNeedsOnlyANameAPositionAndAnAltitude(t *testing.T) {
	t.Parallel()
	expected := peaklist.Peak{Name: "Eiger", AltitudeM: 3967, Position: geocode.Position{Lat: 46.5, Lng: 8.25}}
	for _, content := range []string{
		"name,lat,lon,elevation\nEiger,46.5,8.25,3967",
		"Peak,Elevation (ft),Latitude,Longitude\nEiger,\"13,015\",46.5,8.25",
		"Mountain,Height,Lat,Long\nEiger,13015,46.5,8.25",
		"Summit,Height,Lat,Long\nEiger,13015 ft,46.5,8.25",
		"Name,Feet,Metres,Y,X\nEiger,13000,3966.8,46.5,8.25",
		"name,lat,lon,elevation\nEiger,46.5,8.25,3.967E+03",
		"Gipfel;Höhe;Breite;Länge\nEiger;3.967;46,5;8,25",
		"Name,Elevation,Coordinates\nEiger,\"3,967 m (13,015 ft)\",46°30′N 8°15′E",
		"name,ele,lat,lng\nEiger,3967,46°30'0\"N,8°15'0\"E",
		"itemLabel,elevation,coord\nEiger,3967,Point(8.25 46.5)",
	} {
		assert.Equal(t, []peaklist.Peak{expected}, readValidList(t, content).Peaks, content)
	}
}

func TestCSVNeverGuessesAGrade(t *testing.T) {
	t.Parallel()
	for grade, expected := range map[string]peaklist.Peak{
		"":        {},
		"n/a":     {},
		"pd":      {Difficulty: new(api.DifficultyPD)},
		"AD+":     {Difficulty: new(api.DifficultyAD), Description: "Listed grade: AD+."},
		"PD/AD":   {Description: "Listed grade: PD/AD."},
		"T4":      {Description: "Listed grade: T4."},
		"Class 3": {Description: "Listed grade: Class 3."},
	} {
		peak := readValidList(t, "name,ele,lat,lng,grade\nEiger,3967,46.5,8.25,"+grade).Peaks[0]
		assert.Equal(t, expected, peaklist.Peak{Difficulty: peak.Difficulty, Description: peak.Description}, grade)
	}
}

func TestCSVDoesNotReadAViaFerrataGradeAsAlpine(t *testing.T) {
	t.Parallel()
	peaks := readValidList(t, "name,ele,lat,lng,grade\nDonnerkogel,2054,47.5,13.48,D\nAlpspitze,2628,47.43,11.05,A/B").Peaks

	assert.Nil(t, peaks[0].Difficulty)
	assert.Equal(t, "Listed grade: D.", peaks[0].Description)
}
