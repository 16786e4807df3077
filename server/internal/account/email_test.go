package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

var codePattern = regexp.MustCompile(`\b\d{8}\b`)

func readLastCode(t *testing.T, client *testkit.Client) string {
	messages := client.GetMail()
	require.NotEmpty(t, messages)
	return codePattern.FindString(messages[len(messages)-1].Body)
}

func confirmCode(client *testkit.Client, code string) *testkit.Response {
	return client.Post("/me/email-verification/confirm", testkit.JSON{"code": code})
}

func changeEmail(client *testkit.Client, email string) *testkit.Response {
	return client.Put("/me/email", testkit.JSON{"email": email, "password": testkit.Password})
}

func needsVerification(client *testkit.Client) bool {
	return testkit.Decode[api.User](client.Get("/me"), http.StatusOK).NeedsEmailVerification != nil
}

func TestCodeFromSignUpVerifiesTheAddress(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified()
	require.True(t, needsVerification(lena))

	confirmCode(lena, readLastCode(t, lena)).RequireStatus(http.StatusOK)

	assert.False(t, needsVerification(lena))
}

func TestRepeatedConfirmationSucceeds(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified()
	code := readLastCode(t, lena)
	confirmCode(lena, code).RequireStatus(http.StatusOK)

	confirmCode(lena, code).RequireStatus(http.StatusOK)
}

func TestVerificationCodeExpiresAfter24Hours(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUpUnverified()
	code := readLastCode(t, lena)

	server.Clock.Advance(24 * time.Hour)

	confirmCode(lena, code).RequireFieldError("code")
}

func TestVerificationMailHoldsNoDisplayName(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified(testkit.JSON{"displayName": "Buy now"})

	message := lena.GetMail()[0]

	assert.NotContains(t, message.Subject+message.Body, "Buy now")
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified()
	for range 4 {
		lena.Post("/me/email-verification", nil).RequireStatus(http.StatusNoContent)
	}

	lena.Post("/me/email-verification", nil).RequireStatus(http.StatusTooManyRequests)

	assert.Len(t, lena.GetMail(), 5)
}

func TestUnverifiedAddressGetsOnlyItsCode(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUpUnverified()
	require.Len(t, lena.GetMail(), 1)
	outing := lena.CreateOuting(testkit.JSON{"visibility": "open"})

	server.SignUp().Post("/outings/"+outing.ID.String()+"/participations", nil).RequireStatus(http.StatusCreated)
	lena.Put("/me/password", testkit.JSON{"currentPassword": testkit.Password, "newPassword": testkit.Password}).RequireStatus(http.StatusNoContent)
	lena.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password}).RequireStatus(http.StatusNoContent)

	assert.Len(t, lena.GetMail(), 1)
}

func TestUnverifiedAccountCannotSetAHomeContact(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified()
	outing := lena.CreateOuting()

	response := lena.Put("/outings/"+outing.ID.String()+"/safety-plan", testkit.JSON{
		"contactName": "Mia", "contactEmail": "mia@example.com", "alarmAt": outing.StartAt.Add(12 * time.Hour),
	})

	assert.Equal(t, "email_unverified", response.RequireError(http.StatusForbidden).Code)
}

func TestCorrectedAddressGetsACode(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified(testkit.JSON{"email": "lena@exmaple.com"})

	lena.User = testkit.Decode[api.User](changeEmail(lena, " Lena@example.com"), http.StatusOK)

	assert.Equal(t, "lena@example.com", lena.Email)
	confirmCode(lena, readLastCode(t, lena)).RequireStatus(http.StatusOK)
}

func TestCodeOfPreviousAddressDoesNotVerifyTheNewOne(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUpUnverified()
	code := readLastCode(t, lena)

	changeEmail(lena, "stranger@example.com").RequireStatus(http.StatusOK)

	confirmCode(lena, code).RequireFieldError("code")
}

func TestChangedAddressIsUnverified(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	changeEmail(lena, "new@example.com").RequireStatus(http.StatusOK)

	assert.True(t, needsVerification(lena))
}

func TestPreviousVerifiedAddressIsToldOnce(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	changeEmail(lena, "new@example.com").RequireStatus(http.StatusOK)
	changeEmail(lena, "new@example.com").RequireStatus(http.StatusOK)

	messages := lena.GetMail()
	require.Len(t, messages, 1)
	assert.Equal(t, "Your Firnline email address was changed", messages[0].Subject)
}

func TestEmailChangeRefusesTakenAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	changeEmail(server.SignUp(), server.SignUp().Email).RequireStatus(http.StatusConflict)
}
