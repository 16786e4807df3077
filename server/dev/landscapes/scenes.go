package main

// lighting is a time of day. Colors are linear RGB.
type lighting struct {
	sunDirection vector
	sunColor     vector
	ambient      vector
	zenith       vector
	horizon      vector
	cloudColor   vector
	// hazeDensity is per kilometer.
	hazeDensity float64
}

var (
	morning = lighting{
		sunDirection: vector{-0.93, 0.34, 0.02}, sunColor: vector{2.6, 2.3, 1.9}, ambient: vector{0.2, 0.33, 0.6},
		zenith: vector{0.03, 0.14, 0.55}, horizon: vector{0.6, 0.85, 1.25}, cloudColor: vector{2.2, 2.2, 2.2}, hazeDensity: 0.016,
	}
	afternoon = lighting{
		sunDirection: vector{0.92, 0.38, 0}, sunColor: vector{2.6, 2.3, 1.8}, ambient: vector{0.22, 0.34, 0.55},
		zenith: vector{0.06, 0.24, 0.7}, horizon: vector{0.75, 1, 1.25}, cloudColor: vector{2.3, 2.2, 2.1}, hazeDensity: 0.018,
	}
	sunrise = lighting{
		sunDirection: vector{0.88, 0.13, -0.35}, sunColor: vector{4.2, 1.75, 0.6}, ambient: vector{0.14, 0.19, 0.38},
		zenith: vector{0.05, 0.12, 0.34}, horizon: vector{1.35, 0.75, 0.48}, cloudColor: vector{1.9, 0.95, 0.6}, hazeDensity: 0.011,
	}
	alpenglow = lighting{
		sunDirection: vector{-0.7, 0.07, -0.65}, sunColor: vector{3.2, 0.85, 0.55}, ambient: vector{0.12, 0.15, 0.34},
		zenith: vector{0.04, 0.06, 0.22}, horizon: vector{0.72, 0.4, 0.56}, cloudColor: vector{1.2, 0.5, 0.55}, hazeDensity: 0.012,
	}
	sunset = lighting{
		sunDirection: vector{-0.3, 0.17, 0.93}, sunColor: vector{3.4, 1.6, 0.5}, ambient: vector{0.14, 0.15, 0.26},
		zenith: vector{0.1, 0.17, 0.36}, horizon: vector{1.5, 0.72, 0.3}, cloudColor: vector{1.5, 0.7, 0.4}, hazeDensity: 0.026,
	}
	overcast = lighting{
		sunDirection: vector{-0.7, 0.5, -0.2}, sunColor: vector{1.3, 1.25, 1.15}, ambient: vector{0.3, 0.36, 0.45},
		zenith: vector{0.1, 0.13, 0.19}, horizon: vector{0.55, 0.62, 0.72}, cloudColor: vector{0.7, 0.74, 0.8}, hazeDensity: 0.03,
	}
)

// scene is one photo. Heights are in kilometers above the valley floor.
type scene struct {
	lighting
	// seed selects the part of the noise that forms the terrain.
	seed         float64
	cameraHeight float64
	// relief scales the ranges, and peakHeight the summit that stands peakOffset right of center.
	relief     float64
	peakHeight float64
	peakOffset float64
	snowLine   float64
	treeLine   float64
	// fogHeight is the top of a cloud layer that fills the valleys, or 0 for none.
	fogHeight float64
	// cloudCover runs from 0 for a clear sky to 1.
	cloudCover float64
}

var scenes = map[string]scene{
	"glacier-morning":  {lighting: morning, seed: 1, cameraHeight: 1.7, relief: 0.9, peakHeight: 2.2, peakOffset: 0.4, snowLine: 0.5, cloudCover: 0.25},
	"summit-sunrise":   {lighting: sunrise, seed: 2, cameraHeight: 1.9, relief: 0.9, peakHeight: 2.4, peakOffset: -0.3, snowLine: 0.8, cloudCover: 0.35},
	"cloud-sea":        {lighting: afternoon, seed: 3, cameraHeight: 2.2, relief: 1.1, peakHeight: 2.7, peakOffset: 0.9, snowLine: 1.3, fogHeight: 1.5, cloudCover: 0.1},
	"green-valley":     {lighting: afternoon, seed: 4, cameraHeight: 1.1, relief: 0.7, peakHeight: 1.6, peakOffset: -0.8, snowLine: 2.3, treeLine: 1, cloudCover: 0.5},
	"alpenglow":        {lighting: alpenglow, seed: 5, cameraHeight: 1.6, relief: 0.8, peakHeight: 2.5, snowLine: 1, treeLine: 0.4, cloudCover: 0.3},
	"sunset-ridges":    {lighting: sunset, seed: 6, cameraHeight: 2.1, relief: 1.1, peakHeight: 0.9, peakOffset: 1.6, snowLine: 3, treeLine: 0.8, fogHeight: 0.7, cloudCover: 0.4},
	"storm-front":      {lighting: overcast, seed: 7, cameraHeight: 1.7, relief: 1, peakHeight: 2, peakOffset: 0.7, snowLine: 1.5, fogHeight: 0.95, cloudCover: 0.8},
	"rock-tower":       {lighting: afternoon, seed: 8, cameraHeight: 1.5, relief: 0.8, peakHeight: 2.8, peakOffset: -0.2, snowLine: 2.7, treeLine: 0.7, cloudCover: 0.35},
	"winter-range":     {lighting: morning, seed: 9, cameraHeight: 1.7, relief: 0.8, peakHeight: 2.4, peakOffset: -1.2, snowLine: -0.4},
	"dawn-inversion":   {lighting: sunrise, seed: 10, cameraHeight: 2.1, relief: 1, peakHeight: 2.8, peakOffset: 1, snowLine: 1, fogHeight: 1.4, cloudCover: 0.2},
	"foothills":        {lighting: morning, seed: 11, cameraHeight: 1, relief: 0.5, peakHeight: 0.9, peakOffset: 0.8, snowLine: 3, treeLine: 1.1, fogHeight: 0.35, cloudCover: 0.45},
	"north-face":       {lighting: morning, seed: 12, cameraHeight: 1.3, relief: 0.8, peakHeight: 2.9, peakOffset: 0.5, snowLine: 1.6, treeLine: 0.7, cloudCover: 0.4},
	"hut-evening":      {lighting: alpenglow, seed: 13, cameraHeight: 2, relief: 1, peakHeight: 2.4, peakOffset: -0.9, snowLine: 0.9, fogHeight: 1.1, cloudCover: 0.45},
	"snow-dome":        {lighting: afternoon, seed: 14, cameraHeight: 1.4, relief: 0.6, peakHeight: 1.9, peakOffset: -0.4, snowLine: 0.1, cloudCover: 0.3},
	"pasture-daybreak": {lighting: sunrise, seed: 15, cameraHeight: 1.2, relief: 0.65, peakHeight: 1.5, peakOffset: 0.5, snowLine: 2.2, treeLine: 1, fogHeight: 0.5, cloudCover: 0.5},
	"last-light":       {lighting: sunset, seed: 16, cameraHeight: 2.2, relief: 1.1, peakHeight: 1.8, peakOffset: 1.1, snowLine: 1, fogHeight: 1.2, cloudCover: 0.3},
}
