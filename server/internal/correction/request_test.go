package correction_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
)

const requestsPath = "/attendance/correction-requests"

func sendRequest(client *apitest.Client) api.CorrectionRequest {
	return apitest.Decode[api.CorrectionRequest](client.Post(requestsPath, apitest.JSON{"date": "2027-03-01", "message": "I left at 15:30"}))
}

func closeRequest(client *apitest.Client, request api.CorrectionRequest, body apitest.JSON) *apitest.Response {
	return client.Post(requestsPath+"/"+request.ID.String()+"/close", body)
}

func getReview(client *apitest.Client) api.TimesheetReview {
	return apitest.Decode[api.TimesheetReview](client.Get("/attendance/review"))
}

func TestAutoClosesAndRequestsWaitForReview(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)
	sendRequest(fixture.Employee)

	review := getReview(fixture.Manager)
	counts := apitest.Decode[api.Home](fixture.Manager.Get("/home")).Corrections

	assert.Equal(t, []int{1, 1}, []int{len(review.WorkSessions), len(review.Requests)})
	assert.Equal(t, []int{1, 1}, []int{counts.UnconfirmedCount, counts.OpenRequestCount})
}

func TestRequestNotifiesTheOtherManagers(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	sendRequest(fixture.Manager)

	assert.Equal(t, 1, fixture.Server.CountRows("notifications"))
	assert.Equal(t, 1, fixture.Server.CountRows("notifications WHERE member_id = ?", fixture.Admin.MemberID))
}

func TestManagerCannotReviewTheirOwnRequest(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	request := sendRequest(fixture.Manager)

	assert.Empty(t, getReview(fixture.Manager).Requests)
	closeRequest(fixture.Manager, request, apitest.JSON{"isDeclined": false}).RequireError(http.StatusForbidden, "forbidden")
}

func TestCorrectionResolvesItsRequest(t *testing.T) {
	t.Parallel()
	fixture := newAutoClosedFixture(t)
	request := sendRequest(fixture.Employee)

	correct(fixture, "confirm", apitest.JSON{"requestId": request.ID}).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.CorrectionRequestStatusResolved, getHistory(fixture).Requests[0].Status)
}

func TestDecliningNeedsAReply(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	request := sendRequest(fixture.Employee)

	closeRequest(fixture.Manager, request, apitest.JSON{"isDeclined": true}).RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Len(t, getReview(fixture.Manager).Requests, 1)
}

func TestRequestIsAnsweredOnce(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	request := sendRequest(fixture.Employee)
	closeRequest(fixture.Manager, request, apitest.JSON{"isDeclined": true, "reply": "The gate log says 14:00"}).RequireStatus(http.StatusOK)

	closeRequest(fixture.Admin, request, apitest.JSON{"isDeclined": false}).RequireError(http.StatusConflict, "already_decided")

	assert.Equal(t, api.CorrectionRequestStatusDeclined, getHistory(fixture).Requests[0].Status)
}

func TestRequestForAFutureDayIsRefused(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	fixture.Employee.Post(requestsPath, apitest.JSON{"date": "2027-03-02", "message": "Tomorrow"}).RequireError(http.StatusUnprocessableEntity, "invalid_value")
}
