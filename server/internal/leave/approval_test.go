package leave_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func getFirstImpact(company *apitest.Company) *api.LeaveImpact {
	return listRequests(company.Manager, "/leave-approvals")[0].Impact
}

func TestQueueHoldsOthersPendingRequestsOldestFirst(t *testing.T) {
	company := newCompany(t)
	createApproved(company, "2027-04-05", "2027-04-06")
	createRequest(company.Manager, "2027-06-07", "2027-06-08")
	older := createRequest(company.Employee, "2027-08-02", "2027-08-03")
	company.Server.AdvanceTime(time.Hour)
	newer := createRequest(company.Admin, "2027-06-07", "2027-06-08")

	assert.Equal(t, []uuid.UUID{older.ID, newer.ID}, listRequestIDs(company.Manager, "/leave-approvals"))
}

func TestQueueShowsTheBalanceAfterApprovalForEachYear(t *testing.T) {
	company := newCompany(t)
	createApproved(company, "2027-04-05", "2027-04-06")
	createRequest(company.Employee, "2027-12-30", "2028-01-03")

	assert.Equal(t, []api.LeaveBalanceChange{
		{Year: 2027, RemainingDays: 18, RemainingDaysAfter: 16},
		{Year: 2028, RemainingDays: 20, RemainingDaysAfter: 19},
	}, getFirstImpact(company).Balances)
}

func TestQueueCountsShiftsDuringTheLeave(t *testing.T) {
	company := newCompany(t)
	addShift(company, "2027-06-07 07:00", "2027-06-07 12:00")
	addShift(company, "2027-06-07 13:00", "2027-06-07 16:00")
	addShift(company, "2027-06-08 22:00", "2027-06-09 06:00")
	addShift(company, "2027-06-09 07:00", "2027-06-09 12:00")
	createRequest(company.Employee, "2027-06-07", "2027-06-08", apitest.JSON{"startsAtNoon": true})

	assert.Equal(t, []api.LeaveClash{{ShiftCount: 2}}, getFirstImpact(company).Clashes)
}

func TestQueueNamesTheProjectOfAClashOnlyWhileProjectsIsOn(t *testing.T) {
	company := newCompany(t)
	project := apitest.Decode[api.Project](company.Manager.Post("/projects", apitest.JSON{"name": "Riverside"}))
	addShift(company, "2027-06-07 07:00", "2027-06-07 12:00", apitest.JSON{"projectId": project.ID})
	createRequest(company.Employee, "2027-06-07", "2027-06-08")

	assert.Equal(t, []api.LeaveClash{{ProjectName: new("Riverside"), ShiftCount: 1}}, getFirstImpact(company).Clashes)
	company.DisableModules(api.ModuleProjects)
	assert.Equal(t, []api.LeaveClash{{ShiftCount: 1}}, getFirstImpact(company).Clashes)
}

func TestQueueShowsNoClashesWhileResourcesIsOff(t *testing.T) {
	company := newCompany(t)
	addShift(company, "2027-06-07 07:00", "2027-06-07 12:00")
	createRequest(company.Employee, "2027-06-07", "2027-06-08")

	company.DisableModules(api.ModuleResources)

	assert.Empty(t, getFirstImpact(company).Clashes)
}

func TestQueueCountsColleaguesWhoAreAway(t *testing.T) {
	company := newCompany(t)
	createApproved(company, "2027-06-04", "2027-06-07")
	createApproved(company, "2027-06-09", "2027-06-09")
	createRequest(company.Admin, "2027-06-07", "2027-06-11")

	assert.Equal(t, 1, getFirstImpact(company).OthersAwayCount)
}

func TestOnlyAReviewerGetsTheImpact(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")

	assert.NotNil(t, apitest.Decode[api.LeaveRequest](company.Manager.Get(getPath(request))).Impact)
	assert.Nil(t, apitest.Decode[api.LeaveRequest](company.Employee.Get(getPath(request))).Impact)
}

func TestHomeCountsTheRequestsThatTheCallerMayDecide(t *testing.T) {
	company := newCompany(t)
	oldest := createRequest(company.Employee, "2027-06-07", "2027-06-08")
	company.Server.AdvanceTime(time.Hour)
	createRequest(company.Manager, "2027-06-07", "2027-06-08")
	getSection := func(client *apitest.Client) *api.HomeLeave {
		return apitest.Decode[api.Home](client.Get("/home")).Leave
	}

	assert.Equal(t, &api.HomeLeave{ApprovalCount: 2, OldestCreatedAt: &oldest.CreatedAt}, getSection(company.Admin))
	assert.Equal(t, &api.HomeLeave{ApprovalCount: 1, OldestCreatedAt: &oldest.CreatedAt}, getSection(company.Manager))
	assert.Nil(t, getSection(company.Employee))
}

func TestRequestNotifiesEveryReviewerButTheRequester(t *testing.T) {
	company := newCompany(t)

	request := createRequest(company.Manager, "2027-06-07", "2027-06-08")

	assert.Equal(t, 1, company.Server.CountRows("notifications"))
	assert.Equal(t, 1, company.Server.CountRows(
		"notifications WHERE member_id = ? AND entity_id = ? AND title = '{member} requested leave' AND body = 'Mon 7 Jun – Tue 8 Jun · 2 days'",
		company.Admin.MemberID, request.ID))
}

func TestDecisionNotifiesTheRequester(t *testing.T) {
	company := newCompany(t)

	createApproved(company, "2027-06-07", "2027-06-08")

	assert.Equal(t, 1, company.Server.CountRows(
		"notifications WHERE member_id = ? AND subject_member_id = ? AND title = '{member} approved your leave'",
		company.Employee.MemberID, company.Manager.MemberID))
}

func TestCancellingOnesOwnRequestDoesNotNotifyOneself(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")

	company.Employee.Post(getPath(request)+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Zero(t, company.Server.CountRows("notifications WHERE member_id = ?", company.Employee.MemberID))
}
