package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/realtime"
)

// fixture is a server with one post, and users in each part.
type fixture struct {
	*testkit.Server
	author, viewer, moderator *testkit.Client
	post                      api.Post
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testkit.NewServer(t)
	author := server.SignUp()
	return fixture{server, author, server.SignUp(), server.SignUpWithRole(api.RoleModerator), author.CreatePost()}
}

// reportPost reports the post concurrently as reporterCount new users, and returns them.
func (f fixture) reportPost(t *testing.T, reporterCount int) []*testkit.Client {
	reporters := api.MapSlice(make([]int, reporterCount), func(int) *testkit.Client { return f.SignUp() })
	statuses := testkit.CountStatuses(reporterCount, func(index int) *testkit.Response {
		return reporters[index].Report(api.ReportTargetTypePost, f.post.ID)
	})
	require.Equal(t, map[int]int{http.StatusNoContent: reporterCount}, statuses)
	return reporters
}

func (f fixture) listCases() []api.ReportCase {
	return testkit.Decode[api.ReportCasePage](f.moderator.Get("/moderation/reports"), http.StatusOK).Items
}

func resolveCase(client *testkit.Client, caseID uuid.UUID, action api.ReportAction) *testkit.Response {
	return client.Post("/moderation/reports/"+caseID.String()+"/resolution", testkit.JSON{"action": action})
}

func (f fixture) resolveFirstCase(action api.ReportAction) {
	resolveCase(f.moderator, f.listCases()[0].ID, action).RequireStatus(http.StatusNoContent)
}

func (f fixture) suspendAuthor() {
	f.viewer.Report(api.ReportTargetTypeUser, f.author.ID).RequireStatus(http.StatusNoContent)
	f.resolveFirstCase(api.ReportActionSuspend)
}

func (f fixture) logInAuthor() *testkit.Response {
	return f.NewClient("").Post("/auth/login", testkit.JSON{"email": f.author.Email, "password": testkit.Password})
}

func TestOneUserReportingThreeTimesHidesNothing(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.viewer.Report(api.ReportTargetTypePost, f.post.ID).RequireStatus(http.StatusNoContent)
	}

	assert.Len(t, f.viewer.ListPosts(), 1)
	assert.Equal(t, 1, f.listCases()[0].ReportCount)
}

func TestTwoReportersHideNothing(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 2)

	assert.Len(t, f.viewer.ListPosts(), 1)
}

func TestThreeReportersHideThePostAndItsPhotos(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 3)

	assert.Empty(t, f.viewer.ListPosts())
	f.viewer.Get(f.post.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
}

func TestAuthorSeesAHiddenPostMarkedHidden(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 3)

	assert.True(t, f.author.ListPosts()[0].Hidden)
}

func TestThreeReportsFormOneCaseWithTheContent(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 3)

	cases := f.listCases()
	assert.Equal(t, []api.ReportCase{{
		ID: cases[0].ID, TargetType: api.ReportTargetTypePost, TargetID: f.post.ID, User: f.post.Author,
		Text: f.post.Caption, PhotoUrls: f.post.PhotoUrls, Hidden: true, CreatedAt: testkit.StartTime,
		ReportCount: 3, Reasons: []api.ReportReason{{Reason: "Spam", Count: 3}},
	}}, cases)
	f.moderator.Get(f.post.PhotoUrls[0]).RequireStatus(http.StatusOK)
}

func TestReportRefusesTheCallersOwnPost(t *testing.T) {
	f := newFixture(t)

	f.author.Report(api.ReportTargetTypePost, f.post.ID).RequireStatus(http.StatusUnprocessableEntity)
}

func TestReportRefusesAnUnknownTarget(t *testing.T) {
	f := newFixture(t)

	for _, targetType := range []api.ReportTargetType{api.ReportTargetTypePost, api.ReportTargetTypeComment, api.ReportTargetTypeUser} {
		f.viewer.Report(targetType, uuid.New()).RequireStatus(http.StatusNotFound)
	}
}

func TestDismissRestoresThePostAgainstTheSameReporters(t *testing.T) {
	f := newFixture(t)
	reporters := f.reportPost(t, 3)

	f.resolveFirstCase(api.ReportActionDismiss)
	for _, reporter := range reporters {
		reporter.Report(api.ReportTargetTypePost, f.post.ID).RequireStatus(http.StatusNoContent)
	}

	assert.Len(t, f.viewer.ListPosts(), 1)
}

func TestReportingARestoredPostAgainOpensANewCase(t *testing.T) {
	f := newFixture(t)
	reporter := f.reportPost(t, 1)[0]
	f.resolveFirstCase(api.ReportActionDismiss)

	reporter.Report(api.ReportTargetTypePost, f.post.ID).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listCases(), 1)
}

func TestDismissNeverRestoresThePostOfADeletedAccount(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 3)
	caseID := f.listCases()[0].ID
	require.NoError(t, f.DB.Exec("UPDATE users SET deletion_requested_at = now() WHERE id = ?", f.author.ID).Error)

	resolveCase(f.moderator, caseID, api.ReportActionDismiss).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.viewer.ListPosts())
}

