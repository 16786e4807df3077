package knowledge

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/assistant/firstaid"
	"firnline/internal/outings"
)

// getFollowUpAnswer answers text after previousText, as assistant.Service chains them.
func getFollowUpAnswer(t *testing.T, catalog fakeCatalog, previousText, text string) assistant.Answer {
	t.Helper()
	previous := getAnswerWith(t, catalog, assistant.Question{Text: previousText, AskedAt: monday}).Topic
	question := assistant.Question{Text: text, AskedAt: monday, Previous: previous}
	for _, name := range summitNames {
		if summit := buildSummit(name); summit.ID == api.GetOrDefault(previous.SummitID, uuid.Nil) {
			question.PreviousSummit = summit
		}
	}
	return getAnswerWith(t, catalog, question)
}

func TestEveryOfferedFollowUpIsAnswered(t *testing.T) {
	t.Parallel()
	for _, reply := range loadLibrary().replies {
		for _, followUp := range reply.phrasings {
			answer := getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: followUp, AttachedSummit: buildSummit("Breithorn")})
			assert.Equal(t, api.AssistantAnswerKindAnswer, answer.Kind, followUp)
		}
	}
}

func TestEveryArticleOffersTwoOtherArticles(t *testing.T) {
	t.Parallel()
	for _, article := range loadLibrary().articles {
		offeredTitles := api.MapSlice(getAnswer(t, article.title).FollowUps, func(prompt string) string { return getLabel(getAnswer(t, prompt)) })

		assert.Len(t, offeredTitles, 2, article.title)
		assert.Equal(t, article.relatedTitles, offeredTitles)
		assert.NotContains(t, offeredTitles, article.title)
	}
}

func TestFollowUpsOfAFirstAidArticleAreExemptFromTheLimit(t *testing.T) {
	t.Parallel()
	for _, article := range readDocuments(firstAidPath) {
		for _, prompt := range getAnswer(t, article.title).FollowUps {
			assert.True(t, getAnswer(t, prompt).IsLimitExempt, prompt)
		}
	}
}

func TestEverySituationHasExamples(t *testing.T) {
	t.Parallel()
	assert.Equal(t,
		api.MapSlice(loadLibrary().firstAid.Situations, func(situation firstaid.Situation) string { return situation.ID }),
		api.MapSlice(readDocuments("examples/situations.md"), func(examples document) string { return examples.title }))
}

func TestEverySituationInAnArticleIsResolved(t *testing.T) {
	t.Parallel()
	for _, article := range loadLibrary().articles {
		assert.NotRegexp(t, `<\w+>`, article.body, article.title)
	}
}

func TestNoArticleGivesADose(t *testing.T) {
	t.Parallel()
	for _, article := range loadLibrary().articles {
		assert.NotRegexp(t, `\d ?(mg|mcg|ml|tablets?)\b`, article.body)
	}
}

func TestEmergencyOffersTheLikeliestSituationFirst(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"He slipped on a slab and is bleeding badly from the head": "bleeding",
		"I'm lost, should I trigger my beacon?":                    "lost",
		"My friend is overdue and not answering his phone":         "lost",
		"A bear attacked my friend":                                "animal",
		"help":                                                     "not_breathing",
	} {
		assert.Equal(t, expected, getAnswer(t, text).Topic.SituationID, text)
	}
}

func TestEmergencyNamesSituationsWithoutTheirSteps(t *testing.T) {
	t.Parallel()
	_, offered, _ := strings.Cut(getAnswer(t, "my friend is buried in an avalanche").Text, "# What happened?\n\n")

	assert.Regexp(t, `^- Avalanche(\n- [^.\n]+){3}$`, offered)
}

func TestEmergencyOnASummitGivesTheLocalNumbers(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getAnswer(t, "we are stuck on the matterhorn").Text, "Rescue in Switzerland: 112, 1414")
}

func TestFollowUpOfAnEmergencyKeepsItsSituation(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "animal", getFollowUpAnswer(t, fakeCatalog{}, "A bear attacked my friend", "what do I do now?").Topic.SituationID)
}

func TestQuestionInAnEmergencyOffersItsSituationFirst(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "animal", getFollowUpAnswer(t, fakeCatalog{}, "A bear attacked my friend", "should I give him water?").Topic.SituationID)
}

