package live

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
)

const (
	// CloseUnauthenticated tells the app to refresh its access token and reconnect.
	CloseUnauthenticated = 4401

	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	readTimeout           = 2 * pingInterval
	maxMessageSize        = 2048
	sendBacklog           = 32
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferPool: &sync.Pool{},
	// A connection is authenticated by its first message and never by a cookie, so any origin is safe.
	CheckOrigin: func(*http.Request) bool { return true },
}

type client struct {
	memberID   uuid.UUID
	payloads   chan []byte
	disconnect context.CancelFunc
}

// enqueue disconnects a client that has fallen behind; the app then reconnects and refreshes.
func (c *client) enqueue(payload []byte) {
	select {
	case c.payloads <- payload:
	default:
		c.disconnect()
	}
}

// ServeHTTP upgrades the request and serves the connection until it closes or its token expires.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has answered the request.
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageSize)

	actor, expiresAt, err := h.authenticate(request.Context(), connection)
	if err != nil {
		if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			sendClose(connection, CloseUnauthenticated)
		}
		return
	}
	ctx, disconnect := context.WithCancel(context.WithoutCancel(request.Context()))
	defer disconnect()
	connected := &client{memberID: actor.MemberID, payloads: make(chan []byte, sendBacklog), disconnect: disconnect}
	connected.enqueue(encodeJSON(message{Type: "ready"}))
	h.addClient(actor.Company.ID, connected)
	defer h.removeClient(actor.Company.ID, connected)

	go func() {
		defer disconnect()
		readUntilClosed(connection)
	}()
	writeUntilDone(ctx, connection, connected.payloads, expiresAt.Sub(actor.Now))
}

func (h *Hub) authenticate(ctx context.Context, connection *websocket.Conn) (access.Actor, time.Time, error) {
	var credentials struct {
		AccessToken string `json:"accessToken"`
	}
	err := errors.Join(connection.SetReadDeadline(time.Now().Add(authenticationTimeout)), connection.ReadJSON(&credentials))
	if err != nil {
		return access.Actor{}, time.Time{}, err
	}
	return h.authority.Authenticate(ctx, credentials.AccessToken)
}

// readUntilClosed processes pong and close frames, and discards everything else.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeUntilDone(ctx context.Context, connection *websocket.Conn, payloads <-chan []byte, tokenLifetime time.Duration) {
	pings := time.Tick(pingInterval)
	tokenExpiry := time.After(tokenLifetime)
	for {
		var err error
		select {
		case <-ctx.Done():
			sendClose(connection, websocket.CloseGoingAway)
			return
		case <-tokenExpiry:
			sendClose(connection, CloseUnauthenticated)
			return
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case payload := <-payloads:
			err = errors.Join(
				connection.SetWriteDeadline(time.Now().Add(writeTimeout)),
				connection.WriteMessage(websocket.TextMessage, payload),
			)
		}
		if err != nil {
			return
		}
	}
}

func sendClose(connection *websocket.Conn, code int) {
	// The connection is closed next whether or not the frame arrives.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
