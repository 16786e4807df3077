package geocode

import "strings"

// maxPlaceDistanceM is the distance beyond which the nearest place does not tell a position's country.
const maxPlaceDistanceM = 300_000

// Location is what a position takes from the nearest place.
// Beyond maxPlaceDistanceM, as in Antarctica, Region is empty and CountryCode is nil.
type Location struct {
	// Region is a text such as "Valais, Switzerland".
	Region string
	// CountryCode is an ISO 3166-1 alpha-2 code.
	CountryCode *string
	TimeZone    string
}

// Locate returns the region, country and time zone of position.
func Locate(position Position) (Location, error) {
	place, err := FindNearestPlace(position)
	if err != nil {
		return Location{}, err
	}
	if position.GetDistanceM(Position{Lat: place.Lat, Lng: place.Lng}) > maxPlaceDistanceM {
		return Location{TimeZone: place.TimeZone}, nil
	}
	return Location{
		Region:      strings.TrimPrefix(place.Region+", "+place.Country, ", "),
		CountryCode: new(FindCountryCode(place.Country)),
		TimeZone:    place.TimeZone,
	}, nil
}

// Preload reads the gazetteer and the time zone boundaries, which the first lookup would otherwise
// wait for. That lookup reports a failure.
func Preload() {
	_, _ = getGazetteer()
	_, _ = getTimeZoneBoundaries()
}
