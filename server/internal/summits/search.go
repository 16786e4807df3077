package summits

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/geocode"
	"firnline/internal/paging"
	"firnline/internal/summits/namematch"
)

const (
	defaultPageSize = 50
	// maxResultCount bounds a search, so that its cost does not grow with the catalog.
	maxResultCount = 100
	// pastedPositionRadiusM is how far from pasted coordinates a summit may be.
	pastedPositionRadiusM = 10_000
)

// SearchPage is a page of summits. Quality is that of the best match, and nil unless a name was found.
type SearchPage struct {
	paging.Page[Summit]
	Quality *api.MatchQuality
}

// search is one request's view of the summits.
type search struct {
	db         *gorm.DB
	viewerID   uuid.UUID
	isArchived bool
	// origin is the position that results should be near, or nil.
	origin *geocode.Position
}

// List returns the best matches of params.Q. Without one, it returns the summits nearest
// to the position in params, or else all summits by name.
func (s *Service) List(ctx context.Context, viewerID uuid.UUID, params api.ListSummitsParams) (SearchPage, error) {
	search := search{
		db: s.db.WithContext(ctx), viewerID: viewerID,
		isArchived: api.GetOrDefault(params.IsArchived, false), origin: geocode.NewOrigin(params.Lat, params.Lng),
	}
	text := strings.TrimSpace(api.GetOrDefault(params.Q, ""))
	limit := api.GetOrDefault(params.Limit, defaultPageSize)
	if text == "" && search.origin == nil {
		page, err := search.listByName(params.Cursor, limit)
		return SearchPage{Page: page}, err
	}
	summits, quality, err := search.findRanked(text)
	if err != nil {
		return SearchPage{}, err
	}
	page, err := paging.SlicePage(summits, params.Cursor, limit)
	return SearchPage{Page: page, Quality: quality}, err
}

// querySummits selects the summits that the search may return.
func (s search) querySummits() *gorm.DB {
	return s.db.Model(&Summit{}).Scopes(ListedFor(s.viewerID)).Where(s.getArchiveCondition())
}

func (s search) getArchiveCondition() string {
	if s.isArchived {
		return "summits.archived_at IS NOT NULL"
	}
	return "summits.archived_at IS NULL"
}

type nameKey struct {
	SearchName string
	ID         uuid.UUID
}

func (s search) listByName(cursor *string, limit int) (paging.Page[Summit], error) {
	after, err := paging.DecodeCursor[nameKey](cursor)
	if err != nil {
		return paging.Page[Summit]{}, err
	}
	query := s.querySummits().Order("search_name, id")
	if after != nil {
		query = query.Where("(search_name, id) > (?, ?)", after.SearchName, after.ID)
	}
	return paging.FindPage(query, limit, func(summit Summit) nameKey { return nameKey{SearchName: summit.SearchName, ID: summit.ID} })
}

// findRanked returns up to maxResultCount summits, best first.
func (s search) findRanked(text string) ([]Summit, *api.MatchQuality, error) {
	if text == "" {
		summits, err := s.findNearest(*s.origin, 0)
		return summits, nil, err
	}
	if position, ok := geocode.ParsePastedPosition(text); ok {
		summits, err := s.findNearest(position, pastedPositionRadiusM)
		return summits, nil, err
	}
	query := namematch.NewQuery(text)
	candidates, err := s.findCandidates(text, append(query.ListKeys(), listWellKnownKeys(query)...))
	if err != nil {
		return nil, nil, err
	}
	matches := rankMatches(query, candidates, s.origin)
	if typoKeys := query.ListTypoKeys(); len(typoKeys) > 0 && (len(matches) == 0 || matches[0].level < namematch.WordPrefix) {
		typoCandidates, err := s.findTypoCandidates(typoKeys)
		if err != nil {
			return nil, nil, err
		}
		matches = rankMatches(query, append(candidates, typoCandidates...), s.origin)
	}
	return api.MapSlice(matches, func(match match) Summit { return match.Summit }), getQuality(matches), nil
}
