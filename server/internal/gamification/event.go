// Package gamification awards points and badges.
//
// Awards are derived from tasks and work sessions, also while the module is off. A database
// trigger keeps members.points equal to the sum of the member's point events.
package gamification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

// Entity names a point event in live updates.
const Entity = "point_event"

// PointEvent is one award to one member.
type PointEvent struct {
	database.Key
	MemberID uuid.UUID
	Reason   api.PointReason
	Points   int
	At       time.Time
	// TaskID is set for task_done.
	TaskID *uuid.UUID
	// ShiftDate and StreakDayCount are set for on_time and streak. StreakDayCount includes ShiftDate.
	ShiftDate      *civil.Date
	StreakDayCount int
	// TaskTitle is not a column: only GET /point-events reads it.
	TaskTitle *string `gorm:"->"`
}

func (e PointEvent) toAPI() api.PointEvent {
	return api.PointEvent{ID: e.ID, MemberID: e.MemberID, Reason: e.Reason, Points: e.Points, At: e.At, TaskTitle: e.TaskTitle}
}

// createEvent stores event with the points that its reason was worth at event.At.
func createEvent(tx *gorm.DB, event PointEvent) error {
	rules, err := loadRules(tx, event.At)
	if err != nil {
		return err
	}
	event.Key = database.NewKey(nil)
	event.Points = rules.getPoints(event.Reason)
	if err := tx.Create(&event).Error; err != nil {
		return fmt.Errorf("award %s to member %s: %w", event.Reason, event.MemberID, err)
	}
	database.AnnounceChange(tx, Entity)
	return nil
}

// deleteEvents deletes the events that match condition, a constant SQL fragment with one parameter.
func deleteEvents(tx *gorm.DB, condition string, value any) error {
	result := tx.Where(condition, value).Delete(&PointEvent{})
	if result.Error != nil {
		return fmt.Errorf("delete point events where %s with %v: %w", condition, value, result.Error)
	}
	if result.RowsAffected > 0 {
		database.AnnounceChange(tx, Entity)
	}
	return nil
}
