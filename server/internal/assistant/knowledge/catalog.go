package knowledge

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

// Catalog provides the summits and outings that a question can refer to.
type Catalog interface {
	// FindSummits returns the listed summits that viewerID may see and whose SearchName is one of searchNames, highest first.
	FindSummits(ctx context.Context, viewerID uuid.UUID, searchNames []string) ([]summits.Summit, error)
	// SearchSummits returns the best matches of the map's search, which allows typos, partial names and other names.
	SearchSummits(ctx context.Context, viewerID uuid.UUID, text string) ([]summits.Summit, error)
	// ListUpcomingOutings returns the planned outings of userID that have not ended, soonest first.
	ListUpcomingOutings(ctx context.Context, userID uuid.UUID, now time.Time) ([]outings.Detail, error)
	// ListForSummit is outings.Service.ListForSummit.
	ListForSummit(ctx context.Context, viewerID, summitID uuid.UUID) (outings.SummitLists, error)
}

const maxRowCount = 100

type databaseCatalog struct {
	*outings.Service
	summitService *summits.Service
	db            *gorm.DB
}

// NewDatabaseCatalog returns the production Catalog.
func NewDatabaseCatalog(db *gorm.DB, summitService *summits.Service, outingService *outings.Service) Catalog {
	return databaseCatalog{Service: outingService, summitService: summitService, db: db}
}

func (c databaseCatalog) FindSummits(ctx context.Context, viewerID uuid.UUID, searchNames []string) ([]summits.Summit, error) {
	var found []summits.Summit
	err := c.db.WithContext(ctx).Scopes(summits.ListedFor(viewerID)).Where("archived_at IS NULL AND search_name IN ?", searchNames).
		Order("altitude_m DESC, id").Limit(maxRowCount).Find(&found).Error
	return found, err
}

func (c databaseCatalog) SearchSummits(ctx context.Context, viewerID uuid.UUID, text string) ([]summits.Summit, error) {
	page, err := c.summitService.List(ctx, viewerID, api.ListSummitsParams{Q: &text, Limit: new(offeredTitleCount)})
	return page.Rows, err
}

func (c databaseCatalog) ListUpcomingOutings(ctx context.Context, userID uuid.UUID, now time.Time) ([]outings.Detail, error) {
	var found []outings.Detail
	err := outings.QueryVisible(c.db.WithContext(ctx), userID).
		Where("viewer.status = ? AND outings.status = ? AND outings.ends_at > ?", api.ParticipationStatusAccepted, api.OutingStatusPlanned, now).
		Order("outings.start_at").Limit(maxRowCount).Find(&found).Error
	return found, err
}
