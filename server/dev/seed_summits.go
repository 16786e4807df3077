package main

import (
	"context"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"firnline/internal/api"
	"firnline/internal/summits"
)

// summitsCSV has positions and altitudes from the public sources in its last column.
// Grades, routes and regions are model-labelled, and need review before any production use.
//
//go:embed summits.csv
var summitsCSV string

func (s *seeder) seedSummits(ctx context.Context) error {
	records, err := csv.NewReader(strings.NewReader(summitsCSV)).ReadAll()
	if err != nil {
		return fmt.Errorf("read summits.csv: %w", err)
	}
	var catalog []summits.Summit
	for _, record := range records[1:] {
		altitudeM, altitudeError := strconv.Atoi(record[1])
		lat, latError := strconv.ParseFloat(record[3], 64)
		lng, lngError := strconv.ParseFloat(record[4], 64)
		if err := errors.Join(altitudeError, latError, lngError); err != nil {
			return fmt.Errorf("parse summit %q: %w", record[0], err)
		}
		summit := summits.Summit{
			ID:          uuid.New(),
			Name:        record[0],
			AltitudeM:   altitudeM,
			Difficulty:  api.Difficulty(record[2]),
			Lat:         lat,
			Lng:         lng,
			Region:      record[5],
			TimeZone:    record[6],
			RouteType:   api.RouteType(record[7]),
			Description: record[8],
		}
		catalog = append(catalog, summit)
		s.summits[summit.Name] = summit
	}
	return s.app.DB.WithContext(ctx).Create(&catalog).Error
}
