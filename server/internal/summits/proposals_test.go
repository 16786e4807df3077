package summits_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

const proposalsPath = "/moderation/summit-proposals"

type proposal struct {
	server           *testkit.Server
	owner, moderator *testkit.Client
	summit           api.Summit
}

func startWithProposal(t *testing.T) proposal {
	t.Helper()
	server, owner, summit := startWithPersonalSummit(t)
	owner.Patch(getPath(summit), testkit.JSON{"isProposed": true}).RequireStatus(http.StatusOK)
	return proposal{server, owner, server.SignUpWithRole(api.RoleModerator), summit}
}

func (p proposal) sendDecision(decision testkit.JSON) *testkit.Response {
	return p.moderator.Put(proposalsPath+"/"+p.summit.ID.String()+"/decision", decision)
}

// mergeIntoNewSummit returns the id of the catalog summit that replaces the proposed one.
func (p proposal) mergeIntoNewSummit() uuid.UUID {
	targetID := p.server.CreateSummit().ID
	p.sendDecision(testkit.JSON{"action": "merge", "mergeIntoId": targetID}).RequireStatus(http.StatusNoContent)
	return targetID
}

func TestModeratorsListOnlyProposedSummits(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)
	p.owner.CreatePersonalSummit(testkit.JSON{"name": "Not proposed"})

	assert.Equal(t, []string{"Pilatus"}, listNames(p.moderator.Get(proposalsPath)))
}

func TestAnAdoptedSummitIsListedForEveryone(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)

	p.sendDecision(testkit.JSON{"action": "adopt"}).RequireStatus(http.StatusNoContent)

	assertListed(t, p.server.SignUp(), p.summit, true)
}

func TestAnAdoptedSummitNoLongerBelongsToItsCreator(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)

	p.sendDecision(testkit.JSON{"action": "adopt"}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNames(p.owner.Get("/me/summits")))
	p.owner.Patch(getPath(p.summit), testkit.JSON{"name": "Mine"}).RequireStatus(http.StatusForbidden)
}

func TestTheOwnerSeesThatAProposalWasDeclined(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)

	p.sendDecision(testkit.JSON{"action": "decline"}).RequireStatus(http.StatusNoContent)

	summit := testkit.Decode[api.Summit](p.owner.Get(getPath(p.summit)), http.StatusOK)
	assert.Equal(t, new(api.SummitProposalStatusDeclined), summit.ProposalStatus)
}

func TestAWithdrawnProposalCannotBeAdopted(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)
	p.owner.Patch(getPath(p.summit), testkit.JSON{"isProposed": false}).RequireStatus(http.StatusOK)

	p.sendDecision(testkit.JSON{"action": "adopt"}).RequireStatus(http.StatusConflict)
}

func TestADecisionCanBeRepeated(t *testing.T) {
	t.Parallel()
	for _, action := range []string{"adopt", "merge", "decline"} {
		t.Run(action, func(t *testing.T) {
			t.Parallel()
			p := startWithProposal(t)
			decision := testkit.JSON{"action": action, "mergeIntoId": p.server.CreateSummit().ID}

			p.sendDecision(decision).RequireStatus(http.StatusNoContent)
			p.sendDecision(decision).RequireStatus(http.StatusNoContent)
		})
	}
}

func TestOutingsPostsAndBookingsFollowAMerge(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)
	reference := testkit.JSON{"summitId": p.summit.ID}
	outing, post := p.owner.CreateOuting(reference), p.owner.CreatePost(reference)
	booking := testkit.Decode[api.Booking](p.owner.Post("/bookings", newBookingBody(p.server.SignUpGuide(), p.summit)), http.StatusCreated)

	targetID := p.mergeIntoNewSummit()

	assert.Equal(t, targetID, getOuting(p.owner, outing.ID).SummitID)
	assert.Equal(t, targetID, testkit.Decode[api.Post](p.owner.Get("/posts/"+post.ID.String()), http.StatusOK).Summit.ID)
	assert.Equal(t, targetID, testkit.Decode[api.Booking](p.owner.Get("/bookings/"+booking.ID.String()), http.StatusOK).Summit.ID)
}

func TestALateWriteFollowsAMerge(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)
	targetID := p.mergeIntoNewSummit()
	reference := testkit.JSON{"summitId": p.summit.ID}

	assert.Equal(t, targetID, p.owner.CreateOuting(reference).SummitID)
	assert.Equal(t, targetID, p.owner.CreatePost(reference).Summit.ID)
	assert.Equal(t, targetID, p.owner.CreatePersonalSummit(testkit.JSON{"id": p.summit.ID}).ID)
}

func TestAMergeNeedsACatalogSummit(t *testing.T) {
	t.Parallel()
	p := startWithProposal(t)

	for _, targetID := range []uuid.UUID{p.summit.ID, uuid.New(), p.server.CreateSummit(archiveSummit).ID} {
		p.sendDecision(testkit.JSON{"action": "merge", "mergeIntoId": targetID}).RequireFieldError("mergeIntoId")
	}
	p.sendDecision(testkit.JSON{"action": "merge"}).RequireFieldError("mergeIntoId")
}
