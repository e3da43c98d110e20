package standin

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"shiftyard/server/internal/push"
)

// PushMessage is one recorded call of push.Gateway.Send.
type PushMessage struct {
	MemberIDs []uuid.UUID `json:"memberIds"`
	Title     string      `json:"title"`
	Body      string      `json:"body"`
}

// PushRecorder records the messages of the gateways that it creates.
type PushRecorder struct {
	mutex    sync.Mutex
	messages []PushMessage
	failure  error
}

// NewGateway returns a gateway that records each message and passes it on to the production
// gateway, so that an open app still shows the alert.
func (r *PushRecorder) NewGateway(channels push.Channels) push.Gateway {
	return recordingGateway{Gateway: push.NewGateway(channels), recorder: r}
}

// SetFailure makes Send return failure; nil restores it.
func (r *PushRecorder) SetFailure(failure error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = failure
}

// ListMessages returns the messages sent so far.
func (r *PushRecorder) ListMessages() []PushMessage {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

func (r *PushRecorder) recordMessage(message PushMessage) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.failure == nil {
		r.messages = append(r.messages, message)
	}
	return r.failure
}

type recordingGateway struct {
	push.Gateway
	recorder *PushRecorder
}

func (g recordingGateway) Send(ctx context.Context, memberIDs []uuid.UUID, title, body string) error {
	if err := g.recorder.recordMessage(PushMessage{MemberIDs: memberIDs, Title: title, Body: body}); err != nil {
		return err
	}
	return g.Gateway.Send(ctx, memberIDs, title, body)
}
