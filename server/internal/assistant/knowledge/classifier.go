package knowledge

import (
	"math"
	"math/rand/v2"
	"slices"
)

const (
	epochCount   = 20
	learningRate = 1.0
	// dropoutRate is the share of features that each training step omits, so that no single word decides.
	dropoutRate = 0.3
)

// classifier is a multinomial logistic regression.
type classifier struct {
	labels []string
	// weights maps a feature to one weight per label.
	weights map[string][]float64
}

// fitClassifier learns to predict the title of examples from their phrasings, by stochastic
// gradient descent. The seed is fixed, so every process fits the same weights.
func fitClassifier(a analyzer, examples []document) classifier {
	c := classifier{weights: map[string][]float64{}}
	var featureLists [][]string
	var exampleLabels []string
	counts := map[string]float64{}
	for _, example := range examples {
		counts[example.title] += float64(len(example.phrasings))
		for _, phrasing := range example.phrasings {
			featureLists, exampleLabels = append(featureLists, a.extractFeatures(splitWords(phrasing))), append(exampleLabels, example.title)
		}
	}
	c.labels = listDistinct(exampleLabels)
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // The sequence must be reproducible.
	for epoch := range epochCount {
		rate := learningRate * float64(epochCount-epoch) / epochCount
		for _, exampleIndex := range random.Perm(len(featureLists)) {
			features := slices.DeleteFunc(slices.Clone(featureLists[exampleIndex]), func(string) bool { return random.Float64() < dropoutRate })
			label := exampleLabels[exampleIndex]
			gradient := c.computeProbabilities(features)
			gradient[slices.Index(c.labels, label)]--
			// A label with fewer examples takes larger steps.
			step := rate * math.Sqrt(float64(len(featureLists))/counts[label]/float64(len(c.labels)*len(features)))
			for _, feature := range features {
				if c.weights[feature] == nil {
					c.weights[feature] = make([]float64, len(c.labels))
				}
				weights := c.weights[feature]
				for index := range weights {
					weights[index] -= step * gradient[index]
				}
			}
		}
	}
	return c
}

// predictLabels returns the likeliest label, and the probability of each.
func (c classifier) predictLabels(features []string) (string, map[string]float64) {
	values, probabilities := c.computeProbabilities(features), map[string]float64{}
	for index, label := range c.labels {
		probabilities[label] = values[index]
	}
	return c.labels[slices.Index(values, slices.Max(values))], probabilities
}

// computeProbabilities returns the softmax of the summed weights, normalized so that length adds no certainty.
func (c classifier) computeProbabilities(features []string) []float64 {
	scores := make([]float64, len(c.labels))
	for _, feature := range features {
		for index, weight := range c.weights[feature] {
			scores[index] += weight / math.Sqrt(float64(len(features)))
		}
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
