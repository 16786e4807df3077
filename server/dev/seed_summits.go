package main

import (
	"context"
	_ "embed"
	"fmt"
	"strings"

	"firnline/internal/summits"
	"firnline/internal/summits/peaklist"
)

// summitsCSV has positions and altitudes from the public sources in its last column.
// Grades, routes and regions are model-labelled, and need review before any production use.
//
//go:embed summits.csv
var summitsCSV string

func (s *seeder) seedSummits(ctx context.Context) error {
	list, err := peaklist.Read(strings.NewReader(summitsCSV))
	if err != nil {
		return fmt.Errorf("read summits.csv: %w", err)
	}
	if len(list.EntryErrors) > 0 {
		return fmt.Errorf("read summits.csv: %w", list.EntryErrors[0])
	}
	catalog, err := summits.ConvertPeaks(list.Peaks)
	if err != nil {
		return err
	}
	for _, summit := range catalog {
		s.summits[summit.Name] = summit
	}
	return s.app.DB.WithContext(ctx).Create(&catalog).Error
}
