package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/realtime"
)

func (s *Service) registerFrames() {
	realtime.Register(s.hub, "join_thread", s.handleJoinThread)
	realtime.Register(s.hub, "message", s.handleMessage)
	realtime.Register(s.hub, "read", s.handleRead)
	realtime.Register(s.hub, "typing", s.handleTyping)
}

// handleJoinThread subscribes the socket to a thread's typing events. Messages and read
// positions reach all sockets of a member, because they change unread counts.
func (s *Service) handleJoinThread(ctx context.Context, sender realtime.Sender, data api.ThreadReference) (*realtime.Event, error) {
	if _, err := authorizeMember(s.db.WithContext(ctx), sender.UserID, data.ThreadID); err != nil {
		return nil, err
	}
	sender.Subscribe(data.ThreadID.String())
	return &realtime.Event{Type: "join_thread_ack", Data: data}, nil
}

func (s *Service) handleMessage(ctx context.Context, sender realtime.Sender, data api.MessageCreate) (*realtime.Event, error) {
	stored, err := s.SendMessage(ctx, sender.UserID, data)
	if err != nil {
		return nil, err
	}
	return &realtime.Event{Type: "message_ack", Data: stored.ToAPI()}, nil
}

func (s *Service) handleRead(ctx context.Context, sender realtime.Sender, data api.ThreadRead) (*realtime.Event, error) {
	position, err := s.MarkRead(ctx, sender.UserID, data)
	if err != nil {
		return nil, err
	}
	return &realtime.Event{Type: "read_ack", Data: position.ToAPI()}, nil
}

func (s *Service) handleTyping(ctx context.Context, sender realtime.Sender, data api.ThreadReference) (*realtime.Event, error) {
	members, err := authorizeMember(s.db.WithContext(ctx), sender.UserID, data.ThreadID)
	if err != nil || !members.canSend() {
		return nil, err
	}
	recipientIDs := slices.DeleteFunc(members.getRecipientIDs(), func(userID uuid.UUID) bool { return userID == sender.UserID })
	s.hub.Publish(s.db, recipientIDs, realtime.Event{
		Type:  "typing",
		Topic: data.ThreadID.String(),
		Data:  api.TypingEvent{ThreadID: data.ThreadID, UserID: sender.UserID},
	})
	return nil, nil
}
