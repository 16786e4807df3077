package httpserver_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
)

// getStatusBeforeBody announces a POST body of bodyBytes, sends none of it, and returns the response's status.
func getStatusBeforeBody(t *testing.T, server *testkit.Server, path, token string, bodyBytes int) int {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: firnline\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n", path, token, bodyBytes)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestBodyPastTheRouteLimitIsRefusedUnread(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	token := server.SignUp().Token
	for path, bodyBytes := range map[string]int{"/auth/login": 17 << 10, "/unknown": 17 << 10, "/gear/batch": 6 << 20, "/media": 11 << 20} {
		assert.Equal(t, http.StatusRequestEntityTooLarge, getStatusBeforeBody(t, server, path, token, bodyBytes), path)
	}
}

func TestLargeBodyWithoutASignedTokenAnswersUnauthorizedUnread(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusUnauthorized, getStatusBeforeBody(t, testkit.NewServer(t), "/gear/batch", "expired", 1<<20))
}

func postEmptyItems(t *testing.T, itemCount int) *testkit.Response {
	t.Helper()
	body := `{"items":[` + strings.Repeat("{},", itemCount-1) + `{}]}`
	return testkit.NewServer(t).SignUp().SendRaw(http.MethodPost, "/gear/batch", "application/json", []byte(body))
}

func TestLongArrayIsRefusedForItsLengthAlone(t *testing.T) {
	t.Parallel()

	errorBody := postEmptyItems(t, 10_000).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, &map[string]string{"items": "Items can include at most 1,000."}, errorBody.Fields)
}

func TestBodyWithTooManyValuesIsRefusedUnparsed(t *testing.T) {
	t.Parallel()

	postEmptyItems(t, 400_000).RequireStatus(http.StatusRequestEntityTooLarge)
}
