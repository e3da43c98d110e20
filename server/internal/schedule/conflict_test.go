package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// requireConflict fails the test unless response is a 409 assignment_conflict, and returns its kinds.
func requireConflict(response *apitest.Response) []string {
	var kinds []string
	for _, conflict := range *response.RequireError(http.StatusConflict, "assignment_conflict").Conflicts {
		kinds = append(kinds, conflict["kind"].(string))
	}
	return kinds
}

func buildBooking(assetID uuid.UUID, start, end string) apitest.JSON {
	return buildBody(start, end, apitest.JSON{"assetId": assetID})
}

func confirmConflicts(body apitest.JSON) apitest.JSON {
	body["confirmConflicts"] = true
	return body
}

func TestBookingThatStartsWhenAnotherEndsHasNoConflict(t *testing.T) {
	f := newFixture(t)
	truckID := f.addAsset("available")
	f.addAssignment(buildBooking(truckID, "2027-03-02 10:00", "2027-03-02 11:00"))

	assert.Empty(t, f.addAssignment(buildBooking(truckID, "2027-03-02 11:00", "2027-03-02 12:00")).Conflicts)
}

func TestBookingThatOverlapsByOneMinuteIsRefused(t *testing.T) {
	f := newFixture(t)
	truckID := f.addAsset("available")
	f.addAssignment(buildBooking(truckID, "2027-03-02 10:00", "2027-03-02 11:00"))

	response := f.Manager.Post("/assignments", buildBooking(truckID, "2027-03-02 10:59", "2027-03-02 12:00"))

	assert.Equal(t, []string{"overlap"}, requireConflict(response))
	assert.Equal(t, 1, f.countAssignments())
}

func TestDifferentMembersDoNotConflict(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-02 07:00", "2027-03-02 12:00")

	other := f.addAssignment(buildBody("2027-03-02 07:00", "2027-03-02 12:00", apitest.JSON{"memberId": f.Admin.MemberID}))

	assert.Empty(t, other.Conflicts)
}

func TestConfirmedOverlapShowsOnBothAssignments(t *testing.T) {
	f := newFixture(t)
	first := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")

	second := f.addAssignment(confirmConflicts(f.buildShift("2027-03-02 11:00", "2027-03-02 14:00")))

	assert.Equal(t, &first.ID, second.Conflicts[0].AssignmentID)
	assert.Equal(t, &second.ID, f.getAssignment(first.ID).Conflicts[0].AssignmentID)
}

func TestUnavailableAssetNeedsConfirmation(t *testing.T) {
	f := newFixture(t)
	for _, status := range []string{"maintenance", "retired"} {
		response := f.Manager.Post("/assignments", buildBooking(f.addAsset(status), "2027-03-02 10:00", "2027-03-02 11:00"))
		assert.Equal(t, []string{status}, requireConflict(response))
	}
	assert.Zero(t, f.countAssignments())
}

func TestMaintenanceMarksOnlyBookingsFromTodayOn(t *testing.T) {
	f := newFixture(t)
	truckID := f.addAsset("available")
	past := f.addAssignment(buildBooking(truckID, "2027-02-28 10:00", "2027-02-28 11:00"))
	future := f.addAssignment(buildBooking(truckID, "2027-03-02 10:00", "2027-03-02 11:00"))

	f.Manager.Patch("/assets/"+truckID.String(), apitest.JSON{"status": "maintenance"}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getAssignment(past.ID).Conflicts)
	assert.Equal(t, []string{"maintenance"}, listKinds(f.getAssignment(future.ID).Conflicts))
}

func TestLeaveApprovedLaterIsListedAsAChange(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	since := formatSince(f.listAssignments(""))

	f.addApprovedLeave("2027-03-02", "2027-03-02", nil)

	changes := f.listAssignments(since).Items
	require.Len(t, changes, 1)
	assert.Equal(t, []string{"leave"}, listKinds(changes[0].Conflicts))
}

func TestResolvedOverlapIsListedAsAChange(t *testing.T) {
	f := newFixture(t)
	first := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	second := f.addAssignment(confirmConflicts(f.buildShift("2027-03-02 11:00", "2027-03-02 14:00")))
	since := formatSince(f.listAssignments(""))

	f.Manager.Delete(getPath(second.ID)).RequireStatus(http.StatusNoContent)

	changes := f.listAssignments(since).Items
	require.Equal(t, []uuid.UUID{first.ID}, listIDs(changes))
	assert.Empty(t, changes[0].Conflicts)
}

func TestPendingLeaveIsNoConflict(t *testing.T) {
	f := newFixture(t)
	f.requestLeave("2027-03-02", "2027-03-02", nil)

	assert.Empty(t, f.addShift("2027-03-02 07:00", "2027-03-02 12:00").Conflicts)
}

func TestAfternoonLeaveConflictsOnlyFromNoon(t *testing.T) {
	f := newFixture(t)
	f.addApprovedLeave("2027-03-02", "2027-03-02", apitest.JSON{"startsAtNoon": true})

	assert.Empty(t, f.addShift("2027-03-02 07:00", "2027-03-02 12:00").Conflicts)
	assert.Equal(t, []string{"leave"}, requireConflict(f.Manager.Post("/assignments", f.buildShift("2027-03-02 12:00", "2027-03-02 13:00"))))
}

func TestNightShiftConflictsWithLeaveOnTheNextDay(t *testing.T) {
	f := newFixture(t)
	f.addApprovedLeave("2027-03-03", "2027-03-03", nil)

	response := f.Manager.Post("/assignments", f.buildShift("2027-03-02 22:00", "2027-03-03 00:30"))

	assert.Equal(t, []string{"leave"}, requireConflict(response))
}

func TestLeaveIsNoConflictWhileItsModuleIsOff(t *testing.T) {
	f := newFixture(t)
	f.addApprovedLeave("2027-03-02", "2027-03-02", nil)
	f.DisableModules(api.ModuleLeave)

	assert.Empty(t, f.addShift("2027-03-02 07:00", "2027-03-02 12:00").Conflicts)
}

func TestMoveIntoAConflictNeedsConfirmation(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	afternoon := f.addShift("2027-03-02 13:00", "2027-03-02 16:00")

	response := f.Manager.Patch(getPath(afternoon.ID), apitest.JSON{"start": apitest.ParseTime("2027-03-02 11:00")})

	assert.Equal(t, []string{"overlap"}, requireConflict(response))
	assert.Equal(t, afternoon, f.getAssignment(afternoon.ID))
}

func TestChangeOfProjectNeedsNoSecondConfirmation(t *testing.T) {
	f := newFixture(t)
	booking := f.addAssignment(confirmConflicts(buildBooking(f.addAsset("maintenance"), "2027-03-02 10:00", "2027-03-02 11:00")))
	projectID := f.addProject("Mill Lane")

	f.Manager.Patch(getPath(booking.ID), apitest.JSON{"projectId": projectID}).RequireStatus(http.StatusOK)

	assert.Equal(t, projectID, f.getAssignment(booking.ID).ProjectID.MustGet())
}

func TestConcurrentBookingsCannotBothFindTheSlotFree(t *testing.T) {
	f := newFixture(t)
	body := buildBooking(f.addAsset("available"), "2027-03-02 10:00", "2027-03-02 11:00")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return f.Manager.Post("/assignments", body) },
		func() *apitest.Response { return f.Admin.Post("/assignments", body) },
	)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
}
