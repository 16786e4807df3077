package participation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/app"
)

func createOutingWithCode(organizer *testkit.Client) api.Outing {
	return testkit.Decode[api.Outing](organizer.Put("/outings/"+organizer.CreateOuting().ID.String()+"/invitation", nil), http.StatusOK)
}

func TestInvitationPageOpensTheAppOrSaysWhereToGetIt(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t, func(config *app.Config, _ *app.Dependencies) {
		config.Apps.AppStoreURL = "https://apps.example/firnline"
	})
	code := *createOutingWithCode(server.SignUp()).InvitationCode

	body := string(server.GetPage("/invitation/" + code).Body)

	assert.Contains(t, body, `href="firnline://invitation/`+code+`"`)
	assert.Contains(t, body, `href="https://apps.example/firnline"`)
}

func TestInvitationPageHidesTheMeetingPoint(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	outing := createOutingWithCode(server.SignUp())

	response := server.GetPage("/invitation/" + *outing.InvitationCode)

	response.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(response.Body), outing.MeetingPoint)
}

func TestRevokedInvitationHasNoPage(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	organizer := server.SignUp()
	outing := createOutingWithCode(organizer)

	organizer.Delete("/outings/" + outing.ID.String() + "/invitation").RequireStatus(http.StatusOK)

	server.GetPage("/invitation/" + *outing.InvitationCode).RequireStatus(http.StatusNotFound)
}
