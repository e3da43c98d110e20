package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestPointsReportRanksThePointsOfTheRange(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.finishTask(projectID, f.Employee, "2027-03-01 10:00")
	f.finishTask(projectID, f.Employee, "2027-03-31 23:59")
	f.finishTask(projectID, f.Manager, "2027-03-02 10:00")
	f.finishTask(projectID, f.Admin, "2027-04-01 00:00")

	report := apitest.Decode[api.PointsReport](f.Manager.Get("/reports/points?" + march))

	assert.Equal(t, []api.PointsReportRow{
		{ID: f.Employee.MemberID, Name: "Test Employee", Rank: 1, Points: 20},
		{ID: f.Manager.MemberID, Name: "Test Manager", Rank: 2, Points: 10},
	}, report.Rows)
	assert.Equal(t, []string{"20", "0", "0", "0", "10"}, getChartValues(report.Chart))
	assert.Equal(t, []string{"20", "10"}, getColumn(f.getCSV("/reports/points?format=csv&"+march), "Points"))
}

func TestPointsBreakdownHasOneMembersAwardsInTheRange(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.finishTask(projectID, f.Employee, "2027-03-01 10:00")
	f.finishTask(projectID, f.Employee, "2027-03-02 10:00")
	f.finishTask(projectID, f.Employee, "2027-04-01 00:00")
	f.finishTask(projectID, f.Manager, "2027-03-02 10:00")

	breakdown := apitest.Decode[api.PointsBreakdown](f.Manager.Get("/reports/points/" + f.Employee.MemberID.String() + "?" + march))

	assert.Equal(t, []api.PointsBreakdownRow{{Reason: api.PointReasonTaskDone, AwardCount: 2, Points: 20}}, breakdown.Rows)
}
