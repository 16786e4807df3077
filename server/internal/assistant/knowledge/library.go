// Package knowledge answers questions from embedded articles, with no language model and no network.
package knowledge

import (
	"embed"
	"fmt"
	"io/fs"
	"maps"
	"slices"
	"sync"

	"go.yaml.in/yaml/v3"
)

//go:embed articles data examples replies rules
var files embed.FS

// library is the parsed content of files. It is immutable.
type library struct {
	analyzer   analyzer
	speller    speller
	classifier classifier
	intents    intentModel
	index      *articleIndex
	// replies holds the emergency instructions and refusals by title.
	replies map[string]article
	notes   summitNotes
}

// loadLibrary builds the library once per process.
var loadLibrary = sync.OnceValues(buildLibrary)

func buildLibrary() (*library, error) {
	result := &library{replies: map[string]article{}}
	var words vocabulary
	if err := readYAML("data/vocabulary.yaml", &words); err != nil {
		return nil, err
	}
	if err := readYAML("data/summit_notes.yaml", &result.notes); err != nil {
		return nil, err
	}
	rules, err := readRules()
	if err != nil {
		return nil, err
	}
	articles, err := readArticles("articles/*.md")
	if err != nil {
		return nil, err
	}
	replies, err := readArticles("replies/*.md")
	if err != nil {
		return nil, err
	}
	examples, err := readArticles("examples/*.md")
	if err != nil {
		return nil, err
	}
	dictionary, err := files.ReadFile("data/english_words.txt")
	if err != nil {
		return nil, fmt.Errorf("read data/english_words.txt: %w", err)
	}

	for _, reply := range replies {
		result.replies[reply.title] = reply
	}
	result.analyzer = newAnalyzer(words)
	result.speller = newSpeller(listSpellingSources(slices.Concat(articles, replies), words, rules), string(dictionary))
	result.intents = newIntentModel(examples, articles, words, result.analyzer.stopWords)
	if result.classifier, err = newClassifier(rules); err != nil {
		return nil, err
	}
	if result.index, err = newArticleIndex(articles, result.analyzer); err != nil {
		return nil, err
	}
	return result, nil
}

func readYAML(path string, target any) error {
	content, err := files.ReadFile(path)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	if err := yaml.Unmarshal(content, target); err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return nil
}

// readRules merges the files in rules/, whose set and group names share one namespace.
func readRules() (ruleFile, error) {
	paths, err := fs.Glob(files, "rules/*.yaml")
	if err != nil {
		return ruleFile{}, fmt.Errorf("list rule files: %w", err)
	}
	var merged ruleFile
	for _, path := range paths {
		if err := readYAML(path, &merged); err != nil {
			return ruleFile{}, err
		}
	}
	return merged, nil
}

func listSpellingSources(articles []article, words vocabulary, rules ruleFile) []string {
	texts := slices.AppendSeq([]string{words.StopWords, words.WeakWords}, maps.Values(words.Synonyms))
	texts = slices.AppendSeq(texts, maps.Values(words.WordClasses))
	for _, article := range articles {
		texts = append(append(texts, article.title, article.body), article.phrasings...)
	}
	for _, patterns := range rules.Sets {
		texts = append(texts, patterns...)
	}
	return texts
}
