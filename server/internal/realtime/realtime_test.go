package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/realtime"
)

func newServerAndUser(t *testing.T) (*testkit.Server, *testkit.Client) {
	t.Parallel()
	server := testkit.NewServer(t)
	return server, server.SignUp()
}

func publishText(server *testkit.Server, user *testkit.Client, text string) {
	server.App.Realtime.Publish(server.DB, []uuid.UUID{user.ID}, realtime.Event{Type: "text", Data: text})
}

func TestHandshakeNeedsAValidToken(t *testing.T) {
	server, _ := newServerAndUser(t)
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", "invalid"}}

	_, response, err := dialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/socket", nil)

	require.Error(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestEventReachesOnlyItsRecipient(t *testing.T) {
	server, user := newServerAndUser(t)
	socket, otherSocket := user.OpenSocket(), server.SignUp().OpenSocket()

	publishText(server, user, "hello")

	assert.Equal(t, []string{"text"}, socket.ReadPendingTypes())
	assert.Empty(t, otherSocket.ReadPendingTypes())
}

func TestLocalDeliveryWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	server, redisProxy := testkit.NewServerWithRedisProxy(t)
	redisProxy.SetDown(true)
	user := server.SignUp()
	socket := user.OpenSocket()

	publishText(server, user, "hello")

	assert.Equal(t, "hello", testkit.ReadEvent[string](socket, "text"))
}

func TestDevicesResyncWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server, redisProxy := testkit.NewServerWithRedisProxy(t)
	redisProxy.SetDown(true)
	socket := server.SignUp().OpenSocket()

	redisProxy.SetDown(false)

	testkit.ReadEvent[any](socket, "resync")
}

func TestSignOutClosesOnlyThatSessionOnAnyInstance(t *testing.T) {
	server, user := newServerAndUser(t)
	secondInstance := server.StartSecondInstance()
	server.WaitForSubscribers(2)
	credentials := testkit.JSON{"email": user.Email, "password": testkit.Password}
	otherSession := testkit.Decode[api.Session](server.NewClient("").Post("/auth/login", credentials), http.StatusOK)
	socket, otherSocket := secondInstance.OpenSocket(user.Token), secondInstance.OpenSocket(otherSession.Token)

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.CloseUnauthenticated, socket.ReadCloseCode())
	assert.Equal(t, "pong", otherSocket.Request("ping", nil).Type)
}

func TestSessionCheckClosesOnlyRevokedSockets(t *testing.T) {
	server, user := newServerAndUser(t)
	socket, otherSocket := user.OpenSocket(), server.SignUp().OpenSocket()
	require.NoError(t, account.RevokeSessions(server.DB, user.ID))

	require.NoError(t, server.App.Realtime.CloseRevokedSockets(t.Context()))

	assert.Equal(t, realtime.CloseUnauthenticated, socket.ReadCloseCode())
	assert.Equal(t, "pong", otherSocket.Request("ping", nil).Type)
}

func TestSlowDeviceDoesNotStallOthers(t *testing.T) {
	server, slowUser := newServerAndUser(t)
	slowSocket := slowUser.OpenSocket()
	user := server.SignUp()
	socket := user.OpenSocket()
	// More than the kernel's buffers and the send queue hold.
	for range 1000 {
		publishText(server, slowUser, strings.Repeat("x", 32<<10))
	}

	publishText(server, user, "hello")

	assert.Equal(t, "hello", testkit.ReadEvent[string](socket, "text"))
	assert.Contains(t, []int{websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure}, slowSocket.ReadCloseCode())
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	_, user := newServerAndUser(t)
	socket := user.OpenSocket()

	socket.Send("ping", strings.Repeat("x", realtime.MaxFrameBytes))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestFramesPastTheBurstAreRefused(t *testing.T) {
	_, user := newServerAndUser(t)
	socket := user.OpenSocket()

	for range 200 {
		socket.Send("ping", nil)
	}

	assert.Equal(t, http.StatusTooManyRequests, testkit.ReadEvent[api.SocketError](socket, "error").Status)
}

func TestMalformedFrameIsRefused(t *testing.T) {
	_, user := newServerAndUser(t)
	socket := user.OpenSocket()

	for _, frame := range []string{`not JSON`, `{"type":"unknown"}`, `{"type":"message"}`, `{"type":"message","data":{"id":7}}`, "{\"type\":\"message\",\"data\":{\"body\":\"\xff\"}}"} {
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(frame)))
		assert.Equal(t, http.StatusBadRequest, testkit.ReadEvent[api.SocketError](socket, "error").Status, frame)
	}
}

func TestEleventhSocketClosesTheOldest(t *testing.T) {
	_, user := newServerAndUser(t)
	oldestSocket := user.OpenSocket()

	for range 10 {
		user.OpenSocket()
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldestSocket.ReadCloseCode())
}

func TestShutdownDeliversQueuedEventsAndAsksToReconnect(t *testing.T) {
	server, user := newServerAndUser(t)
	socket := user.OpenSocket()
	publishText(server, user, "last")

	server.ShutDown()

	assert.Equal(t, "last", testkit.ReadEvent[string](socket, "text"))
	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}
