package privacy_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

const hoursReportPath = "/reports/hours?from=2027-03-01&to=2027-03-31&groupBy=member"

func (f *fixture) erase(subject *apitest.Client) {
	f.Admin.Delete(getMemberPath(subject)).RequireStatus(http.StatusNoContent)
}

// listTablesContaining dumps every row of the database, and returns the tables that hold text.
func listTablesContaining(t *testing.T, server *apitest.Server, text string) []string {
	t.Helper()
	var matchingTables []string
	for _, table := range selectTexts(t, server, "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()") {
		dump := strings.Join(selectTexts(t, server, "SELECT CAST(stored AS text) FROM "+table+" stored"), "\n")
		if strings.Contains(strings.ToLower(dump), strings.ToLower(text)) {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestDatabaseDumpHoldsNoNameAddressOrPersonalTextAfterErasure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	texts := append(strings.Fields(subjectName), subjectEmail, personalText)
	for _, text := range texts {
		require.NotEmpty(t, listTablesContaining(t, f.Server, text), "text before erasure: %s", text)
	}

	f.erase(f.Employee)

	for _, text := range texts {
		assert.Empty(t, listTablesContaining(t, f.Server, text), "text: %s", text)
	}
}

func TestErasureRemovesEncryptedTextAndCredentials(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	selections := []string{
		"leave_requests WHERE member_id = ? AND num_nonnulls(encrypted_note, encrypted_reason, encrypted_cancel_reason) > 0",
		"members WHERE id = ? AND password_hash IS NOT NULL",
		"auth_sessions WHERE member_id = ?",
		"password_resets WHERE member_id = ?",
		"push_tokens WHERE member_id = ?",
		"outgoing_mails WHERE member_id = ?",
	}
	for _, selection := range selections {
		require.Positive(t, f.Server.CountRows(selection, f.Employee.MemberID), "before erasure: %s", selection)
	}

	f.erase(f.Employee)

	for _, selection := range selections {
		assert.Zero(t, f.Server.CountRows(selection, f.Employee.MemberID), selection)
	}
}

func TestErasureKeepsHoursUnderFormerMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := apitest.Decode[api.HoursReport](f.Manager.Get(hoursReportPath))
	require.Len(t, expected.Rows, 1)
	expected.Rows[0].Name = "Former member"

	f.erase(f.Employee)

	assert.Equal(t, expected, apitest.Decode[api.HoursReport](f.Manager.Get(hoursReportPath)))
}

func TestTwoErasedMembersRemainTwoReportRows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.Employee
	f.Employee = f.AddMember("Second Employee", api.RoleEmployee)
	f.ScanAt("2027-03-03 07:00", "2027-03-03 09:00")

	f.erase(first)
	f.erase(f.Employee)

	assert.Len(t, apitest.Decode[api.HoursReport](f.Manager.Get(hoursReportPath)).Rows, 2)
}

func TestErasureRemovesTheNameFromColleaguesNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.Contains(t, string(f.Admin.Get("/notifications").Body), subjectName)

	f.erase(f.Employee)

	assert.NotContains(t, string(f.Admin.Get("/notifications").RequireStatus(http.StatusOK).Body), subjectName)
}

func TestErasedMemberIsSignedOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.erase(f.Employee)

	f.Employee.Get("/me").RequireStatus(http.StatusUnauthorized)
	f.Server.NewClient("").Post("/auth/refresh", apitest.JSON{"refreshToken": f.session.RefreshToken}).RequireStatus(http.StatusUnauthorized)
}

func TestErasedAddressCanSignUpAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.erase(f.Employee)

	session := apitest.Decode[api.AuthSession](f.signUpSubject())

	assert.NotEqual(t, f.Employee.MemberID, session.Member.ID)
}

func TestErasingTheReviewerKeepsTheRequestersText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.erase(f.Manager)

	assert.Contains(t, string(f.Employee.Get("/leave-requests").RequireStatus(http.StatusOK).Body), personalText)
}

func TestErasedMemberCannotBeRenamedOrActivated(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	company.Admin.Delete(getMemberPath(company.Employee)).RequireStatus(http.StatusNoContent)

	company.Admin.Patch(getMemberPath(company.Employee), apitest.JSON{"name": subjectName, "active": true}).
		RequireError(http.StatusUnprocessableEntity, "member_erased")
}

func TestRepeatedErasureIsRecordedOnce(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	for range 2 {
		company.Admin.Delete(getMemberPath(company.Employee)).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, 1, company.Server.CountRows("audit_logs WHERE action = 'erase'"))
}

func TestLastAdminCannotBeErased(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin

	admin.Delete(getMemberPath(admin)).RequireError(http.StatusUnprocessableEntity, "last_admin")

	admin.Get("/me").RequireStatus(http.StatusOK)
}

func TestAdminCannotEraseMemberOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stranger := server.NewCompany().Employee

	server.NewCompany().Admin.Delete(getMemberPath(stranger)).RequireStatus(http.StatusNotFound)

	stranger.Get("/me").RequireStatus(http.StatusOK)
}
