package summits

import (
	"context"
	"fmt"
	"io"
	"strings"

	"gorm.io/gorm"

	contract "firnline/api"
	"firnline/internal/geocode"
)

// RowError is the reason why a row of a CSV file was refused.
type RowError struct {
	RowNumber int
	Err       error
}

func (e RowError) Error() string {
	return fmt.Sprintf("row %d: %s", e.RowNumber, strings.ReplaceAll(e.Err.Error(), "\n", "; "))
}

// ParseCSV returns the summits of the valid rows and an error for each other row.
// err is set if the file as a whole cannot be read.
func ParseCSV(file io.Reader) (summits []Summit, rowErrors []RowError, err error) {
	document, err := contract.Load()
	if err != nil {
		return nil, nil, err
	}
	rows, err := readRows(file)
	if err != nil {
		return nil, nil, err
	}
	for _, row := range rows {
		summit, err := parseRow(row, document.Components.Schemas["SummitCreate"].Value)
		if err != nil {
			rowErrors = append(rowErrors, RowError{RowNumber: row.number, Err: err})
			continue
		}
		summits = append(summits, summit)
	}
	return summits, rowErrors, nil
}

// Import stores the summits that the catalog lacks, all or none, and returns their count.
// A summit of the same name within duplicateRadiusM is left as it is, with its moderators' edits.
func (s *Service) Import(ctx context.Context, summits []Summit) (int, error) {
	addedCount := 0
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('import summits'))").Error; err != nil {
			return fmt.Errorf("wait for other imports: %w", err)
		}
		for _, summit := range summits {
			namesakes := tx.Scopes(InCatalog).Where("search_name = normalize_search_text(?)", summit.Name)
			duplicates, err := findNearby(namesakes, geocode.Position{Lat: summit.Lat, Lng: summit.Lng})
			if err != nil {
				return fmt.Errorf("look up summit %q: %w", summit.Name, err)
			}
			if len(duplicates) > 0 {
				continue
			}
			if err := tx.Create(&summit).Error; err != nil {
				return fmt.Errorf("insert summit %q: %w", summit.Name, err)
			}
			addedCount++
		}
		return nil
	})
	return addedCount, err
}
