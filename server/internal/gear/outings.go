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

const outingColumns = `outings.id, start_at, ends_on, summits.name AS summit_name,
	CAST(start_at AT TIME ZONE summits.time_zone AS date) AS first_day,
	jsonb_agg(gear_item_id ORDER BY gear_item_id) AS packed_item_ids, outings.outcome,
	jsonb_object_agg(gear_item_id, checklist_entries.outcome) FILTER (WHERE checklist_entries.outcome IS NOT NULL) AS entry_outcomes`

// ListOutings returns a page of the completed outings for which the owner packed anything. The
// oldest come first, so that a further outing changes only the last page.
func (s *Service) ListOutings(ctx context.Context, ownerID uuid.UUID, params api.ListGearOutingsParams) (paging.Page[Outing], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Outing]{}, err
	}
	query := s.db.WithContext(ctx).Table("outings").Select(outingColumns).
		Joins("JOIN summits ON summits.id = outings.summit_id").
		Joins("JOIN checklist_entries ON checklist_entries.outing_id = outings.id").
		Where("checklist_entries.user_id = ? AND packed AND outings.status = ?", ownerID, api.OutingStatusCompleted).
		Group("outings.id, summits.id").Order("start_at, outings.id")
	if after != nil {
		query = query.Where("(start_at, outings.id) > (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultOutingPageSize), func(outing Outing) paging.TimeKey {
		return paging.TimeKey{Time: outing.StartAt, ID: outing.ID}
	})
}
