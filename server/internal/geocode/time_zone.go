package geocode

import "time"

// IsTimeZone reports whether name is an IANA time zone name.
func IsTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}
