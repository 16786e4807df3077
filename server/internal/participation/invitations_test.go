package participation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestCodeMakesARequestForAPrivateOuting(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})

	outing := testkit.Decode[api.Outing](redeemCode(p.jonas, p.createCode()), http.StatusOK)

	assert.Equal(t, api.ParticipationStatusRequested, *outing.ParticipationStatus)
}

func TestCodeIgnoresCaseSeparatorsAndLookalikeDigits(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})
	assert.NoError(t, p.server.DB.Exec("UPDATE outings SET invitation_code = 'OIBCDEFG23'").Error)

	redeemCode(p.jonas, strings.ToLower(" 018CD–EFG 23\n")).RequireStatus(http.StatusOK)
}

func TestRepeatedCreateKeepsTheCode(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})
	code := p.createCode()

	assert.Equal(t, code, p.createCode())
}

func TestRevokedCodeIsRefused(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})
	code := p.createCode()

	p.lena.Delete(p.path + "/invitation").RequireStatus(http.StatusOK)

	redeemCode(p.jonas, code).RequireFieldError("code")
}

func TestOnlyTheOrganizerGetsTheCode(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.createCode()

	assert.Nil(t, p.getOuting(p.jonas).InvitationCode)
	p.jonas.Put(p.path+"/invitation", nil).RequireStatus(http.StatusForbidden)
}

func TestCodeLetsADeclinedClimberAskAgain(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.setStatus(p.lena, p.jonas, "declined").RequireStatus(http.StatusOK)

	redeemCode(p.jonas, p.createCode()).RequireStatus(http.StatusOK)
}

func TestCodeOfAFullOutingIsRefused(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"maxParticipants": 1})

	assert.Equal(t, "Outing full", redeemCode(p.jonas, p.createCode()).RequireError(http.StatusConflict).Message)
}

func TestTenUnknownCodesBlockFurtherAttempts(t *testing.T) {
	t.Parallel()
	p := newParty(t, testkit.JSON{"visibility": "private"})

	for range 10 {
		redeemCode(p.jonas, "AAAAAAAAAA").RequireFieldError("code")
	}

	redeemCode(p.jonas, p.createCode()).RequireStatus(http.StatusTooManyRequests)
}
