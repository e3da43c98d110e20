package project

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/gamification"
	"shiftyard/server/internal/member"
	"shiftyard/server/internal/optional"
)

// createTask stores a task, or returns the stored one if body is a replay. An employee can add a
// task only for themselves.
func createTask(ctx context.Context, store *database.Store, body api.TaskCreate) (task Task, err error) {
	actor := access.FromContext(ctx)
	err = store.Write(ctx, func(tx *gorm.DB) error {
		replay, err := edit.FindReplay[Task](tx, body.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			task = *replay
			return nil
		}
		if err := edit.RefuseDeleted(tx, "tasks", body.ID); err != nil {
			return err
		}
		task = newTask(tx, body)
		if !actor.CanManage() && !task.isAssignedTo(actor.MemberID) {
			return apperror.NewForbidden("Only a manager can add a task for someone else.")
		}
		if err := checkProjectAcceptsTasks(tx, task.ProjectID); err != nil {
			return err
		}
		if err := checkAssigneeIsActive(tx, task.AssigneeID); err != nil {
			return err
		}
		if err := tx.Create(&task).Error; err != nil {
			return fmt.Errorf("create task %s: %w", task.ID, err)
		}
		if err := gamification.SyncTaskAward(tx, task.ID, task.AssigneeID, task.CompletedAt); err != nil {
			return err
		}
		if err := notifyAssignee(tx, task); err != nil {
			return err
		}
		return recordTaskChange(tx, audit.ActionCreate, task.ID)
	})
	return task, err
}

func newTask(tx *gorm.DB, body api.TaskCreate) Task {
	actor := access.FromTx(tx)
	task := Task{
		Record:     edit.NewRecord(tx, body.ID),
		ProjectID:  body.ProjectID,
		Title:      strings.TrimSpace(body.Title),
		AssigneeID: optional.FromNullable(body.AssigneeID),
		Status:     optional.GetOrDefault(body.Status, api.TaskStatusTodo),
		DueDate:    optional.FromNullable(body.DueDate),
	}
	task.CompletedAt = getCompletedAt(task.Status, actor.Now)
	if task.AssigneeID == nil && !actor.CanManage() {
		task.AssigneeID = &actor.MemberID
	}
	return task
}

// updateTask merges body into the task with id. It returns edit_conflict if a field has a later
// edit. An employee can edit only a task that is assigned to them, and cannot reassign it.
func updateTask(ctx context.Context, store *database.Store, id uuid.UUID, body api.TaskUpdate) (response api.Task, err error) {
	actor := access.FromContext(ctx)
	err = store.Write(ctx, func(tx *gorm.DB) error {
		original, err := database.LockByID[Task](tx, id)
		if err != nil {
			return fmt.Errorf("lock task %s: %w", id, err)
		}
		if !actor.CanManage() && !original.isAssignedTo(actor.MemberID) {
			return apperror.NewForbidden("You can only change tasks that are assigned to you.")
		}
		task := original
		merge := edit.NewMerge(tx, &task.Record, body.UpdatedAt, body.PreviousValues)
		edit.Set(merge, "title", &task.Title, optional.TrimText(body.Title))
		edit.SetNullable(merge, "assigneeId", &task.AssigneeID, body.AssigneeID)
		edit.Set(merge, "status", &task.Status, body.Status)
		edit.SetNullable(merge, "dueDate", &task.DueDate, body.DueDate)
		if !actor.CanManage() && merge.HasChanged("assigneeId") {
			return apperror.NewForbidden("Only a manager can give a task to someone else.")
		}
		if merge.HasLost() {
			return merge.NewConflictError(original.toAPI())
		}
		if merge.HasChanges() {
			err = saveTask(tx, merge, &task)
		}
		response = task.toAPI()
		response.OverwroteEdit = merge.OverwroteEdit()
		return err
	})
	return response, err
}

// saveTask writes the changes of merge, with the award and the notification that they cause.
func saveTask(tx *gorm.DB, merge *edit.Merge, task *Task) error {
	if merge.HasChanged("status") {
		task.CompletedAt = getCompletedAt(task.Status, merge.EditedAt())
	}
	if merge.HasChanged("assigneeId") {
		if err := checkAssigneeIsActive(tx, task.AssigneeID); err != nil {
			return err
		}
		if err := notifyAssignee(tx, *task); err != nil {
			return err
		}
	}
	// The award locks the member and the save locks the project. Assignments lock in the same order.
	if merge.HasChanged("status") || merge.HasChanged("assigneeId") {
		if err := gamification.SyncTaskAward(tx, task.ID, task.AssigneeID, task.CompletedAt); err != nil {
			return err
		}
	}
	if err := merge.Save(tx, task); err != nil {
		return err
	}
	return recordTaskChange(tx, audit.ActionUpdate, task.ID)
}

// deleteTask deletes the task with id and its award. An employee can delete only a task that they
// added and that is still assigned to them.
func deleteTask(ctx context.Context, store *database.Store, id uuid.UUID) error {
	actor := access.FromContext(ctx)
	return store.Write(ctx, func(tx *gorm.DB) error {
		task, err := database.LockByID[Task](tx, id)
		if err != nil {
			return fmt.Errorf("lock task %s: %w", id, err)
		}
		isOwnTask := task.isCreatedBy(actor.MemberID) && task.isAssignedTo(actor.MemberID)
		if !actor.CanManage() && !isOwnTask {
			return apperror.NewForbidden("You can only delete tasks that you added for yourself.")
		}
		if err := gamification.RevokeTaskAward(tx, id); err != nil {
			return err
		}
		if err := tx.Where("id = ?", id).Delete(&Task{}).Error; err != nil {
			return fmt.Errorf("delete task %s: %w", id, err)
		}
		return recordTaskChange(tx, audit.ActionDelete, id)
	})
}

// recordTaskChange also announces the project, whose progress and crew derive from its tasks.
func recordTaskChange(tx *gorm.DB, action string, taskID uuid.UUID) error {
	database.AnnounceChange(tx, Entity)
	return audit.Record(tx, action, TaskEntity, taskID)
}

func checkProjectAcceptsTasks(tx *gorm.DB, projectID uuid.UUID) error {
	project, err := database.FindByID[Project](tx, projectID)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.NewInvalidField("projectId", "This project no longer exists.")
	case err != nil:
		return fmt.Errorf("load project %s: %w", projectID, err)
	case project.Status == api.ProjectStatusArchived:
		return apperror.NewRuleViolation("project_archived", "This project is archived, so it takes no new tasks.")
	}
	return nil
}

// checkAssigneeIsActive accepts a nil assigneeID.
func checkAssigneeIsActive(tx *gorm.DB, assigneeID *uuid.UUID) error {
	if assigneeID == nil {
		return nil
	}
	var activeCount int64
	if err := tx.Model(&member.Member{}).Where("id = ? AND active", *assigneeID).Count(&activeCount).Error; err != nil {
		return fmt.Errorf("load assignee %s: %w", *assigneeID, err)
	}
	if activeCount == 0 {
		return apperror.NewInvalidField("assigneeId", "This person is no longer on the team.")
	}
	return nil
}
