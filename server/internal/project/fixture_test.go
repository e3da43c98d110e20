package project_test

import (
	"maps"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
)

func newCompany(t *testing.T) *apitest.Company {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t).NewCompany()
}

// createProject creates an active project, with fields in place of the defaults.
func createProject(company *apitest.Company, fields apitest.JSON) api.Project {
	body := apitest.JSON{"name": "Riverside", "status": "active"}
	maps.Copy(body, fields)
	return apitest.Decode[api.Project](company.Manager.Post("/projects", body))
}

func createTask(client *apitest.Client, projectID uuid.UUID, fields apitest.JSON) api.Task {
	body := apitest.JSON{"projectId": projectID, "title": "Pour slab"}
	maps.Copy(body, fields)
	return apitest.Decode[api.Task](client.Post("/tasks", body))
}

// createAssignedTask creates, as the manager, a task for the employee in a new project.
func createAssignedTask(company *apitest.Company) api.Task {
	return createTask(company.Manager, createProject(company, nil).ID, apitest.JSON{"assigneeId": company.Employee.MemberID})
}

func createCustomer(company *apitest.Company) api.Customer {
	return apitest.Decode[api.Customer](company.Manager.Post("/customers", apitest.JSON{"name": "Harbour Homes", "stage": "active"}))
}

func getProjectPath(id uuid.UUID) string { return "/projects/" + id.String() }

func getTaskPath(id uuid.UUID) string { return "/tasks/" + id.String() }

func getProject(client *apitest.Client, id uuid.UUID) api.Project {
	return apitest.Decode[api.Project](client.Get(getProjectPath(id)))
}

func getTask(client *apitest.Client, id uuid.UUID) api.Task {
	return apitest.Decode[api.Task](client.Get(getTaskPath(id)))
}

func listProjects(client *apitest.Client, query string) api.ProjectList {
	return apitest.Decode[api.ProjectList](client.Get("/projects?" + query))
}

func listTasks(client *apitest.Client, query string) api.TaskList {
	return apitest.Decode[api.TaskList](client.Get("/tasks?" + query))
}

func formatSince(syncedAt time.Time) string {
	return "since=" + url.QueryEscape(listing.FormatTime(syncedAt))
}

func getProjectNames(projects []api.Project) []string {
	return listing.MapRows(projects, func(project api.Project) string { return project.Name })
}

func getTaskTitles(tasks []api.Task) []string {
	return listing.MapRows(tasks, func(task api.Task) string { return task.Title })
}
