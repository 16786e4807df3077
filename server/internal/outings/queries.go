package outings

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/paging"
)

const defaultPageSize = 50

var participantCountColumn = formatPartySizeSQL("outings.id") + " AS participant_count"

const guideIDColumn = `(SELECT guide_id FROM bookings
	WHERE bookings.outing_id = outings.id AND due_at IS NOT NULL AND accepted_at IS NOT NULL ORDER BY due_at DESC LIMIT 1) AS guide_id`

// QueryVisible selects the Details that viewerID may see. It is the one visibility rule for
// lists and details. Further conditions can use "viewer", the viewer's participation row.
func QueryVisible(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Model(&Detail{}).
		Select([]string{"outings.*", "viewer.status AS participation_status", "viewer.was_removed IS TRUE AS was_removed", participantCountColumn, guideIDColumn}).
		Joins("LEFT JOIN participations viewer ON viewer.outing_id = outings.id AND viewer.user_id = ?", viewerID).
		InnerJoins("Summit").
		Where("outings.visibility = 'open' OR viewer." + isPendingOrAccepted)
}

// FindVisible returns an outing that viewerID may see, or ErrNotFound.
func FindVisible(db *gorm.DB, viewerID, outingID uuid.UUID) (Detail, error) {
	var detail Detail
	err := QueryVisible(db, viewerID).Take(&detail, "outings.id = ?", outingID).Error
	return detail, database.MapNotFound(err, ErrNotFound)
}

// Lock locks an outing's row until tx ends, whoever may see it. Every change to an outing's
// status, capacity or participants runs under this lock.
func Lock(tx *gorm.DB, outingID uuid.UUID) (Outing, error) {
	var outing Outing
	err := tx.Clauses(database.ForUpdate).Take(&outing, "id = ?", outingID).Error
	return outing, database.MapNotFound(err, ErrNotFound)
}

// LockVisible is Lock followed by FindVisible. The second statement takes a new snapshot,
// so ParticipantCount includes what the previous lock holder committed.
func LockVisible(tx *gorm.DB, viewerID, outingID uuid.UUID) (Detail, error) {
	if _, err := Lock(tx, outingID); err != nil {
		return Detail{}, err
	}
	return FindVisible(tx, viewerID, outingID)
}

// FindAsParticipant is FindVisible, and returns ErrNotFound unless userID is accepted.
func FindAsParticipant(db *gorm.DB, userID, outingID uuid.UUID) (Detail, error) {
	detail, err := FindVisible(db, userID, outingID)
	if err == nil && !detail.IsViewerAccepted() {
		return Detail{}, ErrNotFound
	}
	return detail, err
}

// LockAsParticipant is Lock followed by FindAsParticipant.
func LockAsParticipant(tx *gorm.DB, userID, outingID uuid.UUID) (Detail, error) {
	if _, err := Lock(tx, outingID); err != nil {
		return Detail{}, err
	}
	return FindAsParticipant(tx, userID, outingID)
}

// ListAcceptedUserIDs returns the organizer and the accepted participants.
func ListAcceptedUserIDs(db *gorm.DB, outingID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Model(&Participation{}).Scopes(WhereAccepted).Where("outing_id = ?", outingID).Pluck("user_id", &userIDs).Error
	return userIDs, err
}

// Get returns an outing that viewerID may see, or ErrNotFound.
func (s *Service) Get(ctx context.Context, viewerID, outingID uuid.UUID) (View, error) {
	db := s.db.WithContext(ctx)
	detail, err := FindVisible(db, viewerID, outingID)
	if err != nil {
		return View{}, err
	}
	views, err := loadViews(db, viewerID, []Detail{detail})
	if err != nil {
		return View{}, err
	}
	return views[0], nil
}

// List returns a page of the outings in params.Scope.
func (s *Service) List(ctx context.Context, viewerID uuid.UUID, params api.ListOutingsParams) (paging.Page[View], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[View]{}, err
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	const isUpcoming = "outings.status = 'planned' AND outings.ends_at > ?"
	var query *gorm.DB
	switch api.GetOrDefault(params.Scope, api.OutingScopeUpcoming) {
	case api.OutingScopeUpcoming:
		query = QueryVisible(db, viewerID).Where(isUpcoming, now).
			Where("viewer."+isPendingOrAccepted).
			Where("viewer."+isAccepted+" OR outings.start_at > ?", now)
		query = orderSoonestFirst(query, after)
	case api.OutingScopePast:
		query = QueryVisible(db, viewerID).Scopes(WhereAcceptedAs("viewer")).Where("NOT ("+isUpcoming+")", now)
		query = orderLatestFirst(query, after)
	case api.OutingScopeOpen:
		// As a condition on "viewer", this is estimated at one row, and PostgreSQL sorts all open outings.
		const isOutsider = "NOT EXISTS (SELECT FROM participations WHERE outing_id = outings.id AND user_id = ? AND status <> 'left')"
		query = queryOpen(db, viewerID, now).Where(isOutsider, viewerID)
		query = orderSoonestFirst(query, after)
	}
	page, err := paging.FindPageInIndexOrder(query, api.GetOrDefault(params.Limit, defaultPageSize), func(detail Detail) paging.TimeKey {
		return paging.TimeKey{Time: detail.StartAt, ID: detail.ID}
	})
	if err != nil {
		return paging.Page[View]{}, err
	}
	views, err := loadViews(db, viewerID, page.Rows)
	return paging.Page[View]{Rows: views, NextCursor: page.NextCursor}, err
}

// queryOpen selects the open outings that have not started and whose organizer can answer viewerID's request.
func queryOpen(db *gorm.DB, viewerID uuid.UUID, now time.Time) *gorm.DB {
	return QueryVisible(db, viewerID).
		Where("outings.visibility = 'open' AND outings.status = 'planned' AND outings.start_at > ?", now).
		Scopes(WhereOrganizerReachable(viewerID))
}

func orderSoonestFirst(query *gorm.DB, after *paging.TimeKey) *gorm.DB {
	if after != nil {
		query = query.Where("(outings.start_at, outings.id) > (?, ?)", after.Time, after.ID)
	}
	return query.Order("outings.start_at, outings.id")
}

func orderLatestFirst(query *gorm.DB, after *paging.TimeKey) *gorm.DB {
	if after != nil {
		query = query.Where("(outings.start_at, outings.id) < (?, ?)", after.Time, after.ID)
	}
	return query.Order("outings.start_at DESC, outings.id DESC")
}
