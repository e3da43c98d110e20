// Package correction lets managers confirm and repair timesheets, and members ask for a repair.
package correction

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/notification"
	"shiftyard/server/internal/optional"
)

// Entity names a correction in the audit log and in live updates.
const Entity = "correction"

// Correction records one decision on a timesheet, with the times before and after it.
type Correction struct {
	database.Key
	MemberID          uuid.UUID
	Kind              api.CorrectionKind
	Date              civil.Date
	WorkSessionID     uuid.UUID
	ScanID            *uuid.UUID
	OriginalStartedAt *time.Time
	OriginalEndedAt   *time.Time
	StartedAt         *time.Time
	EndedAt           *time.Time
	Reason            *string
	CreatedBy         uuid.UUID
	CreatedAt         time.Time
}

// GetCreatedBy returns the manager who made the correction, for edit.FindReplay.
func (c Correction) GetCreatedBy() *uuid.UUID { return &c.CreatedBy }

func (c Correction) toAPI() api.Correction {
	return api.Correction{
		ID:                c.ID,
		Kind:              c.Kind,
		MemberID:          c.MemberID,
		Date:              c.Date,
		WorkSessionID:     c.WorkSessionID,
		ScanID:            c.ScanID,
		OriginalStartedAt: c.OriginalStartedAt,
		OriginalEndedAt:   c.OriginalEndedAt,
		StartedAt:         c.StartedAt,
		EndedAt:           c.EndedAt,
		Reason:            c.Reason,
		CreatedBy:         c.CreatedBy,
		CreatedAt:         c.CreatedAt,
	}
}

func createCorrection(tx *gorm.DB, body api.CorrectionCreate) (Correction, error) {
	actor := access.FromTx(tx)
	if err := refuseOwnTimesheet(actor, body.MemberID); err != nil {
		return Correction{}, err
	}
	reason := trimOrNil(body.Reason)
	if reason == nil && body.Kind != api.CorrectionKindConfirm {
		return Correction{}, apperror.NewInvalidField("reason", "Say why you’re changing this.")
	}
	if err := attendance.LockTimesheet(tx, body.MemberID); err != nil {
		return Correction{}, err
	}
	if replay, err := edit.FindReplay[Correction](tx, body.ID); err != nil || replay != nil {
		return optional.GetOrDefault(replay, Correction{}), err
	}
	correction, err := applyCorrection(tx, body)
	if err != nil {
		return Correction{}, err
	}
	correction.Key, correction.Kind, correction.MemberID = database.NewKey(body.ID), body.Kind, body.MemberID
	correction.Reason, correction.CreatedBy, correction.CreatedAt = reason, actor.MemberID, actor.Now
	if err := tx.Create(&correction).Error; err != nil {
		return Correction{}, fmt.Errorf("store correction %s: %w", correction.ID, err)
	}
	if err := audit.Record(tx, string(body.Kind), Entity, correction.ID); err != nil {
		return Correction{}, err
	}
	if body.RequestID != nil {
		if err := resolveRequest(tx, *body.RequestID, body.MemberID); err != nil {
			return Correction{}, err
		}
	}
	return correction, notifyOfCorrection(tx, correction)
}

// refuseOwnTimesheet refuses a manager's decision on their own hours. An admin has no one above.
func refuseOwnTimesheet(actor access.Actor, memberID uuid.UUID) error {
	if memberID == actor.MemberID && !actor.IsAdmin() {
		return apperror.NewForbidden("Another manager has to correct your timesheet.")
	}
	return nil
}

func notifyOfCorrection(tx *gorm.DB, correction Correction) error {
	if correction.MemberID == correction.CreatedBy || correction.Kind == api.CorrectionKindConfirm {
		return nil
	}
	return notification.NotifyMembers(tx, []uuid.UUID{correction.MemberID}, notification.Content{
		Kind:            "timesheet_corrected",
		Module:          new(api.ModuleAttendance),
		Title:           "Your timesheet was corrected",
		Body:            "{member} changed your time on " + correction.Date.Label() + ".",
		SubjectMemberID: &correction.CreatedBy,
		Entity:          attendance.Entity,
		EntityID:        correction.WorkSessionID,
	})
}

// trimOrNil returns text without surrounding white space, or nil if it is absent or blank.
func trimOrNil(text *string) *string {
	if trimmed := optional.TrimText(text); trimmed != nil && *trimmed != "" {
		return trimmed
	}
	return nil
}
