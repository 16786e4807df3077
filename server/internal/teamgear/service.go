package teamgear

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/clock"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
)

// OutingHook runs in the transaction that changes an outing's required gear, under its row lock.
type OutingHook func(tx *gorm.DB, outing outings.Outing) error

// Service owns the required gear and the guests' entries. Users' entries are written through package checklist.
type Service struct {
	db             *gorm.DB
	clock          clock.Clock
	limiter        *ratelimit.Limiter
	broadcaster    *Broadcaster
	announcer      *Announcer
	onOutingChange OutingHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, broadcaster *Broadcaster, announcer *Announcer, onOutingChange OutingHook) *Service {
	return &Service{db: db, clock: clock, limiter: limiter, broadcaster: broadcaster, announcer: announcer, onOutingChange: onOutingChange}
}

const listMembersSQL = `
	SELECT users.id, display_name, level, photo_url, totals.*
	FROM participations
	JOIN users ON users.id = participations.user_id
	CROSS JOIN LATERAL (
		SELECT count(*) AS entry_count, count(*) FILTER (WHERE packed) AS packed_count,
			COALESCE(sum(COALESCE((item_snapshot->>'weight_g')::integer, item.weight_g, (unowned_item->>'weight_g')::integer)
				* entry.quantity), 0) AS total_weight_g,
			bool_or(CASE WHEN item_snapshot IS NULL AND item.id IS NOT NULL THEN item.is_weight_estimated
				ELSE (COALESCE(item_snapshot, unowned_item)->>'is_weight_estimated')::boolean END) IS TRUE AS is_weight_estimated
		FROM checklist_entries entry
		LEFT JOIN gear_items item ON item.id = entry.gear_item_id AND item.owner_id = entry.user_id
		WHERE entry.outing_id = participations.outing_id AND entry.user_id = users.id
	) totals
	WHERE participations.outing_id = ? AND ` + outings.AcceptedCondition + ` AND ` + account.ActiveCondition + `
	ORDER BY participations.created_at, users.id`

// Get returns an outing's team. It returns outings.ErrNotFound unless viewerID is a member.
func (s *Service) Get(ctx context.Context, viewerID, outingID uuid.UUID) (Team, error) {
	var team Team
	// All queries read one snapshot, so that the totals include exactly the listed entries.
	options := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Raw(listMembersSQL, outingID).Find(&team.Members).Error; err != nil {
			return fmt.Errorf("list members: %w", err)
		}
		memberIDs := api.MapSlice(team.Members, func(member Member) uuid.UUID { return member.ID })
		if !slices.Contains(memberIDs, viewerID) {
			return outings.ErrNotFound
		}
		var outing outings.Outing
		err := errors.Join(tx.Take(&outing, "id = ?", outingID).Error, tx.Order("created_at, gear_item_id").Find(&team.Entries, "outing_id = ?", outingID).Error)
		if err != nil {
			return fmt.Errorf("load outing and team entries: %w", err)
		}
		if team.Guests, err = outings.ListGuests(tx, outingID); err != nil {
			return fmt.Errorf("list guests: %w", err)
		}
		team.CoveredGear, err = s.listCoveredGear(tx, outing, memberIDs)
		return err
	}, options)
	return team, err
}
