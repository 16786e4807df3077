package peaklist

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strconv"
	"strings"
)

// featureCollection is the part of RFC 7946 that a list of points needs.
type featureCollection struct {
	Type     string
	Features []feature
}

type feature struct {
	Geometry struct {
		Type        string
		Coordinates json.RawMessage
	}
	Properties map[string]any
}

func readGeoJSON(file io.Reader) (entries []entry, skippedCount int, err error) {
	var collection featureCollection
	if err := json.NewDecoder(file).Decode(&collection); err != nil {
		return nil, 0, fmt.Errorf("the file is not valid GeoJSON: %w", err)
	}
	if collection.Type != "FeatureCollection" {
		return nil, 0, fmt.Errorf(`the GeoJSON type is %q: expected "FeatureCollection"`, collection.Type)
	}
	for index, feature := range collection.Features {
		if !feature.isPeak() {
			skippedCount++
			continue
		}
		cells, err := feature.readCells()
		entries = append(entries, entry{location: fmt.Sprintf("feature %d", index+1), cells: cells, err: err})
	}
	return entries, skippedCount, nil
}

// isPeak reports whether f is a point that OpenStreetMap's "natural" tag, if present, calls a peak.
func (f feature) isPeak() bool {
	natural := formatProperty(f.Properties["natural"])
	return f.Geometry.Type == "Point" && slices.Contains([]string{"", "peak", "volcano", "hill"}, natural)
}

func (f feature) readCells() (map[column]string, error) {
	var coordinates []float64
	if err := json.Unmarshal(f.Geometry.Coordinates, &coordinates); err != nil || len(coordinates) < 2 {
		return nil, errors.New("the point's coordinates are not [longitude, latitude]")
	}
	keys := slices.Sorted(maps.Keys(f.Properties))
	cells := map[column]string{}
	for column, index := range mapColumns(keys) {
		cells[column] = formatProperty(f.Properties[keys[index]])
	}
	for _, key := range keys {
		// OpenStreetMap has a property for each language, as "name:it".
		if strings.HasPrefix(key, "name:") && !strings.Contains(key, "etymology") {
			cells[alternateNamesColumn] += ";" + formatProperty(f.Properties[key])
		}
	}
	cells[lngColumn], cells[latColumn] = fmt.Sprint(coordinates[0]), fmt.Sprint(coordinates[1])
	if len(coordinates) > 2 && cmp.Or(cells[metersColumn], cells[feetColumn], cells[altitudeColumn]) == "" {
		cells[metersColumn] = formatProperty(coordinates[2])
	}
	return cells, nil
}

// formatProperty returns a JSON value as a CSV cell would have it. A list is joined by semicolons.
func formatProperty(value any) string {
	switch value := value.(type) {
	case string:
		return strings.TrimSpace(value)
	case float64:
		// Two decimals at most, because three would read as a group of thousands.
		return strings.TrimSuffix(strconv.FormatFloat(value, 'f', 2, 64), ".00")
	case []any:
		texts := make([]string, len(value))
		for index, element := range value {
			texts[index] = formatProperty(element)
		}
		return strings.Join(texts, ";")
	default:
		return ""
	}
}
