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

func TestComments(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, commenter := server.SignUp(), server.SignUp()

	t.Run("are listed newest first and counted", func(t *testing.T) {
		post := author.CreatePost()
		older := commenter.CreateComment(post.ID)
		server.Clock.Advance(time.Minute)
		newer := author.CreateComment(post.ID)
		assert.Equal(t, []api.Comment{newer, older}, listComments(author, post))
		assert.Equal(t, 2, getPost(author, post).CommentCount)
	})
	t.Run("are stored and announced once when repeated", func(t *testing.T) {
		recipient := server.SignUp()
		post := recipient.CreatePost()
		comment := commenter.CreateComment(post.ID)
		sendComment(commenter, post, comment.ID, "Changed").RequireStatus(http.StatusCreated)
		assert.Equal(t, []api.Comment{comment}, listComments(recipient, post))
		assert.Len(t, testkit.Decode[api.NotificationPage](recipient.Get("/notifications"), http.StatusOK).Items, 1)
	})
	t.Run("take 1 to 1,000 characters", func(*testing.T) {
		post := author.CreatePost()
		sendComment(commenter, post, uuid.New(), strings.Repeat("é", 1000)).RequireStatus(http.StatusCreated)
		sendComment(commenter, post, uuid.New(), strings.Repeat("é", 1001)).RequireFieldError("body")
		sendComment(commenter, post, uuid.New(), " \n").RequireFieldError("body")
	})
	t.Run("stay deleted after a late create", func(t *testing.T) {
		post := author.CreatePost()
		comment := commenter.CreateComment(post.ID)
		commenter.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNoContent)
		sendComment(commenter, post, comment.ID, comment.Body).RequireStatus(http.StatusNotFound)
		assert.Empty(t, listComments(author, post))
	})
	t.Run("are deleted only by their author", func(*testing.T) {
		comment := commenter.CreateComment(author.CreatePost().ID)
		author.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNotFound)
	})
}

func TestBlock(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	blocker, blocked, bystander := server.SignUp(), server.SignUp(), server.SignUp()
	blockerPost, blockedPost, bystanderPost := blocker.CreatePost(), blocked.CreatePost(), bystander.CreatePost()
	blocked.CreateComment(bystanderPost.ID)
	blocker.BlockUser(blocked.ID)

	t.Run("hides posts in both directions", func(t *testing.T) {
		assert.NotContains(t, blocker.ListPosts(), blockedPost)
		assert.NotContains(t, blocked.ListPosts(), blockerPost)
		assert.Len(t, bystander.ListPosts(), 3)
	})
	t.Run("hides photos", func(*testing.T) {
		blocked.Get(blockerPost.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
	})
	t.Run("hides comments and leaves them out of the count", func(t *testing.T) {
		assert.Empty(t, listComments(blocker, bystanderPost))
		assert.Zero(t, getPost(blocker, bystanderPost).CommentCount)
		assert.Equal(t, 1, getPost(bystander, bystanderPost).CommentCount)
	})
	t.Run("refuses comments and likes", func(*testing.T) {
		sendComment(blocked, blockerPost, uuid.New(), "Hello").RequireStatus(http.StatusNotFound)
		blocked.Put(getPostPath(blockerPost)+"/like", testkit.JSON{"isLiked": true}).RequireStatus(http.StatusNotFound)
	})
}
