package schedule_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

const weekPath = "/calendar?from=2027-03-01&to=2027-03-07"

func getWeek(client *apitest.Client) api.Calendar {
	return apitest.Decode[api.Calendar](client.Get(weekPath))
}

func (f fixture) addTask(fields apitest.JSON) {
	fields["projectId"], fields["dueDate"] = f.addProject("Riverside"), "2027-03-03"
	f.Manager.Post("/tasks", fields).RequireStatus(http.StatusCreated)
}

func TestCalendarIncludesShiftsThatCrossItsBoundaries(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-02-28 08:00", "2027-02-28 16:00")
	first := f.addShift("2027-02-28 22:00", "2027-03-01 06:00")
	last := f.addShift("2027-03-07 22:00", "2027-03-08 06:00")
	f.addShift("2027-03-08 08:00", "2027-03-08 16:00")

	assignments := getWeek(f.Manager).Assignments

	require.Len(t, assignments, 2)
	assert.Equal(t, []uuid.UUID{first.ID, last.ID}, []uuid.UUID{assignments[0].ID, assignments[1].ID})
}

func TestCalendarShowsAConflictWithAnAssignmentOutsideItsRange(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-07 22:00", "2027-03-08 06:00")
	f.addAssignment(confirmConflicts(f.buildShift("2027-03-08 05:00", "2027-03-08 12:00")))

	assert.Equal(t, []string{"overlap"}, listKinds(getWeek(f.Manager).Assignments[0].Conflicts))
}

func TestCalendarListsEachOverlapOnce(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-07 22:00", "2027-03-08 06:00")
	f.addAssignment(confirmConflicts(f.buildShift("2027-03-07 23:00", "2027-03-08 07:00")))

	assert.Equal(t, []string{"overlap"}, listKinds(getWeek(f.Manager).Assignments[0].Conflicts))
}

func TestCalendarOfOneMemberHasOnlyTheirShiftsAndDeadlines(t *testing.T) {
	f := newFixture(t)
	own := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	f.addAssignment(buildBody("2027-03-02 07:00", "2027-03-02 12:00", apitest.JSON{"memberId": f.Admin.MemberID}))
	f.addTask(apitest.JSON{"title": "Own", "assigneeId": f.Employee.MemberID})
	f.addTask(apitest.JSON{"title": "Unassigned"})

	calendar := apitest.Decode[api.Calendar](f.Employee.Get(weekPath + "&memberId=" + f.Employee.MemberID.String()))

	require.Len(t, calendar.Assignments, 1)
	assert.Equal(t, own.ID, calendar.Assignments[0].ID)
	require.Len(t, calendar.Deadlines, 1)
	assert.Equal(t, "Own", calendar.Deadlines[0].Title)
}

func TestDoneTaskIsNoDeadline(t *testing.T) {
	f := newFixture(t)
	f.addTask(apitest.JSON{"title": "Pour slab", "status": "done"})

	assert.Empty(t, getWeek(f.Manager).Deadlines)
}

func TestColleagueDoesNotGetTheTypeOfLeave(t *testing.T) {
	f := newFixture(t)
	f.addApprovedLeave("2027-03-02", "2027-03-04", nil)

	assert.Nil(t, getWeek(f.AddMember("Colleague", api.RoleEmployee)).Leave[0].Type)
	assert.Equal(t, new("sick"), getWeek(f.Employee).Leave[0].Type)
	assert.Equal(t, new("sick"), getWeek(f.Manager).Leave[0].Type)
}

func TestCalendarRangeIsLimited(t *testing.T) {
	f := newFixture(t)
	for _, query := range []string{"from=2027-03-02&to=2027-03-01", "from=2027-03-01&to=2027-05-02"} {
		f.Manager.Get("/calendar?"+query).RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}
}

