package testkit

import (
	"net/http"
	"regexp"
	"strings"

	"github.com/stretchr/testify/require"
)

// PublicURL is every test server's PUBLIC_URL. Nothing listens there: GetPage maps it to the instance.
const PublicURL = "https://firnline.example"

var pageURLPattern = regexp.MustCompile(regexp.QuoteMeta(PublicURL) + `/[^\s<>"]+`)

// FindPageURL returns the first address under PublicURL in text, and stops the test if there is none.
func (s *Server) FindPageURL(text string) string {
	s.t.Helper()
	pageURL := pageURLPattern.FindString(text)
	require.NotEmpty(s.t, pageURL, "no page URL in: %s", text)
	return pageURL
}

// GetPage requests a public page, without a token. pageURL is a path or an address under PublicURL.
func (s *Server) GetPage(pageURL string) *Response {
	return s.requestPage(http.MethodGet, pageURL, "")
}

// PostForm is GetPage for a form. encodedFields is URL-encoded.
func (s *Server) PostForm(pageURL, encodedFields string) *Response {
	return s.requestPage(http.MethodPost, pageURL, encodedFields)
}

func (s *Server) requestPage(method, pageURL, encodedFields string) *Response {
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.URL+strings.TrimPrefix(pageURL, PublicURL), strings.NewReader(encodedFields))
	require.NoError(s.t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return s.sendRequest(request)
}
