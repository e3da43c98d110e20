package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/attendance/attendancetest"
)

func runAutoCloseAt(fixture *attendancetest.Fixture, now string) {
	fixture.SetTime(now)
	fixture.Server.RunJob(attendance.AutoCloseJob)
}

func TestJobLeavesASessionOpenBefore2359(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00")

	runAutoCloseAt(fixture, "2027-03-01 23:58:59")

	assert.Equal(t, []string{"01 07:00 - open"}, fixture.DescribeSessions())
}

func TestJobClosesAt2359AlsoAfterDaysOfDowntime(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00")

	runAutoCloseAt(fixture, "2027-03-04 12:00")

	assert.Equal(t, []string{"01 07:00 - 01 23:59 auto_closed unconfirmed"}, fixture.DescribeSessions())
	assert.Equal(t, api.AttendanceEventSourceAutoClose, listEvents(fixture)[1].Source)
}

func TestAutoCloseNotifiesTheMemberOnce(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00")

	runAutoCloseAt(fixture, "2027-03-01 23:59")
	runAutoCloseAt(fixture, "2027-03-02 00:00")
	fixture.ScanAt("2027-03-02 07:00")

	assert.Equal(t, 1, fixture.Server.CountRows("notifications WHERE member_id = ? AND kind = 'work_session_auto_closed'", fixture.Employee.MemberID))
}

func TestScanAppliesAnOverdueAutoCloseFirst(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	fixture.ScanAt("2027-03-01 07:00", "2027-03-02 07:00")

	assert.Equal(t, []string{"01 07:00 - 01 23:59 auto_closed unconfirmed", "02 07:00 - open"}, fixture.DescribeSessions())
}

func TestLateOfflineScanReplacesAnAutoClose(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00")
	runAutoCloseAt(fixture, "2027-03-02 06:00")

	fixture.UploadScan("2027-03-01 15:30").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"01 07:00 - 01 15:30"}, fixture.DescribeSessions())
	assert.Equal(t, 8*3600+30*60, fixture.GetTimesheet("2027-03-01", "2027-03-01").TotalSeconds)
	assert.Equal(t, api.AttendanceEventSourceQr, listEvents(fixture)[1].Source)
}

func TestNightShiftIsOneUnflaggedSession(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-07-13 22:00", "2027-07-14 06:00")
	fixture.ScanAt("2027-07-13 22:00")
	runAutoCloseAt(fixture, "2027-07-14 00:00")

	fixture.ScanAt("2027-07-14 06:00")

	timesheet := fixture.GetTimesheet("2027-07-13", "2027-07-14")
	assert.Len(t, timesheet.WorkSessions, 1)
	assert.False(t, timesheet.WorkSessions[0].IsAutoClosed)
	assert.Equal(t, 8*3600, timesheet.TotalSeconds)
}

func TestAutoCloseDependsOnTheAssignmentAround2359(t *testing.T) {
	t.Parallel()
	const closedAt2359 = "01 23:30 - 01 23:59 auto_closed unconfirmed"
	for name, test := range map[string]struct{ shiftStart, shiftEnd, now, expected string }{
		"open until 4 hours after its end": {"2027-03-01 22:00", "2027-03-02 06:00", "2027-03-02 09:59", "01 23:30 - open"},
		"then closed at its end":           {"2027-03-01 22:00", "2027-03-02 06:00", "2027-03-02 10:00", "01 23:30 - 02 06:00 auto_closed unconfirmed"},
		"starts within the hour after":     {"2027-03-02 00:30", "2027-03-02 08:00", "2027-03-02 05:00", "01 23:30 - open"},
		"starts later":                     {"2027-03-02 01:30", "2027-03-02 08:00", "2027-03-02 05:00", closedAt2359},
		"longer than 16 hours":             {"2027-03-01 12:00", "2027-03-02 06:00", "2027-03-02 05:00", closedAt2359},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := attendancetest.NewFixture(t)
			fixture.AddShift(fixture.Employee, test.shiftStart, test.shiftEnd)
			fixture.ScanAt("2027-03-01 23:30")

			runAutoCloseAt(fixture, test.now)

			assert.Equal(t, []string{test.expected}, fixture.DescribeSessions())
		})
	}
}

func TestNightShiftDoesNotApplyWhileResourcesIsOff(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-01 22:00", "2027-03-02 06:00")
	fixture.DisableModules(api.ModuleResources)
	fixture.ScanAt("2027-03-01 22:00")

	runAutoCloseAt(fixture, "2027-03-02 00:00")

	assert.Equal(t, []string{"01 22:00 - 01 23:59 auto_closed unconfirmed"}, fixture.DescribeSessions())
}

func TestSwitchingResourcesOffKeepsAPastNightShift(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-02 22:00", "2027-03-03 06:00")
	fixture.ScanAt("2027-03-02 22:00", "2027-03-03 06:00")
	fixture.DisableModules(api.ModuleResources)

	fixture.UploadScan("2027-03-01 09:00").RequireStatus(http.StatusOK)

	assert.Equal(t, "02 22:00 - 03 06:00", fixture.DescribeSessions()[1])
}
