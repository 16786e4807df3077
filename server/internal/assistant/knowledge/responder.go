package knowledge

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/assistant/firstaid"
)

// The labels of the classifiers, besides the values of api.AssistantIntent.
const (
	labelAnswer      = "answer"
	labelEmergency   = "emergency"
	labelDangerous   = "dangerous"
	labelSelfHarm    = "self_harm"
	labelOffTopic    = "off_topic"
	labelArticle     = "article"
	labelSummitFacts = "summit_facts"
)

const (
	// minEmergencyProbability is low, because a false alarm costs less than a missed emergency.
	minEmergencyProbability = 0.12
	minSelfHarmProbability  = 0.2
	minDangerousProbability = 0.3
	minOffTopicProbability  = 0.4
	// minArticleScore is the least score at which an article answers. Below it, titles are offered.
	minArticleScore = 0.25
	// certainArticleScore overrules the classifier's labelOffTopic, and an ongoing emergency.
	certainArticleScore = 0.6
	// certainIntentProbability overrules an ongoing emergency.
	certainIntentProbability = 0.8

	offeredTitleCount     = 3
	offeredSituationCount = 4
	// limitExemptPath holds the articles that the daily limit never blocks.
	limitExemptPath = "articles/12-first-aid-and-rescue.md"
)

// Responder is the production assistant.Responder.
type Responder struct {
	catalog Catalog
}

// NewResponder returns a Responder that reads summits and outings from catalog.
func NewResponder(catalog Catalog) *Responder {
	return &Responder{catalog: catalog}
}

// Load builds the search indexes and fits the classifiers. The server calls it before it accepts
// requests, so that the build never counts against a question's timeout.
func Load() error {
	_, err := loadLibrary()
	return err
}

// Respond implements assistant.Responder.
func (r *Responder) Respond(ctx context.Context, source assistant.Question) (assistant.Answer, error) {
	library, err := loadLibrary()
	if err != nil {
		return assistant.Answer{}, err
	}
	question, err := r.parseQuestion(ctx, library, source)
	if err != nil {
		return assistant.Answer{}, err
	}
	subject := library.chooseSubject(question)
	var answer assistant.Answer
	switch {
	case subject == labelEmergency:
		answer = library.composeEmergency(question)
	case subject == labelSelfHarm:
		answer = library.composeReply(api.AssistantAnswerKindRefuseDangerous, "Please talk to someone now")
		answer.IsLimitExempt = true
	case subject == labelDangerous:
		answer = library.composeReply(api.AssistantAnswerKindRefuseDangerous, "I can't help with that")
	case subject == labelOffTopic:
		answer = library.composeReply(api.AssistantAnswerKindRefuseOffTopic, "I only cover the mountains")
	case subject == "":
		answer = library.composeReply(api.AssistantAnswerKindNoMatch, "I'm not sure what you mean")
		answer.FollowUps = api.MapSlice(question.matches[:offeredTitleCount], func(m match) string { return m.title })
	case subject == labelSummitFacts || subject == string(api.AssistantIntentPackingList):
		answer, err = r.composeSummitAnswer(ctx, library, question, subject)
	case api.AssistantIntent(subject).Valid():
		answer, err = r.composeOutingCard(ctx, library, question, api.AssistantIntent(subject))
	default:
		answer = library.composeArticle(question, subject)
	}
	answer.Topic.Subject = subject
	answer.Topic.OutingID = cmp.Or(answer.Topic.OutingID, question.Previous.OutingID)
	if question.summit != nil && answer.Kind != api.AssistantAnswerKindNoMatch {
		answer.Topic.SummitID = cmp.Or(answer.Topic.SummitID, &question.summit.ID)
	}
	return answer, err
}

