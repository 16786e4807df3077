// Package knowledge answers questions from embedded articles, with no language model and no network.
package knowledge

import (
	"embed"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"

	"go.yaml.in/yaml/v3"

	"firnline/internal/api"
	"firnline/internal/assistant/firstaid"
)

//go:embed articles data examples
var files embed.FS

// vocabulary is the content of data/vocabulary.yaml.
type vocabulary struct {
	StopWords            string            `yaml:"stopWords"`
	CrisisPhrases        string            `yaml:"crisisPhrases"`
	EmergencyPhrases     string            `yaml:"emergencyPhrases"`
	Synonyms             map[string]string `yaml:"synonyms"`
	WordClasses          map[string]string `yaml:"wordClasses"`
	SummitPrefixes       []string          `yaml:"summitPrefixes"`
	AmbiguousSummitNames []string          `yaml:"ambiguousSummitNames"`
	SummitAliases        map[string]string `yaml:"summitAliases"`
	Descriptions         map[string]string `yaml:"descriptions"`
}

// library is the parsed content of files. It is immutable.
type library struct {
	analyzer
	firstAid firstaid.Card
	replies  []document
	// intents holds the examples of each intent.
	intents []document
	// kindClassifier predicts a title of examples/kinds/, and intentClassifier one of intents or labelArticle.
	kindClassifier   classifier
	intentClassifier classifier
	articles         searchIndex
	situations       searchIndex
}

// loadLibrary builds the library once per process.
var loadLibrary = sync.OnceValues(buildLibrary)

func buildLibrary() (*library, error) {
	articles, articlesErr := readDocuments("articles/*.md")
	replies, repliesErr := readDocuments("data/replies.md")
	kinds, kindsErr := readDocuments("examples/kinds/*.md")
	intents, intentsErr := readDocuments("examples/intents.md")
	situations, situationsErr := readDocuments("examples/situations.md")
	dictionary, dictionaryErr := files.ReadFile("data/english_words.txt")
	vocabularyYAML, vocabularyErr := files.ReadFile("data/vocabulary.yaml")
	card, cardErr := firstaid.ReadCard()
	var words vocabulary
	err := errors.Join(articlesErr, repliesErr, kindsErr, intentsErr, situationsErr, dictionaryErr, vocabularyErr, cardErr, yaml.Unmarshal(vocabularyYAML, &words))
	if err != nil {
		return nil, fmt.Errorf("read assistant content: %w", err)
	}

	for index := range articles {
		for _, situation := range card.Situations {
			articles[index].body = strings.ReplaceAll(articles[index].body, "<"+situation.ID+">", situation.FormatMarkdown())
		}
	}
	analyzer := newAnalyzer(words, joinText(slices.Concat(articles, situations)), joinText(slices.Concat(kinds, intents))+string(dictionary)+fmt.Sprint(words))
	return &library{
		analyzer: analyzer, firstAid: card, replies: replies, intents: intents,
		kindClassifier:   fitClassifier(analyzer, slices.Concat(kinds, relabel(articles, labelAnswer), relabel(intents, labelAnswer), relabel(situations, labelEmergency))),
		intentClassifier: fitClassifier(analyzer, slices.Concat(intents, relabel(articles, labelArticle))),
		articles:         newSearchIndex(analyzer, articles),
		situations:       newSearchIndex(analyzer, situations),
	}, nil
}

func joinText(documents []document) string {
	return strings.Join(api.MapSlice(documents, func(d document) string { return d.formatMarkdown() + " " + strings.Join(d.phrasings, " ") }), " ")
}

func relabel(documents []document, label string) []document {
	return api.MapSlice(documents, func(d document) document { return document{title: label, phrasings: d.phrasings} })
}

// findDocument returns the document with title, or a zero document.
func findDocument(documents []document, title string) document {
	if index := slices.IndexFunc(documents, func(d document) bool { return d.title == title }); index >= 0 {
		return documents[index]
	}
	return document{}
}
