package geocode

import (
	"cmp"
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

// FindNearestPlace returns the place nearest to position.
func FindNearestPlace(position Position) (api.Place, error) {
	g, err := getGazetteer()
	if err != nil {
		return api.Place{}, err
	}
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
		if distanceM := position.GetDistanceM(candidate.Position); distanceM < nearestDistanceM {
			nearest, nearestDistanceM = candidate, distanceM
		}
		return math.Abs(candidate.Lat-position.Lat)*radiansPerDegree*earthRadiusM < nearestDistanceM
	}
	for offset := 0; ; offset++ {
		canImproveNorth, canImproveSouth := compare(start+offset), compare(start-offset-1)
		if !canImproveNorth && !canImproveSouth {
			return nearest.toAPI(), nil
		}
	}
}
