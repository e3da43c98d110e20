package httpserver_test

import (
	"compress/gzip"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	const customerCount = 20
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	for range customerCount {
		admin.Post("/customers", map[string]any{"name": strings.Repeat("a", 100)})
	}
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/customers", nil)
	request.Header.Set("Authorization", "Bearer "+admin.GetAccessToken())
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	server.Handler.ServeHTTP(recorder, request)

	reader, err := gzip.NewReader(recorder.Body)
	require.NoError(t, err)
	var customers api.CustomerList
	require.NoError(t, json.NewDecoder(reader).Decode(&customers))
	assert.Len(t, customers.Items, customerCount)
}
