// Package live tells a company's open apps what changed, over WebSockets and across replicas.
package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"shiftyard/server/internal/accesstoken"
)

const (
	// Changes within flushInterval become one message per company.
	flushInterval  = 50 * time.Millisecond
	publishTimeout = time.Second
	publishBacklog = 1024
)

// message is what a client receives. It never carries record data.
type message struct {
	Type     string   `json:"type"`
	Entities []string `json:"entities,omitempty"`
	Title    string   `json:"title,omitempty"`
	Body     string   `json:"body,omitempty"`
}

// envelope addresses a message to a company, or to MemberIDs within it.
type envelope struct {
	ReplicaID uuid.UUID
	CompanyID uuid.UUID
	MemberIDs []uuid.UUID
	Message   message
}

// Hub holds this replica's connections. Its own clients are served without Redis.
type Hub struct {
	authority   *accesstoken.Authority
	redisClient redis.UniversalClient
	channel     string
	logger      *slog.Logger
	replicaID   uuid.UUID
	outgoing    chan envelope

	mutex            sync.Mutex
	clientsByCompany map[uuid.UUID]map[*client]struct{}
	pendingEntities  map[uuid.UUID][]string
}

// NewHub returns a Hub that reaches other replicas through the Redis channel named channel.
func NewHub(authority *accesstoken.Authority, redisClient redis.UniversalClient, channel string, logger *slog.Logger) *Hub {
	return &Hub{
		authority:        authority,
		redisClient:      redisClient,
		channel:          channel,
		logger:           logger,
		replicaID:        uuid.New(),
		outgoing:         make(chan envelope, publishBacklog),
		clientsByCompany: map[uuid.UUID]map[*client]struct{}{},
		pendingEntities:  map[uuid.UUID][]string{},
	}
}

// AnnounceChanges is the hub's database.ChangeListener.
func (h *Hub) AnnounceChanges(companyID uuid.UUID, entities []string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	pending, isScheduled := h.pendingEntities[companyID]
	if !isScheduled {
		time.AfterFunc(flushInterval, func() { h.flushChanges(companyID) })
	}
	for _, entity := range entities {
		if !slices.Contains(pending, entity) {
			pending = append(pending, entity)
		}
	}
	h.pendingEntities[companyID] = pending
}

// Push sends an alert to the open apps of memberIDs.
func (h *Hub) Push(companyID uuid.UUID, memberIDs []uuid.UUID, title, body string) {
	if len(memberIDs) > 0 {
		h.broadcast(envelope{CompanyID: companyID, MemberIDs: memberIDs, Message: message{Type: "push", Title: title, Body: body}})
	}
}

// Run exchanges messages with the other replicas until ctx ends, and then closes every connection.
func (h *Hub) Run(ctx context.Context) {
	defer h.disconnectAll()
	subscription := h.redisClient.Subscribe(ctx, h.channel)
	defer subscription.Close()
	go h.publishOutgoing(ctx)
	incoming := subscription.Channel()
	for {
		select {
		case <-ctx.Done():
			return
		case published := <-incoming:
			var received envelope
			if json.Unmarshal([]byte(published.Payload), &received) == nil && received.ReplicaID != h.replicaID {
				h.deliver(received)
			}
		}
	}
}

func (h *Hub) flushChanges(companyID uuid.UUID) {
	h.mutex.Lock()
	entities := h.pendingEntities[companyID]
	delete(h.pendingEntities, companyID)
	h.mutex.Unlock()
	h.broadcast(envelope{CompanyID: companyID, Message: message{Type: "changed", Entities: entities}})
}

func (h *Hub) broadcast(addressed envelope) {
	addressed.ReplicaID = h.replicaID
	h.deliver(addressed)
	select {
	case h.outgoing <- addressed:
	default: // Redis is slow or down. The other replicas' clients get the change by polling.
	}
}

func (h *Hub) publishOutgoing(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case addressed := <-h.outgoing:
			publishContext, cancel := context.WithTimeout(ctx, publishTimeout)
			err := h.redisClient.Publish(publishContext, h.channel, encodeJSON(addressed)).Err()
			cancel()
			if err != nil && ctx.Err() == nil {
				h.logger.Warn("publish live update failed", "error", err)
			}
		}
	}
}

func (h *Hub) deliver(addressed envelope) {
	payload := encodeJSON(addressed.Message)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.clientsByCompany[addressed.CompanyID] {
		if addressed.MemberIDs == nil || slices.Contains(addressed.MemberIDs, recipient.memberID) {
			recipient.enqueue(payload)
		}
	}
}

func (h *Hub) addClient(companyID uuid.UUID, added *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.clientsByCompany[companyID] == nil {
		h.clientsByCompany[companyID] = map[*client]struct{}{}
	}
	h.clientsByCompany[companyID][added] = struct{}{}
}

func (h *Hub) removeClient(companyID uuid.UUID, removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clientsByCompany[companyID], removed)
	if len(h.clientsByCompany[companyID]) == 0 {
		delete(h.clientsByCompany, companyID)
	}
}

func (h *Hub) disconnectAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, clients := range h.clientsByCompany {
		for connected := range clients {
			connected.disconnect()
		}
	}
}

func encodeJSON[Value envelope | message](value Value) []byte {
	encoded, _ := json.Marshal(value) // Both types hold only strings and UUIDs, which always encode.
	return encoded
}
