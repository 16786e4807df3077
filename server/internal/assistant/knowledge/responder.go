package knowledge

import (
	"context"
	"fmt"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/summits"
)

const (
	followUpCount  = 2
	nearTopicCount = 3

	// minConfidence is the least coverage plus similarity at which an article answers a mountain question.
	minConfidence = 0.5
	// mediumConfidence is required of a mountain question that may be about another subject.
	mediumConfidence = 1.0
	// highConfidence overrules weak evidence of another intent, and certainConfidence overrules the intent model.
	highConfidence    = 1.2
	certainConfidence = 1.55
	// minRunnerUpRatio is the share of the best score from which the second article is shown too.
	minRunnerUpRatio = 0.8
)

// Responder is the production assistant.Responder.
type Responder struct {
	catalog Catalog
}

// NewResponder returns a Responder that reads summits from catalog.
func NewResponder(catalog Catalog) *Responder {
	return &Responder{catalog: catalog}
}

// Load builds the search index and the intent model. The server calls it before it accepts
// requests, so that the build never counts against a question's timeout.
func Load() error {
	_, err := loadLibrary()
	return err
}

// Respond searches the articles, and answers with the best unless the question is an emergency or is refused.
func (r *Responder) Respond(ctx context.Context, question assistant.Question) (assistant.Answer, error) {
	library, err := loadLibrary()
	if err != nil {
		return assistant.Answer{}, err
	}
	namedSummit, remainingWords, err := r.findNamedSummit(ctx, question.UserID, library, splitWords(question.Text))
	if err != nil {
		return assistant.Answer{}, err
	}
	if namedSummit != nil {
		question.Summit = namedSummit
	}
	words := library.speller.correctWords(remainingWords)
	terms := library.analyzer.extractTerms(words)
	matches, err := library.index.searchArticles(ctx, terms, words)
	if err != nil {
		return assistant.Answer{}, err
	}
	fit := articleFit{confidence: measureConfidence(matches), hasOnlyIndexedTerms: library.index.containsAll(terms)}
	parsed := library.parseQuestion(question.Text)
	if answer, ok := library.screenQuestion(parsed, fit, question.Summit); ok {
		return answer, nil
	}

	matchesGroup := func(group string) bool { return library.classifier.matchesGroup(group, parsed.corrected) }
	isAboutSummit := namedSummit != nil || (question.Summit != nil && matchesGroup("about_summit"))
	hasArticle := fit.confidence >= minConfidence && !matchesGroup("uncovered")
	switch {
	case library.isOffTopic(parsed, fit, isAboutSummit):
		return library.composeReply(api.AssistantAnswerKindRefuseOffTopic, "I only cover the mountains"), nil
	case isAboutSummit && (!hasArticle || matchesGroup("summit_overview")):
		return r.composeSummitAnswer(ctx, library, question, nil)
	case hasArticle && question.Summit != nil:
		return r.composeSummitAnswer(ctx, library, question, matches)
	case hasArticle:
		return composeArticles(matches), nil
	default:
		return library.composeNoMatch(matches), nil
	}
}

func measureConfidence(matches []match) float64 {
	if len(matches) == 0 {
		return 0
	}
	return matches[0].coverage + matches[0].similarity
}

// composeArticles returns the best article, followed by the second if it scores nearly as well.
func composeArticles(matches []match) assistant.Answer {
	best := matches[0]
	answer := assistant.Answer{Kind: api.AssistantAnswerKindAnswer, Text: best.article.formatMarkdown(), FollowUps: best.article.followUps}
	if len(matches) > 1 && best.similarity < 1 && matches[1].score >= minRunnerUpRatio*best.score {
		answer.Text += "\n\n" + matches[1].article.formatMarkdown()
	}
	return answer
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