func TestHiddenPostStaysInTheQueueAfterItsReportersArePurged(t *testing.T) {
	f := newFixture(t)
	for _, reporter := range f.reportPost(t, 3) {
		require.NoError(t, f.DB.Exec("DELETE FROM users WHERE id = ?", reporter.ID).Error)
	}

	assert.Len(t, f.listCases(), 1)
}

func TestRemoveDeletesThePostAndMailsItsAuthor(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 1)

	f.resolveFirstCase(api.ReportActionRemove)

	assert.Empty(t, f.author.ListPosts())
	f.RunJobs()
	messages := f.author.GetMail()
	assert.Equal(t, "Your post was removed", messages[len(messages)-1].Subject)
}

func TestRemoveDeletesAComment(t *testing.T) {
	f := newFixture(t)
	comment := f.viewer.CreateComment(f.post.ID)
	f.author.Report(api.ReportTargetTypeComment, comment.ID).RequireStatus(http.StatusNoContent)
	require.Equal(t, comment.Body, f.listCases()[0].Text)

	f.resolveFirstCase(api.ReportActionRemove)

	assert.Zero(t, f.author.ListPosts()[0].CommentCount)
}

func TestDeletingAPostClosesItsCase(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 1)

	f.author.Delete("/posts/" + f.post.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listCases())
}

func TestClosedCaseCannotBeResolvedAgain(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 1)
	caseID := f.listCases()[0].ID
	f.Clock.Advance(time.Minute)
	f.viewer.Report(api.ReportTargetTypeUser, f.author.ID).RequireStatus(http.StatusNoContent)
	f.resolveFirstCase(api.ReportActionDismiss)

	resolveCase(f.moderator, caseID, api.ReportActionRemove).RequireStatus(http.StatusConflict)
}

func TestSuspensionClosesSockets(t *testing.T) {
	f := newFixture(t)
	socket := f.author.OpenSocket()
	f.suspendAuthor()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.ReadCloseCode())
}

func TestSuspensionEndsSessions(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	f.author.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSuspensionRefusesSignIn(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	f.logInAuthor().RequireStatus(http.StatusForbidden)
}

func TestSuspensionHidesPosts(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	assert.Empty(t, f.viewer.ListPosts())
}

func TestSuspensionIsListed(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	page := testkit.Decode[api.SuspensionPage](f.moderator.Get("/moderation/suspensions"), http.StatusOK)
	assert.Equal(t, []api.Suspension{{User: f.post.Author, SuspendedAt: testkit.StartTime}}, page.Items)
}

func (f fixture) liftSuspension() {
	f.moderator.Delete("/moderation/suspensions/" + f.author.ID.String()).RequireStatus(http.StatusNoContent)
}

func TestLiftedSuspensionRestoresSignIn(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	f.liftSuspension()

	f.logInAuthor().RequireStatus(http.StatusOK)
}

func TestLiftedSuspensionRestoresPosts(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	f.liftSuspension()

	assert.Len(t, f.viewer.ListPosts(), 1)
}

func TestLiftedSuspensionRestoresNoSession(t *testing.T) {
	f := newFixture(t)
	f.suspendAuthor()

	f.liftSuspension()

	f.author.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	f := newFixture(t)
	f.viewer.Report(api.ReportTargetTypeUser, f.SignUpWithRole(api.RoleModerator).ID).RequireStatus(http.StatusNoContent)

	resolveCase(f.moderator, f.listCases()[0].ID, api.ReportActionSuspend).RequireStatus(http.StatusForbidden)
}

func TestModeratorCannotResolveReportsOnTheirOwnPost(t *testing.T) {
	f := newFixture(t)
	reported := f.SignUpWithRole(api.RoleModerator)
	f.viewer.Report(api.ReportTargetTypePost, reported.CreatePost().ID).RequireStatus(http.StatusNoContent)

	resolveCase(reported, f.listCases()[0].ID, api.ReportActionDismiss).RequireStatus(http.StatusForbidden)
}

func TestQueueOmitsReportsAboutTheModerator(t *testing.T) {
	f := newFixture(t)

	f.viewer.Report(api.ReportTargetTypeUser, f.moderator.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listCases())
}

func TestReviewIsForModeratorsOnly(t *testing.T) {
	f := newFixture(t)
	f.reportPost(t, 1)

	f.viewer.Get("/moderation/reports").RequireStatus(http.StatusForbidden)
	resolveCase(f.viewer, f.listCases()[0].ID, api.ReportActionRemove).RequireStatus(http.StatusForbidden)
	f.viewer.Get("/moderation/suspensions").RequireStatus(http.StatusForbidden)
	f.viewer.Delete("/moderation/suspensions/" + f.author.ID.String()).RequireStatus(http.StatusForbidden)
}

func TestSuspensionMailLinksToTheAppealAndTheDeletion(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()

	server.SuspendUser(lena)

	messages := lena.GetMail()
	require.Len(t, messages, 1)
	assert.Regexp(t, `(?s)https?://\S+/contact.*https?://\S+/delete-account`, messages[0].Body)
}
