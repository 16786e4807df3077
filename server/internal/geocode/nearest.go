package geocode

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"firnline/internal/api"
)

// sortByLatitude returns the indexes of places from south to north.
func sortByLatitude(places []place) []int32 {
	indexes := make([]int32, len(places))
	for index := range indexes {
		indexes[index] = int32(index)
	}
	slices.SortFunc(indexes, func(first, second int32) int { return cmp.Compare(places[first].Lat, places[second].Lat) })
	return indexes
}

func groupCountryCodesByTimeZone(places []place) map[string][]string {
	codes := map[string][]string{}
	for _, place := range places {
		if area := place.area; !slices.Contains(codes[area.timeZone], area.countryCode) {
			codes[area.timeZone] = append(codes[area.timeZone], area.countryCode)
		}
	}
	return codes
}

// FindNearestPlace returns the nearest place on position's side of a border, with position's time zone.
// The nearest of all is often abroad: for the Dufourspitze it is in Italy, and for Aconcagua in Chile.
func FindNearestPlace(position Position) (api.Place, error) {
	g, err := getGazetteer()
	if err != nil {
		return api.Place{}, err
	}
	boundaries, err := getTimeZoneBoundaries()
	if err != nil {
		return api.Place{}, fmt.Errorf("load time zone boundaries: %w", err)
	}
	timeZone := boundaries.GetTimezoneName(position.Lng, position.Lat)
	countryCodes, hasPlaces := g.countryCodesByTimeZone[timeZone]
	nearest := g.findNearestPlace(position, countryCodes).toAPI()
	if hasPlaces {
		nearest.TimeZone = timeZone
	}
	return nearest, nil
}

// findNearestPlace searches the countries of countryCodes, or all if it is nil.
func (g *gazetteer) findNearestPlace(position Position, countryCodes []string) place {
	start, _ := slices.BinarySearchFunc(g.latitudeIndex, position.Lat, func(placeIndex int32, lat float64) int {
		return cmp.Compare(g.places[placeIndex].Lat, lat)
	})
	var nearest place
	nearestDistanceM := math.Inf(1)
	// compare returns false once the difference in latitude alone exceeds the best distance.
	compare := func(index int) bool {
		if index < 0 || index >= len(g.latitudeIndex) {
			return false
		}
		candidate := g.places[g.latitudeIndex[index]]
		if countryCodes == nil || slices.Contains(countryCodes, candidate.area.countryCode) {
			if distanceM := position.GetDistanceM(candidate.Position); distanceM < nearestDistanceM {
				nearest, nearestDistanceM = candidate, distanceM
			}
		}
		return math.Abs(candidate.Lat-position.Lat)*radiansPerDegree*earthRadiusM < nearestDistanceM
	}
	for offset := 0; ; offset++ {
		canImproveNorth, canImproveSouth := compare(start+offset), compare(start-offset-1)
		if !canImproveNorth && !canImproveSouth {
			return nearest
		}
	}
}
