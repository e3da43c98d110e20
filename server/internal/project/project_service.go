package project

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/numeric"
	"shiftyard/server/internal/optional"
)

// createProject stores a project, or returns the stored one if body is a replay.
func createProject(ctx context.Context, store *database.Store, body api.ProjectCreate) (response api.Project, err error) {
	err = store.Write(ctx, func(tx *gorm.DB) error {
		replay, err := edit.FindReplay[Project](tx, body.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			response, err = loadProject(tx, replay.ID)
			return err
		}
		project := Project{
			Record:     edit.NewRecord(tx, body.ID),
			Name:       strings.TrimSpace(body.Name),
			CustomerID: optional.FromNullable(body.CustomerID),
			Status:     optional.GetOrDefault(body.Status, api.ProjectStatusPlanned),
			StartDate:  optional.FromNullable(body.StartDate),
			Deadline:   optional.FromNullable(body.Deadline),
			Budget:     optional.FromNullable(parseBudget(body.Budget)),
		}
		if err := checkDateOrder(project); err != nil {
			return err
		}
		if err := tx.Create(&project).Error; err != nil {
			return fmt.Errorf("create project %s: %w", project.ID, err)
		}
		if err := audit.Record(tx, audit.ActionCreate, Entity, project.ID); err != nil {
			return err
		}
		response, err = loadProject(tx, project.ID)
		return err
	})
	return response, err
}

// updateProject merges body into the project with id. It returns edit_conflict if a field has a
// later edit.
func updateProject(ctx context.Context, store *database.Store, id uuid.UUID, body api.ProjectUpdate) (response api.Project, err error) {
	err = store.Write(ctx, func(tx *gorm.DB) error {
		project, err := database.LockByID[Project](tx, id)
		if err != nil {
			return fmt.Errorf("lock project %s: %w", id, err)
		}
		merge := edit.NewMerge(tx, &project.Record, body.UpdatedAt, body.PreviousValues)
		edit.Set(merge, "name", &project.Name, optional.TrimText(body.Name))
		edit.SetNullable(merge, "customerId", &project.CustomerID, body.CustomerID)
		edit.Set(merge, "status", &project.Status, body.Status)
		edit.SetNullable(merge, "startDate", &project.StartDate, body.StartDate)
		edit.SetNullable(merge, "deadline", &project.Deadline, body.Deadline)
		edit.SetNullable(merge, "budget", &project.Budget, parseBudget(body.Budget))
		if merge.HasChanges() && !merge.HasLost() {
			if err := saveProject(tx, merge, &project); err != nil {
				return err
			}
		}
		if response, err = loadProject(tx, id); err != nil {
			return err
		}
		if merge.HasLost() {
			return merge.NewConflictError(response)
		}
		response.OverwroteEdit = merge.OverwroteEdit()
		return nil
	})
	return response, err
}

func saveProject(tx *gorm.DB, merge *edit.Merge, project *Project) error {
	if err := checkDateOrder(*project); err != nil {
		return err
	}
	if err := merge.Save(tx, project); err != nil {
		return err
	}
	return audit.Record(tx, audit.ActionUpdate, Entity, project.ID)
}

func checkDateOrder(project Project) error {
	if project.StartDate != nil && project.Deadline != nil && project.Deadline.Before(*project.StartDate) {
		return apperror.NewInvalidField("deadline", "The deadline can’t be before the start date.")
	}
	return nil
}

// parseBudget converts a validated budget, and keeps the difference between absent and null.
func parseBudget(budget nullable.Nullable[numeric.Input]) nullable.Nullable[decimal.Decimal] {
	if !budget.IsSpecified() {
		return nil
	}
	return optional.ToNullable(optional.FromNullable(budget).ToOptionalDecimal())
}
