package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
	"shiftyard/server/internal/site"
)

const scanPath = "/attendance/scan"

func listEvents(fixture *attendancetest.Fixture) []api.AttendanceEvent {
	return apitest.Decode[api.AttendanceEventList](fixture.Employee.Get("/attendance/events")).Items
}

func TestFirstScanClocksIn(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	result := fixture.ScanAt("2027-03-01 08:00")

	assert.Equal(t, api.AttendanceEventTypeIn, result.Type)
	assert.Equal(t, "Riverside gate", result.SiteName)
	assert.WithinDuration(t, apitest.ParseTime("2027-03-01 08:00"), result.At, 0)
	assert.Equal(t, 1, fixture.Server.CountRows("audit_logs WHERE entity_id = ?", result.ID))
}

func TestScanTwoMinutesLaterClocksOut(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	result := fixture.ScanAt("2027-03-01 08:00", "2027-03-01 08:02")

	assert.Equal(t, api.AttendanceEventTypeOut, result.Type)
	assert.Equal(t, []string{"01 08:00 - 01 08:02"}, fixture.DescribeSessions())
}

func TestRepeatAnswersWithTheCountedEvent(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	first := fixture.ScanAt("2027-03-01 08:00")

	repeat := fixture.ScanAt("2027-03-01 08:00:59")

	assert.True(t, repeat.IsDuplicateScan)
	assert.Equal(t, first.ID, repeat.ID)
	assert.Len(t, listEvents(fixture), 1)
}

func TestRepeatOfAClockOutDoesNotClockIn(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	repeat := fixture.ScanAt("2027-03-01 08:00", "2027-03-01 16:00", "2027-03-01 16:00:40")

	assert.True(t, repeat.IsDuplicateScan)
	assert.Equal(t, []string{"01 08:00 - 01 16:00"}, fixture.DescribeSessions())
}

func scanConcurrentlyThenTwiceMore(fixture *attendancetest.Fixture) {
	fixture.SetTime("2027-03-01 08:00:00.4")
	for _, response := range apitest.SendConcurrently(
		func() *apitest.Response { return fixture.UploadScan("2027-03-01 08:00:00.1") },
		func() *apitest.Response { return fixture.UploadScan("2027-03-01 08:00:00.4") },
	) {
		response.RequireStatus(http.StatusOK)
	}
	fixture.ScanAt("2027-03-01 08:00:59", "2027-03-01 08:01:01")
}

func TestConcurrentAndRepeatedScansGiveOneInAndOneOut(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	scanConcurrentlyThenTwiceMore(fixture)

	events := listEvents(fixture)
	require.Len(t, events, 2)
	assert.Equal(t, api.AttendanceEventTypeIn, events[0].Type)
	assert.WithinDuration(t, apitest.ParseTime("2027-03-01 08:00:00.1"), events[0].At, 0)
	assert.Equal(t, api.AttendanceEventTypeOut, events[1].Type)
	assert.WithinDuration(t, apitest.ParseTime("2027-03-01 08:01:01"), events[1].At, 0)
}

func TestConcurrentAndRepeatedScansEarnPointsOnce(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-01 08:00", "2027-03-01 16:00")

	scanConcurrentlyThenTwiceMore(fixture)

	assert.Equal(t, 5, *apitest.Decode[api.Me](fixture.Employee.Get("/me")).Member.Points)
}

