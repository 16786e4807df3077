// Package geocode finds towns and villages in a gazetteer that is embedded in the binary.
package geocode

import (
	"bufio"
	"bytes"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"

	"firnline/internal/api"
)

// gazetteerFile is written by dev/gazetteer from GeoNames data (geonames.org, CC BY 4.0).
// It is tab-separated: a line of 3 fields (country, region, time zone) applies to the lines
// after it, each of 5 fields (name, lat, lng, population, comma-separated alternate keys).
//
//go:embed gazetteer.tsv.gz
var gazetteerFile []byte

const (
	areaFieldCount  = 3
	placeFieldCount = 5
	// minPopulation stands in for the many villages whose population is recorded as 0.
	minPopulation = 500
)

type area struct {
	country, region, timeZone string
	countryKey, regionKey     string
	countryCode               string
}

type place struct {
	Position
	name string
	area *area
	// prominence is the base-10 logarithm of the population.
	prominence float64
}

type nameKind uint8

const (
	primaryName nameKind = iota
	alternateName
	// partialName is the leading or trailing words of a primary name.
	partialName
)

type indexEntry struct {
	key        string
	placeIndex int32
	kind       nameKind
}

type gazetteer struct {
	places []place
	// index is sorted by key.
	index []indexEntry
	// latitudeIndex has the indexes of places from south to north.
	latitudeIndex []int32
	// countryCodesByTimeZone has the countries of each zone's places. Most zones have one.
	countryCodesByTimeZone map[string][]string
}

// getGazetteer loads the gazetteer on first use, so that it does not delay start-up.
var getGazetteer = sync.OnceValues(loadGazetteer)

func loadGazetteer() (*gazetteer, error) {
	reader, err := gzip.NewReader(bytes.NewReader(gazetteerFile))
	if err != nil {
		return nil, fmt.Errorf("open gazetteer: %w", err)
	}
	g := &gazetteer{}
	var currentArea *area
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		switch fields := strings.Split(scanner.Text(), "\t"); len(fields) {
		case areaFieldCount:
			currentArea = &area{
				country: fields[0], region: fields[1], timeZone: fields[2],
				countryKey: CreateKey(fields[0]), regionKey: CreateKey(fields[1]), countryCode: FindCountryCode(fields[0]),
			}
		case placeFieldCount:
			if err := g.addPlace(fields, currentArea); err != nil {
				return nil, fmt.Errorf("parse gazetteer place %q: %w", fields[0], err)
			}
		default:
			return nil, fmt.Errorf("gazetteer line %q has %d fields", scanner.Text(), len(fields))
		}
	}
	slices.SortFunc(g.index, func(first, second indexEntry) int { return strings.Compare(first.key, second.key) })
	g.latitudeIndex = sortByLatitude(g.places)
	g.countryCodesByTimeZone = groupCountryCodesByTimeZone(g.places)
	return g, scanner.Err()
}

func (g *gazetteer) addPlace(fields []string, placeArea *area) error {
	lat, latError := strconv.ParseFloat(fields[1], 64)
	lng, lngError := strconv.ParseFloat(fields[2], 64)
	population, populationError := strconv.ParseFloat(fields[3], 64)
	if err := errors.Join(latError, lngError, populationError); err != nil {
		return err
	}
	placeIndex := int32(len(g.places))
	g.places = append(g.places, place{
		Position: Position{Lat: lat, Lng: lng}, name: fields[0], area: placeArea, prominence: math.Log10(max(population, minPopulation)),
	})
	addKey := func(key string, kind nameKind) {
		if len(key) >= minKeyLength {
			g.index = append(g.index, indexEntry{key: key, placeIndex: placeIndex, kind: kind})
		}
	}

	words := SplitWords(fields[0])
	key := strings.Join(words, "")
	addKey(key, primaryName)
	offset := 0
	for index := 1; index < len(words); index++ {
		offset += len(words[index-1])
		addKey(key[offset:], partialName)
		if offset >= minLeadingKeyLength {
			addKey(key[:offset], partialName)
		}
	}
	for alternateKey := range strings.SplitSeq(fields[4], ",") {
		addKey(alternateKey, alternateName)
	}
	return nil
}

func (p place) toAPI() api.Place {
	return api.Place{Name: p.name, Region: p.area.region, Country: p.area.country, Lat: p.Lat, Lng: p.Lng, TimeZone: p.area.timeZone}
}
