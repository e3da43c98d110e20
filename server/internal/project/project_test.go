package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/project"
)

func TestProgressRoundsDown(t *testing.T) {
	cases := []struct{ doneTaskCount, taskCount, expected int }{{0, 0, 0}, {1, 4, 25}, {2, 3, 66}, {999, 1000, 99}, {4, 4, 100}}
	for _, c := range cases {
		assert.Equal(t, c.expected, project.CalculateProgress(c.doneTaskCount, c.taskCount), "%d of %d", c.doneTaskCount, c.taskCount)
	}
}

func TestDoneAndArchivedProjectsAreNeverOverdue(t *testing.T) {
	deadline := apitest.ParseDate("2027-02-01")
	expectedByStatus := map[api.ProjectStatus]bool{"planned": true, "active": true, "on_hold": true, "done": false, "archived": false}
	for status, expected := range expectedByStatus {
		assert.Equal(t, expected, project.IsOverdue(status, &deadline, deadline.AddDays(1)), status)
	}
}

func TestProjectIsOverdueFromTheCompanyMidnightAfterItsDeadline(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, apitest.JSON{"deadline": "2027-03-01"})

	company.Server.SetTime(apitest.ParseTime("2027-03-01 23:59"))
	assert.False(t, getProject(company.Employee, created.ID).Overdue)

	company.Server.SetTime(apitest.ParseTime("2027-03-02 00:00"))
	assert.True(t, getProject(company.Employee, created.ID).Overdue)
}

func TestNewProjectIsPlannedAndHasNoProgress(t *testing.T) {
	company := newCompany(t)

	response := company.Manager.Post("/projects", apitest.JSON{"name": "  Quayside "}).RequireStatus(http.StatusCreated)

	created := apitest.Decode[api.Project](response)
	assert.Equal(t, "Quayside", created.Name)
	assert.Equal(t, api.ProjectStatusPlanned, created.Status)
	assert.Zero(t, created.Progress)
}

func TestInvalidProjectIsRefusedWithItsField(t *testing.T) {
	company := newCompany(t)
	bodiesByField := map[string]apitest.JSON{
		"name":     {"name": "   "},
		"status":   {"name": "Riverside", "status": "finished"},
		"budget":   {"name": "Riverside", "budget": "-5"},
		"deadline": {"name": "Riverside", "startDate": "2027-03-10", "deadline": "2027-03-09"},
	}
	for field, body := range bodiesByField {
		refusal := company.Manager.Post("/projects", body).RequireError(http.StatusUnprocessableEntity, "invalid_value")
		assert.Contains(t, *refusal.Fields, field)
	}
	assert.Zero(t, company.Server.CountRows("projects"))
}

func TestDeadlineCannotMoveBeforeTheStoredStartDate(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, apitest.JSON{"startDate": "2027-03-10"})

	company.Manager.Patch(getProjectPath(created.ID), apitest.JSON{"deadline": "2027-03-09"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.True(t, getProject(company.Manager, created.ID).Deadline.IsNull())
}

func TestProjectCannotReferToCustomerOfAnotherCompany(t *testing.T) {
	company := newCompany(t)
	otherCustomer := createCustomer(company.Server.NewCompany())

	company.Manager.Post("/projects", apitest.JSON{"name": "Riverside", "customerId": otherCustomer.ID}).
		RequireError(http.StatusUnprocessableEntity, "invalid_reference")

	assert.Zero(t, company.Server.CountRows("projects"))
}

func TestBudgetAcceptsDecimalComma(t *testing.T) {
	company := newCompany(t)

	created := createProject(company, apitest.JSON{"budget": "1250,75"})

	assert.Equal(t, "1250.75", created.Budget.MustGet().String())
}

func TestBudgetIsClearedWithNull(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, apitest.JSON{"budget": "1000"})

	updated := apitest.Decode[api.Project](company.Manager.Patch(getProjectPath(created.ID), apitest.JSON{"budget": nil}))

	assert.True(t, updated.Budget.IsNull())
}

func TestEmployeeNeverReceivesTheBudget(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, apitest.JSON{"budget": "48000"})

	for _, path := range []string{"/projects", getProjectPath(created.ID)} {
		assert.NotContains(t, string(company.Employee.Get(path).RequireStatus(http.StatusOK).Body), "budget", path)
	}
}

