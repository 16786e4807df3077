package notifications

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/mail"
	"firnline/internal/realtime"
)

type recipient struct {
	ID            uuid.UUID
	Email         string
	DisplayName   string
	IsMailEnabled bool
}

const recipientColumns = `id, email, display_name,
	is_email_verified AND NOT EXISTS (SELECT FROM mail_opt_outs WHERE user_id = users.id AND category = ?) AS is_mail_enabled`

// Notify stores notice for each recipient in tx. The event and the mail follow the commit.
func (s *Service) Notify(tx *gorm.DB, notice Notice) error {
	var recipients []recipient
	err := tx.Table("users").Select(recipientColumns, notice.Kind.Category).Scopes(account.WhereNotDeleted).
		Find(&recipients, "id IN ? AND id <> ?", notice.RecipientIDs, notice.ActorID).Error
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
		if err := tx.Omit(clause.Associations).Create(&row).Error; err != nil {
			return fmt.Errorf("insert %s notification: %w", notice.Kind.Name, err)
		}
		s.hub.Publish(tx, []uuid.UUID{recipient.ID}, realtime.Event{Type: "notification", Data: row.ToAPI()})
		if recipient.IsMailEnabled {
			if err := s.outbox.Enqueue(tx, composeMail(recipient, row)); err != nil {
				return err
			}
		}
	}
	return nil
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

func composeMail(to recipient, row Notification) mail.Message {
	text := row.formatText()
	paragraphs := []string{"Hello " + to.DisplayName + ",", text + "."}
	if row.Detail != "" {
		paragraphs = append(paragraphs, row.Detail)
	}
	paragraphs = append(paragraphs, "Open Activity in Firnline to see more.")
	if row.Category != api.NotificationCategoryAccount {
		paragraphs = append(paragraphs, "You can switch these emails off in Settings, under Notifications.")
	}
	return mail.Message{To: to.Email, Subject: text, Body: strings.Join(paragraphs, "\n\n")}
}
