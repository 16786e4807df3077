package feed_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

const week = 7 * 24 * time.Hour

func getPostPath(post api.Post) string {
	return "/posts/" + post.ID.String()
}

func getPost(client *testkit.Client, post api.Post) api.Post {
	return testkit.Decode[api.Post](client.Get(getPostPath(post)), http.StatusOK)
}

func TestCreatePostKeepsThePhotoOrder(t *testing.T) {
	t.Parallel()
	author := testkit.NewServer(t).SignUp()

	first, second := author.UploadPhoto(api.MediaPurposePost), author.UploadPhoto(api.MediaPurposePost)
	post := author.CreatePost(testkit.JSON{"photoIds": []uuid.UUID{second.ID, first.ID}})
	assert.Equal(t, []string{second.URL, first.URL}, post.PhotoUrls)
}

func TestCreatePostReturnsTheStoredPostForARepeat(t *testing.T) {
	t.Parallel()
	author := testkit.NewServer(t).SignUp()

	post := author.CreatePost()
	assert.Equal(t, post, author.CreatePost(testkit.JSON{"id": post.ID, "caption": "Changed"}))
}

func TestCreatePostRefusesTheIDOfAnotherUsersPost(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, stranger := server.SignUp(), server.SignUp()

	stranger.Post("/posts", stranger.NewPostBody(testkit.JSON{"id": author.CreatePost().ID})).RequireStatus(http.StatusNotFound)
}

func TestCreatePostRefusesAnotherUsersUpload(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, stranger := server.SignUp(), server.SignUp()

	body := author.NewPostBody(testkit.JSON{"photoIds": []uuid.UUID{stranger.UploadPhoto(api.MediaPurposePost).ID}})
	assert.Equal(t, "media_missing", author.Post("/posts", body).RequireError(http.StatusUnprocessableEntity).Code)
}

func TestCreatePostRefusesAPhotoOfAnotherPost(t *testing.T) {
	t.Parallel()
	author := testkit.NewServer(t).SignUp()

	photos := testkit.JSON{"photoIds": []uuid.UUID{author.UploadPhoto(api.MediaPurposePost).ID}}
	author.CreatePost(photos)
	author.Post("/posts", author.NewPostBody(photos)).RequireFieldError("photoIds")
}

func TestCreatePostRefuses11Photos(t *testing.T) {
	t.Parallel()
	author := testkit.NewServer(t).SignUp()

	photoIDs := api.MapSlice(make([]int, 11), func(int) uuid.UUID { return uuid.New() })
	author.Post("/posts", author.NewPostBody(testkit.JSON{"photoIds": photoIDs})).RequireFieldError("photoIds")
}

func TestCreatePostLimitsTheCaptionTo2000CodePoints(t *testing.T) {
	t.Parallel()
	author := testkit.NewServer(t).SignUp()

	author.CreatePost(testkit.JSON{"caption": strings.Repeat("🏔", 2000)})
	author.Post("/posts", author.NewPostBody(testkit.JSON{"caption": strings.Repeat("a", 2001)})).RequireFieldError("caption")
}

func TestCreatePostRefusesAnUnknownSummit(t *testing.T) {
	t.Parallel()
	author := testkit.NewServer(t).SignUp()

	author.Post("/posts", author.NewPostBody(testkit.JSON{"summitId": uuid.New()})).RequireFieldError("summitId")
}

func TestCreatePostNamesOnlyTheExpiredUploads(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author := server.SignUp()
	expired := author.UploadPhoto(api.MediaPurposePost)
	server.Clock.Advance(week)
	body := author.NewPostBody(testkit.JSON{"photoIds": []uuid.UUID{expired.ID, author.UploadPhoto(api.MediaPurposePost).ID}})

	refusal := author.Post("/posts", body).RequireError(http.StatusUnprocessableEntity)

	assert.Len(t, *refusal.Fields, 1)
	assert.Contains(t, *refusal.Fields, expired.ID.String())
}

// outingFixture is the author's private outing, which has started. link holds the post fields that refer to it.
type outingFixture struct {
	author, stranger *testkit.Client
	outing           api.Outing
	link             testkit.JSON
}

func newOutingFixture(t *testing.T) outingFixture {
	server := testkit.NewServer(t)
	f := outingFixture{author: server.SignUp(), stranger: server.SignUp()}
	f.outing = f.author.CreateOuting()
	f.link = testkit.JSON{"outingId": f.outing.ID, "summitId": f.outing.SummitID}
	server.Clock.Advance(week)
	return f
}

func TestPrivateOutingOfAPostIsNamedOnlyToParticipants(t *testing.T) {
	t.Parallel()
	f := newOutingFixture(t)

	post := f.author.CreatePost(f.link)
	assert.Equal(t, f.outing.ID, post.OutingID.MustGet())
	assert.True(t, getPost(f.stranger, post).OutingID.IsNull())
}