func TestReplayedProjectCreateReturnsTheStoredProject(t *testing.T) {
	company := newCompany(t)
	id := uuid.New()
	createProject(company, apitest.JSON{"id": id, "name": "First"})

	replayed := createProject(company, apitest.JSON{"id": id, "name": "Second"})

	assert.Equal(t, "First", replayed.Name)
	assert.Equal(t, 1, company.Server.CountRows("audit_logs WHERE entity = 'project'"))
}

func TestEarlierProjectEditLosesToALaterOne(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, nil)
	company.Server.SetTime(apitest.ParseTime("2027-03-01 10:00"))
	company.Admin.Patch(getProjectPath(created.ID), apitest.JSON{"name": "Later"}).RequireStatus(http.StatusOK)

	refusal := company.Manager.Patch(getProjectPath(created.ID), apitest.JSON{
		"name": "Earlier", "previousValues": apitest.JSON{"name": created.Name}, "updatedAt": apitest.ParseTime("2027-03-01 09:00"),
	}).RequireError(http.StatusConflict, "edit_conflict")

	assert.Equal(t, "Later", (*refusal.Current)["name"])
	assert.Equal(t, "Later", getProject(company.Manager, created.ID).Name)
}

func TestProjectEditKeepsTheTaskCount(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)

	updated := apitest.Decode[api.Project](company.Manager.Patch(getProjectPath(task.ProjectID), apitest.JSON{"status": "archived"}))

	assert.Equal(t, 1, updated.TaskCount)
}

func TestProjectPagesAreOrderedByDeadlineWithUndatedLast(t *testing.T) {
	company := newCompany(t)
	createProject(company, apitest.JSON{"name": "Undated"})
	createProject(company, apitest.JSON{"name": "June", "deadline": "2027-06-01"})
	createProject(company, apitest.JSON{"name": "April", "deadline": "2027-04-01"})

	firstPage := listProjects(company.Employee, "limit=2")
	secondPage := listProjects(company.Employee, "limit=2&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []string{"April", "June"}, getProjectNames(firstPage.Items))
	assert.Equal(t, []string{"Undated"}, getProjectNames(secondPage.Items))
}

func TestProjectsAreFilteredByCustomer(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company)
	createProject(company, apitest.JSON{"name": "Linked", "customerId": customer.ID})
	createProject(company, apitest.JSON{"name": "Unlinked"})

	page := listProjects(company.Employee, "customerId="+customer.ID.String())

	assert.Equal(t, []string{"Linked"}, getProjectNames(page.Items))
}

func TestSinceReportsAProjectThatLeftTheStatusFilter(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, nil)
	before := listProjects(company.Employee, "status=active")

	company.Manager.Patch(getProjectPath(created.ID), apitest.JSON{"status": "archived"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{created.ID}, listProjects(company.Employee, "status=active&"+formatSince(before.SyncedAt)).DeletedIds)
}

func TestSinceReportsNewProgress(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	for range 3 {
		createTask(company.Manager, task.ProjectID, nil)
	}
	before := listProjects(company.Manager, "")

	company.Employee.Patch(getTaskPath(task.ID), apitest.JSON{"status": "done"}).RequireStatus(http.StatusOK)

	changed := listProjects(company.Manager, formatSince(before.SyncedAt)).Items
	require.Len(t, changed, 1)
	assert.Equal(t, 25, changed[0].Progress)
}

func TestSinceReportsARenamedCustomer(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company)
	createProject(company, apitest.JSON{"customerId": customer.ID})
	before := listProjects(company.Manager, "")

	company.Manager.Patch("/customers/"+customer.ID.String(), apitest.JSON{"name": "Harbour Group"}).RequireStatus(http.StatusOK)

	changed := listProjects(company.Manager, formatSince(before.SyncedAt)).Items
	require.Len(t, changed, 1)
	assert.Equal(t, "Harbour Group", changed[0].CustomerName.MustGet())
}

func TestCustomerNameIsHiddenWhileCRMIsOff(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, apitest.JSON{"customerId": createCustomer(company).ID})

	company.DisableModules(api.ModuleCrm)

	assert.True(t, getProject(company.Manager, created.ID).CustomerName.IsNull())
}
