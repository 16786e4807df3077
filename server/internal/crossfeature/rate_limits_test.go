package crossfeature_test

import (
	"net/http"
	"testing"

	"firnline/dev/testkit"
)

func TestFullHutBehindOneAddressIsNotRateLimited(t *testing.T) {
	t.Parallel()
	const guestCount = 120
	server := testkit.NewServer(t)

	for range guestCount {
		guest := server.SignUpUnverified()
		guest.Post("/auth/login", testkit.JSON{"email": guest.Email, "password": wrongPassword}).RequireStatus(http.StatusUnauthorized)
		guest.Post("/auth/password-reset", testkit.JSON{"email": guest.Email}).RequireStatus(http.StatusNoContent)
		guest.Post("/invitations/redeem", testkit.JSON{"code": "AAAAA-AAAAA"}).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestWeekOfQueuedWritesIsNotRateLimited(t *testing.T) {
	t.Parallel()
	const itemCount = 160
	lena := testkit.NewServer(t).SignUp()
	checklistPath := "/outings/" + lena.CreateOuting().ID.String() + "/gear/"

	for range itemCount {
		item := lena.CreateGearItem()
		lena.Put(checklistPath+item.ID.String(), testkit.JSON{"quantity": 1, "packed": true}).RequireStatus(http.StatusOK)
	}
}
