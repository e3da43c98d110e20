package gamification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func getRules(client *apitest.Client) api.PointRules {
	return apitest.Decode[api.PointRules](client.Get("/point-rules"))
}

func TestChangingOneRuleKeepsTheOthers(t *testing.T) {
	f := newFixture(t)

	f.setRules(apitest.JSON{"onTimePoints": 0})
	f.setRules(apitest.JSON{"streakPoints": 50})

	assert.Equal(t, api.PointRules{OnTimePoints: 0, TaskDonePoints: 10, StreakPoints: 50}, getRules(f.Employee))
}

func TestRuleOutsideItsRangeIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, points := range []any{-1, 1001, 2.5, "5"} {
		f.Admin.Patch("/point-rules", apitest.JSON{"onTimePoints": points}).RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}

	assert.Equal(t, 5, getRules(f.Admin).OnTimePoints)
}

func TestChangedRuleLeavesEarlierAwardsAlone(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Employee)
	f.Server.AdvanceTime(time.Hour)

	f.setRules(apitest.JSON{"taskDonePoints": 25})
	f.completeTask(f.Employee)

	assert.Equal(t, 10+25, getSummary(f.Employee).Points)
}

func TestOfflineCompletionEarnsTheRuleOfItsTime(t *testing.T) {
	f := newFixture(t)
	task := apitest.Decode[api.Task](f.Employee.Post("/tasks", apitest.JSON{"projectId": f.projectID, "title": "Pour slab"}))
	f.Server.SetTime(apitest.ParseTime("2027-03-01 10:00"))
	f.setRules(apitest.JSON{"taskDonePoints": 25})

	f.Employee.Patch("/tasks/"+task.ID.String(), apitest.JSON{"status": "done", "updatedAt": apitest.ParseTime("2027-03-01 09:00")}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, 10, getSummary(f.Employee).Points)
}
