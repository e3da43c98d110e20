package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/attendance/attendancetest"
)

// newScanFixture returns a company whose work sessions come from real scans.
func newScanFixture(t *testing.T) (fixture, *attendancetest.Fixture) {
	t.Parallel()
	scanner := attendancetest.NewFixture(t)
	return fixture{Company: scanner.Company, t: t}, scanner
}

func TestScansAfterMidnightBelongToTheCompanysDate(t *testing.T) {
	f, scanner := newScanFixture(t)
	scanner.ScanAt("2027-03-01 00:25", "2027-03-01 08:25")

	assert.Equal(t, 8*hour, f.getHours("from=2027-03-01&to=2027-03-01").TotalSeconds)
	assert.Empty(t, f.getHours("from=2027-02-01&to=2027-02-28").Rows)
}

func TestReportAgreesWithTheTimesheetOnFractionsOfASecond(t *testing.T) {
	f, scanner := newScanFixture(t)
	scanner.ScanAt("2027-03-01 08:00:00.9", "2027-03-01 12:00:00.1", "2027-03-01 12:30:10.6", "2027-03-01 16:00:20.4")

	assert.Equal(t, scanner.GetTimesheet("2027-03-01", "2027-03-31").TotalSeconds, f.getHours(march).TotalSeconds)
}

func TestLateOfflineScanReplacesAutoClosedHours(t *testing.T) {
	f, scanner := newScanFixture(t)
	scanner.ScanAt("2027-03-01 07:00", "2027-03-02 07:00")
	assert.Equal(t, 16*hour+59*minute, f.getHours(march).UnconfirmedSeconds)

	scanner.UploadScan("2027-03-01 15:30").RequireStatus(http.StatusOK)

	report := f.getHours(march)
	assert.Equal(t, 8*hour+30*minute, report.TotalSeconds)
	assert.Equal(t, api.SessionFlagCounts{OfflineCount: 1}, report.Flags)
}
