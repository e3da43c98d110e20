package push_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/mail"
)

const readTimeout = 20 * time.Second

func registerToken(client *apitest.Client, token string) {
	client.Post("/push-tokens", apitest.JSON{"token": token}).RequireStatus(http.StatusNoContent)
}

func TestDeviceKeepsOnlyItsLatestTokenEncrypted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.NewCompany()

	registerToken(company.Employee, "first-token")
	registerToken(company.Employee, "second-token")

	var rows []struct{ EncryptedToken []byte }
	require.NoError(t, server.Store.Read(database.AcrossCompanies(t.Context())).Raw("SELECT * FROM push_tokens").Scan(&rows).Error)
	require.Len(t, rows, 1)
	assert.NotContains(t, string(rows[0].EncryptedToken), "token")
	token, err := server.Cipher.Decrypt(rows[0].EncryptedToken)
	require.NoError(t, err)
	assert.Equal(t, "second-token", token)
}

func TestRevokingAnAuthSessionDeletesItsToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.NewCompany()
	registerToken(company.Employee, "token")

	server.Exec("UPDATE auth_sessions SET revoked_at = now() WHERE member_id = ?", company.Employee.MemberID)

	assert.Zero(t, server.CountRows("push_tokens"))
}

func TestAlertIsMailedToItsMembersOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.NewCompany()

	require.NoError(t, server.PushGateway.Send(company.NewContext(), []uuid.UUID{company.Manager.MemberID}, "Low stock", "4 bags left."))
	server.RunJob(mail.JobName)

	expected := mail.Message{
		To: company.Manager.MemberID.String() + "@example.com", Subject: "Low stock", Body: "4 bags left.\n\nOpen Shiftyard for the details.",
	}
	assert.Equal(t, []mail.Message{expected}, server.Mailbox.ListMessages())
}

func TestAlertReachesAnOpenAppWithoutSMTP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *application.Options) { options.MailSender = nil })
	company := server.NewCompany()
	listener := httptest.NewServer(server.Handler)
	defer listener.Close()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(listener.URL, "http")+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	defer connection.Close()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	require.NoError(t, connection.WriteJSON(apitest.JSON{"accessToken": company.Manager.GetAccessToken()}))
	_, _, err = connection.ReadMessage()
	require.NoError(t, err, "ready message")

	require.NoError(t, server.PushGateway.Send(company.NewContext(), []uuid.UUID{company.Manager.MemberID}, "Low stock", "4 bags left."))

	_, payload, err := connection.ReadMessage()
	require.NoError(t, err)
	assert.JSONEq(t, `{"type":"push","title":"Low stock","body":"4 bags left."}`, string(payload))
}
