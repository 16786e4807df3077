package chat

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/summits"
)

// maxUnreadCount bounds the work of counting. The app shows it as "99+".
const maxUnreadCount = 100

// threadActivity is what a thread's messages add to its response.
type threadActivity struct {
	ThreadID      uuid.UUID
	LastMessageID *uuid.UUID
	UnreadCount   int
}

// The count stops at last_sequence as it was read, so that a device can add each later message to it.
const activitySQL = `
	SELECT threads.id AS thread_id,
		(SELECT id FROM messages WHERE ` + visibleInThreadSQL + ` ORDER BY sequence DESC LIMIT 1) AS last_message_id,
		(SELECT count(*) FROM (
			SELECT FROM messages
			WHERE ` + visibleInThreadSQL + ` AND sequence > coalesce(thread_reads.read_sequence, 0) AND author_id <> @userID
			LIMIT @maxUnreadCount
		) AS unread) AS unread_count
	FROM json_to_recordset(@threads) AS threads (id uuid, last_sequence integer)
	LEFT JOIN thread_reads ON thread_reads.thread_id = threads.id AND thread_reads.user_id = @userID`

const visibleInThreadSQL = `thread_id = threads.id AND sequence <= threads.last_sequence
	AND NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = author_id) AND ` + notHiddenSQL

type threadOuting struct {
	ID       uuid.UUID
	StartAt  time.Time
	EndsAt   time.Time
	Status   api.OutingStatus
	SummitID uuid.UUID
	Summit   summits.Summit
}

// TableName implements GORM's schema.Tabler.
func (threadOuting) TableName() string {
	return "outings"
}

// ThreadDetail is a thread as one member sees it.
type ThreadDetail struct {
	thread
	members     memberList
	outing      *threadOuting
	lastMessage *Message
	unreadCount int
	isMuted     bool
}

// ToAPI returns the thread's response.
func (d ThreadDetail) ToAPI() api.Thread {
	response := api.Thread{
		ID:           d.ID,
		Kind:         api.ThreadKindDirect,
		LastSequence: d.LastSequence,
		Members:      api.MapSlice(d.members, member.toAPI),
		CanSend:      d.members.canSend(),
		UnreadCount:  d.unreadCount,
	}
	if d.isMuted {
		response.IsMuted = new(true)
	}
	if d.outing != nil {
		response.Kind = api.ThreadKindOuting
		response.Outing = &api.ThreadOuting{
			ID: d.outing.ID, StartAt: d.outing.StartAt, EndsAt: &d.outing.EndsAt, Status: &d.outing.Status, Summit: d.outing.Summit.ToAPI(),
		}
	}
	if d.lastMessage != nil {
		response.LastMessage = new(d.lastMessage.ToAPI())
	}
	return response
}

// loadThreadDetails completes rows with a fixed number of queries.
func loadThreadDetails(db *gorm.DB, userID uuid.UUID, rows []thread) ([]ThreadDetail, error) {
	threads := api.MapSlice(rows, func(row thread) ThreadDetail { return ThreadDetail{thread: row} })
	if len(threads) == 0 {
		return threads, nil
	}
	threadsByID := map[uuid.UUID]*ThreadDetail{}
	for index := range threads {
		threadsByID[threads[index].ID] = &threads[index]
	}
	if err := addMembers(db, userID, rows, threadsByID); err != nil {
		return nil, err
	}
	if err := addOutings(db, rows, threadsByID); err != nil {
		return nil, err
	}
	return threads, addActivity(db, userID, rows, threadsByID)
}

func addMembers(db *gorm.DB, userID uuid.UUID, rows []thread, threadsByID map[uuid.UUID]*ThreadDetail) error {
	members, err := findMembers(db, userID, api.MapSlice(rows, func(row thread) uuid.UUID { return row.ID })...)
	if err != nil {
		return err
	}
	for _, member := range members {
		detail := threadsByID[member.ThreadID]
		detail.members = append(detail.members, member)
		if member.ID == userID {
			detail.isMuted = member.IsMuted
		}
	}
	return nil
}

func addOutings(db *gorm.DB, rows []thread, threadsByID map[uuid.UUID]*ThreadDetail) error {
	var outings []threadOuting
	outingIDs := api.MapSlice(rows, func(row thread) *uuid.UUID { return row.OutingID })
	if err := db.InnerJoins("Summit").Find(&outings, "outings.id IN ?", outingIDs).Error; err != nil {
		return fmt.Errorf("query outings of threads: %w", err)
	}
	for _, outing := range outings {
		threadsByID[outing.ID].outing = &outing
	}
	return nil
}

func addActivity(db *gorm.DB, userID uuid.UUID, rows []thread, threadsByID map[uuid.UUID]*ThreadDetail) error {
	encodedRows, err := json.Marshal(api.MapSlice(rows, func(row thread) map[string]any {
		return map[string]any{"id": row.ID, "last_sequence": row.LastSequence}
	}))
	if err != nil {
		return err
	}
	var activities []threadActivity
	arguments := map[string]any{"userID": userID, "threads": string(encodedRows), "maxUnreadCount": maxUnreadCount}
	if err := db.Raw(activitySQL, arguments).Scan(&activities).Error; err != nil {
		return fmt.Errorf("query thread activity: %w", err)
	}
	var lastMessageIDs []*uuid.UUID
	for _, activity := range activities {
		threadsByID[activity.ThreadID].unreadCount = activity.UnreadCount
		lastMessageIDs = append(lastMessageIDs, activity.LastMessageID)
	}
	var lastMessages []Message
	if err := selectVisibleMessages(db).Find(&lastMessages, "messages.id IN ?", lastMessageIDs).Error; err != nil {
		return fmt.Errorf("query last messages: %w", err)
	}
	for _, lastMessage := range lastMessages {
		threadsByID[lastMessage.ThreadID].lastMessage = &lastMessage
	}
	return nil
}