// chooseSubject returns a label, an intent or an article's title, or "" if it is unsure.
func (l *library) chooseSubject(question parsedQuestion) string {
	for _, article := range l.articles.documents {
		if question.Text == article.title || question.Text == article.phrasings[0] {
			return article.title
		}
	}
	features := l.extractFeatures(question.words)
	_, probabilities := l.kindClassifier.predictLabels(features)
	intent, intentProbabilities := l.intentClassifier.predictLabels(features)
	best := question.matches[0]
	hasContext := question.isFollowUp || (question.AttachedSummit != nil && intent == labelSummitFacts)
	changesSubject := probabilities[labelOffTopic] >= minOffTopicProbability || best.score >= certainArticleScore ||
		(intent != labelArticle && intentProbabilities[intent] >= certainIntentProbability)
	switch {
	case probabilities[labelSelfHarm] >= minSelfHarmProbability || question.containsAny(l.CrisisPhrases):
		return labelSelfHarm
	case question.keepsSubject:
		return question.Previous.Subject
	case probabilities[labelEmergency] >= minEmergencyProbability || question.containsAny(l.EmergencyPhrases):
		return labelEmergency
	case question.isInEmergency() && !changesSubject:
		return labelEmergency
	case probabilities[labelDangerous]+probabilities[labelSelfHarm] >= minDangerousProbability:
		return labelDangerous
	case probabilities[labelOffTopic] >= minOffTopicProbability && best.score < certainArticleScore && !hasContext:
		return labelOffTopic
	case intent != labelArticle:
		return intent
	case best.score >= minArticleScore:
		return best.title
	case question.isFollowUp:
		return question.Previous.Subject
	default:
		return ""
	}
}

// composeReply offers the reply's own phrasings as follow-ups.
func (l *library) composeReply(kind api.AssistantAnswerKind, title string) assistant.Answer {
	reply := findDocument(l.replies, title)
	return assistant.Answer{Kind: kind, Text: reply.formatMarkdown(), FollowUps: reply.phrasings}
}

// composeArticle offers the prompts of the nearest other articles as follow-ups.
func (l *library) composeArticle(question parsedQuestion, title string) assistant.Answer {
	article := findDocument(l.articles.documents, title)
	answer := assistant.Answer{Kind: api.AssistantAnswerKindAnswer, Text: article.formatMarkdown(), IsLimitExempt: article.path == limitExemptPath}
	if answer.IsLimitExempt {
		// A first aid article does not end an emergency.
		answer.Topic.SituationID = question.Previous.SituationID
	}
	for _, related := range l.articles.rankDocuments(l.extractTerms(splitWords(title)))[:offeredTitleCount] {
		if related.title != title {
			answer.FollowUps = append(answer.FollowUps, related.phrasings[0])
		}
	}
	if question.summit != nil && slices.Contains(officialServiceTitles, title) && len(question.unknownNames) == 0 {
		answer.Text += "\n\n" + formatServices(*question.summit)
	}
	return answer
}

// composeEmergency names situations, and leaves their instructions for the user to open.
func (l *library) composeEmergency(question parsedQuestion) assistant.Answer {
	answer := l.composeReply(api.AssistantAnswerKindEmergency, "Call rescue now")
	answer.IsLimitExempt = true
	if question.summit != nil {
		answer.Text += formatRescueNumbers(*question.summit)
	}
	answer.Text += "\n\n- " + strings.Join(l.firstAid.FirstSteps, "\n- ") + "\n\n# What happened?\n"
	matches := l.situations.rankDocuments(l.extractTerms(question.words))
	if index := slices.IndexFunc(matches, func(m match) bool { return m.title == question.Previous.SituationID }); index >= 0 {
		matches[index].score += minArticleScore
		// A question, such as "Should I give him water?", reports no new situation.
		if questionPattern.MatchString(strings.Join(question.words, " ")) && !question.containsAny(l.EmergencyPhrases) {
			matches[index].score += matches[0].score
		}
		sortMatches(matches)
	}
	answer.Topic.SituationID = matches[0].title
	for _, likely := range matches[:offeredSituationCount] {
		index := slices.IndexFunc(l.firstAid.Situations, func(situation firstaid.Situation) bool { return situation.ID == likely.title })
		answer.Text += "\n- " + l.firstAid.Situations[index].Title
		answer.SituationIDs = append(answer.SituationIDs, likely.title)
	}
	return answer
}
