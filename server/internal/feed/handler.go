package feed

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
)

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// ListPosts serves GET /posts.
func (h Handler) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	page, err := h.service.ListPosts(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListPosts200JSONResponse{
		Items:      api.MapSlice(page.Rows, Detail.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// CreatePost serves POST /posts.
func (h Handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	post, err := h.service.CreatePost(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreatePost201JSONResponse(post.ToAPI()), nil
}

// GetPost serves GET /posts/{id}.
func (h Handler) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := h.service.GetPost(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPost200JSONResponse(post.ToAPI()), nil
}

// DeletePost serves DELETE /posts/{id}.
func (h Handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	if err := h.service.DeletePost(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePost204Response{}, nil
}

// SetPostLike serves PUT /posts/{id}/like.
func (h Handler) SetPostLike(ctx context.Context, request api.SetPostLikeRequestObject) (api.SetPostLikeResponseObject, error) {
	post, err := h.service.SetLike(ctx, auth.GetUserID(ctx), request.ID, request.Body.IsLiked)
	if err != nil {
		return nil, err
	}
	return api.SetPostLike200JSONResponse(post.ToAPI()), nil
}

// ListComments serves GET /posts/{id}/comments.
func (h Handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page, err := h.service.ListComments(ctx, auth.GetUserID(ctx), request.ID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListComments200JSONResponse{
		Items:      api.MapSlice(page.Rows, Comment.ToAPI),
		NextCursor: api.ToNullable(page.NextCursor),
	}, nil
}

// CreateComment serves POST /posts/{id}/comments.
func (h Handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	comment, err := h.service.CreateComment(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	post, err := h.service.GetPost(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateComment201JSONResponse{Comment: comment.ToAPI(), Post: post.ToAPI()}, nil
}

// DeleteComment serves DELETE /comments/{id}.
func (h Handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	if err := h.service.DeleteComment(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteComment204Response{}, nil
}
