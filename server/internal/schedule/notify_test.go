package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
)

// listShiftNotifications returns "title: body" of each notification in the inbox of client.
func listShiftNotifications(client *apitest.Client) []string {
	type notification struct{ Title, Body string }
	inbox := apitest.Decode[struct{ Items []notification }](client.Get("/notifications"))
	return listing.MapRows(inbox.Items, func(item notification) string { return item.Title + ": " + item.Body })
}

func TestAssignedMemberIsNotified(t *testing.T) {
	f := newFixture(t)
	body := f.buildShift("2027-03-02 07:00", "2027-03-02 15:30")
	body["projectId"] = f.addProject("Riverside")

	f.addAssignment(body)

	assert.Equal(t, []string{"New shift: Tue 2 Mar, 07:00–15:30 · Riverside"}, listShiftNotifications(f.Employee))
}

func TestSeriesSendsOneNotification(t *testing.T) {
	f := newFixture(t)

	f.addSeries(f.buildSeries("2027-03-02 07:00", "2027-03-02 15:30", mondayToFriday, "2027-03-12"))

	assert.Equal(t, []string{"9 new shifts: Tue 2 Mar to Fri 12 Mar, 07:00–15:30"}, listShiftNotifications(f.Employee))
}

func TestMovedShiftNotifiesWithTheNewTime(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 15:30")

	f.Manager.Patch(getPath(shift.ID), buildBody("2027-03-03 08:00", "2027-03-03 16:00", nil)).RequireStatus(http.StatusOK)

	assert.Contains(t, listShiftNotifications(f.Employee), "Shift changed: Wed 3 Mar, 08:00–16:00")
}

func TestReassignedShiftNotifiesBothMembers(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 15:30")

	f.Manager.Patch(getPath(shift.ID), apitest.JSON{"memberId": f.Admin.MemberID}).RequireStatus(http.StatusOK)

	assert.Contains(t, listShiftNotifications(f.Employee), "Shift cancelled: Tue 2 Mar, 07:00–15:30")
	assert.Equal(t, []string{"New shift: Tue 2 Mar, 07:00–15:30"}, listShiftNotifications(f.Admin))
}

func TestDeletedSeriesSendsOneNotification(t *testing.T) {
	f := newFixture(t)
	series := f.addSeries(f.buildSeries("2027-03-02 07:00", "2027-03-02 15:30", mondayToFriday, "2027-03-04"))

	f.Manager.Delete(getPath(series.ID) + "?includeFollowing=true").RequireStatus(http.StatusNoContent)

	assert.Contains(t, listShiftNotifications(f.Employee), "3 shifts cancelled: Tue 2 Mar to Thu 4 Mar, 07:00–15:30")
}

func TestOwnAssignmentSendsNoNotification(t *testing.T) {
	f := newFixture(t)

	f.addAssignment(buildBody("2027-03-02 07:00", "2027-03-02 15:30", apitest.JSON{"memberId": f.Manager.MemberID}))

	assert.Empty(t, listShiftNotifications(f.Manager))
}

func TestShiftInThePastSendsNoNotification(t *testing.T) {
	f := newFixture(t)

	f.addShift("2027-02-26 07:00", "2027-02-26 15:30")

	assert.Empty(t, listShiftNotifications(f.Employee))
}
