package summits

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/geocode"
)

const (
	maxViewportSummitCount = 200
	maxNearbySummitCount   = 5
	nearbyRadiusM          = 2000
	centerSampleSize       = 1000
	maxAltitudeM           = 9000
	metersPerDegree        = 111_000

	// positionExpression is the key of summits_position_idx.
	positionExpression = "cube(ARRAY[lng, lat, altitude_m])"
	insideBoxCondition = positionExpression + " <@ cube(ARRAY[?, ?, ?]::float8[], ARRAY[?, ?, ?]::float8[])"
	// isHikeCondition is the predicate of summits_hike_position_idx. An unknown route type fails it.
	isHikeCondition = "route_type <> 'mountaineering'"
	// highestFirstOrder is the negated upper bound of the third dimension, which the index can sort by.
	highestFirstOrder = positionExpression + " ~> -6"
)

// whereFilterMatches selects the unarchived summits with the grades and route types of params.
func whereFilterMatches(params api.ListViewportSummitsParams) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if params.Difficulty != nil {
			query = query.Where("difficulty IN ?", *params.Difficulty)
		}
		if api.GetOrDefault(params.IsHikeOnly, false) {
			query = query.Where(isHikeCondition)
		}
		return query.Where("archived_at IS NULL")
	}
}

// ListInViewport returns the highest unarchived summits that match params, and whether lower ones were left out.
func (s *Service) ListInViewport(ctx context.Context, viewerID uuid.UUID, params api.ListViewportSummitsParams) ([]Summit, bool, error) {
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
		query := s.db.WithContext(ctx).Scopes(ListedFor(viewerID), whereFilterMatches(params)).
			Where(insideBoxCondition, longitudes[0], params.South, minAltitude, longitudes[1], params.North, maxAltitude)
		var rows []Summit
		if err := query.Order(highestFirstOrder).Clauses(database.FastStartLimit{RowCount: maxViewportSummitCount + 1}).Find(&rows).Error; err != nil {
			return nil, false, fmt.Errorf("query viewport: %w", err)
		}
		summits = append(summits, rows...)
	}
	slices.SortStableFunc(summits, func(first, second Summit) int { return cmp.Compare(second.AltitudeM, first.AltitudeM) })
	return summits[:min(len(summits), maxViewportSummitCount)], len(summits) > maxViewportSummitCount, nil
}

// FindCenter returns the middle of the one-degree cell that has the most summits, or nil if there are none.
func (s *Service) FindCenter(ctx context.Context, viewerID uuid.UUID) (*geocode.Position, error) {
	db := s.db.WithContext(ctx)
	// Ids are random, so the first ones are a uniform sample.
	sample := db.Model(&Summit{}).Select("lat, lng").Scopes(ListedFor(viewerID)).Where("archived_at IS NULL").Order("id").Limit(centerSampleSize)
	var center *geocode.Position
	err := db.Table("(?) AS sample", sample).Select("avg(lat) AS lat, avg(lng) AS lng").
		Group("round(lat), round(lng)").Order("count(*) DESC, 1").Limit(1).Scan(&center).Error
	return center, err
}

// ListNearby returns the summits, archived or not, within nearbyRadiusM of position, nearest first.
func (s *Service) ListNearby(ctx context.Context, viewerID uuid.UUID, position geocode.Position) ([]Summit, error) {
	summits, err := findWithinRadius(s.db.WithContext(ctx).Scopes(ListedFor(viewerID)), position, nearbyRadiusM)
	slices.SortFunc(summits, func(first, second Summit) int {
		return cmp.Compare(position.GetDistanceM(first.getPosition()), position.GetDistanceM(second.getPosition()))
	})
	return summits[:min(len(summits), maxNearbySummitCount)], err
}

func findWithinRadius(query *gorm.DB, position geocode.Position, radiusM float64) ([]Summit, error) {
	latMargin := radiusM / metersPerDegree
	lngMargin := latMargin / math.Cos(position.Lat*math.Pi/180)
	west, east := position.Lng-lngMargin, position.Lng+lngMargin
	if west < -180 || east > 180 {
		west, east = -180, 180
	}
	var candidates []Summit
	err := query.Where(insideBoxCondition, west, position.Lat-latMargin, 0, east, position.Lat+latMargin, maxAltitudeM).Find(&candidates).Error
	return slices.DeleteFunc(candidates, func(summit Summit) bool {
		return position.GetDistanceM(summit.getPosition()) > radiusM
	}), err
}
