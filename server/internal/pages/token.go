package pages

import "regexp"

var tokenPattern = regexp.MustCompile(`^[A-Z2-7]{26,64}$`)

// IsToken reports whether text has the form of crypto/rand.Text, which makes the secret in a page's
// address. Check it before a query, because PostgreSQL rejects text that is not UTF-8.
func IsToken(text string) bool {
	return tokenPattern.MatchString(text)
}
