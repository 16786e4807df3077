// Package pages renders the public HTML pages in one layout: no script, no external resource,
// printable and not indexed. Mail scanners fetch links, so a page's GET handler must change nothing.
package pages

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"firnline/internal/auth"
	"firnline/internal/httpserver"
)

const (
	requestTimeout        = 12 * time.Second
	contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

var (
	//go:embed layout.html
	layoutHTML string
	//go:embed layout.css
	layoutCSS string

	messageTemplate = MustParse(`<p>{{.}}</p>`)
)

// PublicURL is the server's origin as browsers reach it, without a trailing slash.
type PublicURL string

// JoinPath returns the absolute URL of path, which starts with a slash.
func (u PublicURL) JoinPath(path string) string {
	return string(u) + path
}

// Template is a page's content inside the layout.
type Template struct {
	parsed *template.Template
}

type layoutData struct {
	Title   string
	Content any
}

// MustParse parses the html/template source of what follows a page's heading, and panics if it is invalid.
func MustParse(contentHTML string) Template {
	// The stylesheet is sent without its indentation and line breaks.
	layout := strings.Replace(layoutHTML, "/* layout.css */", strings.Join(strings.Fields(layoutCSS), " "), 1)
	parsed := template.Must(template.New("layout").Parse(layout))
	template.Must(parsed.New("content").Parse(contentHTML))
	return Template{parsed: parsed}
}

// Render answers with the page. title is its heading, and content is the template's data.
func (t Template) Render(c fiber.Ctx, title string, content any) error {
	var body bytes.Buffer
	if err := t.parsed.Execute(&body, layoutData{Title: title, Content: content}); err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	c.Set(fiber.HeaderXRobotsTag, "noindex, nofollow")
	return c.Send(body.Bytes())
}

// RenderMessage answers with a page of a heading and one paragraph.
func RenderMessage(c fiber.Ctx, title, text string) error {
	return messageTemplate.Render(c, title, text)
}

// NewHandler wraps the handler of a page or of its form. It sets the request's timeout and client
// IP, and renders a returned error as a page with the status and message that the API would send.
func NewHandler(handle fiber.Handler) fiber.Handler {
	return func(c fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(auth.WithClientIP(c.Context(), c.IP()), requestTimeout)
		defer cancel()
		c.SetContext(ctx)
		httpserver.SetErrorRenderer(c, renderError)
		return handle(c)
	}
}

func renderError(c fiber.Ctx, message string) error {
	if c.Response().StatusCode() == fiber.StatusNotFound {
		return RenderMessage(c, "This link doesn't open anything", message)
	}
	return RenderMessage(c, "That didn't work", message)
}
