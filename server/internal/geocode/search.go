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
)

// A score is a place's prominence minus these terms, so 1 point equals ten times the population.
const (
	prefixPenalty      = 3
	likelyTypoPenalty  = 4
	wrongLetterPenalty = 5
	// remotenessWeight lets a village nearby beat a town of its name on another continent, but not a metropolis.
	remotenessWeight = 1.2
)

var kindPenalties = [...]float64{primaryName: 0, alternateName: 0.5, partialName: 0.7}

// PlaceMatches is the answer to a search. Quality is that of the first place, and nil if there is none.
type PlaceMatches struct {
	Places  []api.Place
	Quality *api.MatchQuality
}

type result struct {
	placeIndex int32
	score      float64
	quality    api.MatchQuality
}

// search collects the best results of one query.
type search struct {
	*gazetteer
	origin *Position
	// results is sorted by descending score.
	results       []result
	hasExactMatch bool
}

// SearchPlaces returns the places that best match text, and prefers those near origin, which may be nil.
// For pasted coordinates it returns that position, named after the nearest place.
func SearchPlaces(text string, origin *Position) (PlaceMatches, error) {
	if position, ok := ParsePastedPosition(text); ok {
		place, err := describePosition(position)
		return PlaceMatches{Places: []api.Place{place}, Quality: new(api.MatchQualityExact)}, err
	}
	g, err := getGazetteer()
	if err != nil {
		return PlaceMatches{}, err
	}
	s := search{gazetteer: g, origin: origin}
	readings := listReadings(text)
	s.addReadings(readings)
	if !s.hasExactMatch {
		s.addTypoMatches(readings)
	}
	if name, _, hasArea := strings.Cut(text, ","); hasArea && len(s.results) == 0 {
		return SearchPlaces(name, origin)
	}
	matches := PlaceMatches{Places: api.MapSlice(s.results, func(match result) api.Place { return g.places[match.placeIndex].toAPI() })}
	if len(s.results) > 0 {
		matches.Quality = &s.results[0].quality
	}
	return matches, nil
}

func describePosition(position Position) (api.Place, error) {
	place, err := FindNearestPlace(position)
	if position.GetDistanceM(Position{Lat: place.Lat, Lng: place.Lng}) > maxPlaceDistanceM {
		place.Name, place.Region, place.Country = "Remote position", "", ""
	} else {
		place.Name = "Near " + place.Name
	}
	place.Lat, place.Lng = position.Lat, position.Lng
	return place, err
}

// addReadings stops after the first reading and spelling that is the whole name of a place.
func (s *search) addReadings(readings []reading) {
	for _, reading := range readings {
		for _, key := range reading.listKeys() {
			if s.addMatches(key, reading, 0); s.hasExactMatch {
				return
			}
		}
	}
}

func (s *search) addTypoMatches(readings []reading) {
	for _, reading := range readings {
		for _, variant := range ListTypoVariants(strings.Join(reading.words, "")) {
			if variant.IsLikely {
				s.addMatches(variant.Key, reading, likelyTypoPenalty)
			} else {
				s.addMatches(variant.Key, reading, wrongLetterPenalty)
			}
		}
		if len(s.results) > 0 {
			return
		}
	}
}

// addMatches adds the places in reading's area with a name that starts with key.
func (s *search) addMatches(key string, reading reading, typoPenalty float64) {
	if len(key) < minKeyLength {
		return
	}
	start, _ := slices.BinarySearchFunc(s.index, key, func(entry indexEntry, key string) int { return strings.Compare(entry.key, key) })
	for _, entry := range s.index[start:] {
		isWhole := entry.key == key
		if !isWhole && (reading.needsWholeName || !strings.HasPrefix(entry.key, key)) {
			return
		}
		match := &s.places[entry.placeIndex]
		if !reading.area.Matches(match.area.countryCode, match.area.countryKey, match.area.regionKey) {
			continue
		}
		candidate := result{placeIndex: entry.placeIndex, score: match.prominence - kindPenalties[entry.kind] - typoPenalty, quality: api.MatchQualityPartial}
		if !isWhole {
			candidate.score -= prefixPenalty
		}
		if typoPenalty > 0 {
			candidate.quality = api.MatchQualityApproximate
		} else if isWhole {
			s.hasExactMatch = true
			if entry.kind != partialName {
				candidate.quality = api.MatchQualityExact
			}
		}
		s.addResult(candidate)
	}
}

func (s *search) addResult(candidate result) {
	if len(s.results) == maxResultCount && candidate.score <= s.results[maxResultCount-1].score {
		return
	}
	candidate.score -= remotenessWeight * s.places[candidate.placeIndex].GetRemoteness(s.origin)
	if index := slices.IndexFunc(s.results, func(other result) bool { return other.placeIndex == candidate.placeIndex }); index < 0 {
		s.results = append(s.results, candidate)
	} else if candidate.score > s.results[index].score {
		s.results[index] = candidate
	}
	slices.SortStableFunc(s.results, func(first, second result) int { return cmp.Compare(second.score, first.score) })
	s.results = s.results[:min(len(s.results), maxResultCount)]
}
