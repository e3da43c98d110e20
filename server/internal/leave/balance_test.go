package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/leave"
)

func TestPendingDaysAreShownBesideTheBalance(t *testing.T) {
	company := newCompany(t)

	createRequest(company.Employee, "2027-06-07", "2027-06-09")

	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, PendingDays: 3, RemainingDays: 20}, getBalance(company.Employee, 2027))
}

func TestOnlyAnnualLeaveUsesTheBalance(t *testing.T) {
	company := newCompany(t)

	createApproved(company, "2027-04-01", "2027-05-31", apitest.JSON{"type": "sick"})
	createApproved(company, "2027-06-01", "2027-07-31", apitest.JSON{"type": "unpaid"})

	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, RemainingDays: 20}, getBalance(company.Employee, 2027))
}

func TestLeaveAcrossNewYearIsChargedToEachYear(t *testing.T) {
	company := newCompany(t)

	request := createApproved(company, "2027-12-27", "2028-01-07")

	assert.InDelta(t, 10, request.Days, 0)
	assert.InDelta(t, 15, getBalance(company.Employee, 2027).RemainingDays, 0)
	assert.InDelta(t, 15, getBalance(company.Employee, 2028).RemainingDays, 0)
}

func TestLeaveAcrossNewYearNeedsABalanceInEachYear(t *testing.T) {
	company := newCompany(t)
	createApproved(company, "2028-06-05", "2028-06-28")

	refusal := sendRequest(company.Employee, "2027-12-27", "2028-01-07").RequireError(http.StatusUnprocessableEntity, "insufficient_balance")

	assert.Equal(t, "Not enough leave: this needs 5 days, and the balance for 2028 is 2 days.", refusal.Message)
}

func TestBalanceDefaultsToTheYearInTheCompanyZone(t *testing.T) {
	company := newCompany(t)
	company.Server.SetTime(apitest.ParseTime("2028-01-01 00:30"))

	assert.Equal(t, 2028, apitest.Decode[api.LeaveBalance](company.Employee.Get("/leave-balance")).Year)
}

func TestOwnAllowanceLimitsRequests(t *testing.T) {
	company := newCompany(t)
	setAllowance(company, 2.5).RequireStatus(http.StatusOK)

	sendRequest(company.Employee, "2027-06-07", "2027-06-09").RequireError(http.StatusUnprocessableEntity, "insufficient_balance")
	sendRequest(company.Employee, "2027-06-07", "2027-06-09", apitest.JSON{"endsAtNoon": true}).RequireStatus(http.StatusCreated)
}

func TestOwnAllowanceOfZeroIsKept(t *testing.T) {
	company := newCompany(t)

	setAllowance(company, 0).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LeaveBalance{Year: 2027, HasOwnAllowance: true}, getBalance(company.Employee, 2027))
}

func TestClearedAllowanceFallsBackToTheCompanys(t *testing.T) {
	company := newCompany(t)
	setAllowance(company, 12).RequireStatus(http.StatusOK)

	balance := apitest.Decode[api.LeaveBalance](setAllowance(company, nil))

	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, RemainingDays: 20}, balance)
}

func TestInvalidAllowanceIsRefused(t *testing.T) {
	company := newCompany(t)

	for _, days := range []float64{-1, 12.3, 367} {
		setAllowance(company, days).RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}

	assert.False(t, getBalance(company.Employee, 2027).HasOwnAllowance)
}

func TestSumApprovedDaysCountsOnlyDaysInsideTheRange(t *testing.T) {
	company := newCompany(t)
	createHoliday(company, "2027-06-02")
	createApproved(company, "2027-05-27", "2027-06-04", apitest.JSON{"startsAtNoon": true, "endsAtNoon": true})
	createApproved(company, "2027-06-30", "2027-07-02", apitest.JSON{"type": "sick"})
	createRequest(company.Employee, "2027-06-14", "2027-06-15")

	tx := company.Server.Store.Read(company.NewContext())
	daysByMember, err := leave.SumApprovedDays(tx, apitest.ParseDate("2027-06-01"), apitest.ParseDate("2027-06-30"))

	require.NoError(t, err)
	expected := map[uuid.UUID]leave.DaysByType{company.Employee.MemberID: {api.LeaveTypeAnnual: 2.5, api.LeaveTypeSick: 1}}
	assert.Equal(t, expected, daysByMember)
}
