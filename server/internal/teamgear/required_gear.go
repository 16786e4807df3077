package teamgear

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/checklist"
	"firnline/internal/gear"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
	"firnline/internal/summits"
)

var (
	errTooManyGearTypes = apperror.Conflict("too_many_required_types", fmt.Sprintf("The list can hold up to %d types.", api.MaxRequiredGearCount))

	reminderRule = ratelimit.Rule{Name: "required-gear-reminder", MaxAttempts: 1, Window: time.Hour}

	kindRequiredGearSet      = newKind("required_gear_set", "{actor} set the required gear for {subject}")
	kindRequiredGearReminder = newKind("required_gear_reminder", "{actor} reminds you of the required gear for {subject}")
)

// authorizeListEditor returns the planned outing whose required gear userID may set and remind
// of. It is the only place that decides who may.
func authorizeListEditor(db *gorm.DB, userID, outingID uuid.UUID) (outings.Outing, error) {
	detail, err := outings.FindVisible(db, userID, outingID)
	switch {
	case err != nil:
		return outings.Outing{}, err
	case !detail.IsOrganizer(userID) && !detail.IsBookedGuide(userID):
		return outings.Outing{}, outings.ErrNotOrganizer
	case detail.ClosedAt != nil:
		return outings.Outing{}, outings.ErrClosed
	default:
		return detail.Outing, nil
	}
}

// applyRequiredGearPatch returns stored after patch. A changed type keeps its index, and a new one goes last.
func applyRequiredGearPatch(stored []api.RequiredGear, patch api.RequiredGearPatch) []api.RequiredGear {
	items := slices.Clone(stored)
	for _, changed := range patch.ChangedItems {
		if index := slices.IndexFunc(items, func(item api.RequiredGear) bool { return item.GearType == changed.GearType }); index >= 0 {
			items[index] = changed
		} else {
			items = append(items, changed)
		}
	}
	return slices.DeleteFunc(items, func(item api.RequiredGear) bool { return slices.Contains(patch.RemovedGearTypes, item.GearType) })
}

// UpdateRequiredGear changes the types that patch names, and notifies the outing's participants. A repeat changes nothing.
func (s *Service) UpdateRequiredGear(ctx context.Context, userID, outingID uuid.UUID, patch api.RequiredGearPatch) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := outings.Lock(tx, outingID); err != nil {
			return err
		}
		outing, err := authorizeListEditor(tx, userID, outingID)
		if err != nil {
			return err
		}
		items := applyRequiredGearPatch(outing.RequiredGear, patch)
		if slices.EqualFunc(outing.RequiredGear, items, func(a, b api.RequiredGear) bool { return reflect.DeepEqual(a, b) }) {
			return nil
		}
		if len(items) > api.MaxRequiredGearCount {
			return errTooManyGearTypes
		}
		outing.RequiredGear = items
		if err := tx.Model(&outing).Select("required_gear").Updates(&outing).Error; err != nil {
			return fmt.Errorf("update required gear: %w", err)
		}
		s.broadcaster.markChangedAfterCommit(tx, outingID, uuid.Nil)
		if err := s.onOutingChange(tx, outing); err != nil || len(items) == 0 {
			return err
		}
		participantIDs, err := outings.ListAcceptedUserIDs(tx, outingID)
		if err != nil {
			return err
		}
		return s.announcer.sendNotice(tx, kindRequiredGearSet, outing, userID, formatRequiredGear(items), participantIDs...)
	})
}

// RemindUncovered tells each other participant which personal required gear their checklist lacks,
// and returns how many were told. It returns a 429 error within an hour of the last reminder.
func (s *Service) RemindUncovered(ctx context.Context, userID, outingID uuid.UUID) (int, error) {
	db := s.db.WithContext(ctx)
	outing, err := authorizeListEditor(db, userID, outingID)
	if err != nil {
		return 0, err
	}
	missingGear, err := s.listMissingGear(db, outing, userID)
	if err != nil || len(missingGear) == 0 {
		return 0, err
	}
	if err := s.limiter.Consume(ctx, reminderRule, outingID.String()); err != nil {
		return 0, err
	}
	return len(missingGear), db.Transaction(func(tx *gorm.DB) error {
		for recipientID, items := range missingGear {
			detail := "Not on your list in good order: " + formatRequiredGear(items)
			if err := s.announcer.sendNotice(tx, kindRequiredGearReminder, outing, userID, detail, recipientID); err != nil {
				return err
			}
		}
		return nil
	})
}

