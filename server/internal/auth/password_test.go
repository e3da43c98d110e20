package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func changePassword(server *apitest.Server, session api.AuthSession, currentPassword string) *apitest.Response {
	return server.NewClient(session.AccessToken).Post("/me/password", apitest.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	changePassword(server, signUpCompany(server), password).RequireStatus(http.StatusNoContent)

	signIn(server, email, password).RequireStatus(http.StatusUnauthorized)
	signIn(server, email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordSignsOutOnlyOtherDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	thisDevice := signUpCompany(server)
	otherDevice := apitest.Decode[api.AuthSession](signIn(server, email, password))

	changePassword(server, thisDevice, password).RequireStatus(http.StatusNoContent)

	getMe(server, thisDevice).RequireStatus(http.StatusOK)
	getMe(server, otherDevice).RequireStatus(http.StatusUnauthorized)
}

func TestChangePasswordNeedsCurrentPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	refusal := changePassword(server, signUpCompany(server), "wrong password").RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Contains(t, *refusal.Fields, "currentPassword")
	signIn(server, email, password).RequireStatus(http.StatusOK)
}

func TestTenWrongCurrentPasswordsBlockTheChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := signUpCompany(server)

	for range maxFailuresPerClient {
		changePassword(server, session, "wrong password").RequireStatus(http.StatusUnprocessableEntity)
	}

	changePassword(server, session, password).RequireError(http.StatusTooManyRequests, "rate_limited")
}