func TestScanIsJudgedByItsTimeslotAndDeviceTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	now := apitest.ParseTime("2027-03-01 08:00:10")
	server.SetTime(now)
	type testCase struct {
		codeAge, deviceTimeAge time.Duration
		expectedStatus         int
		expectedCode           string
		expectedAge            time.Duration
		expectedIsOffline      bool
	}
	for name, test := range map[string]testCase{
		"previous timeslot":            {codeAge: 30 * time.Second, expectedStatus: 200},
		"device clock an hour ahead":   {deviceTimeAge: -time.Hour, expectedStatus: 200},
		"device clock an hour behind":  {deviceTimeAge: time.Hour, expectedStatus: 200, expectedAge: 10 * time.Second},
		"two timeslots old":            {codeAge: time.Minute, expectedStatus: 422, expectedCode: "expired"},
		"screenshot, two minutes old":  {codeAge: 2 * time.Minute, expectedStatus: 422, expectedCode: "expired"},
		"future timeslot":              {codeAge: -30 * time.Second, deviceTimeAge: time.Minute, expectedStatus: 422, expectedCode: "expired"},
		"offline, uploaded days later": {codeAge: 72 * time.Hour, deviceTimeAge: 72 * time.Hour, expectedStatus: 200, expectedAge: 72 * time.Hour, expectedIsOffline: true},
		"offline, 11 minutes off":      {codeAge: time.Hour, deviceTimeAge: 49 * time.Minute, expectedStatus: 409, expectedCode: "scan_too_old"},
	} {
		fixture := attendancetest.AddFixture(server)

		response := fixture.Employee.Post(scanPath, apitest.JSON{
			"payload": fixture.GetPayload(now.Add(-test.codeAge)), "deviceTime": now.Add(-test.deviceTimeAge),
		})

		require.Equal(t, test.expectedStatus, response.Status, name)
		if test.expectedCode != "" {
			response.RequireError(test.expectedStatus, test.expectedCode)
			assert.Zero(t, server.CountRows("scans WHERE company_id = ?", fixture.ID), name)
			continue
		}
		result := apitest.Decode[api.ScanResult](response)
		assert.WithinDuration(t, now.Add(-test.expectedAge), result.At, 0, name)
		assert.Equal(t, test.expectedIsOffline, result.IsOfflineScan, name)
	}
}

func TestUnauthenticPayloadIsRefused(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	now := fixture.Server.Now()
	for _, payload := range []string{
		"https://example.com",
		site.NewPayload(fixture.Site.ID, "wrong secret", site.GetTimeslot(now)).String(),
		attendancetest.AddFixture(fixture.Server).GetPayload(now),
	} {
		fixture.Employee.Post(scanPath, apitest.JSON{"payload": payload, "deviceTime": now}).
			RequireError(http.StatusUnprocessableEntity, "invalid_qr_payload")
	}
	assert.Zero(t, fixture.Server.CountRows("scans"))
}

func TestReplayReturnsTheStoredEvent(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	body := fixture.NewScanBody(fixture.Server.Now())
	first := fixture.Employee.Post(scanPath, body)
	fixture.Server.AdvanceTime(time.Hour)

	assert.JSONEq(t, string(first.Body), string(fixture.Employee.Post(scanPath, body).Body))
	assert.Equal(t, 1, fixture.Server.CountRows("scans"))
}

func TestReplayJustAfterTheCodeExpiredReturnsTheStoredEvent(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	payload := fixture.GetPayload(fixture.Server.Now())
	fixture.Server.AdvanceTime(55 * time.Second)
	body := fixture.NewScanBody(fixture.Server.Now())
	body["payload"] = payload
	first := fixture.Employee.Post(scanPath, body).RequireStatus(http.StatusOK)
	fixture.Server.AdvanceTime(15 * time.Second)

	assert.JSONEq(t, string(first.Body), string(fixture.Employee.Post(scanPath, body).Body))
}

func TestAnotherMembersScanIDIsAConflict(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	body := fixture.NewScanBody(fixture.Server.Now())
	fixture.Employee.Post(scanPath, body).RequireStatus(http.StatusOK)

	fixture.Manager.Post(scanPath, body).RequireError(http.StatusConflict, "id_conflict")
	assert.Equal(t, 1, fixture.Server.CountRows("work_sessions"))
}

func TestLateOfflineClockInTurnsTheNextScanIntoTheClockOut(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 15:30")

	fixture.UploadScan("2027-03-01 07:00").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"01 07:00 - 01 15:30"}, fixture.DescribeSessions())
}
