package deletion_test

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

const purgeDeadline = 30 * 24 * time.Hour

func requestDeletion(client *testkit.Client, password string) *testkit.Response {
	return client.Send(http.MethodDelete, "/me", testkit.JSON{"password": password})
}

func deleteAccount(client *testkit.Client) {
	requestDeletion(client, testkit.Password).RequireStatus(http.StatusNoContent)
}

func getOuting(client *testkit.Client, outing api.Outing) api.Outing {
	return testkit.Decode[api.Outing](client.Get("/outings/"+outing.ID.String()), http.StatusOK)
}

func TestWrongPasswordDeletesNothing(t *testing.T) {
	t.Parallel()
	climber := testkit.NewServer(t).SignUp()

	requestDeletion(climber, "wrong").RequireFieldError("password")

	climber.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionEndsSessionsAndSockets(t *testing.T) {
	t.Parallel()
	climber := testkit.NewServer(t).SignUp()
	socket := climber.OpenSocket()

	deleteAccount(climber)

	climber.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.ReadCloseCode())
}

func TestDeletionHidesProfile(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()

	deleteAccount(climber)

	server.SignUp().Get("/users/" + climber.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestDeletionIsConfirmedByMail(t *testing.T) {
	t.Parallel()
	climber := testkit.NewServer(t).SignUp()

	deleteAccount(climber)

	messages := climber.GetMail()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "within 30 days")
}

func TestDeletionCancelsOrganizedOutingAndTellsParticipants(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	organizer, partner := server.SignUp(), server.SignUp()
	outing := organizer.CreateOuting()
	server.AddParticipant(outing.ID, partner)

	deleteAccount(organizer)

	assert.Equal(t, api.OutingStatusCancelled, getOuting(partner, outing).Status)
	messages := partner.GetMail()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Subject, "cancelled")
}

func TestDeletionFreesSeats(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	organizer, partner := server.SignUp(), server.SignUp()
	outing := organizer.CreateOuting()
	server.AddParticipant(outing.ID, partner)

	deleteAccount(partner)

	assert.Equal(t, 1, getOuting(organizer, outing).ParticipantCount)
}

func TestDeletedAddressCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()
	deleteAccount(climber)
	newAccount := server.SignUp(testkit.JSON{"email": climber.Email})

	server.Clock.Advance(purgeDeadline)
	server.RunJobs()

	newAccount.Get("/me").RequireStatus(http.StatusOK)
}

func TestPartnerKeepsPastOutingAndChecklistAfterPurge(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	organizer, partner := server.SignUp(), server.SignUp()
	outing := organizer.CreateOuting()
	server.AddParticipant(outing.ID, partner)
	checklistPath := "/outings/" + outing.ID.String() + "/gear"
	partner.Put(checklistPath+"/"+partner.CreateGearItem().ID.String(), testkit.JSON{"quantity": 1, "packed": true}).RequireStatus(http.StatusOK)
	server.Clock.Set(outing.StartAt.Add(time.Hour))
	organizer.Post("/outings/"+outing.ID.String()+"/complete", nil).RequireStatus(http.StatusOK)

	deleteAccount(organizer)
	server.Clock.Advance(purgeDeadline)
	server.RunJobs()

	assert.Nil(t, getOuting(partner, outing).Organizer)
	assert.Len(t, testkit.Decode[api.Checklist](partner.Get(checklistPath), http.StatusOK).Items, 1)
}
