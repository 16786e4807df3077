package summits

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/apperror"
	"firnline/internal/database"
)

// ErrNotFound answers an unknown summit.
var ErrNotFound = apperror.NotFound("This summit could not be found.")

// Service reads and edits the catalog.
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
