package guides

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/paging"
)

const (
	defaultPageSize = 30
	maxPinCount     = 200
	earthRadiusKm   = 6371.0088

	listingColumns = "guide_profiles.*, users.display_name, users.level, users.photo_url"
	chordLengthSQL = "(to_unit_vector(lat, lng) <-> to_unit_vector(?, ?))"
	sortNameSQL    = "normalize_search_text(users.display_name)"
)

var (
	// ErrNotFound answers a guide who is unknown, unverified or hidden from the caller.
	ErrNotFound = apperror.NotFound("This guide is not available.")

	errPartialPosition = apperror.InvalidField("lat", "Give both a latitude and a longitude.")
)

// Listing is a verified guide as other people see them.
type Listing struct {
	Profile
	DisplayName string
	Level       api.Level
	PhotoURL    *string
	// ChordLength is the distance from the origin on the unit sphere, and nil without an origin.
	ChordLength *float64
	SortName    string
}

type listingKey struct {
	ChordLength float64
	SortName    string
	UserID      uuid.UUID
}

type position struct {
	Lat *float64
	Lng *float64
}

// ToAPI returns the guide's response.
func (l Listing) ToAPI() api.Guide {
	guide := api.Guide{
		User:    api.PublicUser{ID: l.UserID, DisplayName: l.DisplayName, Level: l.Level, PhotoURL: api.ToNullable(l.PhotoURL)},
		Profile: l.getPublicFields(),
	}
	if l.ChordLength != nil {
		guide.DistanceKm = new(2 * earthRadiusKm * math.Asin(min(*l.ChordLength/2, 1)))
	}
	return guide
}

func (l Listing) toAPIPin() api.GuidePin {
	return api.GuidePin{ID: l.UserID, DisplayName: l.DisplayName, PhotoURL: api.ToNullable(l.PhotoURL), AreaName: l.AreaName, Lat: l.Lat, Lng: l.Lng}
}

// queryVisible selects the verified guides that viewerID may see and book.
func queryVisible(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("guide_profiles").Joins("JOIN users ON users.id = guide_profiles.user_id").
		Where("guide_profiles.status = 'verified' AND users.role <> 'climber'").
		Scopes(account.WhereActive).
		Where("NOT EXISTS (SELECT FROM block_pairs WHERE block_pairs.user_id = ? AND other_user_id = users.id)", viewerID)
}

// RequireVisible returns ErrNotFound unless viewerID may see the guide.
func RequireVisible(db *gorm.DB, viewerID, guideID uuid.UUID) error {
	isVisible, err := database.Exists(queryVisible(db, viewerID).Where("users.id = ?", guideID))
	if err == nil && !isVisible {
		return ErrNotFound
	}
	return err
}

// LockBookable returns a guide that clientID may book, or ErrNotFound. It blocks a change of
// the profile, such as a revocation, until tx ends.
func LockBookable(tx *gorm.DB, clientID, guideID uuid.UUID) (Profile, error) {
	var profile Profile
	err := queryVisible(tx, clientID).Select("guide_profiles.*").
		Clauses(clause.Locking{Strength: clause.LockingStrengthShare, Table: clause.Table{Name: clause.CurrentTable}}).
		Take(&profile, "users.id = ?", guideID).Error
	return profile, database.MapNotFound(err, ErrNotFound)
}

// findOrigin returns requested, or else the viewer's home area. Its fields are nil if there is neither.
func findOrigin(db *gorm.DB, viewerID uuid.UUID, requested position) (position, error) {
	if (requested.Lat == nil) != (requested.Lng == nil) {
		return position{}, errPartialPosition
	}
	if requested.Lat != nil {
		return requested, nil
	}
	var viewer account.User
	if err := db.Select("home_lat", "home_lng").Take(&viewer, "id = ?", viewerID).Error; err != nil {
		return position{}, fmt.Errorf("query home area: %w", err)
	}
	return position{Lat: viewer.HomeLat, Lng: viewer.HomeLng}, nil
}

