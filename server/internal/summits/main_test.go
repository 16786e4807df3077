package summits_test

import (
	"testing"

	"firnline/internal/geocode"
)

func TestMain(m *testing.M) {
	// With the race detector, the first lookup would outlast a request's timeout.
	geocode.Preload()
	m.Run()
}
