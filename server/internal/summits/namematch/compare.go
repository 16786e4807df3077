package namematch

import (
	"slices"
	"strings"

	"firnline/internal/geocode"
)

func comparePhrases(typed, name phrase) Level {
	hasAllWords := containsWords(name.words, typed.coreWords, isSameWord)
	switch {
	case isSamePhrase(typed, name):
		return Exact
	case typed.coreKey == name.coreKey || typed.key == name.coreKey || (hasAllWords && len(typed.coreWords) == len(name.coreWords)):
		return Equivalent
	case hasAllWords:
		return Words
	case strings.HasPrefix(name.key, typed.key) || strings.HasPrefix(name.coreKey, typed.coreKey):
		return Prefix
	case containsWords(name.words, typed.coreWords, startsWithWord):
		return WordPrefix
	case len(typed.key) >= MinInfixLength && strings.Contains(name.key, typed.key):
		return Infix
	case hasOneTypo(name.key, typed.key) || hasOneTypo(name.coreKey, typed.coreKey):
		return Typo
	case len(typed.coreKey) >= minTypoPrefixLength && (startsWithOneTypo(name.coreKey, typed.coreKey) || containsWords(name.words, typed.coreWords, isSimilarWord)):
		return TypoPrefix
	default:
		return NoMatch
	}
}

func isSamePhrase(typed, name phrase) bool {
	return typed.key == name.key || slices.EqualFunc(name.words, typed.words, isSameWord)
}

// containsWords reports whether each of typedWords matches a different one of nameWords, in any order.
func containsWords(nameWords, typedWords []string, matches func(nameWord, typedWord string) bool) bool {
	remainingWords := slices.Clone(nameWords)
	for _, typedWord := range typedWords {
		index := slices.IndexFunc(remainingWords, func(nameWord string) bool { return matches(nameWord, typedWord) })
		if index < 0 {
			return false
		}
		remainingWords = slices.Delete(remainingWords, index, index+1)
	}
	return true
}

func isSameWord(nameWord, typedWord string) bool {
	return slices.Contains(geocode.ListWordForms(typedWord), nameWord)
}

func startsWithWord(nameWord, typedWord string) bool {
	return strings.HasPrefix(nameWord, typedWord) || isSameWord(nameWord, typedWord)
}

func isSimilarWord(nameWord, typedWord string) bool {
	return isSameWord(nameWord, typedWord) || hasOneTypo(nameWord, typedWord)
}

// hasOneTypo reports whether typedKey is nameKey with one letter added, omitted or changed, or two swapped.
func hasOneTypo(nameKey, typedKey string) bool {
	if !geocode.CanHaveTypo(typedKey) {
		return false
	}
	for nameKey != "" && typedKey != "" && nameKey[0] == typedKey[0] {
		nameKey, typedKey = nameKey[1:], typedKey[1:]
	}
	for nameKey != "" && typedKey != "" && nameKey[len(nameKey)-1] == typedKey[len(typedKey)-1] {
		nameKey, typedKey = nameKey[:len(nameKey)-1], typedKey[:len(typedKey)-1]
	}
	isSwap := len(nameKey) == 2 && len(typedKey) == 2 && nameKey[0] == typedKey[1] && nameKey[1] == typedKey[0]
	return isSwap || (len(nameKey) <= 1 && len(typedKey) <= 1)
}

func startsWithOneTypo(nameKey, typedKey string) bool {
	for length := len(typedKey) - 1; length <= min(len(typedKey)+1, len(nameKey)); length++ {
		if hasOneTypo(nameKey[:length], typedKey) {
			return true
		}
	}
	return false
}
