package summits

import (
	"fmt"
	"math"

	"gorm.io/gorm"
)

const (
	// Within duplicateRadiusM, a shared name is the same summit.
	duplicateRadiusM = 200
	// Some lists round positions to a minute of arc. Within roundingRadiusM, a shared name at nearly the same altitude is the same summit.
	roundingRadiusM    = 1500
	altitudeToleranceM = 15
)

// duplicateIndex has the catalog's summits by latitude band. A band is roundingRadiusM wide.
type duplicateIndex map[int][]Summit

func loadDuplicateIndex(tx *gorm.DB) (duplicateIndex, error) {
	var summits []Summit
	if err := tx.Scopes(InCatalog).Select("name", "alternate_names", "altitude_m", "lat", "lng").Find(&summits).Error; err != nil {
		return nil, fmt.Errorf("read the catalog: %w", err)
	}
	index := duplicateIndex{}
	for _, summit := range summits {
		index.add(summit)
	}
	return index, nil
}

func getLatitudeBand(lat float64) int {
	return int(math.Floor(lat * metersPerDegree / roundingRadiusM))
}

func (d duplicateIndex) add(summit Summit) {
	band := getLatitudeBand(summit.Lat)
	d[band] = append(d[band], summit)
}

func (d duplicateIndex) contains(summit Summit) bool {
	band := getLatitudeBand(summit.Lat)
	for _, neighbors := range [][]Summit{d[band], d[band-1], d[band+1]} {
		for index := range neighbors {
			if isSameSummit(&summit, &neighbors[index]) {
				return true
			}
		}
	}
	return false
}

func isSameSummit(first, second *Summit) bool {
	distanceM := first.getPosition().GetDistanceM(second.getPosition())
	if distanceM > roundingRadiusM {
		return false
	}
	hasSameAltitude := math.Abs(float64(first.AltitudeM-second.AltitudeM)) <= altitudeToleranceM
	if distanceM > duplicateRadiusM && !hasSameAltitude {
		return false
	}
	return first.Name == second.Name || first.parseNames().SharesName(second.parseNames())
}
