package main

import "math"

// vector is a position in kilometers (x right, y up, z away) or a linear RGB color.
type vector struct{ x, y, z float64 }

func (v vector) add(other vector) vector {
	return vector{v.x + other.x, v.y + other.y, v.z + other.z}
}

func (v vector) multiply(other vector) vector {
	return vector{v.x * other.x, v.y * other.y, v.z * other.z}
}

func (v vector) scale(factor float64) vector {
	return vector{v.x * factor, v.y * factor, v.z * factor}
}

func (v vector) dot(other vector) float64 {
	return v.x*other.x + v.y*other.y + v.z*other.z
}

func (v vector) normalize() vector {
	return v.scale(1 / math.Sqrt(v.dot(v)))
}

func (v vector) blend(other vector, fraction float64) vector {
	return v.scale(1 - fraction).add(other.scale(fraction))
}

// smoothStep rises from 0 at low to 1 at high.
func smoothStep(low, high, value float64) float64 {
	fraction := min(max((value-low)/(high-low), 0), 1)
	return fraction * fraction * (3 - 2*fraction)
}

// getGradientContribution returns the slope of lattice point (column, row) along the offset (dx, dz).
func getGradientContribution(column, row int32, dx, dz float64) float64 {
	hash := uint32(column)*374761393 + uint32(row)*668265263
	hash = (hash ^ hash>>13) * 1274126177
	hash ^= hash >> 16
	return (float64(hash&0xFFFF)/32768-1)*dx + (float64(hash>>16)/32768-1)*dz
}

// sampleNoise returns gradient noise, roughly from -0.6 to 0.6.
func sampleNoise(x, z float64) float64 {
	left, near := math.Floor(x), math.Floor(z)
	column, row := int32(left), int32(near)
	dx, dz := x-left, z-near
	weightX, weightZ := dx*dx*(3-2*dx), dz*dz*(3-2*dz)
	nearValue := getGradientContribution(column, row, dx, dz)*(1-weightX) + getGradientContribution(column+1, row, dx-1, dz)*weightX
	farValue := getGradientContribution(column, row+1, dx, dz-1)*(1-weightX) + getGradientContribution(column+1, row+1, dx-1, dz-1)*weightX
	return nearValue*(1-weightZ) + farValue*weightZ
}

// stepOctave doubles the frequency and rotates, which hides the lattice.
func stepOctave(x, z float64) (float64, float64) {
	return 1.6*x - 1.2*z + 3.1, 1.2*x + 1.6*z + 1.7
}

// sampleFractalNoise sums octaves of noise, roughly from -1 to 1.
func sampleFractalNoise(x, z float64, octaveCount int) float64 {
	sum, amplitude := 0.0, 1.0
	for range octaveCount {
		sum += amplitude * sampleNoise(x, z)
		amplitude *= 0.56
		x, z = stepOctave(x, z)
	}
	return sum
}

// sampleRidgedNoise returns crests with smooth valleys between them, roughly from 0 to 2.
func sampleRidgedNoise(x, z float64, octaveCount int) float64 {
	sum, amplitude, weight := 0.0, 1.0, 1.0
	for range octaveCount {
		ridge := max(1-1.7*math.Abs(sampleNoise(x, z)), 0)
		ridge *= ridge * weight
		sum += amplitude * ridge
		weight = min(0.3+1.2*ridge, 1)
		amplitude *= 0.5
		x, z = stepOctave(x, z)
	}
	return sum
}
