package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
)

func TestHoursBelongToTheDayInTheCompanysZone(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	fixture.ScanAt("2027-03-01 00:25", "2027-03-01 08:25")

	assert.Equal(t, 8*3600, fixture.GetTimesheet("2027-03-01", "2027-03-01").TotalSeconds)
	assert.Zero(t, fixture.GetTimesheet("2027-02-01", "2027-02-28").TotalSeconds)
}

func TestNightShiftIsSplitAtMidnightAndCountsElapsedTimeAcrossDST(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-27 22:00", "2027-03-28 06:00")

	fixture.ScanAt("2027-03-27 22:00", "2027-03-28 06:00")

	assert.Equal(t, 2*3600, fixture.GetTimesheet("2027-03-27", "2027-03-28").Days[0].DurationSeconds)
	assert.Equal(t, 5*3600, fixture.GetTimesheet("2027-03-28", "2027-03-28").TotalSeconds)
}

func TestAutoClosedTimeCountsAndIsAlsoUnconfirmed(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	fixture.ScanAt("2027-03-01 22:59", "2027-03-02 07:00", "2027-03-02 09:00")

	timesheet := fixture.GetTimesheet("2027-03-01", "2027-03-07")
	assert.Equal(t, 3*3600, timesheet.TotalSeconds)
	assert.Equal(t, 3600, timesheet.UnconfirmedSeconds)
}

func TestOnlyManagersReadAnotherMembersAttendance(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	colleague := fixture.AddMember("Colleague", api.RoleEmployee)
	session := fixture.ScanAt("2027-03-01 08:00").WorkSession
	query := "?from=2027-03-01&to=2027-03-07&memberId=" + fixture.Employee.MemberID.String()

	for _, path := range []string{"/attendance/timesheet" + query, "/attendance/events" + query, "/attendance/work-sessions/" + session.ID.String()} {
		colleague.Get(path).RequireError(http.StatusForbidden, "forbidden")
		assert.Contains(t, string(fixture.Manager.Get(path).Body), session.ID.String())
	}
}

func TestReversedOrLongRangeIsRefused(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	for _, query := range []string{"from=2027-03-02&to=2027-03-01", "from=2027-01-01&to=2027-12-31"} {
		fixture.Employee.Get("/attendance/timesheet?"+query).RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}
}

func TestEventsAreLimitedToTheRange(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 08:00", "2027-03-01 16:00")
	expected := fixture.ScanAt("2027-03-02 08:00")

	events := apitest.Decode[api.AttendanceEventList](fixture.Employee.Get("/attendance/events?from=2027-03-02&to=2027-03-02")).Items

	assert.Len(t, events, 1)
	assert.Equal(t, expected.ID, events[0].ID)
}
