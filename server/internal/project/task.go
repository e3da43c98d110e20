package project

import (
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/edit"
)

// TaskEntity names a task in the audit log, in live updates and in notifications.
const TaskEntity = "task"

// taskResponseColumns are the columns that Task.toAPI reads.
var taskResponseColumns = []string{"id", "project_id", "title", "assignee_id", "status", "due_date", "created_by", "updated_at"}

// Task is one piece of work in a project.
type Task struct {
	edit.Record
	ProjectID  uuid.UUID `gorm:"<-:create"`
	Title      string
	AssigneeID *uuid.UUID
	Status     api.TaskStatus
	DueDate    *civil.Date
	// CompletedAt is nil unless Status is done.
	CompletedAt *time.Time
}

func (t Task) isAssignedTo(memberID uuid.UUID) bool {
	return t.AssigneeID != nil && *t.AssigneeID == memberID
}

func (t Task) isCreatedBy(memberID uuid.UUID) bool {
	return t.CreatedBy != nil && *t.CreatedBy == memberID
}

// getCompletedAt returns the CompletedAt of a task that got status at changedAt.
func getCompletedAt(status api.TaskStatus, changedAt time.Time) *time.Time {
	if status != api.TaskStatusDone {
		return nil
	}
	return &changedAt
}

func (t Task) toAPI() api.Task {
	return api.Task{
		ID:         t.ID,
		ProjectID:  t.ProjectID,
		Title:      t.Title,
		AssigneeID: t.AssigneeID,
		Status:     t.Status,
		DueDate:    t.DueDate,
		CreatedBy:  t.CreatedBy,
		UpdatedAt:  t.UpdatedAt,
	}
}
