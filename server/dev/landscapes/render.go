package main

import (
	"image"
	"image/color"
	"math"
)

const (
	// focalLength is in image widths, and horizonRow in image heights from the top.
	focalLength = 1.25
	horizonRow  = 0.47
	// Distances are in kilometers.
	nearDistance = 0.6
	farDistance  = 60
	peakDistance = 8
	peakRadius   = 3.3
	// distanceGrowth is the ratio between two steps along a column.
	distanceGrowth = 1.003

	shadowOctaveCount  = 5
	outlineOctaveCount = 9
	surfaceOctaveCount = 11
)

var (
	snowColor   = vector{0.86, 0.88, 0.92}
	darkRock    = vector{0.045, 0.042, 0.045}
	lightRock   = vector{0.19, 0.165, 0.145}
	meadowColor = vector{0.09, 0.115, 0.03}
	forestColor = vector{0.012, 0.036, 0.014}
)

// render draws each column from near to far, filling only the rows that nearer terrain left open.
func (s scene) render(width, height int) image.Image {
	frame := image.NewRGBA(image.Rect(0, 0, width, height))
	focalPixels, horizon := focalLength*float64(width), horizonRow*float64(height)
	for column := range width {
		getRay := func(row int) vector {
			return vector{(float64(column) - float64(width)/2) / focalPixels, (horizon - float64(row)) / focalPixels, 1}
		}
		row := height - 1
		previousRow := float64(height)
		for distance := nearDistance; distance < farDistance && row >= 0; distance *= distanceGrowth {
			elevation := s.getHeight(getRay(row).x*distance, distance, outlineOctaveCount)
			terrainRow := horizon - (elevation-s.cameraHeight)/distance*focalPixels
			for ; row >= 0 && float64(row) >= terrainRow; row-- {
				fraction := (float64(row) - terrainRow) / max(previousRow-terrainRow, 1)
				hitDistance := distance * (1 - fraction*(distanceGrowth-1))
				frame.SetRGBA(column, row, toDisplayColor(s.shadeTerrain(getRay(row), hitDistance)))
			}
			previousRow = terrainRow
		}
		for ; row >= 0; row-- {
			frame.SetRGBA(column, row, toDisplayColor(s.shadeSky(getRay(row).normalize())))
		}
	}
	return frame
}

func (s scene) getHeight(x, z float64, octaveCount int) float64 {
	ranges := sampleRidgedNoise(x*0.2+s.seed*17.3, z*0.2+s.seed*7.9, octaveCount)
	// Three faces, rounded off, make the summit a pyramid.
	dx, dz := x-s.peakOffset, z-peakDistance
	radius := math.Sqrt(dx*dx+dz*dz) * (1 + 0.16*math.Cos(3*math.Atan2(dx, dz)+s.seed))
	peak := max(1-radius/peakRadius, 0)
	// The ranges sink towards the camera, so that they never block the view.
	clearance := 0.55 + 0.45*smoothStep(1, 7, z)
	return s.relief*ranges*clearance*(1-0.35*peak) + s.peakHeight*peak*(0.45+0.45*peak)
}

func (s scene) shadeTerrain(ray vector, distance float64) vector {
	point := vector{ray.x * distance, s.cameraHeight + ray.y*distance, distance}
	step := 0.0007 * distance
	elevation := s.getHeight(point.x, point.z, surfaceOctaveCount)
	normal := vector{
		elevation - s.getHeight(point.x+step, point.z, surfaceOctaveCount),
		step,
		elevation - s.getHeight(point.x, point.z+step, surfaceOctaveCount),
	}.normalize()

	light := s.ambient.scale(0.55 + 0.45*normal.y)
	if exposure := normal.dot(s.sunDirection); exposure > 0 {
		light = light.add(s.sunColor.scale(exposure * s.getSunVisibility(point)))
	}
	surface := s.applyFog(s.getSurfaceColor(point, normal).multiply(light), point)
	haze := 1 - math.Exp(-s.hazeDensity*distance*(0.6+distance/25))
	hazeColor := s.ambient.blend(s.getSkyColor(vector{ray.x, 0, 1}.normalize()), smoothStep(-10, 45, distance))
	return surface.blend(hazeColor, haze)
}

