package account

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ActiveCondition is WhereActive for raw SQL. A query that does not join users excludes the view inactive_users.
const ActiveCondition = "users.suspended_at IS NULL AND users.deletion_requested_at IS NULL"

// WhereActive is a scope for the users who are neither suspended nor deleted.
func WhereActive(db *gorm.DB) *gorm.DB {
	return db.Where(ActiveCondition)
}

// WhereActiveAs is WhereActive for users joined as alias, such as an association's name.
func WhereActiveAs(alias string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		users := clause.Table{Name: alias}
		return db.Where("?.suspended_at IS NULL AND ?.deletion_requested_at IS NULL", users, users)
	}
}

// WhereNotDeleted is a scope for the users who are active or suspended.
func WhereNotDeleted(db *gorm.DB) *gorm.DB {
	return db.Where("users.deletion_requested_at IS NULL")
}
