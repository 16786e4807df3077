package feed_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func listComments(client *testkit.Client, post api.Post) []api.Comment {
	return testkit.Decode[api.CommentPage](client.Get(getPostPath(post)+"/comments"), http.StatusOK).Items
}

func sendComment(client *testkit.Client, post api.Post, commentID uuid.UUID, body string) *testkit.Response {
	return client.Post(getPostPath(post)+"/comments", testkit.JSON{"id": commentID, "body": body})
}

func TestCommentsAreListedNewestFirstAndCounted(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, commenter := server.SignUp(), server.SignUp()

	post := author.CreatePost()
	older := commenter.CreateComment(post.ID)
	server.Clock.Advance(time.Minute)
	newer := author.CreateComment(post.ID)
	assert.Equal(t, []api.Comment{newer, older}, listComments(author, post))
	assert.Equal(t, 2, getPost(author, post).CommentCount)
}

func TestRepeatedCommentIsStoredAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	commenter := server.SignUp()

	recipient := server.SignUp()
	post := recipient.CreatePost()
	comment := commenter.CreateComment(post.ID)
	sendComment(commenter, post, comment.ID, "Changed").RequireStatus(http.StatusCreated)
	assert.Equal(t, []api.Comment{comment}, listComments(recipient, post))
	assert.Len(t, testkit.Decode[api.NotificationPage](recipient.Get("/notifications"), http.StatusOK).Items, 1)
}

func TestCommentTakes1To1000Characters(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, commenter := server.SignUp(), server.SignUp()

	post := author.CreatePost()
	sendComment(commenter, post, uuid.New(), strings.Repeat("é", 1000)).RequireStatus(http.StatusCreated)
	sendComment(commenter, post, uuid.New(), strings.Repeat("é", 1001)).RequireFieldError("body")
	sendComment(commenter, post, uuid.New(), " \n").RequireFieldError("body")
}

func TestCommentStaysDeletedAfterALateCreate(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, commenter := server.SignUp(), server.SignUp()

	post := author.CreatePost()
	comment := commenter.CreateComment(post.ID)
	commenter.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNoContent)
	sendComment(commenter, post, comment.ID, comment.Body).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listComments(author, post))
}

func TestBystanderCannotDeleteAComment(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	comment := server.SignUp().CreateComment(server.SignUp().CreatePost().ID)

	server.SignUp().Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestAuthorDeletesACommentOnTheirPost(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author := server.SignUp()
	post := author.CreatePost()
	comment := server.SignUp().CreateComment(post.ID)

	author.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listComments(author, post))
}

func TestLikeReachesTheAuthorsSocket(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author := server.SignUp()
	post, socket := author.CreatePost(), author.OpenSocket()

	server.SignUp().LikePost(post.ID)

	assert.Equal(t, post.ID, testkit.ReadEvent[api.PostReference](socket, "post_changed").PostID)
}

// blockFixture is three users with a post each. The blocked user has commented on the bystander's.
type blockFixture struct {
	blocker, blocked, bystander             *testkit.Client
	blockerPost, blockedPost, bystanderPost api.Post
}

func newBlockFixture(t *testing.T) blockFixture {
	server := testkit.NewServer(t)
	f := blockFixture{blocker: server.SignUp(), blocked: server.SignUp(), bystander: server.SignUp()}
	f.blockerPost, f.blockedPost, f.bystanderPost = f.blocker.CreatePost(), f.blocked.CreatePost(), f.bystander.CreatePost()
	f.blocked.CreateComment(f.bystanderPost.ID)
	f.blocker.BlockUser(f.blocked.ID)
	return f
}

func TestBlockHidesPostsInBothDirections(t *testing.T) {
	t.Parallel()
	f := newBlockFixture(t)

	assert.NotContains(t, f.blocker.ListPosts(), f.blockedPost)
	assert.NotContains(t, f.blocked.ListPosts(), f.blockerPost)
	assert.Len(t, f.bystander.ListPosts(), 3)
}

func TestBlockHidesPhotos(t *testing.T) {
	t.Parallel()
	f := newBlockFixture(t)

	f.blocked.Get(f.blockerPost.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
}

func TestBlockHidesCommentsFromListAndCount(t *testing.T) {
	t.Parallel()
	f := newBlockFixture(t)

	assert.Empty(t, listComments(f.blocker, f.bystanderPost))
	assert.Zero(t, getPost(f.blocker, f.bystanderPost).CommentCount)
	assert.Equal(t, 1, getPost(f.bystander, f.bystanderPost).CommentCount)
}

func TestBlockRefusesCommentsAndLikes(t *testing.T) {
	t.Parallel()
	f := newBlockFixture(t)

	sendComment(f.blocked, f.blockerPost, uuid.New(), "Hello").RequireStatus(http.StatusNotFound)
	f.blocked.Put(getPostPath(f.blockerPost)+"/like", testkit.JSON{"isLiked": true}).RequireStatus(http.StatusNotFound)
}
