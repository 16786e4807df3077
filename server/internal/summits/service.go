package summits

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/paging"
)

const defaultPageSize = 50

// ErrNotFound answers an unknown summit.
var ErrNotFound = apperror.NotFound("This summit could not be found.")

// Service reads the catalog.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Get returns a summit, archived or not, or ErrNotFound.
func (s *Service) Get(ctx context.Context, summitID uuid.UUID) (Summit, error) {
	return Find(s.db.WithContext(ctx), summitID)
}

// Find is Get within a transaction.
func Find(tx *gorm.DB, summitID uuid.UUID) (Summit, error) {
	var summit Summit
	err := tx.Take(&summit, "id = ?", summitID).Error
	return summit, database.MapNotFound(err, ErrNotFound)
}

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

// List returns unarchived summits by name, filtered by params.Q.
func (s *Service) List(ctx context.Context, params api.ListSummitsParams) (paging.Page[Summit], error) {
	after, err := paging.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return paging.Page[Summit]{}, err
	}
	db := s.db.WithContext(ctx)
	matches := db.Model(&Summit{}).Where("archived_at IS NULL")
	if text := api.GetOrDefault(params.Q, ""); text != "" {
		matches = matches.
			Select("*, NOT starts_with(search_name, normalize_search_text(?)) AS is_infix", text).
			Where("search_name LIKE '%' || normalize_search_text(?) || '%'", text)
	} else {
		matches = matches.Select("*, false AS is_infix")
	}

	query := db.Table("(?) AS matches", matches).Order("is_infix, search_name, id")
	if after != nil {
		query = query.Where("(is_infix, search_name, id) > (?, ?, ?)", after.IsInfix, after.SearchName, after.ID)
	}
	page, err := paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(row match) sortKey {
		return sortKey{IsInfix: row.IsInfix, SearchName: row.SearchName, ID: row.ID}
	})
	return paging.Page[Summit]{
		Rows:       api.MapSlice(page.Rows, func(row match) Summit { return row.Summit }),
		NextCursor: page.NextCursor,
	}, err
}
