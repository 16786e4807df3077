package testkit

import (
	"encoding/json"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const frameTimeout = 20 * time.Second

// Socket is a client's WebSocket. It closes when the test ends.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Frame is an event from the server.
type Frame struct {
	Type      string
	RequestID string
	Data      json.RawMessage
}

// OpenSocket connects the client, and returns once the server delivers events to it.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	return c.server.OpenSocket(c.Token)
}

// OpenSocket is Client.OpenSocket on this instance.
func (s *Server) OpenSocket(token string) *Socket {
	s.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	connection, response, err := dialer.DialContext(s.t.Context(), strings.Replace(s.URL, "http", "ws", 1)+"/socket", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{Conn: connection, t: s.t}
	socket.readUntil(func(frame Frame) bool { return frame.Type == "ready" })
	return socket
}

// Send writes a frame and returns its request id.
func (s *Socket) Send(frameType string, data any) string {
	s.t.Helper()
	requestID := uuid.NewString()
	require.NoError(s.t, s.WriteJSON(JSON{"type": frameType, "requestId": requestID, "data": data}))
	return requestID
}

// Request writes a frame and returns the reply, skipping other events.
func (s *Socket) Request(frameType string, data any) Frame {
	s.t.Helper()
	requestID := s.Send(frameType, data)
	return s.readUntil(func(frame Frame) bool { return frame.RequestID == requestID })
}

// ReadPendingTypes returns the types of the events that this instance has published so far and
// that are still unread, other than resync and own_write.
func (s *Socket) ReadPendingTypes() []string {
	s.t.Helper()
	requestID := s.Send("ping", nil)
	var types []string
	s.readUntil(func(frame Frame) bool {
		if frame.RequestID != requestID && frame.Type != "resync" && frame.Type != "own_write" {
			types = append(types, frame.Type)
		}
		return frame.RequestID == requestID
	})
	return types
}

// ReadCloseCode skips events until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(frameTimeout)))
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			closeError, ok := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, ok, "expected a close frame, got %v", err)
			return closeError.Code
		}
	}
}

// ReadEvent skips events until one has eventType, and returns its data.
func ReadEvent[Data any](socket *Socket, eventType string) Data {
	socket.t.Helper()
	frame := socket.readUntil(func(frame Frame) bool { return frame.Type == eventType })
	return DecodeFrame[Data](socket.t, frame, eventType)
}

// DecodeFrame stops the test unless frame has expectedType, and returns its data.
func DecodeFrame[Data any](t testing.TB, frame Frame, expectedType string) Data {
	t.Helper()
	require.Equal(t, expectedType, frame.Type, "data: %s", frame.Data)
	var data Data
	if frame.Data != nil {
		require.NoError(t, json.Unmarshal(frame.Data, &data))
	}
	return data
}

func (s *Socket) readUntil(isMatch func(Frame) bool) Frame {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(frameTimeout)))
	for {
		var frame Frame
		require.NoError(s.t, s.ReadJSON(&frame))
		if isMatch(frame) {
			return frame
		}
	}
}

// WaitForSubscribers returns once instanceCount instances receive each other's events.
func (s *Server) WaitForSubscribers(instanceCount int64) {
	s.t.Helper()
	channel := s.App.Config.RedisNamespace + ":events"
	require.Eventually(s.t, func() bool {
		return s.App.Redis.PubSubNumSub(s.t.Context(), channel).Val()[channel] == instanceCount
	}, frameTimeout, 10*time.Millisecond)
}
