package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/internal/attendance/attendancetest"
)

func newAttendanceFixture(t *testing.T) (fixture, *attendancetest.Fixture) {
	t.Parallel()
	attendance := attendancetest.NewFixture(t)
	return fixture{attendance.Company}, attendance
}

func TestNightShiftAssignedAfterwardsRepairsTheTimesheet(t *testing.T) {
	f, attendance := newAttendanceFixture(t)
	attendance.ScanAt("2027-03-01 22:00", "2027-03-02 06:00")

	f.addShift("2027-03-01 22:00", "2027-03-02 06:00")

	assert.Equal(t, []string{"01 22:00 - 02 06:00"}, attendance.DescribeSessions())
}

func TestNightShiftAssignedDuringASessionPreventsItsAutoClose(t *testing.T) {
	f, attendance := newAttendanceFixture(t)
	attendance.ScanAt("2027-03-01 18:00")

	f.addShift("2027-03-01 22:00", "2027-03-02 06:00")
	attendance.ScanAt("2027-03-02 06:00")

	assert.Equal(t, []string{"01 18:00 - 02 06:00"}, attendance.DescribeSessions())
}

func TestMovingAShiftLaterMakesTheClockInOnTime(t *testing.T) {
	f, attendance := newAttendanceFixture(t)
	shift := f.addShift("2027-03-01 08:00", "2027-03-01 16:00")
	attendance.ScanAt("2027-03-01 09:00")

	f.Manager.Patch(getPath(shift.ID), buildBody("2027-03-01 09:00", "2027-03-01 17:00", nil)).RequireStatus(http.StatusOK)

	assert.Equal(t, new(true), attendance.ListSessions()[0].IsOnTime)
}

func TestDeletingAShiftRemovesThePunctualityOfItsClockIn(t *testing.T) {
	f, attendance := newAttendanceFixture(t)
	shift := f.addShift("2027-03-01 08:00", "2027-03-01 16:00")
	attendance.ScanAt("2027-03-01 09:00")

	f.Manager.Delete(getPath(shift.ID)).RequireStatus(http.StatusNoContent)

	assert.Nil(t, attendance.ListSessions()[0].IsOnTime)
}
