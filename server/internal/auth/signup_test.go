package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/company"
)

func TestSignUpCreatesCompanyWithAdminAndEveryModule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := apitest.Decode[api.AuthSession](postAnonymously(server, "/auth/signup", apitest.JSON{
		"email": email, "password": password, "name": " Dana ", "companyName": " Northgate ", "timeZone": "Europe/London", "currency": "GBP",
	}))

	me := apitest.Decode[api.Me](getMe(server, session))
	assert.Equal(t, api.Me{Member: session.Member, Company: session.Company}, me)
	assert.Equal(t, "Dana", me.Member.Name)
	assert.Equal(t, api.RoleAdmin, me.Member.Role)
	assert.Equal(t, api.Company{
		ID: me.Company.ID, Name: "Northgate", Modules: company.AllModules, TimeZone: "Europe/London", Currency: "GBP",
		LeaveDaysPerYear: 20, CreatedAt: server.Now(), UpdatedAt: server.Now(),
	}, me.Company)
}

func TestEmailIgnoresCaseAndSurroundingSpace(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUp := func(address string) *apitest.Response {
		return postAnonymously(server, "/auth/signup", apitest.JSON{"email": address, "password": password, "companyName": "Northgate"})
	}
	created := apitest.Decode[api.AuthSession](signUp("Site.Lead@Example.com"))

	signedIn := apitest.Decode[api.AuthSession](signIn(server, " site.lead@example.com ", password))

	assert.Equal(t, created.Member.ID, signedIn.Member.ID)
	signUp(" site.lead@example.com ").RequireError(http.StatusConflict, "email_taken")
	assert.Equal(t, 1, server.CountRows("companies"))
}

func TestSignUpRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testCases := []struct {
		field string
		value string
	}{
		{"email", "dana"},
		{"email", " "},
		{"password", "1234567"},
		{"password", strings.Repeat("ü", 37)},
		{"name", " "},
		{"companyName", strings.Repeat("x", 201)},
		{"timeZone", "Mars/Olympus"},
		{"timeZone", "Local"},
		{"currency", "Euro"},
	}
	for _, testCase := range testCases {
		body := apitest.JSON{"email": email, "password": password, "companyName": "Northgate"}
		body[testCase.field] = testCase.value

		refusal := postAnonymously(server, "/auth/signup", body).RequireError(http.StatusUnprocessableEntity, "invalid_value")

		assert.Contains(t, *refusal.Fields, testCase.field)
	}
	assert.Zero(t, server.CountRows("companies"))
}

func TestSignUpNeedsExactlyOneOfCompanyNameAndInviteCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, body := range []apitest.JSON{
		{"email": email, "password": password},
		{"email": email, "password": password, "companyName": "Northgate", "inviteCode": "K7QM4XTD"},
	} {
		postAnonymously(server, "/auth/signup", body).RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}

	assert.Zero(t, server.CountRows("members"))
}

func TestConcurrentSignUpsWithOneEmailCreateOneCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUp := func() *apitest.Response {
		return postAnonymously(server, "/auth/signup", apitest.JSON{"email": email, "password": password, "companyName": "Northgate"})
	}

	responses := apitest.SendConcurrently(signUp, signUp)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, listStatuses(responses))
	assert.Equal(t, 1, server.CountRows("companies"))
}

func TestInviteCodeJoinsItsCompanyInItsRole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employer := server.NewCompany()

	session := apitest.Decode[api.AuthSession](joinCompany(server, email, createInvite(employer.Admin, api.RoleManager).Code))

	assert.Equal(t, employer.ID, session.Company.ID)
	assert.Equal(t, api.RoleManager, session.Member.Role)
}

func TestInviteCodeIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := createInvite(server.NewCompany().Admin, api.RoleEmployee).Code

	joinCompany(server, email, " "+strings.ToLower(code[:4])+" "+code[4:]).RequireStatus(http.StatusCreated)
}

func TestInviteCodeIsRedeemedOnceUnderConcurrentSignUps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := createInvite(server.NewCompany().Admin, api.RoleEmployee).Code
	memberCount := server.CountRows("members")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return joinCompany(server, "first@example.com", code) },
		func() *apitest.Response { return joinCompany(server, "second@example.com", code) },
	)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusUnprocessableEntity}, listStatuses(responses))
	assert.Equal(t, memberCount+1, server.CountRows("members"))
}

func TestInviteCodeExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	first, second := createInvite(admin, api.RoleEmployee), createInvite(admin, api.RoleEmployee)

	server.AdvanceTime(7*24*time.Hour - time.Second)
	joinCompany(server, "first@example.com", first.Code).RequireStatus(http.StatusCreated)
	server.AdvanceTime(time.Second)
	joinCompany(server, "second@example.com", second.Code).RequireError(http.StatusUnprocessableEntity, "invalid_invite_code")
}

func TestRevokedInviteCodeIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	revoked := createInvite(admin, api.RoleEmployee)

	admin.Delete("/invites/" + revoked.ID.String()).RequireStatus(http.StatusNoContent)

	joinCompany(server, email, revoked.Code).RequireError(http.StatusUnprocessableEntity, "invalid_invite_code")
}

func TestRefusedSignUpLeavesInviteCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := createInvite(server.NewClient(signUpCompany(server).AccessToken), api.RoleEmployee).Code

	joinCompany(server, email, code).RequireError(http.StatusConflict, "email_taken")

	joinCompany(server, "marcus@example.com", code).RequireStatus(http.StatusCreated)
}
