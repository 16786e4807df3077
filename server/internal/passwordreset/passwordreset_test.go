package passwordreset_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/realtime"
)

const newPassword = "a brand new password"

var codePattern = regexp.MustCompile(`\b\d{8}\b`)

type fixture struct {
	server          *testkit.Server
	user, anonymous *testkit.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testkit.NewServer(t)
	return fixture{server, server.SignUp(), server.NewClient("")}
}

func (f fixture) requestReset(email string) *testkit.Response {
	return f.anonymous.Post("/auth/password-reset", testkit.JSON{"email": email})
}

func (f fixture) receiveCode() string {
	f.requestReset(strings.ToUpper(f.user.Email)).RequireStatus(http.StatusNoContent)
	messages := f.user.GetMail()
	return codePattern.FindString(messages[len(messages)-1].Body)
}

func (f fixture) confirmReset(email, code string) *testkit.Response {
	return f.anonymous.Post("/auth/password-reset/confirm", testkit.JSON{"email": email, "code": code, "password": newPassword})
}

func (f fixture) logIn(password string) *testkit.Response {
	return f.anonymous.Post("/auth/login", testkit.JSON{"email": f.user.Email, "password": password})
}

func TestCodeReplacesThePassword(t *testing.T) {
	f := newFixture(t)

	f.confirmReset(f.user.Email, f.receiveCode()).RequireStatus(http.StatusOK)

	f.logIn(newPassword).RequireStatus(http.StatusOK)
	f.logIn(testkit.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetRevokesAllEarlierSessions(t *testing.T) {
	f := newFixture(t)
	socket := f.user.OpenSocket()

	session := testkit.Decode[api.Session](f.confirmReset(f.user.Email, f.receiveCode()), http.StatusOK)

	f.user.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.ReadCloseCode())
	f.server.NewClient(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode()

	counts := testkit.CountStatuses(3, func(int) *testkit.Response { return f.confirmReset(f.user.Email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 2}, counts)
}

func TestCodeExpiresAfter30Minutes(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode()

	f.server.Clock.Advance(30 * time.Minute)

	f.confirmReset(f.user.Email, code).RequireFieldError("code")
}

func TestFiveWrongAttemptsEndTheCode(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode()

	for range 5 {
		f.confirmReset(f.user.Email, "wrong").RequireFieldError("code")
	}

	f.confirmReset(f.user.Email, code).RequireFieldError("code")
}

func TestNewCodeReplacesTheOldOneAndItsAttempts(t *testing.T) {
	f := newFixture(t)
	oldCode := f.receiveCode()
	for range 5 {
		f.confirmReset(f.user.Email, "wrong")
	}

	newCode := f.receiveCode()

	f.confirmReset(f.user.Email, oldCode).RequireFieldError("code")
	f.confirmReset(f.user.Email, newCode).RequireStatus(http.StatusOK)
}

func TestUnknownAddressGetsTheSameAnswers(t *testing.T) {
	f := newFixture(t)

	f.requestReset("nobody@example.com").RequireStatus(http.StatusNoContent)
	f.receiveCode()

	assert.Empty(t, f.server.Mailbox.GetMessages("nobody@example.com"))
	assert.Equal(t, f.confirmReset(f.user.Email, "wrong").Body, f.confirmReset("nobody@example.com", "wrong").Body)
}

func TestCodeIsNotStoredInClear(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode()

	var storedRow string
	require.NoError(t, f.server.DB.Raw("SELECT password_resets::text FROM password_resets").Row().Scan(&storedRow))

	assert.NotContains(t, storedRow, code)
}

func TestSixthRequestInAnHourIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.requestReset(f.user.Email).RequireStatus(http.StatusNoContent)
	}

	f.requestReset(f.user.Email).RequireStatus(http.StatusTooManyRequests)
}

func TestPasswordChangeRevokesTheCode(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode()

	f.user.Put("/me/password", testkit.JSON{"currentPassword": testkit.Password, "newPassword": "another password"}).RequireStatus(http.StatusNoContent)

	f.confirmReset(f.user.Email, code).RequireFieldError("code")
}

func TestResetEndsTheLockout(t *testing.T) {
	f := newFixture(t)
	testkit.CountStatuses(10, func(int) *testkit.Response { return f.logIn("wrong") })
	f.logIn(testkit.Password).RequireStatus(http.StatusTooManyRequests)

	f.confirmReset(f.user.Email, f.receiveCode()).RequireStatus(http.StatusOK)

	f.logIn(newPassword).RequireStatus(http.StatusOK)
}

func TestResetVerifiesTheAddress(t *testing.T) {
	f := newFixture(t)
	f.user = f.server.SignUpUnverified()

	session := testkit.Decode[api.Session](f.confirmReset(f.user.Email, f.receiveCode()), http.StatusOK)

	assert.Nil(t, session.User.NeedsEmailVerification)
}
