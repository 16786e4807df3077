package gear

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"firnline/internal/api"
	"firnline/internal/paging"
)

const defaultOutingPageSize = 50

// Outing is a completed outing with the items that one participant packed for it.
type Outing struct {
	ID            uuid.UUID
	StartAt       time.Time
	SummitName    string
	FirstDay      time.Time
	EndsOn        *time.Time
	PackedItemIDs []uuid.UUID `gorm:"column:packed_item_ids;serializer:json"`
	Outcome       *api.OutingOutcome
	// EntryOutcomes is keyed by item id, and nil without a debrief.
	EntryOutcomes *map[string]api.EntryOutcome `gorm:"serializer:json"`
}

// ToAPI returns the outing's response.
func (o Outing) ToAPI() api.GearOuting {
	return api.GearOuting{
		ID:            o.ID,
		SummitName:    o.SummitName,
		FirstDay:      types.Date{Time: o.FirstDay},
		LastDay:       types.Date{Time: api.GetOrDefault(o.EndsOn, o.FirstDay)},
		PackedItemIds: o.PackedItemIDs,
		Outcome:       o.Outcome,
		EntryOutcomes: o.EntryOutcomes,
	}
}

const packedEntriesSQL = `FROM checklist_entries entry
	WHERE entry.outing_id = outings.id AND entry.user_id = participations.user_id AND packed`

// outingColumns aggregates in subqueries, which PostgreSQL runs only for the rows of the page.
const outingColumns = `outings.id, start_at, ends_on, outings.outcome, summits.name AS summit_name,
	CAST(start_at AT TIME ZONE summits.time_zone AS date) AS first_day,
	(SELECT jsonb_agg(gear_item_id ORDER BY gear_item_id) ` + packedEntriesSQL + `) AS packed_item_ids,
	(SELECT jsonb_object_agg(gear_item_id, entry.outcome) ` + packedEntriesSQL + ` AND entry.outcome IS NOT NULL) AS entry_outcomes`

// ListOutings returns a page of the completed outings for which the owner packed anything. The
// oldest come first, so that a further outing changes only the last page.
func (s *Service) ListOutings(ctx context.Context, ownerID uuid.UUID, params api.ListGearOutingsParams) (paging.Page[Outing], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Outing]{}, err
	}
	query := s.db.WithContext(ctx).Table("outings").Select(outingColumns).
		Joins("JOIN summits ON summits.id = outings.summit_id").
		Joins("JOIN participations ON participations.outing_id = outings.id").
		Where("participations.user_id = ? AND outings.status = ?", ownerID, api.OutingStatusCompleted).
		Where("EXISTS (SELECT " + packedEntriesSQL + ")").
		Order("start_at, outings.id")
	if after != nil {
		query = query.Where("(start_at, outings.id) > (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultOutingPageSize), func(outing Outing) paging.TimeKey {
		return paging.TimeKey{Time: outing.StartAt, ID: outing.ID}
	})
}
