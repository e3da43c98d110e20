package report_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestThreeSessionsOfTwentyMinutesAreOneHour(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-01 08:00", "2027-03-01 08:20")
	f.addSession(f.Employee, "2027-03-02 08:00", "2027-03-02 08:20")
	f.addSession(f.Employee, "2027-03-03 08:00", "2027-03-03 08:20")

	records := f.getCSV("/reports/hours?format=csv&" + march)

	assert.Equal(t, hour, f.getHours(march).TotalSeconds)
	assert.Equal(t, []string{"1"}, getColumn(records, "Hours"))
	assert.Equal(t, []string{"60"}, getColumn(records, "Minutes"))
}

func TestSessionIsSplitAtTheReportBoundary(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-02-28 22:00", "2027-03-01 06:00")

	assert.Equal(t, 2*hour, f.getHours("from=2027-02-01&to=2027-02-28").TotalSeconds)
	assert.Equal(t, 6*hour, f.getHours(march).TotalSeconds)
}

func TestHoursAreElapsedTimeAcrossDST(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-27 22:00", "2027-03-28 06:00")

	assert.Equal(t, 5*hour, f.getHours("from=2027-03-28&to=2027-03-28").TotalSeconds)
}

func TestRangeAddsWholeMonthsAndTheDaysAroundThem(t *testing.T) {
	f := newFixture(t)
	for _, date := range []string{"2027-01-30", "2027-01-31", "2027-02-15", "2027-03-01", "2027-03-02"} {
		f.addSession(f.Employee, date+" 08:00", date+" 09:00")
	}

	assert.Equal(t, 3*hour, f.getHours("from=2027-01-31&to=2027-03-01").TotalSeconds)
}

func TestChangeOfTimeZoneMovesHoursToTheNewDates(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-01 00:25", "2027-03-01 08:25")

	f.Admin.Patch("/company", apitest.JSON{"timeZone": "Europe/London"}).RequireStatus(http.StatusOK)

	assert.Equal(t, 35*minute, f.getHours("from=2027-02-01&to=2027-02-28").TotalSeconds)
	assert.Equal(t, 7*hour+25*minute, f.getHours(march).TotalSeconds)
}

func TestOpenSessionIsCountedButHasNoHours(t *testing.T) {
	f := newFixture(t)
	f.addOpenSession(f.Employee, "2027-04-05 07:00")

	report := f.getHours("from=2027-04-05&to=2027-04-05")

	assert.Zero(t, report.TotalSeconds)
	assert.Equal(t, 1, report.OpenSessionCount)
	assert.Zero(t, f.getHours(march).OpenSessionCount)
}

func TestUnconfirmedTimeCountsAndHasItsOwnColumn(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-01 08:00", "2027-03-01 16:00")
	f.addSession(f.Employee, "2027-03-02 19:59", "2027-03-02 23:59", "is_auto_closed", "is_unconfirmed")

	row := f.getHours(march).Rows[0]

	assert.Equal(t, 12*hour, row.DurationSeconds)
	assert.Equal(t, 4*hour, row.UnconfirmedSeconds)
	assert.Equal(t, "4", f.getCSV("/reports/hours?format=csv&" + march)[0]["Unconfirmed hours"])
}

func TestFlaggedSessionsAreCountedOnceAcrossMidnight(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-01 22:00", "2027-03-02 06:00", "is_auto_closed", "is_offline")
	f.addSession(f.Employee, "2027-03-03 08:00", "2027-03-03 16:00", "is_corrected", "is_offline")
	f.addSession(f.Employee, "2027-04-01 08:00", "2027-04-01 16:00", "is_corrected")

	report := f.getHours(march)

	expected := api.SessionFlagCounts{AutoClosedCount: 1, OfflineCount: 2, CorrectedCount: 1}
	assert.Equal(t, expected, report.Flags)
	assert.Equal(t, &expected, report.Rows[0].Flags)
}

func TestTimeOutsideProjectAssignmentsIsUnassigned(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, f.addProject("Riverside"), "2027-03-01 09:00", "2027-03-01 18:00")
	f.addSession(f.Employee, "2027-03-01 08:00", "2027-03-01 16:00")

	assert.Equal(t, map[string]int{"Riverside": 7 * hour, "Unassigned": hour}, getSecondsByName(f.getHours("groupBy=project&"+march)))
}

func TestProjectAssignmentWinsOverALaterPlainShift(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(f.Employee, f.addProject("Riverside"), "2027-03-01 08:00", "2027-03-01 16:00")
	f.addAssignment(f.Employee, nil, "2027-03-01 10:00", "2027-03-01 16:00")
	f.addSession(f.Employee, "2027-03-01 08:00", "2027-03-01 16:00")

	assert.Equal(t, map[string]int{"Riverside": 8 * hour}, getSecondsByName(f.getHours("groupBy=project&"+march)))
}

func TestLaterAssignmentWinsInsideAMultiDayOne(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-03 08:00", "2027-03-03 16:00")
	f.addAssignment(f.Employee, f.addProject("Riverside"), "2027-03-01 08:00", "2027-03-05 16:00")
	f.addAssignment(f.Employee, f.addProject("Oakfield"), "2027-03-03 10:00", "2027-03-03 12:00")

	assert.Equal(t, map[string]int{"Riverside": 6 * hour, "Oakfield": 2 * hour}, getSecondsByName(f.getHours("groupBy=project&"+march)))
}

func TestConcurrentWritesOfOneMemberAllCount(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	var group sync.WaitGroup
	for startHour := 10; startHour < 20; startHour++ {
		start, end := fmt.Sprintf("2027-03-01 %d:00", startHour), fmt.Sprintf("2027-03-01 %d:30", startHour)
		group.Go(func() { f.addSession(f.Employee, start, end) })
		group.Go(func() { f.addAssignment(f.Employee, projectID, start, end) })
	}
	group.Wait()

	assert.Equal(t, map[string]int{"Riverside": 5 * hour}, getSecondsByName(f.getHours("groupBy=project&"+march)))
}

func TestErasedMembersKeepTheirHoursInSeparateRows(t *testing.T) {
	f := newFixture(t)
	for _, member := range []*apitest.Client{f.Employee, f.AddMember("Second Employee", api.RoleEmployee)} {
		f.addSession(member, "2027-03-01 08:00", "2027-03-01 16:00")
		require.Less(t, f.Admin.Delete("/members/"+member.MemberID.String()).Status, http.StatusMultipleChoices)
	}

	records := f.getCSV("/reports/hours?format=csv&" + march)

	assert.Equal(t, []string{"Former member", "Former member"}, getColumn(records, "Person"))
	assert.Equal(t, []string{"8", "8"}, getColumn(records, "Hours"))
}

func TestHoursOfAnotherCompanyAreLeftOut(t *testing.T) {
	f := newFixture(t)
	other := fixture{Company: f.Server.NewCompany(), t: t}
	other.addSession(other.Employee, "2027-03-01 08:00", "2027-03-01 16:00", "is_offline")

	assert.Equal(t, api.HoursReport{Rows: []api.HoursRow{}}, f.getHours(march))
}
