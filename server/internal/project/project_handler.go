package project

import (
	"context"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/listing"
)

// ListProjects implements GET /projects.
func (h *Handler) ListProjects(ctx context.Context, request api.ListProjectsRequestObject) (api.ListProjectsResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Project]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByDeadline,
		Scope: selectDerivedFields, Filter: newProjectFilter(params),
	})
	if err != nil {
		return nil, err
	}
	actor := access.FromContext(ctx)
	items := listing.MapRows(page.Rows, func(project Project) api.Project { return project.toAPI(actor) })
	return api.ListProjects200JSONResponse{
		Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// newProjectFilter returns nil if params has no filter, which saves a query on each poll.
func newProjectFilter(params api.ListProjectsParams) listing.Condition {
	if params.Status == nil && params.CustomerID == nil {
		return nil
	}
	return func(selection *gorm.DB) *gorm.DB {
		if params.Status != nil {
			selection = selection.Where("status = ?", *params.Status)
		}
		if params.CustomerID != nil {
			selection = selection.Where("customer_id = ?", *params.CustomerID)
		}
		return selection
	}
}

// GetProject implements GET /projects/{id}.
func (h *Handler) GetProject(ctx context.Context, request api.GetProjectRequestObject) (api.GetProjectResponseObject, error) {
	project, err := loadProject(h.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetProject200JSONResponse(project), nil
}

// CreateProject implements POST /projects.
func (h *Handler) CreateProject(ctx context.Context, request api.CreateProjectRequestObject) (api.CreateProjectResponseObject, error) {
	project, err := createProject(ctx, h.store, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateProject201JSONResponse(project), nil
}

// UpdateProject implements PATCH /projects/{id}.
func (h *Handler) UpdateProject(ctx context.Context, request api.UpdateProjectRequestObject) (api.UpdateProjectResponseObject, error) {
	project, err := updateProject(ctx, h.store, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateProject200JSONResponse(project), nil
}
