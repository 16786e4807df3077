package guides_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func getOwnApplication(client *testkit.Client) *api.GuideApplication {
	return testkit.Decode[api.OwnGuideApplication](client.Get("/me/guide-application"), http.StatusOK).Application
}

func getRole(client *testkit.Client) api.Role {
	return testkit.Decode[api.User](client.Get("/me"), http.StatusOK).Role
}

// listAreas follows the cursor one guide at a time, so that every test of an order also tests paging.
func listAreas(client *testkit.Client, query string) []string {
	var areas []string
	for cursor := ""; ; {
		page := testkit.Decode[api.GuidePage](client.Get("/guides?limit=1"+query+cursor), http.StatusOK)
		for _, guide := range page.Items {
			areas = append(areas, guide.Profile.AreaName)
		}
		if page.NextCursor.IsNull() {
			return areas
		}
		cursor = "&cursor=" + page.NextCursor.MustGet()
	}
}

func listPins(client *testkit.Client, box string) []api.GuidePin {
	return testkit.Decode[api.GuidePinList](client.Get("/guide-pins?"+box), http.StatusOK).Items
}

func signUpGuideAt(server *testkit.Server, areaName string, lat, lng float64) *testkit.Client {
	return server.SignUpGuide(testkit.JSON{"areaName": areaName, "lat": lat, "lng": lng})
}

func TestPendingApplicantIsNotPublic(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	applicant, climber := server.SignUp(), server.SignUp()
	require.Nil(t, getOwnApplication(applicant))

	assert.Equal(t, api.GuideStatusPending, applicant.ApplyAsGuide().Status)
	assert.Empty(t, listAreas(climber, ""))
	assert.Empty(t, listPins(climber, "south=40&west=0&north=50&east=10"))
	climber.Get("/guides/" + applicant.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestVerificationGrantsTheGuideRole(t *testing.T) {
	t.Parallel()
	guide := testkit.NewServer(t).SignUpGuide()

	assert.Equal(t, api.RoleGuide, getRole(guide))
}

func TestVerifiedModeratorStaysAModerator(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	moderator := server.SignUpWithRole(api.RoleModerator)
	moderator.ApplyAsGuide()

	server.SignUpWithRole(api.RoleModerator).ReviewGuide(moderator, api.GuideDecisionVerify).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleModerator, getRole(moderator))
}

func signUpRejectedApplicant(t *testing.T) *testkit.Client {
	server := testkit.NewServer(t)
	applicant := server.SignUp()
	applicant.ApplyAsGuide()
	server.SignUpWithRole(api.RoleModerator).ReviewGuide(applicant, api.GuideDecisionReject).RequireStatus(http.StatusOK)
	return applicant
}

func TestRejectedApplicantSeesTheReason(t *testing.T) {
	t.Parallel()
	applicant := signUpRejectedApplicant(t)

	assert.Equal(t, "The scan is unreadable.", getOwnApplication(applicant).RejectionReason)
}

func TestRejectedApplicantCanReapply(t *testing.T) {
	t.Parallel()
	applicant := signUpRejectedApplicant(t)

	assert.Equal(t, api.GuideStatusPending, applicant.ApplyAsGuide().Status)
}

func TestRejectionNeedsAReason(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	applicant := server.SignUp()
	applicant.ApplyAsGuide()

	server.SignUpWithRole(api.RoleModerator).
		Post("/guide-applications/"+applicant.ID.String()+"/review", testkit.JSON{"decision": "reject", "reason": " ", "submittedAt": testkit.StartTime}).RequireFieldError("reason")
}

func TestPendingCertificateCannotBeReplaced(t *testing.T) {
	t.Parallel()
	applicant := testkit.NewServer(t).SignUp()
	applicant.ApplyAsGuide()
	body := testkit.JSON{"profile": testkit.NewGuideProfileBody(), "certificateId": applicant.UploadPhoto(api.MediaPurposeCertificate).ID}

	applicant.Put("/me/guide-application", body).RequireStatus(http.StatusConflict)
}

func TestModeratorCannotVerifyThemselves(t *testing.T) {
	t.Parallel()
	moderator := testkit.NewServer(t).SignUpWithRole(api.RoleModerator)
	moderator.ApplyAsGuide()

	moderator.ReviewGuide(moderator, api.GuideDecisionVerify).RequireStatus(http.StatusForbidden)
}

func TestOnlyModeratorsSeeAndReviewApplications(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	applicant, climber := server.SignUp(), server.SignUp()
	applicant.ApplyAsGuide()
	const listPath = "/guide-applications?status=pending"

	climber.Get(listPath).RequireStatus(http.StatusForbidden)
	climber.Get("/guide-applications/" + applicant.ID.String()).RequireStatus(http.StatusForbidden)
	climber.ReviewGuide(applicant, api.GuideDecisionVerify).RequireStatus(http.StatusForbidden)
	assert.Len(t, testkit.Decode[api.GuideApplicationPage](server.SignUpWithRole(api.RoleModerator).Get(listPath), http.StatusOK).Items, 1)
}

func TestCertificateIsNotPublic(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	guide, climber := server.SignUpGuide(), server.SignUp()
	certificate := getOwnApplication(guide).Certificate

	for _, path := range []string{"/guides", "/guides/" + guide.ID.String()} {
		response := climber.Get(path)
		response.RequireStatus(http.StatusOK)
		assert.NotContains(t, string(response.Body), certificate.ID.String())
	}
	climber.Get(certificate.URL).RequireStatus(http.StatusNotFound)
}

func TestRevokedGuideIsAClimberAgain(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	guide, moderator := server.SignUpGuide(), server.SignUpWithRole(api.RoleModerator)

	moderator.ReviewGuide(guide, api.GuideDecisionRevoke).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleClimber, getRole(guide))
	assert.Empty(t, listAreas(moderator, ""))
}