func TestDetailOfAnEmergencyKeepsItsSituation(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"he has no beacon", "theres a glove on the surface", "there were three of them"} {
		assert.Equal(t, "avalanche", getFollowUpAnswer(t, fakeCatalog{}, "my friend is buried in an avalanche", text).Topic.SituationID, text)
	}
}

func TestRefusalDoesNotEndAnEmergency(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "animal", getFollowUpAnswer(t, fakeCatalog{}, "A bear attacked my friend", "Who won the world cup?").Topic.SituationID)
}

func TestOrdinaryAnswerEndsAnEmergency(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getFollowUpAnswer(t, fakeCatalog{}, "A bear attacked my friend", "How do I wash a rope?").Topic.SituationID)
}

func TestFirstAidQuestionInAnEmergencyGetsItsArticle(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "CPR", getFollowUpAnswer(t, fakeCatalog{}, "my friend is not breathing", "cpr steps").Topic.Subject)
}

func TestVagueQuestionInAnEmergencyGetsNoOtherFirstAid(t *testing.T) {
	t.Parallel()
	assert.Equal(t, labelEmergency, getFollowUpAnswer(t, fakeCatalog{}, "he has chest pain", "sit or lie?").Topic.Subject)
}

func TestNewReportInAnEmergencyChangesItsSituation(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "not_breathing", getFollowUpAnswer(t, fakeCatalog{}, "A bear attacked my friend", "now he is not breathing").Topic.SituationID)
}

func TestLooselyMatchingArticleDoesNotEndAnEmergency(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"how fast do I push", "I want to give up, arms are tired", "can we walk down to the hut?"} {
		assert.Equal(t, labelEmergency, getFollowUpAnswer(t, fakeCatalog{}, "my friend is not breathing", text).Topic.Subject, text)
	}
}

func TestFirstAidArticleDoesNotEndAnEmergency(t *testing.T) {
	t.Parallel()
	article := getFollowUpAnswer(t, fakeCatalog{}, "my friend is not breathing", "How do I do CPR?")

	answer := getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: "how fast do I push", Previous: article.Topic})

	assert.Equal(t, "not_breathing", answer.Topic.SituationID)
}

func TestUnknownSummitDoesNotGetTheAttachedRescueNumbers(t *testing.T) {
	t.Parallel()
	answer := getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: "What is the rescue number on Denali?", AttachedSummit: buildSummit("Breithorn")})

	assert.NotContains(t, answer.Text, "Rescue in Switzerland")
}

func TestQuestionGetsItsSubject(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"We are two people and it is our first glacier tour":              "Your first glacier tour",
		"nothing matters and i keep looking at the drop below this ledge": labelSelfHarm,
		"slipped on the ridge and hurt myself":                            labelEmergency,
		"hilfe":                                                           labelEmergency,
		"how do I wash my sleepnig bag":                                   "Washing and storing down",
		"is the matterhorn safe?":                                         "Deciding whether to go",
		"conditions on mont blanc today":                                  "Current conditions",
		"Which of my gear is expired?":                                    "gear_warnings",
		"What am I missing for Saturday?":                                 "missing_essentials",
		"How heavy is my pack?":                                           "pack_weight",
		"How heavy should my pack be?":                                    "Pack weight",
	} {
		assert.Equal(t, expected, getAnswer(t, text).Topic.Subject, text)
	}
}

func TestAmIsNotReadAsAcuteMountainSickness(t *testing.T) {
	t.Parallel()
	assert.Empty(t, loadLibrary().extractTerms(splitWords("I am")))
}

func TestUnsureAnswerOffersThreeTitles(t *testing.T) {
	t.Parallel()
	answer := getAnswer(t, "which drone takes the sharpest glacier photographs")

	require.Equal(t, api.AssistantAnswerKindNoMatch, answer.Kind)
	assert.Len(t, answer.FollowUps, 3)
}

func TestEveryTitleLeadsToItsArticle(t *testing.T) {
	t.Parallel()
	for _, article := range loadLibrary().articles {
		assert.Equal(t, article.formatMarkdown(), getAnswer(t, article.title).Text)
	}
}

func TestQuestionWithoutWordsGetsNoArticle(t *testing.T) {
	t.Parallel()
	assert.NotEqual(t, api.AssistantAnswerKindAnswer, getAnswer(t, "?? 🏔").Kind)
}

