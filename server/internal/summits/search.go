package summits

import (
	"context"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/paging"
)

const (
	defaultPageSize = 50
	// minInfixLength is the shortest text that the trigram index can find.
	minInfixLength = 3
	// prefixCondition is a range, so that a generic query plan uses the name index too.
	prefixCondition = "search_name >= normalize_search_text(@text) AND search_name < normalize_search_text(@text) || chr(1114111)"
	infixCondition  = "search_name LIKE '%' || normalize_search_text(@text) || '%' AND NOT starts_with(search_name, normalize_search_text(@text))"
)

// match is a search result. IsInfix is false if the name starts with the search text.
type match struct {
	Summit
	IsInfix bool
}

type sortKey struct {
	IsInfix    bool
	SearchName string
	ID         uuid.UUID
}

// List returns summits by name: those that start with params.Q, then those that contain it.
func (s *Service) List(ctx context.Context, viewerID uuid.UUID, params api.ListSummitsParams) (paging.Page[Summit], error) {
	after, err := paging.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return paging.Page[Summit]{}, err
	}
	db := s.db.WithContext(ctx)
	text := strings.TrimSpace(api.GetOrDefault(params.Q, ""))
	limit := api.GetOrDefault(params.Limit, defaultPageSize)

	queryMatches := func(condition string, isInfix bool) *gorm.DB {
		query := db.Model(&Summit{}).Scopes(VisibleTo(viewerID)).Select("*, ?::boolean AS is_infix", isInfix).
			Where(condition, map[string]any{"text": text}).Order("search_name, id").Limit(limit + 1)
		if after != nil && after.IsInfix == isInfix {
			query = query.Where("(search_name, id) > (?, ?)", after.SearchName, after.ID)
		}
		if api.GetOrDefault(params.IsArchived, false) {
			return query.Where("archived_at IS NOT NULL")
		}
		return query.Where("archived_at IS NULL")
	}

	var query *gorm.DB
	switch {
	case after != nil && after.IsInfix:
		query = queryMatches(infixCondition, true)
	case utf8.RuneCountInString(text) < minInfixLength:
		query = queryMatches(prefixCondition, false)
	default:
		// The infix search costs more, so it runs only if the prefix matches leave room on the page.
		infixMatches := queryMatches(infixCondition, true).Where("(SELECT count(*) FROM prefix_matches) <= ?", limit)
		query = db.Table("(WITH prefix_matches AS (?) TABLE prefix_matches UNION ALL (?)) AS matches",
			queryMatches(prefixCondition, false), infixMatches).Select("*").Order("is_infix, search_name, id")
	}
	page, err := paging.FindPage(query, limit, func(row match) sortKey {
		return sortKey{IsInfix: row.IsInfix, SearchName: row.SearchName, ID: row.ID}
	})
	return paging.Page[Summit]{
		Rows:       api.MapSlice(page.Rows, func(row match) Summit { return row.Summit }),
		NextCursor: page.NextCursor,
	}, err
}
