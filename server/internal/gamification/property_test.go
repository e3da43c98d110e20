package gamification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestPointsEqualTheSumOfPointEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		server.SetTime(apitest.ParseTime("2027-03-05 18:00"))
		f := addFixture(server)
		f.addShifts(1, 2, 3, 4, 5)
		taskPaths := []string{f.completeTask(f.Employee), f.completeTask(f.Manager)}
		assigneeIDs := []*uuid.UUID{&f.Employee.MemberID, &f.Manager.MemberID, nil}

		for range rapid.IntRange(1, 12).Draw(t, "stepCount") {
			server.AdvanceTime(time.Minute)
			taskIndex := rapid.IntRange(0, len(taskPaths)-1).Draw(t, "taskIndex")
			switch rapid.SampledFrom([]string{"edit", "replace", "rules", "scan"}).Draw(t, "action") {
			case "edit":
				f.Manager.Patch(taskPaths[taskIndex], apitest.JSON{
					"status":     rapid.SampledFrom([]string{"todo", "done"}).Draw(t, "status"),
					"assigneeId": rapid.SampledFrom(assigneeIDs).Draw(t, "assigneeId"),
				}).RequireStatus(http.StatusOK)
			case "replace":
				f.Manager.Delete(taskPaths[taskIndex]).RequireStatus(http.StatusNoContent)
				taskPaths[taskIndex] = f.completeTask(f.Employee)
			case "rules":
				f.setRules(apitest.JSON{"taskDonePoints": rapid.IntRange(0, 1000).Draw(t, "taskDonePoints")})
			case "scan":
				clockTime := rapid.SampledFrom([]string{"06:30", "07:59", "08:20"}).Draw(t, "clockTime")
				f.UploadScan(formatMarchTime(rapid.IntRange(1, 5).Draw(t, "day"), clockTime)).RequireStatus(http.StatusOK)
			}
		}

		for _, client := range []*apitest.Client{f.Employee, f.Manager} {
			expected := 0
			for _, event := range listEvents(client) {
				expected += event.Points
			}
			require.Equal(t, expected, *apitest.Decode[api.Me](client.Get("/me")).Member.Points)
		}
	})
}

func TestScansEarnTheSamePointsInAnyArrivalOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	days := []int{1, 2, 3, 4, 5, 8, 9}
	rapid.Check(t, func(t *rapid.T) {
		server.SetTime(apitest.ParseTime("2027-03-09 18:00"))
		f := addFixture(server)
		f.addShifts(days...)
		lateIndex := rapid.IntRange(0, len(days)-1).Draw(t, "lateIndex")

		for _, day := range rapid.Permutation(days).Draw(t, "arrivalOrder") {
			clockTime := "08:00"
			if day == days[lateIndex] {
				clockTime = "08:30"
			}
			f.UploadScan(formatMarchTime(day, clockTime)).RequireStatus(http.StatusOK)
		}

		daysAfterLateDay := len(days) - 1 - lateIndex
		streakCount := lateIndex/5 + daysAfterLateDay/5
		require.Equal(t, (len(days)-1)*5+streakCount*20, getSummary(f.Employee).Points)
	})
}
