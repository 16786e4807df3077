package participation_test

import (
	"net/http"
	"testing"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// party is an open outing for 4 that Lena organizes, and Jonas, who has not asked to join.
type party struct {
	server *testkit.Server
	lena   *testkit.Client
	jonas  *testkit.Client
	outing api.Outing
	path   string
}

func newParty(t *testing.T, overrides ...testkit.JSON) party {
	t.Helper()
	server := testkit.NewServer(t)
	lena := server.SignUp(testkit.JSON{"displayName": "Lena"})
	outing := lena.CreateOuting(append([]testkit.JSON{{"visibility": "open"}}, overrides...)...)
	return party{
		server: server, lena: lena, jonas: server.SignUp(testkit.JSON{"displayName": "Jonas"}),
		outing: outing, path: "/outings/" + outing.ID.String(),
	}
}

func (p party) join(client *testkit.Client) *testkit.Response {
	return client.Post(p.path+"/participations", nil)
}

func (p party) setStatus(caller, subject *testkit.Client, status string) *testkit.Response {
	return caller.Patch(p.path+"/participations/"+subject.ID.String(), testkit.JSON{"status": status})
}

func (p party) getOuting(client *testkit.Client) api.Outing {
	return testkit.Decode[api.Outing](client.Get(p.path), http.StatusOK)
}

func (p party) createCode() string {
	return *testkit.Decode[api.Outing](p.lena.Put(p.path+"/invitation", nil), http.StatusOK).InvitationCode
}

func redeemCode(client *testkit.Client, code string) *testkit.Response {
	return client.Post("/invitations/redeem", testkit.JSON{"code": code})
}

func getNames(users []api.PublicUser) []string {
	return api.MapSlice(users, func(user api.PublicUser) string { return user.DisplayName })
}

func listOutings(client *testkit.Client, scope string) []api.Outing {
	return testkit.Decode[api.OutingPage](client.Get("/outings?scope="+scope), http.StatusOK).Items
}

func listNotifications(client *testkit.Client) []api.Notification {
	return testkit.Decode[api.NotificationPage](client.Get("/notifications"), http.StatusOK).Items
}
