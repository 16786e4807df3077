package peaklist

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"firnline/internal/geocode"
)

const maxTitleRowCount = 20

var errNotUTF8 = errors.New(`the file is not UTF-8: save it as "CSV UTF-8"`)

// readCSV returns the rows under the header, without the blank ones.
func readCSV(file io.Reader) ([]entry, error) {
	content, err := io.ReadAll(file)
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(content) || bytes.ContainsRune(content, 0) {
		return nil, errNotUTF8
	}
	reader, headings, err := findHeader(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content)))
	if err != nil {
		return nil, err
	}
	indexes := mapColumns(headings)
	if err := rejectRepeatedHeadings(headings, indexes); err != nil {
		return nil, err
	}

	var entries []entry
	for {
		record, number, err := reader.readRecord()
		if errors.Is(err, io.EOF) {
			return entries, nil
		}
		if err != nil {
			return nil, fmt.Errorf("check the quotation marks: %w", err)
		}
		if strings.Join(record, "") == "" || slices.Equal(record, headings) {
			continue
		}
		row := entry{location: fmt.Sprintf("row %d", number), cells: map[column]string{}}
		if len(record) > len(headings) && strings.Join(record[len(headings):], "") != "" {
			row.err = fmt.Errorf("has %d cells but the header has %d: quote a value that contains %q", len(record), len(headings), reader.Comma)
		}
		for column, index := range indexes {
			if index < len(record) {
				row.cells[column] = record[index]
			}
		}
		entries = append(entries, row)
	}
}

// recordReader numbers records as a spreadsheet does: blank lines count, line breaks in a cell do not.
type recordReader struct {
	*csv.Reader
	cellBreakCount int
}

func newRecordReader(content string, separator rune) *recordReader {
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
	return &recordReader{Reader: reader}
}

func (r *recordReader) readRecord() (record []string, number int, err error) {
	if record, err = r.Read(); err != nil {
		return nil, 0, err
	}
	line, _ := r.FieldPos(0)
	number = line - r.cellBreakCount
	for index, cell := range record {
		r.cellBreakCount += strings.Count(cell, "\n")
		record[index] = strings.TrimSpace(cell)
	}
	return record, number, nil
}

// findHeader returns the first row that names every required column, under any of the usual
// separators, and a reader placed after it.
func findHeader(content string) (*recordReader, []string, error) {
	fewestMissing := listMissingColumns(nil)
	for _, separator := range ",;\t|" {
		reader := newRecordReader(content, separator)
		// A quotation mark inside an unquoted cell, as in 45°58'35"N, is text. It is allowed only if no
		// cell starts with one, because an unclosed quoted cell would then absorb the rows after it.
		reader.LazyQuotes = !hasQuotedCell(content, separator)
		for range maxTitleRowCount {
			// A title row may be malformed, in which case it is not the header.
			record, _, _ := reader.readRecord()
			missing := listMissingColumns(mapColumns(record))
			if len(missing) == 0 {
				return reader, record, nil
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, fmt.Errorf("the header row lacks the columns: %s", strings.Join(fewestMissing, ", "))
}

func hasQuotedCell(content string, separator rune) bool {
	content = "\n" + strings.ReplaceAll(content, " ", "")
	return strings.Contains(content, "\n\"") || strings.Contains(content, string(separator)+`"`)
}

// rejectRepeatedHeadings fails if a heading that is read appears twice, since either could be meant.
func rejectRepeatedHeadings(headings []string, indexes map[column]int) error {
	for column, columnIndex := range indexes {
		for _, heading := range headings[columnIndex+1:] {
			if geocode.CreateKey(heading) == geocode.CreateKey(headings[columnIndex]) {
				return fmt.Errorf("the header row has the column %s twice", column)
			}
		}
	}
	return nil
}
