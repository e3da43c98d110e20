package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
)

// newAuditedCompany returns a company with one audit entry an hour, from 08:00 to 10:00.
func newAuditedCompany(t *testing.T) *apitest.Company {
	t.Helper()
	company := apitest.NewServer(t).NewCompany()
	company.Admin.Patch(getMemberPath(company.Employee), apitest.JSON{"role": "manager"}).RequireStatus(http.StatusOK)
	company.Server.AdvanceTime(time.Hour)
	requestExport(company.Employee, company.Employee).RequireStatus(http.StatusOK)
	company.Server.AdvanceTime(time.Hour)
	company.Admin.Post("/invites", apitest.JSON{"role": "employee"}).RequireStatus(http.StatusCreated)
	return company
}

func listActions(admin *apitest.Client, query string) []string {
	logs := apitest.Decode[api.AuditLogList](admin.Get("/audit-logs?" + query)).Items
	return listing.MapRows(logs, func(log api.AuditLog) string { return log.Action })
}

func TestAuditLogListsNewestFirst(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"create", "export", "change_role"}, listActions(newAuditedCompany(t).Admin, ""))
}

func TestAuditLogContinuesAtCursor(t *testing.T) {
	t.Parallel()
	admin := newAuditedCompany(t).Admin

	cursor := apitest.Decode[api.AuditLogList](admin.Get("/audit-logs?limit=2")).NextCursor.MustGet()

	assert.Equal(t, []string{"change_role"}, listActions(admin, "cursor="+cursor))
}

func TestAuditLogFiltersByActor(t *testing.T) {
	t.Parallel()
	company := newAuditedCompany(t)

	assert.Equal(t, []string{"export"}, listActions(company.Admin, "memberId="+company.Employee.MemberID.String()))
}

func TestAuditLogStopsBeforeInstant(t *testing.T) {
	t.Parallel()
	before := listing.FormatTime(apitest.ParseTime("2027-03-01 09:00"))

	assert.Equal(t, []string{"change_role"}, listActions(newAuditedCompany(t).Admin, "before="+before))
}

func TestAuditLogSinceIncludesEntriesThatMayHaveCommittedLate(t *testing.T) {
	t.Parallel()
	since := listing.FormatTime(apitest.ParseTime("2027-03-01 09:05"))

	assert.Equal(t, []string{"create", "export"}, listActions(newAuditedCompany(t).Admin, "since="+since))
}

func TestAuditLogShowsNothingOfAnotherCompany(t *testing.T) {
	t.Parallel()

	assert.Empty(t, listActions(newAuditedCompany(t).Server.NewCompany().Admin, ""))
}
