package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/auth"
)

func TestWrongPasswordAndUnknownEmailGetTheSameRefusal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	wrongPassword := signIn(server, email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	unknownEmail := signIn(server, "nobody@example.com", password).RequireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestSignInComparesPasswordBeyondBcryptLength(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	longest := strings.Repeat("x", 72)
	postAnonymously(server, "/auth/signup", apitest.JSON{"email": email, "password": longest, "companyName": "Northgate"}).
		RequireStatus(http.StatusCreated)

	signIn(server, email, longest+"y").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestDeactivatedMemberCanNeitherSignInNorRefresh(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	session := apitest.Decode[api.AuthSession](joinCompany(server, email, createInvite(admin, api.RoleEmployee).Code))

	admin.Patch("/members/"+session.Member.ID.String(), apitest.JSON{"active": false}).RequireStatus(http.StatusOK)

	signIn(server, email, password).RequireError(http.StatusForbidden, "member_deactivated")
	refreshSession(server, session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := signUpCompany(server)
	server.AdvanceTime(time.Hour)
	getMe(server, first).RequireStatus(http.StatusUnauthorized)

	second := apitest.Decode[api.AuthSession](refreshSession(server, first))

	getMe(server, second).RequireStatus(http.StatusOK)
	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
}

func TestRefreshTokenIsStoredAsItsHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := signUpCompany(server)

	assert.Equal(t, 1, server.CountRows("refresh_tokens WHERE token_hash = sha256(convert_to(?, 'UTF8'))", session.RefreshToken))
}

func TestRefreshCanBeRetriedDaysAfterItsResponseWasLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := signUpCompany(server)
	refreshSession(server, first).RequireStatus(http.StatusOK)
	server.AdvanceTime(3 * 24 * time.Hour)

	retried := apitest.Decode[api.AuthSession](refreshSession(server, first))

	refreshSession(server, retried).RequireStatus(http.StatusOK)
}

func TestDelayedDuplicateRefreshLeavesReceivedTokenValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := signUpCompany(server)
	received := apitest.Decode[api.AuthSession](refreshSession(server, first))

	refreshSession(server, first).RequireStatus(http.StatusOK)

	refreshSession(server, received).RequireStatus(http.StatusOK)
}

func TestReusedRefreshTokenRevokesItsAuthSessionOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := signUpCompany(server)
	otherDevice := apitest.Decode[api.AuthSession](signIn(server, email, password))
	second := apitest.Decode[api.AuthSession](refreshSession(server, first))
	third := apitest.Decode[api.AuthSession](refreshSession(server, second))

	refreshSession(server, first).RequireError(http.StatusUnauthorized, "unauthenticated")

	getMe(server, third).RequireStatus(http.StatusUnauthorized)
	refreshSession(server, third).RequireStatus(http.StatusUnauthorized)
	getMe(server, otherDevice).RequireStatus(http.StatusOK)
}

func TestUsingBothSuccessorsOfOneTokenRevokesTheAuthSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := signUpCompany(server)
	original := apitest.Decode[api.AuthSession](refreshSession(server, first))
	duplicate := apitest.Decode[api.AuthSession](refreshSession(server, first))
	latest := apitest.Decode[api.AuthSession](refreshSession(server, duplicate))

	refreshSession(server, original).RequireStatus(http.StatusUnauthorized)

	getMe(server, latest).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshTokenExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := signUpCompany(server)

	server.AdvanceTime(90 * 24 * time.Hour)

	refreshSession(server, session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutInvalidatesBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := signUpCompany(server)

	postAnonymously(server, "/auth/logout", apitest.JSON{"refreshToken": session.RefreshToken}).RequireStatus(http.StatusNoContent)

	getMe(server, session).RequireStatus(http.StatusUnauthorized)
	refreshSession(server, session).RequireStatus(http.StatusUnauthorized)
}

func TestSignOutWithUnknownTokenSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postAnonymously(server, "/auth/logout", apitest.JSON{"refreshToken": "unknown"}).RequireStatus(http.StatusNoContent)
}

func TestCleanupDeletesOnlyExpiredCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := signUpCompany(server)
	signIn(server, email, "wrong password").RequireStatus(http.StatusUnauthorized)
	postAnonymously(server, "/auth/forgot-password", apitest.JSON{"email": email}).RequireStatus(http.StatusAccepted)
	server.AdvanceTime(60 * 24 * time.Hour)
	second := apitest.Decode[api.AuthSession](refreshSession(server, first))
	server.AdvanceTime(60 * 24 * time.Hour)

	server.RunJob(auth.CleanupJobName)

	assert.Equal(t, 1, server.CountRows("refresh_tokens"))
	assert.Zero(t, server.CountRows("password_resets"))
	assert.Zero(t, server.CountRows("rate_limit_counters"))
	refreshSession(server, second).RequireStatus(http.StatusOK)
}
