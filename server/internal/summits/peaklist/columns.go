package peaklist

import (
	"slices"
	"strings"

	"firnline/internal/geocode"
)

// column is a value that an entry can have. Its text appears in error messages.
type column string

const (
	nameColumn           column = "name"
	alternateNamesColumn column = "alternate_names"
	metersColumn         column = "altitude_m"
	feetColumn           column = "altitude_ft"
	// altitudeColumn has a heading that states no unit.
	altitudeColumn    column = "altitude"
	latColumn         column = "lat"
	lngColumn         column = "lng"
	positionColumn    column = "coordinates"
	regionColumn      column = "region"
	stateColumn       column = "state"
	countryColumn     column = "country"
	timeZoneColumn    column = "time_zone"
	difficultyColumn  column = "difficulty"
	otherGradeColumn  column = "class"
	routeTypeColumn   column = "route_type"
	descriptionColumn column = "description"
	normalRouteColumn column = "normal_route"
)

var altitudeHeadings = strings.Fields("altitude elevation elev alt height hohe hoehe altitud altitudine quota altura summitelevation summitheight")

// columnHeadings has the keys of each column's headings. Where a file has several, the earliest in the list is read.
var columnHeadings = map[column][]string{
	nameColumn: strings.Fields("name summitname peakname mountainname hillname featurename summit peak mountainpeak mountain hill " +
		"volcanoname gipfel berg nom sommet nome nombre title label itemlabel"),
	alternateNamesColumn: strings.Fields("alternatenames alternatename alternativenames alternativename altnames altname othernames aliases alias aka"),
	metersColumn:         append(listAltitudeHeadings("m", "meters", "metres", "masl", "msl"), "meters", "metres", "ele", "m"),
	feetColumn:           append(listAltitudeHeadings("ft", "feet"), "feet", "ft"),
	altitudeColumn:       altitudeHeadings,
	latColumn:            strings.Fields("lat latitude latdd latdeg latitudedd latitudedeg latitudedecimal latituden breite breitengrad latitud latitudine y"),
	lngColumn: strings.Fields("lng longitude lon long londd longdd londeg longitudedd longitudedeg longitudedecimal longitudee " +
		"lange langengrad longitud longitudine x"),
	positionColumn:    strings.Fields("coordinates coordinate coords coord latlng latlon latlong gps position koordinaten wkt geometry"),
	regionColumn:      strings.Fields("region regions mountainrange range massif area"),
	stateColumn:       strings.Fields("state states province canton"),
	countryColumn:     strings.Fields("country countries countrycode land pays"),
	timeZoneColumn:    strings.Fields("timezone tz"),
	difficultyColumn:  strings.Fields("difficulty alpinegrade grade schwierigkeit difficulte cotation"),
	otherGradeColumn:  strings.Fields("class ydsclass yds sacscale"),
	routeTypeColumn:   {"routetype"},
	descriptionColumn: strings.Fields("description desc"),
	normalRouteColumn: strings.Fields("normalroute standardroute route"),
}

// listAltitudeHeadings returns the keys of headings such as "Elevation (m)" and "Height in feet".
func listAltitudeHeadings(units ...string) []string {
	var keys []string
	for _, heading := range altitudeHeadings {
		for _, unit := range units {
			keys = append(keys, heading+unit, heading+"in"+unit)
		}
	}
	return keys
}

// mapColumns returns the index in headings of each column that they name.
func mapColumns(headings []string) map[column]int {
	keys := make([]string, len(headings))
	for index, heading := range headings {
		keys[index] = geocode.CreateKey(heading)
	}
	indexes := map[column]int{}
	for column, knownKeys := range columnHeadings {
		for _, knownKey := range knownKeys {
			if index := slices.Index(keys, knownKey); index >= 0 {
				indexes[column] = index
				break
			}
		}
	}
	return indexes
}

// listMissingColumns returns which of the name, altitude and position are not in indexes.
func listMissingColumns(indexes map[column]int) []string {
	hasAny := func(columns ...column) bool {
		return slices.ContainsFunc(columns, func(column column) bool { _, exists := indexes[column]; return exists })
	}
	var missing []string
	for _, alternatives := range [][]column{
		{nameColumn}, {metersColumn, feetColumn, altitudeColumn}, {latColumn, positionColumn}, {lngColumn, positionColumn},
	} {
		if !hasAny(alternatives...) {
			missing = append(missing, string(alternatives[0]))
		}
	}
	return missing
}
