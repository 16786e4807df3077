package knowledge

import (
	"fmt"
	"io/fs"
	"strings"
)

// article is one level-1 section of a Markdown file.
type article struct {
	title string
	// phrasings are the ways in which people ask for the article. The first is shown as a prompt.
	phrasings []string
	body      string
	// followUps are the prompts of the neighboring articles in the same file.
	followUps []string
}

func (a article) formatMarkdown() string {
	return "# " + a.title + "\n\n" + a.body
}

// readArticles parses the files that match pattern. A section is a "# " title, optional "> " lines
// of phrasings separated by " | ", and a body.
func readArticles(pattern string) ([]article, error) {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, fmt.Errorf("list %s: %w", pattern, err)
	}
	var articles []article
	for _, path := range paths {
		content, err := files.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		var fileArticles []article
		for _, section := range strings.Split("\n"+string(content), "\n# ")[1:] {
			fileArticles = append(fileArticles, parseSection(section))
		}
		linkNeighbors(fileArticles)
		articles = append(articles, fileArticles...)
	}
	return articles, nil
}

func parseSection(section string) article {
	title, content, _ := strings.Cut(section, "\n")
	parsed := article{title: title}
	var body strings.Builder
	for line := range strings.Lines(content) {
		if phrasings, isQuote := strings.CutPrefix(line, "> "); isQuote {
			parsed.phrasings = append(parsed.phrasings, strings.Split(strings.TrimSpace(phrasings), " | ")...)
		} else {
			body.WriteString(line)
		}
	}
	parsed.body = strings.TrimSpace(body.String())
	return parsed
}

func linkNeighbors(articles []article) {
	for index := range articles {
		for _, neighbor := range []int{index + 1, index + 2, index - 1, index - 2} {
			isUsable := neighbor >= 0 && neighbor < len(articles) && len(articles[neighbor].phrasings) > 0
			if isUsable && len(articles[index].followUps) < followUpCount {
				articles[index].followUps = append(articles[index].followUps, articles[neighbor].phrasings[0])
			}
		}
	}
}
