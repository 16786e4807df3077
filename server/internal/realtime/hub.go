// Package realtime carries events between the server and the app over one WebSocket per device.
// Delivery is best effort: after a gap the app is told to reload over HTTP.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/auth"
	"firnline/internal/database"
	"firnline/internal/httpserver"
)

const (
	// CloseUnauthenticated is the close code of a socket whose session has ended.
	CloseUnauthenticated = 4401
	// maxSocketsPerUser applies to each instance. One more socket closes the oldest.
	maxSocketsPerUser = 10
	// sessionCheckInterval bounds the life of a revoked socket when Redis cannot carry the revocation.
	sessionCheckInterval = 30 * time.Second
)

// Event is a frame from the server. Data is encoded as JSON.
type Event struct {
	Type string `json:"type"`
	// RequestID is set on the reply to a frame that has one.
	RequestID string `json:"requestId,omitempty"`
	Data      any    `json:"data,omitempty"`
	// Topic limits a published event to the sockets that have subscribed to it.
	Topic string `json:"-"`
}

// Sender is the socket that a frame came from.
type Sender struct {
	auth.Caller
	socket *socket
}

// Subscribe replaces the socket's topic.
func (s Sender) Subscribe(topic string) {
	s.socket.topic.Store(topic)
}

type frameHandler func(ctx context.Context, sender Sender, data json.RawMessage) (*Event, error)

// Hub holds the sockets of this instance.
type Hub struct {
	db       *gorm.DB
	logger   *slog.Logger
	bridge   *bridge
	handlers map[string]frameHandler

	mutex         sync.RWMutex
	socketsByUser map[uuid.UUID][]*socket
	isDraining    bool
	openSockets   sync.WaitGroup
	sessionCheck  sync.WaitGroup
}

// NewHub returns a Hub that shares events with other instances on the Redis channel named channel.
func NewHub(db *gorm.DB, redisClient *redis.Client, channel string, logger *slog.Logger) *Hub {
	h := &Hub{db: db, logger: logger, handlers: map[string]frameHandler{}, socketsByUser: map[uuid.UUID][]*socket{}}
	h.bridge = newBridge(redisClient, channel, logger, h.deliver)
	h.handlers["ping"] = func(context.Context, Sender, json.RawMessage) (*Event, error) {
		return &Event{Type: "pong"}, nil
	}
	return h
}

// Register sets the handler of the frames of frameType. Call it only while wiring.
// handle returns the reply or nil, and its error is sent as an "error" event.
func Register[Data any](h *Hub, frameType string, handle func(context.Context, Sender, Data) (*Event, error)) {
	h.handlers[frameType] = func(ctx context.Context, sender Sender, encodedData json.RawMessage) (*Event, error) {
		if _, err := httpserver.ParseJSON(encodedData); err != nil {
			return nil, err
		}
		var data Data
		if err := json.Unmarshal(encodedData, &data); err != nil {
			return nil, errMalformedFrame
		}
		return handle(ctx, sender, data)
	}
}

// Publish sends event to the sockets of userIDs on all instances, once tx has committed, or at
// once if tx is not a transaction. It never blocks, and local delivery does not need Redis.
func (h *Hub) Publish(tx *gorm.DB, userIDs []uuid.UUID, event Event) {
	frame, err := json.Marshal(event)
	if err != nil {
		h.logger.Error("cannot encode event", "type", event.Type, "error", err)
		return
	}
	if len(userIDs) > 0 {
		h.dispatchAfterCommit(tx, envelope{UserIDs: slices.Clone(userIDs), Topic: event.Topic, Frame: frame})
	}
}

// DisconnectUser closes all sockets of a user, with the timing of Publish.
func (h *Hub) DisconnectUser(tx *gorm.DB, userID uuid.UUID) {
	h.dispatchAfterCommit(tx, envelope{UserIDs: []uuid.UUID{userID}, ShouldDisconnect: true})
}

