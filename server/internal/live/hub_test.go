package live_test

import (
	"context"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/live"
)

const readTimeout = 20 * time.Second

func dial(t *testing.T, server *apitest.Server, accessToken string) *websocket.Conn {
	t.Helper()
	listener := httptest.NewServer(server.Handler)
	t.Cleanup(listener.Close)
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(listener.URL, "http")+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(apitest.JSON{"accessToken": accessToken}))
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	return connection
}

func connect(t *testing.T, server *apitest.Server, client *apitest.Client) *websocket.Conn {
	t.Helper()
	connection := dial(t, server, client.GetAccessToken())
	require.JSONEq(t, `{"type":"ready"}`, readMessage(t, connection))
	return connection
}

func readMessage(t *testing.T, connection *websocket.Conn) string {
	t.Helper()
	_, payload, err := connection.ReadMessage()
	require.NoError(t, err)
	return string(payload)
}

func recordChange(company *apitest.Company, entity string, result error) error {
	return company.Server.Store.Write(company.NewContext(), func(tx *gorm.DB) error {
		if err := audit.Record(tx, audit.ActionCreate, entity, uuid.New()); err != nil {
			return err
		}
		return result
	})
}

func TestOnlyCommittedChangesOfTheOwnCompanyArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.NewCompany()
	connection := connect(t, server, company.Employee)

	require.NoError(t, recordChange(server.NewCompany(), "foreign", nil))
	require.Error(t, recordChange(company, "rolled_back", assert.AnError))
	require.NoError(t, recordChange(company, "task", nil))

	assert.JSONEq(t, `{"type":"changed","entities":["task"]}`, readMessage(t, connection))
}

func TestPushReachesOnlyItsMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.NewCompany()
	connection := connect(t, server, company.Employee)

	server.Hub.Push(company.ID, []uuid.UUID{company.Manager.MemberID}, "For the manager", "Text")
	server.Hub.Push(company.ID, []uuid.UUID{company.Employee.MemberID}, "For the employee", "Text")

	assert.JSONEq(t, `{"type":"push","title":"For the employee","body":"Text"}`, readMessage(t, connection))
}

func TestChangeReachesAClientOfAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replica := server.NewReplica()
	company := server.NewCompany()
	go server.Hub.Run(t.Context())
	go replica.Hub.Run(t.Context())
	connection := connect(t, replica, company.Employee)

	// The replica subscribes in the background, so the change is repeated until it arrives.
	ctx, stopRepeating := context.WithCancel(t.Context())
	defer stopRepeating()
	go func() {
		for ticks := time.Tick(100 * time.Millisecond); ctx.Err() == nil; <-ticks {
			server.Hub.AnnounceChanges(company.ID, []string{"task"})
		}
	}()

	assert.JSONEq(t, `{"type":"changed","entities":["task"]}`, readMessage(t, connection))
}

func TestInvalidTokenClosesTheConnection(t *testing.T) {
	t.Parallel()
	_, _, err := dial(t, apitest.NewServer(t), "invalid").ReadMessage()

	assert.True(t, websocket.IsCloseError(err, live.CloseUnauthenticated), "error: %v", err)
}
