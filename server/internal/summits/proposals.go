package summits

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/paging"
)

var (
	errProposalClosed    = apperror.Conflict("proposal_closed", "This proposal was withdrawn or has already been decided.")
	errMergeTargetNeeded = apperror.InvalidField("mergeIntoId", "Choose a summit of the catalog to merge into.")
)

// ListProposals returns a page of the summits that active users propose for the catalog, oldest first.
func (s *Service) ListProposals(ctx context.Context, params api.ListSummitProposalsParams) (paging.Page[Summit], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Summit]{}, err
	}
	query := s.db.WithContext(ctx).Model(&Summit{}).Joins("JOIN users ON users.id = summits.created_by").Scopes(account.WhereActive).
		Where("proposal_status = 'pending' AND archived_at IS NULL").Order("summits.created_at, summits.id")
	if after != nil {
		query = query.Where("(summits.created_at, summits.id) > (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(summit Summit) paging.TimeKey {
		return paging.TimeKey{Time: summit.CreatedAt, ID: summit.ID}
	})
}

// DecideProposal adopts, merges or declines a proposed summit. A repeat changes nothing, and
// any other decision on a summit that is not proposed returns a 409 error.
func (e *Editor) DecideProposal(ctx context.Context, summitID uuid.UUID, decision api.SummitProposalDecision) error {
	return e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		summit, err := Find(tx.Clauses(database.ForUpdate), summitID)
		if errors.Is(err, ErrNotFound) {
			return requireMerged(tx, summitID, decision)
		}
		if err != nil {
			return err
		}
		status := api.GetOrDefault(summit.ProposalStatus, "")
		switch {
		case decision.Action == api.SummitProposalActionAdopt && !summit.IsPersonal,
			decision.Action == api.SummitProposalActionDecline && status == api.SummitProposalStatusDeclined:
			return nil
		case status != api.SummitProposalStatusPending:
			return errProposalClosed
		case decision.Action == api.SummitProposalActionMerge:
			return e.mergeSummit(tx, summit, decision.MergeIntoID)
		case decision.Action == api.SummitProposalActionAdopt:
			_, err = e.saveChanges(tx, summit, database.Changes{"is_personal": false, "proposal_status": nil})
			return err
		default:
			return tx.Model(&summit).Update("proposal_status", api.SummitProposalStatusDeclined).Error
		}
	})
}

// requireMerged returns errProposalClosed unless decision is the merge that removed summitID.
func requireMerged(tx *gorm.DB, summitID uuid.UUID, decision api.SummitProposalDecision) error {
	if decision.Action != api.SummitProposalActionMerge {
		return errProposalClosed
	}
	err := tx.Take(&removedSummit{}, "id = ? AND merged_into_id = ?", summitID, decision.MergeIntoID).Error
	return database.MapNotFound(err, errProposalClosed)
}

// mergeSummit moves the outings, posts and bookings of summit to targetID, and deletes summit.
func (e *Editor) mergeSummit(tx *gorm.DB, summit Summit, targetID *uuid.UUID) error {
	var target Summit
	if err := tx.Scopes(InCatalog).Take(&target, "id = ? AND archived_at IS NULL", targetID).Error; err != nil {
		return database.MapNotFound(err, errMergeTargetNeeded)
	}
	if err := e.runChangeHooks(tx, summit, target); err != nil {
		return err
	}
	for _, table := range referringTables {
		if err := tx.Table(table).Where("summit_id = ?", summit.ID).Update("summit_id", target.ID).Error; err != nil {
			return fmt.Errorf("move %s to summit %s: %w", table, target.ID, err)
		}
	}
	return deleteSummit(tx, removedSummit{ID: summit.ID, MergedIntoID: &target.ID})
}
