package profile_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/realtime"
)

func getProfile(viewer, climber *testkit.Client) api.ClimberProfile {
	return testkit.Decode[api.ClimberProfile](viewer.Get("/users/"+climber.ID.String()), http.StatusOK)
}

func setPhoto(client *testkit.Client, mediaID any) *testkit.Response {
	return client.Put("/me/photo", testkit.JSON{"mediaId": mediaID})
}

func changePassword(client *testkit.Client, currentPassword string) *testkit.Response {
	return client.Put("/me/password", testkit.JSON{"currentPassword": currentPassword, "newPassword": "a new password"})
}

func logIn(server *testkit.Server, email, password string) *testkit.Response {
	return server.NewClient("").Post("/auth/login", testkit.JSON{"email": email, "password": password})
}

func TestProfileCountsPrivateClimbsOnlyForParticipants(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	completed := []api.Outing{
		climber.CreateOuting(testkit.JSON{"visibility": "open"}),
		climber.CreateOuting(testkit.JSON{"visibility": "private"}),
	}
	climber.CreateOuting(testkit.JSON{"visibility": "open"})
	server.Clock.Set(completed[0].StartAt.Add(time.Hour))
	for _, outing := range completed {
		climber.Post("/outings/"+outing.ID.String()+"/complete", nil).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 2, getProfile(climber, climber).CompletedOutingCount)
	publicProfile := getProfile(server.SignUp(), climber)
	assert.Equal(t, 1, publicProfile.CompletedOutingCount)
	assert.Len(t, publicProfile.RecentClimbs, 1)
	assert.Equal(t, completed[0].Summit.AltitudeM, publicProfile.HighestAltitudeM.MustGet())
}

func TestProfileOmitsEmailAndHomeArea(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	climber.Patch("/me", testkit.JSON{"homeLat": 46.02, "homeLng": 7.75, "homeName": "Zermatt"}).RequireStatus(http.StatusOK)

	body := string(server.SignUp().Get("/users/" + climber.ID.String()).Body)

	assert.NotContains(t, body, climber.Email)
	assert.NotContains(t, body, "Zermatt")
}

func TestOtherUsersCanDownloadProfilePhoto(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber, viewer := server.SignUp(), server.SignUp()
	setPhoto(climber, climber.UploadPhoto(api.MediaPurposeProfile).ID).RequireStatus(http.StatusOK)

	viewer.Get(getProfile(viewer, climber).User.PhotoURL.MustGet()).RequireStatus(http.StatusOK)
}

func TestReplacedPhotoIsDeleted(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	first := climber.UploadPhoto(api.MediaPurposeProfile)
	setPhoto(climber, first.ID).RequireStatus(http.StatusOK)
	setPhoto(climber, nil).RequireStatus(http.StatusOK)
	server.RunJobs()

	climber.Get(first.URL).RequireStatus(http.StatusNotFound)
}

func TestRepeatedPhotoChangeKeepsPhoto(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	photo := climber.UploadPhoto(api.MediaPurposeProfile)
	setPhoto(climber, photo.ID).RequireStatus(http.StatusOK)
	setPhoto(climber, photo.ID).RequireStatus(http.StatusOK)
	server.RunJobs()

	climber.Get(photo.URL).RequireStatus(http.StatusOK)
}

func TestAnotherUsersUploadIsRefusedAsPhoto(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	setPhoto(server.SignUp(), server.SignUp().UploadPhoto(api.MediaPurposeProfile).ID).RequireError(http.StatusUnprocessableEntity)
}

func TestChangedPasswordReplacesOldOne(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	changePassword(climber, testkit.Password).RequireStatus(http.StatusNoContent)

	logIn(server, climber.Email, testkit.Password).RequireStatus(http.StatusUnauthorized)
	logIn(server, climber.Email, "a new password").RequireStatus(http.StatusOK)
}

func TestPasswordChangeEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	otherPhone := server.NewClient(testkit.Decode[api.Session](logIn(server, climber.Email, testkit.Password), http.StatusOK).Token)
	otherSocket := otherPhone.OpenSocket()
	changePassword(climber, testkit.Password).RequireStatus(http.StatusNoContent)

	climber.Get("/me").RequireStatus(http.StatusOK)
	otherPhone.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, otherSocket.ReadCloseCode())
}

func TestWrongCurrentPasswordIsRateLimited(t *testing.T) {
	t.Parallel()
	climber := testkit.NewServer(t).SignUp()
	for range 10 {
		changePassword(climber, "wrong").RequireFieldError("currentPassword")
	}

	changePassword(climber, testkit.Password).RequireError(http.StatusTooManyRequests)
}

func TestRepeatedPasswordChangeSucceedsWithOneConfirmationMail(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	change := testkit.JSON{"currentPassword": testkit.Password, "newPassword": "another password"}

	lena.Put("/me/password", change).RequireStatus(http.StatusNoContent)
	lena.Put("/me/password", change).RequireStatus(http.StatusNoContent)

	messages := lena.GetMail()
	require.Len(t, messages, 1)
	assert.Equal(t, "Your Firnline password was changed", messages[0].Subject)
}

func TestPreviousPasswordCannotSetAnotherOne(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	lena.Put("/me/password", testkit.JSON{"currentPassword": testkit.Password, "newPassword": "another password"})

	lena.Put("/me/password", testkit.JSON{"currentPassword": testkit.Password, "newPassword": "a third password"}).RequireFieldError("currentPassword")
}
