package knowledge

import (
	"strings"

	"github.com/blevesearch/bleve/v2/search"
)

// Shorter words have too many neighbors for the larger edit distance to be safe.
const (
	minLengthForInsertion = 4
	minLengthForOneEdit   = 5
	minLengthForTwoEdits  = 8
)

// speller corrects unknown words to the nearest word of the articles and rules.
type speller struct {
	// frequencies maps an initial byte to the known words that start with it, and their counts.
	frequencies map[byte]map[string]int
	stems       map[string]bool
}

// newSpeller corrects to the words of texts. The words of dictionary are left as they are, but are never a correction.
func newSpeller(texts []string, dictionary string) speller {
	result := speller{frequencies: map[byte]map[string]int{}, stems: map[string]bool{}}
	for _, text := range texts {
		for _, word := range splitWords(text) {
			if result.frequencies[word[0]] == nil {
				result.frequencies[word[0]] = map[string]int{}
			}
			result.frequencies[word[0]][word]++
			result.stems[stemWord(word)] = true
		}
	}
	for word := range strings.FieldsSeq(dictionary) {
		result.stems[stemWord(word)] = true
	}
	return result
}

func (s speller) correctWords(words []string) []string {
	corrected := make([]string, len(words))
	for index, word := range words {
		corrected[index] = s.correctWord(word)
	}
	return corrected
}

// correctWord prefers the smallest edit distance, then the most frequent word.
func (s speller) correctWord(word string) string {
	if len(word) < minLengthForInsertion || numberPattern.MatchString(word) || s.stems[stemWord(word)] {
		return word
	}
	candidates := s.frequencies[word[0]]
	for index := 1; index < len(word)-1; index++ {
		transposed := word[:index] + word[index+1:index+2] + word[index:index+1] + word[index+2:]
		if candidates[transposed] > 0 {
			return transposed
		}
	}
	maxDistance := 1
	if len(word) >= minLengthForTwoEdits {
		maxDistance = 2
	}
	for distance := 1; distance <= maxDistance; distance++ {
		if match := findMostFrequent(candidates, word, distance); match != "" {
			return match
		}
	}
	return word
}

func findMostFrequent(candidates map[string]int, word string, distance int) string {
	best := ""
	for candidate, frequency := range candidates {
		lengthDifference := len(candidate) - len(word)
		if max(lengthDifference, -lengthDifference) > distance || (len(word) < minLengthForOneEdit && lengthDifference != 1) {
			continue
		}
		isPreferred := frequency > candidates[best] || (frequency == candidates[best] && candidate < best)
		if isPreferred && search.LevenshteinDistance(word, candidate) == distance {
			best = candidate
		}
	}
	return best
}
