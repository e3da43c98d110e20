// Package optional converts between pointers and the optional fields of generated API types.
package optional

import (
	"strings"

	"github.com/oapi-codegen/nullable"
)

// ToNullable returns JSON null for a nil pointer, and its value otherwise.
func ToNullable[T any](pointer *T) nullable.Nullable[T] {
	if pointer == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*pointer)
}

// FromNullable returns nil for a field that is absent or null.
func FromNullable[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

// GetOrDefault returns the value of pointer, or defaultValue if it is nil.
func GetOrDefault[T any](pointer *T, defaultValue T) T {
	if pointer == nil {
		return defaultValue
	}
	return *pointer
}

// TrimText trims the white space around text. It returns nil for nil.
func TrimText(text *string) *string {
	if text == nil {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// TrimNullableText trims the white space around field, and turns blank text into null.
func TrimNullableText(field nullable.Nullable[string]) nullable.Nullable[string] {
	text := TrimText(FromNullable(field))
	if text == nil {
		return field
	}
	if *text == "" {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(*text)
}
