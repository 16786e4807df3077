// Package countries lists each country's official forecast, avalanche bulletin and rescue numbers.
// The app bundles the same countries.json, so that it has them offline.
package countries

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"sync"
)

// Service is an official source of forecasts or bulletins.
type Service struct {
	Name string `json:"name"`
	URL  string `json:"url"`
}

// RescueNumber is a number to dial. Note says whom it reaches or where it applies, and may be empty.
type RescueNumber struct {
	Number string `json:"number"`
	Note   string `json:"note"`
}

// Country is an entry of countries.json. A service is nil where none is known.
type Country struct {
	// Name is the form used inside a sentence, such as "the United Kingdom".
	Name              string         `json:"name"`
	Forecast          *Service       `json:"forecast"`
	AvalancheBulletin *Service       `json:"avalancheBulletin"`
	RescueNumbers     []RescueNumber `json:"rescueNumbers"`
}

//go:embed countries.json
var countriesJSON []byte

var loadCountries = sync.OnceValue(func() map[string]Country {
	var countriesByCode map[string]Country
	if err := json.Unmarshal(countriesJSON, &countriesByCode); err != nil {
		panic(fmt.Errorf("parse countries.json: %w", err))
	}
	return countriesByCode
})

// Find returns the country with the upper-case ISO 3166-1 alpha-2 code, and whether it is listed.
func Find(code string) (Country, bool) {
	country, isListed := loadCountries()[code]
	return country, isListed
}
