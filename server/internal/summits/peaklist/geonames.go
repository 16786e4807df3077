package peaklist

import (
	"bufio"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
)

// The fields of a line in a GeoNames dump.
const (
	geoNamesName           = 1
	geoNamesAlternateNames = 3
	geoNamesLat            = 4
	geoNamesLng            = 5
	geoNamesFeatureCode    = 7
	geoNamesCountryCode    = 8
	geoNamesElevation      = 15
	geoNamesModelElevation = 16
	geoNamesTimeZone       = 17
	geoNamesFieldCount     = 19

	// geoNamesNoElevation marks a gap in the terrain model.
	geoNamesNoElevation   = "-9999"
	estimatedAltitudeNote = "The altitude is an estimate from a terrain model, and may be too low."
)

var (
	// geoNamesLinePattern matches an id, three names, a position and a one-letter feature class.
	geoNamesLinePattern = regexp.MustCompile(`^\d+\t(?:[^\t\n]*\t){3}-?[\d.]+\t-?[\d.]+\t[A-Z]?\t(?:[^\t\n]*\t){11}\d{4}-`)
	// peakFeatureCodes are peak, peaks, mountain and volcano.
	peakFeatureCodes = []string{"PK", "PKS", "MT", "VLC"}
)

// readGeoNames streams file, because a large country's dump has millions of other features.
func readGeoNames(file io.Reader) (entries []entry, skippedCount int, err error) {
	scanner := bufio.NewScanner(file)
	for lineNumber := 1; scanner.Scan(); lineNumber++ {
		fields := strings.Split(scanner.Text(), "\t")
		switch {
		case strings.TrimSpace(scanner.Text()) == "":
		case len(fields) != geoNamesFieldCount:
			err := fmt.Errorf("has %d fields, but a GeoNames line has %d", len(fields), geoNamesFieldCount)
			entries = append(entries, entry{location: fmt.Sprintf("line %d", lineNumber), err: err})
		case slices.Contains(peakFeatureCodes, fields[geoNamesFeatureCode]):
			entries = append(entries, entry{location: fmt.Sprintf("line %d", lineNumber), cells: readGeoNamesCells(fields)})
		default:
			skippedCount++
		}
	}
	return entries, skippedCount, scanner.Err()
}

func readGeoNamesCells(fields []string) map[column]string {
	cells := map[column]string{
		nameColumn:           fields[geoNamesName],
		alternateNamesColumn: fields[geoNamesAlternateNames],
		latColumn:            fields[geoNamesLat],
		lngColumn:            fields[geoNamesLng],
		countryColumn:        fields[geoNamesCountryCode],
		metersColumn:         fields[geoNamesElevation],
		timeZoneColumn:       fields[geoNamesTimeZone],
	}
	if cells[metersColumn] == "" && fields[geoNamesModelElevation] != geoNamesNoElevation {
		cells[metersColumn], cells[descriptionColumn] = fields[geoNamesModelElevation], estimatedAltitudeNote
	}
	return cells
}
