package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// addProjectWork assigns the employee to projectID, and clocks them in for the whole assignment.
func (f fixture) addProjectWork(projectID *uuid.UUID, start, end string) {
	f.addAssignment(f.Employee, projectID, start, end)
	f.addSession(f.Employee, start, end)
}

func (f fixture) addPayRate(hourlyCost, validFrom string) {
	f.create("/pay-rates", apitest.JSON{"memberId": f.Employee.MemberID, "hourlyCost": hourlyCost, "validFrom": validFrom})
}

func (f fixture) getCosts(projectID *uuid.UUID) api.ProjectCosts {
	return apitest.Decode[api.ProjectCosts](f.Manager.Get("/projects/" + projectID.String() + "/costs"))
}

func TestLabourUsesThePayRateOfEachDay(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.addPayRate("20", "2027-01-01")
	f.addPayRate("30", "2027-03-02")
	f.addProjectWork(projectID, "2027-03-01 22:00", "2027-03-02 03:00")

	assert.Equal(t, "130", f.getCosts(projectID).Labour.Cost.String())
}

func TestLabourIsRoundedOnce(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.addPayRate("10", "2027-01-01")
	for _, date := range []string{"2027-03-01", "2027-03-02", "2027-03-03"} {
		f.addProjectWork(projectID, date+" 08:00", date+" 08:20")
	}

	assert.Equal(t, "10", f.getCosts(projectID).Labour.Cost.String())
}

func TestHoursWithoutAPayRateAreReportedAsSuch(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.addPayRate("20", "2027-03-02")
	f.addProjectWork(projectID, "2027-03-01 08:00", "2027-03-01 16:00")

	labour := f.getCosts(projectID).Labour

	assert.Equal(t, 8*hour, labour.UnratedSeconds)
	assert.Equal(t, []uuid.UUID{f.Employee.MemberID}, labour.UnratedMemberIds)
}

func TestTotalCostAddsMaterialsAtThePriceOfTheirMoment(t *testing.T) {
	f := newFixture(t)
	projectID := f.create("/projects", apitest.JSON{"name": "Riverside", "budget": "1000"})
	f.addPayRate("20", "2027-01-01")
	f.addProjectWork(projectID, "2027-03-01 08:00", "2027-03-01 09:00")
	materialID := f.addCement()
	f.addMovement("2027-03-01 08:00", apitest.JSON{"materialId": materialID, "kind": "used", "qty": "2.5", "projectId": projectID})
	f.changeUnitCost("2027-03-02 08:00", materialID, "9")

	costs := f.getCosts(projectID)

	assert.Equal(t, "12.5", costs.MaterialCost.String())
	assert.Equal(t, "32.5", costs.TotalCost.String())
	assert.Equal(t, "1000", costs.Budget.String())
}

func TestCostsLeaveOutDisabledModules(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	f.DisableModules(api.ModuleAttendance, api.ModuleInventory)

	assert.JSONEq(t, `{"totalCost": "0"}`, string(f.Manager.Get("/projects/"+projectID.String()+"/costs").Body))
}

func TestEmployeeCannotReadCosts(t *testing.T) {
	f := newFixture(t)

	f.Employee.Get("/projects/"+f.addProject("Riverside").String()+"/costs").RequireError(http.StatusForbidden, "forbidden")
}

func TestCostsOfAnotherCompanysProjectAreNotFound(t *testing.T) {
	f := newFixture(t)

	f.Server.NewCompany().Admin.Get("/projects/"+f.addProject("Riverside").String()+"/costs").RequireError(http.StatusNotFound, "not_found")
}
