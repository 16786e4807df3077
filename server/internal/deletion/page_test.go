package deletion_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
)

func postDeletionForm(server *testkit.Server, email, password string) *testkit.Response {
	return server.PostForm(testkit.PublicURL+"/delete-account", url.Values{"email": {email}, "password": {password}}.Encode())
}

func TestSuspendedUserDeletesTheirAccountOnThePage(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	require.NoError(t, server.DB.Exec("UPDATE users SET suspended_at = created_at").Error)

	postDeletionForm(server, lena.Email, testkit.Password).RequireStatus(http.StatusOK)

	lena.Post("/auth/login", testkit.JSON{"email": lena.Email, "password": testkit.Password}).RequireStatus(http.StatusUnauthorized)
}

func TestWrongPasswordOnThePageKeepsTheAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()

	postDeletionForm(server, lena.Email, "wrong password").RequireStatus(http.StatusUnauthorized)

	lena.Get("/me").RequireStatus(http.StatusOK)
}
