package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// sendMessage sends a photo with text from the author to the viewer.
func (f fixture) sendMessage(t *testing.T) api.Message {
	thread := testkit.Decode[api.Thread](f.author.Post("/threads", testkit.JSON{"userId": f.viewer.ID}), http.StatusOK)
	reply := f.author.OpenSocket().Request("message", testkit.JSON{
		"id": uuid.New(), "threadId": thread.ID, "body": "An insult", "mediaUrl": f.author.UploadPhoto(api.MediaPurposeChat).URL,
	})
	return testkit.DecodeFrame[api.Message](t, reply, "message_ack")
}

func (f fixture) reportMessage(t *testing.T) api.Message {
	message := f.sendMessage(t)
	f.viewer.Report(api.ReportTargetTypeMessage, message.ID).RequireStatus(http.StatusNoContent)
	return message
}

func TestModeratorSeesAReportedMessageAndItsPhoto(t *testing.T) {
	f := newFixture(t)
	f.reportMessage(t)

	reportCase := f.listCases()[0]

	assert.Equal(t, "An insult", reportCase.Text)
	f.moderator.Get(reportCase.PhotoUrls[0]).RequireStatus(http.StatusOK)
}

func TestModeratorLosesAMessagesPhotoWithItsCase(t *testing.T) {
	f := newFixture(t)
	message := f.reportMessage(t)

	f.resolveFirstCase(api.ReportActionDismiss)

	f.moderator.Get(message.Media.URL).RequireStatus(http.StatusNotFound)
}

func TestOnlyAMemberReportsAMessage(t *testing.T) {
	f := newFixture(t)

	f.moderator.Report(api.ReportTargetTypeMessage, f.sendMessage(t).ID).RequireStatus(http.StatusNotFound)
}

func TestRemoveErasesAMessage(t *testing.T) {
	f := newFixture(t)
	expected := f.reportMessage(t)
	expected.Body, expected.Media = "", nil

	f.resolveFirstCase(api.ReportActionRemove)

	page := testkit.Decode[api.MessagePage](f.viewer.Get("/threads/"+expected.ThreadID.String()+"/messages"), http.StatusOK)
	assert.Equal(t, []api.Message{expected}, page.Items)
}
