package leave_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestRequestCountsWeekdays(t *testing.T) {
	company := newCompany(t)
	cases := []struct {
		name, startDate, endDate string
		overrides                apitest.JSON
		expectedDays             float64
	}{
		{"one day", "2027-06-08", "2027-06-08", nil, 1},
		{"across a weekend", "2027-03-26", "2027-03-30", nil, 3},
		{"a morning", "2027-06-08", "2027-06-08", apitest.JSON{"endsAtNoon": true}, 0.5},
		{"an afternoon", "2027-06-08", "2027-06-08", apitest.JSON{"startsAtNoon": true}, 0.5},
		{"half days at both ends", "2027-06-08", "2027-06-10", apitest.JSON{"startsAtNoon": true, "endsAtNoon": true}, 2},
		{"a half day on a Sunday", "2027-06-06", "2027-06-07", apitest.JSON{"startsAtNoon": true}, 1},
		{"sick on a weekend", "2027-06-05", "2027-06-06", apitest.JSON{"type": "sick"}, 0},
	}
	for _, testCase := range cases {
		client := company.AddMember(testCase.name, api.RoleEmployee)
		request := createRequest(client, testCase.startDate, testCase.endDate, testCase.overrides)
		assert.InDelta(t, testCase.expectedDays, request.Days, 0, testCase.name)
	}
}

func TestDatesDoNotShiftWithTheCompanyZone(t *testing.T) {
	company := newCompany(t)
	company.Server.Exec("UPDATE companies SET time_zone = 'America/Toronto' WHERE id = ?", company.ID)

	request := reloadRequest(company, createRequest(company.Employee, "2027-06-08", "2027-06-08"))

	assert.Equal(t, "Tue 8 Jun", request.StartDate.Label())
	assert.Equal(t, request.StartDate, request.EndDate)
}

