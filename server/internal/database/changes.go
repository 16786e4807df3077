package database

import (
	"strings"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"firnline/internal/api"
)

// Changes maps columns to the values of a PATCH. Pass it to GORM's Updates, which
// would skip false, 0 and nil in a struct.
type Changes = map[string]any

// SetField adds column to changes if the request has the field.
func SetField[T any](changes Changes, column string, field *T) {
	if field != nil {
		changes[column] = *field
	}
}

// SetTrimmedField is SetField for text, without surrounding whitespace.
func SetTrimmedField(changes Changes, column string, field *string) {
	if field != nil {
		changes[column] = strings.TrimSpace(*field)
	}
}

// SetNullableField is SetField for a field that JSON null clears.
func SetNullableField[T any](changes Changes, column string, field nullable.Nullable[T]) {
	if field.IsSpecified() {
		changes[column] = api.FromNullable(field)
	}
}

// SetNullableDate is SetNullableField for a date column.
func SetNullableDate(changes Changes, column string, field nullable.Nullable[types.Date]) {
	if field.IsSpecified() {
		changes[column] = api.FromNullableDate(field)
	}
}