// listMissingGear returns the uncovered personal gear of each participant but excludedUserID who lacks any.
func (s *Service) listMissingGear(db *gorm.DB, outing outings.Outing, excludedUserID uuid.UUID) (map[uuid.UUID][]api.RequiredGear, error) {
	participantIDs, err := outings.ListAcceptedUserIDs(db, outing.ID)
	if err != nil {
		return nil, err
	}
	coveredGear, err := s.listCoveredGear(db, outing, participantIDs)
	if err != nil {
		return nil, err
	}
	missingGear := map[uuid.UUID][]api.RequiredGear{}
	for _, userID := range participantIDs {
		for _, item := range listPersonalGear(outing) {
			isCovered := slices.ContainsFunc(coveredGear[userID], func(covered api.RequiredGear) bool { return covered.GearType == item.GearType })
			if !isCovered && userID != excludedUserID {
				missingGear[userID] = append(missingGear[userID], item)
			}
		}
	}
	return missingGear, nil
}

// listCoveredGear returns the personal required gear that each of userIDs lists in full, without a warning.
func (s *Service) listCoveredGear(db *gorm.DB, outing outings.Outing, userIDs []uuid.UUID) (map[uuid.UUID][]api.RequiredGear, error) {
	coveredGear := map[uuid.UUID][]api.RequiredGear{}
	personalGear := listPersonalGear(outing)
	if len(personalGear) == 0 {
		return coveredGear, nil
	}
	summit, err := summits.Find(db, outing.SummitID)
	if err != nil {
		return nil, err
	}
	dates, err := getWarningDates(outing, summit.TimeZone, s.clock.Now())
	if err != nil {
		return nil, err
	}
	var entries []checklist.EntryDetail
	const hasType = "COALESCE(item_snapshot->>'gear_type', gear_items.gear_type, unowned_item->>'gear_type') IN ?"
	err = db.Scopes(checklist.WithItems).Where(hasType, slices.Concat(api.MapSlice(personalGear, listCountedTypes)...)).
		Find(&entries, "outing_id = ? AND user_id IN ?", outing.ID, userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the party's entries: %w", err)
	}
	entries = slices.DeleteFunc(entries, func(entry checklist.EntryDetail) bool {
		return entry.Item.GearType == nil || gear.GetWarning(entry.Item.ToAPI(), dates) != gear.WarningNone
	})
	for _, item := range personalGear {
		gearTypes := listCountedTypes(item)
		quantities := map[uuid.UUID]int{}
		for _, entry := range entries {
			if slices.Contains(gearTypes, *entry.Item.GearType) {
				quantities[entry.UserID] += entry.Quantity
			}
		}
		for userID, quantity := range quantities {
			if quantity >= item.Quantity {
				coveredGear[userID] = append(coveredGear[userID], item)
			}
		}
	}
	return coveredGear, nil
}

func listCountedTypes(item api.RequiredGear) []string {
	return append([]string{item.GearType}, api.GetOrDefault(item.AlternativeGearTypes, nil)...)
}

func listPersonalGear(outing outings.Outing) []api.RequiredGear {
	return slices.DeleteFunc(slices.Clone(outing.RequiredGear), func(item api.RequiredGear) bool { return api.GetOrDefault(item.IsTeam, false) })
}

// formatRequiredGear returns "Helmet, Ice screw ×2".
func formatRequiredGear(items []api.RequiredGear) string {
	return strings.Join(api.MapSlice(items, func(item api.RequiredGear) string {
		if item.Quantity == 1 {
			return formatSlug(item.GearType)
		}
		return fmt.Sprintf("%s ×%d", formatSlug(item.GearType), item.Quantity)
	}), ", ")
}
