// Package api holds the types and the server interface generated from api/openapi.yaml,
// and conversions between those types and the pointers that models use.
package api

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
//go:generate go run ../../dev/limits -output limits.gen.go

import (
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
)

// ToNullable maps nil to JSON null. Responses must set every nullable field, since
// an unset one is encoded as the zero value of T.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// FromNullable maps both an absent field and JSON null to nil.
func FromNullable[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

// ToNullableDate is ToNullable for a date column.
func ToNullableDate(date *time.Time) nullable.Nullable[types.Date] {
	if date == nil {
		return nullable.NewNullNullable[types.Date]()
	}
	return nullable.NewNullableWithValue(types.Date{Time: *date})
}

// FromNullableDate is FromNullable for a date column. The result is at midnight UTC.
func FromNullableDate(field nullable.Nullable[types.Date]) *time.Time {
	date := FromNullable(field)
	if date == nil {
		return nil
	}
	return &date.Time
}

// OmitNil is ToNullable for an optional field, which the response leaves out when value is nil.
func OmitNil[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nil
	}
	return ToNullable(value)
}

// OmitNilDate is OmitNil for a date column.
func OmitNilDate(date *time.Time) nullable.Nullable[types.Date] {
	if date == nil {
		return nil
	}
	return ToNullableDate(date)
}

// OmitZero returns an optional field that the response leaves out when value is the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// OmitEmpty is OmitZero for a slice.
func OmitEmpty[T any](values []T) *[]T {
	if len(values) == 0 {
		return nil
	}
	return &values
}

// GetOrDefault returns the value of an optional field, or defaultValue if it is absent.
func GetOrDefault[T any](field *T, defaultValue T) T {
	if field == nil {
		return defaultValue
	}
	return *field
}

// GetNullableOrDefault returns nil for JSON null, and defaultValue if the field is absent.
func GetNullableOrDefault[T any](field nullable.Nullable[T], defaultValue *T) *T {
	if !field.IsSpecified() {
		return defaultValue
	}
	return FromNullable(field)
}

// MapSlice converts each model. The result is never nil, so it is encoded as a JSON array.
func MapSlice[Model, Response any](models []Model, convert func(Model) Response) []Response {
	responses := make([]Response, len(models))
	for index, model := range models {
		responses[index] = convert(model)
	}
	return responses
}
