package guides_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestReviewOfAReplacedApplicationIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	applicant, moderator := server.SignUp(), server.SignUpWithRole(api.RoleModerator)
	opened := applicant.ApplyAsGuide()
	moderator.ReviewGuide(applicant, api.GuideDecisionReject).RequireStatus(http.StatusOK)
	applicant.ApplyAsGuide()

	response := moderator.Post("/guide-applications/"+applicant.ID.String()+"/review", testkit.JSON{"decision": "verify", "submittedAt": opened.SubmittedAt})

	assert.Equal(t, "already_reviewed", response.RequireError(http.StatusConflict).Code)
}

func TestModeratorsAreNotifiedOfAnApplication(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	moderator := server.SignUpWithRole(api.RoleModerator)

	server.SignUp().ApplyAsGuide()

	messages := moderator.GetMail()
	require.NotEmpty(t, messages)
	assert.Equal(t, "Firnline: Test Climber applied as a guide", messages[len(messages)-1].Subject)
}

func TestRevokedGuideReadsRevoked(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.SignUpWithRole(api.RoleModerator).ReviewGuide(server.SignUpGuide(), api.GuideDecisionRevoke)

	assert.Equal(t, api.GuideStatusRevoked, testkit.Decode[api.GuideApplication](response, http.StatusOK).Status)
}

func TestVerifiedModeratorIsAGuideOnTheirProfile(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	applicant := server.SignUpWithRole(api.RoleModerator)
	applicant.ApplyAsGuide()

	server.SignUpWithRole(api.RoleModerator).ReviewGuide(applicant, api.GuideDecisionVerify).RequireStatus(http.StatusOK)

	assert.True(t, testkit.Decode[api.ClimberProfile](applicant.Get("/users/"+applicant.ID.String()), http.StatusOK).IsGuide)
}

func TestProfileEditKeepsTheFieldsThatItOmits(t *testing.T) {
	t.Parallel()
	guide := testkit.NewServer(t).SignUpGuide(testkit.JSON{"dayRateCents": 80000})

	application := testkit.Decode[api.GuideApplication](guide.Patch("/me/guide-profile", testkit.JSON{"bio": "Ice only."}), http.StatusOK)

	assert.Equal(t, "Ice only.", application.Profile.Bio)
	assert.Equal(t, 80000, application.Profile.DayRateCents)
}
