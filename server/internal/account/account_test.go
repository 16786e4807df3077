package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func logIn(server *testkit.Server, email, password string) *testkit.Response {
	return server.NewClient("").Post("/auth/login", testkit.JSON{"email": email, "password": password})
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp(testkit.JSON{"email": " Lena@Example.com"})

	session := testkit.Decode[api.Session](logIn(server, "LENA@example.com ", testkit.Password), http.StatusOK)

	assert.Equal(t, lena.ID, session.User.ID)
}

func TestSignUpRefusesTakenEmail(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	body := testkit.NewSignUpBody(testkit.JSON{"email": strings.ToUpper(server.SignUp().Email)})

	refusal := server.NewClient("").Post("/auth/signup", body).RequireError(http.StatusConflict)

	assert.Equal(t, "email_taken", refusal.Code)
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	anonymous := testkit.NewServer(t).NewClient("")
	for _, scenario := range []struct{ field, value, expectedMessage string }{
		{"email", "Lena <lena@example.com>", "Enter a valid email address."},
		{"password", "short", "Password needs at least 8 characters."},
		{"password", strings.Repeat("ö", 40), "This password is too long. Choose a shorter one."},
		{"displayName", " \u00a0", "Display name is required."},
		{"level", "legend", "Level is not one of the available choices."},
	} {
		response := anonymous.Post("/auth/signup", testkit.NewSignUpBody(testkit.JSON{scenario.field: scenario.value}))
		assert.Equal(t, scenario.expectedMessage, response.RequireFieldError(scenario.field))
	}
}

func TestRequestCannotSetRole(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	role := testkit.JSON{"role": "moderator"}

	lena.Post("/auth/signup", testkit.NewSignUpBody(role)).RequireStatus(http.StatusUnprocessableEntity)
	lena.Patch("/me", role).RequireStatus(http.StatusUnprocessableEntity)
}

func TestLogInRefusesPasswordWithExtraBytes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	password := strings.Repeat("a", 72)
	lena := server.SignUp(testkit.JSON{"password": password})

	logIn(server, lena.Email, password+"b").RequireStatus(http.StatusUnauthorized)
}

func TestLogOutRevokesOnlyItsToken(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	phone := server.SignUp()
	tablet := server.NewClient(testkit.Decode[api.Session](logIn(server, phone.Email, testkit.Password), http.StatusOK).Token)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenExpiresAfterOneYear(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()

	server.Clock.Advance(366 * 24 * time.Hour)

	lena.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSuspendedOrDeletedAccountLosesAccess(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for column, expectedLogInStatus := range map[string]int{
		"suspended_at":          http.StatusForbidden,
		"deletion_requested_at": http.StatusUnauthorized,
	} {
		lena := server.SignUp()
		require.NoError(t, server.DB.Table("users").Where("id = ?", lena.ID).Update(column, server.Clock.Now()).Error)

		lena.Get("/me").RequireStatus(http.StatusUnauthorized)
		logIn(server, lena.Email, testkit.Password).RequireStatus(expectedLogInStatus)
	}
}

func TestConcurrentGuessesOnTwoInstancesShareOneLimit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	instances := []*testkit.Server{server, server.StartSecondInstance()}
	lena := server.SignUp()

	counts := testkit.CountStatuses(16, func(index int) *testkit.Response { return logIn(instances[index%2], lena.Email, "wrong") })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 6}, counts)
}

func TestLogInLimitEndsWithItsWindow(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	testkit.CountStatuses(10, func(int) *testkit.Response { return logIn(server, lena.Email, "wrong") })
	logIn(server, lena.Email, testkit.Password).RequireStatus(http.StatusTooManyRequests)

	server.Clock.Advance(15 * time.Minute)

	logIn(server, lena.Email, testkit.Password).RequireStatus(http.StatusOK)
}

func TestLogInLimitSparesOthersAtTheSameAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	testkit.CountStatuses(11, func(int) *testkit.Response { return logIn(server, "nobody@example.com", "wrong") })

	logIn(server, server.SignUp().Email, testkit.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulLogInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()

	for range 11 {
		logIn(server, lena.Email, testkit.Password).RequireStatus(http.StatusOK)
	}
}

func TestHomeIsStoredToTwoDecimals(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	user := testkit.Decode[api.User](lena.Patch("/me", testkit.JSON{"homeLat": 46.94809, "homeLng": 7.44744}), http.StatusOK)

	assert.Equal(t, []float64{46.95, 7.45}, []float64{user.HomeLat.MustGet(), user.HomeLng.MustGet()})
}

func TestSimultaneousCorrectLogInsAllSucceed(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()

	counts := testkit.CountStatuses(100, func(int) *testkit.Response { return logIn(server, lena.Email, testkit.Password) })

	assert.Equal(t, map[int]int{http.StatusOK: 100}, counts)
}

func TestTokenOfDeletedAccountNamesTheDeletion(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	lena.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "account_deleted", lena.Get("/me").RequireError(http.StatusUnauthorized).Code)
}

func TestSignedOutTokenNamesNoDeletion(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	lena.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "unauthenticated", lena.Get("/me").RequireError(http.StatusUnauthorized).Code)
}

func TestNameIsStoredAsOneLine(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified(testkit.JSON{"displayName": " Lena\r\n\u202eAmstutz\u2028Müller "})

	assert.Equal(t, "Lena Amstutz Müller", lena.DisplayName)
}

func TestNameKeepsJoinersBetweenLetters(t *testing.T) {
	t.Parallel()
	const name = "علی\u200cرضا 🧗\u200d♀️"

	assert.Equal(t, name, testkit.NewServer(t).SignUpUnverified(testkit.JSON{"displayName": name}).DisplayName)
}

func TestInvisibleNameIsRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	for _, name := range []string{"\u200b\u200d", "\u3164", "\u2800", "\ufe0f", "\u202e\u00ad", "\x07"} {
		lena.Patch("/me", testkit.JSON{"displayName": name}).RequireFieldError("displayName")
		lena.Post("/auth/signup", testkit.NewSignUpBody(testkit.JSON{"displayName": name})).RequireFieldError("displayName")
	}
}
