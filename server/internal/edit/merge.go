package edit

import (
	"bytes"
	"encoding/json"
	"fmt"
	"time"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/optional"
)

// Merge applies the fields of one update request to a row that the caller has locked.
//
//	merge := edit.NewMerge(tx, &task.Record, body.UpdatedAt, body.PreviousValues)
//	edit.Set(merge, "title", &task.Title, body.Title)
//	if merge.HasLost() {
//		return merge.NewConflictError(toAPI(original))
//	}
//	err := merge.Save(tx, &task)
type Merge struct {
	record         *Record
	editedAt       time.Time
	previousValues map[string]json.RawMessage
	fieldUpdatedAt map[string]time.Time
	changedFields  map[string]bool
	lostFields     map[string]string
	overwroteEdit  bool
	err            error
}

// NewMerge starts a merge into record. updatedAt is when the user made the edit; it defaults to,
// and is capped at, the server's clock.
func NewMerge(tx *gorm.DB, record *Record, updatedAt *time.Time, previousValues map[string]json.RawMessage) *Merge {
	merge := &Merge{
		record:         record,
		editedAt:       access.FromTx(tx).Now,
		previousValues: previousValues,
		fieldUpdatedAt: map[string]time.Time{},
		changedFields:  map[string]bool{},
		lostFields:     map[string]string{},
	}
	if updatedAt != nil && updatedAt.Before(merge.editedAt) {
		merge.editedAt = updatedAt.UTC().Truncate(time.Microsecond)
	}
	if len(record.FieldUpdatedAt) > 0 {
		merge.err = json.Unmarshal(record.FieldUpdatedAt, &merge.fieldUpdatedAt)
	}
	return merge
}

// Set stores value in target, unless value is nil or a later edit of field wins.
func Set[T any](merge *Merge, field string, target, value *T) {
	if value != nil && acceptField(merge, field, target, value) {
		*target = *value
	}
}

// SetNullable is Set for a field that can be cleared with null.
func SetNullable[T any](merge *Merge, field string, target **T, value nullable.Nullable[T]) {
	pointer := optional.FromNullable(value)
	if value.IsSpecified() && acceptField(merge, field, *target, pointer) {
		*target = pointer
	}
}

func acceptField[T any](merge *Merge, field string, current, value *T) bool {
	if isEqual(current, value) {
		return false
	}
	previousJSON, hasPrevious := merge.previousValues[field]
	var previous *T
	sawCurrent := hasPrevious && json.Unmarshal(previousJSON, &previous) == nil && isEqual(current, previous)
	if !sawCurrent && merge.fieldUpdatedAt[field].After(merge.editedAt) {
		merge.lostFields[field] = "Someone changed this after you did."
		return false
	}
	if hasPrevious && !sawCurrent {
		merge.overwroteEdit = true
	}
	merge.changedFields[field] = true
	merge.fieldUpdatedAt[field] = merge.editedAt
	return true
}

// isEqual compares by an Equal method (instants, decimals) or else by JSON encoding.
func isEqual[T any](first, second *T) bool {
	if first == nil || second == nil {
		return first == second
	}
	if comparer, ok := any(*first).(interface{ Equal(T) bool }); ok {
		return comparer.Equal(*second)
	}
	firstJSON, firstErr := json.Marshal(first)
	secondJSON, secondErr := json.Marshal(second)
	return firstErr == nil && secondErr == nil && bytes.Equal(firstJSON, secondJSON)
}

// EditedAt returns when the user made the edit.
func (m *Merge) EditedAt() time.Time { return m.editedAt }

// HasChanges reports whether any field got a new value. A replayed update has none.
func (m *Merge) HasChanges() bool { return len(m.changedFields) > 0 }

// HasChanged reports whether field got a new value.
func (m *Merge) HasChanged(field string) bool { return m.changedFields[field] }

// HasLost reports whether a later edit of one of the fields exists. Nothing may be saved then.
func (m *Merge) HasLost() bool { return len(m.lostFields) > 0 }

// OverwroteEdit returns the response's overwroteEdit: true if someone else's earlier edit was
// replaced, and otherwise nil.
func (m *Merge) OverwroteEdit() *bool {
	if !m.overwroteEdit {
		return nil
	}
	return new(true)
}

// NewConflictError returns the 409 of a lost edit. current is the stored record as the API shows it.
func (m *Merge) NewConflictError(current any) error {
	conflict := apperror.NewConflict("edit_conflict", "A newer change replaced yours.")
	conflict.Fields = m.lostFields
	conflict.Current = current
	return conflict
}

// Save writes every column of row, the model that embeds the merge's Record.
func (m *Merge) Save(tx *gorm.DB, row any) error {
	if m.err == nil {
		m.record.FieldUpdatedAt, m.err = json.Marshal(m.fieldUpdatedAt)
	}
	if m.err != nil {
		return fmt.Errorf("convert field_updated_at of %s: %w", m.record.ID, m.err)
	}
	if m.editedAt.After(m.record.UpdatedAt) {
		m.record.UpdatedAt = m.editedAt
	}
	if err := tx.Where("id = ?", m.record.ID).Select("*").Updates(row).Error; err != nil {
		return fmt.Errorf("save %T %s: %w", row, m.record.ID, err)
	}
	return nil
}
