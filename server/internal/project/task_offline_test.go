package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// sendOfflineEdit sends, at 11:00, the employee's edit of one field that was made at editTime.
func sendOfflineEdit(company *apitest.Company, taskID uuid.UUID, editTime, field string, previousValue, value any) *apitest.Response {
	company.Server.SetTime(apitest.ParseTime("2027-03-01 11:00"))
	return company.Employee.Patch(getTaskPath(taskID), apitest.JSON{
		field: value, "previousValues": apitest.JSON{field: previousValue}, "updatedAt": apitest.ParseTime("2027-03-01 " + editTime),
	})
}

// sendManagerEdit sends body at 10:00.
func sendManagerEdit(company *apitest.Company, taskID uuid.UUID, body apitest.JSON) {
	company.Server.SetTime(apitest.ParseTime("2027-03-01 10:00"))
	company.Manager.Patch(getTaskPath(taskID), body).RequireStatus(http.StatusOK)
}

func TestOfflineCompletionAndLaterDueDateChangeBothHold(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	sendManagerEdit(company, task.ID, apitest.JSON{"dueDate": "2027-03-05"})

	merged := apitest.Decode[api.Task](sendOfflineEdit(company, task.ID, "09:00", "status", "todo", "done"))

	assert.Equal(t, api.TaskStatusDone, merged.Status)
	assert.Equal(t, "2027-03-05", merged.DueDate.String())
	assert.Nil(t, merged.OverwroteEdit)
}

func TestEarlierOfflineTitleLoses(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	sendManagerEdit(company, task.ID, apitest.JSON{"title": "Manager's title"})

	refusal := sendOfflineEdit(company, task.ID, "09:00", "title", task.Title, "Offline title").
		RequireError(http.StatusConflict, "edit_conflict")

	assert.Equal(t, "Manager's title", (*refusal.Current)["title"])
	assert.Equal(t, "Manager's title", getTask(company.Manager, task.ID).Title)
}

func TestLaterOfflineTitleWinsAndSaysSo(t *testing.T) {
	company := newCompany(t)
	task := createAssignedTask(company)
	sendManagerEdit(company, task.ID, apitest.JSON{"title": "Manager's title"})

	merged := apitest.Decode[api.Task](sendOfflineEdit(company, task.ID, "10:30", "title", task.Title, "Offline title"))

	assert.Equal(t, "Offline title", merged.Title)
	assert.Equal(t, new(true), merged.OverwroteEdit)
}

func TestConcurrentReplaysCreateOneTask(t *testing.T) {
	company := newCompany(t)
	projectID := createProject(company, nil).ID
	body := apitest.JSON{"id": uuid.New(), "projectId": projectID, "title": "Pour slab"}
	send := func() *apitest.Response { return company.Employee.Post("/tasks", body) }

	for _, response := range apitest.SendConcurrently(send, send, send) {
		response.RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, 1, getProject(company.Manager, projectID).TaskCount)
}

func TestReplayedCreateDoesNotRestoreADeletedTask(t *testing.T) {
	company := newCompany(t)
	task := createTask(company.Employee, createProject(company, nil).ID, nil)
	company.Manager.Delete(getTaskPath(task.ID)).RequireStatus(http.StatusNoContent)

	company.Employee.Post("/tasks", apitest.JSON{"id": task.ID, "projectId": task.ProjectID, "title": task.Title}).
		RequireError(http.StatusConflict, "already_deleted")

	assert.Zero(t, company.Server.CountRows("tasks"))
}
