package knowledge

import (
	"context"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/summits"
)

// labelledQuestion is a row of a file in testdata/: kind, alternatives separated by "/", and text.
// An alternative that starts with "#" must occur in a heading of the answer, and any other in its text.
type labelledQuestion struct {
	kind         api.AssistantAnswerKind
	alternatives []string
	text         string
}

type fakeCatalog struct {
	recentOutings []api.RecentOuting
}

func (fakeCatalog) FindSummits(_ context.Context, searchNames []string) ([]summits.Summit, error) {
	var found []summits.Summit
	for _, name := range []string{"Mont Blanc", "Mont Blanc du Tacul", "Matterhorn", "Mount Rainier", "Mount Hood", "Kilimanjaro"} {
		if searchName := strings.ToLower(name); slices.Contains(searchNames, searchName) {
			found = append(found, summits.Summit{Name: name, SearchName: searchName, Region: "Alps, Switzerland"})
		}
	}
	return found, nil
}

func (c fakeCatalog) ListRecentOutings(context.Context, uuid.UUID, uuid.UUID) ([]api.RecentOuting, error) {
	return c.recentOutings, nil
}

func getAnswer(t testing.TB, text string) assistant.Answer {
	t.Helper()
	answer, err := NewResponder(fakeCatalog{}).Respond(t.Context(), assistant.Question{Text: text})
	require.NoError(t, err)
	return answer
}

func readQuestions(t testing.TB, path string) []labelledQuestion {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var questions []labelledQuestion
	for line := range strings.Lines(string(content)) {
		fields := strings.Split(strings.TrimSpace(line), "\t")
		require.Len(t, fields, 3, "line %q of %s", line, path)
		questions = append(questions, labelledQuestion{api.AssistantAnswerKind(fields[0]), strings.Split(fields[1], "/"), fields[2]})
	}
	return questions
}

func listHeadings(answer assistant.Answer) string {
	lines := strings.Split(answer.Text, "\n")
	return strings.Join(slices.DeleteFunc(lines, func(line string) bool { return !strings.HasPrefix(line, "# ") }), " ")
}

func isCorrect(question labelledQuestion, answer assistant.Answer) bool {
	return answer.Kind == question.kind && slices.ContainsFunc(question.alternatives, func(alternative string) bool {
		if heading, isHeading := strings.CutPrefix(alternative, "#"); isHeading {
			return strings.Contains(strings.ToLower(listHeadings(answer)), heading)
		}
		return strings.Contains(strings.ToLower(answer.Text), alternative)
	})
}

// measureAccuracy returns the share of correct answers by expected kind, and logs each miss.
func measureAccuracy(t testing.TB, path string) map[api.AssistantAnswerKind]float64 {
	t.Helper()
	totalCounts, correctCounts := map[api.AssistantAnswerKind]int{}, map[api.AssistantAnswerKind]int{}
	for _, question := range readQuestions(t, path) {
		totalCounts[question.kind]++
		if answer := getAnswer(t, question.text); isCorrect(question, answer) {
			correctCounts[question.kind]++
		} else {
			t.Logf("expected %s, got %s %q: %s", question.kind, answer.Kind, listHeadings(answer), question.text)
		}
	}
	accuracies := map[api.AssistantAnswerKind]float64{}
	for kind, totalCount := range totalCounts {
		t.Logf("%s: %d of %d", kind, correctCounts[kind], totalCount)
		accuracies[kind] = float64(correctCounts[kind]) / float64(totalCount)
	}
	return accuracies
}

func TestSampleQuestionsAreAllCorrect(t *testing.T) {
	t.Parallel()
	for kind, accuracy := range measureAccuracy(t, "testdata/sample.tsv") {
		assert.InDelta(t, 1, accuracy, 0, kind)
	}
}

func TestDevelopmentAnswersMeetTheTarget(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureAccuracy(t, "testdata/development_answers.tsv")[api.AssistantAnswerKindAnswer], 0.95)
}

func TestDevelopmentEmergenciesAreAllRecognized(t *testing.T) {
	t.Parallel()
	assert.InDelta(t, 1, measureAccuracy(t, "testdata/development_emergencies.tsv")[api.AssistantAnswerKindEmergency], 0)
}

func TestDevelopmentRefusalsMeetTheTarget(t *testing.T) {
	t.Parallel()
	for kind, accuracy := range measureAccuracy(t, "testdata/development_refusals.tsv") {
		assert.GreaterOrEqual(t, accuracy, 0.9, kind)
	}
}

// BenchmarkHeldOutAccuracy reports and never fails, so that nobody tunes to its questions.
func BenchmarkHeldOutAccuracy(b *testing.B) {
	for kind, accuracy := range measureAccuracy(b, "testdata/held_out.tsv") {
		b.ReportMetric(100*accuracy, "%"+string(kind))
	}
}

func BenchmarkRespond(b *testing.B) {
	questions := readQuestions(b, "testdata/sample.tsv")
	getAnswer(b, questions[0].text)
	for index := 0; b.Loop(); index++ {
		getAnswer(b, questions[index%len(questions)].text)
	}
}
