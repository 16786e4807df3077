// Package feed handles posts, with their photos, likes and comments.
package feed

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/media"
)

// Post is a row of posts. HiddenAt is set while reports hide it pending review.
type Post struct {
	ID        uuid.UUID
	AuthorID  uuid.UUID
	SummitID  uuid.UUID
	OutingID  *uuid.UUID
	Caption   string
	CreatedAt time.Time
	HiddenAt  *time.Time
	DeletedAt gorm.DeletedAt
	Photos    []Photo `gorm:"foreignKey:PostID"`
}

// GetPhotoURLs returns the URLs of the preloaded photos.
func (p Post) GetPhotoURLs() []string {
	return api.MapSlice(p.Photos, func(photo Photo) string { return media.GetURL(photo.MediaID) })
}

// Photo is a row of post_photos.
type Photo struct {
	MediaID  uuid.UUID `gorm:"primaryKey"`
	PostID   uuid.UUID
	Position int
}

// TableName implements GORM's schema.Tabler.
func (Photo) TableName() string {
	return "post_photos"
}

// OrderPhotos is the scope with which to preload Post.Photos.
func OrderPhotos(db *gorm.DB) *gorm.DB {
	return db.Order("position")
}

// Like is a row of post_likes.
type Like struct {
	PostID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
}

// TableName implements GORM's schema.Tabler.
func (Like) TableName() string {
	return "post_likes"
}

// Summit is the part of a summit that a post shows.
type Summit struct {
	ID         uuid.UUID
	Name       string
	AltitudeM  int
	Difficulty *api.Difficulty
}

// Detail is a post as one viewer sees it.
type Detail struct {
	Post
	Author          account.PublicUser `gorm:"foreignKey:AuthorID"`
	Summit          Summit             `gorm:"foreignKey:SummitID"`
	VisibleOutingID *uuid.UUID         `gorm:"->"`
	LikeCount       int                `gorm:"->"`
	CommentCount    int                `gorm:"->"`
	IsLiked         bool               `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Detail) TableName() string {
	return "posts"
}

// ToAPI returns the post's response.
func (d Detail) ToAPI() api.Post {
	response := api.Post{
		ID:           d.ID,
		Author:       *d.Author.ToAPI(),
		Summit:       api.PostSummit{ID: d.Summit.ID, Name: d.Summit.Name, AltitudeM: d.Summit.AltitudeM, Difficulty: api.ToNullable(d.Summit.Difficulty)},
		OutingID:     api.ToNullable(d.VisibleOutingID),
		Caption:      d.Caption,
		PhotoUrls:    d.GetPhotoURLs(),
		LikeCount:    d.LikeCount,
		CommentCount: d.CommentCount,
		IsLiked:      d.IsLiked,
		Hidden:       d.HiddenAt != nil,
		CreatedAt:    d.CreatedAt,
	}
	// A deletion can commit between the query and its preload.
	if len(d.Photos) > 0 {
		response.ThumbnailURL = media.GetThumbnailURL(d.Photos[0].MediaID)
	}
	return response
}

// Comment is a row of comments.
type Comment struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
	DeletedAt gorm.DeletedAt
	Author    *account.PublicUser `gorm:"foreignKey:AuthorID"`
}

// ToAPI returns the response of a comment that was loaded with its author.
func (c Comment) ToAPI() api.Comment {
	return api.Comment{ID: c.ID, PostID: c.PostID, Author: *c.Author.ToAPI(), Body: c.Body, CreatedAt: c.CreatedAt}
}
