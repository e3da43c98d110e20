package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
)

// GetProjectResources implements GET /projects/{id}/resources.
func (h *Handler) GetProjectResources(ctx context.Context, request api.GetProjectResourcesRequestObject) (api.GetProjectResourcesResponseObject, error) {
	if err := requireModule(access.FromContext(ctx), api.ModuleProjects, &request.ID); err != nil {
		return nil, err
	}
	tx := h.store.Read(ctx)
	if _, err := findProjectName(tx, request.ID); err != nil {
		return nil, err
	}
	members, err := listProjectResources(tx, request.ID, "member_id")
	if err != nil {
		return nil, err
	}
	assets, err := listProjectResources(tx, request.ID, "asset_id")
	return api.GetProjectResources200JSONResponse{Members: members, Assets: assets}, err
}

// listProjectResources groups the project's assignments from today on by resourceColumn, which is
// member_id or asset_id.
func listProjectResources(tx *gorm.DB, projectID uuid.UUID, resourceColumn string) ([]api.ProjectResource, error) {
	actor := access.FromTx(tx)
	resources := []api.ProjectResource{}
	err := selectVisible(tx.Model(&Assignment{})).
		Select(resourceColumn+" AS id, min(starts_at) AS next_start, count(*) AS assignment_count").
		Where("project_id = ? AND ends_at > ?", projectID, actor.Today().Start(actor.Company.Location)).
		Where(resourceColumn + " IS NOT NULL").
		Group(resourceColumn).Order("next_start, " + resourceColumn).Scan(&resources).Error
	if err != nil {
		return nil, fmt.Errorf("list %s of project %s: %w", resourceColumn, projectID, err)
	}
	return resources, nil
}
