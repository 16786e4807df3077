package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "firnline/api"
	"firnline/internal/api"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user, whose fields it embeds. It is safe for concurrent use.
type Client struct {
	api.User
	Token  string
	server *Server
}

// Response is a response that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	if body == nil {
		return c.SendRaw(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRaw(method, path, "application/json", encodedBody)
}

// SendRaw sends body unchanged.
func (c *Client) SendRaw(method, path, contentType string, body []byte) *Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response := c.server.sendRequest(request)
	assert.NoError(t, validateResponse(request, response), "the response to %s %s violates openapi.yaml", method, path)
	return response
}

func (s *Server) sendRequest(request *http.Request) *Response {
	httpResponse, err := s.httpClient.Do(request)
	require.NoError(s.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(s.t, err)
	return &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: s.t}
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	})
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError stops the test unless the response has expectedStatus, and returns its error.
func (r *Response) RequireError(expectedStatus int) api.ErrorBody {
	r.t.Helper()
	return Decode[api.ErrorBody](r, expectedStatus)
}

// RequireFieldError stops the test unless the response is a 422 for field, and returns the field's message.
func (r *Response) RequireFieldError(field string) string {
	r.t.Helper()
	fields := api.GetOrDefault(r.RequireError(http.StatusUnprocessableEntity).Fields, nil)
	require.Contains(r.t, fields, field, "body: %s", r.Body)
	return fields[field]
}

// Decode stops the test unless response has expectedStatus, and returns its body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountStatuses sends requestCount requests at once, and counts the responses by status.
func CountStatuses(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
