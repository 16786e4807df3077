package geocode

import "strings"

const (
	minTypoKeyLength = 4
	maxTypoKeyLength = 30
)

// abbreviations maps an abbreviated word to its usual long forms.
var abbreviations = map[string][]string{
	"mt": {"mount", "mont", "monte"}, "mte": {"monte"}, "mtn": {"mountain"}, "pk": {"peak"},
	"st": {"saint", "sankt"}, "ste": {"sainte"}, "sta": {"santa"}, "ft": {"fort"}, "pt": {"point", "port"},
	"aig": {"aiguille"}, "pte": {"pointe"}, "pta": {"punta"}, "gd": {"grand"}, "gde": {"grande"},
	"gr": {"gross", "grosse", "grosser", "grosses", "grand", "gran"}, "kl": {"klein", "kleine", "kleiner", "kleines"},
}

// shortForms is the inverse of abbreviations.
var shortForms = func() map[string]string {
	forms := map[string]string{}
	for abbreviation, longForms := range abbreviations {
		for _, longForm := range longForms {
			// The smallest abbreviation wins, so that the result does not depend on map order.
			if other, exists := forms[longForm]; !exists || abbreviation < other {
				forms[longForm] = abbreviation
			}
		}
	}
	return forms
}()

// ListWordForms returns word, followed by its long forms or its abbreviation.
func ListWordForms(word string) []string {
	forms := append([]string{word}, abbreviations[word]...)
	if shortForm, exists := shortForms[word]; exists {
		forms = append(forms, shortForm)
	}
	return forms
}

var digraphReplacer = strings.NewReplacer("ae", "a", "oe", "o", "ue", "u", "aa", "a")

// FoldDigraphs undoes the transliteration of ä, ö, ø, ü and å, so that "moench" equals the key of "Mönch".
func FoldDigraphs(key string) string {
	return digraphReplacer.Replace(key)
}

// TypoVariant is a key that differs from a typed key by one edit.
type TypoVariant struct {
	Key string
	// IsLikely is true for an omitted letter or two swapped ones, which are likelier than any one wrong letter.
	IsLikely bool
}

// ListTypoVariants returns the keys one edit away from key, or none if key is too short, too long or not in Latin script.
func ListTypoVariants(key string) []TypoVariant {
	if !CanHaveTypo(key) {
		return nil
	}
	var variants []TypoVariant
	for index := range len(key) {
		before, after := key[:index], key[index+1:]
		variants = append(variants, TypoVariant{Key: before + after})
		if after != "" {
			variants = append(variants, TypoVariant{Key: before + after[:1] + key[index:index+1] + after[1:], IsLikely: true})
		}
		for letter := 'a'; letter <= 'z'; letter++ {
			variants = append(variants,
				TypoVariant{Key: before + string(letter) + after},
				TypoVariant{Key: before + string(letter) + key[index:], IsLikely: true})
		}
	}
	return variants
}

// CanHaveTypo reports whether searches correct a typo in key.
func CanHaveTypo(key string) bool {
	isASCII := !strings.ContainsFunc(key, func(character rune) bool { return character > 'z' })
	return isASCII && len(key) >= minTypoKeyLength && len(key) <= maxTypoKeyLength
}
