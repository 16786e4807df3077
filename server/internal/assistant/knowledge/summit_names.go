package knowledge

import (
	"context"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"firnline/internal/summits"
)

const maxNameWordCount = 4

// wordSpan is a half-open range of word indexes.
type wordSpan struct {
	start, end int
}

// findNamedSummit returns the summit with the longest name in words, or nil, and the words outside that name.
func (r *Responder) findNamedSummit(ctx context.Context, viewerID uuid.UUID, library *library, words []string) (*summits.Summit, []string, error) {
	spans := library.listNameCandidates(words)
	if len(spans) == 0 {
		return nil, words, nil
	}
	found, err := r.catalog.FindSummits(ctx, viewerID, slices.Collect(maps.Keys(spans)))
	if err != nil || len(found) == 0 {
		return nil, words, err
	}
	summit := slices.MaxFunc(found, func(a, b summits.Summit) int {
		spanA, spanB := spans[a.SearchName], spans[b.SearchName]
		return (spanA.end - spanA.start) - (spanB.end - spanB.start)
	})
	span := spans[summit.SearchName]
	return &summit, slices.Concat(words[:span.start], words[span.end:]), nil
}

// listNameCandidates maps each search name that words could contain to its position.
func (l *library) listNameCandidates(words []string) map[string]wordSpan {
	spans := map[string]wordSpan{}
	for start := range words {
		for end := start + 1; end <= min(start+maxNameWordCount, len(words)); end++ {
			if l.analyzer.stopWords[words[end-1]] {
				continue
			}
			name, span := strings.Join(words[start:end], " "), wordSpan{start: start, end: end}
			if alias, ok := l.notes.Aliases[name]; ok {
				name = alias
			}
			spans[name] = span
			if suffix, ok := strings.CutPrefix(name, "mt "); ok {
				spans["mount "+suffix], spans["mont "+suffix] = span, span
			}
			// "Rainier" names Mount Rainier, but a common word such as "hood" needs its prefix.
			if end == start+1 && !slices.Contains(l.notes.AmbiguousNames, name) {
				for _, prefix := range l.notes.NamePrefixes {
					if _, isTyped := spans[prefix+" "+name]; !isTyped {
						spans[prefix+" "+name] = span
					}
				}
			}
		}
	}
	return spans
}