func TestListOrdersByGreatCircleDistance(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	signUpGuideAt(server, "2 degrees south, 222 km", 68, 179)
	signUpGuideAt(server, "4 degrees east, 152 km", 70, -177)
	signUpGuideAt(server, "5 degrees west, 190 km", 70, 174)

	assert.Equal(t, []string{"4 degrees east, 152 km", "5 degrees west, 190 km", "2 degrees south, 222 km"}, listAreas(server.SignUp(), "&lat=70&lng=179"))
}

func TestDistanceFallsBackToTheHomeArea(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	signUpGuideAt(server, "One degree north", 47, 8)
	climber := server.SignUp()
	climber.Patch("/me", testkit.JSON{"homeLat": 46, "homeLng": 8}).RequireStatus(http.StatusOK)

	page := testkit.Decode[api.GuidePage](climber.Get("/guides"), http.StatusOK)

	assert.InDelta(t, 111.2, *page.Items[0].DistanceKm, 0.05)
}

func TestListWithoutAnOriginIsAlphabetical(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for _, name := range []string{"Zoe", "Émile", "anna"} {
		signUpGuideAt(server, name, 46, 8).Patch("/me", testkit.JSON{"displayName": name}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"anna", "Émile", "Zoe"}, listAreas(server.SignUp(), ""))
}

func TestListFiltersBySpecialty(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.SignUpGuide(testkit.JSON{"areaName": "Cogne", "specialties": []string{"rock", "ice"}})
	server.SignUpGuide()

	assert.Equal(t, []string{"Cogne"}, listAreas(server.SignUp(), "&specialty=ice"))
}

func TestPinsCrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	inside := signUpGuideAt(server, "Aoraki", -43.6, 170.1)
	signUpGuideAt(server, "Bariloche", -41.1, -71.3)

	pins := listPins(server.SignUp(), "south=-50&west=160&north=-30&east=-170")

	require.Len(t, pins, 1)
	assert.Equal(t, inside.ID, pins[0].ID)
}
