package listing

import (
	"encoding/base64"
	"encoding/json"
	"strings"
	"time"

	"gorm.io/gorm"

	"shiftyard/server/internal/apperror"
)

// Order is the sort order of a list. The row's id is always the last sort key.
type Order[Row Identifiable] struct {
	// Columns are SQL expressions that are never NULL. They must be constants, not user input.
	Columns      []string
	IsDescending bool
	// GetValues returns the values of Columns for row, as PostgreSQL reads them from text.
	GetValues func(row Row) []string
}

// apply sorts selection and, if cursor is set, skips the rows up to it.
func (o Order[Row]) apply(selection *gorm.DB, cursor *string) (*gorm.DB, error) {
	columns := append(append([]string{}, o.Columns...), "id")
	direction, comparison := " ASC", ") > ?"
	if o.IsDescending {
		direction, comparison = " DESC", ") < ?"
	}
	selection = selection.Order(strings.Join(columns, direction+", ") + direction)
	if cursor == nil {
		return selection, nil
	}
	var values []string
	cursorJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(cursorJSON, &values) != nil || len(values) != len(columns) {
		return nil, apperror.NewInvalidField("cursor", "This list has changed. Please load it again.")
	}
	return selection.Where("("+strings.Join(columns, ", ")+comparison, values), nil
}

func (o Order[Row]) encodeCursor(row Row) string {
	var values []string
	if o.GetValues != nil {
		values = o.GetValues(row)
	}
	cursorJSON, _ := json.Marshal(append(values, row.GetID().String())) // Strings always encode.
	return base64.RawURLEncoding.EncodeToString(cursorJSON)
}

// FormatTime returns instant as a value for Order.GetValues.
func FormatTime(instant time.Time) string { return instant.Format(time.RFC3339Nano) }
