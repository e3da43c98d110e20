package correction_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/attendance/attendancetest"
)

const correctionsPath = "/attendance/corrections"

// correct sends a manager's correction of the employee's first work session, if there is one.
func correct(fixture *attendancetest.Fixture, kind string, fields apitest.JSON) *apitest.Response {
	body := apitest.JSON{"kind": kind, "memberId": fixture.Employee.MemberID, "reason": "Checked with the foreman"}
	if sessions := fixture.ListSessions(); len(sessions) > 0 {
		body["workSessionId"] = sessions[0].ID
	}
	for name, value := range fields {
		body[name] = value
	}
	return fixture.Manager.Post(correctionsPath, body)
}

func correctEnd(fixture *attendancetest.Fixture, endedAt string) *apitest.Response {
	return correct(fixture, "correct_time", apitest.JSON{"endedAt": apitest.ParseTime(endedAt)})
}

func addSession(fixture *attendancetest.Fixture, startedAt, endedAt string) *apitest.Response {
	return correct(fixture, "add_session", apitest.JSON{"startedAt": apitest.ParseTime(startedAt), "endedAt": apitest.ParseTime(endedAt)})
}

func getHistory(fixture *attendancetest.Fixture) api.CorrectionHistory {
	return apitest.Decode[api.CorrectionHistory](fixture.Employee.Get(correctionsPath + "?from=2027-03-01&to=2027-03-07"))
}

// newAutoClosedFixture has a clock-in on 1 March at 07:00 that was auto-closed. It is 2 March, 09:00.
func newAutoClosedFixture(t *testing.T) *attendancetest.Fixture {
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00")
	fixture.SetTime("2027-03-02 09:00")
	fixture.Server.RunJob(attendance.AutoCloseJob)
	return fixture
}

func TestConfirmKeepsTheHoursAndClearsUnconfirmed(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)

	correct(fixture, "confirm", apitest.JSON{"reason": nil}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"01 07:00 - 01 23:59 auto_closed"}, fixture.DescribeSessions())
}

func TestCorrectedEndReplacesTheAutoClose(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)

	correctEnd(fixture, "2027-03-01 15:30").RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"01 07:00 - 01 15:30 corrected"}, fixture.DescribeSessions())
}

func TestCorrectedStartLeavesAnAutoCloseUnconfirmed(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)

	correct(fixture, "correct_time", apitest.JSON{"startedAt": apitest.ParseTime("2027-03-01 06:30")}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"01 06:30 - 01 23:59 auto_closed unconfirmed corrected"}, fixture.DescribeSessions())
}

func TestEmployeeSeesTheOriginalTimesAndTheReason(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)
	correctEnd(fixture, "2027-03-01 15:30").RequireStatus(http.StatusCreated)

	corrections := getHistory(fixture).Corrections

	require.Len(t, corrections, 1)
	assert.WithinDuration(t, apitest.ParseTime("2027-03-01 23:59"), *corrections[0].OriginalEndedAt, 0)
	assert.Equal(t, "Checked with the foreman", *corrections[0].Reason)
}

func TestCorrectionNotifiesTheMember(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)

	correctEnd(fixture, "2027-03-01 15:30").RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, fixture.Server.CountRows("notifications WHERE member_id = ? AND kind = 'timesheet_corrected'", fixture.Employee.MemberID))
}

func TestLateScansNeitherUndoACorrectionNorAddASession(t *testing.T) {
	t.Parallel()
	for name, lateScanTimes := range map[string][]string{
		"clock-out before the corrected end": {"15:20"},
		"clock-out after the corrected end":  {"15:40"},
		"a break and the clock-out":          {"15:40", "12:00", "12:30"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newAutoClosedFixture(t)
			correctEnd(fixture, "2027-03-01 15:30").RequireStatus(http.StatusCreated)

			for _, scanTime := range lateScanTimes {
				fixture.UploadScan("2027-03-01 " + scanTime).RequireStatus(http.StatusOK)
			}

			assert.Equal(t, []string{"01 07:00 - 01 15:30 corrected"}, fixture.DescribeSessions())
		})
	}
}

func TestLateEveningSessionCountsBesideACorrection(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)
	correctEnd(fixture, "2027-03-01 15:30").RequireStatus(http.StatusCreated)

	for _, scanTime := range []string{"15:32", "18:00", "20:00"} {
		fixture.UploadScan("2027-03-01 " + scanTime).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"01 07:00 - 01 15:30 corrected", "01 18:00 - 01 20:00"}, fixture.DescribeSessions())
}

func TestScanAfterAnOpenSessionWasEndedClocksIn(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00")
	fixture.SetTime("2027-03-01 12:30")
	correctEnd(fixture, "2027-03-01 12:00").RequireStatus(http.StatusCreated)

	fixture.ScanAt("2027-03-01 13:00")

	assert.Equal(t, []string{"01 07:00 - 01 12:00 corrected", "01 13:00 - open"}, fixture.DescribeSessions())
}

func TestShortenedSessionDoesNotFreeItsScans(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00", "2027-03-01 17:00", "2027-03-01 17:00:20")

	correctEnd(fixture, "2027-03-01 15:00").RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"01 07:00 - 01 15:00 corrected"}, fixture.DescribeSessions())
}