func TestPostOutingMustBeTheAuthors(t *testing.T) {
	t.Parallel()
	f := newOutingFixture(t)

	f.stranger.Post("/posts", f.stranger.NewPostBody(f.link)).RequireFieldError("outingId")
}

func TestPostOutingMustHaveThePostsSummit(t *testing.T) {
	t.Parallel()
	f := newOutingFixture(t)

	f.author.Post("/posts", f.author.NewPostBody(testkit.JSON{"outingId": f.outing.ID})).RequireFieldError("outingId")
}

func TestPostOutingMustHaveStarted(t *testing.T) {
	t.Parallel()
	f := newOutingFixture(t)

	upcoming := f.author.CreateOuting()
	body := f.author.NewPostBody(testkit.JSON{"outingId": upcoming.ID, "summitId": upcoming.SummitID})
	f.author.Post("/posts", body).RequireFieldError("outingId")
}

func TestListPostsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()
	older := author.CreatePost()
	server.Clock.Advance(time.Minute)
	newer := viewer.CreatePost()

	firstPage := testkit.Decode[api.PostPage](viewer.Get("/posts?limit=1"), http.StatusOK)
	lastPage := testkit.Decode[api.PostPage](viewer.Get("/posts?limit=1&cursor="+firstPage.NextCursor.MustGet()), http.StatusOK)
	assert.Equal(t, []api.Post{newer, older}, append(firstPage.Items, lastPage.Items...))
	assert.True(t, lastPage.NextCursor.IsNull())
}

func TestListPostsFiltersByAuthor(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()
	older := author.CreatePost()
	viewer.CreatePost()

	page := testkit.Decode[api.PostPage](viewer.Get("/posts?authorId="+author.ID.String()), http.StatusOK)
	assert.Equal(t, []api.Post{older}, page.Items)
}

// deletedPostFixture is a post that viewer saw before author deleted it.
type deletedPostFixture struct {
	author, viewer *testkit.Client
	post           api.Post
}

func newDeletedPostFixture(t *testing.T) deletedPostFixture {
	server := testkit.NewServer(t)
	f := deletedPostFixture{author: server.SignUp(), viewer: server.SignUp()}
	f.post = f.author.CreatePost()
	f.viewer.Get(f.post.PhotoUrls[0]).RequireStatus(http.StatusOK)
	f.author.Delete(getPostPath(f.post)).RequireStatus(http.StatusNoContent)
	return f
}

func TestDeletedPostLeavesTheFeed(t *testing.T) {
	t.Parallel()
	f := newDeletedPostFixture(t)

	assert.Empty(t, f.viewer.ListPosts())
}

func TestDeletedPostHasNoAccessiblePhotos(t *testing.T) {
	t.Parallel()
	f := newDeletedPostFixture(t)

	f.viewer.Get(f.post.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
	f.author.Get(f.post.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
}

func TestRepeatedDeletePostSucceeds(t *testing.T) {
	t.Parallel()
	f := newDeletedPostFixture(t)

	f.author.Delete(getPostPath(f.post)).RequireStatus(http.StatusNoContent)
}

func TestPostStaysDeletedAfterALateCreate(t *testing.T) {
	t.Parallel()
	f := newDeletedPostFixture(t)

	f.author.Post("/posts", f.author.NewPostBody(testkit.JSON{"id": f.post.ID})).RequireStatus(http.StatusNotFound)
}

func TestOnlyItsAuthorDeletesAPost(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()

	viewer.Delete(getPostPath(author.CreatePost())).RequireStatus(http.StatusNotFound)
}

func TestRepeatedLikeCountsOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()

	post := author.CreatePost()
	viewer.LikePost(post.ID)
	assert.Equal(t, 1, viewer.LikePost(post.ID).LikeCount)
}

func TestUnlikeRemovesOnlyTheCallersLike(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()

	post := author.CreatePost()
	author.LikePost(post.ID)
	viewer.LikePost(post.ID)
	unliked := testkit.Decode[api.Post](viewer.Put(getPostPath(post)+"/like", testkit.JSON{"isLiked": false}), http.StatusOK)
	assert.False(t, unliked.IsLiked)
	assert.Equal(t, 1, unliked.LikeCount)
	assert.True(t, getPost(author, post).IsLiked)
}

func TestDeletedAccountLeavesNoPostCommentOrLike(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"requested": "UPDATE users SET deletion_requested_at = now() WHERE id = ?",
		"purged":    "DELETE FROM users WHERE id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			server := testkit.NewServer(t)
			deletedUser, viewer := server.SignUp(), server.SignUp()
			deletedUserPost, viewerPost := deletedUser.CreatePost(), viewer.CreatePost()
			deletedUser.LikePost(viewerPost.ID)
			deletedUser.CreateComment(viewerPost.ID)

			require.NoError(t, server.DB.Exec(statement, deletedUser.ID).Error)

			assert.Equal(t, []api.Post{viewerPost}, viewer.ListPosts())
			assert.Empty(t, listComments(viewer, viewerPost))
			viewer.Get(deletedUserPost.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
		})
	}
}
