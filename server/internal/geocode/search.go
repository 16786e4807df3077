package geocode

import (
	"cmp"
	"slices"
	"strings"

	"firnline/internal/api"
)

const (
	maxResultCount = 8
	minKeyLength   = 2
	// minLeadingKeyLength keeps articles such as "La" and "San" from counting as names.
	minLeadingKeyLength = 4
	minTypoKeyLength    = 4
	maxTypoKeyLength    = 30
)

// A score is a place's prominence plus these terms, so 1 point equals ten times the population.
const (
	prefixPenalty = 3
	// omissionPenalty is for an omitted letter or two swapped ones, which are likelier than any one wrong letter.
	omissionPenalty    = 4
	wrongLetterPenalty = 5
)

var kindPenalties = [...]float64{primaryName: 0, alternateName: 0.5, partialName: 0.7}

type result struct {
	placeIndex int32
	score      float64
}

// search collects the best results of one query.
type search struct {
	*gazetteer
	// areaKey is a prefix of the region or country that results must have.
	areaKey string
	// results is sorted by descending score.
	results       []result
	hasExactMatch bool
}

// SearchPlaces returns the places that best match text. Text after a comma narrows by region or country.
func SearchPlaces(text string) ([]api.Place, error) {
	g, err := getGazetteer()
	if err != nil {
		return nil, err
	}
	name, areaName, _ := strings.Cut(text, ",")
	areaName, _, _ = strings.Cut(areaName, ",")
	results := g.findResults(CreateKey(name), CreateKey(areaName))
	if len(results) == 0 && areaName != "" {
		results = g.findResults(CreateKey(name), "")
	}
	return api.MapSlice(results, func(match result) api.Place { return g.places[match.placeIndex].toAPI() }), nil
}

func (g *gazetteer) findResults(key, areaKey string) []result {
	if len(key) < minKeyLength {
		return nil
	}
	s := search{gazetteer: g, areaKey: areaKey}
	s.addMatches(key, 0)
	if !s.hasExactMatch && len(key) >= minTypoKeyLength && len(key) <= maxTypoKeyLength {
		s.addTypoMatches(key)
	}
	return s.results
}

// addMatches adds the places with a name that starts with key.
func (s *search) addMatches(key string, penalty float64) {
	start, _ := slices.BinarySearchFunc(s.index, key, func(entry indexEntry, key string) int { return strings.Compare(entry.key, key) })
	for _, entry := range s.index[start:] {
		if !strings.HasPrefix(entry.key, key) {
			return
		}
		match := &s.places[entry.placeIndex]
		if !strings.HasPrefix(match.area.countryKey, s.areaKey) && !strings.HasPrefix(match.area.regionKey, s.areaKey) {
			continue
		}
		score := match.prominence - kindPenalties[entry.kind] - penalty
		if entry.key == key {
			s.hasExactMatch = true
		} else {
			score -= prefixPenalty
		}
		s.addResult(result{placeIndex: entry.placeIndex, score: score})
	}
}

func (s *search) addResult(candidate result) {
	if len(s.results) == maxResultCount && candidate.score <= s.results[maxResultCount-1].score {
		return
	}
	if index := slices.IndexFunc(s.results, func(other result) bool { return other.placeIndex == candidate.placeIndex }); index >= 0 {
		s.results[index].score = max(s.results[index].score, candidate.score)
	} else {
		s.results = append(s.results, candidate)
	}
	slices.SortStableFunc(s.results, func(first, second result) int { return cmp.Compare(second.score, first.score) })
	s.results = s.results[:min(len(s.results), maxResultCount)]
}

// addTypoMatches adds the matches of each key that is one edit away from key.
func (s *search) addTypoMatches(key string) {
	for index := range len(key) {
		before, after := key[:index], key[index+1:]
		s.addMatches(before+after, wrongLetterPenalty)
		if after != "" {
			s.addMatches(before+after[:1]+key[index:index+1]+after[1:], omissionPenalty)
		}
		for letter := 'a'; letter <= 'z'; letter++ {
			s.addMatches(before+string(letter)+after, wrongLetterPenalty)
			s.addMatches(before+string(letter)+key[index:], omissionPenalty)
		}
	}
}
