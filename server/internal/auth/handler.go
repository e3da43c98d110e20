// Package auth signs members up, in and out, and manages their passwords.
package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesstoken"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/jobs"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/ratelimit"
)

// Handler implements the auth operations.
type Handler struct {
	store     *database.Store
	clock     access.Clock
	cipher    *encryption.Cipher
	authority *accesstoken.Authority
	outbox    *mail.Outbox
	limiter   *ratelimit.Limiter
}

// NewHandler returns a Handler and registers its job.
func NewHandler(dependencies feature.Dependencies) *Handler {
	handler := &Handler{
		store:     dependencies.Store,
		clock:     dependencies.Clock,
		cipher:    dependencies.Cipher,
		authority: dependencies.Authority,
		outbox:    dependencies.Outbox,
		limiter:   ratelimit.NewLimiter(dependencies.Store, dependencies.Clock),
	}
	dependencies.Jobs.Register(jobs.Job{Name: CleanupJobName, Interval: time.Hour, Run: handler.deleteExpired})
	return handler
}

// withActor scopes the context of a public operation to a company, and attributes its changes to
// memberID, or to nobody for uuid.Nil. The actor has no role and no company settings.
func (h *Handler) withActor(ctx context.Context, companyID, memberID uuid.UUID) context.Context {
	return access.WithActor(ctx, access.Actor{Company: access.Company{ID: companyID}, MemberID: memberID, Now: h.clock.Now(ctx)})
}
