package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestLeaveReportCountsTheDaysInsideTheRangeByType(t *testing.T) {
	f := newFixture(t)
	f.approveLeave(f.Employee, apitest.JSON{"type": "annual", "startDate": "2027-02-25", "endDate": "2027-03-02", "endsAtNoon": true})
	f.approveLeave(f.Employee, apitest.JSON{"type": "sick", "startDate": "2027-03-12", "endDate": "2027-03-15"})

	report := apitest.Decode[api.LeaveReport](f.Manager.Get("/reports/leave?" + march))

	assert.Equal(t, []api.LeaveReportRow{{ID: f.Employee.MemberID, Name: "Test Employee", AnnualDays: 1.5, SickDays: 2, TotalDays: 3.5}}, report.Rows)
	assert.Equal(t, []string{"1.5", "1", "1", "0", "0"}, getChartValues(report.Chart))
	assert.Equal(t, []string{"3.5"}, getColumn(f.getCSV("/reports/leave?format=csv&"+march), "Total days"))
}

func TestLeaveReportLeavesOutPendingRequests(t *testing.T) {
	f := newFixture(t)
	f.Employee.Post("/leave-requests", apitest.JSON{"type": "annual", "startDate": "2027-04-12", "endDate": "2027-04-13"}).
		RequireStatus(http.StatusCreated)

	assert.Empty(t, apitest.Decode[api.LeaveReport](f.Manager.Get("/reports/leave?from=2027-04-01&to=2027-04-30")).Rows)
}
