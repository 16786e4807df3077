package knowledge

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"
	"golang.org/x/text/unicode/norm"
)

const maxSynonymWordCount = 3

var (
	wordPattern = regexp.MustCompile(`\pN+|\pL[\pL\pN]*`)
	// thousandsPattern matches the separator in a figure such as 4,000.
	thousandsPattern = regexp.MustCompile(`(\d),(\d{3})`)
	// minusPattern matches the sign of a temperature such as -5.
	minusPattern = regexp.MustCompile(`(^|\s)[-−](\d)`)
	// altitudePattern matches a high altitude in metres or feet.
	altitudePattern = regexp.MustCompile(`^([3-8]\d{3}|1[0-9]\d{3})$`)
	numberPattern   = regexp.MustCompile(`^\d+$`)
)

// splitWords returns the words of text in lower case, without accents and apostrophes.
func splitWords(text string) []string {
	folded := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) || strings.ContainsRune("'’‘`", character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	folded = minusPattern.ReplaceAllString(folded, " minus $2")
	return wordPattern.FindAllString(thousandsPattern.ReplaceAllString(folded, "$1$2"), -1)
}

// unstemmedWords would otherwise share a stem with an unrelated word, as "bearing" does with "bear".
var unstemmedWords = []string{"ams", "bearing", "simulation", "lightening", "considerable"}

func stemWord(word string) string {
	if slices.Contains(unstemmedWords, word) {
		return word
	}
	environment := snowballstem.NewEnv(word)
	english.Stem(environment)
	return environment.Current()
}

func stemWords(words []string) []string {
	stems := make([]string, len(words))
	for index, word := range words {
		stems[index] = stemWord(word)
	}
	return stems
}

// vocabulary is the content of data/vocabulary.yaml.
type vocabulary struct {
	StopWords   string            `yaml:"stopWords"`
	WeakWords   string            `yaml:"weakWords"`
	Synonyms    map[string]string `yaml:"synonyms"`
	WordClasses map[string]string `yaml:"wordClasses"`
}

// analyzer converts articles and questions to the same search terms.
type analyzer struct {
	stopWords map[string]bool
	weakTerms []string
	// synonyms maps a stemmed phrase to the terms that replace it.
	synonyms map[string][]string
}

func newAnalyzer(source vocabulary) analyzer {
	result := analyzer{stopWords: map[string]bool{}, synonyms: map[string][]string{}}
	result.weakTerms = stemWords(splitWords(source.WeakWords))
	for _, word := range splitWords(source.StopWords) {
		result.stopWords[word] = true
	}
	for replacement, phrases := range source.Synonyms {
		for phrase := range strings.SplitSeq(phrases, ",") {
			result.synonyms[strings.Join(stemWords(splitWords(phrase)), " ")] = stemWords(splitWords(replacement))
		}
	}
	return result
}

func (a analyzer) extractTerms(words []string) []string {
	stems := stemWords(words)
	var terms []string
	for index := 0; index < len(words); {
		replacement, wordCount := a.matchSynonym(stems[index:])
		switch word := words[index]; {
		case wordCount > 0:
			terms = append(terms, replacement...)
		case altitudePattern.MatchString(word):
			terms = append(terms, stemWord("altitude"))
		case !a.stopWords[word] && !numberPattern.MatchString(word):
			terms = append(terms, stems[index])
		}
		index += max(wordCount, 1)
	}
	return terms
}

// matchSynonym returns the replacement and length of the longest phrase that stems starts with.
func (a analyzer) matchSynonym(stems []string) (replacement []string, wordCount int) {
	for wordCount = min(maxSynonymWordCount, len(stems)); wordCount > 0; wordCount-- {
		if replacement, ok := a.synonyms[strings.Join(stems[:wordCount], " ")]; ok {
			return replacement, wordCount
		}
	}
	return nil, 0
}
