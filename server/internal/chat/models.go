// Package chat handles direct threads, the group threads of outings, and their messages.
package chat

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/media"
)

type thread struct {
	ID            uuid.UUID
	OutingID      *uuid.UUID
	LastSequence  int
	LastMessageAt time.Time
}

// member is an active user with access to a thread.
type member struct {
	account.PublicUser
	ThreadID     uuid.UUID
	IsDirect     bool
	ReadSequence int
	IsMuted      bool
	// IsBlocked is set if a block between this member and the viewer applies in this thread.
	IsBlocked bool
}

func (m member) toAPI() api.ThreadMember {
	return api.ThreadMember{User: *m.ToAPI(), ReadSequence: m.ReadSequence}
}

// memberList holds the members of one thread.
type memberList []member

func (l memberList) findMember(userID uuid.UUID) (member, bool) {
	for _, member := range l {
		if member.ID == userID {
			return member, true
		}
	}
	return member{}, false
}

func (l memberList) getUserIDs() []uuid.UUID {
	return api.MapSlice(l, func(m member) uuid.UUID { return m.ID })
}

// getRecipientIDs returns the members who receive the viewer's events, including the viewer.
func (l memberList) getRecipientIDs() []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(l), func(m member) bool { return m.IsBlocked }).getUserIDs()
}

// canSend is false for a direct thread with a block, or with one member left.
func (l memberList) canSend() bool {
	for _, member := range l {
		if member.IsDirect && (member.IsBlocked || len(l) == 1) {
			return false
		}
	}
	return true
}

// Message is a row of messages.
type Message struct {
	ID       uuid.UUID
	ThreadID uuid.UUID
	Sequence int
	AuthorID uuid.UUID
	Author   account.PublicUser `gorm:"foreignKey:AuthorID"`
	Body     string
	MediaID  *uuid.UUID
	Media    *media.Media `gorm:"foreignKey:MediaID"`
	SentAt   time.Time
	// WrittenAt is nil unless the message was delayed.
	WrittenAt *time.Time
}

// ToAPI requires an active author.
func (m Message) ToAPI() api.Message {
	response := api.Message{
		ID: m.ID, ThreadID: m.ThreadID, Sequence: m.Sequence, Author: *m.Author.ToAPI(), Body: m.Body, SentAt: m.SentAt, WrittenAt: m.WrittenAt,
	}
	if m.Media != nil {
		response.Media = new(m.Media.ToAPI())
	}
	return response
}

// ReadPosition is the last message of a thread that a member has read.
type ReadPosition struct {
	ThreadID uuid.UUID
	UserID   uuid.UUID
	Sequence int
}

// ToAPI returns the position's event.
func (p ReadPosition) ToAPI() api.ReadEvent {
	return api.ReadEvent{ThreadID: p.ThreadID, UserID: p.UserID, Sequence: p.Sequence}
}
