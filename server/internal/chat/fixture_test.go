package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// fixture is a thread of lena and jonas, with a socket for lena.
type fixture struct {
	t           *testing.T
	server      *testkit.Server
	lena, jonas *testkit.Client
	threadID    uuid.UUID
	lenaSocket  *testkit.Socket
}

func newUsers(t *testing.T) fixture {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	return fixture{t: t, server: server, lena: lena, jonas: server.SignUp(), lenaSocket: lena.OpenSocket()}
}

func newDirectFixture(t *testing.T) fixture {
	f := newUsers(t)
	f.threadID = openDirectThread(f.lena, f.jonas).ID
	return f
}

func newOutingFixture(t *testing.T) fixture {
	f := newUsers(t)
	f.threadID = f.lena.CreateOuting().ID
	f.server.AddParticipant(f.threadID, f.jonas)
	return f
}

func openDirectThread(client, other *testkit.Client) api.Thread {
	return testkit.Decode[api.Thread](client.Post("/threads", testkit.JSON{"userId": other.ID}), http.StatusOK)
}

func listThreads(client *testkit.Client, query string) api.ThreadPage {
	return testkit.Decode[api.ThreadPage](client.Get("/threads"+query), http.StatusOK)
}

func (f fixture) getPath() string {
	return "/threads/" + f.threadID.String()
}

func (f fixture) getThread(client *testkit.Client) api.Thread {
	return testkit.Decode[api.Thread](client.Get(f.getPath()), http.StatusOK)
}

func (f fixture) listMessages(client *testkit.Client, query string) api.MessagePage {
	return testkit.Decode[api.MessagePage](client.Get(f.getPath()+"/messages"+query), http.StatusOK)
}

func (f fixture) newMessage(body string) testkit.JSON {
	return testkit.JSON{"id": uuid.New(), "threadId": f.threadID, "body": body}
}

func (f fixture) newPhotoMessage(mediaURL string) testkit.JSON {
	return testkit.JSON{"id": uuid.New(), "threadId": f.threadID, "body": "", "mediaUrl": mediaURL}
}

func (f fixture) sendMessage(socket *testkit.Socket, message testkit.JSON) api.Message {
	f.t.Helper()
	return testkit.DecodeFrame[api.Message](f.t, socket.Request("message", message), "message_ack")
}

func (f fixture) sendText(body string) api.Message {
	f.t.Helper()
	return f.sendMessage(f.lenaSocket, f.newMessage(body))
}

func (f fixture) getRefusalStatus(socket *testkit.Socket, frameType string, data testkit.JSON) int {
	f.t.Helper()
	return testkit.DecodeFrame[api.SocketError](f.t, socket.Request(frameType, data), "error").Status
}
