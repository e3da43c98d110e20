package schedule_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
)

var (
	mondayToFriday = []int{1, 2, 3, 4, 5}
	everyDay       = []int{1, 2, 3, 4, 5, 6, 7}
)

// buildSeries returns a series for the company's employee.
func (f fixture) buildSeries(start, end string, weekdays []int, until string) apitest.JSON {
	return buildBody(start, end, apitest.JSON{
		"memberIds": []uuid.UUID{f.Employee.MemberID}, "repeat": apitest.JSON{"weekdays": weekdays, "until": until},
	})
}

func (f fixture) addSeries(body apitest.JSON) api.AssignmentSeries {
	return apitest.Decode[api.AssignmentSeries](f.Manager.Post("/assignment-series", body))
}

// listSlots returns each stored assignment's start in UTC, and its duration.
func (f fixture) listSlots() []string {
	return listing.MapRows(f.listAssignments("").Items, func(assignment api.Assignment) string {
		return fmt.Sprint(assignment.Start.UTC().Format("01-02 15:04Z "), assignment.End.Sub(assignment.Start))
	})
}

func TestRepeatedShiftKeepsItsWallClockTimeAcrossDST(t *testing.T) {
	f := newFixture(t)

	f.addSeries(f.buildSeries("2027-03-26 08:00", "2027-03-26 16:00", mondayToFriday, "2027-03-29"))

	assert.Equal(t, []string{"03-26 07:00Z 8h0m0s", "03-29 06:00Z 8h0m0s"}, f.listSlots())
}

func TestRepeatedNightShiftIsShorterWhenClocksGoForward(t *testing.T) {
	f := newFixture(t)

	f.addSeries(f.buildSeries("2027-03-26 22:00", "2027-03-27 06:00", everyDay, "2027-03-28"))

	assert.Equal(t, []string{"03-26 21:00Z 8h0m0s", "03-27 21:00Z 7h0m0s", "03-28 20:00Z 8h0m0s"}, f.listSlots())
}

func TestRepeatedShiftInTheSkippedHourKeepsItsDuration(t *testing.T) {
	f := newFixture(t)

	f.addSeries(f.buildSeries("2027-03-27 02:30", "2027-03-27 03:00", []int{7}, "2027-03-28"))

	assert.Equal(t, []string{"03-28 01:30Z 30m0s"}, f.listSlots())
}

func TestSeriesBooksEachMemberOncePerOccurrence(t *testing.T) {
	f := newFixture(t)
	body := f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", mondayToFriday, "2027-03-14")
	body["memberIds"] = []uuid.UUID{f.Employee.MemberID, f.Admin.MemberID, f.Employee.MemberID}

	assert.Equal(t, 20, f.addSeries(body).AssignmentCount)
	assert.Equal(t, 10, f.Server.CountRows("assignments WHERE member_id = ?", f.Employee.MemberID))
}

func TestOneConflictRefusesTheWholeSeries(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-04 15:00", "2027-03-04 18:00")

	response := f.Manager.Post("/assignment-series", f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", mondayToFriday, "2027-03-05"))

	assert.Equal(t, []string{"overlap"}, requireConflict(response))
	assert.Equal(t, 1, f.countAssignments())
}

func TestSeriesNamesOneLeaveOnce(t *testing.T) {
	f := newFixture(t)
	f.addApprovedLeave("2027-03-02", "2027-03-04", nil)

	response := f.Manager.Post("/assignment-series", f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", mondayToFriday, "2027-03-05"))

	assert.Equal(t, []string{"leave"}, requireConflict(response))
}

func TestReplayedSeriesChangesNothing(t *testing.T) {
	f := newFixture(t)
	body := f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", mondayToFriday, "2027-03-05")
	body["id"] = uuid.New()
	created := f.addSeries(body)

	assert.Equal(t, created, f.addSeries(body))
	assert.Equal(t, 5, f.countAssignments())
}

func TestInvalidSeriesIsRefused(t *testing.T) {
	f := newFixture(t)
	tooLarge := f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", everyDay, "2028-02-28")
	tooLarge["memberIds"] = listing.MapRows(make([]int, 14), func(int) uuid.UUID { return uuid.New() })
	cases := map[string]apitest.JSON{
		"no resource":             buildBody("2027-03-01 07:00", "2027-03-01 15:30", nil),
		"no weekday":              f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", []int{}, "2027-03-05"),
		"weekday out of range":    f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", []int{0}, "2027-03-05"),
		"no occurrence":           f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", []int{6}, "2027-03-05"),
		"until before start":      f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", everyDay, "2027-02-28"),
		"more than a year":        f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", everyDay, "2028-03-02"),
		"overlapping occurrences": f.buildSeries("2027-03-01 07:00", "2027-03-02 08:00", everyDay, "2027-03-05"),
		"more than 5,000 rows":    tooLarge,
	}
	for name, body := range cases {
		refusal := f.Manager.Post("/assignment-series", body).RequireError(http.StatusUnprocessableEntity, "invalid_value")
		assert.NotEmpty(t, refusal.Fields, name)
	}
	assert.Zero(t, f.countAssignments())
}

func TestDeletingFollowingKeepsEarlierShiftsAndOtherMembers(t *testing.T) {
	f := newFixture(t)
	body := f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", mondayToFriday, "2027-03-05")
	body["memberIds"] = []uuid.UUID{f.Employee.MemberID, f.Admin.MemberID}
	f.addSeries(body)
	filter := "memberId=" + f.Employee.MemberID.String()
	shiftIDs := listIDs(f.listAssignments(filter).Items)

	f.Manager.Delete(getPath(shiftIDs[2]) + "?includeFollowing=true").RequireStatus(http.StatusNoContent)

	assert.Equal(t, shiftIDs[:2], listIDs(f.listAssignments(filter).Items))
	assert.Equal(t, 5, f.Server.CountRows("assignments WHERE member_id = ?", f.Admin.MemberID))
}

func TestPreviewReportsConflictsWithoutStoring(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-04 15:00", "2027-03-04 18:00")
	body := f.buildSeries("2027-03-01 07:00", "2027-03-01 15:30", mondayToFriday, "2027-03-05")

	preview := apitest.Decode[api.AssignmentSeriesPreview](f.Manager.Post("/assignment-series/preview", body))

	assert.Equal(t, 5, preview.AssignmentCount)
	require.Len(t, preview.Conflicts, 1)
	assert.WithinDuration(t, apitest.ParseTime("2027-03-04 15:00"), *preview.Conflicts[0].Start, time.Duration(0))
	assert.Equal(t, 1, f.countAssignments())
}

func TestPreviewOfAnEditIgnoresTheEditedAssignment(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	body := buildBody("2027-03-02 08:00", "2027-03-02 13:00", apitest.JSON{"id": shift.ID, "memberIds": []uuid.UUID{f.Employee.MemberID}})

	assert.Empty(t, apitest.Decode[api.AssignmentSeriesPreview](f.Manager.Post("/assignment-series/preview", body)).Conflicts)
}
