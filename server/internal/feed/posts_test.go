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

func TestCreatePost(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, stranger := server.SignUp(), server.SignUp()

	t.Run("keeps the order of the photos", func(t *testing.T) {
		first, second := author.UploadPhoto(api.MediaPurposePost), author.UploadPhoto(api.MediaPurposePost)
		post := author.CreatePost(testkit.JSON{"photoIds": []uuid.UUID{second.ID, first.ID}})
		assert.Equal(t, []string{second.URL, first.URL}, post.PhotoUrls)
	})
	t.Run("returns the stored post for a repeat", func(t *testing.T) {
		post := author.CreatePost()
		assert.Equal(t, post, author.CreatePost(testkit.JSON{"id": post.ID, "caption": "Changed"}))
	})
	t.Run("refuses the id of another user's post", func(*testing.T) {
		stranger.Post("/posts", stranger.NewPostBody(testkit.JSON{"id": author.CreatePost().ID})).RequireStatus(http.StatusNotFound)
	})
	t.Run("refuses another user's upload", func(t *testing.T) {
		body := author.NewPostBody(testkit.JSON{"photoIds": []uuid.UUID{stranger.UploadPhoto(api.MediaPurposePost).ID}})
		assert.Equal(t, "media_missing", author.Post("/posts", body).RequireError(http.StatusUnprocessableEntity).Code)
	})
	t.Run("refuses a photo that is in another post", func(*testing.T) {
		photos := testkit.JSON{"photoIds": []uuid.UUID{author.UploadPhoto(api.MediaPurposePost).ID}}
		author.CreatePost(photos)
		author.Post("/posts", author.NewPostBody(photos)).RequireFieldError("photoIds")
	})
	t.Run("refuses 11 photos", func(*testing.T) {
		photoIDs := api.MapSlice(make([]int, 11), func(int) uuid.UUID { return uuid.New() })
		author.Post("/posts", author.NewPostBody(testkit.JSON{"photoIds": photoIDs})).RequireFieldError("photoIds")
	})
	t.Run("limits the caption to 2,000 code points", func(*testing.T) {
		author.CreatePost(testkit.JSON{"caption": strings.Repeat("🏔", 2000)})
		author.Post("/posts", author.NewPostBody(testkit.JSON{"caption": strings.Repeat("a", 2001)})).RequireFieldError("caption")
	})
	t.Run("refuses an unknown summit", func(*testing.T) {
		author.Post("/posts", author.NewPostBody(testkit.JSON{"summitId": uuid.New()})).RequireFieldError("summitId")
	})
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

func TestPostOuting(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, stranger := server.SignUp(), server.SignUp()
	outing := author.CreateOuting()
	server.Clock.Advance(week)
	link := testkit.JSON{"outingId": outing.ID, "summitId": outing.SummitID}

	t.Run("is named only to the participants if private", func(t *testing.T) {
		post := author.CreatePost(link)
		assert.Equal(t, outing.ID, post.OutingID.MustGet())
		assert.True(t, getPost(stranger, post).OutingID.IsNull())
	})
	t.Run("must be the author's", func(*testing.T) {
		stranger.Post("/posts", stranger.NewPostBody(link)).RequireFieldError("outingId")
	})
	t.Run("must go to the post's summit", func(*testing.T) {
		author.Post("/posts", author.NewPostBody(testkit.JSON{"outingId": outing.ID})).RequireFieldError("outingId")
	})
	t.Run("must have started", func(*testing.T) {
		upcoming := author.CreateOuting()
		body := author.NewPostBody(testkit.JSON{"outingId": upcoming.ID, "summitId": upcoming.SummitID})
		author.Post("/posts", body).RequireFieldError("outingId")
	})
}

func TestListPosts(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()
	older := author.CreatePost()
	server.Clock.Advance(time.Minute)
	newer := viewer.CreatePost()

	t.Run("pages newest first", func(t *testing.T) {
		firstPage := testkit.Decode[api.PostPage](viewer.Get("/posts?limit=1"), http.StatusOK)
		lastPage := testkit.Decode[api.PostPage](viewer.Get("/posts?limit=1&cursor="+firstPage.NextCursor.MustGet()), http.StatusOK)
		assert.Equal(t, []api.Post{newer, older}, append(firstPage.Items, lastPage.Items...))
		assert.True(t, lastPage.NextCursor.IsNull())
	})
	t.Run("filters by author", func(t *testing.T) {
		page := testkit.Decode[api.PostPage](viewer.Get("/posts?authorId="+author.ID.String()), http.StatusOK)
		assert.Equal(t, []api.Post{older}, page.Items)
	})
}

func TestDeletePost(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()
	post := author.CreatePost()
	viewer.Get(post.PhotoUrls[0]).RequireStatus(http.StatusOK)
	author.Delete(getPostPath(post)).RequireStatus(http.StatusNoContent)

	t.Run("takes the post out of the feed", func(t *testing.T) {
		assert.Empty(t, viewer.ListPosts())
	})
	t.Run("ends access to its photos", func(*testing.T) {
		viewer.Get(post.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
		author.Get(post.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
	})
	t.Run("succeeds again", func(*testing.T) {
		author.Delete(getPostPath(post)).RequireStatus(http.StatusNoContent)
	})
	t.Run("is not undone by a late create", func(*testing.T) {
		author.Post("/posts", author.NewPostBody(testkit.JSON{"id": post.ID})).RequireStatus(http.StatusNotFound)
	})
	t.Run("is refused to another user", func(*testing.T) {
		viewer.Delete(getPostPath(author.CreatePost())).RequireStatus(http.StatusNotFound)
	})
}

func TestSetLike(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	author, viewer := server.SignUp(), server.SignUp()

	t.Run("counts a repeat once", func(t *testing.T) {
		post := author.CreatePost()
		viewer.LikePost(post.ID)
		assert.Equal(t, 1, viewer.LikePost(post.ID).LikeCount)
	})
	t.Run("removes only the caller's like", func(t *testing.T) {
		post := author.CreatePost()
		author.LikePost(post.ID)
		viewer.LikePost(post.ID)
		unliked := testkit.Decode[api.Post](viewer.Put(getPostPath(post)+"/like", testkit.JSON{"isLiked": false}), http.StatusOK)
		assert.False(t, unliked.IsLiked)
		assert.Equal(t, 1, unliked.LikeCount)
		assert.True(t, getPost(author, post).IsLiked)
	})
}

func TestDeletedAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	deletedUser, viewer := server.SignUp(), server.SignUp()
	deletedUserPost, viewerPost := deletedUser.CreatePost(), viewer.CreatePost()
	deletedUser.LikePost(viewerPost.ID)
	deletedUser.CreateComment(viewerPost.ID)

	for _, stage := range []struct{ name, statement string }{
		{"leaves no post, comment or like once requested", "UPDATE users SET deletion_requested_at = now() WHERE id = ?"},
		{"leaves none after the purge", "DELETE FROM users WHERE id = ?"},
	} {
		t.Run(stage.name, func(t *testing.T) {
			require.NoError(t, server.DB.Exec(stage.statement, deletedUser.ID).Error)
			assert.Equal(t, []api.Post{viewerPost}, viewer.ListPosts())
			assert.Empty(t, listComments(viewer, viewerPost))
			viewer.Get(deletedUserPost.PhotoUrls[0]).RequireStatus(http.StatusNotFound)
		})
	}
}
