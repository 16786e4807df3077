package summits

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"firnline/internal/api"
)

const (
	// sampleGridSize is the number of cells along each edge of a viewport.
	sampleGridSize = 6
	// sampleCandidateCount is how many summits around a cell's center compete for it.
	sampleCandidateCount = 10

	// sampleCandidatesQuery reads summits_point_idx once for each cell. Longitudes wrap at the antimeridian.
	sampleCandidatesQuery = `
		SELECT x, y, candidates.id
		FROM generate_series(0, CAST(@lastIndex AS integer)) AS x, generate_series(0, CAST(@lastIndex AS integer)) AS y,
			LATERAL (SELECT @west + x * CAST(@width AS float8) AS unwrapped_west, @south + y * CAST(@height AS float8) AS south) AS corner,
			LATERAL (SELECT unwrapped_west - 360 * CAST(unwrapped_west >= 180 AS integer) AS west) AS wrapped,
			LATERAL (SELECT box(point(west, south), point(west + @width, south + @height)) AS bounds) AS cell,
			LATERAL (
				SELECT id FROM summits WHERE point(lng, lat) <@ bounds
				ORDER BY point(lng, lat) <-> center(bounds) LIMIT @candidateCount
			) AS candidates`
)

// SampleViewport returns up to one matching summit for each cell of a grid over the viewport that has
// none of listed. The highest summits gather in one range, and would leave the rest of a wide map empty.
func (s *Service) SampleViewport(ctx context.Context, viewerID uuid.UUID, params api.ListViewportSummitsParams, listed []Summit) ([]Summit, error) {
	width := params.East - params.West
	if width < 0 {
		width += 360
	}
	cellWidth, cellHeight := width/sampleGridSize, (params.North-params.South)/sampleGridSize
	db := s.db.WithContext(ctx)
	candidates := db.Raw(sampleCandidatesQuery, map[string]any{
		"west": params.West, "south": params.South, "width": cellWidth, "height": cellHeight,
		"lastIndex": sampleGridSize - 1, "candidateCount": sampleCandidateCount,
	})
	// The limit keeps this a lookup by id.
	summit := db.Model(&Summit{}).Scopes(ListedFor(viewerID), whereFilterMatches(params)).Where("summits.id = candidates.id").
		Where("altitude_m BETWEEN ? AND ?", api.GetOrDefault(params.MinAltitudeM, 0), api.GetOrDefault(params.MaxAltitudeM, maxAltitudeM)).Limit(1)
	var sample []Summit
	err := db.Raw("SELECT DISTINCT ON (x, y) summits.* FROM (?) AS candidates, LATERAL (?) AS summits ORDER BY x, y, altitude_m DESC",
		candidates, summit).Scan(&sample).Error
	if err != nil {
		return nil, fmt.Errorf("sample viewport: %w", err)
	}
	getCell := func(summit Summit) [2]int {
		return [2]int{int(math.Mod(summit.Lng-params.West+360, 360) / cellWidth), int((summit.Lat - params.South) / cellHeight)}
	}
	occupiedCells := map[[2]int]bool{}
	for _, summit := range listed {
		occupiedCells[getCell(summit)] = true
	}
	// A summit on the edge between two cells can win both.
	return slices.DeleteFunc(sample, func(summit Summit) bool {
		isOccupied := occupiedCells[getCell(summit)]
		occupiedCells[getCell(summit)] = true
		return isOccupied
	}), nil
}
