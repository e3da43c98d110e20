package gamification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestTaskAwardGoesToTheAssigneeAndNotTheEditor(t *testing.T) {
	f := newFixture(t)

	f.completeTask(f.Employee)

	assert.Equal(t, 10, getSummary(f.Employee).Points)
	assert.Zero(t, getSummary(f.Manager).Points)
}

func TestTaskThatIsCompletedAgainHasOneAward(t *testing.T) {
	f := newFixture(t)
	taskPath := f.completeTask(f.Employee)

	for _, status := range []string{"done", "todo", "done", "done"} {
		f.Employee.Patch(taskPath, apitest.JSON{"status": status}).RequireStatus(http.StatusOK)
	}

	assert.Len(t, listEvents(f.Employee), 1)
}

func TestReopeningATaskRevokesItsAward(t *testing.T) {
	f := newFixture(t)

	f.Employee.Patch(f.completeTask(f.Employee), apitest.JSON{"status": "doing"}).RequireStatus(http.StatusOK)

	assert.Zero(t, getSummary(f.Employee).Points)
}

func TestDeletingATaskRevokesItsAward(t *testing.T) {
	f := newFixture(t)

	f.Manager.Delete(f.completeTask(f.Employee)).RequireStatus(http.StatusNoContent)

	assert.Zero(t, getSummary(f.Employee).Points)
}

func TestAwardFollowsAReassignedTask(t *testing.T) {
	f := newFixture(t)

	f.Manager.Patch(f.completeTask(f.Employee), apitest.JSON{"assigneeId": f.Admin.MemberID}).RequireStatus(http.StatusOK)

	assert.Zero(t, getSummary(f.Employee).Points)
	assert.Equal(t, 10, getSummary(f.Admin).Points)
}

func TestTaskCompletedWhileTheModuleIsOffCountsAfterwards(t *testing.T) {
	f := newFixture(t)
	f.DisableModules(api.ModuleGamification)
	f.completeTask(f.Employee)

	f.DisableModules()

	assert.Equal(t, 10, getSummary(f.Employee).Points)
}

func TestHistoryNamesTheTask(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Employee)

	events := listEvents(f.Employee)

	require.Len(t, events, 1)
	assert.Equal(t, new("Pour slab"), events[0].TaskTitle)
}

func TestHistoryHidesTheTaskWhileProjectsIsOff(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Employee)
	f.DisableModules(api.ModuleProjects)

	events := listEvents(f.Employee)

	require.Len(t, events, 1)
	assert.Nil(t, events[0].TaskTitle)
}
