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

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/auth"
	"firnline/internal/database"
	"firnline/internal/geocode"
)

// restrictViolationCode is how PostgreSQL 18 and later report ON DELETE RESTRICT.
const restrictViolationCode = "23001"

var (
	errUnknownTimeZone = apperror.InvalidField("timeZone", "Use a time zone name such as Europe/Zurich.")
	errNotModerator    = apperror.Forbidden("Only moderators can change the summit catalog.")
	errNotOwner        = apperror.Forbidden("Only the climber who added this peak can do this.")
	errTooManySummits  = apperror.Conflict("too_many_summits",
		fmt.Sprintf("You can have up to %d peaks of your own. Remove one first.", api.MaxPersonalSummitCount))
)

// ChangeHook runs in the transaction that edits or merges a summit. In a merge, current is the
// catalog summit that replaces previous.
type ChangeHook func(tx *gorm.DB, previous, current Summit) error

// Editor changes the catalog and personal summits.
type Editor struct {
	db          *gorm.DB
	changeHooks []ChangeHook
}

// NewEditor returns an Editor that runs changeHooks in order.
func NewEditor(db *gorm.DB, changeHooks ...ChangeHook) *Editor {
	return &Editor{db: db, changeHooks: changeHooks}
}

func (e *Editor) runChangeHooks(tx *gorm.DB, previous, current Summit) error {
	for _, hook := range e.changeHooks {
		if err := hook(tx, previous, current); err != nil {
			return err
		}
	}
	return nil
}

// newSummit takes the country, and a missing region or time zone, from the position.
// It returns errUnknownTimeZone.
func newSummit(request api.SummitCreate) (Summit, error) {
	location, err := geocode.Locate(geocode.Position{Lat: request.Lat, Lng: request.Lng})
	if err != nil {
		return Summit{}, err
	}
	timeZone := cmp.Or(strings.TrimSpace(api.GetOrDefault(request.TimeZone, "")), location.TimeZone)
	if !geocode.IsTimeZone(timeZone) {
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

// Create stores a summit: by default a moderator's in the catalog, and anyone else's as personal.
// A repeat returns the stored summit to its creator, and ErrNotFound to others or once it is deleted.
func (e *Editor) Create(ctx context.Context, caller auth.Caller, request api.SummitCreate) (Summit, error) {
	summit, err := newSummit(request)
	if err != nil {
		return Summit{}, err
	}
	isModerator := caller.Role == api.RoleModerator
	summit.CreatedBy, summit.IsPersonal = &caller.UserID, api.GetOrDefault(request.IsPersonal, !isModerator)
	if !summit.IsPersonal && !isModerator {
		return Summit{}, errNotModerator
	}
	err = e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, caller.UserID); err != nil {
			return err
		}
		stored, err := FindVisible(tx, caller.UserID, summit.ID)
		switch {
		case errors.Is(err, ErrNotFound):
			return insertSummit(tx, &summit)
		case err != nil:
			return err
		case stored.ID == summit.ID && !stored.isCreatedBy(caller.UserID):
			return ErrNotFound
		default:
			summit = stored
			return nil
		}
	})
	return summit, err
}

func insertSummit(tx *gorm.DB, summit *Summit) error {
	isRemoved, err := database.Exists(tx.Model(&removedSummit{}).Where("id = ?", summit.ID))
	if err != nil {
		return fmt.Errorf("look up removed summit: %w", err)
	}
	if isRemoved {
		return ErrNotFound
	}
	err = tx.Create(summit).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("insert summit: %w", err)
	}
	var personalCount int64
	if err := tx.Model(&Summit{}).Scopes(ownedBy(*summit.CreatedBy)).Count(&personalCount).Error; err != nil {
		return fmt.Errorf("count personal summits: %w", err)
	}
	if personalCount > api.MaxPersonalSummitCount {
		return errTooManySummits
	}
	return nil
}

// lockEditable locks a summit that caller owns or moderates. It returns ErrNotFound or a 403 error.
func lockEditable(tx *gorm.DB, caller auth.Caller, summitID uuid.UUID) (Summit, error) {
	var summit Summit
	err := tx.Clauses(database.ForUpdate).Scopes(visibleTo(caller.UserID)).Take(&summit, "id = ?", summitID).Error
	switch {
	case err != nil, caller.Role == api.RoleModerator:
		return summit, database.MapNotFound(err, ErrNotFound)
	case !summit.IsPersonal:
		return Summit{}, errNotModerator
	case !summit.isCreatedBy(caller.UserID):
		return Summit{}, errNotOwner
	default:
		return summit, nil
	}
}

