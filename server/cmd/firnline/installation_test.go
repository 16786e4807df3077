package main

import (
	"bytes"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
)

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	t.Parallel()

	output, err := newCommand(t, "serve", "DATABASE_URL="+testkit.CreateUnmigratedDatabase(t).URL()).CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "run `firnline migrate`")
}

func TestServeRefusesAnUnwritableMediaDirectory(t *testing.T) {
	t.Parallel()
	// No user, not even root, can create a directory below a device file.
	mediaDirectory := filepath.Join(os.DevNull, "media")

	output, err := newCommand(t, "serve", "DATABASE_URL="+testkit.NewServer(t).DatabaseURL, "MEDIA_DIRECTORY="+mediaDirectory).CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "MEDIA_DIRECTORY is not writable")
}

// writeTLSFiles writes httptest's loopback certificate. It returns its settings and a client that trusts it.
func writeTLSFiles(t *testing.T) ([]string, *http.Client) {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	t.Cleanup(source.Close)
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	certificatePath, keyPath := filepath.Join(t.TempDir(), "certificate.pem"), filepath.Join(t.TempDir(), "key.pem")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: source.Certificate().Raw}), 0o600))
	require.NoError(t, os.WriteFile(keyPath, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}), 0o600))
	return []string{"TLS_CERT_FILE=" + certificatePath, "TLS_KEY_FILE=" + keyPath, "TRUSTED_PROXIES="}, source.Client()
}

type tlsClient struct {
	*http.Client
	t       *testing.T
	baseURL string
	token   string
}

func (c *tlsClient) sendRawRequest(method, path string, body testkit.JSON) *http.Response {
	c.t.Helper()
	encodedBody, err := json.Marshal(body)
	require.NoError(c.t, err)
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(encodedBody))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.token)
	response, err := c.Do(request)
	require.NoError(c.t, err)
	return response
}

// sendRequest requires a 2xx response, and returns its JSON body.
func (c *tlsClient) sendRequest(method, path string, body testkit.JSON) testkit.JSON {
	c.t.Helper()
	response := c.sendRawRequest(method, path, body)
	defer response.Body.Close()
	var responseBody testkit.JSON
	require.NoError(c.t, json.NewDecoder(response.Body).Decode(&responseBody))
	require.Less(c.t, response.StatusCode, http.StatusMultipleChoices, "%s %s: %v", method, path, responseBody)
	return responseBody
}

// waitForGazetteer returns once a lookup has answered, whatever its status. With the race
// detector, the first one can outlast a request's timeout.
func (c *tlsClient) waitForGazetteer() {
	c.t.Helper()
	response := c.sendRawRequest(http.MethodGet, "/map/surroundings?lat=46.5&lng=8", nil)
	require.NoError(c.t, response.Body.Close())
}

func TestNewInstallationGoesFromSignUpToAChecklistOverTLS(t *testing.T) {
	t.Parallel()
	settings, httpClient := writeTLSFiles(t)
	settings = append(settings, "DATABASE_URL="+testkit.CreateUnmigratedDatabase(t).URL())
	require.NoError(t, newCommand(t, "migrate", settings...).Run())
	client := &tlsClient{Client: httpClient, t: t, baseURL: strings.Replace(startServe(t, settings...).url, "http", "https", 1)}

	client.token = client.sendRequest(http.MethodPost, "/auth/signup", testkit.NewSignUpBody())["token"].(string)
	client.waitForGazetteer()
	summit := client.sendRequest(http.MethodPost, "/summits", testkit.NewPersonalSummitBody())
	outing := client.sendRequest(http.MethodPost, "/outings", testkit.JSON{
		"id": uuid.New(), "summitId": summit["id"], "startAt": time.Now().Add(24 * time.Hour),
		"meetingPoint": "Station", "maxParticipants": 2, "visibility": "private",
	})
	item := client.sendRequest(http.MethodPost, "/gear", testkit.NewGearItemBody())
	checklistPath := "/outings/" + outing["id"].(string) + "/gear"
	entry := client.sendRequest(http.MethodPut, checklistPath+"/"+item["id"].(string), testkit.JSON{"quantity": 1, "packed": true})

	assert.Equal(t, []any{entry}, client.sendRequest(http.MethodGet, checklistPath, nil)["items"])
}
