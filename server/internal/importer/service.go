package importer

import (
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/notification"
)

// options are the query parameters, which the three operations share.
type options api.ImportCustomersParams

// target describes one kind of record that can be imported.
type target[Input any] struct {
	entity string
	module api.Module
	// tableName has a name column, and codeColumn, which identifies a record that has a value there.
	tableName, codeColumn string
	fields                []field
	// readRow converts one row. It reports the row's problems to reader.
	readRow func(reader *rowReader) (Input, identity)
	// createRecords stores inputs and their audit rows. It returns a sentence for the summary
	// notification if something needs a manager's attention, and otherwise "".
	createRecords func(tx *gorm.DB, inputs []Input) (warning string, err error)
}

// importFile imports every row of file or none. It returns a refusal if the file has errors or
// open questions, except in a dry run, whose result lists them.
func importFile[Input any](
	ctx context.Context, store *database.Store, target target[Input], file io.Reader, options options,
) (api.ImportResult, *api.ImportRefusal, error) {
	content, err := io.ReadAll(file)
	if err != nil {
		return api.ImportResult{}, nil, fmt.Errorf("read import file: %w", err)
	}
	table, err := readTable(content, target.fields, options)
	if err != nil {
		return api.ImportResult{}, nil, err
	}
	plan := newPlan(table, target, options)
	if options.DryRun != nil && *options.DryRun {
		result, _, err := plan.resolve(store.Read(ctx))
		return result, nil, err
	}
	if refusal := plan.getRefusal(); refusal != nil {
		return api.ImportResult{}, refusal, nil
	}
	var result api.ImportResult
	err = store.Write(ctx, func(tx *gorm.DB) error {
		if err := lockImports(tx, target.entity); err != nil {
			return err
		}
		var inputs []Input
		if result, inputs, err = plan.resolve(tx); err != nil || len(inputs) == 0 {
			return err
		}
		warning, err := target.createRecords(tx, inputs)
		if err != nil {
			return err
		}
		return notifyManagers(tx, target, len(inputs), warning)
	})
	return result, nil, err
}

// lockImports serializes a company's imports of entity, so that a file which is sent twice at once
// creates no duplicates.
func lockImports(tx *gorm.DB, entity string) error {
	const statement = `SELECT pg_advisory_xact_lock(hashtextextended(concat('import', CAST(@entity AS text), CAST(@company_id AS uuid)), 0))`
	if err := database.Exec(tx, statement, database.Args{"entity": entity}).Error; err != nil {
		return fmt.Errorf("lock imports of %s: %w", entity, err)
	}
	return nil
}

// notifyManagers sends the one summary of an import. The actor gets it only if it has a warning.
func notifyManagers[Input any](tx *gorm.DB, target target[Input], createdCount int, warning string) error {
	actor := access.FromTx(tx)
	managerIDs, err := notification.ListManagerIDs(tx)
	if err != nil {
		return err
	}
	body := "{member} added them from a file."
	if createdCount == 1 {
		body = "{member} added it from a file."
	}
	if warning == "" {
		managerIDs = slices.DeleteFunc(managerIDs, func(id uuid.UUID) bool { return id == actor.MemberID })
	} else {
		body += " " + warning
	}
	return notification.NotifyMembers(tx, managerIDs, notification.Content{
		Kind:            "import_summary",
		Module:          &target.module,
		Title:           formatCount(createdCount, target.entity) + " imported",
		Body:            body,
		SubjectMemberID: &actor.MemberID,
		// Without an EntityID, a tap opens the entity's list.
		Entity: target.entity,
	})
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
