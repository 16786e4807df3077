package knowledge

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/blevesearch/bleve/v2"
	"github.com/blevesearch/bleve/v2/analysis/analyzer/custom"
	"github.com/blevesearch/bleve/v2/analysis/tokenizer/whitespace"
	"github.com/blevesearch/bleve/v2/index/scorch"
)

const (
	candidateCount = 20
	// phrasingRepeatCount weights the title and phrasings against the body in the BM25 document.
	phrasingRepeatCount = 3
	// unknownTermWeight stands in for the inverse document frequency of a term that no article contains.
	unknownTermWeight = 2.5
	// weakTermWeight replaces it for the weak words of the vocabulary.
	weakTermWeight = 1.0
	weakTermBoost  = 0.4
	// minQuestionWeight stops a question of one weak word from being fully covered.
	minQuestionWeight = 2.0
	// singlePhrasingCredit is the coverage that a term earns when only one phrasing contains it.
	singlePhrasingCredit = 0.8
	// bodyTermCredit is the coverage that a term earns when only the body contains it.
	bodyTermCredit = 0.5
	// maxIncidentalWeight limits a term that is in no title, because a rare word is often not the subject.
	maxIncidentalWeight = 2.8
	// minSubjectWeight is the least weight of a term that is in some title.
	minSubjectWeight = 3.0

	bm25Share       = 0.12
	coverageShare   = 0.48
	similarityShare = 0.4
	wordingShare    = 0.2
)

// articleTerms holds the distinct terms of an article's parts.
type articleTerms struct {
	// phrasings starts with the title.
	phrasings [][]string
	body      []string
	// wordPairs holds the adjacent stems of each phrasing, stop words included.
	wordPairs [][]string
}

// getCredit returns how much term is the article's subject, from 0 to 1.
func (t articleTerms) getCredit(term string) float64 {
	phrasingCount := 0
	for _, phrasing := range t.phrasings {
		if slices.Contains(phrasing, term) {
			phrasingCount++
		}
	}
	switch {
	case phrasingCount > 1:
		return 1
	case phrasingCount == 1:
		return singlePhrasingCredit
	case slices.Contains(t.body, term):
		return bodyTermCredit
	default:
		return 0
	}
}

// match is an article's fit to a question. coverage and similarity are between 0 and 1.
type match struct {
	article article
	// coverage is the weighted share of the question's terms that the article contains.
	coverage float64
	// similarity is the weighted Dice coefficient of the question and the nearest phrasing.
	similarity float64
	score      float64
}

// articleIndex retrieves candidates with BM25, and reranks them by coverage, similarity and wording,
// which unlike BM25 scores are comparable between questions.
type articleIndex struct {
	engine            bleve.Index
	articles          []article
	terms             []articleTerms
	documentFrequency map[string]int
	weakTerms         []string
	titleTerms        map[string]bool
}

func newArticleIndex(articles []article, analyzer analyzer) (*articleIndex, error) {
	engine, err := openEngine()
	if err != nil {
		return nil, fmt.Errorf("open search engine: %w", err)
	}
	index := &articleIndex{engine: engine, articles: articles, documentFrequency: map[string]int{}, weakTerms: analyzer.weakTerms, titleTerms: map[string]bool{}}
	batch := engine.NewBatch()
	for articleNumber, article := range articles {
		documentTerms := analyzer.extractTerms(splitWords(article.body))
		terms := articleTerms{body: listDistinct(documentTerms)}
		for _, phrasing := range append([]string{article.title}, article.phrasings...) {
			phrasingTerms := listDistinct(analyzer.extractTerms(splitWords(phrasing)))
			terms.phrasings = append(terms.phrasings, phrasingTerms)
			terms.wordPairs = append(terms.wordPairs, listWordPairs(splitWords(phrasing)))
			documentTerms = append(documentTerms, slices.Repeat(phrasingTerms, phrasingRepeatCount)...)
		}
		for _, term := range terms.phrasings[0] {
			index.titleTerms[term] = true
		}
		index.terms = append(index.terms, terms)
		for _, term := range listDistinct(documentTerms) {
			index.documentFrequency[term]++
		}
		if err := batch.Index(strconv.Itoa(articleNumber), map[string]string{"terms": strings.Join(documentTerms, " ")}); err != nil {
			return nil, fmt.Errorf("index article %q: %w", article.title, err)
		}
	}
	if err := engine.Batch(batch); err != nil {
		return nil, fmt.Errorf("index articles: %w", err)
	}
	return index, nil
}

