// Package schedule assigns people and assets to time slots, and assembles the calendar.
package schedule

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

// Entity names an assignment in the audit log, in notifications and in live updates.
const Entity = "assignment"

// maxDuration equals the CHECK constraint of the assignments table.
const maxDuration = 31 * 24 * time.Hour

// Assignment books exactly one of MemberID and AssetID from StartsAt up to EndsAt.
type Assignment struct {
	edit.Record
	ProjectID *uuid.UUID
	MemberID  *uuid.UUID
	AssetID   *uuid.UUID
	SeriesID  *uuid.UUID
	StartsAt  time.Time
	EndsAt    time.Time
}

// resource identifies a member or an asset. The other ID is uuid.Nil.
type resource struct{ memberID, assetID uuid.UUID }

// interval is a half-open time range.
type interval struct{ start, end time.Time }

// newInterval returns the interval at the precision that PostgreSQL stores.
func newInterval(start, end time.Time) interval {
	return interval{start.UTC().Truncate(time.Microsecond), end.UTC().Truncate(time.Microsecond)}
}

func (i interval) overlaps(other interval) bool {
	return i.start.Before(other.end) && other.start.Before(i.end)
}

func (i interval) contains(other interval) bool {
	return !other.start.Before(i.start) && !other.end.After(i.end)
}

func (i interval) validate() error {
	if !i.end.After(i.start) {
		return apperror.NewInvalidField("end", "The end must be after the start.")
	}
	if i.end.Sub(i.start) > maxDuration {
		return apperror.NewInvalidField("end", "One assignment can last 31 days at most.")
	}
	return nil
}

func (a *Assignment) getInterval() interval { return interval{a.StartsAt, a.EndsAt} }

func (a *Assignment) getResource() resource {
	return resource{optional.GetOrDefault(a.MemberID, uuid.Nil), optional.GetOrDefault(a.AssetID, uuid.Nil)}
}

func (a *Assignment) validate() error {
	if (a.MemberID == nil) == (a.AssetID == nil) {
		return apperror.NewInvalidField("memberId", "Choose either a person or an asset.")
	}
	return a.getInterval().validate()
}

// getVisibleProjectID returns ProjectID, or nil while the projects module is off.
func (a *Assignment) getVisibleProjectID(actor access.Actor) *uuid.UUID {
	if !actor.HasModule(api.ModuleProjects) {
		return nil
	}
	return a.ProjectID
}

func (a *Assignment) toAPI(actor access.Actor, conflicts []api.AssignmentConflict) api.Assignment {
	return api.Assignment{
		ID:         a.ID,
		ProjectID:  optional.ToNullable(a.getVisibleProjectID(actor)),
		MemberID:   optional.ToNullable(a.MemberID),
		AssetID:    optional.ToNullable(a.AssetID),
		IsRepeated: a.SeriesID != nil,
		Start:      a.StartsAt,
		End:        a.EndsAt,
		Conflicts:  append([]api.AssignmentConflict{}, conflicts...),
		UpdatedAt:  a.UpdatedAt,
	}
}

// requireModule refuses a reference to a record of module while module is off. A nil referenceID
// is no reference.
func requireModule(actor access.Actor, module api.Module, referenceID *uuid.UUID) error {
	if referenceID == nil || actor.HasModule(module) {
		return nil
	}
	return apperror.New(http.StatusForbidden, "module_disabled", "Your company has switched "+string(module)+" off.")
}
