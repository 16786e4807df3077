// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/apperror"
	"firnline/internal/database"
)

var errInvalidCursor = apperror.New(http.StatusBadRequest, "invalid_cursor", "This list is out of date. Reload it.")

// TimeKey is the sort key of a list ordered by an instant and then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// DecodeCursor returns the sort key in cursor, nil for the first page, or a 400 error.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil {
		return nil, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL rejects NUL in text parameters.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) {
		return nil, errInvalidCursor
	}
	var key Key
	if err := json.Unmarshal(encodedKey, &key); err != nil {
		return nil, errInvalidCursor
	}
	return &key, nil
}

// FindPage returns up to limit rows of query, which must be ordered by the key that getKey returns.
func FindPage[Row, Key any](query *gorm.DB, limit int, getKey func(Row) Key) (Page[Row], error) {
	return findLimitedPage(query.Limit(limit+1), limit, getKey)
}

// FindPageInIndexOrder is FindPage for a query whose matches PostgreSQL underestimates. See database.FastStartLimit.
func FindPageInIndexOrder[Row, Key any](query *gorm.DB, limit int, getKey func(Row) Key) (Page[Row], error) {
	return findLimitedPage(query.Clauses(database.FastStartLimit{RowCount: limit + 1}), limit, getKey)
}

// findLimitedPage expects query to return at most limit + 1 rows. The extra one shows that a next page exists.
func findLimitedPage[Row, Key any](query *gorm.DB, limit int, getKey func(Row) Key) (Page[Row], error) {
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("query page: %w", err)
	}
	if len(rows) <= limit {
		return Page[Row]{Rows: rows}, nil
	}
	cursor, err := encodeCursor(getKey(rows[limit-1]))
	return Page[Row]{Rows: rows[:limit], NextCursor: cursor}, err
}

func encodeCursor(key any) (*string, error) {
	encodedKey, err := json.Marshal(key)
	if err != nil {
		return nil, fmt.Errorf("encode cursor: %w", err)
	}
	return new(base64.RawURLEncoding.EncodeToString(encodedKey)), nil
}
