package feed

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/database"
	"firnline/internal/media"
	"firnline/internal/outings"
	"firnline/internal/paging"
)

const defaultPostPageSize = 20

// The visibility rules, shared by lists, details, counts and photo downloads.
const (
	isPostVisible = `(posts.hidden_at IS NULL OR posts.author_id = @viewer)
		AND NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = posts.author_id)
		AND posts.author_id NOT IN (SELECT other_user_id FROM block_pairs WHERE user_id = @viewer)`
	isCommentVisible = `comments.deleted_at IS NULL
		AND NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = comments.author_id)
		AND comments.author_id NOT IN (SELECT other_user_id FROM block_pairs WHERE user_id = @viewer)`
)

// detailColumns computes the counts on read, so that a suspension, block or purge never leaves one stale.
// Without FILTER, PostgreSQL merges each post's likes with all inactive users.
const detailColumns = `posts.*,
	(SELECT count(*) FILTER (WHERE NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = post_likes.user_id))
		FROM post_likes WHERE post_id = posts.id) AS like_count,
	(SELECT count(*) FROM comments WHERE post_id = posts.id AND ` + isCommentVisible + `) AS comment_count,
	EXISTS (SELECT FROM post_likes WHERE post_id = posts.id AND user_id = @viewer) AS is_liked,
	(SELECT id FROM outings WHERE outings.id = posts.outing_id AND (visibility = 'open' OR EXISTS (
		SELECT FROM participations WHERE outing_id = outings.id AND user_id = @viewer AND ` + outings.AcceptedCondition + `
	))) AS visible_outing_id`

func queryVisiblePosts(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Model(&Post{}).Where(isPostVisible, sql.Named("viewer", viewerID))
}

// queryDetails selects the Details that viewerID may see.
func queryDetails(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return joinDetails(db, selectDetailColumns(db, viewerID))
}

func selectDetailColumns(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	columns := clause.NamedExpr{SQL: detailColumns, Vars: []any{sql.Named("viewer", viewerID)}}
	return queryVisiblePosts(db, viewerID).Select("?", columns)
}

func joinDetails(db, visiblePosts *gorm.DB) *gorm.DB {
	return db.Model(&Detail{}).Table("(?) AS posts", visiblePosts).Select([]string{"posts.*"}).
		InnerJoins("Author").InnerJoins("Summit").Preload("Photos", OrderPhotos)
}

func findVisiblePost(db *gorm.DB, viewerID, postID uuid.UUID) (Post, error) {
	var post Post
	err := queryVisiblePosts(db, viewerID).Take(&post, "posts.id = ?", postID).Error
	return post, database.MapNotFound(err, ErrPostNotFound)
}

// orderNewestFirst continues a list of table after the row in cursor.
func orderNewestFirst(query *gorm.DB, table string, cursor *string) (*gorm.DB, error) {
	after, err := paging.DecodeCursor[paging.TimeKey](cursor)
	if err != nil {
		return nil, err
	}
	if after != nil {
		query = query.Where("("+table+".created_at, "+table+".id) < (?, ?)", after.Time, after.ID)
	}
	return query.Order(table + ".created_at DESC, " + table + ".id DESC"), nil
}

// GetPost returns a post that viewerID may see, or ErrPostNotFound.
func (s *Service) GetPost(ctx context.Context, viewerID, postID uuid.UUID) (Detail, error) {
	var detail Detail
	err := queryDetails(s.db.WithContext(ctx), viewerID).Take(&detail, "posts.id = ?", postID).Error
	return detail, database.MapNotFound(err, ErrPostNotFound)
}

// ListPosts returns a page of the posts that viewerID may see, newest first.
func (s *Service) ListPosts(ctx context.Context, viewerID uuid.UUID, params api.ListPostsParams) (paging.Page[Detail], error) {
	db, limit := s.db.WithContext(ctx), api.GetOrDefault(params.Limit, defaultPostPageSize)
	query, err := orderNewestFirst(selectDetailColumns(db, viewerID), "posts", params.Cursor)
	if err != nil {
		return paging.Page[Detail]{}, err
	}
	if params.AuthorID != nil {
		query = query.Where("posts.author_id = ?", *params.AuthorID)
	}
	// The limit precedes the joins, for which PostgreSQL would allocate caches sized for all posts.
	query = joinDetails(db, query.Limit(limit+1)).Order("posts.created_at DESC, posts.id DESC")
	return paging.FindPage(query, limit, func(detail Detail) paging.TimeKey {
		return paging.TimeKey{Time: detail.CreatedAt, ID: detail.ID}
	})
}

// AuthorizePhoto is the media.Authorizer of post photos. Moderators also see those of a
// hidden or blocked post, which they must be able to review.
func (s *Service) AuthorizePhoto(ctx context.Context, caller auth.Caller, upload media.Media) (bool, error) {
	db := s.db.WithContext(ctx)
	posts := queryVisiblePosts(db, caller.UserID)
	if caller.Role == api.RoleModerator {
		posts = db.Model(&Post{}).Joins("JOIN users ON users.id = posts.author_id").Scopes(account.WhereNotDeleted)
	}
	return database.Exists(posts.Where("posts.id = (SELECT post_id FROM post_photos WHERE media_id = ?)", upload.ID))
}
