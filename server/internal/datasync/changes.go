package datasync

import (
	"database/sql"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxChangedRowCount = 1000

// Pull is a session's request for the changes of one list.
type Pull struct {
	SessionID uuid.UUID
	ListName  string
	// Since is the version that the phone holds, or empty.
	Since string
}

// Changes turns the list of Pull.Since into the list of Version.
type Changes struct {
	Version string
	// IsReset means that Pull.Since is unknown, and the changes apply to an empty list.
	IsReset    bool
	ChangedIDs []uuid.UUID
	DeletedIDs []uuid.UUID
	// HasMore means that changed rows remain for a pull since Version.
	HasMore bool
	// Checksum is the sum of the revisions of Version.
	Checksum int64
}

// listVersion is a row of list_versions.
type listVersion struct {
	SessionID    uuid.UUID `gorm:"primaryKey"`
	ListName     string    `gorm:"primaryKey"`
	Version      string    `gorm:"primaryKey"`
	RowRevisions []byte
	IsPartial    bool
}

// List reads the rows that a pull compares.
type List[Row any] interface {
	// QueryRevisions returns a query of the columns id and revision, a 32-bit hash of the id and content.
	QueryRevisions(db *gorm.DB) *gorm.DB
	FindRows(db *gorm.DB, ids []uuid.UUID) ([]Row, error)
}

// PullChanges compares list with the version that the phone holds, returns the changed rows, and
// stores the version that the phone will hold next. It runs one aggregate when the two are equal.
func PullChanges[Row any](db *gorm.DB, pull Pull, list List[Row]) (Changes, []Row, error) {
	var checksum int64
	if err := db.Table("(?) AS list", list.QueryRevisions(db)).Select("coalesce(sum(revision), 0)::bigint").Scan(&checksum).Error; err != nil {
		return Changes{}, nil, fmt.Errorf("sum revisions of list %s: %w", pull.ListName, err)
	}
	if pull.Since == formatVersion(checksum) {
		return Changes{Version: pull.Since, DeletedIDs: []uuid.UUID{}, Checksum: checksum}, nil, nil
	}
	var base listVersion
	result := db.Scopes(pull.whereList).Find(&base, "version = ?", pull.Since)
	if result.Error != nil {
		return Changes{}, nil, fmt.Errorf("find version of list %s: %w", pull.ListName, result.Error)
	}

	revisions := decodeRows(base.RowRevisions)
	var changes Changes
	var rows []Row
	// One snapshot, so that the rows have the revisions that the checksum counts.
	err := db.Transaction(func(tx *gorm.DB) error {
		current, err := readRevisions(list.QueryRevisions(tx))
		if err != nil {
			return err
		}
		changes = applyChanges(revisions, current)
		rows, err = list.FindRows(tx, changes.ChangedIDs)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return Changes{}, nil, fmt.Errorf("read list %s: %w", pull.ListName, err)
	}
	changes.Checksum = revisions.computeChecksum()
	changes.Version, changes.IsReset = formatVersion(changes.Checksum), result.RowsAffected == 0

	next := listVersion{
		SessionID: pull.SessionID, ListName: pull.ListName, Version: changes.Version,
		RowRevisions: revisions.encodeRows(), IsPartial: changes.HasMore,
	}
	return changes, rows, storeVersion(db, pull, base, next)
}

func readRevisions(query *gorm.DB) (revisionMap, error) {
	var rows []struct {
		ID       uuid.UUID
		Revision uint32
	}
	err := query.Scan(&rows).Error
	revisions := make(revisionMap, len(rows))
	for _, row := range rows {
		revisions[row.ID] = row.Revision
	}
	return revisions, err
}

// storeVersion adds next, and deletes the session's versions before base.
func storeVersion(db *gorm.DB, pull Pull, base, next listVersion) error {
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&next).Error; err != nil {
		return fmt.Errorf("store version of list %s: %w", pull.ListName, err)
	}
	// A phone that loses a later page starts again from its last complete version.
	if base.IsPartial {
		return nil
	}
	if err := db.Scopes(pull.whereList).Delete(&listVersion{}, "version NOT IN ?", []string{pull.Since, next.Version}).Error; err != nil {
		return fmt.Errorf("delete older versions of list %s: %w", pull.ListName, err)
	}
	return nil
}

func (p Pull) whereList(db *gorm.DB) *gorm.DB {
	return db.Where("session_id = ? AND list_name = ?", p.SessionID, p.ListName)
}

// applyChanges updates revisions towards current by every deletion and one page of changed rows.
func applyChanges(revisions, current revisionMap) Changes {
	changes := Changes{DeletedIDs: []uuid.UUID{}}
	for id := range revisions {
		if _, isCurrent := current[id]; !isCurrent {
			changes.DeletedIDs = append(changes.DeletedIDs, id)
			delete(revisions, id)
		}
	}
	for id, currentRevision := range current {
		if revision, isKnown := revisions[id]; !isKnown || revision != currentRevision {
			changes.ChangedIDs = append(changes.ChangedIDs, id)
		}
	}
	slices.SortFunc(changes.DeletedIDs, compareIDs)
	slices.SortFunc(changes.ChangedIDs, compareIDs)
	if len(changes.ChangedIDs) > maxChangedRowCount {
		changes.ChangedIDs, changes.HasMore = changes.ChangedIDs[:maxChangedRowCount], true
	}
	for _, id := range changes.ChangedIDs {
		revisions[id] = current[id]
	}
	return changes
}
