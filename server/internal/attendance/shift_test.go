package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/attendance/attendancetest"
)

func TestPunctualityOfTheLastClockIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, test := range map[string]struct {
		scanTimes []string
		expected  *bool
	}{
		"60 minutes early":               {[]string{"08:00"}, new(true)},
		"more than 60 minutes early":     {[]string{"07:59:59"}, nil},
		"5 minutes late":                 {[]string{"09:05"}, new(true)},
		"more than 5 minutes late":       {[]string{"09:05:01"}, new(false)},
		"back from a break":              {[]string{"09:00", "10:00", "10:30"}, nil},
		"back from a break, came early":  {[]string{"07:00", "10:00", "10:30"}, nil},
		"the second shift of the day":    {[]string{"09:00", "12:00", "12:58"}, new(true)},
		"late for the second shift":      {[]string{"09:00", "12:00", "13:20"}, new(false)},
		"worked into the second shift":   {[]string{"09:00", "13:10", "13:40"}, nil},
		"after the last shift has ended": {[]string{"17:00"}, nil},
	} {
		fixture := attendancetest.AddFixture(server)
		fixture.AddShift(fixture.Employee, "2027-03-02 09:00", "2027-03-02 12:00")
		fixture.AddShift(fixture.Employee, "2027-03-02 13:00", "2027-03-02 16:00")
		var isOnTime *bool

		for _, scanTime := range test.scanTimes {
			isOnTime = fixture.ScanAt("2027-03-02 " + scanTime).WorkSession.IsOnTime
		}

		assert.Equal(t, test.expected, isOnTime, name)
	}
}

func TestScanResultNamesTheShift(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-01 09:00", "2027-03-01 12:00")

	result := fixture.ScanAt("2027-03-01 08:58")

	require.NotNil(t, result.Shift)
	assert.WithinDuration(t, apitest.ParseTime("2027-03-01 12:00"), result.Shift.EndsAt, 0)
}

func TestRederiveJoinsTheSessionsOfANightShiftThatWasAssignedAfterwards(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 23:45", "2027-03-02 08:00")
	fixture.AddShift(fixture.Employee, "2027-03-02 00:30", "2027-03-02 08:00")

	require.NoError(t, fixture.Server.Store.Write(fixture.NewContext(), func(tx *gorm.DB) error {
		return attendance.Rederive(tx, fixture.Employee.MemberID, apitest.ParseTime("2027-03-02 00:30"))
	}))

	assert.Equal(t, []string{"01 23:45 - 02 08:00"}, fixture.DescribeSessions())
}
