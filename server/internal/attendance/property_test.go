package attendance_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/attendance/attendancetest"
	"shiftyard/server/internal/propertytest"
)

func TestMain(m *testing.M) { propertytest.RunSeeded(m) }

// scanTimes clusters around the instants at which a rule changes, so that repeats, auto-closes and
// night shifts all occur.
var scanTimes = rapid.Custom(func(t *rapid.T) time.Time {
	anchor := rapid.SampledFrom([]string{
		"01 07:00", "01 15:30", "01 23:58", "02 07:00", "02 22:00", "03 06:00", "03 09:59", "03 15:00",
	}).Draw(t, "anchor")
	return apitest.ParseTime("2027-03-" + anchor).Add(time.Duration(rapid.IntRange(0, 150).Draw(t, "seconds")) * time.Second)
})

// recordScans sends deviceTimes in the given order, each as early as that order allows, and returns
// the work sessions without the fields that tell how the scans arrived.
func recordScans(server *apitest.Server, deviceTimes []time.Time) []api.WorkSession {
	server.SetTime(apitest.ParseTime("2027-03-01 06:00"))
	fixture := attendancetest.AddFixture(server)
	fixture.AddShift(fixture.Employee, "2027-03-01 07:00", "2027-03-01 15:30")
	fixture.AddShift(fixture.Employee, "2027-03-02 22:00", "2027-03-03 06:00")
	for _, deviceTime := range deviceTimes {
		if deviceTime.After(server.Now()) {
			server.SetTime(deviceTime)
		}
		fixture.Employee.Post(scanPath, fixture.NewScanBody(deviceTime)).RequireStatus(http.StatusOK)
	}
	fixture.SetTime("2027-03-04 12:00")
	server.RunJob(attendance.AutoCloseJob)
	var sessions []api.WorkSession
	for _, session := range fixture.ListSessions() {
		sessions = append(sessions, api.WorkSession{
			StartedAt: session.StartedAt, EndedAt: session.EndedAt, IsAutoClosed: session.IsAutoClosed,
			IsUnconfirmed: session.IsUnconfirmed, ShiftStartsAt: session.ShiftStartsAt, IsOnTime: session.IsOnTime,
		})
	}
	return sessions
}

func TestArrivalOrderDoesNotChangeTheTimesheet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		arrivalOrder := rapid.SliceOfN(scanTimes, 2, 12).Draw(t, "deviceTimes")

		expected := recordScans(server, slices.SortedFunc(slices.Values(arrivalOrder), time.Time.Compare))

		require.Equal(t, expected, recordScans(server, arrivalOrder))
	})
}
