package realtime

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"golang.org/x/time/rate"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/auth"
	"firnline/internal/httpserver"
)

const (
	subprotocol = "bearer"
	callerKey   = "caller"
	// MaxFrameBytes is the limit of a frame from a device. A larger one closes the socket.
	MaxFrameBytes = 32 << 10
	// idleTimeout closes a socket that sends nothing. The app pings every 25 s.
	idleTimeout    = 75 * time.Second
	handlerTimeout = 10 * time.Second
	// The burst leaves room for the messages that a device queued while offline.
	framesPerSecond = 5
	frameBurst      = 100
)

var (
	errMalformedFrame = apperror.New(http.StatusBadRequest, "malformed_request", "This request could not be read.")
	errRateLimited    = apperror.New(http.StatusTooManyRequests, "rate_limited", "You are sending too quickly. Wait a moment.")
)

type inboundFrame struct {
	Type      string          `json:"type"`
	RequestID string          `json:"requestId"`
	Data      json.RawMessage `json:"data"`
}

// NewEndpoint returns the handler that upgrades a request whose subprotocols are "bearer" and a
// session token. Any origin is accepted, because no cookie authenticates a request.
func (h *Hub) NewEndpoint(authenticator httpserver.Authenticator) fiber.Handler {
	upgrade := websocket.New(h.serveSocket, websocket.Config{Subprotocols: []string{subprotocol}})
	return func(c fiber.Ctx) error {
		_, token, _ := strings.Cut(c.Get(fiber.HeaderSecWebSocketProtocol), ",")
		ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
		defer cancel()
		caller, err := authenticator.Authenticate(ctx, strings.TrimSpace(token))
		if err != nil {
			return err
		}
		c.Locals(callerKey, caller)
		return upgrade(c)
	}
}

func (h *Hub) serveSocket(connection *websocket.Conn) {
	socket := newSocket(connection, connection.Locals(callerKey).(auth.Caller))
	connection.SetReadLimit(MaxFrameBytes)
	if !h.addSocket(socket) {
		socket.close(websocket.CloseServiceRestart)
		socket.runWriter()
		return
	}
	defer h.removeSocket(socket)

	var writer sync.WaitGroup
	writer.Go(socket.runWriter)
	defer writer.Wait()
	defer socket.close(websocket.CloseNormalClosure)

	// From here on the device misses no event, so it can load what came before.
	h.sendEvent(socket, Event{Type: "ready"})
	h.readFrames(socket)
}

// readFrames handles frames one at a time, which keeps a device's messages in order.
func (h *Hub) readFrames(socket *socket) {
	limiter := rate.NewLimiter(framesPerSecond, frameBurst)
	for {
		if err := socket.connection.SetReadDeadline(time.Now().Add(idleTimeout)); err != nil {
			return
		}
		_, payload, err := socket.connection.ReadMessage()
		if err != nil || socket.isClosing() {
			return
		}
		var frame inboundFrame
		decodeError := json.Unmarshal(payload, &frame)
		var reply *Event
		switch {
		case !limiter.Allow():
			err = errRateLimited
		case decodeError != nil || h.handlers[frame.Type] == nil:
			err = errMalformedFrame
		default:
			reply, err = h.callHandler(socket, frame)
		}
		if err != nil {
			reply = h.newErrorEvent(frame.Type, err)
		}
		if reply != nil {
			reply.RequestID = frame.RequestID
			h.sendEvent(socket, *reply)
		}
	}
}

func (h *Hub) callHandler(socket *socket, frame inboundFrame) (*Event, error) {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	return h.handlers[frame.Type](ctx, Sender{Caller: socket.caller, socket: socket}, frame.Data)
}

func (h *Hub) newErrorEvent(frameType string, err error) *Event {
	appError := httpserver.ToAppError(err)
	if appError.Status >= http.StatusInternalServerError {
		h.logger.Error("frame failed", "type", frameType, "error", err)
	}
	return &Event{Type: "error", Data: api.SocketError{Status: appError.Status, Code: appError.Code, Message: appError.Message}}
}

func (h *Hub) sendEvent(socket *socket, event Event) {
	frame, err := json.Marshal(event)
	if err != nil {
		h.logger.Error("cannot encode event", "type", event.Type, "error", err)
		return
	}
	socket.send(frame)
}
