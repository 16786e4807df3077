package countries

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFindReturnsTheServicesOfACode(t *testing.T) {
	country, isListed := Find("GB")

	require.True(t, isListed)
	assert.Equal(t, &Service{Name: "Met Office", URL: "https://www.metoffice.gov.uk"}, country.Forecast)
}

func TestFindReportsAnUnlistedCode(t *testing.T) {
	_, isListed := Find("")

	assert.False(t, isListed)
}

func TestEveryServiceHasAnHTTPSAddress(t *testing.T) {
	for code, country := range loadCountries() {
		for _, service := range []*Service{country.Forecast, country.AvalancheBulletin} {
			if service != nil {
				assert.Regexp(t, `^https://\S+$`, service.URL, code)
			}
		}
	}
}

func TestEveryRescueNumberIsDigitsOnly(t *testing.T) {
	for code, country := range loadCountries() {
		for _, rescueNumber := range country.RescueNumbers {
			assert.Regexp(t, `^\d+$`, rescueNumber.Number, code)
		}
	}
}
