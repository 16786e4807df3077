package knowledge

import (
	"cmp"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"

	"firnline/internal/api"
	"firnline/internal/geocode"
)

const (
	maxSynonymWordCount = 3
	prefixLength        = 4
	// minStemmedLength keeps an abbreviation such as "AMS" apart from a word such as "am".
	minStemmedLength = 4
	// minCorrectedLength excludes short words, which have too many neighbors.
	minCorrectedLength = 5
)

var (
	contractionPattern = regexp.MustCompile(`(?i)['’‘` + "`" + `](s|t|m|re|ve|ll|d)\b`)
	unitPattern        = regexp.MustCompile(`(\d)(\pL)`)
)

// splitWords returns the words of text as the summit search does, but with "can't" as one word and "4,000m" as two.
func splitWords(text string) []string {
	text = contractionPattern.ReplaceAllString(strings.ReplaceAll(text, ",000", "000"), "$1")
	return geocode.SplitWords(unitPattern.ReplaceAllString(text, "$1 $2"))
}

func stemWord(word string) string {
	if len(word) < minStemmedLength {
		return word
	}
	environment := snowballstem.NewEnv(word)
	english.Stem(environment)
	return environment.Current()
}

func splitStems(text string) []string {
	return api.MapSlice(splitWords(text), stemWord)
}

// analyzer converts documents and questions to the same search terms and classifier features.
type analyzer struct {
	vocabulary
	stopWords []string
	// replacements maps a stemmed phrase to the terms of its synonym.
	replacements map[string][]string
	// classes maps a stem to its word class, which is "known" for any other stem of the articles.
	classes map[string]string
	// corrections maps a known word, whole and with each letter deleted in turn, to that word.
	corrections map[string]string
	// commonWords holds the words of the dictionary and of the word classes. knownStems adds those of all content.
	commonWords, knownStems map[string]bool
}

// newAnalyzer corrects typos to the words of articleText, unless they are common or occur in exampleText.
func newAnalyzer(source vocabulary, articleText, exampleText string) analyzer {
	a := analyzer{source, splitWords(source.StopWords), map[string][]string{}, map[string]string{}, map[string]string{}, map[string]bool{}, map[string]bool{}}
	dictionary := string(must(files.ReadFile("data/english_words.txt")))
	for _, word := range slices.Concat(strings.Fields(dictionary), splitWords(fmt.Sprint(source.WordClasses)), monthNames, dayNames) {
		a.commonWords[word], a.knownStems[stemWord(word)] = true, true
	}
	for replacement, phrases := range source.Synonyms {
		for phrase := range strings.SplitSeq(phrases, ",") {
			a.replacements[strings.Join(splitStems(phrase), " ")] = splitStems(replacement)
		}
	}
	for _, word := range listDistinct(splitWords(articleText)) {
		a.classes[stemWord(word)] = "known"
		for _, variant := range listDeletions(word) {
			a.corrections[variant] = word
		}
	}
	for _, class := range slices.Sorted(maps.Keys(source.WordClasses)) {
		for _, stem := range splitStems(source.WordClasses[class]) {
			a.classes[stem] = class
		}
	}
	for _, word := range listDistinct(splitWords(articleText + " " + exampleText)) {
		a.knownStems[stemWord(word)] = true
	}
	return a
}

func listDeletions(word string) []string {
	variants := []string{word}
	for index := 1; index < len(word); index++ {
		variants = append(variants, word[:index]+word[index+1:])
	}
	return variants
}

// correctWord returns the known word within one edit of word, or else word.
func (a analyzer) correctWord(word string) string {
	if len(word) >= minCorrectedLength && !a.knownStems[stemWord(word)] {
		for _, variant := range listDeletions(word) {
			if correction, ok := a.corrections[variant]; ok {
				return correction
			}
		}
	}
	return word
}

// extractTerms returns the stems of words without stop words, and with synonyms replaced.
func (a analyzer) extractTerms(words []string) []string {
	stems := api.MapSlice(words, stemWord)
	var terms []string
	for index := 0; index < len(words); {
		wordCount := min(maxSynonymWordCount, len(words)-index)
		for wordCount > 0 && a.replacements[strings.Join(stems[index:index+wordCount], " ")] == nil {
			wordCount--
		}
		if wordCount > 0 {
			terms = append(terms, a.replacements[strings.Join(stems[index:index+wordCount], " ")]...)
		} else if !slices.Contains(a.stopWords, words[index]) && !unicode.IsDigit(rune(words[index][0])) {
			terms = append(terms, stems[index])
		}
		index += max(wordCount, 1)
	}
	return terms
}

// extractTermsAndPrefixes adds the prefix of each search term, which relates "lighten" to "light".
func (a analyzer) extractTermsAndPrefixes(words []string) []string {
	terms := a.extractTerms(words)
	return slices.Concat(terms, api.MapSlice(terms, func(term string) string { return term[:min(prefixLength, len(term))] + "-" }))
}

// getClass returns the word class of word. A stop word without one is its own class.
func (a analyzer) getClass(word string) string {
	class := a.classes[stemWord(word)]
	if slices.Contains(a.stopWords, word) && (class == "" || class == "known") {
		return word
	}
	return "<" + cmp.Or(class, "unknown") + ">"
}

// extractFeatures returns each search term, stem and word class, and each adjacent pair of stems and of classes.
func (a analyzer) extractFeatures(words []string) []string {
	features := api.MapSlice(a.extractTerms(words), func(term string) string { return "=" + term })
	previousStem, previousClass := "<start>", "<start>"
	for _, word := range words {
		stem, class := stemWord(word), a.getClass(word)
		features = append(features, stem, class, previousStem+" "+stem, previousClass+" "+class)
		previousStem, previousClass = stem, class
	}
	return listDistinct(append(features, "<bias>"))
}

func listDistinct(values []string) []string {
	return slices.Compact(slices.Sorted(slices.Values(values)))
}
