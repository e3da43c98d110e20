package auth_test

import (
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
)

const maxFailuresPerClient = 10

func exhaustSignInLimit(server *apitest.Server, address string) {
	for range maxFailuresPerClient {
		signIn(server, address, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

// signInFrom returns the status of an in-process sign-in whose sender has clientAddress.
func signInFrom(t *testing.T, server *apitest.Server, clientAddress, typedPassword string) int {
	t.Helper()
	body := fmt.Sprintf(`{"email": %q, "password": %q}`, email, typedPassword)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/auth/login", strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	request.RemoteAddr = net.JoinHostPort(clientAddress, "40000")
	recorder := httptest.NewRecorder()
	server.Handler.ServeHTTP(recorder, request)
	return recorder.Code
}

func TestTenFailedSignInsBlockTheRightPasswordForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	exhaustSignInLimit(server, email)

	signIn(server, email, password).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.AdvanceTime(15 * time.Minute)
	signIn(server, email, password).RequireStatus(http.StatusOK)
}

func TestFailedSignInsDoNotBlockColleagueAtTheSameAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	exhaustSignInLimit(server, "marcus@example.com")

	signIn(server, email, password).RequireStatus(http.StatusOK)
}

func TestFailedSignInsDoNotBlockTheAccountAtAnotherAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	exhaustSignInLimit(server, email)

	assert.Equal(t, http.StatusOK, signInFrom(t, server, "198.51.100.7", password))
}

func TestAddressesOfOneIPv6NetworkShareALimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	for index := range maxFailuresPerClient {
		require.Equal(t, http.StatusUnauthorized, signInFrom(t, server, fmt.Sprintf("2001:db8::%d", index), "wrong password"))
	}

	assert.Equal(t, http.StatusTooManyRequests, signInFrom(t, server, "2001:db8::ffff", password))
}

func TestFiftyFailedSignInsFromManyAddressesBlockTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	// A password of this length fails without the cost of bcrypt.
	overlongPassword := strings.Repeat("x", 73)

	for index := range 50 {
		require.Equal(t, http.StatusUnauthorized, signInFrom(t, server, fmt.Sprintf("198.51.100.%d", index), overlongPassword))
	}

	signIn(server, email, password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestReplicasShareTheSignInLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)

	exhaustSignInLimit(server, email)

	signIn(server.NewReplica(), email, password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignInLimitHoldsWithoutRedis(t *testing.T) {
	t.Parallel()
	missingSocketPath := filepath.Join(t.TempDir(), "redis.sock")
	server := apitest.NewServer(t, func(options *application.Options) { options.RedisURL = "unix://" + missingSocketPath })
	signUpCompany(server)

	exhaustSignInLimit(server, email)

	signIn(server, email, password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestWrongInviteCodesBlockOnePersonButNotTheirCrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := createInvite(server.NewCompany().Admin, api.RoleEmployee).Code

	for range maxFailuresPerClient {
		joinCompany(server, email, "AAAAAAAA").RequireStatus(http.StatusUnprocessableEntity)
	}

	joinCompany(server, email, code).RequireError(http.StatusTooManyRequests, "rate_limited")
	joinCompany(server, "marcus@example.com", code).RequireStatus(http.StatusCreated)
}

func TestWrongInviteCodesUnderChangingEmailsBlockTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for index := range 300 {
		joinCompany(server, fmt.Sprintf("person%d@example.com", index), "AAAAAAAA").RequireStatus(http.StatusUnprocessableEntity)
	}

	joinCompany(server, email, "AAAAAAAA").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestTenWrongResetCodesBlockTheRightOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	code := requestResetCode(t, server)

	for range maxFailuresPerClient {
		resetPassword(server, email, "AAAAAAAA").RequireStatus(http.StatusUnprocessableEntity)
	}

	resetPassword(server, email, code).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSixthResetMailWithinAnHourIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	for range 5 {
		requestPasswordReset(server, email).RequireStatus(http.StatusAccepted)
	}

	requestPasswordReset(server, email).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Equal(t, 5, server.CountRows("outgoing_mails"))
}

func TestPasswordResetLiftsTheSignInLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpCompany(server)
	exhaustSignInLimit(server, email)

	resetPassword(server, email, requestResetCode(t, server)).RequireStatus(http.StatusOK)

	signIn(server, email, newPassword).RequireStatus(http.StatusOK)
}
