package summits

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/geocode"
	"firnline/internal/summits/peaklist"
)

const importBatchSize = 1000

// Import stores the peaks that the catalog lacks, all or none, and returns their count. Those that it has
// keep their moderators' edits. It calls reportProgress after each batch but the last.
func (s *Service) Import(ctx context.Context, peaks []peaklist.Peak, reportProgress func(doneCount int)) (int, error) {
	addedCount := 0
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('import summits'))").Error; err != nil {
			return fmt.Errorf("wait for other imports: %w", err)
		}
		catalog, err := loadDuplicateIndex(tx)
		if err != nil {
			return err
		}
		doneCount := 0
		for batch := range slices.Chunk(peaks, importBatchSize) {
			batchCount, err := importBatch(tx, catalog, batch)
			if err != nil {
				return err
			}
			addedCount += batchCount
			if doneCount += len(batch); doneCount < len(peaks) {
				reportProgress(doneCount)
			}
		}
		// Without new statistics, queries would be planned for the catalog's former size.
		return tx.Exec("ANALYZE summits, summit_search_keys").Error
	})
	return addedCount, err
}

func importBatch(tx *gorm.DB, catalog duplicateIndex, peaks []peaklist.Peak) (int, error) {
	summits, err := ConvertPeaks(peaks)
	if err != nil {
		return 0, err
	}
	var newSummits []Summit
	for _, summit := range summits {
		if !catalog.contains(summit) {
			catalog.add(summit)
			newSummits = append(newSummits, summit)
		}
	}
	if len(newSummits) == 0 {
		return 0, nil
	}
	if err := tx.Create(&newSummits).Error; err != nil {
		return 0, fmt.Errorf("insert %d summits: %w", len(newSummits), err)
	}
	return len(newSummits), nil
}

// ConvertPeaks returns unsaved summits. What a peak lacks of region, country and time zone follows from its position.
func ConvertPeaks(peaks []peaklist.Peak) ([]Summit, error) {
	summits := make([]Summit, len(peaks))
	for index, peak := range peaks {
		summit, err := newSummit(api.SummitCreate{
			Name: peak.Name, AltitudeM: peak.AltitudeM, Lat: peak.Lat, Lng: peak.Lng,
			Region: &peak.Region, TimeZone: &peak.TimeZone, Description: &peak.Description,
			Difficulty: api.ToNullable(peak.Difficulty), RouteType: api.ToNullable(peak.RouteType),
		})
		if err != nil {
			return nil, fmt.Errorf("convert peak %q: %w", peak.Name, err)
		}
		summit.AlternateNames = peak.AlternateNames
		// The nearest place can be across a border, so the list's country wins.
		if len(peak.CountryCodes) > 0 && !slices.Contains(peak.CountryCodes, api.GetOrDefault(summit.CountryCode, "")) {
			summit.CountryCode = &peak.CountryCodes[0]
			if peak.Region == "" {
				summit.Region = geocode.GetCountryName(peak.CountryCodes[0])
			}
		}
		summits[index] = summit
	}
	return summits, nil
}
