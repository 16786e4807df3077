package summits

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/geocode"
	"firnline/internal/summits/namematch"
)

// A score is the sum of these terms, minus the summit's remoteness from the search's origin.
const (
	scorePerMeter = 0.25 / 1000
	// alternateNameScore favors a summit that is known under several names.
	alternateNameScore = 0.3
)

// levelScores are spaced so that distance can reorder neighboring levels, but never put a part of a name before a whole one.
var levelScores = map[namematch.Level]float64{
	namematch.Exact: 0, namematch.Equivalent: -0.3,
	namematch.Words: -5.5, namematch.Prefix: -6.2, namematch.WordPrefix: -7, namematch.Infix: -9,
	namematch.Typo: -14, namematch.TypoPrefix: -17, namematch.LeadingName: -17,
}

type match struct {
	Summit
	level namematch.Level
	score float64
}

// rankMatches returns the distinct candidates that query matches, best first.
// Beside a match of whole words, it drops those that assume a typo or ignore typed words.
func rankMatches(query namematch.Query, candidates []Summit, origin *geocode.Position) []match {
	var matches []match
	seenIDs := map[uuid.UUID]bool{}
	for _, summit := range candidates {
		if seenIDs[summit.ID] {
			continue
		}
		seenIDs[summit.ID] = true
		level := query.Match(namematch.Target{Names: summit.parseNames(), Region: summit.Region, CountryCode: api.GetOrDefault(summit.CountryCode, "")})
		if level != namematch.NoMatch {
			matches = append(matches, match{Summit: summit, level: level, score: getScore(summit, level, origin)})
		}
	}
	slices.SortStableFunc(matches, func(first, second match) int {
		return cmp.Or(cmp.Compare(second.score, first.score), cmp.Compare(first.SearchName, second.SearchName))
	})
	if len(matches) > 0 && matches[0].level >= namematch.Words {
		matches = slices.DeleteFunc(matches, func(match match) bool { return match.level <= namematch.Typo })
	}
	return matches[:min(len(matches), maxResultCount)]
}

func getScore(summit Summit, level namematch.Level, origin *geocode.Position) float64 {
	score := levelScores[level] + float64(summit.AltitudeM)*scorePerMeter - summit.getPosition().GetRemoteness(origin)
	if len(summit.listAlternateNames()) > 0 {
		score += alternateNameScore
	}
	return score
}

func getQuality(matches []match) *api.MatchQuality {
	switch {
	case len(matches) == 0:
		return nil
	case matches[0].level == namematch.Exact:
		return new(api.MatchQualityExact)
	case matches[0].level == namematch.Equivalent:
		return new(api.MatchQualityEquivalent)
	case matches[0].level > namematch.Typo:
		return new(api.MatchQualityPartial)
	default:
		return new(api.MatchQualityApproximate)
	}
}
