package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
)

func getOnSite(fixture *attendancetest.Fixture) api.OnSite {
	return apitest.Decode[api.OnSite](fixture.Manager.Get("/attendance/on-site"))
}

func TestUnscheduledMemberIsGroupedBySite(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 08:00")

	onSite := getOnSite(fixture)

	require.Len(t, onSite.Groups, 1)
	assert.Equal(t, "Riverside gate", onSite.Groups[0].Name)
	assert.Equal(t, 1, onSite.PresentCount)
	assert.Zero(t, onSite.ScheduledCount)
}

func TestScheduledMembersAreGroupedByProjectWithTheAbsentFirst(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	project := apitest.Decode[api.Project](fixture.Manager.Post("/projects", apitest.JSON{"name": "Mill Lane"}))
	fixture.AddShift(fixture.Employee, "2027-03-01 07:00", "2027-03-01 15:00")
	fixture.AddShift(fixture.Admin, "2027-03-01 07:00", "2027-03-01 15:00")
	fixture.Server.Exec("UPDATE assignments SET project_id = ?", project.ID)
	fixture.ScanAt("2027-03-01 08:00")

	groups := getOnSite(fixture).Groups

	require.Len(t, groups, 1)
	assert.Equal(t, "Mill Lane", groups[0].Name)
	assert.Equal(t, []int{1, 1}, []int{groups[0].PresentCount, groups[0].AbsentCount})
	assert.Equal(t, fixture.Admin.MemberID, groups[0].People[0].MemberID)
}

func TestMemberOnApprovedLeaveIsNotAbsent(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-01 07:00", "2027-03-01 15:00")
	request := apitest.Decode[struct{ ID uuid.UUID }](fixture.Employee.Post("/leave-requests", apitest.JSON{
		"type": "sick", "startDate": "2027-03-01", "endDate": "2027-03-01",
	}))
	require.Equal(t, 1, getOnSite(fixture).AbsentCount)

	fixture.Manager.Post("/leave-requests/"+request.ID.String()+"/approve", apitest.JSON{})

	assert.Zero(t, getOnSite(fixture).AbsentCount)
}

func TestOverdueSessionIsNotOnSiteBeforeTheJobHasRun(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.ScanAt("2027-03-01 08:00")
	fixture.SetTime("2027-03-02 08:00")

	assert.Zero(t, getOnSite(fixture).PresentCount)
}

func TestEmployeesHomeHasTheirClockStatusAndNoOneElses(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	fixture.AddShift(fixture.Employee, "2027-03-01 07:00", "2027-03-01 15:00")
	result := fixture.ScanAt("2027-03-01 08:00")

	section := apitest.Decode[api.Home](fixture.Employee.Get("/home")).Attendance

	assert.Equal(t, result.ID, section.LatestWorkSession.ID)
	assert.Len(t, section.Shifts, 1)
	assert.Nil(t, section.OnSite)
}
