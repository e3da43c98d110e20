package report_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func (f fixture) getTeam(query string) api.TeamReport {
	return apitest.Decode[api.TeamReport](f.Manager.Get("/reports/team?" + query))
}

func TestTeamReportHasEachMembersFigures(t *testing.T) {
	f := newFixture(t)
	for _, date := range []string{"2027-03-01", "2027-03-02", "2027-03-03"} {
		f.addAssignment(f.Employee, nil, date+" 08:00", date+" 16:00")
	}
	f.addSession(f.Employee, "2027-03-01 08:00", "2027-03-01 16:00", "is_on_time")
	lateSessionID := f.addSession(f.Employee, "2027-03-02 09:00", "2027-03-02 16:00")
	f.Server.Exec(`UPDATE work_sessions SET is_on_time = false WHERE id = ?`, lateSessionID)
	f.finishTask(f.addProject("Riverside"), f.Employee, "2027-03-02 10:00")

	assert.Contains(t, f.getCSV("/reports/team?format=csv&"+march), map[string]string{
		"Person": "Test Employee", "Worked hours": "15", "Planned hours": "24", "On time": "1", "Late": "1", "On time %": "50",
		"Missed shifts": "1", "Tasks finished": "1", "Points": "10", "Person ID": f.Employee.MemberID.String(),
	})
	assert.Equal(t, []string{"50", "0", "0", "0", "0"}, getChartValues(f.getTeam(march).Chart))
}

func TestOverlappingShiftsArePlannedOnce(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, nil, "2027-03-01 08:00", "2027-03-01 14:00")
	f.addAssignment(f.Employee, f.addProject("Riverside"), "2027-03-01 12:00", "2027-03-01 16:00")

	assert.Equal(t, 8*hour, f.getTeam(march).Shifts.PlannedSeconds)
}

func TestShiftsStillToWorkAreNeitherPlannedNorMissed(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, nil, "2027-04-05 08:00", "2027-04-05 16:00")
	f.addAssignment(f.Employee, nil, "2027-04-06 08:00", "2027-04-06 16:00")

	assert.Equal(t, &api.ShiftStatistics{}, f.getTeam("from=2027-04-01&to=2027-04-30").Shifts)
}

func TestShiftIsNotMissedWhileTheMemberIsClockedIn(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, nil, "2027-04-05 07:00", "2027-04-05 11:00")
	f.addOpenSession(f.Employee, "2027-04-05 07:00")

	assert.Zero(t, f.getTeam("from=2027-04-05&to=2027-04-05").Shifts.MissedShiftCount)
}

func TestNightShiftJoinedAfterMidnightIsNotMissed(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, nil, "2027-03-01 23:30", "2027-03-02 06:00")
	f.addSession(f.Employee, "2027-03-02 00:10", "2027-03-02 06:00")

	assert.Zero(t, f.getTeam(march).Shifts.MissedShiftCount)
}

func TestHalfDayOfLeaveExcusesOnlyItsOwnShift(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, nil, "2027-03-01 07:00", "2027-03-01 12:00")
	f.addAssignment(f.Employee, nil, "2027-03-01 12:00", "2027-03-01 16:00")
	f.approveLeave(f.Employee, apitest.JSON{"type": "annual", "startDate": "2027-03-01", "endDate": "2027-03-01", "endsAtNoon": true})

	assert.Equal(t, 1, f.getTeam(march).Shifts.MissedShiftCount)
}

func TestTeamReportLeavesOutDisabledModules(t *testing.T) {
	f := newFixture(t)
	f.DisableModules(api.ModuleResources, api.ModuleProjects, api.ModuleGamification)

	headers := slices.Collect(maps.Keys(f.getCSV("/reports/team?format=csv&" + march)[0]))

	assert.ElementsMatch(t, []string{"Person", "Worked hours", "Person ID"}, headers)
	assert.Equal(t, api.TeamReportRow{ID: f.Admin.MemberID, Name: "Test Admin"}, f.getTeam(march).Rows[0])
}
