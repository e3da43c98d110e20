package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/mail"
)

const newPassword = "battery staple"

var mailedCodePattern = regexp.MustCompile(`(?m)^\w{4} \w{4}$`)

func requestPasswordReset(server *apitest.Server, address string) *apitest.Response {
	return postAnonymously(server, "/auth/forgot-password", apitest.JSON{"email": address})
}

// requestResetCode returns the code that arrives by e-mail.
func requestResetCode(t *testing.T, server *apitest.Server) string {
	t.Helper()
	requestPasswordReset(server, email).RequireStatus(http.StatusAccepted)
	server.RunJob(mail.JobName)
	messages := server.Mailbox.ListMessages()
	require.NotEmpty(t, messages)
	latest := messages[len(messages)-1]
	require.Equal(t, email, latest.To)
	return mailedCodePattern.FindString(latest.Body)
}

func resetPassword(server *apitest.Server, address, code string) *apitest.Response {
	return postAnonymously(server, "/auth/reset-password", apitest.JSON{"email": address, "code": code, "newPassword": newPassword})
}

func TestMailedCodeReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	resetPassword(server, email, strings.ToLower(requestResetCode(t, server))).RequireStatus(http.StatusOK)

	signIn(server, email, password).RequireStatus(http.StatusUnauthorized)
	signIn(server, email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetEndsEarlierAuthSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlier := signUpCompany(server)

	current := apitest.Decode[api.AuthSession](resetPassword(server, email, requestResetCode(t, server)))

	getMe(server, earlier).RequireStatus(http.StatusUnauthorized)
	getMe(server, current).RequireStatus(http.StatusOK)
}

func TestPasswordResetInvalidatesEveryCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	first, second := requestResetCode(t, server), requestResetCode(t, server)

	resetPassword(server, email, first).RequireStatus(http.StatusOK)

	resetPassword(server, email, first).RequireError(http.StatusUnprocessableEntity, "invalid_reset_code")
	resetPassword(server, email, second).RequireError(http.StatusUnprocessableEntity, "invalid_reset_code")
}

func TestResetCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	code := requestResetCode(t, server)
	reset := func() *apitest.Response { return resetPassword(server, email, code) }

	responses := apitest.SendConcurrently(reset, reset)

	assert.Contains(t, listStatuses(responses), http.StatusOK)
	assert.Equal(t, 1, server.CountRows("audit_logs WHERE action = 'reset_password'"))
}

func TestMailedCodeExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	code := requestResetCode(t, server)

	server.AdvanceTime(time.Hour)

	resetPassword(server, email, code).RequireError(http.StatusUnprocessableEntity, "invalid_reset_code")
	signIn(server, email, password).RequireStatus(http.StatusOK)
}

func TestResetCodeDoesNotWorkForColleague(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewClient(signUpCompany(server).AccessToken)
	joinCompany(server, "marcus@example.com", createInvite(admin, api.RoleEmployee).Code).RequireStatus(http.StatusCreated)

	resetPassword(server, "marcus@example.com", requestResetCode(t, server)).RequireError(http.StatusUnprocessableEntity, "invalid_reset_code")
}

func TestResetRequestForUnknownEmailIsAnsweredAlikeAndSendsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	unknown := requestPasswordReset(server, "nobody@example.com").RequireStatus(http.StatusAccepted)

	assert.Zero(t, server.CountRows("outgoing_mails"))
	assert.Equal(t, requestPasswordReset(server, email).Body, unknown.Body)
}

func TestResetRequestWithoutSMTPSaysThatNothingIsSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *application.Options) { options.MailSender = nil })
	signUpCompany(server)

	result := apitest.Decode[api.ForgotPasswordResult](requestPasswordReset(server, email))

	assert.False(t, result.IsEmailEnabled)
	assert.Zero(t, server.CountRows("password_resets"))
}

func TestAdminIssuedCodeResetsPasswordWithinADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	employee := apitest.Decode[api.AuthSession](joinCompany(server, email, createInvite(admin, api.RoleEmployee).Code)).Member

	issued := apitest.Decode[api.ResetCode](admin.Post("/members/"+employee.ID.String()+"/reset-codes", nil))
	server.AdvanceTime(23 * time.Hour)

	assert.Equal(t, employee.ID, apitest.Decode[api.AuthSession](resetPassword(server, email, issued.Code)).Member.ID)
}

func TestAdminCannotIssueOwnResetCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin

	admin.Post("/members/"+admin.MemberID.String()+"/reset-codes", nil).RequireError(http.StatusUnprocessableEntity, "own_reset_code")

	assert.Zero(t, server.CountRows("password_resets"))
}

func TestResetCodeFromDemotedAdminIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	successor := apitest.Decode[api.AuthSession](joinCompany(server, email, createInvite(admin, api.RoleAdmin).Code)).Member
	issued := apitest.Decode[api.ResetCode](admin.Post("/members/"+successor.ID.String()+"/reset-codes", nil))

	admin.Patch("/members/"+admin.MemberID.String(), apitest.JSON{"role": "manager"}).RequireStatus(http.StatusOK)

	resetPassword(server, email, issued.Code).RequireError(http.StatusUnprocessableEntity, "invalid_reset_code")
}
