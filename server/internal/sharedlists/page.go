package sharedlists

import (
	_ "embed"
	"html"
	"strings"

	"github.com/gofiber/fiber/v3"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/pages"
)

const (
	pagePathPrefix = "/list/"
	// maxPageRowBytes leaves room for the layout and the heading within 30 kB.
	maxPageRowBytes = 19_000
	// rowMarkupBytes is the most that page.html adds to the text of a row or a section.
	rowMarkupBytes = 80
)

var (
	//go:embed page.html
	pageHTML     string
	pageTemplate = pages.MustParse(pageHTML)

	errPageNotFound = apperror.NotFound("This list is no longer shared. Ask for a new link.")
)

type pageContent struct {
	api.SharedListContent
	Sections   []section
	SharedOn   string
	PageNumber int
	PageCount  int
	// PreviousPage and NextPage are 0 if there is none.
	PreviousPage int
	NextPage     int
}

// RegisterPages serves the lists' pages.
func (s *Service) RegisterPages(router fiber.Router) {
	router.Get(pagePathPrefix+":token", pages.NewHandler(s.renderPage))
}

func (s *Service) renderPage(c fiber.Ctx) error {
	token := c.Params("token")
	if !pages.IsToken(token) {
		return errPageNotFound
	}
	var list SharedList
	if err := s.db.WithContext(c.Context()).Take(&list, "page_token = ?", token).Error; err != nil {
		return database.MapNotFound(err, errPageNotFound)
	}
	sectionsByPage := paginateRows(list.Content.Rows)
	pageNumber := min(max(fiber.Query(c, "page", 1), 1), len(sectionsByPage))
	content := pageContent{
		SharedListContent: list.Content,
		Sections:          sectionsByPage[pageNumber-1],
		SharedOn:          list.SharedAt.UTC().Format("2 January 2006, 15:04 UTC"),
		PageNumber:        pageNumber,
		PageCount:         len(sectionsByPage),
		PreviousPage:      pageNumber - 1,
		NextPage:          (pageNumber + 1) % (len(sectionsByPage) + 1),
	}
	return pageTemplate.Render(c, list.Content.Title, content)
}

type section struct {
	Heading api.SharedListRow
	Rows    []api.SharedListRow
}

// paginateRows groups rows under their headings, in at least one page of at most maxPageRowBytes.
// A section that continues on the next page repeats its heading.
func paginateRows(rows []api.SharedListRow) [][]section {
	var sectionsByPage [][]section
	var sections []section
	var heading api.SharedListRow
	pageBytes, isSectionOpen := 0, false
	for _, row := range rows {
		if api.GetOrDefault(row.IsHeading, false) {
			heading, isSectionOpen = row, false
			continue
		}
		if pageBytes+measureRow(heading)+measureRow(row) > maxPageRowBytes {
			sectionsByPage, sections, pageBytes, isSectionOpen = append(sectionsByPage, sections), nil, 0, false
		}
		if !isSectionOpen {
			sections, pageBytes, isSectionOpen = append(sections, section{Heading: heading}), pageBytes+measureRow(heading), true
		}
		last := &sections[len(sections)-1]
		last.Rows, pageBytes = append(last.Rows, row), pageBytes+measureRow(row)
	}
	return append(sectionsByPage, sections)
}

func measureRow(row api.SharedListRow) int {
	text := row.Text + row.Figure + api.GetOrDefault(row.Detail, "") + api.GetOrDefault(row.Warning, "")
	// html/template also escapes a plus sign, in 5 bytes.
	return rowMarkupBytes + len(html.EscapeString(text)) + 4*strings.Count(text, "+")
}
