package main

import (
	"context"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"firnline/internal/summits"
	"firnline/internal/summits/peaklist"
)

// importSummits adds the valid peaks of the file at path, and fails if any other peak was refused.
func importSummits(ctx context.Context, db *gorm.DB, path string, output io.Writer) error {
	list, err := peaklist.ReadFile(path)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	if len(list.Peaks) == 0 && len(list.EntryErrors) == 0 {
		return fmt.Errorf("%s has no peaks (%d other features)", path, list.SkippedCount)
	}
	addedCount, err := summits.NewService(db).Import(ctx, list.Peaks, func(doneCount int) {
		// A progress line that cannot be written is no reason to abort the import.
		_, _ = fmt.Fprintf(output, "%d of %d peaks\n", doneCount, len(list.Peaks))
	})
	if err != nil {
		return fmt.Errorf("nothing was added: %w", err)
	}
	summary := fmt.Sprintf("%d added, %d already in the catalog and left unchanged, %d refused",
		addedCount, len(list.Peaks)-addedCount, len(list.EntryErrors))
	if list.SkippedCount > 0 {
		summary += fmt.Sprintf(", %d skipped because they are not peaks", list.SkippedCount)
	}
	_, err = fmt.Fprintln(output, summary)
	errs := []error{err}
	for _, entryError := range list.EntryErrors {
		errs = append(errs, entryError)
	}
	return errors.Join(errs...)
}
