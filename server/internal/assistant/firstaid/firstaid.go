// Package firstaid holds the text of the emergency card. The app bundles the same first_aid.json,
// so that it has the text offline.
package firstaid

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
)

// Card is the content of first_aid.json.
type Card struct {
	// FirstSteps apply to every emergency.
	FirstSteps []string    `json:"firstSteps"`
	Situations []Situation `json:"situations"`
}

// Situation holds the instructions for one kind of emergency.
type Situation struct {
	ID       string `json:"id"`
	Title    string `json:"title"`
	Sections []struct {
		Title string   `json:"title"`
		Steps []string `json:"steps"`
	} `json:"sections"`
}

//go:embed first_aid.json
var cardJSON []byte

// ReadCard parses first_aid.json.
func ReadCard() (Card, error) {
	var card Card
	if err := json.Unmarshal(cardJSON, &card); err != nil {
		return Card{}, fmt.Errorf("parse first_aid.json: %w", err)
	}
	return card, nil
}

// FormatMarkdown returns the instructions as one list per section.
func (s Situation) FormatMarkdown() string {
	sections := make([]string, len(s.Sections))
	for index, section := range s.Sections {
		sections[index] = section.Title + ":\n\n- " + strings.Join(section.Steps, "\n- ")
	}
	return strings.Join(sections, "\n\n")
}
