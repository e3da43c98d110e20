package httpserver_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/accesstoken"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/httpserver"
)

func TestOperationWithoutARuleIsRefusedAtStartUp(t *testing.T) {
	_, err := httpserver.ParseRule(map[string]any{"x-roles": []string{"admin"}})

	assert.ErrorContains(t, err, "x-module")
}

func TestExpiredAccessTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.NewClient(server.NewCompany().Admin.GetAccessToken())

	server.AdvanceTime(accesstoken.Lifetime + time.Second)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	refusal := company.Admin.Get("/members?limit=201").RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, &map[string]string{"limit": "Enter 200 or less."}, refusal.Fields)
}

func TestHealthReportsTheServerClock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	health := apitest.Decode[api.Health](server.NewClient("").Get("/healthz"))

	assert.Equal(t, server.Now(), health.ServerTime)
}
