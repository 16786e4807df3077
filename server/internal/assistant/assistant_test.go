package assistant_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/app"
	"firnline/internal/assistant"
)

type answerStream struct {
	eventNames []string
	start      api.AssistantStartEvent
	text       string
	end        api.AssistantEndEvent
}

var anyQuestion = testkit.JSON{"text": "When should we start?"}

func newFakeServer(t *testing.T, responder fakes.Responder) *testkit.Server {
	t.Helper()
	return testkit.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.AssistantResponder = responder })
}

// newRealServer returns a server with the production Responder.
func newRealServer(t *testing.T) *testkit.Server {
	t.Helper()
	return testkit.NewServer(t, testkit.WithRealAssistant)
}

func askQuestion(t *testing.T, client *testkit.Client, body testkit.JSON) answerStream {
	t.Helper()
	response := client.Post("/assistant", body)
	response.RequireStatus(http.StatusOK)
	require.Contains(t, response.Header.Get("Content-Type"), "text/event-stream")
	var stream answerStream
	for event := range strings.SplitSeq(strings.TrimSpace(string(response.Body)), "\n\n") {
		name, data, _ := strings.Cut(strings.TrimPrefix(event, "event: "), "\ndata: ")
		var delta api.AssistantDeltaEvent
		targets := map[string]any{"start": &stream.start, "delta": &delta, "end": &stream.end}
		require.NoError(t, json.Unmarshal([]byte(data), targets[name]))
		stream.eventNames = append(stream.eventNames, name)
		stream.text += delta.Text
	}
	return stream
}

func exhaustQuota(t *testing.T, client *testkit.Client) {
	t.Helper()
	for range 30 {
		askQuestion(t, client, anyQuestion)
	}
}

func getRemainingCount(client *testkit.Client) int {
	return testkit.Decode[api.AssistantQuota](client.Get("/assistant/quota"), http.StatusOK).RemainingCount
}

func listTurns(client *testkit.Client, query string) api.AssistantTurnPage {
	return testkit.Decode[api.AssistantTurnPage](client.Get("/assistant/turns"+query), http.StatusOK)
}

func TestAnswerStreamsOneDeltaPerLine(t *testing.T) {
	t.Parallel()
	stream := askQuestion(t, newFakeServer(t, fakes.Responder{}).SignUp(), anyQuestion)

	assert.Equal(t, []string{"start", "delta", "delta", "delta", "delta", "delta", "end"}, stream.eventNames)
}

func TestAnswerStartsWithTheForecastAdvice(t *testing.T) {
	t.Parallel()
	stream := askQuestion(t, newFakeServer(t, fakes.Responder{}).SignUp(), anyQuestion)

	assert.Equal(t, assistant.ForecastAdvice+"\n\n"+fakes.CannedAnswerText, stream.text)
}

func TestStartEventHasTheRemainingCount(t *testing.T) {
	t.Parallel()
	stream := askQuestion(t, newFakeServer(t, fakes.Responder{}).SignUp(), anyQuestion)

	assert.Equal(t, 29, stream.start.Quota.RemainingCount)
}

func TestFortyConcurrentQuestionsAdmitThirty(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()

	statusCounts := testkit.CountStatuses(40, func(int) *testkit.Response { return client.Post("/assistant", anyQuestion) })

	assert.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 10}, statusCounts)
}

func TestLimitErrorGivesTheResetTime(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()
	exhaustQuota(t, client)

	response := client.Post("/assistant", anyQuestion)

	assert.Contains(t, response.RequireError(http.StatusTooManyRequests).Message, "00:00 UTC")
	assert.Equal(t, "57600", response.Header.Get("Retry-After"))
}

func TestQuotaResetsAtMidnightUTC(t *testing.T) {
	t.Parallel()
	server := newFakeServer(t, fakes.Responder{})
	client := server.SignUp()
	exhaustQuota(t, client)

	server.Clock.Advance(16 * time.Hour)

	assert.Equal(t, 29, askQuestion(t, client, anyQuestion).start.Quota.RemainingCount)
}

func TestFailedAnswerDoesNotCount(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{Err: errors.New("responder failed")}).SignUp()

	client.Post("/assistant", anyQuestion).RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, 30, getRemainingCount(client))
}

func TestRepeatedQuestionIDReplaysWithoutCounting(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()
	body := testkit.JSON{"id": uuid.New(), "text": "When should we start?"}

	first, second := askQuestion(t, client, body), askQuestion(t, client, body)

	assert.Equal(t, first, second)
}

func TestBlankQuestionIsInvalid(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()

	assert.Equal(t, "Type a question.", client.Post("/assistant", testkit.JSON{"text": " \n"}).RequireFieldError("text"))
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()
	first, second := askQuestion(t, client, anyQuestion).end, askQuestion(t, client, anyQuestion).end

	firstPage := listTurns(client, "?limit=3")
	secondPage := listTurns(client, "?cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []api.AssistantTurn{second.Answer, second.Question, first.Answer}, firstPage.Items)
	assert.Equal(t, []api.AssistantTurn{first.Question}, secondPage.Items)
}

func TestHistoryIsPrivate(t *testing.T) {
	t.Parallel()
	server := newFakeServer(t, fakes.Responder{})
	askQuestion(t, server.SignUp(), anyQuestion)

	assert.Empty(t, listTurns(server.SignUp(), "").Items)
}

func TestDeletingHistoryRemovesTheTurns(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()
	askQuestion(t, client, anyQuestion)

	client.Delete("/assistant/turns").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTurns(client, "").Items)
}

func TestDeletingHistoryKeepsTheCount(t *testing.T) {
	t.Parallel()
	client := newFakeServer(t, fakes.Responder{}).SignUp()
	askQuestion(t, client, anyQuestion)

	client.Delete("/assistant/turns").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 29, getRemainingCount(client))
}
