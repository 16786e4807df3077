package peaklist

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"firnline/internal/geocode"
)

const (
	metersPerFoot = 0.3048
	// maxAltitudeM is above every summit, so a larger number is not in meters.
	maxAltitudeM = 9000
)

var (
	// altitudePattern captures the thousands, the remaining digits, the decimals, a number with an exponent
	// and the unit. A separator before exactly three digits groups thousands, as in "4.478". A conversion in parentheses may follow.
	altitudePattern = regexp.MustCompile(
		`^(?:(?:(\d{1,2})[,.'’ ](\d{3})|(\d+))(?:[.,](\d+))?|(\d(?:[.,]\d+)?e\+\d+)) ?(m|meters|metres|ft\.?|feet|['′’])?(?: ?\(.*\))?$`)
	// feetCountryCodes are the countries whose peak lists are often in feet.
	feetCountryCodes = []string{"US", "GB"}
)

// parseLength returns the number in text, and the meters per unit, which is 0 if text states no unit.
func parseLength(text string) (value, metersPerUnit float64, ok bool) {
	groups := altitudePattern.FindStringSubmatch(strings.ToLower(collapseSpaces(text)))
	if groups == nil {
		return 0, 0, false
	}
	number := cmp.Or(strings.Replace(groups[5], ",", ".", 1), groups[1]+groups[2]+groups[3]+"."+groups[4])
	value, err := strconv.ParseFloat(number, 64)
	switch unit := groups[6]; {
	case strings.HasPrefix(unit, "m"):
		metersPerUnit = 1
	case unit != "":
		metersPerUnit = metersPerFoot
	}
	return value, metersPerUnit, err == nil
}

// parseAltitude returns whole meters. A unit in the cell overrides that of the heading.
func parseAltitude(cells map[column]string, inferredMetersPerUnit float64) (int, error) {
	for _, source := range []struct {
		column        column
		metersPerUnit float64
	}{{metersColumn, 1}, {feetColumn, metersPerFoot}, {altitudeColumn, inferredMetersPerUnit}} {
		text := cells[source.column]
		if text == "" {
			continue
		}
		value, metersPerUnit, ok := parseLength(text)
		if !ok {
			return 0, fmt.Errorf("%s %.40q is not a number of meters or feet", source.column, text)
		}
		altitudeM := math.Round(value * cmp.Or(metersPerUnit, source.metersPerUnit))
		if altitudeM < 1 || altitudeM > maxAltitudeM {
			return 0, fmt.Errorf("%s %.40q is not between 1 and %d meters", source.column, text, maxAltitudeM)
		}
		return int(altitudeM), nil
	}
	return 0, errors.New("has no altitude")
}

// inferAltitudeUnit returns the meters per unit of the altitudes for which neither heading nor cell
// states one. It fails where they could be meters as well as feet.
func inferAltitudeUnit(entries []entry) (float64, error) {
	var bareCount, tooHighCount, feetCountryCount int
	var example string
	for _, entry := range entries {
		value, metersPerUnit, ok := parseLength(entry.cells[altitudeColumn])
		if !ok || metersPerUnit != 0 || cmp.Or(entry.cells[metersColumn], entry.cells[feetColumn]) != "" {
			continue
		}
		bareCount++
		if value > maxAltitudeM {
			tooHighCount++
		}
		if position, err := parsePosition(entry.cells); err == nil {
			place, err := geocode.FindNearestPlace(position)
			if err != nil {
				return 0, err
			}
			if slices.Contains(feetCountryCodes, geocode.FindCountryCode(place.Country)) {
				feetCountryCount++
			}
		}
		if example == "" || (value > maxAltitudeM && tooHighCount == 1) {
			example = fmt.Sprintf("%s has %q", entry.location, entry.cells[altitudeColumn])
		}
	}
	switch {
	case tooHighCount*2 > bareCount:
		return metersPerFoot, nil
	case tooHighCount > 0 || feetCountryCount*2 > bareCount:
		return 0, fmt.Errorf(`the altitudes could be meters or feet (%s): name their column "altitude_m" or "altitude_ft"`, example)
	default:
		return 1, nil
	}
}
