package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestEmployeeIsTheAssigneeOfTheirNewTask(t *testing.T) {
	company := newCompany(t)

	task := createTask(company.Employee, createProject(company, nil).ID, nil)

	assert.Equal(t, &company.Employee.MemberID, task.AssigneeID)
}

func TestEmployeeCannotAddATaskForSomeoneElse(t *testing.T) {
	company := newCompany(t)
	body := apitest.JSON{"projectId": createProject(company, nil).ID, "title": "Pour slab", "assigneeId": company.Manager.MemberID}

	company.Employee.Post("/tasks", body).RequireError(http.StatusForbidden, "forbidden")

	assert.Zero(t, company.Server.CountRows("tasks"))
}

func TestEmployeeCannotEditTheTaskOfSomeoneElse(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	colleague := company.AddMember("Colleague", api.RoleEmployee)

	colleague.Patch(getTaskPath(task.ID), apitest.JSON{"status": "done"}).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, task, getTask(colleague, task.ID))
}

func TestEmployeeCannotReassignTheirTask(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)

	company.Employee.Patch(getTaskPath(task.ID), apitest.JSON{"assigneeId": nil}).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, task, getTask(company.Employee, task.ID))
}

func TestEmployeeCannotDeleteATaskFromTheirManager(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)

	company.Employee.Delete(getTaskPath(task.ID)).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, 1, company.Server.CountRows("tasks"))
}

func TestEmployeeDeletesATaskThatTheyAdded(t *testing.T) {
	company := newCompany(t)
	task := createTask(company.Employee, createProject(company, nil).ID, apitest.JSON{"status": "done"})

	company.Employee.Delete(getTaskPath(task.ID)).RequireStatus(http.StatusNoContent)

	remaining := getProject(company.Employee, task.ProjectID)
	assert.Zero(t, remaining.TaskCount)
	assert.Zero(t, remaining.DoneTaskCount)
}

func TestArchivedProjectTakesNoNewTask(t *testing.T) {
	company := newCompany(t)
	archived := createProject(company, apitest.JSON{"status": "archived"})

	company.Manager.Post("/tasks", apitest.JSON{"projectId": archived.ID, "title": "Pour slab"}).
		RequireError(http.StatusUnprocessableEntity, "project_archived")

	assert.Zero(t, company.Server.CountRows("tasks"))
}

func TestTaskCannotBeAddedToAProjectOfAnotherCompany(t *testing.T) {
	company := newCompany(t)
	otherProject := createProject(company.Server.NewCompany(), nil)

	company.Manager.Post("/tasks", apitest.JSON{"projectId": otherProject.ID, "title": "Pour slab"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Zero(t, company.Server.CountRows("tasks"))
}

func TestTaskCannotBeAssignedToAnInactiveMember(t *testing.T) {
	company := newCompany(t)
	task := createTask(company.Manager, createProject(company, nil).ID, nil)
	company.Admin.Patch("/members/"+company.Employee.MemberID.String(), apitest.JSON{"active": false}).RequireStatus(http.StatusOK)

	company.Manager.Patch(getTaskPath(task.ID), apitest.JSON{"assigneeId": company.Employee.MemberID}).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, task, getTask(company.Manager, task.ID))
}

func TestConcurrentCompletionsAreAllCounted(t *testing.T) {
	company := newCompany(t)
	projectID := createProject(company, nil).ID
	var requests []func() *apitest.Response
	for range 5 {
		path := getTaskPath(createTask(company.Employee, projectID, nil).ID)
		requests = append(requests, func() *apitest.Response { return company.Employee.Patch(path, apitest.JSON{"status": "done"}) })
	}

	apitest.SendConcurrently(requests...)

	assert.Equal(t, 100, getProject(company.Manager, projectID).Progress)
}

func TestTaskPagesAreOrderedByDueDateWithUndatedLast(t *testing.T) {
	company := newCompany(t)
	projectID := createProject(company, nil).ID
	createTask(company.Manager, projectID, apitest.JSON{"title": "Undated first"})
	createTask(company.Manager, projectID, apitest.JSON{"title": "Undated second"})
	createTask(company.Manager, projectID, apitest.JSON{"title": "Dated", "dueDate": "2027-03-05"})
	createTask(company.Manager, createProject(company, nil).ID, apitest.JSON{"title": "Other project"})
	query := "limit=2&projectId=" + projectID.String()

	firstPage := listTasks(company.Employee, query)
	secondPage := listTasks(company.Employee, query+"&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []string{"Dated", "Undated first"}, getTaskTitles(firstPage.Items))
	assert.Equal(t, []string{"Undated second"}, getTaskTitles(secondPage.Items))
}

func TestTasksAreFilteredByAssigneeAndCompletion(t *testing.T) {
	company := newCompany(t)
	projectID := createProject(company, nil).ID
	createTask(company.Employee, projectID, apitest.JSON{"title": "Own open"})
	createTask(company.Employee, projectID, apitest.JSON{"title": "Own done", "status": "done"})
	createTask(company.Manager, projectID, apitest.JSON{"title": "Unassigned"})

	page := listTasks(company.Employee, "isDone=false&assigneeId="+company.Employee.MemberID.String())

	assert.Equal(t, []string{"Own open"}, getTaskTitles(page.Items))
}

func TestSinceReportsATaskThatWasGivenToSomeoneElse(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	query := "assigneeId=" + company.Employee.MemberID.String()
	before := listTasks(company.Employee, query)

	company.Manager.Patch(getTaskPath(task.ID), apitest.JSON{"assigneeId": nil}).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{task.ID}, listTasks(company.Employee, query+"&"+formatSince(before.SyncedAt)).DeletedIds)
}

func TestSinceReportsADeletedTask(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	before := listTasks(company.Employee, "")

	company.Manager.Delete(getTaskPath(task.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{task.ID}, listTasks(company.Employee, formatSince(before.SyncedAt)).DeletedIds)
}