func TestCalendarHonorsEveryCombinationOfModules(t *testing.T) {
	f := newFixture(t)
	shift := f.buildShift("2027-03-02 07:00", "2027-03-02 12:00")
	shift["projectId"] = f.addProject("Oakfield")
	f.addAssignment(shift)
	f.addAssignment(buildBooking(f.addAsset("available"), "2027-03-03 07:00", "2027-03-03 12:00"))
	f.addTask(apitest.JSON{"title": "Pour slab"})
	f.addApprovedLeave("2027-03-04", "2027-03-04", nil)
	f.Admin.Post("/holidays", apitest.JSON{"date": "2027-03-05", "name": "Founders’ Day"}).RequireStatus(http.StatusCreated)

	for _, disabled := range listSubsets(api.ModuleCalendar, api.ModuleResources, api.ModuleProjects, api.ModuleLeave, api.ModuleAssets) {
		f.DisableModules(disabled...)
		areEnabled := func(modules ...api.Module) bool {
			return !slices.ContainsFunc(modules, func(module api.Module) bool { return slices.Contains(disabled, module) })
		}
		if !areEnabled(api.ModuleCalendar) && !areEnabled(api.ModuleResources) {
			f.Manager.Get(weekPath).RequireError(http.StatusForbidden, "module_disabled")
			continue
		}
		expected := map[string]bool{
			"shift":    areEnabled(api.ModuleResources),
			"project":  areEnabled(api.ModuleResources, api.ModuleProjects),
			"booking":  areEnabled(api.ModuleResources, api.ModuleAssets),
			"deadline": areEnabled(api.ModuleCalendar, api.ModuleProjects),
			"leave":    areEnabled(api.ModuleCalendar, api.ModuleLeave),
			"holiday":  areEnabled(api.ModuleCalendar, api.ModuleLeave),
		}
		assert.Equal(t, expected, describeContent(getWeek(f.Manager)), "disabled: %v", disabled)
	}
}

func TestReferenceToADisabledModuleIsRefused(t *testing.T) {
	f := newFixture(t)
	booking := buildBooking(f.addAsset("available"), "2027-03-02 07:00", "2027-03-02 12:00")
	shift := f.buildShift("2027-03-02 07:00", "2027-03-02 12:00")
	shift["projectId"] = f.addProject("Oakfield")
	f.DisableModules(api.ModuleAssets, api.ModuleProjects)

	f.Manager.Post("/assignments", booking).RequireError(http.StatusForbidden, "module_disabled")
	f.Manager.Post("/assignments", shift).RequireError(http.StatusForbidden, "module_disabled")

	assert.Zero(t, f.countAssignments())
}

func TestMoveKeepsTheProjectWhileProjectsAreOff(t *testing.T) {
	f := newFixture(t)
	body, projectID := f.buildShift("2027-03-02 07:00", "2027-03-02 12:00"), f.addProject("Oakfield")
	body["projectId"] = projectID
	shift := f.addAssignment(body)
	f.DisableModules(api.ModuleProjects)

	f.Manager.Patch(getPath(shift.ID), buildBody("2027-03-03 07:00", "2027-03-03 12:00", nil)).RequireStatus(http.StatusOK)

	f.DisableModules()
	assert.Equal(t, projectID, f.getAssignment(shift.ID).ProjectID.MustGet())
}

func listSubsets(modules ...api.Module) [][]api.Module {
	subsets := [][]api.Module{nil}
	for _, module := range modules {
		for _, subset := range subsets {
			subsets = append(subsets, append(slices.Clone(subset), module))
		}
	}
	return subsets
}

// describeContent reports which kinds of content calendar has.
func describeContent(calendar api.Calendar) map[string]bool {
	return map[string]bool{
		"shift":    slices.ContainsFunc(calendar.Assignments, func(item api.CalendarAssignment) bool { return item.MemberID != nil }),
		"project":  slices.ContainsFunc(calendar.Assignments, func(item api.CalendarAssignment) bool { return item.ProjectID != nil }),
		"booking":  slices.ContainsFunc(calendar.Assignments, func(item api.CalendarAssignment) bool { return item.AssetID != nil }),
		"deadline": len(calendar.Deadlines) > 0,
		"leave":    len(calendar.Leave) > 0,
		"holiday":  len(calendar.Holidays) > 0,
	}
}
