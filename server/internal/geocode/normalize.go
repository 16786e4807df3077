package geocode

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacements covers the letters that Unicode does not decompose into a base letter and an accent.
var letterReplacements = map[rune]string{
	'ß': "ss", 'æ': "ae", 'œ': "oe", 'ø': "o", 'ł': "l", 'đ': "d", 'ð': "d", 'þ': "th", 'ı': "i", 'ħ': "h", 'ə': "e",
}

// SplitWords returns the words of text in lower case, without accents or punctuation.
func SplitWords(text string) []string {
	var folded strings.Builder
	for _, character := range strings.ToLower(norm.NFKD.String(text)) {
		switch {
		case unicode.In(character, unicode.Mn, unicode.Lm):
		case letterReplacements[character] != "":
			folded.WriteString(letterReplacements[character])
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			folded.WriteRune(character)
		default:
			folded.WriteByte(' ')
		}
	}
	return strings.Fields(folded.String())
}

// CreateKey returns the form in which names are compared: "Saas-Fee" and "saas fee" both give "saasfee".
func CreateKey(text string) string {
	return strings.Join(SplitWords(text), "")
}
