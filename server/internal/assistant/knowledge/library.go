// Package knowledge answers questions from embedded articles, with no language model and no network.
package knowledge

import (
	"embed"
	"fmt"
	"slices"
	"strings"
	"sync"

	"go.yaml.in/yaml/v3"

	"firnline/internal/api"
	"firnline/internal/assistant/firstaid"
)

// firstAidPath holds the articles that the daily limit never blocks, and that do not end an emergency.
const firstAidPath = "articles/12-first-aid-and-rescue.md"

var (
	defaultOptions = fitOptions{epochCount: 20, learningRate: 1}
	articleOptions = fitOptions{epochCount: 8, learningRate: 0.6, initialScale: 1}
)

//go:embed articles data examples
var files embed.FS

// vocabulary is the content of data/vocabulary.yaml.
type vocabulary struct {
	StopWords        string            `yaml:"stopWords"`
	CrisisPhrases    string            `yaml:"crisisPhrases"`
	EmergencyPhrases string            `yaml:"emergencyPhrases"`
	Synonyms         map[string]string `yaml:"synonyms"`
	WordClasses      map[string]string `yaml:"wordClasses"`
	SummitPrefixes   []string          `yaml:"summitPrefixes"`
	SummitAliases    map[string]string `yaml:"summitAliases"`
	Descriptions     map[string]string `yaml:"descriptions"`
}

// library is the parsed content of files. It is immutable.
type library struct {
	analyzer
	firstAid                   firstaid.Card
	articles, replies, intents []document
	// intentStems maps an intent to the stems of its first section of examples.
	intentStems map[string][]string
	// kindClassifier predicts a title of examples/kinds/, and intentClassifier one of intents or labelArticle.
	kindClassifier, intentClassifier classifier
	// articleClassifier predicts an article's title, and situationClassifier a situation's id.
	articleClassifier, situationClassifier classifier
	// followUpClassifier predicts labelAnswer for a question that does not continue an emergency.
	followUpClassifier classifier
}

// loadLibrary builds the library once per process.
var loadLibrary = sync.OnceValue(buildLibrary)

func buildLibrary() *library {
	l := &library{
		firstAid: must(firstaid.ReadCard()), articles: readDocuments("articles/*.md"),
		replies: readDocuments("data/replies.md"), intents: readDocuments("examples/intents.md"),
	}
	for index := range l.articles {
		for _, situation := range l.firstAid.Situations {
			l.articles[index].body = strings.ReplaceAll(l.articles[index].body, "<"+situation.ID+">", situation.FormatMarkdown())
		}
	}
	l.intentStems = map[string][]string{}
	for _, intent := range l.intents {
		l.intentStems[intent.title] = listDistinct(splitStems(joinText(findDocument(l.intents, intent.title))))
	}
	var words vocabulary
	must(&words, yaml.Unmarshal(must(files.ReadFile("data/vocabulary.yaml")), &words))
	kinds, situations, followUps := readDocuments("examples/kinds/*.md"), readDocuments("examples/situations.md"), readDocuments("examples/follow_ups.md")
	l.analyzer = newAnalyzer(words, joinText(slices.Concat(l.articles, situations)...), joinText(slices.Concat(kinds, l.intents, followUps)...)+fmt.Sprint(words))

	l.kindClassifier = fitClassifier(l.extractFeatures, defaultOptions, kinds, relabel(labelAnswer, l.articles, l.intents), relabel(labelEmergency, situations))
	l.intentClassifier = fitClassifier(l.extractFeatures, defaultOptions, l.intents, relabel(labelArticle, l.articles))
	l.articleClassifier = fitClassifier(l.extractTermsAndPrefixes, articleOptions, api.MapSlice(l.articles, addTextAsPhrasings))
	l.situationClassifier = fitClassifier(l.extractFeatures, defaultOptions, situations)
	l.followUpClassifier = fitClassifier(l.extractFeatures, defaultOptions, followUps, relabel(labelEmergency, situations),
		relabel(labelAnswer, l.articles, l.intents, []document{findDocument(kinds, labelOffTopic)}))
	return l
}

// must panics on err. The embedded content is fixed at build time, and every test reads all of it.
func must[T any](value T, err error) T {
	if err != nil {
		panic(fmt.Errorf("read assistant content: %w", err))
	}
	return value
}
