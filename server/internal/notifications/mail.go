package notifications

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/mail"
)

const (
	// SubjectPrefix starts every subject, so that no user's text leads one.
	SubjectPrefix = "Firnline: "
	activityHint  = "Open Activity in Firnline to see more."
)

// Mail is the text between a notification mail's greeting and its unsubscribe link.
type Mail struct {
	Category   api.NotificationCategory
	Subject    string
	Paragraphs []string
}

type recipient struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	// IsMailEnabled is set if Email is verified and the queried category is switched on.
	IsMailEnabled bool
}

const recipientColumns = `id, email, display_name,
	is_email_verified AND NOT EXISTS (SELECT FROM mail_opt_outs WHERE user_id = users.id AND category = ?) AS is_mail_enabled`

func queryRecipients(tx *gorm.DB, category api.NotificationCategory) *gorm.DB {
	return tx.Table("users").Select(recipientColumns, category).Scopes(account.WhereNotDeleted)
}

// SendMail mails userID once tx has committed, if their settings allow. It adds nothing to
// Activity and applies no limit, so the caller bounds how often it is called.
func (s *Service) SendMail(tx *gorm.DB, userID uuid.UUID, content Mail) error {
	var to recipient
	if err := queryRecipients(tx, content.Category).Find(&to, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("query mail recipient: %w", err)
	}
	if !to.IsMailEnabled {
		return nil
	}
	return s.enqueueMail(tx, to, content)
}

func (s *Service) enqueueMail(tx *gorm.DB, to recipient, content Mail) error {
	message := mail.Message{To: to.Email, Subject: SubjectPrefix + content.Subject}
	paragraphs := slices.Concat([]string{"Hello " + to.DisplayName + ","}, content.Paragraphs)
	if content.Category != api.NotificationCategoryAccount {
		message.UnsubscribeURL = s.formatUnsubscribeURL(to.ID, content.Category)
		paragraphs = append(paragraphs, "Unsubscribe from emails about "+categoryNames[content.Category]+":\n"+message.UnsubscribeURL)
	}
	message.Body = strings.Join(paragraphs, "\n\n")
	return s.outbox.Enqueue(tx, message)
}
