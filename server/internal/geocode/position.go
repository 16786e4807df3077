package geocode

import "math"

const (
	earthRadiusM     = 6_371_000
	radiansPerDegree = math.Pi / 180
	// localDistanceM is the distance within which searches treat results as about equally near.
	localDistanceM = 50_000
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

// GetRemoteness returns a search penalty that is 0 at origin, 1 at 450 km and 2.6 at the antipode. It is 0 if origin is nil.
func (p Position) GetRemoteness(origin *Position) float64 {
	if origin == nil {
		return 0
	}
	return math.Log10(1 + p.GetDistanceM(*origin)/localDistanceM)
}

// NewOrigin returns the position of a search's optional lat and lng parameters, or nil unless both are set.
func NewOrigin(lat, lng *float64) *Position {
	if lat == nil || lng == nil {
		return nil
	}
	return &Position{Lat: *lat, Lng: *lng}
}
