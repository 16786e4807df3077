package httpserver_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
)

func TestInvalidFieldGetsPlainMessage(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	for _, scenario := range []struct {
		field           string
		value           any
		expectedMessage string
	}{
		{"weightG", 50001, "Weight can be at most 50,000."},
		{"weightG", 1e30, "Weight can be at most 50,000."},
		{"weightG", 1.5, "Weight must be a whole number."},
		{"weightG", "600", "Weight must be a whole number."},
		{"quantity", 0, "Quantity must be at least 1."},
		{"name", nil, "Name is required."},
		{"name", strings.Repeat("a", 121), "Name can have at most 120 characters."},
		{"expiresOn", "2027-02-30", "The expiry date is not a valid date."},
		{"expiresOn", "0000-01-01", "The expiry date is not a valid date."},
		{"id", "7", "Id is not valid."},
	} {
		response := lena.Post("/gear", testkit.NewGearItemBody(testkit.JSON{scenario.field: scenario.value}))
		assert.Equal(t, scenario.expectedMessage, response.RequireFieldError(scenario.field))
	}
}

func TestTextLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	name := strings.Repeat("🧗", 120)

	assert.Equal(t, name, testkit.NewServer(t).SignUp().CreateGearItem(testkit.JSON{"name": name}).Name)
}

func TestUnreadableBodyIsRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	for name, scenario := range map[string]struct {
		body           string
		expectedStatus int
	}{
		"empty":          {"", http.StatusBadRequest},
		"truncated":      {`{"displayName":`, http.StatusBadRequest},
		"invalid UTF-8":  {"{\"displayName\":\"\xff\"}", http.StatusBadRequest},
		"NUL":            {`{"displayName":"a\u0000"}`, http.StatusUnprocessableEntity},
		"null":           {"null", http.StatusUnprocessableEntity},
		"wrong key case": {`{"DISPLAYNAME":""}`, http.StatusUnprocessableEntity},
		"oversized":      {strings.Repeat(" ", 6<<20), http.StatusRequestEntityTooLarge},
	} {
		response := lena.SendRaw(http.MethodPatch, "/me", "application/json", []byte(scenario.body))
		assert.Equal(t, scenario.expectedStatus, response.Status, name)
	}
}

func TestInvalidParameterIsRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	cursorWithNUL := base64.RawURLEncoding.EncodeToString([]byte(`{"SearchName":"\u0000"}`))
	for path, expectedStatus := range map[string]int{
		"/gear/not-a-uuid":                 http.StatusBadRequest,
		"/gear?cursor=nonsense":            http.StatusBadRequest,
		"/summits?cursor=" + cursorWithNUL: http.StatusBadRequest,
		"/gear?limit=0":                    http.StatusUnprocessableEntity,
		"/outings?scope=someday":           http.StatusUnprocessableEntity,
		"/summits?q=%00":                   http.StatusUnprocessableEntity,
		"/summits?q=%ff":                   http.StatusUnprocessableEntity,
	} {
		assert.Equal(t, expectedStatus, lena.Get(path).Status, path)
	}
}

func TestAuthenticationPrecedesBodyValidation(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	for _, token := range []string{"", "not-a-token"} {
		server.NewClient(token).Post("/gear", testkit.JSON{}).RequireStatus(http.StatusUnauthorized)
	}
}

func TestRequestLogHasRoutePatternAndNotTheURL(t *testing.T) {
	t.Parallel()
	log := &testkit.Log{}
	lena := testkit.NewServer(t, log.Capture).SignUp()
	itemID := uuid.NewString()

	response := lena.Get("/gear/" + itemID + "?near=Zermatt")

	requestID := response.Header.Get("X-Request-Id")
	assert.Contains(t, log.String(), `"requestId":"`+requestID+`","method":"GET","route":"/gear/:id","status":404`)
	assert.NotContains(t, log.String(), itemID)
	assert.NotContains(t, log.String(), "Zermatt")
}

func TestResponsesForbidSniffingAndCaching(t *testing.T) {
	t.Parallel()

	header := testkit.NewServer(t).SignUp().Get("/me").Header

	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
}
