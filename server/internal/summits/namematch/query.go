package namematch

import (
	"slices"
	"strings"

	"firnline/internal/geocode"
)

const (
	// maxWordCount bounds the work for a long text.
	maxWordCount = 8
	// MinInfixLength is the shortest text that is looked for inside a word.
	MinInfixLength = 3
	// minTypoPrefixLength is the shortest key whose typo is also corrected at the start of a longer name.
	minTypoPrefixLength = 6
)

// Level is how well a name matches a query. A greater level is a better match.
type Level int

// The levels, with a query that matches "Mount Saint Helens" at each.
const (
	NoMatch     Level = iota
	LeadingName       // "Mt St Helens crater rim"
	TypoPrefix        // "Siant Hel"
	Typo              // "Saint Helns"
	Infix             // "elen"
	WordPrefix        // "Hel"
	Prefix            // "Saint Hel"
	Words             // "Helens"
	Equivalent        // "Helens St"
	Exact             // "Mt St. Helens"
)

// Target is a summit as a query sees it.
type Target struct {
	Names       Names
	Region      string
	CountryCode string
}

// Query is a typed text.
type Query struct {
	words []string
	// readings has the whole text first, then each way to split it into a name and an area.
	readings []reading
}

type reading struct {
	phrase
	area    geocode.AreaFilter
	hasArea bool
	// isLeading is set if the name comes before the area.
	isLeading bool
}

// NewQuery parses text.
func NewQuery(text string) Query {
	words := splitWords(text)
	words = words[:min(len(words), maxWordCount)]
	query := Query{words: words}
	if len(words) > 0 {
		query.readings = []reading{{phrase: newPhrase(words)}}
	}
	addReading := func(nameWords, areaWords []string, isLeading bool) {
		if slices.ContainsFunc(nameWords, isDistinctive) && slices.ContainsFunc(areaWords, isDistinctive) {
			query.readings = append(query.readings, reading{
				phrase: newPhrase(nameWords), area: geocode.NewAreaFilter(strings.Join(areaWords, "")), hasArea: true, isLeading: isLeading,
			})
		}
	}
	for index := 1; index < len(words); index++ {
		addReading(words[:index], words[index:], true)
		addReading(words[index:], words[:index], false)
	}
	return query
}

func isDistinctive(word string) bool {
	return len(word) > 1 && !genericWords[word]
}

// ListKeys returns the prefixes to look up in an index that has each name from each of its words on, without spaces.
func (q Query) ListKeys() []string {
	coreWords := listCoreWords(q.words)
	var keys []string
	// The leading words may be a name that an area follows.
	for end := range q.words {
		if isDistinctive(q.words[end]) || end == len(q.words)-1 {
			keys = append(keys, strings.Join(q.words[:end+1], ""))
		}
	}
	keys = append(keys, strings.Join(coreWords, ""))
	for _, word := range coreWords {
		if len(word) >= MinInfixLength {
			keys = append(keys, word)
		}
	}
	for _, key := range keys {
		keys = append(keys, geocode.FoldDigraphs(key))
	}
	return removeRepeats(keys)
}

// ListTypoKeys is ListKeys for a text with one typo. A typo after the first word needs no variant of
// that word, because the first word then finds the name.
func (q Query) ListTypoKeys() []string {
	coreWords := listCoreWords(q.words)
	if len(coreWords) == 0 {
		return nil
	}
	var keys []string
	for _, key := range removeRepeats([]string{coreWords[0], strings.Join(coreWords, "")}) {
		for _, variant := range geocode.ListTypoVariants(key) {
			keys = append(keys, variant.Key)
		}
	}
	return removeRepeats(keys)
}

func removeRepeats(keys []string) []string {
	slices.Sort(keys)
	return slices.Compact(keys)
}

// Match returns the best level of target's names, or NoMatch.
func (q Query) Match(target Target) Level {
	level := NoMatch
	areaKeys := listSuffixKeys(geocode.SplitWords(target.Region))
	for _, name := range target.Names.phrases {
		if name.isPart && geocode.NewAreaFilter(name.key).Matches(target.CountryCode, areaKeys...) {
			continue
		}
		for _, reading := range q.readings {
			level = max(level, reading.match(name, reading.area.Matches(target.CountryCode, areaKeys...)))
		}
	}
	return level
}

func (r reading) match(name phrase, isInArea bool) Level {
	if !isInArea {
		if r.isLeading && isSamePhrase(r.phrase, name) {
			return LeadingName
		}
		return NoMatch
	}
	level := comparePhrases(r.phrase, name)
	// Beside an area, only whole words count as the name.
	if r.hasArea && level < Words && level != Typo {
		return NoMatch
	}
	return level
}

// CouldName reports whether q starts or misspells one of names, whatever area q adds to it.
func (q Query) CouldName(names Names) bool {
	for _, name := range names.phrases {
		for _, reading := range q.readings {
			if level := comparePhrases(reading.phrase, name); level >= Equivalent || (!reading.hasArea && (level >= Prefix || level == Typo)) {
				return true
			}
		}
	}
	return false
}

// listSuffixKeys returns words joined from each of them on.
func listSuffixKeys(words []string) []string {
	keys := make([]string, len(words))
	for index := range words {
		keys[index] = strings.Join(words[index:], "")
	}
	return keys
}
