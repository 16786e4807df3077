package geocode

import (
	"slices"
	"strings"
)

// maxWordCount bounds the work for a long text.
const maxWordCount = 8

// genericPlaceWords are words that people add to a place's name.
var genericPlaceWords = []string{"the", "of", "town", "village", "city", "valley", "resort", "near"}

// reading is one way to understand a text: the words of a name, and the area that the other words name.
type reading struct {
	words []string
	area  AreaFilter
	// needsWholeName is set where the split is a guess, so that the start of a name is too little evidence.
	needsWholeName bool
}

// listReadings returns the readings of text, the most literal first.
func listReadings(text string) []reading {
	name, areaName, _ := strings.Cut(text, ",")
	areaName, _, _ = strings.Cut(areaName, ",")
	words := SplitWords(name)
	words = words[:min(len(words), maxWordCount)]
	area := NewAreaFilter(CreateKey(areaName))
	readings := []reading{{words: words, area: area}}
	addGuess := func(words []string, area AreaFilter) {
		readings = append(readings, reading{words: words, area: area, needsWholeName: true})
	}

	coreWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return slices.Contains(genericPlaceWords, word) })
	if len(coreWords) < len(words) {
		addGuess(coreWords, area)
	}
	// The name is followed by an area, as in "Chamonix France" or "Zermatt Valais Switzerland".
	for index := len(coreWords) - 1; index > 0; index-- {
		for end := len(coreWords); end > index; end-- {
			addGuess(coreWords[:index], NewAreaFilter(strings.Join(coreWords[index:end], "")))
		}
	}
	// The name follows an area, or its words are out of order.
	for index := 1; index < len(coreWords); index++ {
		addGuess(coreWords[index:], NewAreaFilter(strings.Join(coreWords[:index], "")))
		addGuess(slices.Concat(coreWords[index:], coreWords[:index]), area)
	}
	return readings
}

// listKeys returns the name's key, and its other spellings: without digraphs, and with one word abbreviated or in full.
func (r reading) listKeys() []string {
	key := strings.Join(r.words, "")
	keys := []string{key}
	// Folding a short key, as "aa" to "a", would match far more than was typed.
	if foldedKey := FoldDigraphs(key); foldedKey != key && len(foldedKey) >= minLeadingKeyLength {
		keys = append(keys, foldedKey)
	}
	if len(r.words) == 1 {
		return keys
	}
	for index, word := range r.words {
		for _, form := range ListWordForms(word)[1:] {
			keys = append(keys, strings.Join(r.words[:index], "")+form+strings.Join(r.words[index+1:], ""))
		}
	}
	return keys
}
