// Package access describes on whose behalf code runs: a member's request, or a job.
package access

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
)

// Company holds the settings that rules depend on.
type Company struct {
	ID               uuid.UUID
	Modules          []api.Module
	Location         *time.Location
	Currency         string
	LeaveDaysPerYear int
}

// Actor is the caller of one request or job run. It is read from the database each time.
type Actor struct {
	Company Company
	// MemberID, Role and AuthSessionID are zero for a job.
	MemberID      uuid.UUID
	Role          api.Role
	AuthSessionID uuid.UUID
	// Now is the clock, read once for the whole request or job run.
	Now time.Time
}

// HasModule reports whether the company has module switched on.
func (a Actor) HasModule(module api.Module) bool { return slices.Contains(a.Company.Modules, module) }

// IsAdmin reports whether the actor is an admin.
func (a Actor) IsAdmin() bool { return a.Role == api.RoleAdmin }

// CanManage reports whether the actor is a manager or an admin.
func (a Actor) CanManage() bool { return a.Role == api.RoleManager || a.IsAdmin() }

// Today returns the current date in the company's time zone.
func (a Actor) Today() civil.Date { return civil.DateOf(a.Now, a.Company.Location) }

// OptionalMemberID returns MemberID, or nil for a job.
func (a Actor) OptionalMemberID() *uuid.UUID {
	if a.MemberID == uuid.Nil {
		return nil
	}
	return &a.MemberID
}

type actorKey struct{}

// WithActor returns a context whose database statements are scoped to the company of actor.
func WithActor(ctx context.Context, actor Actor) context.Context {
	return context.WithValue(ctx, actorKey{}, &actor)
}

// FromContext returns the actor of ctx. Without one it returns the zero Actor, which has no
// role, no modules and no company, so that every check and scoped statement fails.
func FromContext(ctx context.Context) Actor {
	if actor, ok := ctx.Value(actorKey{}).(*Actor); ok {
		return *actor
	}
	return Actor{}
}

// FromTx returns the actor of the context that tx runs in.
func FromTx(tx *gorm.DB) Actor { return FromContext(tx.Statement.Context) }
