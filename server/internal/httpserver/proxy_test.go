package httpserver_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/httpserver"
)

func TestBehindAProxyOnlyItsHTTPSRequestsAreAccepted(t *testing.T) {
	t.Parallel()
	requireHTTPS, err := httpserver.RequireForwardedHTTPS([]string{"127.0.0.1"})
	require.NoError(t, err)
	server := apitest.NewServer(t, func(options *application.Options) { options.Middleware = append(options.Middleware, requireHTTPS) })
	token := server.NewCompany().Admin.GetAccessToken()
	cases := []struct {
		peer, protocol string
		expectedStatus int
	}{
		{"127.0.0.1:1", "https", http.StatusOK},
		{"127.0.0.1:1", "http", http.StatusForbidden},
		{"127.0.0.2:1", "https", http.StatusForbidden},
	}
	for _, testCase := range cases {
		request := httptest.NewRequest(http.MethodGet, "/me", nil)
		request.RemoteAddr = testCase.peer
		request.Header.Set("X-Forwarded-Proto", testCase.protocol)
		request.Header.Set("Authorization", "Bearer "+token)
		recorder := httptest.NewRecorder()

		server.Handler.ServeHTTP(recorder, request)

		assert.Equal(t, testCase.expectedStatus, recorder.Code, "%+v", testCase)
	}
}