func TestInvalidRequestIsRefused(t *testing.T) {
	company := newCompany(t)
	cases := []struct {
		name, startDate, endDate string
		overrides                apitest.JSON
		expectedCode             string
	}{
		{"end before start", "2027-06-08", "2027-06-07", nil, "invalid_value"},
		{"longer than two years", "2027-06-08", "2029-06-08", apitest.JSON{"type": "unpaid"}, "invalid_value"},
		{"neither half of one day", "2027-06-08", "2027-06-08", apitest.JSON{"startsAtNoon": true, "endsAtNoon": true}, "invalid_value"},
		{"unknown type", "2027-06-08", "2027-06-08", apitest.JSON{"type": "gardening"}, "invalid_value"},
		{"annual from Saturday to Sunday", "2027-06-05", "2027-06-06", nil, "no_leave_days"},
	}
	for _, testCase := range cases {
		sendRequest(company.Employee, testCase.startDate, testCase.endDate, testCase.overrides).
			RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
	assert.Empty(t, listRequests(company.Employee, "/leave-requests"))
	assert.Equal(t, api.LeaveBalance{Year: 2027, AllowanceDays: 20, RemainingDays: 20}, getBalance(company.Employee, 2027))
}

func TestRequestAboveTheBalanceIsRefused(t *testing.T) {
	company := newCompany(t)

	refusal := sendRequest(company.Employee, "2027-06-07", "2027-07-09").RequireError(http.StatusUnprocessableEntity, "insufficient_balance")

	assert.Equal(t, "Not enough leave: this needs 25 days, and the balance for 2027 is 20 days.", refusal.Message)
	assert.Empty(t, listRequests(company.Employee, "/leave-requests"))
}

func TestRequestForTheWholeBalanceIsAccepted(t *testing.T) {
	company := newCompany(t)

	createApproved(company, "2027-06-07", "2027-07-02")

	assert.Zero(t, getBalance(company.Employee, 2027).RemainingDays)
}

func TestOverlappingRequestIsRefused(t *testing.T) {
	company := newCompany(t)
	createRequest(company.Employee, "2027-06-07", "2027-06-09")

	refusal := sendRequest(company.Employee, "2027-06-09", "2027-06-10", apitest.JSON{"type": "sick"}).
		RequireError(http.StatusUnprocessableEntity, "leave_overlap")

	assert.Equal(t, "These dates overlap your pending leave (Mon 7 Jun – Wed 9 Jun).", refusal.Message)
	assert.Len(t, listRequests(company.Employee, "/leave-requests"), 1)
}

func TestMorningAndAfternoonOfOneDayDoNotOverlap(t *testing.T) {
	company := newCompany(t)
	createRequest(company.Employee, "2027-06-07", "2027-06-08", apitest.JSON{"endsAtNoon": true})

	sendRequest(company.Employee, "2027-06-08", "2027-06-09", apitest.JSON{"startsAtNoon": true}).RequireStatus(http.StatusCreated)
}

func TestDatesOfACancelledRequestCanBeRequestedAgain(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")
	company.Employee.Post(getPath(request)+"/cancel", nil).RequireStatus(http.StatusOK)

	sendRequest(company.Employee, "2027-06-07", "2027-06-08").RequireStatus(http.StatusCreated)
}

func TestConcurrentOverlappingRequestsStoreOne(t *testing.T) {
	company := newCompany(t)
	send := func() *apitest.Response { return sendRequest(company.Employee, "2027-06-07", "2027-06-08") }

	apitest.SendConcurrently(send, send, send)

	assert.Len(t, listRequests(company.Employee, "/leave-requests"), 1)
}

func TestReplayedRequestReturnsTheStoredOne(t *testing.T) {
	company := newCompany(t)
	withID := apitest.JSON{"id": uuid.New()}
	first := createRequest(company.Employee, "2027-06-07", "2027-06-08", withID)
	company.Server.AdvanceTime(time.Hour)

	assert.Equal(t, first, createRequest(company.Employee, "2027-06-07", "2027-06-08", withID))
	assert.Equal(t, 1, company.Server.CountRows("notifications WHERE member_id = ?", company.Manager.MemberID))
}

func TestNotesAndReasonsAreStoredEncrypted(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08", apitest.JSON{"note": "secret note"})
	company.Manager.Post(getPath(request)+"/approve", apitest.JSON{"reason": "secret reason"}).RequireStatus(http.StatusOK)
	company.Manager.Post(getPath(request)+"/cancel", apitest.JSON{"reason": "secret cancellation"}).RequireStatus(http.StatusOK)

	const ciphertexts = "encrypted_note || encrypted_reason || encrypted_cancel_reason"
	assert.Equal(t, 1, company.Server.CountRows("leave_requests WHERE position('secret' IN "+ciphertexts+") = 0"))
	assert.Zero(t, company.Server.CountRows("notifications WHERE title || body LIKE '%secret%'"))
}

func TestEmployeeListsOnlyTheirOwnRequests(t *testing.T) {
	company := newCompany(t)
	own := createRequest(company.Employee, "2027-06-07", "2027-06-08")
	createRequest(company.Manager, "2027-06-07", "2027-06-08")

	assert.Equal(t, []uuid.UUID{own.ID}, listRequestIDs(company.Employee, "/leave-requests"))
}

func TestEmployeeCannotReadAColleaguesLeave(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Manager, "2027-06-07", "2027-06-08")
	query := "?memberId=" + company.Manager.MemberID.String()

	for _, path := range []string{getPath(request), "/leave-requests" + query, "/leave-balance" + query} {
		company.Employee.Get(path).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestAnotherCompanyCannotReachLeave(t *testing.T) {
	company := newCompany(t)
	request := createRequest(company.Employee, "2027-06-07", "2027-06-08")
	outsider := company.Server.NewCompany().Admin

	outsider.Get(getPath(request)).RequireStatus(http.StatusNotFound)
	outsider.Post(getPath(request)+"/approve", nil).RequireStatus(http.StatusNotFound)
	outsider.Get("/leave-balance?memberId=" + request.MemberID.String()).RequireStatus(http.StatusNotFound)
	assert.Equal(t, api.LeaveStatusPending, reloadRequest(company, request).Status)
}

func TestListFiltersByStatusAndDates(t *testing.T) {
	company := newCompany(t)
	createApproved(company, "2027-04-05", "2027-04-06")
	inRange := createApproved(company, "2027-05-31", "2027-06-01")
	createRequest(company.Employee, "2027-06-07", "2027-06-08")
	createApproved(company, "2027-07-01", "2027-07-02")

	ids := listRequestIDs(company.Manager, "/leave-requests?status=approved&from=2027-06-01&to=2027-06-30")

	assert.Equal(t, []uuid.UUID{inRange.ID}, ids)
}

func TestListPagesFromTheLatestStart(t *testing.T) {
	company := newCompany(t)
	earlier := createRequest(company.Employee, "2027-04-05", "2027-04-06")
	later := createRequest(company.Employee, "2027-06-07", "2027-06-08")

	firstPage := apitest.Decode[api.LeaveRequestList](company.Employee.Get("/leave-requests?limit=1"))
	secondPageIDs := listRequestIDs(company.Employee, "/leave-requests?limit=1&cursor="+url.QueryEscape(firstPage.NextCursor.MustGet()))

	assert.Equal(t, later.ID, firstPage.Items[0].ID)
	assert.Equal(t, []uuid.UUID{earlier.ID}, secondPageIDs)
}
