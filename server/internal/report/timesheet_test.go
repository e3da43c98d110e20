package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const timesheetPath = "/reports/timesheet?" + march

func TestTimesheetHasARowPerSessionInCompanyTime(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-01 00:25", "2027-03-01 00:45", "is_offline")

	assert.Equal(t, []map[string]string{{
		"Person": "Test Employee", "Date": "2027-03-01", "Site": "", "Clock-in": "2027-03-01 00:25:00", "Clock-out": "2027-03-01 00:45:00",
		"Hours": "0.3333", "Minutes": "20", "Seconds": "1200", "Unconfirmed hours": "0",
		"Auto-closed": "No", "Offline": "Yes", "Corrected": "No", "Note": "", "Person ID": f.Employee.MemberID.String(),
	}}, f.getCSV(timesheetPath))
}

func TestTimesheetCutsSessionsAtBothEndsOfTheRange(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-02-28 22:00", "2027-03-01 06:00")
	f.addSession(f.Employee, "2027-03-31 22:00", "2027-04-01 06:00")

	records := f.getCSV(timesheetPath)

	assert.Equal(t, []string{"6", "2"}, getColumn(records, "Hours"))
	assert.Equal(t, []string{"Began before this period", "Continues after this period"}, getColumn(records, "Note"))
}

func TestTimesheetShowsUnconfirmedHours(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-02 19:59", "2027-03-02 23:59", "is_auto_closed", "is_unconfirmed")

	assert.Subset(t, f.getCSV(timesheetPath)[0], map[string]string{"Hours": "4", "Unconfirmed hours": "4", "Auto-closed": "Yes"})
}

func TestTimesheetListsAnOpenSessionWithoutHours(t *testing.T) {
	f := newFixture(t)
	f.addOpenSession(f.Employee, "2027-04-05 07:00")

	records := f.getCSV("/reports/timesheet?from=2027-04-05&to=2027-04-05")

	assert.Subset(t, records[0], map[string]string{"Clock-out": "", "Hours": "0", "Note": "Still clocked in"})
}
