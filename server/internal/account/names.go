package account

import (
	"strings"
	"unicode"

	"firnline/internal/apperror"
)

// blankBraillePattern is a symbol that draws nothing.
const blankBraillePattern = '\u2800'

// ParseName returns a person's name as one line, without the characters that reorder the text
// around it. It returns a 422 error on field if nothing visible remains.
func ParseName(field, text string) (string, error) {
	name := strings.Join(strings.Fields(strings.Map(replaceControlCharacter, text)), " ")
	if !strings.ContainsFunc(name, isVisible) {
		return "", apperror.InvalidField(field, "Enter a name that others can read.")
	}
	return name, nil
}

func replaceControlCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Bidi_Control, character):
		return -1
	case unicode.IsControl(character):
		return ' '
	default:
		return character
	}
}

func isVisible(character rune) bool {
	return character != blankBraillePattern &&
		!unicode.In(character, unicode.Z, unicode.M, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
}
