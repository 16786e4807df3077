package testkit

import (
	"net/http"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// NewPostBody returns a valid body for POST /posts, with a new photo, on a new summit unless
// overrides has a summitId.
func (c *Client) NewPostBody(overrides ...JSON) JSON {
	c.server.t.Helper()
	body := mergeJSON(JSON{
		"id": uuid.New(), "caption": "Firm snow all the way.", "photoIds": []uuid.UUID{c.UploadPhoto(api.MediaPurposePost).ID},
	}, overrides)
	if body["summitId"] == nil {
		body["summitId"] = c.server.CreateSummit().ID
	}
	return body
}

// CreatePost publishes a post by the client.
func (c *Client) CreatePost(overrides ...JSON) api.Post {
	c.server.t.Helper()
	return Decode[api.Post](c.Post("/posts", c.NewPostBody(overrides...)), http.StatusCreated)
}

// CreateComment comments on a post.
func (c *Client) CreateComment(postID uuid.UUID) api.Comment {
	c.server.t.Helper()
	body := JSON{"id": uuid.New(), "body": "Well done!"}
	return Decode[api.CommentResult](c.Post("/posts/"+postID.String()+"/comments", body), http.StatusCreated).Comment
}

// LikePost likes a post, and returns it.
func (c *Client) LikePost(postID uuid.UUID) api.Post {
	c.server.t.Helper()
	return Decode[api.Post](c.Put("/posts/"+postID.String()+"/like", JSON{"isLiked": true}), http.StatusOK)
}

// ListPosts returns the first page of the client's feed.
func (c *Client) ListPosts() []api.Post {
	c.server.t.Helper()
	return Decode[api.PostPage](c.Get("/posts"), http.StatusOK).Items
}

// Report reports a post, comment or user as spam.
func (c *Client) Report(targetType api.ReportTargetType, targetID uuid.UUID) *Response {
	return c.Post("/reports", JSON{"targetType": targetType, "targetId": targetID, "reason": "Spam"})
}

// BlockUser blocks another user.
func (c *Client) BlockUser(userID uuid.UUID) {
	c.server.t.Helper()
	c.Put("/blocks/"+userID.String(), nil).RequireStatus(http.StatusNoContent)
}
