package notifications

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/realtime"
)

// repeatWindow is how long an unread notification absorbs its repeats.
const repeatWindow = time.Hour

// Notify stores notice for each recipient in tx. The event and the mail follow the commit.
// A repeat of an unread notice adds nothing, except in the account category.
func (s *Service) Notify(tx *gorm.DB, notice Notice) error {
	var recipients []recipient
	err := queryRecipients(tx, notice.Kind.Category).Find(&recipients, "id IN ? AND id <> ?", notice.RecipientIDs, notice.ActorID).Error
	if err != nil {
		return fmt.Errorf("query recipients of %s: %w", notice.Kind.Name, err)
	}
	if len(recipients) == 0 {
		return nil
	}
	row, err := newNotification(tx, notice)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		// Version 7 ids order the notifications of one instant.
		row.ID, row.RecipientID = uuid.Must(uuid.NewV7()), recipient.ID
		if err := s.notifyRecipient(tx, recipient, row); err != nil {
			return fmt.Errorf("notify of %s: %w", notice.Kind.Name, err)
		}
	}
	return nil
}

func (s *Service) notifyRecipient(tx *gorm.DB, to recipient, row Notification) error {
	isRepeat, err := s.isRepeat(tx, row)
	if err != nil || isRepeat {
		return err
	}
	if row.MailStatus, err = s.chooseMailStatus(tx, to, row); err != nil {
		return err
	}
	if err := tx.Omit(clause.Associations).Create(&row).Error; err != nil {
		return err
	}
	s.hub.Publish(tx, []uuid.UUID{to.ID}, realtime.Event{Type: "notification", Data: row.ToAPI()})
	if row.MailStatus != mailStatusSent {
		return nil
	}
	return s.enqueueMail(tx, to, Mail{Category: row.Category, Subject: row.formatText(), Paragraphs: append(row.formatParagraphs(), activityHint)})
}

// isRepeat compares row with the recipient's last notification on its subject, so that a change back to an earlier value is news.
func (s *Service) isRepeat(tx *gorm.DB, row Notification) (bool, error) {
	if row.Category == api.NotificationCategoryAccount {
		return false, nil
	}
	var last Notification
	err := tx.Where("recipient_id = ? AND subject_id = ? AND created_at > ?", row.RecipientID, row.SubjectID, s.clock.Now().Add(-repeatWindow)).
		Order("created_at DESC, id DESC").Limit(1).Find(&last).Error
	isSameActor := api.GetOrDefault(last.ActorID, uuid.Nil) == api.GetOrDefault(row.ActorID, uuid.Nil)
	return !last.IsRead && isSameActor && last.Kind == row.Kind && last.SubjectName == row.SubjectName && last.Detail == row.Detail, err
}

func newNotification(tx *gorm.DB, notice Notice) (Notification, error) {
	row := Notification{
		Kind:        notice.Kind.Name,
		Category:    notice.Kind.Category,
		Template:    notice.Kind.Template,
		SubjectType: notice.Kind.SubjectType,
		SubjectID:   notice.SubjectID,
		SubjectName: notice.SubjectName,
		Detail:      notice.Detail,
	}
	if notice.ActorID == uuid.Nil {
		return row, nil
	}
	row.ActorID, row.Actor = &notice.ActorID, &account.PublicUser{}
	if err := tx.Take(row.Actor, "id = ?", notice.ActorID).Error; err != nil {
		return Notification{}, fmt.Errorf("query actor of %s: %w", notice.Kind.Name, err)
	}
	return row, nil
}