func TestCorrectedStartEarnsTheOnTimePoints(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-01 09:00", "2027-03-01 17:00")
	fixture.ScanAt("2027-03-01 09:40", "2027-03-01 17:00")

	correct(fixture, "correct_time", apitest.JSON{"startedAt": apitest.ParseTime("2027-03-01 09:00")}).RequireStatus(http.StatusCreated)

	assert.Equal(t, 5, *apitest.Decode[api.Me](fixture.Employee.Get("/me")).Member.Points)
}

func TestNextScanBecomesTheClockOutAndLaterScansPairAgain(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 20:00", "2027-03-02 02:00", "2027-03-02 12:00", "2027-03-02 18:00")

	correct(fixture, "use_next_scan", nil).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"01 20:00 - 02 02:00 corrected", "02 12:00 - 02 18:00"}, fixture.DescribeSessions())
}

func TestUseNextScanIsRefusedWithoutOne(t *testing.T) {
	t.Parallel()

	correct(newAutoClosedFixture(t), "use_next_scan", nil).RequireError(http.StatusUnprocessableEntity, "no_next_scan")
}

func TestVoidedScanAndItsRepeatNoLongerCount(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	stray := fixture.ScanAt("2027-03-01 07:00", "2027-03-01 10:00")
	fixture.ScanAt("2027-03-01 10:00:30", "2027-03-01 15:30")

	correct(fixture, "void_scan", apitest.JSON{"scanId": stray.ID}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"01 07:00 - 01 15:30 corrected"}, fixture.DescribeSessions())
	assert.Equal(t, api.ScanStatusVoided, fixture.GetTimesheet("2027-03-01", "2027-03-01").Scans[1].Status)
}

func TestAddedSessionSurvivesLaterScans(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.SetTime("2027-03-03 07:00")
	addSession(fixture, "2027-03-02 07:00", "2027-03-02 15:00").RequireStatus(http.StatusCreated)

	fixture.UploadScan("2027-03-01 07:00").RequireStatus(http.StatusOK)
	fixture.UploadScan("2027-03-01 15:00").RequireStatus(http.StatusOK)
	fixture.ScanAt("2027-03-03 07:00")

	assert.Equal(t, []string{"01 07:00 - 01 15:00", "02 07:00 - 02 15:00 corrected", "03 07:00 - open"}, fixture.DescribeSessions())
}

func TestLateClockInBeforeAnAddedSessionEndsWhereThatStarts(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.SetTime("2027-03-02 07:00")
	addSession(fixture, "2027-03-01 07:00", "2027-03-01 15:00").RequireStatus(http.StatusCreated)

	fixture.UploadScan("2027-03-01 06:50").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"01 06:50 - 01 07:00 auto_closed unconfirmed", "01 07:00 - 01 15:00 corrected"}, fixture.DescribeSessions())
}

func TestRemovedSessionStaysRemoved(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00", "2027-03-01 07:03")

	correct(fixture, "remove_session", nil).RequireStatus(http.StatusCreated)
	fixture.ScanAt("2027-03-01 09:00")

	assert.Equal(t, []string{"01 09:00 - open"}, fixture.DescribeSessions())
}

func TestInvalidCorrectionChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 07:00", "2027-03-01 12:00", "2027-03-01 13:00", "2027-03-01 16:00")
	fixture.SetTime("2027-03-03 12:00")
	expected := fixture.DescribeSessions()

	correctEnd(fixture, "2027-03-01 06:00").RequireError(422, "invalid_value")
	correctEnd(fixture, "2027-03-02 08:00").RequireError(422, "invalid_value")
	correctEnd(fixture, "2027-03-01 13:30").RequireError(422, "work_session_overlap")
	addSession(fixture, "2027-03-01 15:00", "2027-03-01 18:00").RequireError(422, "work_session_overlap")
	addSession(fixture, "2027-03-03 07:00", "2027-03-03 11:00").RequireError(422, "invalid_value")
	addSession(fixture, "2027-03-02 20:00", "2027-03-03 13:00").RequireError(422, "invalid_value")
	correct(fixture, "remove_session", apitest.JSON{"reason": " "}).RequireError(422, "invalid_value")
	correct(fixture, "confirm", nil).RequireError(409, "timesheet_changed")
	correct(fixture, "void_scan", apitest.JSON{"scanId": uuid.New()}).RequireError(409, "timesheet_changed")

	assert.Equal(t, expected, fixture.DescribeSessions())
	assert.Empty(t, getHistory(fixture).Corrections)
}

func TestOnlyAnAdminCorrectsTheirOwnTimesheet(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	addOwnSession := func(client *apitest.Client) *apitest.Response {
		return client.Post(correctionsPath, apitest.JSON{
			"kind": "add_session", "memberId": client.MemberID, "reason": "Forgot my phone",
			"startedAt": apitest.ParseTime("2027-02-26 07:00"), "endedAt": apitest.ParseTime("2027-02-26 15:00"),
		})
	}

	addOwnSession(company.Manager).RequireError(http.StatusForbidden, "forbidden")
	addOwnSession(company.Admin).RequireStatus(http.StatusCreated)
}

func TestReplayedCorrectionChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)
	fields := apitest.JSON{"id": uuid.New()}
	correct(fixture, "confirm", fields).RequireStatus(http.StatusCreated)

	correct(fixture, "confirm", fields).RequireStatus(http.StatusCreated)

	assert.Len(t, getHistory(fixture).Corrections, 1)
}
