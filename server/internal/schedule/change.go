package schedule

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// attendanceHorizon is how far ahead a shift can affect an existing work session: a night shift
// that starts up to an hour after the next 23:59 moves the auto-close of an open one.
const attendanceHorizon = 27 * time.Hour

// recordChange audits a write under the ID of the first of assignments, and updates what derives
// from them. For an update, assignments holds the old and the new state.
func recordChange(tx *gorm.DB, action string, assignments []Assignment) error {
	if err := touchOverlapping(tx, assignments); err != nil {
		return err
	}
	if err := rederiveAttendance(tx, assignments); err != nil {
		return err
	}
	if slices.ContainsFunc(assignments, func(assignment Assignment) bool { return assignment.ProjectID != nil }) {
		database.AnnounceChange(tx, "project")
	}
	return audit.Record(tx, action, Entity, assignments[0].ID)
}

// touchOverlapping makes ?since= list the other assignments whose conflicts have changed.
func touchOverlapping(tx *gorm.DB, assignments []Assignment) error {
	overlapping, err := listOverlapping(tx, assignments)
	if err != nil {
		return err
	}
	isWritten := make(map[uuid.UUID]bool, len(assignments))
	for index := range assignments {
		isWritten[assignments[index].ID] = true
	}
	otherIDs := slices.DeleteFunc(listing.MapRows(overlapping, Assignment.GetID), func(id uuid.UUID) bool { return isWritten[id] })
	for batch := range slices.Chunk(otherIDs, batchSize) {
		if err := tx.Model(&Assignment{}).Where("id IN ?", batch).Update("changed_at", gorm.Expr("clock_timestamp()")).Error; err != nil {
			return fmt.Errorf("touch overlapping assignments: %w", err)
		}
	}
	return nil
}

// rederiveAttendance updates each member's work sessions from the earliest start of their assignments.
func rederiveAttendance(tx *gorm.DB, assignments []Assignment) error {
	horizon := access.FromTx(tx).Now.Add(attendanceHorizon)
	earliestStarts := map[uuid.UUID]time.Time{}
	for index := range assignments {
		memberID, start := assignments[index].MemberID, assignments[index].StartsAt
		if memberID == nil || start.After(horizon) {
			continue
		}
		if earliest, isSet := earliestStarts[*memberID]; !isSet || start.Before(earliest) {
			earliestStarts[*memberID] = start
		}
	}
	for memberID, start := range earliestStarts {
		if err := attendance.Rederive(tx, memberID, start); err != nil {
			return fmt.Errorf("rederive attendance of member %s: %w", memberID, err)
		}
	}
	return nil
}
