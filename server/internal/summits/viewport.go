package summits

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/geocode"
)

const (
	maxViewportSummitCount = 200
	maxAltitudeM           = 9000
	// duplicateRadiusM is the distance within which two summits may be the same one.
	duplicateRadiusM = 200
	metersPerDegree  = 111_000

	// positionExpression is the key of summits_position_idx.
	positionExpression = "cube(ARRAY[lng, lat, altitude_m])"
	insideBoxCondition = positionExpression + " <@ cube(ARRAY[?, ?, ?]::float8[], ARRAY[?, ?, ?]::float8[])"
	// highestFirstOrder is the negated upper bound of the third dimension, which the index can sort by.
	highestFirstOrder = positionExpression + " ~> -6"
)

// ListInViewport returns the highest unarchived summits that match params, and whether lower ones were left out.
func (s *Service) ListInViewport(ctx context.Context, params api.ListViewportSummitsParams) ([]Summit, bool, error) {
	minAltitude := api.GetOrDefault(params.MinAltitudeM, 0)
	maxAltitude := api.GetOrDefault(params.MaxAltitudeM, maxAltitudeM)
	if params.South > params.North {
		return nil, false, apperror.InvalidField("south", "The south edge can't be above the north edge.")
	}
	if minAltitude > maxAltitude {
		return nil, false, apperror.InvalidField("minAltitudeM", "The lowest altitude can't be above the highest.")
	}
	longitudeRanges := [][2]float64{{params.West, params.East}}
	if params.West > params.East {
		longitudeRanges = [][2]float64{{params.West, 180}, {-180, params.East}}
	}

	var summits []Summit
	for _, longitudes := range longitudeRanges {
		query := s.db.WithContext(ctx).Where("archived_at IS NULL").
			Where(insideBoxCondition, longitudes[0], params.South, minAltitude, longitudes[1], params.North, maxAltitude)
		if params.Difficulty != nil {
			query = query.Where("difficulty IN ?", *params.Difficulty)
		}
		var rows []Summit
		if err := query.Order(highestFirstOrder).Clauses(database.FastStartLimit{RowCount: maxViewportSummitCount + 1}).Find(&rows).Error; err != nil {
			return nil, false, fmt.Errorf("query viewport: %w", err)
		}
		summits = append(summits, rows...)
	}
	slices.SortStableFunc(summits, func(first, second Summit) int { return cmp.Compare(second.AltitudeM, first.AltitudeM) })
	return summits[:min(len(summits), maxViewportSummitCount)], len(summits) > maxViewportSummitCount, nil
}

// densestCellQuery groups by one-degree cells. Ids are random, so the first 1,000 are a uniform sample.
const densestCellQuery = `
	SELECT avg(lat) AS lat, avg(lng) AS lng
	FROM (SELECT lat, lng FROM summits WHERE archived_at IS NULL ORDER BY id LIMIT 1000) AS sample
	GROUP BY round(lat), round(lng)
	ORDER BY count(*) DESC, 1
	LIMIT 1`

// FindCenter returns the middle of the densest part of the catalog, or nil if the catalog is empty.
func (s *Service) FindCenter(ctx context.Context) (*geocode.Position, error) {
	var center *geocode.Position
	err := s.db.WithContext(ctx).Raw(densestCellQuery).Scan(&center).Error
	return center, err
}

// ListNearby returns the summits, archived or not, within duplicateRadiusM of position.
func (s *Service) ListNearby(ctx context.Context, position geocode.Position) ([]Summit, error) {
	return findNearby(s.db.WithContext(ctx), position)
}

func findNearby(query *gorm.DB, position geocode.Position) ([]Summit, error) {
	latMargin := float64(duplicateRadiusM) / metersPerDegree
	lngMargin := latMargin / math.Cos(position.Lat*math.Pi/180)
	west, east := position.Lng-lngMargin, position.Lng+lngMargin
	if west < -180 || east > 180 {
		west, east = -180, 180
	}
	var candidates []Summit
	err := query.Where(insideBoxCondition, west, position.Lat-latMargin, 0, east, position.Lat+latMargin, maxAltitudeM).Find(&candidates).Error
	return slices.DeleteFunc(candidates, func(summit Summit) bool {
		return position.GetDistanceM(geocode.Position{Lat: summit.Lat, Lng: summit.Lng}) > duplicateRadiusM
	}), err
}
