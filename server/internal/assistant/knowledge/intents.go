package knowledge

import (
	"math"
	"math/rand/v2"
	"slices"
)

// intent is the title of a section in examples/.
type intent string

const (
	intentAnswer    intent = "answer"
	intentEmergency intent = "emergency"
	intentDangerous intent = "dangerous"
	intentOffTopic  intent = "off_topic"
	intentSelfHarm  intent = "self_harm"
)

var intents = [...]intent{intentAnswer, intentEmergency, intentDangerous, intentOffTopic, intentSelfHarm}

const (
	epochCount   = 20
	learningRate = 0.5
	// dropoutRate is the share of features that each training step omits, so that no single word decides.
	dropoutRate = 0.3
	// An article's phrasing is an example of intentAnswer. One below minSentenceWordCount words has shortPhrasingWeight.
	minSentenceWordCount = 9
	shortPhrasingWeight  = 0.15
)

// exampleWeights compensates for the intents that have fewer examples.
var exampleWeights = map[intent]float64{intentAnswer: 1, intentEmergency: 1.5, intentDangerous: 2, intentOffTopic: 1, intentSelfHarm: 2}

// intentVector holds one value for each element of intents.
type intentVector [len(intents)]float64

type trainingExample struct {
	features []string
	intent   intent
	weight   float64
}

// intentModel is a multinomial logistic regression over words, word pairs and word classes.
// It recognizes indirect wording that no rule lists.
type intentModel struct {
	// wordClasses maps a stem to its class in the vocabulary.
	wordClasses map[string]string
	// articleStems holds the stems of the articles' titles and bodies.
	articleStems map[string]bool
	stopWords    map[string]bool
	weights      map[string]intentVector
}

func newIntentModel(examples, articles []article, words vocabulary, stopWords map[string]bool) intentModel {
	model := intentModel{wordClasses: map[string]string{}, articleStems: map[string]bool{}, stopWords: stopWords, weights: map[string]intentVector{}}
	for class, members := range words.WordClasses {
		for _, stem := range stemWords(splitWords(members)) {
			model.wordClasses[stem] = class
		}
	}
	for _, source := range articles {
		for _, stem := range stemWords(splitWords(source.formatMarkdown())) {
			model.articleStems[stem] = true
		}
	}

	var trainingSet []trainingExample
	for _, section := range examples {
		for _, text := range section.phrasings {
			label := intent(section.title)
			trainingSet = append(trainingSet, trainingExample{model.extractFeatures(splitWords(text)), label, exampleWeights[label]})
		}
	}
	for _, source := range articles {
		for _, text := range source.phrasings {
			phrasingWords, weight := splitWords(text), shortPhrasingWeight
			if len(phrasingWords) >= minSentenceWordCount {
				weight = exampleWeights[intentAnswer]
			}
			trainingSet = append(trainingSet, trainingExample{model.extractFeatures(phrasingWords), intentAnswer, weight})
		}
	}
	model.fitWeights(trainingSet)
	return model
}

// fitWeights runs stochastic gradient descent. The seed is fixed, so every process fits the same weights.
func (m intentModel) fitWeights(trainingSet []trainingExample) {
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // The sequence must be reproducible.
	for range epochCount {
		for _, exampleIndex := range random.Perm(len(trainingSet)) {
			example := trainingSet[exampleIndex]
			features := slices.DeleteFunc(slices.Clone(example.features), func(string) bool { return random.Float64() < dropoutRate })
			gradient := m.computeProbabilities(features)
			gradient[slices.Index(intents[:], example.intent)]--
			for _, feature := range features {
				weights := m.weights[feature]
				for index := range weights {
					weights[index] -= learningRate * example.weight * gradient[index] / math.Sqrt(float64(len(features)))
				}
				m.weights[feature] = weights
			}
		}
	}
}

// predictIntents returns the probability of each intent.
func (m intentModel) predictIntents(words []string) map[intent]float64 {
	probabilities := map[intent]float64{}
	for index, probability := range m.computeProbabilities(m.extractFeatures(words)) {
		probabilities[intents[index]] = probability
	}
	return probabilities
}

// computeProbabilities returns the softmax of the summed weights of features, normalized so that length adds no certainty.
func (m intentModel) computeProbabilities(features []string) intentVector {
	var scores intentVector
	for _, feature := range features {
		for index, weight := range m.weights[feature] {
			scores[index] += weight / math.Sqrt(float64(len(features)))
		}
	}
	maxScore, total := slices.Max(scores[:]), 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score - maxScore)
		total += scores[index]
	}
	for index := range scores {
		scores[index] /= total
	}
	return scores
}

// extractFeatures returns each stem and class, each adjacent pair of them, and each pair of classes at any distance.
func (m intentModel) extractFeatures(words []string) []string {
	features := []string{"<bias>"}
	previousStem, previousClass := "<start>", "<start>"
	var classes []string
	for _, word := range words {
		stem := stemWord(word)
		class := m.getWordClass(word, stem)
		features = append(features, stem, class, previousStem+" "+stem, previousClass+" "+class)
		if class != stem {
			classes = append(classes, class)
		}
		previousStem, previousClass = stem, class
	}
	classes = listDistinct(classes)
	for index, class := range classes {
		for _, otherClass := range classes[index+1:] {
			features = append(features, class+"&"+otherClass)
		}
	}
	return listDistinct(features)
}

// getWordClass returns stem itself for a stop word that has no class.
func (m intentModel) getWordClass(word, stem string) string {
	switch {
	case m.wordClasses[stem] != "":
		return "<" + m.wordClasses[stem] + ">"
	case numberPattern.MatchString(word):
		return "<number>"
	case m.stopWords[word]:
		return stem
	case m.articleStems[stem]:
		return "<known>"
	default:
		return "<unknown>"
	}
}
