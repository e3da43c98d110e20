package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestProjectResourcesAreThoseAssignedFromTodayOn(t *testing.T) {
	f := newFixture(t)
	projectID, truckID := f.addProject("Riverside"), f.addAsset("available")
	f.addAssignment(buildBody("2027-02-26 07:00", "2027-02-26 12:00", apitest.JSON{"projectId": projectID, "memberId": f.Admin.MemberID}))
	f.addAssignment(buildBody("2027-03-03 07:00", "2027-03-03 12:00", apitest.JSON{"projectId": projectID, "assetId": truckID}))
	series := f.buildSeries("2027-03-02 07:00", "2027-03-02 15:30", mondayToFriday, "2027-03-04")
	series["projectId"] = projectID
	f.addSeries(series)

	resources := apitest.Decode[api.ProjectResources](f.Employee.Get("/projects/" + projectID.String() + "/resources"))

	assert.Equal(t, api.ProjectResources{
		Members: []api.ProjectResource{{ID: f.Employee.MemberID, NextStart: apitest.ParseTime("2027-03-02 07:00"), AssignmentCount: 3}},
		Assets:  []api.ProjectResource{{ID: truckID, NextStart: apitest.ParseTime("2027-03-03 07:00"), AssignmentCount: 1}},
	}, resources)
}

func TestResourcesOfAnotherCompanysProjectAreNotFound(t *testing.T) {
	f := newFixture(t)

	f.Server.NewCompany().Admin.Get("/projects/"+f.addProject("Riverside").String()+"/resources").
		RequireError(http.StatusNotFound, "not_found")
}
