package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestChatAcrossTwoInstancesSurvivesARedisRestart(t *testing.T) {
	t.Parallel()
	server, redisProxy := testkit.NewServerWithRedisProxy(t)
	f := fixture{t: t, server: server, lena: server.SignUp(), jonas: server.SignUp()}
	f.lenaSocket, f.threadID = f.lena.OpenSocket(), openDirectThread(f.lena, f.jonas).ID
	jonasSocket := server.StartSecondInstance().OpenSocket(f.jonas.Token)
	server.WaitForSubscribers(2)
	sendAndWaitForDelivery := func(body string) api.Message {
		message := f.sendText(body)
		for testkit.ReadEvent[api.Message](jonasSocket, "message").ID != message.ID {
			t.Log("an earlier message arrived late")
		}
		return message
	}
	before := sendAndWaitForDelivery("Before the outage")

	redisProxy.SetDown(true)
	during := f.sendText("During the outage")
	redisProxy.SetDown(false)
	testkit.ReadEvent[any](jonasSocket, "resync")
	after := sendAndWaitForDelivery("After the outage")

	assert.ElementsMatch(t, []api.Message{before, during, after}, f.listMessages(f.jonas, "").Items)
}
