package schedule_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestAssignmentWithoutProjectIsAPlainShift(t *testing.T) {
	f := newFixture(t)

	shift := f.addShift("2027-03-02 07:00", "2027-03-02 15:30")

	assert.True(t, shift.ProjectID.IsNull())
	assert.Equal(t, apitest.ParseTime("2027-03-02 07:00"), shift.Start)
	assert.Equal(t, shift, f.getAssignment(shift.ID))
}

func TestInvalidAssignmentIsRefused(t *testing.T) {
	f := newFixture(t)
	cases := map[string]struct {
		body          apitest.JSON
		expectedField string
	}{
		"no resource": {buildBody("2027-03-02 07:00", "2027-03-02 08:00", nil), "memberId"},
		"both resources": {
			buildBody("2027-03-02 07:00", "2027-03-02 08:00", apitest.JSON{"memberId": f.Employee.MemberID, "assetId": uuid.New()}), "memberId",
		},
		"zero duration":     {f.buildShift("2027-03-02 07:00", "2027-03-02 07:00"), "end"},
		"negative duration": {f.buildShift("2027-03-02 07:00", "2027-03-02 06:00"), "end"},
		"over 31 days":      {f.buildShift("2027-01-01 07:00", "2027-02-01 07:01"), "end"},
	}
	for name, testCase := range cases {
		refusal := f.Manager.Post("/assignments", testCase.body).RequireError(http.StatusUnprocessableEntity, "invalid_value")
		assert.Contains(t, *refusal.Fields, testCase.expectedField, name)
	}
	assert.Zero(t, f.countAssignments())
}

func TestMemberOfAnotherCompanyCannotBeAssigned(t *testing.T) {
	f := newFixture(t)
	body := buildBody("2027-03-02 07:00", "2027-03-02 08:00", apitest.JSON{"memberId": f.Server.NewCompany().Employee.MemberID})

	f.Manager.Post("/assignments", body).RequireError(http.StatusUnprocessableEntity, "invalid_reference")

	assert.Zero(t, f.countAssignments())
}

func TestInactiveMemberCannotBeAssigned(t *testing.T) {
	f := newFixture(t)
	f.Server.Exec("UPDATE members SET active = false WHERE id = ?", f.Employee.MemberID)

	f.Manager.Post("/assignments", f.buildShift("2027-03-02 07:00", "2027-03-02 08:00")).
		RequireError(http.StatusUnprocessableEntity, "member_inactive")

	assert.Zero(t, f.countAssignments())
}

func TestReplayedCreateDoesNotConflictWithItself(t *testing.T) {
	f := newFixture(t)
	body := f.buildShift("2027-03-02 07:00", "2027-03-02 08:00")
	body["id"] = uuid.New()
	created := f.addAssignment(body)

	assert.Equal(t, created, f.addAssignment(body))
	assert.Equal(t, 1, f.countAssignments())
}

func TestReplayedCreateDoesNotRestoreADeletedAssignment(t *testing.T) {
	f := newFixture(t)
	body := f.buildShift("2027-03-02 07:00", "2027-03-02 08:00")
	body["id"] = uuid.New()
	f.Manager.Delete(getPath(f.addAssignment(body).ID)).RequireStatus(http.StatusNoContent)

	f.Manager.Post("/assignments", body).RequireError(http.StatusConflict, "already_deleted")

	assert.Zero(t, f.countAssignments())
}

func TestAssignmentCanMoveOverItsOwnSlot(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")

	f.Manager.Patch(getPath(shift.ID), buildBody("2027-03-02 08:00", "2027-03-02 13:00", nil)).RequireStatus(http.StatusOK)

	assert.Equal(t, apitest.ParseTime("2027-03-02 13:00"), f.getAssignment(shift.ID).End)
}

func TestUpdateCannotPutTheEndBeforeTheStart(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")

	f.Manager.Patch(getPath(shift.ID), apitest.JSON{"end": apitest.ParseTime("2027-03-02 06:00")}).
		RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, shift, f.getAssignment(shift.ID))
}

func TestEarlierOfflineResizeLosesToALaterOne(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	offlineEdit := apitest.JSON{
		"end": apitest.ParseTime("2027-03-02 13:00"), "previousValues": apitest.JSON{"end": shift.End}, "updatedAt": f.Server.Now(),
	}
	f.Server.AdvanceTime(time.Minute)
	f.Admin.Patch(getPath(shift.ID), apitest.JSON{"end": apitest.ParseTime("2027-03-02 14:00")}).RequireStatus(http.StatusOK)

	f.Manager.Patch(getPath(shift.ID), offlineEdit).RequireError(http.StatusConflict, "edit_conflict")

	assert.Equal(t, apitest.ParseTime("2027-03-02 14:00"), f.getAssignment(shift.ID).End)
}

func TestEachWriteIsAudited(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 12:00")
	f.Manager.Patch(getPath(shift.ID), apitest.JSON{"memberId": f.Admin.MemberID}).RequireStatus(http.StatusOK)
	f.Manager.Delete(getPath(shift.ID)).RequireStatus(http.StatusNoContent)

	for _, action := range []string{"create", "update", "delete"} {
		assert.Equal(t, 1, f.Server.CountRows("audit_logs WHERE action = ? AND entity_id = ?", action, shift.ID), action)
	}
}

func TestListRangeUsesTheCompanyTimeZone(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-01 16:00", "2027-03-02 00:00")
	early := f.addShift("2027-03-02 00:00", "2027-03-02 00:30")
	night := f.addShift("2027-03-02 22:00", "2027-03-03 06:00")
	f.addShift("2027-03-03 06:00", "2027-03-03 08:00")

	assert.Equal(t, []uuid.UUID{early.ID, night.ID}, listIDs(f.listAssignments("from=2027-03-02&to=2027-03-02").Items))
}

func TestListContinuesAtTheCursor(t *testing.T) {
	f := newFixture(t)
	f.addShift("2027-03-02 07:00", "2027-03-02 08:00")
	second := f.addShift("2027-03-03 07:00", "2027-03-03 08:00")

	cursor := f.listAssignments("limit=1").NextCursor.MustGet()

	assert.Equal(t, []uuid.UUID{second.ID}, listIDs(f.listAssignments("limit=1&cursor="+cursor).Items))
}

func TestSinceReportsAReassignedShiftAsRemoved(t *testing.T) {
	f := newFixture(t)
	shift := f.addShift("2027-03-02 07:00", "2027-03-02 08:00")
	filter := "memberId=" + f.Employee.MemberID.String()
	since := formatSince(f.listAssignments(filter))

	f.Manager.Patch(getPath(shift.ID), apitest.JSON{"memberId": f.Admin.MemberID}).RequireStatus(http.StatusOK)

	changes := f.listAssignments(filter + "&" + since)
	require.Empty(t, changes.Items)
	assert.Equal(t, []uuid.UUID{shift.ID}, changes.DeletedIds)
}

func formatSince(list api.AssignmentList) string {
	return "since=" + url.QueryEscape(list.SyncedAt.Format(time.RFC3339Nano))
}
