package summits

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"firnline/internal/geocode"
)

const maxTitleRowCount = 20

var (
	requiredColumns = []string{"name", "altitude_m", "difficulty", "lat", "lng", "region", "route_type"}
	optionalColumns = []string{"time_zone", "normal_route", "description"}
	// columnSynonyms is keyed by geocode.CreateKey of a heading.
	columnSynonyms = map[string]string{
		"altitude": "altitude_m", "elevationm": "altitude_m", "grade": "difficulty", "latitude": "lat", "longitude": "lng", "lon": "lng",
	}

	errNotUTF8 = errors.New(`the file is not UTF-8: save it as "CSV UTF-8"`)
)

// csvRow is a data row. Number is its row in a spreadsheet, where the first row is 1.
type csvRow struct {
	number int
	cells  map[string]string
	// err is set if the row does not line up with the header.
	err error
}

// readRows returns the rows under the header, without the blank ones.
func readRows(file io.Reader) ([]csvRow, error) {
	content, err := io.ReadAll(transform.NewReader(file, unicode.BOMOverride(transform.Nop)))
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(content) || bytes.ContainsRune(content, 0) {
		return nil, errNotUTF8
	}
	content = []byte(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(norm.NFC.String(string(content))))
	reader, columns, err := findHeader(content)
	if err != nil {
		return nil, err
	}

	var rows []csvRow
	for {
		record, number, err := reader.readRecord()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			// The rows after a broken quote cannot be told apart.
			return nil, fmt.Errorf("check the quotation marks: %w", err)
		}
		if strings.Join(record, "") == "" || slices.Equal(mapColumns(record), columns) {
			continue
		}
		row := csvRow{number: number, cells: map[string]string{}}
		for index, cell := range record {
			if index < len(columns) {
				row.cells[columns[index]] = cell
			} else if cell != "" {
				row.err = fmt.Errorf("has %d cells but the header has %d: quote a value that contains %q", len(record), len(columns), reader.Comma)
			}
		}
		rows = append(rows, row)
	}
}

// recordReader numbers records as a spreadsheet does: blank lines count, line breaks in a cell do not.
type recordReader struct {
	*csv.Reader
	cellBreakCount int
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

// findHeader returns a reader placed after the first row that has every required column, under
// any of the usual separators, and the column of each of that row's cells.
func findHeader(content []byte) (*recordReader, []string, error) {
	fewestMissing := requiredColumns
	for _, separator := range ",;\t|" {
		reader := &recordReader{Reader: csv.NewReader(bytes.NewReader(content))}
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
		for range maxTitleRowCount {
			// A title row may be malformed, in which case it is not the header.
			record, _, _ := reader.readRecord()
			columns := mapColumns(record)
			missing := slices.DeleteFunc(slices.Clone(requiredColumns), func(column string) bool { return slices.Contains(columns, column) })
			if len(missing) == 0 {
				return reader, columns, rejectRepeatedColumns(columns)
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, fmt.Errorf("the header row lacks the columns: %s", strings.Join(fewestMissing, ", "))
}

// mapColumns returns the column that each heading names, or "" for an unknown one.
func mapColumns(headings []string) []string {
	columns := make([]string, len(headings))
	for index, heading := range headings {
		key := geocode.CreateKey(heading)
		columns[index] = columnSynonyms[key]
		for _, column := range slices.Concat(requiredColumns, optionalColumns) {
			if key == strings.ReplaceAll(column, "_", "") {
				columns[index] = column
			}
		}
	}
	return columns
}

func rejectRepeatedColumns(columns []string) error {
	for index, column := range columns {
		if column != "" && slices.Index(columns, column) < index {
			return fmt.Errorf("the header row has the column %s twice", column)
		}
	}
	return nil
}
