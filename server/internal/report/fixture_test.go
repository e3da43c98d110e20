package report_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/propertytest"
)

const (
	minute = 60
	hour   = 3600
	march  = "from=2027-03-01&to=2027-03-31"
)

func TestMain(m *testing.M) { propertytest.RunSeeded(m) }

type fixture struct {
	*apitest.Company
	t *testing.T
}

// newFixture returns a company whose clock is in April 2027, so that March is in the past.
func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SetTime(apitest.ParseTime("2027-04-05 12:00"))
	return fixture{Company: server.NewCompany(), t: t}
}

// addSession stores a closed work session. Each of flags names a boolean column to set.
func (f fixture) addSession(member *apitest.Client, start, end string, flags ...string) uuid.UUID {
	id := uuid.New()
	f.Server.Exec(`INSERT INTO work_sessions (company_id, id, member_id, started_at, ended_at) VALUES (?, ?, ?, ?, ?)`,
		f.ID, id, member.MemberID, apitest.ParseTime(start), apitest.ParseTime(end))
	for _, flag := range flags {
		f.Server.Exec(`UPDATE work_sessions SET `+flag+` = true WHERE id = ?`, id)
	}
	return id
}

func (f fixture) addOpenSession(member *apitest.Client, start string) {
	f.Server.Exec(`INSERT INTO work_sessions (company_id, id, member_id, started_at) VALUES (?, ?, ?, ?)`,
		f.ID, uuid.New(), member.MemberID, apitest.ParseTime(start))
}

// addAssignment stores an assignment; projectID is nil for a plain shift.
func (f fixture) addAssignment(member *apitest.Client, projectID *uuid.UUID, start, end string) {
	f.Server.Exec(`
		INSERT INTO assignments (company_id, id, member_id, project_id, starts_at, ends_at, updated_at) VALUES (?, ?, ?, ?, ?, ?, now())`,
		f.ID, uuid.New(), member.MemberID, projectID, apitest.ParseTime(start), apitest.ParseTime(end))
}

// create posts body as the admin, and returns the new record's ID.
func (f fixture) create(path string, body apitest.JSON) *uuid.UUID {
	f.t.Helper()
	return apitest.Decode[struct{ ID *uuid.UUID }](f.Admin.Post(path, body)).ID
}

func (f fixture) addProject(name string) *uuid.UUID {
	return f.create("/projects", apitest.JSON{"name": name, "status": "active"})
}

// runAt calls operation with the server's clock at instant, and then sets the clock back.
func (f fixture) runAt(instant string, operation func()) {
	now := f.Server.Now()
	f.Server.SetTime(apitest.ParseTime(instant))
	operation()
	f.Server.SetTime(now)
}

func (f fixture) finishTask(projectID *uuid.UUID, assignee *apitest.Client, instant string) {
	f.runAt(instant, func() {
		taskID := f.create("/tasks", apitest.JSON{"projectId": projectID, "title": "Pour slab", "assigneeId": assignee.MemberID})
		assignee.Patch("/tasks/"+taskID.String(), apitest.JSON{"status": "done"}).RequireStatus(http.StatusOK)
	})
}

// approveLeave requests and approves the leave that body describes, before it starts.
func (f fixture) approveLeave(member *apitest.Client, body apitest.JSON) {
	f.runAt("2027-02-01 08:00", func() {
		request := apitest.Decode[struct{ ID string }](member.Post("/leave-requests", body))
		f.Admin.Post("/leave-requests/"+request.ID+"/approve", apitest.JSON{}).RequireStatus(http.StatusOK)
	})
}

func (f fixture) getHours(query string) api.HoursReport {
	f.t.Helper()
	return apitest.Decode[api.HoursReport](f.Manager.Get("/reports/hours?" + query))
}

// getCSV returns the records of the file at path, keyed by column header.
func (f fixture) getCSV(path string) []map[string]string {
	f.t.Helper()
	content := f.Manager.Get(path).RequireStatus(http.StatusOK).Body
	lines, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF")))).ReadAll()
	require.NoError(f.t, err)
	records := make([]map[string]string, len(lines)-1)
	for lineIndex, cells := range lines[1:] {
		records[lineIndex] = map[string]string{}
		for columnIndex, header := range lines[0] {
			records[lineIndex][header] = cells[columnIndex]
		}
	}
	return records
}

func getColumn(records []map[string]string, header string) (cells []string) {
	for _, record := range records {
		cells = append(cells, record[header])
	}
	return cells
}

func getSecondsByName(report api.HoursReport) map[string]int {
	secondsByName := map[string]int{}
	for _, row := range report.Rows {
		secondsByName[row.Name] = row.DurationSeconds
	}
	return secondsByName
}

func getChartValues(chart api.ReportChart) (values []string) {
	for _, point := range chart.Points {
		values = append(values, point.Value.String())
	}
	return values
}