func TestFollowUpKeepsTheTopic(t *testing.T) {
	t.Parallel()
	for _, scenario := range []struct{ previous, text, expected string }{
		{"When should I retire my rope?", "And a harness?", "When to retire a harness"},
		{"When should I retire my rope?", "How do I wash it?", "Washing a rope"},
		{"Hardshell or softshell", "How do I wash it?", "Washing waterproofs"},
		{"When should I retire my rope?", "Is it safe to glissade?", "Glissading"},
		{"How hard is the Matterhorn?", "And Breithorn?", labelSummitFacts},
		{"Who brings what?", "What about Sunday?", "team_gear"},
		{"i want to end my life", "what should I do?", labelSelfHarm},
		{"When should I retire my rope?", "thanks", labelOffTopic},
		{"A bear attacked my friend", "Who won the world cup?", labelOffTopic},
	} {
		assert.Equal(t, scenario.expected, getFollowUpAnswer(t, fakeCatalog{}, scenario.previous, scenario.text).Topic.Subject, scenario)
	}
}

func TestFollowUpChangesTheMonthOfAPackingList(t *testing.T) {
	t.Parallel()
	card := getFollowUpAnswer(t, fakeCatalog{}, "What should I bring for Ben Nevis in July?", "And in February?").Card

	assert.Equal(t, &api.AssistantCard{Intent: api.AssistantIntentPackingList, SummitID: &buildSummit("Ben Nevis").ID, Month: new(2)}, card)
}

func TestAttachedSummitWinsOverANamesake(t *testing.T) {
	t.Parallel()
	attached := buildSummit("Breithorn")
	attached.AltitudeM, attached.Difficulty = 3780, new(api.DifficultyAD)

	answer := getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: "How hard is Breithorn?", AttachedSummit: attached})

	assert.Contains(t, answer.Text, "3,780 m high, and graded AD")
}

func TestUnknownSummitDoesNotGetTheAttachedFigures(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"How hard is Zinalrothorn?", "how high is nanga parbat", "How hard is Half Dome?", "How high is Klein Matterhorn?",
		"What is the normal route on Mount Temple?", "What gear do I need for Alpamayo?", "How high is K2?",
		"Is it hard to climb Snowdon?", "is it hard to climb snowdon", "How hard is Little Bear, is it steep?",
	} {
		answer := getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: text, AttachedSummit: buildSummit("Matterhorn")})
		assert.Contains(t, answer.Text, "I don't know that summit", text)
	}
}

func TestQuestionWithoutANameIsAboutTheAttachedSummit(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"What is the normal route?", "How hard is it for a novice?", "how difficult is the climb", "How high is the top?"} {
		answer := getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: text, AttachedSummit: buildSummit("Breithorn")})
		assert.Contains(t, answer.Text, "Normal route: South-west slope", text)
	}
}

func TestLongestSummitNameWins(t *testing.T) {
	t.Parallel()
	assert.Equal(t, &buildSummit("Mont Blanc du Tacul").ID, getAnswer(t, "how hard is mont blanc du tacul").Topic.SummitID)
}

func TestCommonWordDoesNotNameASummit(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"does my hardshell need a hood", "A bear attacked my friend", "What do I wear on a glacier in June?", "how tight should the helmet be",
	} {
		assert.Nil(t, getAnswer(t, text).Topic.SummitID, text)
	}
}

func TestSummitWithACommonNameIsFound(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"How high is Hood?": "Mount Hood", "how high is mt bear": "Mount Bear", "how high is table mountain": "Table Mountain", "How high is The Helmet?": "The Helmet",
	} {
		assert.Equal(t, &buildSummit(expected).ID, getAnswer(t, text).Topic.SummitID, text)
	}
}

func TestConditionsNameTheOfficialServices(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getAnswer(t, "Where do I find current conditions for Mt Rainier?").Text, "For Mount Rainier, get the forecast from")
}

func TestSummitAnswerMentionsTheLatestOuting(t *testing.T) {
	t.Parallel()
	catalog := fakeCatalog{recent: []outings.RecentOuting{{StartAt: time.Date(2027, time.June, 20, 0, 0, 0, 0, time.UTC)}, {}}}

	assert.Contains(t, getAnswerWith(t, catalog, assistant.Question{Text: "tell me about rainier"}).Text, "on 20 June 2027")
}
