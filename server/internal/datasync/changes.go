package datasync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxChangedRowCount = 500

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

// FindChanges compares current with the version that the phone holds, and stores the version that
// the phone will hold next. It runs no query when the two are equal.
func FindChanges(db *gorm.DB, pull Pull, current Revisions) (Changes, error) {
	if pull.Since == computeVersion(current.encodeRows()) {
		return Changes{Version: pull.Since, DeletedIDs: []uuid.UUID{}, Checksum: current.computeChecksum()}, nil
	}
	var base listVersion
	result := db.Scopes(pull.whereList).Find(&base, "version = ?", pull.Since)
	if result.Error != nil {
		return Changes{}, fmt.Errorf("find version of list %s: %w", pull.ListName, result.Error)
	}

	revisions := decodeRows(base.RowRevisions)
	changes := applyChanges(revisions, current)
	next := listVersion{SessionID: pull.SessionID, ListName: pull.ListName, RowRevisions: revisions.encodeRows(), IsPartial: changes.HasMore}
	next.Version = computeVersion(next.RowRevisions)
	changes.Version, changes.IsReset, changes.Checksum = next.Version, result.RowsAffected == 0, revisions.computeChecksum()

	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&next).Error; err != nil {
		return Changes{}, fmt.Errorf("store version of list %s: %w", pull.ListName, err)
	}
	// A phone that loses a later page starts again from its last complete version.
	if base.IsPartial {
		return changes, nil
	}
	if err := db.Scopes(pull.whereList).Delete(&listVersion{}, "version NOT IN ?", []string{pull.Since, next.Version}).Error; err != nil {
		return Changes{}, fmt.Errorf("delete older versions of list %s: %w", pull.ListName, err)
	}
	return changes, nil
}

func (p Pull) whereList(db *gorm.DB) *gorm.DB {
	return db.Where("session_id = ? AND list_name = ?", p.SessionID, p.ListName)
}

// applyChanges updates revisions towards current by every deletion and one page of changed rows.
func applyChanges(revisions, current Revisions) Changes {
	changes := Changes{DeletedIDs: []uuid.UUID{}}
	for _, id := range revisions.listIDs() {
		if _, isCurrent := current[id]; !isCurrent {
			changes.DeletedIDs = append(changes.DeletedIDs, id)
			delete(revisions, id)
		}
	}
	for _, id := range current.listIDs() {
		if revision, isKnown := revisions[id]; isKnown && revision == current[id] {
			continue
		}
		if len(changes.ChangedIDs) == maxChangedRowCount {
			changes.HasMore = true
			break
		}
		changes.ChangedIDs = append(changes.ChangedIDs, id)
		revisions[id] = current[id]
	}
	return changes
}
