package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/database"
	"firnline/internal/media"
)

// FindReportableMessage returns a message with content from a thread of reporterID, or a 404 error.
// It ignores blocks, because a queued report can arrive after one.
func FindReportableMessage(tx *gorm.DB, reporterID, messageID uuid.UUID) (Message, error) {
	var message Message
	err := tx.Where("EXISTS (SELECT FROM thread_members WHERE thread_id = messages.thread_id AND user_id = ?)", reporterID).
		Where("body <> '' OR media_id IS NOT NULL").Take(&message, "id = ?", messageID).Error
	return message, database.MapNotFound(err, errMessageNotFound)
}

// RemoveMessage erases a message's text and photo. Its row stays, so that the sequence has no gap.
func (s *Service) RemoveMessage(tx *gorm.DB, messageID uuid.UUID) error {
	var message Message
	if err := tx.Take(&message, "id = ?", messageID).Error; err != nil {
		return database.MapNotFound(err, errMessageNotFound)
	}
	if err := tx.Model(&Message{ID: messageID}).Updates(database.Changes{"body": "", "media_id": nil}).Error; err != nil {
		return fmt.Errorf("erase message: %w", err)
	}
	if message.MediaID != nil {
		if err := media.Detach(tx, *message.MediaID); err != nil {
			return fmt.Errorf("detach photo: %w", err)
		}
	}
	return s.publishThreadChange(tx, message.ThreadID, uuid.Nil)
}
