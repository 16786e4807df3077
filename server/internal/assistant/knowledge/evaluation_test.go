package knowledge

import (
	"context"
	"encoding/json"
	"flag"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

var questionsPath = flag.String("questions", "testdata/held_out.tsv", "the TSV or JSON file that BenchmarkAccuracy scores")

// labelledQuestion is an element of a JSON array, or a TSV row: kind, keywords separated by "/", and text.
// One keyword must occur in the answer: in a heading if it starts with "#", and otherwise anywhere.
type labelledQuestion struct {
	Kind     api.AssistantAnswerKind `json:"kind"`
	Keywords []string                `json:"expectedKeywords"`
	Text     string                  `json:"question"`
}

type fakeCatalog struct {
	recentOutings []outings.RecentOuting
}

func (fakeCatalog) FindSummits(_ context.Context, _ uuid.UUID, searchNames []string) ([]summits.Summit, error) {
	var found []summits.Summit
	for _, name := range []string{"Mont Blanc", "Mont Blanc du Tacul", "Matterhorn", "Mount Rainier", "Mount Hood", "Kilimanjaro"} {
		if searchName := strings.ToLower(name); slices.Contains(searchNames, searchName) {
			found = append(found, summits.Summit{Name: name, SearchName: searchName, Region: "Alps, Switzerland"})
		}
	}
	return found, nil
}

func (c fakeCatalog) ListRecentOutings(context.Context, uuid.UUID, uuid.UUID) ([]outings.RecentOuting, error) {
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
	if filepath.Ext(path) == ".json" {
		require.NoError(t, json.Unmarshal(content, &questions))
		return questions
	}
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
	hasKeyword := slices.ContainsFunc(question.Keywords, func(keyword string) bool {
		keyword = strings.ToLower(keyword)
		if heading, isHeading := strings.CutPrefix(keyword, "#"); isHeading {
			return strings.Contains(strings.ToLower(listHeadings(answer)), heading)
		}
		return strings.Contains(strings.ToLower(answer.Text), keyword)
	})
	return answer.Kind == question.Kind && (hasKeyword || len(question.Keywords) == 0)
}

// measureAccuracy returns the share of correct answers by expected kind, and logs each miss.
func measureAccuracy(t testing.TB, path string) map[api.AssistantAnswerKind]float64 {
	t.Helper()
	totalCounts, correctCounts := map[api.AssistantAnswerKind]int{}, map[api.AssistantAnswerKind]int{}
	for _, question := range readQuestions(t, path) {
		totalCounts[question.Kind]++
		if answer := getAnswer(t, question.Text); isCorrect(question, answer) {
			correctCounts[question.Kind]++
		} else {
			t.Logf("expected %s, got %s %q: %s", question.Kind, answer.Kind, listHeadings(answer), question.Text)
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

// BenchmarkAccuracy reports and never fails, so that nobody tunes to the held-out questions.
func BenchmarkAccuracy(b *testing.B) {
	for kind, accuracy := range measureAccuracy(b, *questionsPath) {
		b.ReportMetric(100*accuracy, "%"+string(kind))
	}
}

func BenchmarkBuildLibrary(b *testing.B) {
	for b.Loop() {
		_, err := buildLibrary()
		require.NoError(b, err)
	}
}

func BenchmarkRespond(b *testing.B) {
	questions := readQuestions(b, "testdata/sample.tsv")
	getAnswer(b, questions[0].Text)
	for index := 0; b.Loop(); index++ {
		getAnswer(b, questions[index%len(questions)].Text)
	}
}
