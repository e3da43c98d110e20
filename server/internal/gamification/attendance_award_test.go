package gamification_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// formatMarchTime returns clockTime on a day of March 2027, whose first day is a Monday.
func formatMarchTime(day int, clockTime string) string {
	return fmt.Sprintf("2027-03-%02d %s", day, clockTime)
}

// addShifts gives the employee a shift from 08:00 to 16:00 on each of days.
func (f fixture) addShifts(days ...int) {
	for _, day := range days {
		f.AddShift(f.Employee, formatMarchTime(day, "08:00"), formatMarchTime(day, "16:00"))
	}
}

// workShifts clocks the employee in at 08:00, and out at 16:00, on each of days.
func (f fixture) workShifts(days ...int) {
	for _, day := range days {
		f.ScanAt(formatMarchTime(day, "08:00"), formatMarchTime(day, "16:00"))
	}
}

func (f fixture) approveSickLeave(date string) {
	body := apitest.JSON{"type": "sick", "startDate": date, "endDate": date}
	request := apitest.Decode[api.LeaveRequest](f.Employee.Post("/leave-requests", body))
	f.Manager.Post("/leave-requests/"+request.ID.String()+"/approve", apitest.JSON{}).RequireStatus(http.StatusOK)
}

func TestConcurrentAndRepeatedScansEarnOneAward(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1)
	f.SetTime("2027-03-01 08:00:00.4")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return f.UploadScan("2027-03-01 08:00:00.1") },
		func() *apitest.Response { return f.UploadScan("2027-03-01 08:00:00.4") },
	)
	f.ScanAt("2027-03-01 08:00:59", "2027-03-01 08:01:01")

	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
	}
	assert.Equal(t, 5, getSummary(f.Employee).Points)
	assert.Len(t, listEvents(f.Employee), 1)
}

func TestLateClockInEarnsNothing(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1)

	f.ScanAt("2027-03-01 08:05:01")

	assert.Empty(t, listEvents(f.Employee))
}

func TestTwoShiftsOnOneDayEarnOneAward(t *testing.T) {
	f := newFixture(t)
	f.AddShift(f.Employee, "2027-03-01 08:00", "2027-03-01 12:00")
	f.AddShift(f.Employee, "2027-03-01 14:00", "2027-03-01 18:00")

	f.ScanAt("2027-03-01 08:00", "2027-03-01 12:00", "2027-03-01 14:00")

	assert.Equal(t, 5, getSummary(f.Employee).Points)
}

func TestSummaryNamesTheAwardsOfTheLatestClockIn(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1, 2)
	f.workShifts(1)

	clockIn := f.ScanAt("2027-03-02 07:58")

	awards := getSummary(f.Employee).LatestAttendanceAwards
	require.Len(t, awards, 1)
	assert.Equal(t, clockIn.At, awards[0].At)
}

func TestEveryFifthOnTimeDayEarnsAStreakAward(t *testing.T) {
	f := newFixture(t)
	days := []int{1, 2, 3, 4, 5, 8, 9, 10, 11, 12, 15}
	f.addShifts(days...)

	f.workShifts(days...)

	summary := getSummary(f.Employee)
	assert.Equal(t, 11*5+2*20, summary.Points)
	assert.Equal(t, 11, summary.Streak.DayCount)
}

func TestMissedShiftRestartsTheStreak(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1, 2, 3, 4, 5, 8)

	f.workShifts(1, 2, 4, 5, 8)

	summary := getSummary(f.Employee)
	assert.Equal(t, 5*5, summary.Points)
	assert.Equal(t, 3, summary.Streak.DayCount)
}

func TestLateClockInEndsTheStreakAtOnce(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1, 2)
	f.workShifts(1)

	f.ScanAt("2027-03-02 08:30")

	assert.Zero(t, getSummary(f.Employee).Streak.DayCount)
}

func TestShiftWithoutAClockInEndsTheStreakOnlyAfterItsDay(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1, 2)
	f.workShifts(1)

	f.SetTime("2027-03-02 23:59")
	assert.Equal(t, 1, getSummary(f.Employee).Streak.DayCount)

	f.SetTime("2027-03-03 00:00")
	assert.Zero(t, getSummary(f.Employee).Streak.DayCount)
}

func TestLeaveThatIsApprovedAfterwardsRestoresTheStreak(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1, 2, 3, 4, 5, 8)
	f.workShifts(1, 2, 4, 5, 8)

	f.approveSickLeave("2027-03-03")

	assert.Equal(t, 5*5+20, getSummary(f.Employee).Points)
}

func TestHolidayDoesNotBreakTheStreak(t *testing.T) {
	f := newFixture(t)
	f.Admin.Post("/holidays", apitest.JSON{"date": "2027-03-02", "name": "Founders’ Day"}).RequireStatus(http.StatusCreated)
	f.addShifts(1, 2, 3)

	f.workShifts(1, 3)

	assert.Equal(t, 2, getSummary(f.Employee).Streak.DayCount)
}

func TestLateOfflineScanCompletesAStreak(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1, 2, 3, 4, 5)
	f.workShifts(1, 3, 4, 5)

	f.UploadScan("2027-03-02 07:59").RequireStatus(http.StatusOK)

	assert.Equal(t, 5*5+20, getSummary(f.Employee).Points)
}

func TestLateOfflineScanEarnsTheRuleOfItsTime(t *testing.T) {
	f := newFixture(t)
	f.addShifts(1)
	f.SetTime("2027-03-01 12:00")
	f.setRules(apitest.JSON{"onTimePoints": 50})

	f.UploadScan("2027-03-01 08:00").RequireStatus(http.StatusOK)

	assert.Equal(t, 5, getSummary(f.Employee).Points)
}

func TestDeletedShiftRevokesItsAward(t *testing.T) {
	f := newFixture(t)
	shift := apitest.Decode[api.Assignment](f.Manager.Post("/assignments", apitest.JSON{
		"memberId": f.Employee.MemberID, "start": apitest.ParseTime("2027-03-01 08:00"), "end": apitest.ParseTime("2027-03-01 16:00"),
	}))
	f.workShifts(1)

	f.Manager.Delete("/assignments/" + shift.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, getSummary(f.Employee).Points)
}
