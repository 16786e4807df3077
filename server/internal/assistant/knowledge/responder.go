package knowledge

import (
	"context"
	"fmt"
	"slices"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/summits"
)

const (
	followUpCount  = 2
	nearTopicCount = 3

	// minConfidence is the least coverage plus similarity at which an article answers a mountain question.
	minConfidence = 0.75
	// mediumConfidence is required of a question with no mountain word, if every term occurs in some article.
	mediumConfidence = 1.15
	// highConfidence is required of any other question.
	highConfidence = 1.3
	// certainConfidence is required of a statement that may report distress.
	certainConfidence = 1.5
)

// Responder is the production assistant.Responder.
type Responder struct {
	catalog Catalog
}

// NewResponder returns a Responder that reads summits from catalog. It loads nothing yet.
func NewResponder(catalog Catalog) *Responder {
	return &Responder{catalog: catalog}
}

// Respond checks for an emergency, then for a dangerous request, and then searches the articles.
func (r *Responder) Respond(ctx context.Context, question assistant.Question) (assistant.Answer, error) {
	library, err := loadLibrary()
	if err != nil {
		return assistant.Answer{}, err
	}
	namedSummit, remainingWords, err := r.findNamedSummit(ctx, library, splitWords(question.Text))
	if err != nil {
		return assistant.Answer{}, err
	}
	if namedSummit != nil {
		question.Summit = namedSummit
	}

	// A wrong spelling correction must not hide an emergency, so its rules also see the text as typed.
	typed := library.classifier.parseUtterance(question.Text, slices.Clone)
	corrected := library.classifier.parseUtterance(question.Text, library.speller.correctWords)
	if typed.full.text == corrected.full.text {
		typed = corrected
	}
	if library.classifier.matchesGroup("emergency", typed, corrected) {
		return library.composeEmergency(corrected, question.Summit), nil
	}
	if refusal, ok := library.classifier.findRule("dangerous", corrected); ok {
		return library.composeReply(api.AssistantAnswerKindRefuseDangerous, refusal.Reply), nil
	}
	if refusal, ok := library.classifier.findRule("off_topic", corrected); ok {
		return library.composeReply(api.AssistantAnswerKindRefuseOffTopic, refusal.Reply), nil
	}

	terms := library.analyzer.extractTerms(library.speller.correctWords(remainingWords))
	matches, err := library.index.searchArticles(ctx, terms)
	if err != nil {
		return assistant.Answer{}, err
	}
	isAboutSummit := namedSummit != nil || (question.Summit != nil && library.classifier.matchesGroup("about_summit", corrected))
	isAboutMountains := isAboutSummit || library.classifier.matchesGroup("about_mountains", corrected)
	confidence := measureConfidence(matches)
	isConfident := confidence >= getRequiredConfidence(isAboutMountains, library.index.containsAll(terms))
	hasArticle := isConfident && !library.classifier.matchesGroup("uncovered", corrected)
	wantsOverview := isAboutSummit && (!hasArticle || library.classifier.matchesGroup("summit_overview", corrected))

	switch {
	case confidence < certainConfidence && library.classifier.matchesGroup("unexplained_distress", corrected):
		return library.composeEmergency(corrected, question.Summit), nil
	case wantsOverview:
		return r.composeSummitAnswer(ctx, library, question, nil)
	case hasArticle && question.Summit != nil:
		return r.composeSummitAnswer(ctx, library, question, &matches[0].article)
	case hasArticle:
		return composeArticle(api.AssistantAnswerKindAnswer, matches[0].article), nil
	case isAboutMountains:
		return library.composeNoMatch(matches), nil
	default:
		return library.composeReply(api.AssistantAnswerKindRefuseOffTopic, "I only cover the mountains"), nil
	}
}

func getRequiredConfidence(isAboutMountains, hasOnlyIndexedTerms bool) float64 {
	switch {
	case isAboutMountains:
		return minConfidence
	case hasOnlyIndexedTerms:
		return mediumConfidence
	default:
		return highConfidence
	}
}

func measureConfidence(matches []match) float64 {
	if len(matches) == 0 {
		return 0
	}
	return matches[0].coverage + matches[0].similarity
}

func composeArticle(kind api.AssistantAnswerKind, source article) assistant.Answer {
	return assistant.Answer{Kind: kind, Text: source.formatMarkdown(), FollowUps: source.followUps}
}

// composeReply offers the reply's own phrasings as follow-ups.
func (l *library) composeReply(kind api.AssistantAnswerKind, title string) assistant.Answer {
	reply := l.replies[title]
	return assistant.Answer{Kind: kind, Text: reply.formatMarkdown(), FollowUps: reply.phrasings}
}

func (l *library) composeNoMatch(matches []match) assistant.Answer {
	answer := l.composeReply(api.AssistantAnswerKindNoMatch, "I don't have a good answer to that")
	if len(matches) > 0 {
		answer.FollowUps = api.MapSlice(matches[:min(nearTopicCount, len(matches))], func(near match) string { return near.article.phrasings[0] })
	}
	return answer
}

// composeEmergency relies on the last emergency_topic rule, which matches any text.
func (l *library) composeEmergency(text utterance, summit *summits.Summit) assistant.Answer {
	topic, _ := l.classifier.findRule("emergency_topic", text)
	instructions, call := l.replies[topic.Reply], l.replies["Call rescue now"]
	callText := call.formatMarkdown()
	if summit != nil {
		for _, country := range l.notes.findCountries(summit.Region) {
			callText += fmt.Sprintf("\n\nIn %s: %s.", country.Name, country.Rescue)
		}
	}
	return assistant.Answer{
		Kind:      api.AssistantAnswerKindEmergency,
		Text:      callText + "\n\n" + instructions.formatMarkdown(),
		FollowUps: call.phrasings,
	}
}
