package knowledge

import (
	"fmt"
	"io/fs"
	"strings"
)

// document is one level-1 section of a Markdown file: an article, a reply or a label's examples.
type document struct {
	path  string
	title string
	// phrasings are the ways in which people ask for the document. The first is shown as a prompt.
	phrasings []string
	body      string
}

func (d document) formatMarkdown() string {
	return "# " + d.title + "\n\n" + d.body
}

// readDocuments parses the files that match pattern. A section is a "# " title, optional "> " lines
// of phrasings separated by " | ", and a body.
func readDocuments(pattern string) ([]document, error) {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, fmt.Errorf("list %s: %w", pattern, err)
	}
	var documents []document
	for _, path := range paths {
		content, err := files.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		for _, section := range strings.Split("\n"+string(content), "\n# ")[1:] {
			documents = append(documents, parseSection(path, section))
		}
	}
	return documents, nil
}

func parseSection(path, section string) document {
	title, content, _ := strings.Cut(section, "\n")
	parsed := document{path: path, title: title}
	for line := range strings.Lines(content) {
		if phrasings, isQuote := strings.CutPrefix(line, "> "); isQuote {
			parsed.phrasings = append(parsed.phrasings, strings.Split(strings.TrimSpace(phrasings), " | ")...)
		} else {
			parsed.body += line
		}
	}
	parsed.body = strings.TrimSpace(parsed.body)
	return parsed
}
