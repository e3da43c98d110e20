package project_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func listNotifications(client *apitest.Client) []api.Notification {
	return apitest.Decode[api.NotificationList](client.Get("/notifications")).Items
}

func TestAssigneeIsNotifiedOfANewTask(t *testing.T) {
	company := newCompany(t)

	createTask(company.Manager, createProject(company, nil).ID, apitest.JSON{"assigneeId": company.Employee.MemberID, "dueDate": "2027-03-04"})

	notifications := listNotifications(company.Employee)
	require.Len(t, notifications, 1)
	assert.Equal(t, "Test Manager gave you a task", notifications[0].Title)
	assert.Equal(t, "Pour slab · Riverside · due Thu 4 Mar", notifications[0].Body)
}

func TestReplayedReassignmentNotifiesOnce(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)

	for range 2 {
		company.Manager.Patch(getTaskPath(task.ID), apitest.JSON{"assigneeId": company.Admin.MemberID}).RequireStatus(http.StatusOK)
	}

	assert.Len(t, listNotifications(company.Admin), 1)
}

func TestOwnTaskCausesNoNotification(t *testing.T) {
	company := newCompany(t)

	createTask(company.Employee, createProject(company, nil).ID, nil)

	assert.Empty(t, listNotifications(company.Employee))
}
