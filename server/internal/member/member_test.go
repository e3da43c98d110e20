package member_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
)

func updateMember(caller, subject *apitest.Client, changes apitest.JSON) *apitest.Response {
	return caller.Patch("/members/"+subject.MemberID.String(), changes)
}

func TestOnlyAdminsReceiveEmailAddressesInTheDirectory(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	assert.Contains(t, string(company.Admin.Get("/members").RequireStatus(http.StatusOK).Body), "@example.com")
	assert.NotContains(t, string(company.Manager.Get("/members").RequireStatus(http.StatusOK).Body), "@example.com")
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	company.Employee.Get("/invites").RequireStatus(http.StatusForbidden)

	updateMember(company.Admin, company.Employee, apitest.JSON{"role": "admin"}).RequireStatus(http.StatusOK)

	company.Employee.Get("/invites").RequireStatus(http.StatusOK)
}

func TestReactivationDoesNotRestoreAuthSessions(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	updateMember(company.Admin, company.Employee, apitest.JSON{"active": false}).RequireStatus(http.StatusOK)

	updateMember(company.Admin, company.Employee, apitest.JSON{"active": true}).RequireStatus(http.StatusOK)

	company.Employee.Get("/me").RequireStatus(http.StatusUnauthorized)
	company.SignIn(company.Employee.MemberID).Get("/me").RequireStatus(http.StatusOK)
}

func TestLastAdminCannotBeDemotedOrDeactivated(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	for _, changes := range []apitest.JSON{{"role": "manager"}, {"active": false}} {
		updateMember(company.Admin, company.Admin, changes).RequireError(http.StatusUnprocessableEntity, "last_admin")
	}

	assert.Equal(t, api.RoleAdmin, apitest.Decode[api.Me](company.Admin.Get("/me")).Member.Role)
}

func TestDeactivatedAdminDoesNotCountAsAnotherAdmin(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	updateMember(company.Admin, company.AddMember("Second Admin", api.RoleAdmin), apitest.JSON{"active": false}).RequireStatus(http.StatusOK)

	updateMember(company.Admin, company.Admin, apitest.JSON{"role": "manager"}).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestTwoAdminsSteppingDownConcurrentlyLeaveOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.NewCompany()
	first, second := company.Admin, company.AddMember("Second Admin", api.RoleAdmin)

	apitest.SendConcurrently(
		func() *apitest.Response { return updateMember(first, first, apitest.JSON{"role": "employee"}) },
		func() *apitest.Response { return updateMember(second, second, apitest.JSON{"role": "employee"}) },
	)

	assert.Equal(t, 1, server.CountRows("members WHERE role = 'admin'"))
}

func TestAdminCannotChangeMemberOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stranger := server.NewCompany().Employee

	updateMember(server.NewCompany().Admin, stranger, apitest.JSON{"active": false}).RequireStatus(http.StatusNotFound)

	stranger.Get("/me").RequireStatus(http.StatusOK)
}

func TestProfileUpdateChangesOnlyTheName(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	updated := apitest.Decode[api.Member](company.Employee.Patch("/me", apitest.JSON{"name": " Marcus Reid ", "role": "admin"}))

	assert.Equal(t, "Marcus Reid", updated.Name)
	assert.Equal(t, api.RoleEmployee, updated.Role)
}

func TestRenamedMemberIsListedSinceTheLastSync(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	syncedAt := apitest.Decode[api.MemberList](company.Manager.Get("/members")).SyncedAt
	updateMember(company.Admin, company.Employee, apitest.JSON{"name": "Marcus Reid"}).RequireStatus(http.StatusOK)

	changed := apitest.Decode[api.MemberList](company.Manager.Get("/members?since=" + listing.FormatTime(syncedAt))).Items

	require.NotEmpty(t, changed)
	assert.Equal(t, "Marcus Reid", changed[0].Name)
}
