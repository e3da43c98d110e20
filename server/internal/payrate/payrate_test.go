package payrate_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func newCompany(t *testing.T) *apitest.Company {
	t.Parallel()
	return apitest.NewServer(t).NewCompany()
}

func newRateBody(member *apitest.Client, hourlyCost, validFrom string) apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "memberId": member.MemberID, "hourlyCost": hourlyCost, "validFrom": validFrom}
}

func createRate(company *apitest.Company, member *apitest.Client, hourlyCost, validFrom string) (path string) {
	return "/pay-rates/" + apitest.Decode[api.PayRate](company.Admin.Post("/pay-rates", newRateBody(member, hourlyCost, validFrom))).ID.String()
}

func listHourlyCosts(company *apitest.Company) (hourlyCosts []string) {
	for _, rate := range apitest.Decode[api.PayRateList](company.Admin.Get("/pay-rates?memberId=" + company.Employee.MemberID.String())).Items {
		hourlyCosts = append(hourlyCosts, rate.HourlyCost.String())
	}
	return hourlyCosts
}

func TestListHasOneMembersRatesByDate(t *testing.T) {
	company := newCompany(t)
	createRate(company, company.Employee, "27,83", "2027-03-01")
	createRate(company, company.Employee, "25", "2027-01-01")
	createRate(company, company.Manager, "40", "2027-01-01")

	assert.Equal(t, []string{"25", "27.83"}, listHourlyCosts(company))
}

func TestReplayedCreateStoresOneRate(t *testing.T) {
	company := newCompany(t)
	body := newRateBody(company.Employee, "25", "2027-01-01")

	company.Admin.Post("/pay-rates", body).RequireStatus(http.StatusCreated)
	company.Admin.Post("/pay-rates", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"25"}, listHourlyCosts(company))
}

func TestSecondRateOnTheSameDateIsRefused(t *testing.T) {
	company := newCompany(t)
	createRate(company, company.Employee, "25", "2027-01-01")

	refusal := company.Admin.Post("/pay-rates", newRateBody(company.Employee, "30", "2027-01-01")).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Contains(t, *refusal.Fields, "validFrom")
	assert.Equal(t, []string{"25"}, listHourlyCosts(company))
}

func TestNegativeRateIsRefused(t *testing.T) {
	company := newCompany(t)

	company.Admin.Post("/pay-rates", newRateBody(company.Employee, "-1", "2027-01-01")).RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Empty(t, listHourlyCosts(company))
}

func TestRateOfAnotherCompanysMemberIsRefused(t *testing.T) {
	company := newCompany(t)

	company.Server.NewCompany().Admin.Post("/pay-rates", newRateBody(company.Employee, "25", "2027-01-01")).
		RequireError(http.StatusUnprocessableEntity, "invalid_reference")

	assert.Zero(t, company.Server.CountRows("pay_rates"))
}

func TestAdminCorrectsARate(t *testing.T) {
	company := newCompany(t)

	company.Admin.Patch(createRate(company, company.Employee, "52", "2027-01-01"), apitest.JSON{"hourlyCost": "25"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"25"}, listHourlyCosts(company))
}

func TestAdminDeletesARate(t *testing.T) {
	company := newCompany(t)

	company.Admin.Delete(createRate(company, company.Employee, "25", "2027-01-01")).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listHourlyCosts(company))
}

func TestEachChangeIsAudited(t *testing.T) {
	company := newCompany(t)
	path := createRate(company, company.Employee, "25", "2027-01-01")
	company.Admin.Patch(path, apitest.JSON{"validFrom": "2027-02-01"}).RequireStatus(http.StatusOK)
	company.Admin.Delete(path).RequireStatus(http.StatusNoContent)

	require.Equal(t, 3, company.Server.CountRows("audit_logs WHERE entity = 'pay_rate'"))
}

func TestManagerCannotReadRates(t *testing.T) {
	newCompany(t).Manager.Get("/pay-rates").RequireError(http.StatusForbidden, "forbidden")
}
