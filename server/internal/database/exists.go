package database

import "gorm.io/gorm"

// Exists reports whether query matches a row.
func Exists(query *gorm.DB) (bool, error) {
	var exists bool
	err := query.Session(&gorm.Session{NewDB: true}).Raw("SELECT EXISTS (?)", query.Select("1")).Scan(&exists).Error
	return exists, err
}