// Update sets the fields in patch. It returns ErrNotFound, a 403 error or errUnknownTimeZone.
func (e *Editor) Update(ctx context.Context, caller auth.Caller, summitID uuid.UUID, patch api.SummitPatch) (Summit, error) {
	if patch.TimeZone != nil && !geocode.IsTimeZone(*patch.TimeZone) {
		return Summit{}, errUnknownTimeZone
	}
	if patch.IsArchived != nil && caller.Role != api.RoleModerator {
		return Summit{}, errNotModerator
	}
	var current Summit
	err := e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := lockEditable(tx, caller, summitID)
		if err != nil {
			return err
		}
		if patch.IsProposed != nil && (!previous.IsPersonal || !previous.isCreatedBy(caller.UserID)) {
			return errNotOwner
		}
		changes, err := collectChanges(previous, patch, tx.NowFunc())
		if err != nil {
			return err
		}
		current, err = e.saveChanges(tx, previous, changes)
		return err
	})
	return current, err
}

func (e *Editor) saveChanges(tx *gorm.DB, previous Summit, changes database.Changes) (Summit, error) {
	if err := tx.Model(&Summit{ID: previous.ID}).Updates(changes).Error; err != nil {
		return Summit{}, fmt.Errorf("update summit: %w", err)
	}
	current, err := Find(tx, previous.ID)
	if err != nil {
		return Summit{}, err
	}
	return current, e.runChangeHooks(tx, previous, current)
}

// collectChanges returns the columns that patch sets. A new position also sets the country and,
// for a personal summit, the region and time zone that patch omits.
func collectChanges(previous Summit, patch api.SummitPatch, now time.Time) (database.Changes, error) {
	changes := database.Changes{}
	position := geocode.Position{Lat: api.GetOrDefault(patch.Lat, previous.Lat), Lng: api.GetOrDefault(patch.Lng, previous.Lng)}
	if position != previous.getPosition() {
		location, err := geocode.Locate(position)
		if err != nil {
			return nil, err
		}
		changes["lat"], changes["lng"], changes["country_code"] = position.Lat, position.Lng, location.CountryCode
		if previous.IsPersonal {
			changes["region"], changes["time_zone"] = location.Region, location.TimeZone
		}
	}
	database.SetTrimmedField(changes, "name", patch.Name)
	database.SetField(changes, "altitude_m", patch.AltitudeM)
	database.SetNullableField(changes, "difficulty", patch.Difficulty)
	database.SetTrimmedField(changes, "region", patch.Region)
	database.SetTrimmedField(changes, "description", patch.Description)
	database.SetField(changes, "time_zone", patch.TimeZone)
	database.SetNullableField(changes, "route_type", patch.RouteType)
	if patch.IsArchived != nil {
		changes["archived_at"] = nil
		if *patch.IsArchived {
			changes["archived_at"] = now
		}
	}
	if patch.IsProposed != nil {
		changes["proposal_status"] = nil
		if *patch.IsProposed {
			changes["proposal_status"] = api.SummitProposalStatusPending
		}
	}
	return changes, nil
}

// Remove deletes a summit, or archives it if a foreign key restricts the deletion.
// It succeeds for a summit that is unknown or hidden from caller, and changes nothing.
func (e *Editor) Remove(ctx context.Context, caller auth.Caller, summitID uuid.UUID) (isArchived bool, err error) {
	err = e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		summit, err := lockEditable(tx, caller, summitID)
		if err != nil {
			return err
		}
		err = tx.Transaction(func(savepoint *gorm.DB) error { return deleteSummit(savepoint, removedSummit{ID: summitID}) })
		if isArchived = isForeignKeyViolation(err); isArchived {
			_, err = e.saveChanges(tx, summit, database.Changes{"archived_at": tx.NowFunc(), "proposal_status": nil})
		}
		return err
	})
	if errors.Is(err, ErrNotFound) {
		return false, nil
	}
	return isArchived, err
}

func deleteSummit(tx *gorm.DB, removal removedSummit) error {
	if err := tx.Delete(&Summit{ID: removal.ID}).Error; err != nil {
		return fmt.Errorf("delete summit: %w", err)
	}
	return tx.Create(&removal).Error
}

func isForeignKeyViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return errors.Is(err, gorm.ErrForeignKeyViolated) || (ok && postgresError.Code == restrictViolationCode)
}