// getSunVisibility returns 0 in the shadow of other terrain and 1 in full sun.
func (s scene) getSunVisibility(point vector) float64 {
	point.y = s.getHeight(point.x, point.z, shadowOctaveCount) + 0.015
	visibility := 1.0
	for distance := 0.06; distance < 7 && visibility > 0; distance *= 1.4 {
		sample := point.add(s.sunDirection.scale(distance))
		gap := sample.y - s.getHeight(sample.x, sample.z, shadowOctaveCount)
		visibility = min(visibility, smoothStep(-0.03, 0.04, gap/distance))
	}
	return visibility
}

func (s scene) getSurfaceColor(point, normal vector) vector {
	patches := sampleFractalNoise(point.x*2.5, point.z*2.5, 6)
	grain := sampleFractalNoise(point.x*30, point.z*30+point.y*25, 3)
	strata := sampleFractalNoise(point.x*0.8+point.z, point.y*14+patches*2, 3)
	surface := darkRock.blend(lightRock, smoothStep(-0.8, 0.8, strata+0.5*grain))

	if s.treeLine > 0 {
		forestShare := smoothStep(0.1, -0.1, point.y-0.75*s.treeLine+0.8*patches+0.3*grain)
		vegetation := meadowColor.blend(forestColor, forestShare).scale(1 + 0.6*grain)
		cover := smoothStep(0.55, -0.1, point.y-1.3*s.treeLine+0.4*patches) * smoothStep(0.42, 0.62, normal.y)
		surface = surface.blend(vegetation, cover)
	}
	// Higher up, snow holds on steeper slopes.
	snowDepth := point.y - s.snowLine + 0.45*patches
	minFlatness := 1.05 - 0.52*smoothStep(-0.4, 0.7, snowDepth)
	return surface.blend(snowColor, smoothStep(minFlatness-0.04, minFlatness+0.05, normal.y))
}

// applyFog covers surface where the ray from the camera enters the cloud layer before point.
func (s scene) applyFog(surface, point vector) vector {
	if s.fogHeight == 0 || point.y >= s.cameraHeight {
		return surface
	}
	entry := point.scale(min((s.cameraHeight-s.fogHeight)/(s.cameraHeight-point.y), 1))
	billows := sampleFractalNoise(entry.x*1.6, entry.z*0.9, 6)
	sunwardBillows := sampleFractalNoise((entry.x+0.08*s.sunDirection.x)*1.6, (entry.z+0.1)*0.9, 6)
	fogColor := s.ambient.scale(1.5).blend(s.cloudColor, smoothStep(-0.3, 0.3, billows-sunwardBillows+0.2*billows)*0.7+0.1)
	return surface.blend(fogColor, smoothStep(-0.08, 0.22, s.fogHeight+0.25*billows-point.y))
}

func (s scene) getSkyColor(ray vector) vector {
	sunAlignment := max(ray.dot(s.sunDirection.normalize()), 0)
	glow := 0.3*math.Pow(sunAlignment, 30) + 2*math.Pow(sunAlignment, 900)
	return s.zenith.blend(s.horizon, math.Exp(-6.5*max(ray.y, 0))).add(s.sunColor.scale(glow))
}

func (s scene) shadeSky(ray vector) vector {
	distance := 1 / (max(ray.y, 0) + 0.09)
	x, z := ray.x*distance*1.1+s.seed*5, ray.z*distance*0.9
	thickness := sampleFractalNoise(x+0.4*sampleNoise(x*2, z*2), z, 7) + s.cloudCover - 0.45
	cloud := s.cloudColor.blend(s.ambient.scale(1.6), 0.75*smoothStep(0.15, 0.8, thickness))
	return s.getSkyColor(ray).blend(cloud, 0.85*smoothStep(0, 0.5, thickness)*smoothStep(0, 0.08, ray.y))
}

// toDisplayColor compresses the highlights and applies display gamma.
func toDisplayColor(linear vector) color.RGBA {
	encode := func(value float64) uint8 {
		return uint8(255 * math.Pow(1-math.Exp(-1.25*max(value, 0)), 1/1.9))
	}
	return color.RGBA{R: encode(linear.x), G: encode(linear.y), B: encode(linear.z), A: 255}
}