func selectWithDistance(query *gorm.DB, origin position) *gorm.DB {
	return query.Select(listingColumns+", "+chordLengthSQL+" AS chord_length", origin.Lat, origin.Lng)
}

// Get returns a guide that viewerID may see, or ErrNotFound.
func (s *Service) Get(ctx context.Context, viewerID, guideID uuid.UUID, params api.GetGuideParams) (Listing, error) {
	db := s.db.WithContext(ctx)
	origin, err := findOrigin(db, viewerID, position{Lat: params.Lat, Lng: params.Lng})
	if err != nil {
		return Listing{}, err
	}
	var guide Listing
	err = selectWithDistance(queryVisible(db, viewerID), origin).Take(&guide, "users.id = ?", guideID).Error
	return guide, database.MapNotFound(err, ErrNotFound)
}

// List returns a page of guides by distance, or by name if there is no origin.
func (s *Service) List(ctx context.Context, viewerID uuid.UUID, params api.ListGuidesParams) (paging.Page[Listing], error) {
	db := s.db.WithContext(ctx)
	after, err := paging.DecodeCursor[listingKey](params.Cursor)
	if err != nil {
		return paging.Page[Listing]{}, err
	}
	origin, err := findOrigin(db, viewerID, position{Lat: params.Lat, Lng: params.Lng})
	if err != nil {
		return paging.Page[Listing]{}, err
	}
	limit := api.GetOrDefault(params.Limit, defaultPageSize)
	query := queryVisible(db, viewerID)
	if params.Specialty != nil {
		// With @>, a generic plan expects one match, and sorts all of them.
		query = query.Where("jsonb_exists(specialties, ?)", *params.Specialty)
	}
	if origin.Lat == nil {
		query = orderByName(query, after)
	} else {
		// The distance index cannot break ties, so the outer query orders the nearest guides by id.
		nearest := orderByDistance(query, origin, after).Clauses(database.FastStartLimit{RowCount: limit + 1, WithTies: true})
		query = db.Table("(?) AS nearest", nearest).Select("*").Order("chord_length, user_id")
	}
	return paging.FindPageInIndexOrder(query, limit, func(guide Listing) listingKey {
		return listingKey{ChordLength: api.GetOrDefault(guide.ChordLength, 0), SortName: guide.SortName, UserID: guide.UserID}
	})
}

func orderByName(query *gorm.DB, after *listingKey) *gorm.DB {
	if after != nil {
		query = query.Where("("+sortNameSQL+", users.id) > (?, ?)", after.SortName, after.UserID)
	}
	return query.Select(listingColumns + ", " + sortNameSQL + " AS sort_name").Order("sort_name, users.id")
}

func orderByDistance(query *gorm.DB, origin position, after *listingKey) *gorm.DB {
	if after != nil {
		query = query.Where("("+chordLengthSQL+", users.id) > (?, ?)", origin.Lat, origin.Lng, after.ChordLength, after.UserID)
	}
	return selectWithDistance(query, origin).Order("chord_length")
}

// ListPins returns the guides in box that are nearest to its center.
func (s *Service) ListPins(ctx context.Context, viewerID uuid.UUID, box api.ListGuidePinsParams) ([]Listing, error) {
	query := queryVisible(s.db.WithContext(ctx), viewerID).Where("lat BETWEEN ? AND ?", box.South, box.North)
	centerLng := (box.West + box.East) / 2
	if box.West <= box.East {
		query = query.Where("lng BETWEEN ? AND ?", box.West, box.East)
	} else {
		query = query.Where("lng >= ? OR lng <= ?", box.West, box.East)
		centerLng += 180
	}
	var guides []Listing
	err := query.
		Select("user_id, area_name, lat, lng, display_name, photo_url, "+chordLengthSQL+" AS chord_length", (box.South+box.North)/2, centerLng).
		Order("chord_length").Limit(maxPinCount).Find(&guides).Error
	return guides, err
}
