// Package attendancetest sets up a company with a site, and scans its codes through the API.
package attendancetest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/site"
)

// Fixture is a company with one site. Its helpers act for the company's Employee, and read times
// such as "2027-03-01 08:00" in apitest.TimeZone.
type Fixture struct {
	*apitest.Company
	Site api.Site
}

// NewFixture starts a server with a Fixture.
func NewFixture(t testing.TB) *Fixture {
	t.Helper()
	return AddFixture(apitest.NewServer(t))
}

// AddFixture adds another company and its site to server.
func AddFixture(server *apitest.Server) *Fixture {
	company := server.NewCompany()
	created := apitest.Decode[api.Site](company.Admin.Post("/sites", apitest.JSON{"name": "Riverside gate"}))
	return &Fixture{Company: company, Site: created}
}

// SetTime sets the server's clock.
func (f *Fixture) SetTime(now string) { f.Server.SetTime(apitest.ParseTime(now)) }

// GetPayload returns what the site's display shows at instant.
func (f *Fixture) GetPayload(instant time.Time) string {
	return site.NewPayload(f.Site.ID, *f.Site.QrSecret, site.GetTimeslot(instant)).String()
}

// NewScanBody returns the request for a scan of the live code at deviceTime.
func (f *Fixture) NewScanBody(deviceTime time.Time) apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "payload": f.GetPayload(deviceTime), "deviceTime": deviceTime}
}

// UploadScan sends a scan that was made at deviceTime, without moving the server's clock.
func (f *Fixture) UploadScan(deviceTime string) *apitest.Response {
	return f.Employee.Post("/attendance/scan", f.NewScanBody(apitest.ParseTime(deviceTime)))
}

// ScanAt makes a live scan at each of times, and returns the result of the last.
func (f *Fixture) ScanAt(times ...string) (result api.ScanResult) {
	for _, scanTime := range times {
		f.SetTime(scanTime)
		result = apitest.Decode[api.ScanResult](f.UploadScan(scanTime))
	}
	return result
}

// AddShift assigns client's member a shift without a project.
func (f *Fixture) AddShift(client *apitest.Client, start, end string) {
	f.Manager.Post("/assignments", apitest.JSON{
		"memberId": client.MemberID, "start": apitest.ParseTime(start), "end": apitest.ParseTime(end), "confirmConflicts": true,
	}).RequireStatus(http.StatusCreated)
}

// GetTimesheet returns the timesheet from one date to another.
func (f *Fixture) GetTimesheet(from, to string) api.Timesheet {
	return apitest.Decode[api.Timesheet](f.Employee.Get("/attendance/timesheet?from=" + from + "&to=" + to))
}

// ListSessions returns the work sessions of March 2027.
func (f *Fixture) ListSessions() []api.WorkSession {
	return f.GetTimesheet("2027-03-01", "2027-03-31").WorkSessions
}

// DescribeSessions returns each of ListSessions as text: "01 07:00 - 01 23:59 auto_closed".
func (f *Fixture) DescribeSessions() []string {
	descriptions := []string{}
	for _, session := range f.ListSessions() {
		descriptions = append(descriptions, describeSession(session))
	}
	return descriptions
}

func describeSession(session api.WorkSession) string {
	const layout = "02 15:04"
	location, _ := time.LoadLocation(apitest.TimeZone) // apitest has loaded this zone already.
	end := "open"
	if session.EndedAt != nil {
		end = session.EndedAt.In(location).Format(layout)
	}
	parts := []string{fmt.Sprintf("%s - %s", session.StartedAt.In(location).Format(layout), end)}
	if session.IsAutoClosed {
		parts = append(parts, "auto_closed")
	}
	if session.IsUnconfirmed {
		parts = append(parts, "unconfirmed")
	}
	if session.IsCorrected {
		parts = append(parts, "corrected")
	}
	return strings.Join(parts, " ")
}
