package knowledge

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/countries"
	"firnline/internal/summits"
)

// officialServiceTitles are the articles that end with the services of the summit's country.
var officialServiceTitles = []string{"Current conditions", "Deciding whether to go", "Reading a mountain forecast", "Reading an avalanche bulletin", "Calling mountain rescue"}

// summitPrompts maps a subject to the format of a question that asks for it.
var summitPrompts = map[string]string{labelSummitFacts: "Tell me about %s", string(api.AssistantIntentPackingList): "What gear do I need for %s?"}

// composeSummitAnswer answers subject, which is labelSummitFacts or the packing list.
func (r *Responder) composeSummitAnswer(ctx context.Context, l *library, question parsedQuestion, subject string) (assistant.Answer, error) {
	switch {
	case l.namesUnknownSummit(question, subject):
		return r.composeSummitSuggestions(ctx, l, question, subject)
	case question.summit == nil && subject == labelSummitFacts:
		return l.composeReply(api.AssistantAnswerKindNoMatch, "Which summit do you mean?"), nil
	case question.summit == nil:
		return l.composeArticle(question, "Packing for an alpine climb"), nil
	case subject != labelSummitFacts:
		return r.composeOutingCard(ctx, l, question, api.AssistantIntentPackingList)
	}
	summit := *question.summit
	lists, err := r.catalog.ListForSummit(ctx, question.UserID, summit.ID)
	if err != nil {
		return assistant.Answer{}, fmt.Errorf("list recent outings: %w", err)
	}
	grade := "not graded, so look its route up before you go."
	if summit.Difficulty != nil {
		grade = fmt.Sprintf("graded %s by its normal route: %s", *summit.Difficulty, l.Descriptions[string(*summit.Difficulty)])
	}
	recentOutings := "No recent outings here are shared on Firnline."
	if len(lists.Recent) > 0 {
		recentOutings = "The latest outing shared here was on " + lists.Recent[0].StartAt.Format("2 January 2006") + ". Conditions may have changed since."
	}
	facts := slices.DeleteFunc([]string{
		"Normal route: " + cmp.Or(strings.Join(strings.Fields(summit.Description), " "), "not described yet."),
		l.Descriptions[string(api.GetOrDefault(summit.RouteType, ""))], summit.Region, recentOutings, formatServices(summit),
	}, func(fact string) bool { return fact == "" })
	return assistant.Answer{
		Kind:      api.AssistantAnswerKindAnswer,
		Text:      message.NewPrinter(language.English).Sprintf("# %s\n\n%d m high, and %s\n\n- %s", summit.Name, summit.AltitudeM, grade, strings.Join(facts, "\n- ")),
		FollowUps: []string{"What gear do I need for " + summit.Name + "?", "Where do I find current conditions for " + summit.Name + "?"},
	}, nil
}

// composeSummitSuggestions offers to ask about subject again, for each summit with a similar name.
func (r *Responder) composeSummitSuggestions(ctx context.Context, l *library, question parsedQuestion, subject string) (assistant.Answer, error) {
	nameWords := slices.DeleteFunc(splitWords(question.Text), func(word string) bool { return l.isQuestionWord(word, subject) })
	similar, err := r.catalog.SearchSummits(ctx, question.UserID, strings.Join(nameWords, " "))
	if err != nil {
		return assistant.Answer{}, fmt.Errorf("search summits: %w", err)
	}
	answer := l.composeReply(api.AssistantAnswerKindNoMatch, "I don't know that summit")
	answer.FollowUps = slices.Compact(api.MapSlice(similar, func(summit summits.Summit) string { return fmt.Sprintf(summitPrompts[subject], summit.Name) }))
	return answer, nil
}

// isQuestionWord reports whether word is a stop word, a date or a word of the examples of subject.
func (l *library) isQuestionWord(word, subject string) bool {
	return l.isStopOrDateWord(word) || slices.Contains(l.intentStems[subject], stemWord(word))
}

// namesUnknownSummit reports whether the question has a word that can only be the name of a summit outside the catalog.
func (l *library) namesUnknownSummit(question parsedQuestion, subject string) bool {
	refersToContext := slices.Contains(question.words, "it") || slices.Contains(question.words, "this")
	for index, word := range question.words {
		if l.isQuestionWord(word, subject) {
			continue
		}
		stem := stemWord(word)
		isName := slices.Contains(question.properNouns, word) || !l.knownStems[stem]
		// Before a known name, another name makes it a different summit's: "Klein Matterhorn".
		if isName && slices.Index(question.words, summitPlaceholder) == index+1 {
			return true
		}
		isObjectOfClimb := index > 1 && question.words[index-2] == "to" && question.words[index-1] == "climb"
		if !question.isSummitNamed && (isName || isObjectOfClimb || (!refersToContext && l.classes[stem] != "gear")) {
			return true
		}
	}
	return false
}

// formatServices returns "" if the summit's country is not listed.
func formatServices(summit summits.Summit) string {
	country, isListed := countries.Find(api.GetOrDefault(summit.CountryCode, ""))
	if !isListed || country.Forecast == nil {
		return strings.TrimSpace(formatRescueNumbers(summit))
	}
	text := "For " + summit.Name + ", get the forecast from " + country.Forecast.Name
	if country.AvalancheBulletin != nil {
		text += " and the avalanche bulletin from " + country.AvalancheBulletin.Name
	}
	return text + "." + formatRescueNumbers(summit)
}

// formatRescueNumbers returns a sentence that starts with a space, or "" if the summit's country is not listed.
func formatRescueNumbers(summit summits.Summit) string {
	country, isListed := countries.Find(api.GetOrDefault(summit.CountryCode, ""))
	if !isListed {
		return ""
	}
	numbers := api.MapSlice(country.RescueNumbers, func(rescue countries.RescueNumber) string {
		return strings.TrimSuffix(rescue.Number+" ("+rescue.Note+")", " ()")
	})
	return " Rescue in " + country.Name + ": " + strings.Join(numbers, ", ") + "."
}
