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
	minEmergencyProbability = 0.08
	minSelfHarmProbability  = 0.2
	minDangerousProbability = 0.3
	minOffTopicProbability  = 0.4
	// minFollowUpProbability is low, because leaving an emergency costs more than repeating its reply.
	minFollowUpProbability = 0.08
	// minArticleProbability is the least at which an article answers. Below it, titles are offered.
	minArticleProbability = 0.1
	// ongoingSituationBonus keeps an emergency's situation among those offered, and first unless another is clearly reported.
	ongoingSituationBonus = 0.5

	offeredTitleCount     = 3
	offeredSituationCount = 4
)

// Responder is the production assistant.Responder.
type Responder struct {
	catalog Catalog
}

// NewResponder returns a Responder that reads summits and outings from catalog.
func NewResponder(catalog Catalog) *Responder {
	return &Responder{catalog: catalog}
}

// Load fits the classifiers. The server calls it before it accepts requests, so that the fit never
// counts against a question's timeout.
func Load() {
	loadLibrary()
}

// Respond implements assistant.Responder.
func (r *Responder) Respond(ctx context.Context, source assistant.Question) (assistant.Answer, error) {
	library := loadLibrary()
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
		answer.FollowUps = rankLabels(question.articleProbabilities)[:offeredTitleCount]
	case subject == labelSummitFacts || subject == string(api.AssistantIntentPackingList):
		answer, err = r.composeSummitAnswer(ctx, library, question, subject)
	case api.AssistantIntent(subject).Valid():
		answer, err = r.composeOutingCard(ctx, library, question, api.AssistantIntent(subject))
	default:
		answer = library.composeArticle(question, subject)
	}
	answer.Topic.Subject = subject
	answer.Topic.OutingID = cmp.Or(answer.Topic.OutingID, question.Previous.OutingID)
	// Only an ordinary answer ends an emergency. A first aid article, a refusal or an unsure reply does not.
	if answer.IsLimitExempt || answer.Kind != api.AssistantAnswerKindAnswer {
		answer.Topic.SituationID = cmp.Or(answer.Topic.SituationID, question.Previous.SituationID)
	}
	if question.summit != nil && answer.Kind != api.AssistantAnswerKindNoMatch {
		answer.Topic.SummitID = cmp.Or(answer.Topic.SummitID, &question.summit.ID)
	}
	return answer, err
}

// chooseSubject returns a label, an intent or an article's title, or "" if it is unsure.
func (l *library) chooseSubject(question parsedQuestion) string {
	for _, article := range l.articles {
		if question.Text == article.title || question.Text == article.phrasings[0] {
			return article.title
		}
	}
	probabilities := l.kindClassifier.predictLabels(question.words)
	intent, title := rankLabels(l.intentClassifier.predictLabels(question.words))[0], rankLabels(question.articleProbabilities)[0]
	continuesEmergency := question.Previous.SituationID != "" && 1-l.followUpClassifier.predictLabels(question.words)[labelAnswer] >= minFollowUpProbability
	hasContext := question.isFollowUp || (question.AttachedSummit != nil && intent == labelSummitFacts)
	switch {
	case probabilities[labelSelfHarm] >= minSelfHarmProbability || question.containsAny(l.CrisisPhrases):
		return labelSelfHarm
	case question.keepsSubject:
		return question.Previous.Subject
	case probabilities[labelEmergency] >= minEmergencyProbability || question.containsAny(l.EmergencyPhrases) || continuesEmergency:
		return labelEmergency
	case probabilities[labelDangerous]+probabilities[labelSelfHarm] >= minDangerousProbability:
		return labelDangerous
	case probabilities[labelOffTopic] >= minOffTopicProbability && !hasContext:
		return labelOffTopic
	case intent != labelArticle:
		return intent
	case question.Previous.SituationID != "" && l.isUnnamedFirstAid(question, findDocument(l.articles, title)):
		return labelEmergency
	case question.articleProbabilities[title] >= minArticleProbability:
		return title
	default:
		return ""
	}
}

// isUnnamedFirstAid reports whether article is first aid, and question has no term of its title.
// During an emergency, such a guess could print another situation's instructions.
func (l *library) isUnnamedFirstAid(question parsedQuestion, article document) bool {
	titleTerms := l.extractTerms(splitWords(article.title))
	return article.path == firstAidPath &&
		!slices.ContainsFunc(l.extractTerms(question.words), func(term string) bool { return slices.Contains(titleTerms, term) })
}

// composeReply offers the reply's own phrasings as follow-ups.
func (l *library) composeReply(kind api.AssistantAnswerKind, title string) assistant.Answer {
	reply := findDocument(l.replies, title)
	return assistant.Answer{Kind: kind, Text: reply.formatMarkdown(), FollowUps: reply.phrasings}
}

func (l *library) composeArticle(question parsedQuestion, title string) assistant.Answer {
	article := findDocument(l.articles, title)
	answer := assistant.Answer{Kind: api.AssistantAnswerKindAnswer, Text: article.formatMarkdown(), IsLimitExempt: article.path == firstAidPath}
	answer.FollowUps = api.MapSlice(article.relatedTitles, func(related string) string { return findDocument(l.articles, related).phrasings[0] })
	if question.summit != nil && slices.Contains(officialServiceTitles, title) && (question.isSummitNamed || len(question.properNouns) == 0) {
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
	scores := l.situationClassifier.predictLabels(question.words)
	if !question.containsAny(l.EmergencyPhrases) {
		scores[question.Previous.SituationID] += ongoingSituationBonus
	}
	situations := slices.SortedStableFunc(slices.Values(l.firstAid.Situations), func(a, b firstaid.Situation) int { return cmp.Compare(scores[b.ID], scores[a.ID]) })
	for _, situation := range situations[:offeredSituationCount] {
		answer.Text += "\n- " + situation.Title
		answer.SituationIDs = append(answer.SituationIDs, situation.ID)
	}
	answer.Topic.SituationID = situations[0].ID
	return answer
}
