package peaklist

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/unicode/norm"

	"firnline/internal/geocode"
)

const (
	maxAlternateNameCount  = 10
	maxAlternateNameLength = 100
)

// controlCharacter excludes tabs and line breaks.
var controlCharacter = regexp.MustCompile(`[^\P{Cc}\t\n\r]`)

// entryParser holds what applies to all entries of a file.
type entryParser struct {
	// schema is the contract's SummitCreate, which has the limits of each field.
	schema           *openapi3.Schema
	metersPerUnit    float64
	hasFerrataGrades bool
}

func (p entryParser) parseEntry(entry entry) (Peak, error) {
	if entry.err != nil {
		return Peak{}, entry.err
	}
	cells := entry.cells
	for column, text := range cells {
		if !utf8.ValidString(text) || strings.ContainsRune(text, utf8.RuneError) {
			return Peak{}, fmt.Errorf("%s %.40q is not UTF-8", column, text)
		}
		if controlCharacter.MatchString(text) {
			return Peak{}, fmt.Errorf("%s %.40q contains a control character", column, text)
		}
		cells[column] = norm.NFC.String(text)
	}
	name := collapseSpaces(cells[nameColumn])
	if name == "" {
		return Peak{}, errors.New("has no name")
	}
	altitudeM, altitudeError := parseAltitude(cells, p.metersPerUnit)
	position, positionError := parsePosition(cells)
	difficulty, gradeNotes := p.parseGrade(cells)
	routeType, routeNotes := parseRouteType(cells[routeTypeColumn])
	description := cmp.Or(cells[descriptionColumn], cells[normalRouteColumn])
	peak := Peak{
		Position:       position,
		Name:           name,
		AlternateNames: parseAlternateNames(cells[alternateNamesColumn], name),
		AltitudeM:      altitudeM,
		Region:         formatRegion(cells),
		CountryCodes:   parseCountryCodes(cells[countryColumn]),
		TimeZone:       cells[timeZoneColumn],
		Difficulty:     difficulty,
		RouteType:      routeType,
		Description:    strings.TrimSpace(description + "\n" + strings.Join(append(gradeNotes, routeNotes...), " ")),
	}
	return peak, errors.Join(altitudeError, positionError, validateTimeZone(peak.TimeZone),
		p.validateText("name", peak.Name), p.validateText("region", peak.Region), p.validateText("description", peak.Description))
}

// validateText checks a value that is not empty against the contract's limits for field.
func (p entryParser) validateText(field, value string) error {
	schemaError, isInvalid := errors.AsType[*openapi3.SchemaError](p.schema.Properties[field].Value.VisitJSON(value))
	if value == "" || !isInvalid {
		return nil
	}
	return fmt.Errorf("%s %.40q: %s", field, value, schemaError.Reason)
}

func validateTimeZone(name string) error {
	if name != "" && !geocode.IsTimeZone(name) {
		return fmt.Errorf("time_zone %.40q is not an IANA name such as Europe/Zurich", name)
	}
	return nil
}

func parsePosition(cells map[column]string) (geocode.Position, error) {
	latText, lngText := cells[latColumn], cells[lngColumn]
	if latText == "" && lngText == "" {
		text := cells[positionColumn]
		if text == "" {
			return geocode.Position{}, errors.New("has no position")
		}
		position, ok := geocode.ParsePosition(text)
		if !ok {
			return position, fmt.Errorf("coordinates %.40q are not a latitude and a longitude", text)
		}
		return position, nil
	}
	lat, isLat := geocode.ParseLatitude(latText)
	lng, isLng := geocode.ParseLongitude(lngText)
	switch {
	case !isLat || lat < -90 || lat > 90:
		return geocode.Position{}, fmt.Errorf("lat %.40q is not a latitude in degrees", latText)
	case !isLng || lng < -180 || lng > 180:
		return geocode.Position{}, fmt.Errorf("lng %.40q is not a longitude in degrees", lngText)
	case lat == 0 && lng == 0:
		return geocode.Position{}, errors.New("has the position 0, 0, which stands for a missing one")
	}
	return geocode.Position{Lat: lat, Lng: lng}, nil
}

// parseAlternateNames returns the distinct names in text. Past the limit, it keeps those that start
// with a capital Latin letter, which leaves out GeoNames' lower-case machine transliterations first.
func parseAlternateNames(text, name string) []string {
	var preferredNames, otherNames []string
	seenKeys := map[string]bool{"": true, geocode.CreateKey(name): true}
	for _, alternateName := range splitList(text, ",;|") {
		key := geocode.CreateKey(alternateName)
		if seenKeys[key] || !hasValue(alternateName) || utf8.RuneCountInString(alternateName) > maxAlternateNameLength {
			continue
		}
		seenKeys[key] = true
		if initial, _ := utf8.DecodeRuneInString(alternateName); unicode.IsUpper(initial) && unicode.Is(unicode.Latin, initial) {
			preferredNames = append(preferredNames, alternateName)
		} else {
			otherNames = append(otherNames, alternateName)
		}
	}
	names := append(preferredNames, otherNames...)
	return names[:min(len(names), maxAlternateNameCount)]
}

// formatRegion returns text such as "Cascade Range, Washington, United States". Of a list of regions it takes
// the last, which is the narrowest. It is empty if cells have only a country, since the position tells more.
func formatRegion(cells map[column]string) string {
	var parts []string
	if regions := splitList(cells[regionColumn], ";"); len(regions) > 0 {
		parts = append(parts, regions[len(regions)-1])
	}
	if states := splitList(cells[stateColumn], ";"); len(states) > 0 {
		parts = append(parts, strings.Join(states, "/"))
	}
	if len(parts) == 0 {
		return ""
	}
	if countries := strings.Join(splitList(cells[countryColumn], ";"), "/"); !strings.HasSuffix(parts[len(parts)-1], countries) {
		parts = append(parts, countries)
	}
	return strings.Join(slices.Compact(parts), ", ")
}

func parseCountryCodes(text string) []string {
	var codes []string
	for _, name := range splitList(text, ",;/") {
		if code := geocode.FindCountryCode(name); code != "" {
			codes = append(codes, code)
		}
	}
	return codes
}

// splitList returns the non-empty parts of text between any of separators.
func splitList(text, separators string) []string {
	var parts []string
	for _, part := range strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(separators, character) }) {
		if part = collapseSpaces(part); part != "" {
			parts = append(parts, part)
		}
	}
	return parts
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
