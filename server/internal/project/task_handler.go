package project

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// ListTasks implements GET /tasks.
func (h *Handler) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Task]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByDueDate,
		Scope: newTaskScope(params), Filter: newTaskFilter(params),
	})
	if err != nil {
		return nil, err
	}
	return api.ListTasks200JSONResponse{
		Items: listing.MapRows(page.Rows, Task.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

func newTaskScope(params api.ListTasksParams) listing.Condition {
	return func(selection *gorm.DB) *gorm.DB {
		selection = selection.Select(taskResponseColumns)
		if params.ProjectID != nil {
			selection = selection.Where("project_id = ?", *params.ProjectID)
		}
		return selection
	}
}

// newTaskFilter returns nil if params has no filter, which saves a query on each poll.
func newTaskFilter(params api.ListTasksParams) listing.Condition {
	if params.AssigneeID == nil && params.IsDone == nil {
		return nil
	}
	return func(selection *gorm.DB) *gorm.DB {
		if params.AssigneeID != nil {
			selection = selection.Where("assignee_id = ?", *params.AssigneeID)
		}
		if params.IsDone != nil {
			selection = selection.Where("(status = 'done') = ?", *params.IsDone)
		}
		return selection
	}
}

// GetTask implements GET /tasks/{id}.
func (h *Handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	task, err := database.FindByID[Task](h.store.Read(ctx), request.ID)
	if err != nil {
		return nil, fmt.Errorf("load task %s: %w", request.ID, err)
	}
	return api.GetTask200JSONResponse(task.toAPI()), nil
}

// CreateTask implements POST /tasks.
func (h *Handler) CreateTask(ctx context.Context, request api.CreateTaskRequestObject) (api.CreateTaskResponseObject, error) {
	task, err := createTask(ctx, h.store, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateTask201JSONResponse(task.toAPI()), nil
}

// UpdateTask implements PATCH /tasks/{id}.
func (h *Handler) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	task, err := updateTask(ctx, h.store, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateTask200JSONResponse(task), nil
}

// DeleteTask implements DELETE /tasks/{id}.
func (h *Handler) DeleteTask(ctx context.Context, request api.DeleteTaskRequestObject) (api.DeleteTaskResponseObject, error) {
	if err := deleteTask(ctx, h.store, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteTask204Response{}, nil
}
