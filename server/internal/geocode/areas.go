package geocode

import (
	"cmp"
	"slices"
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// areaAbbreviations maps the postal codes of the United States, Canada and Australia to region keys.
var areaAbbreviations = map[string]string{
	"al": "alabama", "ak": "alaska", "az": "arizona", "ar": "arkansas", "ca": "california", "co": "colorado",
	"ct": "connecticut", "de": "delaware", "fl": "florida", "ga": "georgia", "hi": "hawaii", "id": "idaho",
	"il": "illinois", "in": "indiana", "ia": "iowa", "ks": "kansas", "ky": "kentucky", "la": "louisiana",
	"me": "maine", "md": "maryland", "ma": "massachusetts", "mi": "michigan", "mn": "minnesota", "ms": "mississippi",
	"mo": "missouri", "mt": "montana", "ne": "nebraska", "nv": "nevada", "nh": "newhampshire", "nj": "newjersey",
	"nm": "newmexico", "ny": "newyork", "nc": "northcarolina", "nd": "northdakota", "oh": "ohio", "ok": "oklahoma",
	"or": "oregon", "pa": "pennsylvania", "ri": "rhodeisland", "sc": "southcarolina", "sd": "southdakota",
	"tn": "tennessee", "tx": "texas", "ut": "utah", "vt": "vermont", "va": "virginia", "wa": "washington",
	"wv": "westvirginia", "wi": "wisconsin", "wy": "wyoming",
	"ab": "alberta", "bc": "britishcolumbia", "nl": "newfoundland", "ns": "novascotia", "on": "ontario", "qc": "quebec", "yt": "yukon",
	"nsw": "newsouthwales", "qld": "queensland",
}

// formerCountryCodes have several successors, so the language package does not replace them.
var formerCountryCodes = []string{"AN", "CS", "SU", "YU", "UK"}

// getCountryCodes maps the keys of ISO 3166 codes and of country names in several languages to alpha-2 codes.
var getCountryCodes = sync.OnceValue(func() map[string]string {
	codes := map[string]string{
		"uk": "GB", "greatbritain": "GB", "england": "GB", "scotland": "GB", "wales": "GB", "northernireland": "GB",
		"unitedstatesofamerica": "US", "czechrepublic": "CZ", "turkiye": "TR", "northmacedonia": "MK",
		"bosniaandherzegovina": "BA", "myanmar": "MM",
	}
	namers := []display.Namer{
		display.English.Regions(), display.German.Regions(), display.French.Regions(), display.Italian.Regions(), display.Spanish.Regions(),
	}
	for first := 'A'; first <= 'Z'; first++ {
		for second := 'A'; second <= 'Z'; second++ {
			region, err := language.ParseRegion(string(first) + string(second))
			if err != nil || !isCurrentCountry(region) || namers[0].Name(region) == "" {
				continue
			}
			names := []string{region.String(), region.ISO3()}
			for _, namer := range namers {
				names = append(names, namer.Name(region))
			}
			for _, name := range names {
				if key := CreateKey(name); key != "" && codes[key] == "" {
					codes[key] = region.String()
				}
			}
		}
	}
	return codes
})

// isCurrentCountry excludes former codes such as SU, and groups such as EU.
func isCurrentCountry(region language.Region) bool {
	return region.Canonicalize() == region && (region.IsCountry() || region.String() == "XK") && !slices.Contains(formerCountryCodes, region.String())
}

// FindCountryCode returns the alpha-2 code for text such as "Switzerland", "Schweiz" or "CH", or "".
func FindCountryCode(text string) string {
	return getCountryCodes()[CreateKey(text)]
}

// AreaFilter is a typed region or country, as "France" in "Chamonix France". The zero value matches everything.
type AreaFilter struct {
	key, countryCode string
}

// NewAreaFilter returns the filter for the key of a typed region or country.
func NewAreaFilter(key string) AreaFilter {
	return AreaFilter{key: cmp.Or(areaAbbreviations[key], key), countryCode: getCountryCodes()[key]}
}

// Matches reports whether the filter names countryCode, or the start of one of areaKeys.
func (f AreaFilter) Matches(countryCode string, areaKeys ...string) bool {
	if f.key == "" || (f.countryCode != "" && f.countryCode == countryCode) {
		return true
	}
	return slices.ContainsFunc(areaKeys, func(areaKey string) bool { return strings.HasPrefix(areaKey, f.key) })
}

// GetCountryName returns the English name for an alpha-2 code, or "".
func GetCountryName(countryCode string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return ""
	}
	return display.English.Regions().Name(region)
}
