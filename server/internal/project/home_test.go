package project_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func getHomeSection(client *apitest.Client) api.HomeProjects {
	return *apitest.Decode[api.Home](client.Get("/home")).Projects
}

func TestHomeListsOnlyOwnOpenTasks(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	createTask(company.Employee, task.ProjectID, apitest.JSON{"status": "done"})
	createTask(company.Manager, task.ProjectID, nil)

	assert.Equal(t, []api.HomeTask{{Task: task, ProjectName: "Riverside"}}, getHomeSection(company.Employee).OpenTasks)
}

func TestHomeLeavesOutTasksOfArchivedProjects(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)

	company.Manager.Patch(getProjectPath(task.ProjectID), apitest.JSON{"status": "archived"}).RequireStatus(http.StatusOK)

	assert.Empty(t, getHomeSection(company.Employee).OpenTasks)
}

func TestHomeCountsOverdueProjectsAndNamesTheMostOverdue(t *testing.T) {
	company := newCompany(t)
	createProject(company, apitest.JSON{"name": "One day late", "deadline": "2027-02-28"})
	createProject(company, apitest.JSON{"name": "One month late", "deadline": "2027-02-01"})
	createProject(company, apitest.JSON{"name": "Finished", "deadline": "2027-01-01", "status": "done"})
	createProject(company, apitest.JSON{"name": "Due today", "deadline": "2027-03-01"})

	overdue := getHomeSection(company.Manager).Overdue

	require.NotNil(t, overdue)
	assert.Equal(t, 2, overdue.Count)
	assert.Equal(t, "One month late", overdue.Name)
}

func TestHomeShowsNoOverdueProjectsToAnEmployee(t *testing.T) {
	company := newCompany(t)
	createProject(company, apitest.JSON{"deadline": "2027-02-01"})

	assert.Nil(t, getHomeSection(company.Employee).Overdue)
}
