package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestHolidaysAreNotCounted(t *testing.T) {
	company := newCompany(t)
	createHoliday(company, "2027-03-26")
	createHoliday(company, "2027-03-29")

	assert.InDelta(t, 1, createRequest(company.Employee, "2027-03-26", "2027-03-30").Days, 0)
}

func TestNewHolidayRecountsRequests(t *testing.T) {
	company := newCompany(t)
	request := createApproved(company, "2027-03-26", "2027-03-30")

	createHoliday(company, "2027-03-29")

	assert.InDelta(t, 2, reloadRequest(company, request).Days, 0)
	assert.InDelta(t, 18, getBalance(company.Employee, 2027).RemainingDays, 0)
}

func TestDeletedHolidayRecountsRequests(t *testing.T) {
	company := newCompany(t)
	holiday := createHoliday(company, "2027-03-29")
	request := createApproved(company, "2027-03-26", "2027-03-30")

	company.Admin.Delete("/holidays/" + holiday.ID.String()).RequireStatus(http.StatusNoContent)

	assert.InDelta(t, 3, reloadRequest(company, request).Days, 0)
}

func TestHolidayAddedDuringARequestIsNotCounted(t *testing.T) {
	company := newCompany(t)

	apitest.SendConcurrently(
		func() *apitest.Response { return sendRequest(company.Employee, "2027-03-26", "2027-03-30") },
		func() *apitest.Response {
			return company.Admin.Post("/holidays", apitest.JSON{"date": "2027-03-29", "name": "Easter Monday"})
		},
	)

	assert.InDelta(t, 2, listRequests(company.Employee, "/leave-requests")[0].Days, 0)
}

func TestAnotherCompanysHolidayIsCounted(t *testing.T) {
	company := newCompany(t)
	createHoliday(company.Server.NewCompany(), "2027-03-29")

	assert.InDelta(t, 3, createRequest(company.Employee, "2027-03-26", "2027-03-30").Days, 0)
}

func TestSecondHolidayOnADateIsRefused(t *testing.T) {
	company := newCompany(t)
	holiday := createHoliday(company, "2027-03-29")

	refusal := company.Admin.Post("/holidays", apitest.JSON{"date": "2027-03-29", "name": "Again"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, "This date is already a holiday.", refusal.Message)
	assert.Equal(t, []api.Holiday{holiday}, apitest.Decode[api.HolidayList](company.Employee.Get("/holidays")).Items)
}
