package gamification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestEmployeeCannotReadThePointsOfAColleague(t *testing.T) {
	f := newFixture(t)

	for _, path := range []string{"/point-events", "/point-summary"} {
		f.Employee.Get(path+"?memberId="+f.Manager.MemberID.String()).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestManagerReadsTheAwardsOfAnEmployee(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Employee)

	page := apitest.Decode[api.PointEventList](f.Manager.Get("/point-events?memberId=" + f.Employee.MemberID.String()))

	assert.Len(t, page.Items, 1)
}

func TestSummaryOfAMemberOfAnotherCompanyIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.Manager.Get("/point-summary?memberId="+f.Server.NewCompany().Employee.MemberID.String()).
		RequireError(http.StatusNotFound, "not_found")
}

func TestBadgeProgressStopsAtItsTarget(t *testing.T) {
	f := newFixture(t)
	for range 11 {
		f.completeTask(f.Employee)
	}

	assert.Equal(t, []api.Badge{
		{Kind: api.BadgeKindEarlyBird, Count: 0, TargetCount: 10},
		{Kind: api.BadgeKindOnARoll, Count: 0, TargetCount: 5},
		{Kind: api.BadgeKindFinisher, Count: 10, TargetCount: 10},
		{Kind: api.BadgeKindPointsClub, Count: 110, TargetCount: 500},
	}, getSummary(f.Employee).Badges)
}

func TestSummaryLeavesOutWhatADisabledModuleAwards(t *testing.T) {
	f := newFixture(t)
	f.DisableModules(api.ModuleAttendance, api.ModuleProjects)

	summary := getSummary(f.Employee)

	assert.Nil(t, summary.Streak)
	assert.Equal(t, []api.Badge{{Kind: api.BadgeKindPointsClub, TargetCount: 500}}, summary.Badges)
}

func TestHomeHasOwnPointsAndRank(t *testing.T) {
	f := newFixture(t)
	f.completeTask(f.Manager)
	f.completeTask(f.Manager)
	f.completeTask(f.Employee)

	section := apitest.Decode[api.Home](f.Employee.Get("/home")).Points

	assert.Equal(t, &api.HomePoints{Points: 10, Rank: 2, Streak: &api.Streak{TargetDayCount: 5}}, section)
}
