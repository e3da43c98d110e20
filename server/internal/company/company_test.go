package company_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func getCompany(client *apitest.Client) api.Company {
	return apitest.Decode[api.Me](client.Get("/me")).Company
}

func TestUpdateChangesOnlyTheGivenSettings(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	expected := getCompany(company.Employee)
	expected.Name, expected.TimeZone, expected.LeaveDaysPerYear = "Northgate", "America/Toronto", 0

	company.Admin.Patch("/company", apitest.JSON{"name": " Northgate ", "timeZone": "America/Toronto", "leaveDaysPerYear": 0}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getCompany(company.Employee))
}

func TestModulesAreStoredOnceEachInAFixedOrder(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	company.Admin.Patch("/company", apitest.JSON{"modules": []string{"leave", "projects", "leave"}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Module{api.ModuleProjects, api.ModuleLeave}, getCompany(company.Employee).Modules)
}

func TestEveryModuleCanBeSwitchedOff(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	company.Admin.Patch("/company", apitest.JSON{"modules": []string{}}).RequireStatus(http.StatusOK)

	assert.Empty(t, getCompany(company.Employee).Modules)
}

func TestModuleKeepsItsDataWhileSwitchedOff(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin
	admin.Post("/customers", apitest.JSON{"name": "Harbour Homes"}).RequireStatus(http.StatusCreated)

	admin.Patch("/company", apitest.JSON{"modules": []string{"projects"}}).RequireStatus(http.StatusOK)
	admin.Get("/customers").RequireError(http.StatusForbidden, "module_disabled")
	admin.Patch("/company", apitest.JSON{"modules": []string{"projects", "crm"}}).RequireStatus(http.StatusOK)

	assert.Len(t, apitest.Decode[api.CustomerList](admin.Get("/customers")).Items, 1)
}

func TestInvalidSettingIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin
	expected := getCompany(admin)

	for _, changes := range []apitest.JSON{
		{"name": " "},
		{"timeZone": ""},
		{"timeZone": "Europe/Atlantis"},
		{"timeZone": "CET"},
		{"currency": "XYZ"},
		{"leaveDaysPerYear": -1},
		{"leaveDaysPerYear": 367},
		{"modules": []string{"payroll"}},
	} {
		admin.Patch("/company", changes).RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}

	assert.Equal(t, expected, getCompany(admin))
}

func TestUpdateLeavesOtherCompaniesAlone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stranger := server.NewCompany().Admin
	expected := getCompany(stranger)

	server.NewCompany().Admin.Patch("/company", apitest.JSON{"name": "Northgate"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getCompany(stranger))
}
