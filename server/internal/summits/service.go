package summits

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/apperror"
	"firnline/internal/database"
)

// ErrNotFound answers a summit that is unknown or hidden from the caller.
var ErrNotFound = apperror.NotFound("This summit could not be found.")

// Service reads summits.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Get is FindVisible outside a transaction.
func (s *Service) Get(ctx context.Context, viewerID, summitID uuid.UUID) (Summit, error) {
	return FindVisible(s.db.WithContext(ctx), viewerID, summitID)
}

// ListPersonal returns ownerID's personal summits by name.
func (s *Service) ListPersonal(ctx context.Context, ownerID uuid.UUID) ([]Summit, error) {
	var summits []Summit
	err := s.db.WithContext(ctx).Scopes(ownedBy(ownerID)).Order("search_name, id").Find(&summits).Error
	return summits, err
}

// FindVisible returns a summit that viewerID may see, archived or not, or ErrNotFound.
// For a merged summit it returns the one that replaced it, whose ID is not summitID.
func FindVisible(tx *gorm.DB, viewerID, summitID uuid.UUID) (Summit, error) {
	return findCurrent(tx.Scopes(visibleTo(viewerID)), summitID)
}

// FindListed is FindVisible without other users' personal summits.
func FindListed(tx *gorm.DB, viewerID, summitID uuid.UUID) (Summit, error) {
	return findCurrent(tx.Scopes(ListedFor(viewerID)), summitID)
}

// findCurrent returns the summit of query that has summitID or has replaced it in a merge.
func findCurrent(query *gorm.DB, summitID uuid.UUID) (Summit, error) {
	var summit Summit
	err := query.Take(&summit, "id = coalesce((SELECT merged_into_id FROM removed_summits WHERE id = ?), ?)", summitID, summitID).Error
	return summit, database.MapNotFound(err, ErrNotFound)
}

// Find returns the summit of a stored outing, post or booking, which whoever sees that record may see.
// An id from a request goes to FindVisible.
func Find(tx *gorm.DB, summitID uuid.UUID) (Summit, error) {
	var summit Summit
	err := tx.Take(&summit, "id = ?", summitID).Error
	return summit, database.MapNotFound(err, ErrNotFound)
}
