package knowledge

import (
	"io/fs"
	"slices"
	"strings"

	"firnline/internal/api"
)

// document is one level-1 section of a Markdown file: an article, a reply or a label's examples.
type document struct {
	path  string
	title string
	// phrasings are the ways in which people ask for the document. The first is shown as a prompt.
	phrasings []string
	body      string
	// relatedTitles are the articles whose prompts are offered as follow-ups.
	relatedTitles []string
}

func (d document) formatMarkdown() string {
	return "# " + d.title + "\n\n" + d.body
}

// readDocuments parses the embedded files that match pattern. A section is a "# " title, optional
// "> " lines of phrasings separated by " | ", a body, and an optional "Related: " line of titles.
func readDocuments(pattern string) []document {
	var documents []document
	for _, path := range must(fs.Glob(files, pattern)) {
		for _, section := range strings.Split("\n"+string(must(files.ReadFile(path))), "\n# ")[1:] {
			title, content, _ := strings.Cut(section, "\n")
			parsed := document{path: path, title: title}
			for line := range strings.Lines(content) {
				if phrasings, isQuote := strings.CutPrefix(line, "> "); isQuote {
					parsed.phrasings = append(parsed.phrasings, strings.Split(strings.TrimSpace(phrasings), " | ")...)
				} else if titles, isRelated := strings.CutPrefix(line, "Related: "); isRelated {
					parsed.relatedTitles = strings.Split(strings.TrimSpace(titles), " | ")
				} else {
					parsed.body += line
				}
			}
			parsed.body = strings.TrimSpace(parsed.body)
			documents = append(documents, parsed)
		}
	}
	return documents
}

// findDocument returns the document with title, or a zero document.
func findDocument(documents []document, title string) document {
	if index := slices.IndexFunc(documents, func(d document) bool { return d.title == title }); index >= 0 {
		return documents[index]
	}
	return document{}
}

func joinText(documents ...document) string {
	return strings.Join(api.MapSlice(documents, func(d document) string { return d.formatMarkdown() + " " + strings.Join(d.phrasings, " ") }), " ")
}

func relabel(label string, documents ...[]document) []document {
	return api.MapSlice(slices.Concat(documents...), func(d document) document { return document{title: label, phrasings: d.phrasings} })
}

// addTextAsPhrasings makes the title and each sentence of article an example of it. The title and the prompt count twice.
func addTextAsPhrasings(article document) document {
	sentences := strings.FieldsFunc(article.body, func(character rune) bool { return character == '.' || character == '\n' })
	return document{title: article.title, phrasings: slices.Concat(article.phrasings, sentences, []string{article.title, article.title, article.phrasings[0]})}
}
