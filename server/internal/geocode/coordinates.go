package geocode

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

const (
	decimalPattern = `\d+(?:[.,]\d+)?`
	// minutesPattern is the optional minutes and seconds that follow whole degrees.
	minutesPattern = `(?:[°: ] ?(` + decimalPattern + `)(?:[': ] ?(` + decimalPattern + `))?)?`
)

var (
	// degreesPattern captures the leading hemisphere, sign, degrees, minutes, seconds and trailing hemisphere.
	degreesPattern = regexp.MustCompile(`^([NSEW]?) ?([-+]?)(` + decimalPattern + `(?:E[-+]\d+)?)` + minutesPattern + ` ?[°'"]? ?([NSEW]?)$`)
	// pointPattern is well-known text, which has the longitude first.
	pointPattern = regexp.MustCompile(`^POINT ?\((\S+) (\S+)\)$`)
	// numbersPattern is text such as "45,97" or "12 13", which is more likely an unfinished search than a position.
	numbersPattern = regexp.MustCompile(`^-?\d+[, ]\d+$`)
	symbolReplacer = strings.NewReplacer("−", "-", "–", "-", "º", "°", "˚", "°", "''", `"`, "′", "'", "’", "'", "″", `"`, "”", `"`)
)

func normalizeCoordinateText(text string) string {
	return strings.Join(strings.Fields(strings.ToUpper(symbolReplacer.Replace(text))), " ")
}

// ParseLatitude reads text such as "-49.27", "49,27 S" or "49°16′12″S". It does not check the range.
func ParseLatitude(text string) (float64, bool) {
	return parseDegrees(text, "N", "S")
}

// ParseLongitude is ParseLatitude with the hemispheres E and W.
func ParseLongitude(text string) (float64, bool) {
	return parseDegrees(text, "E", "W")
}

func parseDegrees(text, positiveHemisphere, negativeHemisphere string) (float64, bool) {
	groups := degreesPattern.FindStringSubmatch(normalizeCoordinateText(text))
	if groups == nil {
		return 0, false
	}
	sign, hemisphere := groups[2], groups[1]+groups[6]
	if hemisphere != "" && (sign != "" || (hemisphere != positiveHemisphere && hemisphere != negativeHemisphere)) {
		return 0, false
	}
	degrees, minutes, seconds := parseDecimal(groups[3]), parseDecimal(groups[4]), parseDecimal(groups[5])
	if minutes >= 60 || seconds > 60 || (groups[4] != "" && strings.ContainsAny(groups[3], ".,")) {
		return 0, false
	}
	degrees += minutes/60 + seconds/3600
	if sign == "-" || hemisphere == negativeHemisphere {
		return -degrees, true
	}
	return degrees, true
}

// parseDecimal returns 0 for an empty text. The caller has matched it against decimalPattern.
func parseDecimal(text string) float64 {
	value, _ := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return value
}

// ParsePosition reads a latitude followed by a longitude, or "POINT (lng lat)". It reports false
// if the position is out of range, or if text can be split into a pair in more than one way.
func ParsePosition(text string) (Position, bool) {
	text = normalizeCoordinateText(text)
	if groups := pointPattern.FindStringSubmatch(text); groups != nil {
		return parsePair(groups[2], groups[1])
	}
	text = strings.Trim(text, "()[]")
	positions := map[Position]bool{}
	for index, character := range text {
		if !unicode.IsSpace(character) && !strings.ContainsRune(",;/", character) {
			continue
		}
		if position, ok := parsePair(strings.TrimRight(text[:index], ",;/ "), text[index+1:]); ok {
			positions[position] = true
		}
	}
	for position := range positions {
		return position, len(positions) == 1
	}
	return Position{}, false
}

func parsePair(latText, lngText string) (Position, bool) {
	lat, isLat := ParseLatitude(latText)
	lng, isLng := ParseLongitude(lngText)
	return Position{Lat: lat, Lng: lng}, isLat && isLng && math.Abs(lat) <= 90 && math.Abs(lng) <= 180
}

// ParsePastedPosition is ParsePosition for a search text, where two bare integers are not a position.
func ParsePastedPosition(text string) (Position, bool) {
	if numbersPattern.MatchString(strings.TrimSpace(text)) {
		return Position{}, false
	}
	return ParsePosition(text)
}
