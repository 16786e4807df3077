package summits

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"firnline/internal/api"
	"firnline/internal/geocode"
)

var (
	// altitudePattern captures the digits around a thousands separator. No altitude has 3 decimals.
	altitudePattern = regexp.MustCompile(`(?i)^(?:(\d)[,.'’\p{Zs}](\d{3})|(\d+))(?:[.,]0{1,2})?\p{Zs}*m?$`)
	// controlCharacter excludes tabs and line breaks.
	controlCharacter = regexp.MustCompile(`[^\P{Cc}\t\n]`)
	degreesPattern   = regexp.MustCompile(`(?i)^([-−–+]?)(\d+(?:[.,]\d+)?(?:E[-+]\d+)?)\p{Zs}*°?\p{Zs}*([NSEW]?)$`)
)

// parseAltitude reads whole meters, as in "4478", "4,478" or "4478 m".
func parseAltitude(text string) (int, error) {
	groups := altitudePattern.FindStringSubmatch(text)
	if groups == nil {
		return 0, fmt.Errorf("altitude_m %q is not a whole number of meters", text)
	}
	return strconv.Atoi(strings.Join(groups[1:], ""))
}

// parseDegrees reads decimal degrees with a point or a comma, and with a sign or one of
// hemispheres, whose second letter is the negative one.
func parseDegrees(column, text, hemispheres string) (float64, error) {
	groups := degreesPattern.FindStringSubmatch(strings.ToUpper(text))
	if groups == nil || !strings.Contains(hemispheres, groups[3]) || (groups[1] != "" && groups[3] != "") {
		return 0, fmt.Errorf("%s %q is not in decimal degrees", column, text)
	}
	degrees, err := strconv.ParseFloat(strings.Replace(groups[2], ",", ".", 1), 64)
	if (groups[1] != "" && groups[1] != "+") || groups[3] == hemispheres[1:] {
		degrees = -degrees
	}
	return degrees, err
}

// parseRow converts a row, and checks it against schema, the contract's SummitCreate.
func parseRow(row csvRow, schema *openapi3.Schema) (Summit, error) {
	if row.err != nil {
		return Summit{}, row.err
	}
	cells := row.cells
	for _, column := range []string{"name", "region", "normal_route", "description"} {
		if controlCharacter.MatchString(cells[column]) {
			return Summit{}, fmt.Errorf("%s %.40q contains a control character", column, cells[column])
		}
	}
	altitudeM, altitudeError := parseAltitude(cells["altitude_m"])
	lat, latError := parseDegrees("lat", cells["lat"], "NS")
	lng, lngError := parseDegrees("lng", cells["lng"], "EW")
	if err := errors.Join(altitudeError, latError, lngError); err != nil {
		return Summit{}, err
	}
	request := api.SummitCreate{
		Name:        strings.Join(strings.Fields(cells["name"]), " "),
		AltitudeM:   altitudeM,
		Difficulty:  api.ToNullable(new(api.Difficulty(strings.ToUpper(cells["difficulty"])))),
		Lat:         lat,
		Lng:         lng,
		Region:      new(strings.Join(strings.Fields(cells["region"]), " ")),
		RouteType:   api.ToNullable(new(api.RouteType(strings.Join(geocode.SplitWords(cells["route_type"]), "_")))),
		TimeZone:    new(cells["time_zone"]),
		Description: new(cmp.Or(cells["description"], cells["normal_route"])),
	}
	validateCell := func(column, field string, value any) error {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](schema.Properties[field].Value.VisitJSON(value))
		if !ok {
			return nil
		}
		return fmt.Errorf("%s %.40q: %s", column, cells[column], schemaError.Reason)
	}
	if err := errors.Join(
		validateCell("name", "name", request.Name),
		validateCell("altitude_m", "altitudeM", float64(altitudeM)),
		validateCell("difficulty", "difficulty", string(request.Difficulty.MustGet())),
		validateCell("lat", "lat", lat),
		validateCell("lng", "lng", lng),
		validateCell("region", "region", *request.Region),
		validateCell("route_type", "routeType", string(request.RouteType.MustGet())),
		validateCell("description", "description", *request.Description),
	); err != nil {
		return Summit{}, err
	}
	summit, err := newSummit(request)
	if errors.Is(err, errUnknownTimeZone) {
		return Summit{}, fmt.Errorf("time_zone %q is not an IANA name such as Europe/Zurich", cells["time_zone"])
	}
	return summit, err
}
