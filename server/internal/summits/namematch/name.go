// Package namematch compares a typed text with the names of a summit.
package namematch

import (
	"slices"
	"strings"

	"firnline/internal/geocode"
)

// genericWords are articles and words for "mountain", which people add, omit and translate.
var genericWords = createWordSet(`
	mount mt mountain mtn peak pk summit hill volcano
	mont monte mte montagne montana pic pico piz pizzo pik cima cime punta pta pointe pte aiguille aig
	cerro nevado volcan vulkan berg gipfel gunung jebel djebel jabal gora ben beinn
	the of le la les l el il der die das de du des d di del della`)

func createWordSet(text string) map[string]bool {
	words := map[string]bool{}
	for word := range strings.FieldsSeq(text) {
		words[word] = true
	}
	return words
}

// phrase is a name or a typed text in comparable forms.
type phrase struct {
	words []string
	// coreWords are the words that are not generic, or all words if each is.
	coreWords []string
	// key and coreKey join those words without spaces.
	key, coreKey string
	// isPart is set on a part of a name, which may also be a qualifier such as "(North)" or "(Alaska)".
	isPart bool
}

func newPhrase(words []string) phrase {
	coreWords := listCoreWords(words)
	foldWords := func(words []string) []string {
		folded := make([]string, len(words))
		for index, word := range words {
			folded[index] = geocode.FoldDigraphs(word)
		}
		return folded
	}
	p := phrase{words: foldWords(words), coreWords: foldWords(coreWords)}
	p.key, p.coreKey = strings.Join(p.words, ""), strings.Join(p.coreWords, "")
	return p
}

func listCoreWords(words []string) []string {
	coreWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return genericWords[word] })
	if len(coreWords) == 0 {
		return words
	}
	return coreWords
}

// splitWords keeps a possessive with its word, so that "Lion's" equals "Lions".
func splitWords(text string) []string {
	return geocode.SplitWords(possessiveReplacer.Replace(strings.ToLower(text) + " "))
}

var possessiveReplacer = strings.NewReplacer("'s ", "s ", "’s ", "s ")

// Names are the names of one summit in comparable form.
type Names struct {
	phrases []phrase
}

// NewNames parses names. Each part of a name such as "Aoraki / Mount Cook" or "Ifinger (Ivigna)" also counts as one.
func NewNames(names ...string) Names {
	var phrases []phrase
	for _, name := range names {
		parts := strings.FieldsFunc(name, func(character rune) bool { return strings.ContainsRune("/();", character) })
		for _, part := range slices.Compact(append([]string{name}, parts...)) {
			if words := splitWords(part); len(words) > 0 {
				parsed := newPhrase(words)
				parsed.isPart = part != name
				phrases = append(phrases, parsed)
			}
		}
	}
	return Names{phrases: phrases}
}

// SharesName reports whether n and other have a name in common, generic words aside.
// "Twin (North)" and "Twin (South)" do not.
func (n Names) SharesName(other Names) bool {
	return slices.ContainsFunc(n.phrases, func(name phrase) bool {
		return slices.ContainsFunc(other.phrases, func(otherName phrase) bool {
			return name.coreKey == otherName.coreKey && (!name.isPart || !otherName.isPart)
		})
	})
}

// CreateIndexKeys returns the keys under which the index has name, with and without its generic words.
func CreateIndexKeys(name string) []string {
	words := splitWords(name)
	return slices.Compact([]string{strings.Join(words, ""), strings.Join(listCoreWords(words), "")})
}
