package gamification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
)

// SyncTaskAward replaces the award of the task taskID after its status or assignee changed. The
// task has an award if both assigneeID and completedAt are set. The caller must have locked it.
func SyncTaskAward(tx *gorm.DB, taskID uuid.UUID, assigneeID *uuid.UUID, completedAt *time.Time) error {
	if err := RevokeTaskAward(tx, taskID); err != nil {
		return err
	}
	if assigneeID == nil || completedAt == nil {
		return nil
	}
	return createEvent(tx, PointEvent{MemberID: *assigneeID, Reason: api.PointReasonTaskDone, At: *completedAt, TaskID: &taskID})
}

// RevokeTaskAward deletes the award of the task taskID, if it has one.
func RevokeTaskAward(tx *gorm.DB, taskID uuid.UUID) error {
	return deleteEvents(tx, "task_id = ?", taskID)
}
