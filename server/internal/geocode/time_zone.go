package geocode

import (
	"sync"
	"time"

	"github.com/ringsaturn/tzf"
)

// getTimeZoneBoundaries loads the zones' polygons (OpenStreetMap, ODbL) on first use.
var getTimeZoneBoundaries = sync.OnceValues(tzf.NewDefaultFinder)

// IsTimeZone reports whether name is an IANA time zone name.
func IsTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}
