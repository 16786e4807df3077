package knowledge

import (
	"cmp"
	"maps"
	"math"
	"math/rand/v2"
	"slices"

	"firnline/internal/api"
)

// dropoutRate is the share of features that each training step omits, so that no single word decides.
const dropoutRate = 0.3

type fitOptions struct {
	epochCount   int
	learningRate float64
	// initialScale multiplies the TF-IDF weights from which the fit starts. With few examples per
	// label, a start from zero makes the result depend on the order of the examples.
	initialScale float64
}

// classifier is a multinomial logistic regression.
type classifier struct {
	extractFeatures func(words []string) []string
	labels          []string
	// weights maps a feature to one weight per label.
	weights map[string][]float64
}

// sample is one training example, with the weights of each of its features.
type sample struct {
	labelIndex int
	rows       [][]float64
}

// fitClassifier learns to predict the title of examples from their phrasings, by stochastic
// gradient descent. The seed is fixed, so every process fits the same weights.
func fitClassifier(extractFeatures func([]string) []string, options fitOptions, examples ...[]document) classifier {
	documents := slices.Concat(examples...)
	c := classifier{extractFeatures, listDistinct(api.MapSlice(documents, func(d document) string { return d.title })), map[string][]float64{}}
	var samples []sample
	sampleCounts := make([]float64, len(c.labels))
	for _, source := range documents {
		for _, phrasing := range source.phrasings {
			added := sample{labelIndex: slices.Index(c.labels, source.title)}
			for _, feature := range extractFeatures(splitWords(phrasing)) {
				if c.weights[feature] == nil {
					c.weights[feature] = make([]float64, len(c.labels))
				}
				c.weights[feature][added.labelIndex]++
				added.rows = append(added.rows, c.weights[feature])
			}
			samples = append(samples, added)
			sampleCounts[added.labelIndex]++
		}
	}
	for _, counts := range c.weights {
		convertToTFIDF(counts, options.initialScale)
	}
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // The sequence must be reproducible.
	var rows [][]float64
	for epoch := range options.epochCount {
		rate := options.learningRate * (1 - float64(epoch)/float64(options.epochCount))
		for _, sampleIndex := range random.Perm(len(samples)) {
			labelIndex := samples[sampleIndex].labelIndex
			rows = slices.DeleteFunc(append(rows[:0], samples[sampleIndex].rows...), func([]float64) bool { return random.Float64() < dropoutRate })
			gradient := c.computeSoftmax(rows)
			gradient[labelIndex]--
			// A label with fewer samples takes larger steps.
			step := rate * math.Sqrt(float64(len(samples))/sampleCounts[labelIndex]/float64(len(c.labels)*len(rows)))
			for _, row := range rows {
				addScaled(row, gradient, -step)
			}
		}
	}
	return c
}

// convertToTFIDF replaces one feature's count per label with its TF-IDF weight, times scale.
func convertToTFIDF(counts []float64, scale float64) {
	labelCount := 0.0
	for _, count := range counts {
		labelCount += min(count, 1)
	}
	for index, count := range counts {
		counts[index] = scale * math.Log1p(count) * math.Log(float64(len(counts))/labelCount)
	}
}

// predictLabels returns the probability of each label.
func (c classifier) predictLabels(words []string) map[string]float64 {
	rows := api.MapSlice(c.extractFeatures(words), func(feature string) []float64 { return c.weights[feature] })
	probabilities := map[string]float64{}
	for index, probability := range c.computeSoftmax(rows) {
		probabilities[c.labels[index]] = probability
	}
	return probabilities
}

// computeSoftmax normalizes the sum of rows by their count, so that length adds no certainty.
func (c classifier) computeSoftmax(rows [][]float64) []float64 {
	scores := make([]float64, len(c.labels))
	for _, row := range rows {
		addScaled(scores, row, 1/math.Sqrt(float64(len(rows))))
	}
	maxScore, total := slices.Max(scores), 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score - maxScore)
		total += scores[index]
	}
	for index := range scores {
		scores[index] /= total
	}
	return scores
}

func addScaled(target, values []float64, factor float64) {
	for index, value := range values {
		target[index] += factor * value
	}
}

// rankLabels returns the keys of probabilities, the likeliest first.
func rankLabels(probabilities map[string]float64) []string {
	return slices.SortedFunc(maps.Keys(probabilities), func(a, b string) int {
		return cmp.Or(cmp.Compare(probabilities[b], probabilities[a]), cmp.Compare(a, b))
	})
}
