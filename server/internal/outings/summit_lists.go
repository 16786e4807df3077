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

// SummitLists holds the outings that a summit's page shows.
type SummitLists struct {
	Open   []View
	Recent []RecentOuting
}

// RecentOuting is a row of recentSQL.
type RecentOuting struct {
	// Climber is zero if that account is inactive.
	Climber account.PublicUser `gorm:"embedded"`
	// StartAt is in the summit's time zone.
	StartAt          time.Time
	OutingID         *uuid.UUID
	ParticipantCount *int
	PostID           *uuid.UUID
	Outcome          *api.OutingOutcome
	// ConditionsNote is nil if its author is inactive or has a block with the viewer.
	ConditionsNote *string
}

// ToAPI returns the row's response.
func (r RecentOuting) ToAPI() api.RecentOuting {
	response := api.RecentOuting{
		Date:             types.Date{Time: r.StartAt},
		OutingID:         r.OutingID,
		ParticipantCount: r.ParticipantCount,
		PostID:           r.PostID,
		Outcome:          r.Outcome,
		ConditionsNote:   r.ConditionsNote,
	}
	if r.Climber.ID != uuid.Nil {
		response.Climber = r.Climber.ToAPI()
	}
	return response
}

// recentSQL lists the completed outings that the viewer may open, and the started ones that a
// visible post shares. A row that the viewer may not open has only the post and its author.
var recentSQL = `
	WITH recent AS (
		SELECT outings.id, outings.start_at, outings.organizer_id, outings.outcome, outings.conditions_note,
			access.can_open, post.id AS post_id, post.author_id
		FROM outings
		CROSS JOIN LATERAL (
			SELECT outings.visibility = 'open' OR (
				SELECT count(*) FROM participations WHERE outing_id = outings.id AND user_id = @viewerID AND ` + AcceptedCondition + `
			) > 0 AS can_open
		) access
		LEFT JOIN LATERAL (
			SELECT id, author_id FROM visible_posts
			WHERE outing_id = outings.id
				AND NOT EXISTS (SELECT FROM block_pairs WHERE user_id = @viewerID AND other_user_id = author_id)
			ORDER BY created_at, id LIMIT 1
		) post ON true
		WHERE outings.summit_id = @summitID AND outings.start_at <= @now AND outings.status <> 'cancelled'
			AND (post.id IS NOT NULL OR (outings.status = 'completed' AND access.can_open))
		ORDER BY outings.start_at DESC, outings.id DESC
		LIMIT @limit
	)
	SELECT start_at,
		CASE WHEN can_open THEN recent.id END AS outing_id,
		CASE WHEN can_open THEN ` + formatPartySizeSQL("recent.id") + ` END AS participant_count,
		CASE WHEN NOT can_open THEN post_id END AS post_id,
		CASE WHEN can_open THEN outcome END AS outcome,
		CASE WHEN can_open AND users.id IS NOT NULL
			AND NOT EXISTS (SELECT FROM block_pairs WHERE user_id = @viewerID AND other_user_id = users.id)
			THEN NULLIF(conditions_note, '') END AS conditions_note,
		users.id, users.display_name, users.level, users.photo_url
	FROM recent
	LEFT JOIN users ON users.id = CASE WHEN can_open THEN organizer_id ELSE author_id END
		AND ` + account.ActiveCondition + `
	ORDER BY start_at DESC, recent.id DESC`

// ListForSummit returns a summit's open and recent outings, or summits.ErrNotFound.
func (s *Service) ListForSummit(ctx context.Context, viewerID, summitID uuid.UUID) (SummitLists, error) {
	db := s.db.WithContext(ctx)
	summit, err := summits.FindVisible(db, viewerID, summitID)
	if err != nil {
		return SummitLists{}, err
	}
	var details []Detail
	openQuery := queryOpen(db, viewerID, s.clock.Now()).Where("outings.summit_id = ?", summit.ID)
	if err := orderSoonestFirst(openQuery, nil).Limit(summitListLength).Find(&details).Error; err != nil {
		return SummitLists{}, fmt.Errorf("list open outings: %w", err)
	}
	open, err := loadViews(db, viewerID, details)
	if err != nil {
		return SummitLists{}, err
	}
	recent, err := s.listRecent(db, viewerID, summit)
	return SummitLists{Open: open, Recent: recent}, err
}

func (s *Service) listRecent(db *gorm.DB, viewerID uuid.UUID, summit summits.Summit) ([]RecentOuting, error) {
	location, err := time.LoadLocation(summit.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load summit time zone: %w", err)
	}
	var rows []RecentOuting
	arguments := map[string]any{"viewerID": viewerID, "summitID": summit.ID, "now": s.clock.Now(), "limit": summitListLength}
	if err := db.Raw(recentSQL, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list recent outings: %w", err)
	}
	for index := range rows {
		rows[index].StartAt = rows[index].StartAt.In(location)
	}
	return rows, nil
}
