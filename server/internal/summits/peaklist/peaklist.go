// Package peaklist reads lists of peaks: GeoJSON points, GeoNames dumps and CSV files.
package peaklist

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	contract "firnline/api"
	"firnline/internal/api"
	"firnline/internal/geocode"
)

// sniffByteCount covers the longest first line of a GeoNames dump.
const sniffByteCount = 32 * 1024

// Peak is a valid entry of a list. What the list does not state is empty or nil.
type Peak struct {
	geocode.Position
	Name           string
	AlternateNames []string
	AltitudeM      int
	Region         string
	// CountryCodes has several codes for a peak on a border.
	CountryCodes []string
	TimeZone     string
	Difficulty   *api.Difficulty
	RouteType    *api.RouteType
	Description  string
}

// EntryError is the reason why an entry of a list was refused.
type EntryError struct {
	// Location is where the entry is in its file, as `row 12 "Eiger"`.
	Location string
	Err      error
}

func (e EntryError) Error() string {
	return e.Location + ": " + strings.ReplaceAll(e.Err.Error(), "\n", "; ")
}

// List is the content of a file.
type List struct {
	Peaks       []Peak
	EntryErrors []EntryError
	// SkippedCount is the number of entries that are not peaks, such as lakes and lines.
	SkippedCount int
}

// entry is a row or feature of any format, with its values as text.
type entry struct {
	location string
	cells    map[column]string
	// err is set if the entry is malformed as a whole.
	err error
}

// formatLocation returns the entry's location with its name, if it has one.
func (e entry) formatLocation() string {
	if e.cells[nameColumn] == "" {
		return e.location
	}
	return fmt.Sprintf("%s %.40q", e.location, e.cells[nameColumn])
}

// Read returns the list in file, whose content decides the format. It fails if the file as a whole cannot be read.
func Read(file io.Reader) (List, error) {
	document, err := contract.Load()
	if err != nil {
		return List{}, fmt.Errorf("load the API contract: %w", err)
	}
	entries, skippedCount, err := readEntries(file)
	if err != nil {
		return List{}, err
	}
	parser := entryParser{schema: document.Components.Schemas["SummitCreate"].Value, hasFerrataGrades: hasFerrataGrades(entries)}
	if parser.metersPerUnit, err = inferAltitudeUnit(entries); err != nil {
		return List{}, err
	}
	list := List{SkippedCount: skippedCount}
	for _, entry := range entries {
		if peak, err := parser.parseEntry(entry); err != nil {
			list.EntryErrors = append(list.EntryErrors, EntryError{Location: entry.formatLocation(), Err: err})
		} else {
			list.Peaks = append(list.Peaks, peak)
		}
	}
	return list, nil
}

func readEntries(file io.Reader) (entries []entry, skippedCount int, err error) {
	reader := bufio.NewReaderSize(transform.NewReader(file, unicode.BOMOverride(transform.Nop)), sniffByteCount)
	start, err := reader.Peek(sniffByteCount)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, 0, err
	}
	start = bytes.TrimSpace(start)
	switch {
	case bytes.HasPrefix(start, []byte("{")):
		return readGeoJSON(reader)
	case geoNamesLinePattern.Match(start):
		return readGeoNames(reader)
	default:
		entries, err := readCSV(reader)
		return entries, 0, err
	}
}
