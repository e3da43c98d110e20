// Package project manages projects and their tasks.
package project

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

// Entity names a project in the audit log and in live updates.
const Entity = "project"

// closedStatuses are the statuses in which a project is never overdue.
var closedStatuses = []api.ProjectStatus{api.ProjectStatusDone, api.ProjectStatusArchived}

// Project is one job of a company.
type Project struct {
	edit.Record
	Name          string
	CustomerID    *uuid.UUID
	Status        api.ProjectStatus
	StartDate     *civil.Date
	Deadline      *civil.Date
	Budget        *decimal.Decimal
	TaskCount     int `gorm:"->"`
	DoneTaskCount int `gorm:"->"`
	// CustomerName and MemberIDs are not columns: selectDerivedFields reads them.
	CustomerName *string     `gorm:"->"`
	MemberIDs    []uuid.UUID `gorm:"->;column:member_ids;serializer:json"`
}

// CalculateProgress returns the percentage of done tasks. It rounds down, so 100 means every task.
func CalculateProgress(doneTaskCount, taskCount int) int {
	if taskCount == 0 {
		return 0
	}
	return doneTaskCount * 100 / taskCount
}

// IsOverdue reports whether a project with status and deadline, which may be nil, is late on today.
func IsOverdue(status api.ProjectStatus, deadline *civil.Date, today civil.Date) bool {
	return deadline != nil && today.After(*deadline) && !slices.Contains(closedStatuses, status)
}

// toAPI returns the project as actor may see it: the budget is absent for an employee.
func (p Project) toAPI(actor access.Actor) api.Project {
	response := api.Project{
		ID:            p.ID,
		Name:          p.Name,
		CustomerID:    optional.ToNullable(p.CustomerID),
		CustomerName:  optional.ToNullable(p.CustomerName),
		Status:        p.Status,
		StartDate:     optional.ToNullable(p.StartDate),
		Deadline:      optional.ToNullable(p.Deadline),
		TaskCount:     p.TaskCount,
		DoneTaskCount: p.DoneTaskCount,
		Progress:      CalculateProgress(p.DoneTaskCount, p.TaskCount),
		Overdue:       IsOverdue(p.Status, p.Deadline, actor.Today()),
		MemberIds:     p.MemberIDs,
		UpdatedAt:     p.UpdatedAt,
	}
	if actor.CanManage() {
		response.Budget = optional.ToNullable(p.Budget)
	}
	return response
}
