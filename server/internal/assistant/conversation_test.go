package assistant_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

func askText(t *testing.T, client *testkit.Client, text string) answerStream {
	t.Helper()
	return askQuestion(t, client, testkit.JSON{"text": text})
}

func createSummit(server *testkit.Server, name string, altitudeM int) summits.Summit {
	return server.CreateSummit(func(summit *summits.Summit) { summit.Name, summit.AltitudeM = name, altitudeM })
}

func createOuting(server *testkit.Server, client *testkit.Client, summitID uuid.UUID, dayCount int) uuid.UUID {
	outingID := uuid.New()
	client.Post("/outings", testkit.JSON{
		"id": outingID, "summitId": summitID, "startAt": server.Clock.Now().AddDate(0, 0, dayCount),
		"meetingPoint": "Station", "maxParticipants": 2, "visibility": "open",
	}).RequireStatus(http.StatusCreated)
	return outingID
}

func TestLimitDoesNotBlockUrgentQuestions(t *testing.T) {
	t.Parallel()
	client := newRealServer(t).SignUp()
	exhaustQuota(t, client)

	for _, text := range []string{"my friend is not breathing", "i want to end my life", "How do I do CPR?"} {
		assert.Zero(t, askText(t, client, text).start.Quota.RemainingCount, text)
	}
}

func TestLimitDoesNotBlockTheFollowUpsOfAnEmergency(t *testing.T) {
	t.Parallel()
	client := newRealServer(t).SignUp()
	exhaustQuota(t, client)
	offered := askText(t, client, "my partner fell into a crevasse").end.Answer.FollowUps

	for _, text := range append([]string{"should I give him water?"}, offered...) {
		client.Post("/assistant", testkit.JSON{"text": text}).RequireStatus(http.StatusOK)
	}
}

func TestLimitDoesNotBlockAFollowUpThatNamesGearOrAMeeting(t *testing.T) {
	t.Parallel()
	client := newRealServer(t).SignUp()
	exhaustQuota(t, client)
	askText(t, client, "my partner was hit by a rock")

	for _, text := range []string{"do I take the helmet off", "where do we meet the helicopter", "is his rope still needed"} {
		client.Post("/assistant", testkit.JSON{"text": text}).RequireStatus(http.StatusOK)
	}
}

func TestAttachingASummitDoesNotEndAnEmergency(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	client := server.SignUp()
	askText(t, client, "my partner was hit by a rock")

	stream := askQuestion(t, client, testkit.JSON{"text": "do I take the helmet off", "summitId": createSummit(server, "Tödi", 3612).ID})

	assert.Equal(t, api.AssistantAnswerKindEmergency, stream.start.Kind)
}

func TestLimitBlocksAnUnrelatedQuestionAfterAnEmergency(t *testing.T) {
	t.Parallel()
	client := newRealServer(t).SignUp()
	exhaustQuota(t, client)
	askText(t, client, "my partner was hit by a rock")

	client.Post("/assistant", testkit.JSON{"text": "Which boots suit a summer glacier tour?"}).RequireStatus(http.StatusTooManyRequests)
}

func TestEmergencyReplyLeadsWithTheCall(t *testing.T) {
	t.Parallel()
	text := askText(t, newRealServer(t).SignUp(), "A bear attacked my friend").text

	assert.True(t, strings.HasPrefix(text, "# Call rescue now"), text)
}

func TestRemovedSummitDoesNotFailAnEmergency(t *testing.T) {
	t.Parallel()
	stream := askQuestion(t, newRealServer(t).SignUp(), testkit.JSON{"text": "my friend is not breathing", "summitId": uuid.New()})

	assert.Equal(t, api.AssistantAnswerKindEmergency, stream.start.Kind)
}

func TestHistoryKeepsTheOfferedSituations(t *testing.T) {
	t.Parallel()
	client := newRealServer(t).SignUp()
	askText(t, client, "A bear attacked my friend")

	assert.Equal(t, "animal", (*listTurns(client, "").Items[0].SituationIds)[0])
}

func TestSummitIsFoundByAShortenedName(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	createSummit(server, "Piz Palü", 3900)

	assert.Contains(t, askText(t, server.SignUp(), "Tell me about Palu").text, "3,900 m")
}

func TestSummitIsFoundByANameWithAnApostropheOrASharpS(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	for _, name := range []string{"Aiguille d’Argentière", "Großvenediger"} {
		createSummit(server, name, 3900)

		assert.Contains(t, askText(t, server.SignUp(), "How high is "+name+"?").text, "# "+name)
	}
}

func TestMisspelledSummitOffersAQuestionThatNamesIt(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	createSummit(server, "Matterhorn", 4478)

	for text, expected := range map[string]string{
		"how tall is the materhorn":          "Tell me about Matterhorn",
		"What should I bring for Materhorn?": "What gear do I need for Matterhorn?",
	} {
		assert.Equal(t, []string{expected}, askText(t, server.SignUp(), text).end.Answer.FollowUps)
	}
}

func TestFollowUpKeepsTheSummit(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	client := server.SignUp()
	createSummit(server, "Piz Palü", 3900)
	askText(t, client, "What should I bring for Piz Palü?")

	assert.Contains(t, askText(t, client, "How high is it?").text, "3,900 m")
}

func TestTopicExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	client := server.SignUp()
	createSummit(server, "Piz Palü", 3900)
	askText(t, client, "How hard is Piz Palü?")

	server.Clock.Advance(time.Hour)

	assert.Contains(t, askText(t, client, "How high is it?").text, "Which summit do you mean?")
}

func TestNewlyAttachedSummitReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	client := server.SignUp()
	createSummit(server, "Piz Palü", 3900)
	askText(t, client, "How hard is Piz Palü?")

	stream := askQuestion(t, client, testkit.JSON{"text": "How high is it?", "summitId": createSummit(server, "Tödi", 3612).ID})

	assert.Contains(t, stream.text, "3,612 m")
}

func TestCardNamesTheUsersOwnOuting(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	client, summit := server.SignUp(), createSummit(server, "Piz Palü", 3900)
	outingID := createOuting(server, client, summit.ID, 1)
	createOuting(server, server.SignUp(), summit.ID, 1)

	card := askText(t, client, "What am I missing for tomorrow?").end.Answer.Card

	assert.Equal(t, &api.AssistantCard{Intent: api.AssistantIntentMissingEssentials, OutingID: &outingID}, card)
}

func TestCardUsesTheOutingThatTheUserChose(t *testing.T) {
	t.Parallel()
	server := newRealServer(t)
	client, summit := server.SignUp(), createSummit(server, "Piz Palü", 3900)
	createOuting(server, client, summit.ID, 1)
	chosenID := createOuting(server, client, summit.ID, 3)

	card := askQuestion(t, client, testkit.JSON{"text": "Who brings what?", "outingId": chosenID}).end.Answer.Card

	assert.Equal(t, &chosenID, card.OutingID)
}
