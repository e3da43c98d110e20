package report

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/project"
)

const projectProgressQuery = `
	WITH finished AS (
		SELECT project_id, count(*) AS task_count FROM tasks
		WHERE company_id = @company_id AND completed_at >= @start AND completed_at < @end GROUP BY project_id
	)
	SELECT p.id, p.name, p.status, p.deadline, p.task_count, p.done_task_count, coalesce(f.task_count, 0) AS finished_task_count
	FROM projects p LEFT JOIN finished f ON f.project_id = p.id
	WHERE p.company_id = @company_id AND (p.status <> 'archived' OR f.task_count > 0)
	ORDER BY p.status IN ('done', 'archived'), p.deadline, p.name, p.id`

const finishedTasksChartQuery = `
	SELECT width_bucket(completed_at, CAST(@period_starts AS timestamptz[])) AS period_number, count(*) AS value
	FROM tasks WHERE company_id = @company_id AND completed_at >= @start AND completed_at < @end
	GROUP BY period_number`

var projectStatusLabels = map[api.ProjectStatus]string{
	api.ProjectStatusPlanned:  "Planned",
	api.ProjectStatusActive:   "Active",
	api.ProjectStatusOnHold:   "On hold",
	api.ProjectStatusDone:     "Done",
	api.ProjectStatusArchived: "Archived",
}

// loadProjectReport returns each project's current progress, and the tasks finished within dates.
// An archived project is listed only if it has such tasks.
func loadProjectReport(tx *gorm.DB, dates dateRange) (api.ProjectReport, error) {
	var projects []struct {
		ID                                          uuid.UUID
		Name                                        string
		Status                                      api.ProjectStatus
		Deadline                                    *civil.Date
		TaskCount, DoneTaskCount, FinishedTaskCount int
	}
	if err := database.Raw(tx, projectProgressQuery, dates.getArgs()).Scan(&projects).Error; err != nil {
		return api.ProjectReport{}, fmt.Errorf("load project progress: %w", err)
	}
	today := access.FromTx(tx).Today()
	report := api.ProjectReport{Rows: make([]api.ProjectReportRow, len(projects))}
	for index, row := range projects {
		report.FinishedTaskCount += row.FinishedTaskCount
		report.Rows[index] = api.ProjectReportRow{
			ID: row.ID, Name: row.Name, Status: row.Status, Deadline: optional.ToNullable(row.Deadline),
			Overdue:   project.IsOverdue(row.Status, row.Deadline, today),
			Progress:  project.CalculateProgress(row.DoneTaskCount, row.TaskCount),
			TaskCount: row.TaskCount, DoneTaskCount: row.DoneTaskCount, FinishedTaskCount: row.FinishedTaskCount,
		}
	}
	finishedTasks := newChart(dates, api.ChartUnitCount)
	err := finishedTasks.addEventValues(tx, finishedTasksChartQuery, dates.getArgs())
	report.Chart = finishedTasks.toAPI()
	return report, err
}

func writeProjects(file *csvFile, report api.ProjectReport) {
	file.addRow("Project", "Status", "Deadline", "Overdue", "Progress %", "Tasks", "Tasks done", "Finished in period")
	for _, row := range report.Rows {
		var deadline string
		if date := optional.FromNullable(row.Deadline); date != nil {
			deadline = date.String()
		}
		file.addRow(formatText(row.Name), projectStatusLabels[row.Status], deadline, formatBoolean(row.Overdue),
			strconv.Itoa(row.Progress), strconv.Itoa(row.TaskCount), strconv.Itoa(row.DoneTaskCount), strconv.Itoa(row.FinishedTaskCount))
	}
}