// openEngine returns an in-memory index of text that analyzer has already converted to terms.
func openEngine() (bleve.Index, error) {
	mapping := bleve.NewIndexMapping()
	if err := mapping.AddCustomAnalyzer("terms", map[string]any{"type": custom.Name, "tokenizer": whitespace.Name}); err != nil {
		return nil, err
	}
	mapping.DefaultAnalyzer = "terms"
	mapping.DefaultField = "terms"
	mapping.ScoringModel = "bm25"
	mapping.StoreDynamic = false
	mapping.DocValuesDynamic = false
	return bleve.NewUsing("", mapping, scorch.Name, scorch.Name, nil)
}

// searchArticles returns the articles that contain any of terms, best first. words is the question that terms came from.
func (i *articleIndex) searchArticles(ctx context.Context, terms, words []string) ([]match, error) {
	terms = listDistinct(terms)
	if len(terms) == 0 {
		return nil, nil
	}
	query := bleve.NewDisjunctionQuery()
	for _, term := range terms {
		termQuery := bleve.NewTermQuery(term)
		if slices.Contains(i.weakTerms, term) {
			termQuery.SetBoost(weakTermBoost)
		}
		query.AddQuery(termQuery)
	}
	result, err := i.engine.SearchInContext(ctx, bleve.NewSearchRequestOptions(query, candidateCount, 0, false))
	if err != nil {
		return nil, fmt.Errorf("search articles: %w", err)
	}
	wordPairs := listWordPairs(words)
	matches := make([]match, len(result.Hits))
	for rank, hit := range result.Hits {
		articleNumber, err := strconv.Atoi(hit.ID)
		if err != nil {
			return nil, fmt.Errorf("parse article number: %w", err)
		}
		coverage := i.measureCoverage(terms, i.terms[articleNumber])
		similarity := i.measureSimilarity(terms, i.terms[articleNumber])
		score := bm25Share*hit.Score/result.MaxScore + coverageShare*coverage + similarityShare*similarity + wordingShare*measureWording(wordPairs, i.terms[articleNumber])
		matches[rank] = match{article: i.articles[articleNumber], coverage: coverage, similarity: similarity, score: score}
	}
	slices.SortStableFunc(matches, func(a, b match) int { return cmp.Compare(b.score, a.score) })
	return matches, nil
}

func (i *articleIndex) measureCoverage(questionTerms []string, terms articleTerms) float64 {
	coveredWeight := 0.0
	for _, term := range questionTerms {
		coveredWeight += terms.getCredit(term) * i.getWeight(term)
	}
	return coveredWeight / max(i.sumWeights(questionTerms), minQuestionWeight)
}

func (i *articleIndex) measureSimilarity(questionTerms []string, terms articleTerms) float64 {
	best := 0.0
	for _, phrasing := range terms.phrasings {
		sharedWeight := i.sumWeights(listShared(questionTerms, phrasing))
		best = max(best, 2*sharedWeight/(i.sumWeights(questionTerms)+i.sumWeights(phrasing)))
	}
	return best
}

// measureWording returns the Dice coefficient of the word pairs of the question and the nearest phrasing.
// It separates questions that differ only in stop words, such as "when to" and "how to".
func measureWording(wordPairs []string, terms articleTerms) float64 {
	best := 0.0
	for _, phrasingPairs := range terms.wordPairs {
		best = max(best, 2*float64(len(listShared(wordPairs, phrasingPairs)))/float64(len(wordPairs)+len(phrasingPairs)))
	}
	return best
}

func (i *articleIndex) getWeight(term string) float64 {
	if slices.Contains(i.weakTerms, term) {
		return weakTermWeight
	}
	frequency := i.documentFrequency[term]
	if frequency == 0 {
		return unknownTermWeight
	}
	weight := math.Log(float64(len(i.articles)) / float64(frequency+1))
	if i.titleTerms[term] {
		return max(weight, minSubjectWeight)
	}
	return min(weight, maxIncidentalWeight)
}

func (i *articleIndex) sumWeights(terms []string) float64 {
	total := 0.0
	for _, term := range terms {
		total += i.getWeight(term)
	}
	return total
}

func (i *articleIndex) containsAll(terms []string) bool {
	return !slices.ContainsFunc(terms, func(term string) bool { return i.documentFrequency[term] == 0 })
}

// listWordPairs returns the distinct pairs of adjacent stems. The first stem is paired with the start of the text.
func listWordPairs(words []string) []string {
	pairs, previous := make([]string, len(words)), ""
	for index, stem := range stemWords(words) {
		pairs[index], previous = previous+" "+stem, stem
	}
	return listDistinct(pairs)
}

func listShared(first, second []string) []string {
	var shared []string
	for _, value := range first {
		if slices.Contains(second, value) {
			shared = append(shared, value)
		}
	}
	return shared
}

func listDistinct(terms []string) []string {
	return slices.Compact(slices.Sorted(slices.Values(terms)))
}