// DisconnectSession closes the sockets of caller's session.
func (h *Hub) DisconnectSession(_ context.Context, caller auth.Caller) {
	h.dispatchAfterCommit(h.db, envelope{UserIDs: []uuid.UUID{caller.UserID}, SessionID: caller.SessionID, ShouldDisconnect: true})
}

func (h *Hub) dispatchAfterCommit(tx *gorm.DB, message envelope) {
	database.AfterCommit(tx, func() {
		h.deliver(message)
		h.bridge.forward(message)
	})
}

func (h *Hub) deliver(message envelope) {
	for _, socket := range h.findSockets(message) {
		switch {
		case !message.matchSocket(socket):
		case message.ShouldDisconnect:
			socket.close(CloseUnauthenticated)
		default:
			socket.send(message.Frame)
		}
	}
}

func (h *Hub) findSockets(message envelope) []*socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var sockets []*socket
	if message.IsBroadcast {
		for _, userSockets := range h.socketsByUser {
			sockets = append(sockets, userSockets...)
		}
	}
	for _, userID := range message.UserIDs {
		sockets = append(sockets, h.socketsByUser[userID]...)
	}
	return sockets
}

// addSocket reports false if the hub is draining.
func (h *Hub) addSocket(added *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isDraining {
		return false
	}
	sockets := append(h.socketsByUser[added.caller.UserID], added)
	if len(sockets) > maxSocketsPerUser {
		sockets[0].close(websocket.ClosePolicyViolation)
		sockets = sockets[1:]
	}
	h.socketsByUser[added.caller.UserID] = sockets
	h.openSockets.Add(1)
	return true
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.caller.UserID
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(s *socket) bool { return s == removed })
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
	h.openSockets.Done()
}

// CloseRevokedSockets closes the local sockets whose session has ended, with one query.
func (h *Hub) CloseRevokedSockets(ctx context.Context) error {
	socketsBySession := map[uuid.UUID][]*socket{}
	sessionIDs := []uuid.UUID{}
	for _, socket := range h.findSockets(envelope{IsBroadcast: true}) {
		socketsBySession[socket.caller.SessionID] = append(socketsBySession[socket.caller.SessionID], socket)
		sessionIDs = append(sessionIDs, socket.caller.SessionID)
	}
	encodedIDs, err := json.Marshal(sessionIDs)
	if err != nil {
		return err
	}
	var activeIDs []uuid.UUID
	err = account.QueryActiveSessions(h.db.WithContext(ctx)).
		Where("sessions.id IN (SELECT value::uuid FROM json_array_elements_text(?))", string(encodedIDs)).Pluck("sessions.id", &activeIDs).Error
	if err != nil {
		return fmt.Errorf("query active sessions: %w", err)
	}
	for _, sessionID := range activeIDs {
		delete(socketsBySession, sessionID)
	}
	for _, sockets := range socketsBySession {
		for _, socket := range sockets {
			socket.close(CloseUnauthenticated)
		}
	}
	return nil
}

// Start connects to the other instances, and checks sessions until ctx is cancelled.
func (h *Hub) Start(ctx context.Context) error {
	h.bridge.start(context.WithoutCancel(ctx))
	h.sessionCheck.Go(func() {
		ticker := time.NewTicker(sessionCheckInterval)
		defer ticker.Stop()
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.C:
				if err := h.CloseRevokedSockets(ctx); err != nil && ctx.Err() == nil {
					h.logger.Warn("cannot check the sessions of open sockets", "error", err)
				}
			}
		}
	})
	return nil
}

// Shutdown tells every device to reconnect, finishes the frames in progress, and
// forwards their events to the other instances.
func (h *Hub) Shutdown(context.Context) error {
	h.mutex.Lock()
	h.isDraining = true
	h.mutex.Unlock()
	for _, socket := range h.findSockets(envelope{IsBroadcast: true}) {
		socket.close(websocket.CloseServiceRestart)
	}
	h.openSockets.Wait()
	h.sessionCheck.Wait()
	h.bridge.stop()
	return nil
}
