package geocode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/internal/geocode"
)

func TestParsePositionReadsTheUsualNotations(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"-49.275, -73.05", "-49.275 -73.05", "(-49.275,-73.05)", "-49,275; -73,05", "49.275 S 73.05 W", "S49.275 W73.05",
		"49°16′30″S 73°3′0″W", `49° 16' 30" S, 73° 03' W`, "49 16.5 S 73 3 W", "POINT (-73.05 -49.275)",
	} {
		position, ok := geocode.ParsePosition(text)
		assert.True(t, ok, text)
		assert.InDelta(t, -49.275, position.Lat, 1e-9, text)
		assert.InDelta(t, -73.05, position.Lng, 1e-9, text)
	}
}

func TestParsePastedPositionRefusesOtherText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "K2", "45,97", "12 13", "45 58 7 39", "91.5, 7.5", "45.9 E, 7.6 E", "-45.9 S, 7.6", "45°61′N 7°39′E"} {
		_, ok := geocode.ParsePastedPosition(text)
		assert.False(t, ok, text)
	}
}
