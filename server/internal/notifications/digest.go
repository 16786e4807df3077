package notifications

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
)

const (
	mailLimitWindow      = time.Hour
	maxMailsPerPair      = 5
	maxMailsPerRecipient = 20
	maxMailsPerActor     = 200

	digestDelay      = 15 * time.Minute
	maxDigestEntries = 20
)

// mailStatus says how a notification reaches its recipient's inbox.
type mailStatus string

const (
	mailStatusNone mailStatus = "none"
	// mailStatusSent has a mail of its own, and counts towards the limits.
	mailStatusSent mailStatus = "sent"
	// mailStatusHeld waits for a digest.
	mailStatusHeld mailStatus = "held"
)

// A held notification also holds the later ones on its subject, so that mail arrives in order.
const mustHoldSQL = `
	SELECT count(*) >= @maxPerRecipient OR count(*) FILTER (WHERE actor_id = @actorID) >= @maxPerPair
		OR (SELECT count(*) FROM notifications WHERE actor_id = @actorID AND mail_status = 'sent' AND created_at > @since) >= @maxPerActor
		OR EXISTS (SELECT FROM notifications WHERE recipient_id = @recipientID AND subject_id = @subjectID AND mail_status = 'held')
	FROM notifications WHERE recipient_id = @recipientID AND mail_status = 'sent' AND created_at > @since`

// chooseMailStatus holds a mail that would exceed a limit. It never holds one of the account category, which alarms use.
func (s *Service) chooseMailStatus(tx *gorm.DB, to recipient, row Notification) (mailStatus, error) {
	if !to.IsMailEnabled {
		return mailStatusNone, nil
	}
	if row.Category == api.NotificationCategoryAccount {
		return mailStatusSent, nil
	}
	var mustHold bool
	err := tx.Raw(mustHoldSQL, map[string]any{
		"recipientID": to.ID, "actorID": row.ActorID, "subjectID": row.SubjectID, "since": s.clock.Now().Add(-mailLimitWindow),
		"maxPerPair": maxMailsPerPair, "maxPerRecipient": maxMailsPerRecipient, "maxPerActor": maxMailsPerActor,
	}).Scan(&mustHold).Error
	if mustHold {
		return mailStatusHeld, err
	}
	return mailStatusSent, err
}

// SendDigests mails the held notifications of each recipient who has waited digestDelay for one.
func (s *Service) SendDigests(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var recipientIDs []uuid.UUID
	err := db.Model(&Notification{}).Where("mail_status = 'held' AND created_at <= ?", s.clock.Now().Add(-digestDelay)).
		Distinct().Pluck("recipient_id", &recipientIDs).Error
	if err != nil {
		return fmt.Errorf("list recipients of digests: %w", err)
	}
	var errs []error
	for _, recipientID := range recipientIDs {
		errs = append(errs, db.Transaction(func(tx *gorm.DB) error { return s.releaseHeldMail(tx, recipientID) }))
	}
	return errors.Join(errs...)
}

// releaseHeldMail sends one digest per category, so that each has one unsubscribe link. It omits what has been read.
func (s *Service) releaseHeldMail(tx *gorm.DB, recipientID uuid.UUID) error {
	var heldRows []Notification
	err := tx.Raw(`UPDATE notifications SET mail_status = 'none' WHERE recipient_id = ? AND mail_status = 'held' RETURNING *`, recipientID).
		Scan(&heldRows).Error
	if err != nil {
		return fmt.Errorf("release held notifications: %w", err)
	}
	slices.SortFunc(heldRows, func(a, b Notification) int {
		return cmp.Or(b.CreatedAt.Compare(a.CreatedAt), slices.Compare(b.ID[:], a.ID[:]))
	})
	unreadIDsByCategory := map[api.NotificationCategory][]uuid.UUID{}
	for _, row := range heldRows {
		if !row.IsRead {
			unreadIDsByCategory[row.Category] = append(unreadIDsByCategory[row.Category], row.ID)
		}
	}
	for category, ids := range unreadIDsByCategory {
		var rows []Notification
		err := tx.Preload("Actor").Order("created_at DESC, id DESC").Find(&rows, "id IN ?", ids[:min(len(ids), maxDigestEntries)]).Error
		if err != nil {
			return fmt.Errorf("query notifications of digest: %w", err)
		}
		if err := s.SendMail(tx, recipientID, composeDigest(category, rows, len(ids))); err != nil {
			return err
		}
	}
	return nil
}

// composeDigest takes the newest rows of totalCount, newest first.
func composeDigest(category api.NotificationCategory, rows []Notification, totalCount int) Mail {
	digest := Mail{Category: category, Subject: rows[0].formatText()}
	if totalCount > 1 {
		digest.Subject += fmt.Sprintf(" (and %d more)", totalCount-1)
		digest.Paragraphs = []string{"These are your latest updates, newest first."}
	}
	for _, row := range rows {
		digest.Paragraphs = append(digest.Paragraphs, row.formatParagraphs()...)
	}
	digest.Paragraphs = append(digest.Paragraphs, activityHint)
	return digest
}
