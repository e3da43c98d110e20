package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestProjectReportHasProgressAndTheTasksFinishedInTheRange(t *testing.T) {
	f := newFixture(t)
	projectID := f.create("/projects", apitest.JSON{"name": "Riverside", "status": "active", "deadline": "2027-04-01"})
	f.finishTask(projectID, f.Employee, "2027-02-28 23:59")
	f.finishTask(projectID, f.Employee, "2027-03-08 00:00")
	f.create("/tasks", apitest.JSON{"projectId": projectID, "title": "Roof"})

	report := apitest.Decode[api.ProjectReport](f.Manager.Get("/reports/projects?" + march))

	assert.Equal(t, 1, report.FinishedTaskCount)
	assert.Equal(t, []string{"0", "1", "0", "0", "0"}, getChartValues(report.Chart))
	assert.Equal(t, []map[string]string{{
		"Project": "Riverside", "Status": "Active", "Deadline": "2027-04-01", "Overdue": "Yes",
		"Progress %": "66", "Tasks": "3", "Tasks done": "2", "Finished in period": "1",
	}}, f.getCSV("/reports/projects?format=csv&"+march))
}

func TestArchivedProjectIsListedOnlyWithTasksFinishedInTheRange(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.finishTask(projectID, f.Employee, "2027-03-08 10:00")
	f.Manager.Patch("/projects/"+projectID.String(), apitest.JSON{"status": "archived"}).RequireStatus(http.StatusOK)

	assert.Len(t, f.getCSV("/reports/projects?format=csv&"+march), 1)
	assert.Empty(t, f.getCSV("/reports/projects?format=csv&from=2027-04-01&to=2027-04-30"))
}
