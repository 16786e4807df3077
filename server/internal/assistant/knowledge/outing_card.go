package knowledge

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/outings"
)

// composeOutingCard names the intent and the outing. The app computes the answer from its own data.
func (r *Responder) composeOutingCard(ctx context.Context, l *library, question parsedQuestion, intent api.AssistantIntent) (assistant.Answer, error) {
	upcoming, err := r.catalog.ListUpcomingOutings(ctx, question.UserID, question.AskedAt)
	if err != nil {
		return assistant.Answer{}, fmt.Errorf("list upcoming outings: %w", err)
	}
	card, outing := api.AssistantCard{Intent: intent}, chooseOuting(question, upcoming, intent)
	answer := l.composeReply(api.AssistantAnswerKindAnswer, string(intent))
	answer.Card, answer.Text = &card, "# "+findDocument(l.replies, string(intent)).body
	switch {
	case intent == api.AssistantIntentPackingList:
		card.SummitID, card.Month = &question.summit.ID, question.findMonth()
		answer.Text += "\n\nFor " + question.summit.Name + "."
	case outing != nil:
		card.OutingID, answer.Topic.SummitID = &outing.ID, &outing.SummitID
		answer.Text += "\n\nFor " + outing.Summit.Name + " on " + getLocalStart(*outing).Format("Monday 2 January") + "."
	case intent == api.AssistantIntentGearWarnings:
		answer.Text += "\n\nFor all your gear."
	case len(upcoming) == 0:
		answer.Text += "\n\nYou have no upcoming outing."
	default:
		answer.Text += "\n\nWhich outing do you mean?"
	}
	answer.Topic.OutingID, answer.Topic.Month = card.OutingID, card.Month
	return answer, nil
}

// chooseOuting returns the only outing that fits the summit and the day in question, or nil.
func chooseOuting(question parsedQuestion, upcoming []outings.Detail, intent api.AssistantIntent) *outings.Detail {
	dayIndex := slices.IndexFunc(question.words, func(word string) bool { return slices.Contains(dayNames, word) })
	namesNext := dayIndex < 0 && slices.Contains(question.words, "next")
	isSpecified := dayIndex >= 0 || question.isSummitNamed || namesNext
	if !isSpecified && intent == api.AssistantIntentGearWarnings {
		return nil
	}
	// A summit or outing of an earlier question does not hide the only outing.
	if len(upcoming) == 1 && !isSpecified && question.AttachedSummit == nil {
		return &upcoming[0]
	}
	candidates := slices.DeleteFunc(slices.Clone(upcoming), func(outing outings.Detail) bool {
		switch {
		case isSpecified:
			return (question.isSummitNamed && outing.Summit.SearchName != question.summit.SearchName) ||
				(dayIndex >= 0 && !isOnDay(outing, question.words[dayIndex], question.AskedAt))
		case question.Previous.OutingID != nil:
			return outing.ID != *question.Previous.OutingID
		default:
			return question.summit != nil && outing.SummitID != question.summit.ID
		}
	})
	if len(candidates) == 1 || (len(candidates) > 1 && namesNext) {
		return &candidates[0]
	}
	return nil
}

// isOnDay reports whether the outing includes the next day that dayName, an element of dayNames, describes.
func isOnDay(outing outings.Detail, dayName string, now time.Time) bool {
	start := getLocalStart(outing)
	for offset := range 7 {
		day := now.In(start.Location()).AddDate(0, 0, offset)
		weekday := strings.ToLower(day.Weekday().String())
		isNamed := dayName == weekday || (dayName == "today" && offset == 0) || (dayName == "tomorrow" && offset == 1) ||
			(dayName == "weekend" && (weekday == "saturday" || weekday == "sunday"))
		if isNamed && day.Format(time.DateOnly) >= start.Format(time.DateOnly) && day.Before(outing.EndsAt) {
			return true
		}
	}
	return false
}

func getLocalStart(outing outings.Detail) time.Time {
	location, err := time.LoadLocation(outing.Summit.TimeZone)
	if err != nil {
		return outing.StartAt.UTC()
	}
	return outing.StartAt.In(location)
}

// findMonth returns the last month that the question names, from 1 to 12, or else the previous one.
func (q parsedQuestion) findMonth() *int {
	for index, word := range slices.Backward(q.words) {
		// "May" is a verb unless it follows "in".
		if month := slices.Index(monthNames, word); month >= 0 && (word != "may" || slices.Contains(q.words[:index], "in")) {
			return new(month + 1)
		}
	}
	return q.Previous.Month
}
