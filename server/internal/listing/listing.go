// Package listing answers list requests: keyset pages, and changes since an earlier answer.
package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/internal/database"
	"shiftyard/server/internal/optional"
)

const defaultLimit = 50

// Identifiable is a model that embeds database.Key.
type Identifiable interface{ GetID() uuid.UUID }

// Condition adds conditions to a query.
type Condition = func(*gorm.DB) *gorm.DB

// Query describes one list request. Since needs a table that has called track_changes.
type Query[Row Identifiable] struct {
	Cursor *string
	Limit  *int
	Since  *time.Time
	// Scope selects what the caller may see, and conditions on columns that never change. It may
	// also Select or Omit columns.
	Scope Condition
	// Filter holds conditions that a row can stop matching. With Since, such rows are in DeletedIDs.
	Filter Condition
	Order  Order[Row]
}

// Page is the answer to a Query.
type Page[Row any] struct {
	Rows       []Row
	NextCursor nullable.Nullable[string]
	DeletedIDs []uuid.UUID
	SyncedAt   time.Time
}

// Load runs query for the actor of ctx.
func Load[Row Identifiable](ctx context.Context, store *database.Store, query Query[Row]) (Page[Row], error) {
	page := Page[Row]{NextCursor: nullable.NewNullNullable[string](), DeletedIDs: []uuid.UUID{}}
	var err error
	// The watermark is read before the rows, so a change that commits in between is listed next time.
	if page.SyncedAt, err = store.GetWatermark(ctx); err != nil {
		return page, err
	}
	tx := store.Read(ctx)
	selection, err := query.Order.apply(applyCondition(query.selectChanged(tx), query.Filter), query.Cursor)
	if err != nil {
		return page, err
	}
	limit := optional.GetOrDefault(query.Limit, defaultLimit)
	page.Rows = make([]Row, 0, limit+1)
	if err := selection.Limit(limit + 1).Find(&page.Rows).Error; err != nil {
		return page, fmt.Errorf("list %T: %w", page.Rows, err)
	}
	if len(page.Rows) > limit {
		page.Rows = page.Rows[:limit]
		page.NextCursor.Set(query.Order.encodeCursor(page.Rows[limit-1]))
	}
	if query.Since != nil && query.Cursor == nil {
		page.DeletedIDs, err = query.listRemovedIDs(tx, selection.Statement.Table)
	}
	return page, err
}

// MapRows converts rows to their API type. The result is never nil, so it encodes as [].
func MapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// selectChanged selects the rows in Scope that changed since Since, or all of them without it.
func (q Query[Row]) selectChanged(tx *gorm.DB) *gorm.DB {
	selection := applyCondition(tx.Model(new(Row)), q.Scope)
	if q.Since != nil {
		selection = selection.Where("changed_at >= ?", *q.Since)
	}
	return selection
}

// listRemovedIDs returns the rows that were deleted since Since, or changed and fail Filter.
func (q Query[Row]) listRemovedIDs(tx *gorm.DB, tableName string) ([]uuid.UUID, error) {
	const deletedQuery = `
		SELECT id FROM deleted_records
		WHERE company_id = @company_id AND table_name = @table_name AND changed_at >= @since`
	deletedIDs := []uuid.UUID{}
	args := database.Args{"table_name": tableName, "since": *q.Since}
	if err := database.Raw(tx, deletedQuery, args).Pluck("id", &deletedIDs).Error; err != nil {
		return nil, fmt.Errorf("list deletions of %s: %w", tableName, err)
	}
	if q.Filter == nil {
		return deletedIDs, nil
	}
	var unmatchedIDs []uuid.UUID
	matching := q.Filter(q.selectChanged(tx)).Select("id")
	if err := q.selectChanged(tx).Where("id NOT IN (?)", matching).Select("id").Pluck("id", &unmatchedIDs).Error; err != nil {
		return nil, fmt.Errorf("list rows of %s that left the filter: %w", tableName, err)
	}
	return append(deletedIDs, unmatchedIDs...), nil
}

func applyCondition(selection *gorm.DB, condition Condition) *gorm.DB {
	if condition == nil {
		return selection
	}
	return condition(selection)
}
