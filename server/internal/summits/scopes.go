package summits

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const isListed = "NOT summits.is_personal OR summits.created_by = @viewer"

// isVisible has one EXISTS over a union, which PostgreSQL runs per personal summit. It could
// hash separate subqueries, and so read all outings and posts. Its first two branches repeat
// outings.QueryVisible, because that package imports this one.
const isVisible = isListed + ` OR EXISTS (
	SELECT FROM outings WHERE summit_id = summits.id AND visibility = 'open'
	UNION ALL
	SELECT FROM outings JOIN participations ON outing_id = outings.id
	WHERE summit_id = summits.id AND user_id = @viewer AND participations.status IN ('invited', 'requested', 'accepted')
	UNION ALL
	SELECT FROM posts WHERE summit_id = summits.id AND author_id = @viewer AND deleted_at IS NULL
	UNION ALL
	SELECT FROM visible_posts WHERE summit_id = summits.id
		AND NOT EXISTS (SELECT FROM block_pairs WHERE user_id = @viewer AND other_user_id = author_id)
	UNION ALL
	SELECT FROM bookings WHERE summit_id = summits.id
		AND (client_id = @viewer OR (guide_id = @viewer AND authorized_at IS NOT NULL))
)`

// ListedFor selects the catalog and viewerID's personal summits. It is the scope of every search,
// map and assistant query.
func ListedFor(viewerID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("("+isListed+")", sql.Named("viewer", viewerID))
	}
}

// visibleTo is ListedFor plus the summits of the outings, posts and bookings that viewerID may see.
// It is the scope of a lookup by id.
func visibleTo(viewerID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("("+isVisible+")", sql.Named("viewer", viewerID))
	}
}

// InCatalog selects the summits that everyone shares, archived or not.
func InCatalog(db *gorm.DB) *gorm.DB {
	return db.Where("NOT summits.is_personal")
}

// ownedBy selects the personal summits that ownerID has not removed.
func ownedBy(ownerID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("is_personal AND created_by = ? AND archived_at IS NULL", ownerID)
	}
}
