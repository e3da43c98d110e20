package leave_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/propertytest"
)

func TestMain(m *testing.M) { propertytest.RunSeeded(m) }

func newCompany(t *testing.T) *apitest.Company {
	t.Parallel()
	return apitest.NewServer(t).NewCompany()
}

// sendRequest requests annual leave, unless overrides say otherwise.
func sendRequest(client *apitest.Client, startDate, endDate string, overrides ...apitest.JSON) *apitest.Response {
	body := apitest.JSON{"type": "annual", "startDate": startDate, "endDate": endDate}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return client.Post("/leave-requests", body)
}

func createRequest(client *apitest.Client, startDate, endDate string, overrides ...apitest.JSON) api.LeaveRequest {
	return apitest.Decode[api.LeaveRequest](sendRequest(client, startDate, endDate, overrides...))
}

// createApproved returns leave of the employee that the manager has approved.
func createApproved(company *apitest.Company, startDate, endDate string, overrides ...apitest.JSON) api.LeaveRequest {
	request := createRequest(company.Employee, startDate, endDate, overrides...)
	return apitest.Decode[api.LeaveRequest](company.Manager.Post(getPath(request)+"/approve", nil))
}

func getPath(request api.LeaveRequest) string { return "/leave-requests/" + request.ID.String() }

func reloadRequest(company *apitest.Company, request api.LeaveRequest) api.LeaveRequest {
	return apitest.Decode[api.LeaveRequest](company.Admin.Get(getPath(request)))
}

func listRequests(client *apitest.Client, path string) []api.LeaveRequest {
	return apitest.Decode[api.LeaveRequestList](client.Get(path)).Items
}

func listRequestIDs(client *apitest.Client, path string) []uuid.UUID {
	var ids []uuid.UUID
	for _, request := range listRequests(client, path) {
		ids = append(ids, request.ID)
	}
	return ids
}

func getBalance(client *apitest.Client, year int) api.LeaveBalance {
	return apitest.Decode[api.LeaveBalance](client.Get(fmt.Sprintf("/leave-balance?year=%d", year)))
}

func createHoliday(company *apitest.Company, date string) api.Holiday {
	return apitest.Decode[api.Holiday](company.Admin.Post("/holidays", apitest.JSON{"date": date, "name": "Holiday"}))
}

func setAllowance(company *apitest.Company, days any) *apitest.Response {
	return company.Admin.Patch("/members/"+company.Employee.MemberID.String()+"/leave-allowance", apitest.JSON{"days": days})
}

// addShift assigns the employee from start to end, in the company's zone.
func addShift(company *apitest.Company, start, end string, overrides ...apitest.JSON) {
	body := apitest.JSON{"memberId": company.Employee.MemberID, "start": apitest.ParseTime(start), "end": apitest.ParseTime(end)}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	company.Manager.Post("/assignments", body).RequireStatus(http.StatusCreated)
}
