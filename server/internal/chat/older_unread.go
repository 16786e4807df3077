package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const olderUnreadSQL = `
	SELECT count(*) FROM (
		SELECT FROM threads
		LEFT JOIN thread_reads ON thread_reads.thread_id = threads.id AND thread_reads.user_id = @userID
		CROSS JOIN LATERAL (
			SELECT FROM messages
			WHERE ` + visibleInThreadSQL + ` AND sequence > coalesce(thread_reads.read_sequence, 0) AND author_id <> @userID
			LIMIT @maxUnreadCount
		) AS thread_unread
		WHERE threads.id IN (SELECT thread_id FROM thread_members WHERE user_id = @userID)
			AND thread_reads.is_muted IS NOT TRUE
			AND (threads.last_message_at, threads.id) < (@lastMessageAt, @threadID)
		LIMIT @maxUnreadCount
	) AS unread`

// countOlderUnread counts the unread messages in the unmuted threads that are listed after lastListed.
func countOlderUnread(db *gorm.DB, userID uuid.UUID, lastListed thread) (int, error) {
	var unreadCount int
	arguments := map[string]any{
		"userID": userID, "lastMessageAt": lastListed.LastMessageAt, "threadID": lastListed.ID, "maxUnreadCount": maxUnreadCount,
	}
	if err := db.Raw(olderUnreadSQL, arguments).Scan(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread messages of older threads: %w", err)
	}
	return unreadCount, nil
}
