package knowledge

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/outings"
	"firnline/internal/summits"
)

// Catalog provides the summits and outings that answers mention.
type Catalog interface {
	// FindSummits returns the listed summits that the viewer may see and whose SearchName is one of searchNames, highest first.
	FindSummits(ctx context.Context, viewerID uuid.UUID, searchNames []string) ([]summits.Summit, error)
	// ListRecentOutings returns the summit's past outings that the viewer may see, newest first.
	ListRecentOutings(ctx context.Context, viewerID, summitID uuid.UUID) ([]outings.RecentOuting, error)
}

const maxNamesakeCount = 50

type databaseCatalog struct {
	db      *gorm.DB
	outings *outings.Service
}

// NewDatabaseCatalog returns the production Catalog.
func NewDatabaseCatalog(db *gorm.DB, outingService *outings.Service) Catalog {
	return databaseCatalog{db: db, outings: outingService}
}

func (c databaseCatalog) FindSummits(ctx context.Context, viewerID uuid.UUID, searchNames []string) ([]summits.Summit, error) {
	var found []summits.Summit
	err := c.db.WithContext(ctx).Scopes(summits.VisibleTo(viewerID)).Where("archived_at IS NULL AND search_name IN ?", searchNames).
		Order("altitude_m DESC, id").Limit(maxNamesakeCount).Find(&found).Error
	if err != nil {
		return nil, fmt.Errorf("find summits by name: %w", err)
	}
	return found, nil
}

func (c databaseCatalog) ListRecentOutings(ctx context.Context, viewerID, summitID uuid.UUID) ([]outings.RecentOuting, error) {
	lists, err := c.outings.ListForSummit(ctx, viewerID, summitID)
	return lists.Recent, err
}
