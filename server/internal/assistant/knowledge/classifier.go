package knowledge

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

var (
	referencePattern = regexp.MustCompile(`<(\w+)>`)
	clauseSeparator  = regexp.MustCompile(`[.,;:!?]+(\s|$)|\n| - `)
)

// ruleFile is the content of a file in rules/. The format is described in docs/assistant.md.
type ruleFile struct {
	Sets  map[string][]string `yaml:"sets"`
	Rules map[string][]rule   `yaml:"rules"`
}

// rule matches a question that contains a phrase of every set in All and of no set in None.
type rule struct {
	// Asserted lists sets that must match outside conditional, habitual and past clauses.
	Asserted []string `yaml:"asserted"`
	All      []string `yaml:"all"`
	None     []string `yaml:"none"`
	// Reply is the title of the text in replies/ that answers a match.
	Reply string `yaml:"reply"`
}

// classifier holds the compiled sets, and the rules of each group in order of precedence.
type classifier struct {
	sets  map[string]*regexp.Regexp
	rules map[string][]rule
}

// utterance is a question as space-separated words.
type utterance struct {
	full searchedText
	// asserted omits what the question only supposes or recalls.
	asserted searchedText
}

// searchedText remembers which sets it matches, because many rules share the large ones.
type searchedText struct {
	text    string
	results map[string]bool
}

func newSearchedText(clauses []string) searchedText {
	return searchedText{text: strings.Join(clauses, " "), results: map[string]bool{}}
}

func newClassifier(source ruleFile) (classifier, error) {
	result := classifier{sets: map[string]*regexp.Regexp{}, rules: source.Rules}
	for name := range source.Sets {
		expression, err := expandSet(source.Sets, name)
		if err != nil {
			return classifier{}, err
		}
		if result.sets[name], err = regexp.Compile("(?:^| )" + expression + "(?: |$)"); err != nil {
			return classifier{}, fmt.Errorf("compile set %q: %w", name, err)
		}
	}
	return result, nil
}

// expandSet joins a set's patterns, and replaces each <name> with that set and each " ~ " with a gap of up to 3 words.
func expandSet(sets map[string][]string, name string) (string, error) {
	patterns, ok := sets[name]
	if !ok {
		return "", fmt.Errorf("set %q is not defined", name)
	}
	expression := strings.ReplaceAll(strings.Join(patterns, "|"), " ~ ", ` (?:\S+ ){0,3}`)
	for _, reference := range referencePattern.FindAllStringSubmatch(expression, -1) {
		expansion, err := expandSet(sets, reference[1])
		if err != nil {
			return "", err
		}
		expression = strings.ReplaceAll(expression, reference[0], expansion)
	}
	return "(?:" + expression + ")", nil
}

// parseUtterance splits text into clauses, and applies transformWords to the words of each.
func (c classifier) parseUtterance(text string, transformWords func([]string) []string) utterance {
	var clauses, assertedClauses []string
	for _, rawClause := range clauseSeparator.Split(text, -1) {
		clause := strings.Join(transformWords(splitWords(rawClause)), " ")
		if clause == "" {
			continue
		}
		clauses = append(clauses, clause)
		if bounds := c.sets["conditional"].FindStringIndex(clause); bounds != nil {
			clause = clause[:bounds[0]]
		}
		if !c.sets["not_current"].MatchString(clause) {
			assertedClauses = append(assertedClauses, clause)
		}
	}
	full, asserted := newSearchedText(clauses), newSearchedText(assertedClauses)
	if asserted.text == full.text {
		asserted = full
	}
	return utterance{full: full, asserted: asserted}
}

// findRule returns the first rule of group that matches any of utterances.
func (c classifier) findRule(group string, utterances ...utterance) (rule, bool) {
	for _, candidate := range c.rules[group] {
		if slices.ContainsFunc(utterances, func(text utterance) bool { return c.matchesRule(candidate, text) }) {
			return candidate, true
		}
	}
	return rule{}, false
}

func (c classifier) matchesGroup(group string, utterances ...utterance) bool {
	_, ok := c.findRule(group, utterances...)
	return ok
}

func (c classifier) matchesRule(candidate rule, text utterance) bool {
	return c.matchesAll(candidate.All, text.full) &&
		c.matchesAll(candidate.Asserted, text.asserted) &&
		!slices.ContainsFunc(candidate.None, func(name string) bool { return c.matchesSet(name, text.full) })
}

func (c classifier) matchesAll(setNames []string, text searchedText) bool {
	return !slices.ContainsFunc(setNames, func(name string) bool { return !c.matchesSet(name, text) })
}

func (c classifier) matchesSet(name string, text searchedText) bool {
	result, ok := text.results[name]
	if !ok {
		result = c.sets[name].MatchString(text.text)
		text.results[name] = result
	}
	return result
}
