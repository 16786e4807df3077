package summits

import (
	_ "embed"
	"slices"
	"strings"

	"firnline/internal/geocode"
	"firnline/internal/summits/namematch"
)

// wellKnownRadiusM allows for the positions that different lists give one summit.
const wellKnownRadiusM = 3000

//go:embed well_known_names.txt
var wellKnownNamesFile string

// wellKnownSummit has the names under which one summit appears in lists and in searches.
type wellKnownSummit struct {
	geocode.Position
	names       []string
	parsedNames namematch.Names
}

var wellKnownSummits = parseWellKnownSummits()

func parseWellKnownSummits() []wellKnownSummit {
	var summits []wellKnownSummit
	for line := range strings.Lines(wellKnownNamesFile) {
		fields := strings.Split(strings.TrimSpace(line), "; ")
		if position, isSummit := geocode.ParsePosition(fields[0]); isSummit {
			summits = append(summits, wellKnownSummit{Position: position, names: fields[1:], parsedNames: namematch.NewNames(fields[1:]...)})
		}
	}
	return summits
}

// listAlternateNames returns the stored alternate names, after the well-known ones if s is such a summit.
func (s Summit) listAlternateNames() []string {
	var names []string
	for _, known := range wellKnownSummits {
		if known.isSameAs(s) {
			names = slices.Clone(known.names)
			break
		}
	}
	names = slices.DeleteFunc(names, func(name string) bool { return name == s.Name || slices.Contains(s.AlternateNames, name) })
	return append(names, s.AlternateNames...)
}

func (w wellKnownSummit) isSameAs(summit Summit) bool {
	return w.GetDistanceM(summit.getPosition()) <= wellKnownRadiusM && w.parsedNames.SharesName(namematch.NewNames(summit.Name))
}

// parseNames returns all of the names of s in comparable form.
func (s Summit) parseNames() namematch.Names {
	return namematch.NewNames(append(s.listAlternateNames(), s.Name)...)
}

// listWellKnownKeys returns the search keys of every name of the well-known summits that query matches.
func listWellKnownKeys(query namematch.Query) []string {
	var keys []string
	for _, known := range wellKnownSummits {
		if query.CouldName(known.parsedNames) {
			for _, name := range known.names {
				keys = append(keys, namematch.CreateIndexKeys(name)...)
			}
		}
	}
	return keys
}
