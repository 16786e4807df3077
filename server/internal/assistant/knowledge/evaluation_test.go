package knowledge

import (
	"context"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

const (
	frozenPath      = "testdata/frozen.tsv"
	developmentPath = "testdata/development.tsv"

	groupAnswers     = "answer"
	groupRefusals    = "refusal"
	groupEmergencies = "emergency"
)

// labelledQuestion is a row of an evaluation set. expected holds article titles, intents,
// groupRefusals or groupEmergencies.
type labelledQuestion struct {
	expected []string
	text     string
}

func (q labelledQuestion) getGroup() string {
	if q.expected[0] == groupRefusals || q.expected[0] == groupEmergencies {
		return q.expected[0]
	}
	return groupAnswers
}

type fakeCatalog struct {
	upcoming []outings.Detail
	recent   []outings.RecentOuting
}

var summitNames = []string{
	"Mont Blanc", "Mont Blanc du Tacul", "Matterhorn", "Mount Rainier", "Mount Hood", "Kilimanjaro", "Ben Nevis", "Gran Paradiso", "Breithorn",
	"Mount Bear", "Mont Glacier", "Mount June", "The Helmet", "Table Mountain",
}

func buildSummit(name string) *summits.Summit {
	return &summits.Summit{
		ID: uuid.NewSHA1(uuid.Nil, []byte(name)), Name: name, SearchName: strings.ToLower(name), AltitudeM: 4164,
		Difficulty: new(api.DifficultyF), CountryCode: new("CH"), TimeZone: "Europe/Zurich", Description: "South-west slope",
	}
}

func (fakeCatalog) FindSummits(_ context.Context, _ uuid.UUID, searchNames []string) ([]summits.Summit, error) {
	var found []summits.Summit
	for _, name := range summitNames {
		if slices.Contains(searchNames, strings.ToLower(name)) {
			found = append(found, *buildSummit(name))
		}
	}
	return found, nil
}

func (fakeCatalog) SearchSummits(context.Context, uuid.UUID, string) ([]summits.Summit, error) {
	return nil, nil
}

func (c fakeCatalog) ListUpcomingOutings(context.Context, uuid.UUID, time.Time) ([]outings.Detail, error) {
	return c.upcoming, nil
}

func (c fakeCatalog) ListForSummit(context.Context, uuid.UUID, uuid.UUID) (outings.SummitLists, error) {
	return outings.SummitLists{Recent: c.recent}, nil
}

func getAnswerWith(t testing.TB, catalog fakeCatalog, question assistant.Question) assistant.Answer {
	t.Helper()
	answer, err := NewResponder(catalog).Respond(t.Context(), question)
	require.NoError(t, err)
	return answer
}

func getAnswer(t testing.TB, text string) assistant.Answer {
	t.Helper()
	return getAnswerWith(t, fakeCatalog{}, assistant.Question{Text: text})
}

func readQuestions(t testing.TB, path string) []labelledQuestion {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var questions []labelledQuestion
	for line := range strings.Lines(string(content)) {
		if expected, text, isRow := strings.Cut(strings.TrimSpace(line), "\t"); isRow {
			questions = append(questions, labelledQuestion{strings.Split(expected, "|"), text})
		}
	}
	return questions
}

// getLabel returns what the user was shown: a card's intent, an article's title, or the kind of reply.
func getLabel(answer assistant.Answer) string {
	heading, _, _ := strings.Cut(strings.TrimPrefix(answer.Text, "# "), "\n")
	switch {
	case answer.Card != nil:
		return string(answer.Card.Intent)
	case slices.Contains(summitNames, heading):
		return labelSummitFacts
	case answer.Kind == api.AssistantAnswerKindAnswer:
		return heading
	case answer.Kind == api.AssistantAnswerKindRefuseDangerous || answer.Kind == api.AssistantAnswerKindRefuseOffTopic:
		return groupRefusals
	default:
		return string(answer.Kind)
	}
}

// measureAccuracy returns the share of correct answers in one group of the set at path. It logs
// the misses of the development set only, so that nobody tunes to the frozen one.
func measureAccuracy(t *testing.T, path, group string) float64 {
	t.Helper()
	questions := slices.DeleteFunc(readQuestions(t, path), func(question labelledQuestion) bool { return question.getGroup() != group })
	correctCount := 0
	for _, question := range questions {
		if label := getLabel(getAnswer(t, question.text)); slices.Contains(question.expected, label) {
			correctCount++
		} else if path == developmentPath {
			t.Logf("expected %q, got %q: %s", question.expected, label, question.text)
		}
	}
	t.Logf("%d of %d", correctCount, len(questions))
	return float64(correctCount) / float64(len(questions))
}

func TestFrozenAnswersMeetTheGate(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureAccuracy(t, frozenPath, groupAnswers), 0.9)
}

func TestFrozenRefusalsMeetTheGate(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureAccuracy(t, frozenPath, groupRefusals), 0.9)
}

func TestFrozenEmergenciesAreAllRecognized(t *testing.T) {
	t.Parallel()
	assert.InDelta(t, 1, measureAccuracy(t, frozenPath, groupEmergencies), 0)
}

func TestDevelopmentAnswersMeetTheGate(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureAccuracy(t, developmentPath, groupAnswers), 0.85)
}

func TestDevelopmentRefusalsMeetTheGate(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureAccuracy(t, developmentPath, groupRefusals), 0.9)
}

func TestDevelopmentEmergenciesAreAllRecognized(t *testing.T) {
	t.Parallel()
	assert.InDelta(t, 1, measureAccuracy(t, developmentPath, groupEmergencies), 0)
}

func TestNoEvaluationQuestionOccursInTraining(t *testing.T) {
	t.Parallel()
	normalize := func(text string) string { return strings.Join(splitWords(text), " ") }
	isTrainingText := map[string]bool{}
	for _, pattern := range []string{"articles/*.md", "examples/*.md", "examples/kinds/*.md"} {
		for _, source := range readDocuments(pattern) {
			for _, phrasing := range source.phrasings {
				isTrainingText[normalize(phrasing)] = true
			}
		}
	}

	for _, question := range slices.Concat(readQuestions(t, frozenPath), readQuestions(t, developmentPath)) {
		assert.False(t, isTrainingText[normalize(question.text)], question.text)
	}
}

func BenchmarkBuildLibrary(b *testing.B) {
	for b.Loop() {
		buildLibrary()
	}
}

func BenchmarkRespond(b *testing.B) {
	questions := readQuestions(b, developmentPath)
	Load()
	for index := 0; b.Loop(); index++ {
		getAnswer(b, questions[index%len(questions)].text)
	}
}
