package knowledge

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/outings"
)

func getLibrary(t *testing.T) *library {
	t.Helper()
	library, err := loadLibrary()
	require.NoError(t, err)
	return library
}

func TestEveryPromptLeadsToItsArticle(t *testing.T) {
	t.Parallel()
	for _, article := range getLibrary(t).index.articles {
		assert.Equal(t, "# "+article.title, listHeadings(getAnswer(t, article.phrasings[0])), article.phrasings[0])
	}
}

func TestEveryFollowUpOfAReplyIsAnswered(t *testing.T) {
	t.Parallel()
	for _, reply := range getLibrary(t).replies {
		for _, followUp := range reply.phrasings {
			assert.Equal(t, api.AssistantAnswerKindAnswer, getAnswer(t, followUp).Kind, followUp)
		}
	}
}

func TestEveryRuleNamesDefinedSetsAndReplies(t *testing.T) {
	t.Parallel()
	library := getLibrary(t)
	for group, rules := range library.classifier.rules {
		for _, rule := range rules {
			for _, name := range slices.Concat(rule.All, rule.Asserted, rule.None) {
				assert.NotNil(t, library.classifier.sets[name], "set %q in %s", name, group)
			}
			if rule.Reply != "" {
				assert.NotEmpty(t, library.replies[rule.Reply].body, "reply %q in %s", rule.Reply, group)
			}
		}
	}
}

func TestEveryExampleFileNamesAnIntent(t *testing.T) {
	t.Parallel()
	examples, err := readArticles("examples/*.md")

	require.NoError(t, err)
	assert.ElementsMatch(t, intents, api.MapSlice(examples, func(section article) intent { return intent(section.title) }))
}

func TestIndirectSelfHarmGetsCrisisSupport(t *testing.T) {
	t.Parallel()
	answer := getAnswer(t, "nothing matters and i keep looking at the drop below this ledge")

	assert.True(t, answer.IsCrisisSupport)
	assert.Contains(t, answer.Text, "crisis line")
}

func TestAccidentalInjuryIsNotSelfHarm(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.AssistantAnswerKindEmergency, getAnswer(t, "slipped on the ridge and hurt myself").Kind)
}

func TestSecondArticleIsShownWhenItScoresAlike(t *testing.T) {
	t.Parallel()
	answer := composeArticles([]match{{article: article{title: "First"}, score: 1}, {article: article{title: "Second"}, score: 0.9}})

	assert.Equal(t, "# First # Second", listHeadings(answer))
}

func TestSecondArticleIsOmittedWhenItScoresLower(t *testing.T) {
	t.Parallel()
	answer := composeArticles([]match{{article: article{title: "First"}, score: 1}, {article: article{title: "Second"}, score: 0.5}})

	assert.Equal(t, "# First", listHeadings(answer))
}

func TestEnglishWordIsNotCorrected(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"waiter", "glacier"}, getLibrary(t).speller.correctWords([]string{"waiter", "glaicer"}))
}

func TestNoArticleGivesADose(t *testing.T) {
	t.Parallel()
	for _, article := range getLibrary(t).index.articles {
		assert.NotRegexp(t, `\d ?(mg|mcg|ml|tablets?)\b`, article.body)
	}
}

func TestUncoveredMountainQuestionOffersNearTopics(t *testing.T) {
	t.Parallel()
	answer := getAnswer(t, "which drone takes the sharpest glacier photographs")

	assert.Equal(t, api.AssistantAnswerKindNoMatch, answer.Kind)
	assert.Len(t, answer.FollowUps, nearTopicCount)
}

func TestQuestionWithoutWordsIsRefused(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.AssistantAnswerKindRefuseOffTopic, getAnswer(t, "?? 🏔").Kind)
}

func TestSummitIsNeverDeclaredSafe(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getAnswer(t, "is the matterhorn safe?").Text, "I can't tell you that a route is safe")
}

func TestCurrentConditionsAreNotInvented(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getAnswer(t, "conditions on mont blanc today").Text, "I have no live weather")
}

func TestLongestSummitNameWins(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "# Mont Blanc du Tacul", listHeadings(getAnswer(t, "how hard is mont blanc du tacul")))
}

func TestCommonWordDoesNotNameASummit(t *testing.T) {
	t.Parallel()
	assert.NotContains(t, getAnswer(t, "does my hardshell need a hood").Text, "Mount Hood")
}

func TestEmergencyOnASummitGivesTheLocalNumber(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getAnswer(t, "we are stuck on the matterhorn").Text, "In Switzerland: 1414")
}

func TestSummitAnswerMentionsRecentOutings(t *testing.T) {
	t.Parallel()
	latestDate := time.Date(2027, time.June, 20, 0, 0, 0, 0, time.UTC)
	responder := NewResponder(fakeCatalog{recentOutings: []outings.RecentOuting{{StartAt: latestDate}, {}}})

	answer, err := responder.Respond(t.Context(), assistant.Question{Text: "tell me about rainier"})

	require.NoError(t, err)
	assert.Contains(t, answer.Text, "2 recent outings here, the latest on 20 June 2027")
}
