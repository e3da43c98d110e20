package attendance

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/notification"
)

// AutoCloseJob names the job that closes the work sessions whose clock-out is overdue.
const AutoCloseJob = "attendance:auto_close"

const actionAutoClose = "auto_close"

const overdueCondition = "ended_at IS NULL AND auto_close_at <= ?"

func (h *Handler) closeOverdueSessions(ctx context.Context) error {
	now := h.clock.Now(ctx)
	const companyQuery = "SELECT DISTINCT company_id FROM work_sessions WHERE " + overdueCondition
	return h.store.ForEachCompany(ctx, now, companyQuery, []any{now}, func(ctx context.Context) error {
		var memberIDs []uuid.UUID
		if err := h.store.Read(ctx).Model(&WorkSession{}).Where(overdueCondition, now).Pluck("member_id", &memberIDs).Error; err != nil {
			return fmt.Errorf("list overdue work sessions: %w", err)
		}
		var failures []error
		for _, memberID := range memberIDs {
			failures = append(failures, h.store.Write(ctx, func(tx *gorm.DB) error { return LockTimesheet(tx, memberID) }))
		}
		return errors.Join(failures...)
	})
}

// LockTimesheet locks the timesheet of memberID until tx ends, and applies an overdue auto-close.
func LockTimesheet(tx *gorm.DB, memberID uuid.UUID) error {
	if err := lockMember(tx, memberID); err != nil {
		return err
	}
	_, err := updateSessionsAndAwards(tx, memberID, access.FromTx(tx).Now)
	return err
}

// reportAutoClose audits the auto-close of session, and tells its member.
func reportAutoClose(tx *gorm.DB, session WorkSession) error {
	if err := audit.Record(tx, actionAutoClose, Entity, session.ID); err != nil {
		return err
	}
	location := access.FromTx(tx).Company.Location
	return notification.NotifyMembers(tx, []uuid.UUID{session.MemberID}, notification.Content{
		Kind:   "work_session_auto_closed",
		Module: new(api.ModuleAttendance),
		Title:  "You didn’t clock out",
		Body: fmt.Sprintf("Your time on %s was closed at %s. If that’s wrong, ask for a correction.",
			civil.DateOf(session.StartedAt, location).Label(), session.EndedAt.In(location).Format("15:04")),
		Entity:   Entity,
		EntityID: session.ID,
	})
}
