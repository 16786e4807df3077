package knowledge

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"
	"golang.org/x/text/unicode/norm"

	"firnline/internal/api"
)

const (
	maxSynonymWordCount = 3
	// minCorrectedLength excludes short words, which have too many neighbors.
	minCorrectedLength = 5
)

var (
	wordPattern = regexp.MustCompile(`\pN+|\pL[\pL\pN]*`)
	// altitudePattern matches a high altitude in metres or feet.
	altitudePattern = regexp.MustCompile(`^([3-8]|1\d)\d{3}$`)
	// unstemmedWords would otherwise share a stem with an unrelated word, as "bearing" does with "bear".
	unstemmedWords = []string{"ams", "bearing", "simulation", "lightening", "considerable"}
)

// splitWords returns the words of text in lower case, without accents and apostrophes.
func splitWords(text string) []string {
	return wordPattern.FindAllString(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) || strings.ContainsRune("'’‘`", character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(strings.ReplaceAll(text, ",000", "000"))), -1)
}

func stemWord(word string) string {
	if slices.Contains(unstemmedWords, word) {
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
	corrections  map[string]string
	englishStems map[string]bool
}

// newAnalyzer corrects typos to the words of articleText, unless they are words of englishText.
func newAnalyzer(source vocabulary, articleText, englishText string) analyzer {
	a := analyzer{source, splitWords(source.StopWords), map[string][]string{}, map[string]string{}, map[string]string{}, map[string]bool{}}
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
	for _, word := range listDistinct(splitWords(articleText + " " + englishText)) {
		a.englishStems[stemWord(word)] = true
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
	if len(word) >= minCorrectedLength && !a.englishStems[stemWord(word)] {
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
		} else if altitudePattern.MatchString(words[index]) {
			terms = append(terms, stemWord("altitude"))
		} else if !slices.Contains(a.stopWords, words[index]) && !unicode.IsDigit(rune(words[index][0])) {
			terms = append(terms, stems[index])
		}
		index += max(wordCount, 1)
	}
	return terms
}

// extractFeatures returns each stem, class and search term, each adjacent pair of stems and of classes,
// and each pair of classes at any distance.
func (a analyzer) extractFeatures(words []string) []string {
	features := []string{"<bias>"}
	previousStem, previousClass := "<start>", "<start>"
	var classes []string
	for _, word := range words {
		stem := stemWord(word)
		class := "<" + cmp.Or(a.classes[stem], "unknown") + ">"
		if slices.Contains(a.stopWords, word) && cmp.Or(a.classes[stem], "known") == "known" {
			class = stem
		} else {
			for _, earlierClass := range classes {
				features = append(features, min(class, earlierClass)+"&"+max(class, earlierClass))
			}
			classes = listDistinct(append(classes, class))
		}
		features = append(features, stem, class, previousStem+" "+stem, previousClass+" "+class)
		previousStem, previousClass = stem, class
	}
	for _, term := range a.extractTerms(words) {
		features = append(features, "="+term)
	}
	return listDistinct(features)
}

func listDistinct(values []string) []string {
	return slices.Compact(slices.Sorted(slices.Values(values)))
}
