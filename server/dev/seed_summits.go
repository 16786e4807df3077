package main

import (
	"context"
	_ "embed"
	"fmt"
	"strings"

	"firnline/internal/summits"
)

// summitsCSV has positions and altitudes from the public sources in its last column.
// Grades, routes and regions are model-labelled, and need review before any production use.
//
//go:embed summits.csv
var summitsCSV string

func (s *seeder) seedSummits(ctx context.Context) error {
	catalog, rowErrors, err := summits.ParseCSV(strings.NewReader(summitsCSV))
	if err != nil {
		return fmt.Errorf("read summits.csv: %w", err)
	}
	if len(rowErrors) > 0 {
		return fmt.Errorf("read summits.csv: %w", rowErrors[0])
	}
	for _, summit := range catalog {
		s.summits[summit.Name] = summit
	}
	return s.app.DB.WithContext(ctx).Create(&catalog).Error
}
