package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// assignEmployee books the employee on the project from 07:00 to 15:00 on date.
func assignEmployee(company *apitest.Company, projectID uuid.UUID, date string) {
	company.Manager.Post("/assignments", apitest.JSON{
		"projectId": projectID, "memberId": company.Employee.MemberID,
		"start": apitest.ParseTime(date + " 07:00"), "end": apitest.ParseTime(date + " 15:00"),
	}).RequireStatus(http.StatusCreated)
}

func TestCrewHasOnlyAssigneesOfOpenTasks(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	createTask(company.Manager, task.ProjectID, apitest.JSON{"assigneeId": company.Admin.MemberID, "status": "done"})

	assert.Equal(t, []uuid.UUID{company.Employee.MemberID}, getProject(company.Manager, task.ProjectID).MemberIds)
}

func TestSinceReportsACrewMemberWithANewAssignment(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, nil)
	before := listProjects(company.Manager, "")

	assignEmployee(company, created.ID, "2027-03-02")

	changed := listProjects(company.Manager, formatSince(before.SyncedAt)).Items
	require.Len(t, changed, 1)
	assert.Equal(t, []uuid.UUID{company.Employee.MemberID}, changed[0].MemberIds)
}

func TestCrewLeavesOutPastAssignments(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, nil)

	assignEmployee(company, created.ID, "2027-02-26")

	assert.Empty(t, getProject(company.Manager, created.ID).MemberIds)
}

func TestCrewLeavesOutAssignmentsWhileResourcesIsOff(t *testing.T) {
	company := newCompany(t)
	created := createProject(company, nil)
	assignEmployee(company, created.ID, "2027-03-02")

	company.DisableModules(api.ModuleResources)

	assert.Empty(t, getProject(company.Manager, created.ID).MemberIds)
}
