package knowledge

import (
	"context"
	"fmt"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"firnline/internal/api"
	"firnline/internal/assistant"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

// altitudeSicknessThresholdM is the altitude from which a summit's answer advises acclimatising.
const altitudeSicknessThresholdM = 3000

// summitNotes is the content of data/summit_notes.yaml.
type summitNotes struct {
	NamePrefixes   []string                  `yaml:"namePrefixes"`
	AmbiguousNames []string                  `yaml:"ambiguousNames"`
	Aliases        map[string]string         `yaml:"aliases"`
	Grades         map[api.Difficulty]string `yaml:"grades"`
	RouteTypes     map[api.RouteType]string  `yaml:"routeTypes"`
	FollowUps      []string                  `yaml:"followUps"`
	Countries      []country                 `yaml:"countries"`
}

// country holds the official services of a country. Avalanche is empty where none is known.
type country struct {
	Name      string `yaml:"name"`
	Weather   string `yaml:"weather"`
	Avalanche string `yaml:"avalanche"`
	Rescue    string `yaml:"rescue"`
}

// findCountries returns the countries in a region such as "Pennine Alps, Switzerland/Italy".
func (n summitNotes) findCountries(region string) []country {
	countryNames := region[strings.LastIndex(region, ",")+1:]
	var found []country
	for _, candidate := range n.Countries {
		if strings.Contains(countryNames, strings.TrimPrefix(candidate.Name, "the ")) {
			found = append(found, candidate)
		}
	}
	return found
}

// composeSummitAnswer describes question.Summit, after the best of matches if there are any.
func (r *Responder) composeSummitAnswer(ctx context.Context, library *library, question assistant.Question, matches []match) (assistant.Answer, error) {
	recentOutings, err := r.catalog.ListRecentOutings(ctx, question.UserID, question.Summit.ID)
	if err != nil {
		return assistant.Answer{}, fmt.Errorf("list recent outings: %w", err)
	}
	overview := library.notes.describeSummit(*question.Summit, recentOutings)
	if len(matches) == 0 {
		followUps := api.MapSlice(library.notes.FollowUps, func(template string) string {
			return strings.ReplaceAll(template, "<summit>", question.Summit.Name)
		})
		return assistant.Answer{Kind: api.AssistantAnswerKindAnswer, Text: overview, FollowUps: followUps}, nil
	}
	answer := composeArticles(matches)
	answer.Text += "\n\n" + overview
	return answer, nil
}

func (n summitNotes) describeSummit(summit summits.Summit, recentOutings []outings.RecentOuting) string {
	altitude := message.NewPrinter(language.English).Sprintf("%d m", summit.AltitudeM)
	grade := "not graded, so look its route up before you go"
	if summit.Difficulty != nil {
		grade = fmt.Sprintf("graded %s by its normal route: %s", *summit.Difficulty, n.Grades[*summit.Difficulty])
	}
	lines := []string{"# " + summit.Name + "\n", fmt.Sprintf("%s high, and %s.\n", altitude, grade)}
	if summit.RouteType != nil {
		lines = append(lines, "- "+n.RouteTypes[*summit.RouteType])
	}
	if summit.AltitudeM >= altitudeSicknessThresholdM {
		lines = append(lines, "- Altitude sickness is a risk at this height, so acclimatise first.")
	}
	lines = append(lines, "- "+describeOutings(recentOutings))
	for _, country := range n.findCountries(summit.Region) {
		line := fmt.Sprintf("- In %s, get the forecast from %s", country.Name, country.Weather)
		if country.Avalanche != "" {
			line += " and the avalanche bulletin from " + country.Avalanche
		}
		lines = append(lines, line+". Rescue: "+country.Rescue+".")
	}
	return strings.Join(lines, "\n")
}

func describeOutings(recentOutings []outings.RecentOuting) string {
	if len(recentOutings) == 0 {
		return "No recent outings here are shared on Firnline."
	}
	latestDate := recentOutings[0].StartAt.Format("2 January 2006")
	if len(recentOutings) == 1 {
		return fmt.Sprintf("Firnline has 1 recent outing here, on %s. Conditions may have changed since.", latestDate)
	}
	return fmt.Sprintf("Firnline has %d recent outings here, the latest on %s. Conditions may have changed since.", len(recentOutings), latestDate)
}
