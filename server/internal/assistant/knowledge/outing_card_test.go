package knowledge

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/assistant"
	"firnline/internal/outings"
)

var monday = time.Date(2027, time.July, 12, 8, 0, 0, 0, time.UTC)

// buildOuting returns an outing that starts at 01:00 in Zurich, which is the day before in UTC.
func buildOuting(summitName string, dayOffset, dayCount int) outings.Detail {
	summit, midnight := buildSummit(summitName), monday.Add(-10*time.Hour).AddDate(0, 0, dayOffset)
	return outings.Detail{
		Outing: outings.Outing{ID: uuid.New(), SummitID: summit.ID, StartAt: midnight.Add(time.Hour), EndsAt: midnight.AddDate(0, 0, dayCount)},
		Summit: *summit,
	}
}

var (
	tuesdayOuting   = buildOuting("Breithorn", 1, 1)
	weekendOuting   = buildOuting("Matterhorn", 5, 2)
	distantOuting   = buildOuting("Ben Nevis", 33, 1)
	upcomingCatalog = fakeCatalog{upcoming: []outings.Detail{tuesdayOuting, weekendOuting, distantOuting}}
)

func TestCardNamesTheOutingThatTheQuestionDescribes(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]*uuid.UUID{
		"What am I missing for Saturday?":       &weekendOuting.ID,
		"What am I missing for Sunday?":         &weekendOuting.ID,
		"What am I missing for the weekend?":    &weekendOuting.ID,
		"Where do we meet tomorrow?":            &tuesdayOuting.ID,
		"What am I missing for my next outing?": &tuesdayOuting.ID,
		"Who brings what for Ben Nevis?":        &distantOuting.ID,
		"What am I missing?":                    nil,
		"What am I missing for Thursday?":       nil,
		"Who brings what for Mont Blanc?":       nil,
		"Which of my gear is expired?":          nil,
	} {
		card := getAnswerWith(t, upcomingCatalog, assistant.Question{Text: text, AskedAt: monday}).Card
		require.NotNil(t, card, text)
		assert.Equal(t, expected, card.OutingID, text)
	}
}

func TestCardNamesTheOnlyOuting(t *testing.T) {
	t.Parallel()
	catalog := fakeCatalog{upcoming: []outings.Detail{distantOuting}}

	assert.Equal(t, &distantOuting.ID, getAnswerWith(t, catalog, assistant.Question{Text: "Who brings what?", AskedAt: monday}).Card.OutingID)
}

func TestCardNamesTheOnlyOutingAfterAQuestionAboutAnotherSummit(t *testing.T) {
	t.Parallel()
	catalog := fakeCatalog{upcoming: []outings.Detail{distantOuting}}

	assert.Equal(t, &distantOuting.ID, getFollowUpAnswer(t, catalog, "How high is the Matterhorn?", "Who brings what?").Card.OutingID)
}

func TestUnclearOutingIsAskedFor(t *testing.T) {
	t.Parallel()
	answer := getAnswerWith(t, upcomingCatalog, assistant.Question{Text: "Who brings what?", AskedAt: monday})

	assert.Contains(t, answer.Text, "Which outing do you mean?")
}

func TestFollowUpKeepsTheOuting(t *testing.T) {
	t.Parallel()
	card := getFollowUpAnswer(t, upcomingCatalog, "What am I missing for Saturday?", "How heavy is my pack?").Card

	assert.Equal(t, &weekendOuting.ID, card.OutingID)
}
