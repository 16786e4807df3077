package outings

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/summits"
)

const summitListLength = 20

// recentRow is a row of recentSQL. The embedded user is the climber that the row names.
type recentRow struct {
	account.PublicUser
	HasClimber       bool
	StartAt          time.Time
	OutingID         *uuid.UUID
	ParticipantCount *int
	PostID           *uuid.UUID
}

const recentSQL = `
	SELECT outings.start_at, outings.id AS outing_id, ` + participantCountColumn + `,
		climber.id IS NOT NULL AS has_climber, climber.id, climber.display_name, climber.level, climber.photo_url
	FROM outings
	LEFT JOIN participations viewer ON viewer.outing_id = outings.id AND viewer.user_id = @viewerID AND viewer.status = 'accepted'
	LEFT JOIN users climber ON climber.id = outings.organizer_id AND climber.deletion_requested_at IS NULL AND climber.suspended_at IS NULL
	WHERE outings.summit_id = @summitID AND outings.start_at <= @now AND outings.status = 'completed'
		AND (outings.visibility = 'open' OR viewer.user_id IS NOT NULL)
	ORDER BY outings.start_at DESC, outings.id DESC
	LIMIT @limit`

// ListForSummit returns a summit's open and recent outings, or summits.ErrNotFound.
func (s *Service) ListForSummit(ctx context.Context, viewerID, summitID uuid.UUID) (api.SummitOutings, error) {
	db := s.db.WithContext(ctx)
	summit, err := summits.Find(db, summitID)
	if err != nil {
		return api.SummitOutings{}, err
	}
	var details []Detail
	openQuery := queryOpen(db, viewerID, s.clock.Now()).Where("outings.summit_id = ?", summitID)
	if err := orderSoonestFirst(openQuery, nil).Limit(summitListLength).Find(&details).Error; err != nil {
		return api.SummitOutings{}, fmt.Errorf("list open outings: %w", err)
	}
	open, err := buildResponses(db, viewerID, details)
	if err != nil {
		return api.SummitOutings{}, err
	}
	recent, err := s.listRecent(db, viewerID, summit)
	return api.SummitOutings{Open: open, Recent: recent}, err
}

func (s *Service) listRecent(db *gorm.DB, viewerID uuid.UUID, summit summits.Summit) ([]api.RecentOuting, error) {
	location, err := time.LoadLocation(summit.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load summit time zone: %w", err)
	}
	var rows []recentRow
	arguments := map[string]any{"viewerID": viewerID, "summitID": summit.ID, "now": s.clock.Now(), "limit": summitListLength}
	if err := db.Raw(recentSQL, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list recent outings: %w", err)
	}
	return api.MapSlice(rows, func(row recentRow) api.RecentOuting {
		response := api.RecentOuting{
			Date:             types.Date{Time: row.StartAt.In(location)},
			OutingID:         row.OutingID,
			ParticipantCount: row.ParticipantCount,
			PostID:           row.PostID,
		}
		if row.HasClimber {
			response.Climber = row.ToAPI()
		}
		return response
	}), nil
}
