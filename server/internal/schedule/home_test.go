package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func (f fixture) getHomeSchedule() api.HomeSchedule {
	return *apitest.Decode[api.Home](f.Employee.Get("/home")).Schedule
}

func TestHomeListsOwnShiftsThatTouchToday(t *testing.T) {
	f := newFixture(t)
	night := f.addShift("2027-02-28 22:00", "2027-03-01 06:00")
	afternoon := f.addShift("2027-03-01 13:00", "2027-03-01 16:00")
	f.addShift("2027-03-02 07:00", "2027-03-02 12:00")

	shifts := f.getHomeSchedule().Shifts

	require.Len(t, shifts, 2)
	assert.Equal(t, []uuid.UUID{night.ID, afternoon.ID}, []uuid.UUID{shifts[0].ID, shifts[1].ID})
}

func TestHomeNamesColleaguesOnTheProjectAtTheSameTime(t *testing.T) {
	f := newFixture(t)
	projectID := f.addProject("Riverside")
	for memberID, slot := range map[uuid.UUID][2]string{
		f.Employee.MemberID: {"2027-03-01 07:00", "2027-03-01 12:00"},
		f.Admin.MemberID:    {"2027-03-01 11:00", "2027-03-01 15:00"},
		f.Manager.MemberID:  {"2027-03-01 12:00", "2027-03-01 15:00"},
	} {
		f.addAssignment(buildBody(slot[0], slot[1], apitest.JSON{"memberId": memberID, "projectId": projectID}))
	}

	shift := f.getHomeSchedule().Shifts[0]

	assert.Equal(t, new("Riverside"), shift.ProjectName)
	assert.Equal(t, []uuid.UUID{f.Admin.MemberID}, shift.ColleagueIds)
	assert.Equal(t, 1, shift.ColleagueCount)
}

func TestHomeGivesTheNextStartOnADayOff(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-05 07:00", "2027-03-05 12:00")
	next := f.addShift("2027-03-03 07:00", "2027-03-03 12:00")

	assert.Equal(t, &next.Start, f.getHomeSchedule().NextStart)
}
