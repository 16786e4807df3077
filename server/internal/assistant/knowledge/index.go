package knowledge

import (
	"cmp"
	"math"
	"slices"

	"firnline/internal/api"
)

const (
	// The exponents damp a term's count and its inverse document frequency.
	countExponent  = 0.4
	rarityExponent = 0.7
	// phrasingWeight is the weight of the nearest phrasing, where the whole document has 1.
	phrasingWeight = 0.4
)

// termVector maps a term to its TF-IDF weight. Its length is 1.
type termVector map[string]float64

// searchIndex ranks documents by the cosine similarity of a question to the whole document, and
// to its nearest phrasing.
type searchIndex struct {
	documents         []document
	documentFrequency map[string]int
	documentVectors   []termVector
	phrasingVectors   [][]termVector
}

type match struct {
	document
	score float64
}

func newSearchIndex(a analyzer, documents []document) searchIndex {
	index := searchIndex{documents: documents, documentFrequency: map[string]int{}}
	documentTerms, phrasingTerms := make([][]string, len(documents)), make([][][]string, len(documents))
	for number, source := range documents {
		documentTerms[number] = a.extractTerms(splitWords(source.body))
		for _, phrasing := range append([]string{source.title}, source.phrasings...) {
			terms := a.extractTerms(splitWords(phrasing))
			phrasingTerms[number] = append(phrasingTerms[number], terms)
			documentTerms[number] = append(documentTerms[number], terms...)
		}
		for _, term := range listDistinct(documentTerms[number]) {
			index.documentFrequency[term]++
		}
	}
	index.documentVectors = api.MapSlice(documentTerms, index.buildVector)
	for _, terms := range phrasingTerms {
		index.phrasingVectors = append(index.phrasingVectors, api.MapSlice(terms, index.buildVector))
	}
	return index
}

func (i searchIndex) buildVector(terms []string) termVector {
	vector, squaredLength := termVector{}, 0.0
	for _, term := range terms {
		vector[term]++
	}
	for term, count := range vector {
		vector[term] = math.Pow(count, countExponent) * math.Pow(math.Log(1+float64(len(i.documents))/float64(1+i.documentFrequency[term])), rarityExponent)
		squaredLength += vector[term] * vector[term]
	}
	for term := range vector {
		vector[term] /= math.Sqrt(squaredLength)
	}
	return vector
}

// rankDocuments returns every document, the best match for terms first.
func (i searchIndex) rankDocuments(terms []string) []match {
	question := i.buildVector(terms)
	measureCosine := func(vector termVector) (cosine float64) {
		for term, weight := range question {
			cosine += weight * vector[term]
		}
		return cosine
	}
	matches := make([]match, len(i.documents))
	for number, source := range i.documents {
		phrasingCosine := slices.Max(api.MapSlice(i.phrasingVectors[number], measureCosine))
		matches[number] = match{source, measureCosine(i.documentVectors[number]) + phrasingWeight*phrasingCosine}
	}
	sortMatches(matches)
	return matches
}

func sortMatches(matches []match) {
	slices.SortStableFunc(matches, func(a, b match) int { return cmp.Compare(b.score, a.score) })
}
