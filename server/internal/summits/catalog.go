package summits

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/geocode"
)

// restrictViolationCode is how PostgreSQL 18 and later report ON DELETE RESTRICT.
const restrictViolationCode = "23001"

var errUnknownTimeZone = apperror.InvalidField("timeZone", "Use a time zone name such as Europe/Zurich.")

func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}

// newSummit takes the country, and a missing region or time zone, from the position.
// It returns errUnknownTimeZone.
func newSummit(request api.SummitCreate) (Summit, error) {
	location, err := geocode.Locate(geocode.Position{Lat: request.Lat, Lng: request.Lng})
	if err != nil {
		return Summit{}, err
	}
	timeZone := cmp.Or(strings.TrimSpace(api.GetOrDefault(request.TimeZone, "")), location.TimeZone)
	if !isTimeZone(timeZone) {
		return Summit{}, errUnknownTimeZone
	}
	return Summit{
		ID:          api.GetOrDefault(request.ID, uuid.New()),
		Name:        strings.TrimSpace(request.Name),
		AltitudeM:   request.AltitudeM,
		Difficulty:  api.FromNullable(request.Difficulty),
		Lat:         request.Lat,
		Lng:         request.Lng,
		Region:      cmp.Or(strings.TrimSpace(api.GetOrDefault(request.Region, "")), location.Region),
		CountryCode: location.CountryCode,
		Description: strings.TrimSpace(api.GetOrDefault(request.Description, "")),
		TimeZone:    timeZone,
		RouteType:   api.FromNullable(request.RouteType),
	}, nil
}

// Create stores a summit, or returns the stored one if its id exists.
func (s *Service) Create(ctx context.Context, moderatorID uuid.UUID, request api.SummitCreate) (Summit, error) {
	summit, err := newSummit(request)
	if err != nil {
		return Summit{}, err
	}
	summit.CreatedBy = &moderatorID
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&summit).Error; err != nil {
		return Summit{}, fmt.Errorf("insert summit: %w", err)
	}
	return s.Get(ctx, summit.ID)
}

// Update sets the fields in patch, or returns ErrNotFound.
func (s *Service) Update(ctx context.Context, summitID uuid.UUID, patch api.SummitPatch) (Summit, error) {
	if patch.TimeZone != nil && !isTimeZone(*patch.TimeZone) {
		return Summit{}, errUnknownTimeZone
	}
	changes := database.Changes{}
	database.SetTrimmedField(changes, "name", patch.Name)
	database.SetField(changes, "altitude_m", patch.AltitudeM)
	database.SetNullableField(changes, "difficulty", patch.Difficulty)
	database.SetField(changes, "lat", patch.Lat)
	database.SetField(changes, "lng", patch.Lng)
	database.SetTrimmedField(changes, "region", patch.Region)
	database.SetTrimmedField(changes, "description", patch.Description)
	database.SetField(changes, "time_zone", patch.TimeZone)
	database.SetNullableField(changes, "route_type", patch.RouteType)
	if patch.IsArchived != nil {
		changes["archived_at"] = nil
		if *patch.IsArchived {
			changes["archived_at"] = s.db.NowFunc()
		}
	}
	if err := s.db.WithContext(ctx).Model(&Summit{}).Where("id = ?", summitID).Updates(changes).Error; err != nil {
		return Summit{}, fmt.Errorf("update summit: %w", err)
	}
	return s.Get(ctx, summitID)
}

// Remove deletes a summit, or archives it if a foreign key restricts the deletion.
// It succeeds for an unknown summit.
func (s *Service) Remove(ctx context.Context, summitID uuid.UUID) (isArchived bool, err error) {
	err = s.db.WithContext(ctx).Delete(&Summit{}, "id = ?", summitID).Error
	if !isForeignKeyViolation(err) {
		return false, err
	}
	_, err = s.Update(ctx, summitID, api.SummitPatch{IsArchived: new(true)})
	return true, err
}

func isForeignKeyViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return errors.Is(err, gorm.ErrForeignKeyViolated) || (ok && postgresError.Code == restrictViolationCode)
}
