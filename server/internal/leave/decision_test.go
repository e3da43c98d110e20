package leave_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestApprovalLowersTheBalance(t *testing.T) {
	company := newCompany(t)

	request := createApproved(company, "2027-06-07", "2027-06-09")

	assert.Equal(t, api.LeaveStatusApproved, request.Status)
	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, UsedDays: 3, RemainingDays: 17}, getBalance(company.Employee, 2027))
}

func TestConcurrentApprovalsCannotExceedTheBalance(t *testing.T) {
	company := newCompany(t)
	fifteenDays := createRequest(company.Employee, "2027-06-07", "2027-06-25")
	tenDays := createRequest(company.Employee, "2027-08-02", "2027-08-13")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return company.Manager.Post(getPath(fifteenDays)+"/approve", nil) },
		func() *apitest.Response { return company.Admin.Post(getPath(tenDays)+"/approve", nil) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, []int{responses[0].Status, responses[1].Status})
	assert.Contains(t, []float64{5, 10}, getBalance(company.Employee, 2027).RemainingDays)
}

func TestManagerCannotDecideTheirOwnRequest(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Manager, "2027-06-07", "2027-06-08")

	company.Manager.Post(getPath(request)+"/approve", nil).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, api.LeaveStatusPending, reloadRequest(company, request).Status)
}

func TestAdminCanApproveTheirOwnRequest(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Admin, "2027-06-07", "2027-06-08")

	company.Admin.Post(getPath(request)+"/approve", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LeaveStatusApproved, reloadRequest(company, request).Status)
}

func TestRejectionNeedsAReason(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")

	refusal := company.Manager.Post(getPath(request)+"/reject", apitest.JSON{"reason": "  "}).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Contains(t, *refusal.Fields, "reason")
	assert.Equal(t, api.LeaveStatusPending, reloadRequest(company, request).Status)
}

func TestRejectionLeavesTheBalanceAlone(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")

	company.Manager.Post(getPath(request)+"/reject", apitest.JSON{"reason": "Slab pour"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, RemainingDays: 20}, getBalance(company.Employee, 2027))
}

func TestSecondReviewerCannotChangeADecision(t *testing.T) {
	company := newCompany(t)
	request := createApproved(company, "2027-06-07", "2027-06-08")

	refusal := company.Admin.Post(getPath(request)+"/reject", apitest.JSON{"reason": "No"}).RequireError(http.StatusConflict, "leave_not_pending")

	assert.Equal(t, "This request has already been approved.", refusal.Message)
	assert.Equal(t, request, reloadRequest(company, request))
}

func TestRepeatedApprovalChangesNothing(t *testing.T) {
	company := newCompany(t)
	request := createApproved(company, "2027-06-07", "2027-06-08")
	company.Server.AdvanceTime(time.Minute)

	repeated := apitest.Decode[api.LeaveRequest](company.Manager.Post(getPath(request)+"/approve", nil))

	assert.Equal(t, request, repeated)
	assert.Equal(t, 1, company.Server.CountRows("audit_logs WHERE action = 'approve'"))
}

func TestEmployeeCanCancelAPendingRequest(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")

	cancelled := apitest.Decode[api.LeaveRequest](company.Employee.Post(getPath(request)+"/cancel", nil))

	assert.Equal(t, api.LeaveStatusCancelled, cancelled.Status)
	assert.Zero(t, getBalance(company.Employee, 2027).PendingDays)
}

func TestEmployeeCannotCancelApprovedLeave(t *testing.T) {
	company := newCompany(t)
	request := createApproved(company, "2027-06-07", "2027-06-08")

	company.Employee.Post(getPath(request)+"/cancel", nil).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, api.LeaveStatusApproved, reloadRequest(company, request).Status)
}

func TestEmployeeCannotCancelAColleaguesRequest(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Manager, "2027-06-07", "2027-06-08")

	company.Employee.Post(getPath(request)+"/cancel", nil).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, api.LeaveStatusPending, reloadRequest(company, request).Status)
}

func TestRejectedRequestCannotBeCancelled(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")
	company.Manager.Post(getPath(request)+"/reject", apitest.JSON{"reason": "No"}).RequireStatus(http.StatusOK)

	company.Employee.Post(getPath(request)+"/cancel", nil).RequireError(http.StatusConflict, "leave_not_pending")

	assert.Equal(t, api.LeaveStatusRejected, reloadRequest(company, request).Status)
}

func TestCancellingApprovedLeaveReturnsTheDays(t *testing.T) {
	company := newCompany(t)
	request := createApproved(company, "2027-06-07", "2027-06-09")

	company.Manager.Post(getPath(request)+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, RemainingDays: 20}, getBalance(company.Employee, 2027))
}

func TestRequesterSeesWhoDecidedWhenAndWhy(t *testing.T) {
	company := newCompany(t)
	sentAt := company.Server.Now()
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08", apitest.JSON{"note": " Wedding "})
	company.Server.AdvanceTime(time.Hour)
	company.Manager.Post(getPath(request)+"/approve", apitest.JSON{"reason": "Enjoy"}).RequireStatus(http.StatusOK)
	company.Server.AdvanceTime(time.Hour)
	company.Admin.Post(getPath(request)+"/cancel", apitest.JSON{"reason": "Postponed"}).RequireStatus(http.StatusOK)

	seen := apitest.Decode[api.LeaveRequest](company.Employee.Get(getPath(request)))

	assert.Equal(t, []any{sentAt, "Wedding"}, []any{seen.CreatedAt, seen.Note.MustGet()})
	assert.Equal(t, []any{company.Manager.MemberID, sentAt.Add(time.Hour), "Enjoy"},
		[]any{seen.ReviewerID.MustGet(), seen.DecidedAt.MustGet(), seen.Reason.MustGet()})
	assert.Equal(t, []any{company.Admin.MemberID, sentAt.Add(2 * time.Hour), "Postponed"},
		[]any{seen.CancelledBy.MustGet(), seen.CancelledAt.MustGet(), seen.CancelReason.MustGet()})
	assert.Equal(t, reloadRequest(company, request), seen)
}
