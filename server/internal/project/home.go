package project

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

const homeTaskLimit = 5

// LoadHomeSection returns this feature's part of GET /home.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeProjects, error) {
	tx := h.store.Read(ctx)
	openTasks, err := listHomeTasks(tx)
	if err != nil {
		return nil, err
	}
	section := &api.HomeProjects{OpenTasks: openTasks}
	if access.FromContext(ctx).CanManage() {
		section.Overdue, err = summarizeOverdueProjects(tx)
	}
	return section, err
}

func listHomeTasks(tx *gorm.DB) ([]api.HomeTask, error) {
	const query = `
		SELECT t.*, p.name AS project_name
		FROM tasks t JOIN projects p ON p.company_id = t.company_id AND p.id = t.project_id
		WHERE t.company_id = @company_id AND t.assignee_id = @member_id AND t.status <> 'done' AND p.status <> 'archived'
		ORDER BY ` + dueDateSortKey + `, t.id LIMIT @limit`
	type taskRow struct {
		Task
		ProjectName string
	}
	var rows []taskRow
	args := database.Args{"member_id": access.FromTx(tx).MemberID, "limit": homeTaskLimit}
	if err := database.Raw(tx, query, args).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list open tasks: %w", err)
	}
	return listing.MapRows(rows, func(row taskRow) api.HomeTask {
		return api.HomeTask{Task: row.toAPI(), ProjectName: row.ProjectName}
	}), nil
}

// summarizeOverdueProjects returns nil if no project is overdue.
func summarizeOverdueProjects(tx *gorm.DB) (*api.HomeOverdueProjects, error) {
	const query = `
		SELECT count(*) OVER () AS count, id AS project_id, name, deadline FROM projects
		WHERE company_id = @company_id AND deadline < @today AND status NOT IN @closed_statuses
		ORDER BY deadline, id LIMIT 1`
	var summaries []api.HomeOverdueProjects
	args := database.Args{"today": access.FromTx(tx).Today(), "closed_statuses": closedStatuses}
	if err := database.Raw(tx, query, args).Scan(&summaries).Error; err != nil {
		return nil, fmt.Errorf("count overdue projects: %w", err)
	}
	if len(summaries) == 0 {
		return nil, nil
	}
	return &summaries[0], nil
}
