package geocode

import "math"

const (
	earthRadiusM     = 6_371_000
	radiansPerDegree = math.Pi / 180
)

// Position is a point on the globe, in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// GetDistanceM returns the great-circle distance to other.
func (p Position) GetDistanceM(other Position) float64 {
	latSine := math.Sin((other.Lat - p.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((other.Lng - p.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(p.Lat*radiansPerDegree)*math.Cos(other.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
