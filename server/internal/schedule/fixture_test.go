package schedule_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
)

// fixture is a company whose clock shows Monday 2027-03-01 08:00 in Europe/Berlin.
type fixture struct{ *apitest.Company }

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{apitest.NewServer(t).NewCompany()}
}

// buildBody returns a request body for the slot from start to end, with fields added.
func buildBody(start, end string, fields apitest.JSON) apitest.JSON {
	body := apitest.JSON{"start": apitest.ParseTime(start), "end": apitest.ParseTime(end)}
	maps.Copy(body, fields)
	return body
}

// buildShift is buildBody for the company's employee.
func (f fixture) buildShift(start, end string) apitest.JSON {
	return buildBody(start, end, apitest.JSON{"memberId": f.Employee.MemberID})
}

func (f fixture) addAssignment(body apitest.JSON) api.Assignment {
	return apitest.Decode[api.Assignment](f.Manager.Post("/assignments", body))
}

func (f fixture) addShift(start, end string) api.Assignment {
	return f.addAssignment(f.buildShift(start, end))
}

func (f fixture) getAssignment(id uuid.UUID) api.Assignment {
	return apitest.Decode[api.Assignment](f.Manager.Get(getPath(id)))
}

func (f fixture) listAssignments(query string) api.AssignmentList {
	return apitest.Decode[api.AssignmentList](f.Manager.Get("/assignments?" + query))
}

func (f fixture) countAssignments() int { return f.Server.CountRows("assignments") }

func getPath(assignmentID uuid.UUID) string { return "/assignments/" + assignmentID.String() }

type createdRecord struct{ ID uuid.UUID }

func (f fixture) addProject(name string) uuid.UUID {
	return apitest.Decode[createdRecord](f.Manager.Post("/projects", apitest.JSON{"name": name})).ID
}

func (f fixture) addAsset(status string) uuid.UUID {
	body := apitest.JSON{"name": "Tipper truck", "kind": "vehicle", "status": status}
	return apitest.Decode[createdRecord](f.Manager.Post("/assets", body)).ID
}

// requestLeave requests sick leave for the employee, with fields added to the request.
func (f fixture) requestLeave(startDate, endDate string, fields apitest.JSON) uuid.UUID {
	body := apitest.JSON{"type": "sick", "startDate": startDate, "endDate": endDate}
	maps.Copy(body, fields)
	return apitest.Decode[createdRecord](f.Employee.Post("/leave-requests", body)).ID
}

func (f fixture) addApprovedLeave(startDate, endDate string, fields apitest.JSON) {
	requestID := f.requestLeave(startDate, endDate, fields)
	apitest.Decode[createdRecord](f.Manager.Post("/leave-requests/"+requestID.String()+"/approve", apitest.JSON{}))
}

func listKinds(conflicts []api.AssignmentConflict) []string {
	return listing.MapRows(conflicts, func(conflict api.AssignmentConflict) string { return string(conflict.Kind) })
}

func listIDs(assignments []api.Assignment) []uuid.UUID {
	return listing.MapRows(assignments, func(assignment api.Assignment) uuid.UUID { return assignment.ID })
}
