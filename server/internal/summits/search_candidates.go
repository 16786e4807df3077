package summits

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/geocode"
	"firnline/internal/summits/namematch"
)

const (
	// maxKeyCount is how many keys are read for a prefix. It exceeds the namesakes of any summit in one country.
	maxKeyCount = 500
	// maxTypoKeyCount is lower, because a text has hundreds of typo variants.
	maxTypoKeyCount = 20

	// keyMatchesQuery reads a range of summit_search_keys for each prefix. A longer prefix has a
	// greater weight, and so has a key that the prefix equals.
	keyMatchesQuery = `
		SELECT summit_id, 2 * length(prefix) + (key = prefix)::integer AS weight
		FROM unnest(?) AS prefix, (VALUES (false), (true)) AS kinds (is_personal), LATERAL (
			SELECT summit_id, key FROM summit_search_keys
			WHERE is_personal = kinds.is_personal AND key >= prefix AND key < prefix || chr(1114111)
			ORDER BY key LIMIT ?
		) AS keys`
)

// findCandidates returns summits with a word that starts one of keys, or a name that contains text.
func (s search) findCandidates(text string, keys []string) ([]Summit, error) {
	// The database adds its own key of text, because it folds scripts other than Latin differently.
	prefixes := gorm.Expr(`ARRAY(SELECT DISTINCT unnest(array_remove(
		string_to_array(?, ' ') || replace(normalize_search_text(?), ' ', ''), '')))`, strings.Join(keys, " "), text)
	matches := gorm.Expr(keyMatchesQuery, prefixes, maxKeyCount)
	if utf8.RuneCountInString(geocode.CreateKey(text)) >= namematch.MinInfixLength {
		// The infix search costs more, so it runs only if the key matches leave room.
		// It has no order, because sorting would read every match of a text such as "horn".
		infixMatches := s.querySummits().Select("id, 0").
			Where("search_name LIKE '%' || normalize_search_text(?) || '%'", text).
			Where("(SELECT count(*) FROM key_matches) < ?", maxResultCount).Limit(maxResultCount)
		matches = gorm.Expr("WITH key_matches AS (?) TABLE key_matches UNION ALL (?)", matches, infixMatches)
	}
	return s.findBestMatches(matches)
}

func (s search) findTypoCandidates(keys []string) ([]Summit, error) {
	return s.findBestMatches(gorm.Expr(keyMatchesQuery, gorm.Expr("string_to_array(?, ' ')", strings.Join(keys, " ")), maxTypoKeyCount))
}

// findBestMatches returns the summits of matches with the greatest weight, and among equals the nearest or highest.
func (s search) findBestMatches(matches clause.Expr) ([]Summit, error) {
	order := gorm.Expr("weight DESC, altitude_m DESC, id")
	if s.origin != nil {
		order = gorm.Expr("weight DESC, ?, id", getPlanarDistance(*s.origin))
	}
	// The limit keeps this a lookup by id. The planner overestimates the matches, and would read all summits instead.
	summit := s.querySummits().Where("summits.id = matches.summit_id").Limit(1)
	var summits []Summit
	err := s.db.Raw(`SELECT summits.* FROM (SELECT summit_id, max(weight) AS weight FROM (?) AS all_matches GROUP BY summit_id) AS matches,
		LATERAL (?) AS summits ORDER BY ? LIMIT ?`, matches, summit, order, maxResultCount).Scan(&summits).Error
	if err != nil {
		return nil, fmt.Errorf("query matching summits: %w", err)
	}
	return summits, nil
}

// findNearest returns the summits nearest to position, within radiusM unless that is 0.
func (s search) findNearest(position geocode.Position, radiusM float64) ([]Summit, error) {
	var summits []Summit
	err := s.querySummits().Clauses(clause.OrderBy{Expression: getPlanarDistance(position)}).Limit(maxResultCount).Find(&summits).Error
	if err != nil {
		return nil, fmt.Errorf("query nearest summits: %w", err)
	}
	getDistanceM := func(summit Summit) float64 { return position.GetDistanceM(summit.getPosition()) }
	summits = slices.DeleteFunc(summits, func(summit Summit) bool { return radiusM > 0 && getDistanceM(summit) > radiusM })
	slices.SortStableFunc(summits, func(first, second Summit) int { return cmp.Compare(getDistanceM(first), getDistanceM(second)) })
	return summits, nil
}

// getPlanarDistance returns the distance to position in degrees, which summits_point_idx can sort by.
// It selects candidates, which are then ordered by their exact distance.
func getPlanarDistance(position geocode.Position) clause.Expr {
	return gorm.Expr("point(lng, lat) <-> point(?, ?)", position.Lng, position.Lat)
}
