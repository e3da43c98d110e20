package project

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/notification"
)

// notifyAssignee tells the new assignee of an open task, unless they assigned it themselves.
func notifyAssignee(tx *gorm.DB, task Task) error {
	actor := access.FromTx(tx)
	if task.AssigneeID == nil || task.isAssignedTo(actor.MemberID) || task.Status == api.TaskStatusDone {
		return nil
	}
	project, err := database.FindByID[Project](tx, task.ProjectID)
	if err != nil {
		return fmt.Errorf("load project %s: %w", task.ProjectID, err)
	}
	body := task.Title + " · " + project.Name
	if task.DueDate != nil {
		body += " · due " + task.DueDate.Label()
	}
	return notification.NotifyMembers(tx, []uuid.UUID{*task.AssigneeID}, notification.Content{
		Kind:            "task_assigned",
		Module:          new(api.ModuleProjects),
		Title:           "{member} gave you a task",
		Body:            body,
		SubjectMemberID: &actor.MemberID,
		Entity:          TaskEntity,
		EntityID:        task.ID,
	})
}
