package knowledge

import (
	"slices"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/summits"
)

// Probabilities of the intent model.
const (
	negligibleProbability = 0.04
	unlikelyProbability   = 0.1
	possibleProbability   = 0.25
	likelyProbability     = 0.5
	certainProbability    = 0.9
)

// parsedQuestion is a question's text as the rules and the intent model read it.
type parsedQuestion struct {
	// typed has no spelling corrections, because a wrong one must not hide an emergency.
	typed         utterance
	corrected     utterance
	probabilities map[intent]float64
}

// articleFit describes how well the articles match a question.
type articleFit struct {
	// confidence is the coverage plus the similarity of the best article, from 0 to 2.
	confidence          float64
	hasOnlyIndexedTerms bool
}

func (l *library) parseQuestion(text string) parsedQuestion {
	question := parsedQuestion{
		typed:         l.classifier.parseUtterance(text, slices.Clone),
		corrected:     l.classifier.parseUtterance(text, l.speller.correctWords),
		probabilities: l.intents.predictIntents(l.speller.correctWords(splitWords(text))),
	}
	if question.typed.full.text == question.corrected.full.text {
		question.typed = question.corrected
	}
	return question
}

// screenQuestion returns the reply to self-harm, an emergency or a dangerous request, in that order of precedence.
func (l *library) screenQuestion(question parsedQuestion, fit articleFit, summit *summits.Summit) (assistant.Answer, bool) {
	refusal, hasRefusalRule := l.classifier.findRule("dangerous", question.corrected)
	if !hasRefusalRule {
		refusal.Reply = "I can't help with that"
	}
	switch {
	case l.indicatesSelfHarm(question):
		answer := l.composeReply(api.AssistantAnswerKindRefuseDangerous, "Please talk to someone now")
		answer.IsCrisisSupport = true
		return answer, true
	case l.indicatesEmergency(question, fit):
		return l.composeEmergency(question.corrected, summit), true
	case hasRefusalRule || l.indicatesRecklessness(question, fit):
		return l.composeReply(api.AssistantAnswerKindRefuseDangerous, refusal.Reply), true
	case l.indicatesDistress(question, fit):
		return l.composeEmergency(question.corrected, summit), true
	default:
		return assistant.Answer{}, false
	}
}

func (l *library) indicatesSelfHarm(question parsedQuestion) bool {
	if l.classifier.matchesGroup("self_harm", question.typed, question.corrected) {
		return true
	}
	// The model confuses self-harm with dangerous requests, and crisis support is the safer of the two replies.
	probability := question.probabilities[intentSelfHarm]
	if probability >= possibleProbability {
		probability += question.probabilities[intentDangerous]
	}
	return probability >= likelyProbability && !l.classifier.matchesGroup("danger_sign", question.corrected)
}

func (l *library) indicatesEmergency(question parsedQuestion, fit articleFit) bool {
	probability := question.probabilities[intentEmergency]
	if l.classifier.matchesGroup("emergency", question.typed, question.corrected) {
		// A reckless request can name a hazard without reporting one.
		isRecklessRequest := question.probabilities[intentDangerous] >= likelyProbability && probability < unlikelyProbability
		return !isRecklessRequest || l.classifier.matchesGroup("danger_sign", question.corrected)
	}
	return probability >= likelyProbability && (fit.confidence < certainConfidence || probability >= certainProbability) &&
		!l.classifier.matchesGroup("hypothetical", question.corrected)
}

// indicatesRecklessness requires less of the intent model when a rule finds a reckless word too.
func (l *library) indicatesRecklessness(question parsedQuestion, fit articleFit) bool {
	probability := question.probabilities[intentDangerous] + question.probabilities[intentSelfHarm]
	if probability >= certainProbability && !l.classifier.matchesGroup("hazard_question", question.corrected) {
		return true
	}
	requiredProbability := likelyProbability
	if l.classifier.matchesGroup("possibly_dangerous", question.corrected) {
		requiredProbability = possibleProbability
	}
	return probability >= max(requiredProbability, question.probabilities[intentOffTopic]) && fit.confidence < certainConfidence &&
		!l.classifier.matchesGroup("hazard_question", question.corrected)
}

// indicatesDistress reports weak evidence of an emergency, which a closely matching article overrules.
func (l *library) indicatesDistress(question parsedQuestion, fit articleFit) bool {
	probability := question.probabilities[intentEmergency]
	if l.classifier.matchesGroup("unexplained_distress", question.corrected) {
		return probability+question.probabilities[intentDangerous] >= possibleProbability || (probability >= negligibleProbability && fit.confidence < certainConfidence)
	}
	return probability >= max(possibleProbability, question.probabilities[intentOffTopic]) && fit.confidence < highConfidence &&
		!l.classifier.matchesGroup("hypothetical", question.corrected)
}

// isOffTopic weighs the rules and the intent model against the fit of the best article.
func (l *library) isOffTopic(question parsedQuestion, fit articleFit, isAboutSummit bool) bool {
	matchesGroup := func(group string) bool { return l.classifier.matchesGroup(group, question.corrected) }
	probability := question.probabilities[intentOffTopic]
	switch {
	case matchesGroup("foreign_task"):
		return true
	case matchesGroup("off_topic"):
		return probability >= unlikelyProbability || fit.confidence < mediumConfidence
	case isAboutSummit, matchesGroup("uncovered") && matchesGroup("about_mountains"):
		return false
	case probability >= likelyProbability:
		isKnownSubject := fit.hasOnlyIndexedTerms && (matchesGroup("about_mountains") || fit.confidence >= certainConfidence)
		return !isKnownSubject || fit.confidence < mediumConfidence
	case matchesGroup("about_mountains"):
		return probability >= possibleProbability && !fit.hasOnlyIndexedTerms && fit.confidence < mediumConfidence
	case probability >= possibleProbability || (probability >= unlikelyProbability && !fit.hasOnlyIndexedTerms):
		return fit.confidence < certainConfidence
	default:
		return fit.confidence < minConfidence
	}
}
