package peaklist

import (
	"regexp"
	"slices"
	"strings"

	"firnline/internal/api"
	"firnline/internal/geocode"
)

// ferrataGradePattern matches the via ferrata grades that the alpine scale lacks. Both scales have D and F.
var ferrataGradePattern = regexp.MustCompile(`(?i)^[ABCE](?:/[A-F])?$`)

func hasFerrataGrades(entries []entry) bool {
	return slices.ContainsFunc(entries, func(entry entry) bool { return ferrataGradePattern.MatchString(entry.cells[difficultyColumn]) })
}

// parseGrade returns the alpine grade in cells, if any, and description sentences for what that leaves out.
func (p entryParser) parseGrade(cells map[column]string) (difficulty *api.Difficulty, notes []string) {
	text := cells[difficultyColumn]
	grade := api.Difficulty(strings.ToUpper(strings.TrimRight(text, "+-−– ")))
	if grade.Valid() && (!p.hasFerrataGrades || len(grade) > 1) {
		difficulty = &grade
	}
	if hasValue(text) && (difficulty == nil || len(text) != len(grade)) {
		notes = append(notes, "Listed grade: "+text+".")
	}
	if otherGrade := cells[otherGradeColumn]; hasValue(otherGrade) {
		notes = append(notes, "Listed class: "+otherGrade+".")
	}
	return difficulty, notes
}

// parseRouteType returns the route type that text names, or else a description sentence that quotes it.
func parseRouteType(text string) (routeType *api.RouteType, notes []string) {
	if value := api.RouteType(strings.Join(geocode.SplitWords(text), "_")); value.Valid() {
		return &value, nil
	}
	if hasValue(text) {
		return nil, []string{"Listed route type: " + text + "."}
	}
	return nil, nil
}

// hasValue is false for an empty cell and for its placeholders, such as "-" and "n/a".
func hasValue(text string) bool {
	return !slices.Contains([]string{"", "na", "null", "none", "unknown"}, geocode.CreateKey(text))
}
