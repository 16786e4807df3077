package knowledge

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/summits"
)

const (
	maxNameWordCount = 4
	// maxFollowUpTermCount is the most search terms of a question that depends on the previous one.
	maxFollowUpTermCount = 2
	// summitPlaceholder replaces a summit's name in a question, and stands for one in examples/.
	summitPlaceholder = "summitname"
)

var (
	monthNames = strings.Fields("january february march april may june july august september october november december")
	dayNames   = strings.Fields("sunday monday tuesday wednesday thursday friday saturday today tomorrow weekend")
	// followUpPattern matches the wording of a question that continues the previous one.
	followUpPattern        = regexp.MustCompile(`^(and|but|also|what about|how about)\b|\b(it|its|them|they|that|one)\b`)
	sentenceStartPattern   = regexp.MustCompile(`(^|[.!?])\s*\S+`)
	capitalizedWordPattern = regexp.MustCompile(`\p{Lu}[\p{Ll}\d]+`)
	// ellipsisPattern matches a question that names only another summit, day or month.
	ellipsisPattern = regexp.MustCompile(`^((and|what|how|about|same|for|on|in|the|this|next|` + summitPlaceholder + `|` +
		strings.Join(slices.Concat(monthNames, dayNames), "|") + `)( |$))+$`)
)

// parsedQuestion is a question with its references resolved.
type parsedQuestion struct {
	assistant.Question
	// words has typos corrected, and summitPlaceholder for the name of summit.
	words []string
	// summit is the named summit, or else the previous or the attached one, or nil.
	summit        *summits.Summit
	isSummitNamed bool
	properNouns   []string
	// isFollowUp marks a short question that refers to the previous one.
	isFollowUp bool
	// keepsSubject marks a follow-up that has no subject of its own.
	keepsSubject bool
	// articleProbabilities maps each article's title to its probability.
	articleProbabilities map[string]float64
}

func (r *Responder) parseQuestion(ctx context.Context, l *library, source assistant.Question) (parsedQuestion, error) {
	question := parsedQuestion{Question: source, words: splitWords(source.Text), summit: cmp.Or(source.PreviousSummit, source.AttachedSummit)}
	question.properNouns = l.listProperNouns(source.Text)
	if err := r.resolveSummitName(ctx, l, &question); err != nil {
		return parsedQuestion{}, err
	}
	question.words = api.MapSlice(question.words, l.correctWord)
	topicWords := slices.DeleteFunc(slices.Clone(question.words), func(word string) bool { return word == summitPlaceholder })
	termCount, text, previous := len(l.extractTerms(topicWords)), strings.Join(question.words, " "), source.Previous.Subject
	question.isFollowUp = previous != "" && termCount <= maxFollowUpTermCount && followUpPattern.MatchString(text)
	question.keepsSubject = (findDocument(l.intents, previous).title != "" && ellipsisPattern.MatchString(text)) ||
		((previous == labelEmergency || previous == labelSelfHarm) && termCount == 0)
	if question.isFollowUp && findDocument(l.articles, previous).title != "" {
		// The previous title supplies the missing word classes: the gear of "How do I wash it?", or the
		// verb of "And a harness?". The question's own words count twice.
		classes := api.MapSlice(topicWords, l.getClass)
		impliedWords := slices.DeleteFunc(splitWords(previous), func(word string) bool { return slices.Contains(classes, l.getClass(word)) })
		topicWords = slices.Concat(topicWords, topicWords, impliedWords)
	}
	question.articleProbabilities = l.articleClassifier.predictLabels(topicWords)
	return question, nil
}

// resolveSummitName finds the summit with the longest name in question.words. Of namesakes it prefers
// the attached summit, then the previous one, then the highest.
func (r *Responder) resolveSummitName(ctx context.Context, l *library, question *parsedQuestion) error {
	spans := l.listNameCandidates(question.words, question.properNouns)
	found, err := r.catalog.FindSummits(ctx, question.UserID, slices.Collect(maps.Keys(spans)))
	if err != nil {
		return fmt.Errorf("find summits by name: %w", err)
	}
	for _, preferred := range []*summits.Summit{question.PreviousSummit, question.AttachedSummit} {
		if preferred != nil && spans[preferred.SearchName].length > 0 {
			found = slices.Insert(found, 0, *preferred)
		}
	}
	if len(found) > 0 {
		summit := slices.MaxFunc(found, func(a, b summits.Summit) int { return spans[a.SearchName].length - spans[b.SearchName].length })
		span := spans[summit.SearchName]
		question.summit, question.isSummitNamed = &summit, true
		question.words = slices.Replace(question.words, span.start, span.start+span.length, summitPlaceholder)
	}
	return nil
}

type wordSpan struct {
	start, length int
}

// listNameCandidates maps each search name that words could contain to its position. A common word
// alone, such as "bear", names a summit only if it is one of properNouns.
func (l *library) listNameCandidates(words, properNouns []string) map[string]wordSpan {
	spans := map[string]wordSpan{}
	for length := 1; length <= maxNameWordCount; length++ {
		for start := 0; start+length <= len(words); start++ {
			name, lastWord := strings.Join(words[start:start+length], " "), words[start+length-1]
			isCommon := l.commonWords[lastWord] && !slices.Contains(properNouns, lastWord) && l.SummitAliases[name] == ""
			if slices.Contains(l.stopWords, lastWord) || (isCommon && (length == 1 || slices.Contains(l.stopWords, words[start]))) {
				continue
			}
			spans[cmp.Or(l.SummitAliases[name], name)] = wordSpan{start, length}
			// "Shasta" and "Mt Shasta" name Mount Shasta.
			if bareName, hasPrefix := strings.CutPrefix(name, "mt "); hasPrefix || length == 1 {
				for _, prefix := range l.SummitPrefixes {
					spans[cmp.Or(l.SummitAliases[prefix+" "+bareName], prefix+" "+bareName)] = wordSpan{start, length}
				}
			}
		}
	}
	return spans
}

// listProperNouns returns the capitalized words inside the sentences of text, except dates and stop words.
func (l *library) listProperNouns(text string) []string {
	words := splitWords(strings.Join(capitalizedWordPattern.FindAllString(sentenceStartPattern.ReplaceAllString(text, " "), -1), " "))
	return slices.DeleteFunc(api.MapSlice(words, l.correctWord), l.isStopOrDateWord)
}

func (l *library) isStopOrDateWord(word string) bool {
	return slices.Contains(l.stopWords, word) || slices.Contains(monthNames, word) || slices.Contains(dayNames, word)
}

// containsAny reports whether the question contains one of the comma-separated phrases.
func (q parsedQuestion) containsAny(phrases string) bool {
	text := " " + strings.Join(q.words, " ") + " "
	return slices.ContainsFunc(strings.Split(phrases, ", "), func(phrase string) bool {
		return strings.Contains(text, " "+strings.Join(splitWords(phrase), " ")+" ")
	})
}
