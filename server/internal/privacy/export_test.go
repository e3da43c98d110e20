package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func requestExport(caller, subject *apitest.Client) *apitest.Response {
	return caller.Get(getMemberPath(subject) + "/export")
}

func exportOwnData(client *apitest.Client) api.MemberExport {
	return apitest.Decode[api.MemberExport](requestExport(client, client))
}

func TestExportHasTheRecordsOfEveryModuleThatTheMemberUsed(t *testing.T) {
	t.Parallel()

	export := exportOwnData(newFixture(t).Employee)

	assert.Equal(t, subjectEmail, *export.Member.Email)
	for _, kind := range []string{
		"assignments", "auditLogs", "authSessions", "correctionRequests", "corrections", "invites", "leaveRequests",
		"notifications", "payRates", "pointEvents", "scans", "stockMovements", "workSessions",
	} {
		assert.NotEmpty(t, export.Records[kind], kind)
	}
}

func TestExportDecryptsLeaveNotes(t *testing.T) {
	t.Parallel()

	requests := exportOwnData(newFixture(t).Employee).Records["leaveRequests"]

	require.Len(t, requests, 1)
	assert.Subset(t, requests[0], map[string]any{"note": personalText, "reason": personalText, "cancelReason": personalText})
}

func TestExportHasOwnPayRateButNoUnitCost(t *testing.T) {
	t.Parallel()
	subject := newFixture(t).Employee

	body := string(requestExport(subject, subject).RequireStatus(http.StatusOK).Body)

	assert.Contains(t, body, `"hourlyCost":31.50`)
	assert.NotContains(t, body, "unitCost")
}

func TestExportHasNoCodeOrToken(t *testing.T) {
	t.Parallel()
	subject := newFixture(t).Employee

	body := string(requestExport(subject, subject).RequireStatus(http.StatusOK).Body)

	assert.NotRegexp(t, `"(code|token|tokenHash|passwordHash|qrSecret)"|reset code`, body)
}

func TestReviewersExportNamesTheRequestWithoutItsContent(t *testing.T) {
	t.Parallel()
	reviewer := newFixture(t).Manager

	requests := exportOwnData(reviewer).Records["leaveRequests"]

	require.Len(t, requests, 1)
	reviewerID := reviewer.MemberID.String()
	assert.Equal(t, map[string]any{"id": requests[0]["id"], "reviewerId": reviewerID, "cancelledBy": reviewerID}, requests[0])
}

func TestExportIncludesModulesThatAreSwitchedOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.DisableModules(api.ModuleLeave)

	assert.Len(t, exportOwnData(f.Employee).Records["leaveRequests"], 1)
}

func TestOnlyAdminsExportAnotherMember(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	requestExport(company.Employee, company.Manager).RequireError(http.StatusForbidden, "forbidden")
	requestExport(company.Manager, company.Employee).RequireError(http.StatusForbidden, "forbidden")
	requestExport(company.Admin, company.Employee).RequireStatus(http.StatusOK)
}

func TestAdminCannotExportMemberOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requestExport(server.NewCompany().Admin, server.NewCompany().Employee).RequireStatus(http.StatusNotFound)
}
