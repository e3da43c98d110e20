package gamification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func getLeaderboard(client *apitest.Client, period string) api.Leaderboard {
	return apitest.Decode[api.Leaderboard](client.Get("/leaderboard?period=" + period))
}

func TestLeaderboardPeriodsStartAtTheCompanyMidnight(t *testing.T) {
	f := newFixture(t)
	for _, completedAt := range []string{"2027-03-31 23:59", "2027-04-01 00:00", "2027-04-04 23:59", "2027-04-05 00:00"} {
		f.Server.SetTime(apitest.ParseTime(completedAt))
		f.completeTask(f.Employee)
	}

	for period, expected := range map[string]int{"week": 10, "month": 30, "all_time": 40} {
		assert.Equal(t, expected, getLeaderboard(f.Employee, period).OwnEntry.Points, period)
	}
}

func TestMembersWithEqualPointsShareARank(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Manager)
	f.completeTask(f.Admin)

	assert.Equal(t, api.Leaderboard{
		Entries:  []api.LeaderboardEntry{{MemberID: f.Admin.MemberID, Points: 10, Rank: 1}, {MemberID: f.Manager.MemberID, Points: 10, Rank: 1}},
		OwnEntry: api.LeaderboardEntry{MemberID: f.Employee.MemberID, Rank: 3},
	}, getLeaderboard(f.Employee, "week"))
}

func TestLeaderboardLeavesOutInactiveMembers(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Employee)

	f.Admin.Patch("/members/"+f.Employee.MemberID.String(), apitest.JSON{"active": false}).RequireStatus(http.StatusOK)

	for _, period := range []string{"week", "all_time"} {
		assert.Empty(t, getLeaderboard(f.Manager, period).Entries, period)
	}
}
