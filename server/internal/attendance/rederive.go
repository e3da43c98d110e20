package attendance

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/gamification"
	"shiftyard/server/internal/member"
)

// shiftInfluence is how long before its start a shift can affect a work session: through an early
// clock-in for it, or as a night shift that starts after 23:59.
const shiftInfluence = max(maxEarlyArrival, maxNightShiftDelay) + time.Minute

// Rederive brings the work sessions and attendance points of memberID up to date after a change,
// such as to an assignment, whose earliest instant is from.
func Rederive(tx *gorm.DB, memberID uuid.UUID, from time.Time) error {
	if err := lockMember(tx, memberID); err != nil {
		return err
	}
	from = from.Add(-shiftInfluence)
	result, err := updateSessions(tx, memberID, from)
	if err != nil {
		return err
	}
	return gamification.SyncAttendanceAwards(tx, memberID, result.getStart(from))
}

// lockMember serializes the writes to one member's timesheet.
func lockMember(tx *gorm.DB, memberID uuid.UUID) error {
	if _, err := database.LockByID[member.Member](tx.Select("id"), memberID); err != nil {
		return fmt.Errorf("lock member %s: %w", memberID, err)
	}
	return nil
}

// sessionUpdate is the outcome of updateSessions.
type sessionUpdate struct {
	history              history
	sessions             []WorkSession
	hasPunctualityChange bool
}

// getStart returns the start of the first stored or derived work session, if it is before limit.
func (u sessionUpdate) getStart(limit time.Time) time.Time {
	for _, sessions := range [][]WorkSession{u.history.Sessions, u.sessions} {
		if len(sessions) > 0 {
			limit = getEarlier(limit, sessions[0].StartedAt)
		}
	}
	return limit
}

// updateSessionsAndAwards is updateSessions, followed by the points if punctuality has changed.
func updateSessionsAndAwards(tx *gorm.DB, memberID uuid.UUID, from time.Time) (sessionUpdate, error) {
	update, err := updateSessions(tx, memberID, from)
	if err != nil || !update.hasPunctualityChange {
		return update, err
	}
	return update, gamification.SyncAttendanceAwards(tx, memberID, update.getStart(from))
}

// updateSessions derives the work sessions that a change at from can affect, and writes those that
// differ from the stored ones. The caller has locked the member.
func updateSessions(tx *gorm.DB, memberID uuid.UUID, from time.Time) (sessionUpdate, error) {
	actor := access.FromTx(tx)
	history, err := loadHistory(tx, memberID, from)
	if err != nil {
		return sessionUpdate{}, err
	}
	update := sessionUpdate{history: history, sessions: deriveSessions(history, actor.Company.Location, actor.Now)}
	changes := compareSessions(history.Sessions, update.sessions)
	update.hasPunctualityChange = changes.hasPunctualityChange
	if err := changes.save(tx); err != nil {
		return sessionUpdate{}, fmt.Errorf("save work sessions of member %s: %w", memberID, err)
	}
	return update, nil
}

type sessionChanges struct {
	created    []WorkSession
	updated    []WorkSession
	deletedIDs []uuid.UUID
	// autoClosed holds those of updated that were stored as open.
	autoClosed           []WorkSession
	hasPunctualityChange bool
}

func compareSessions(stored, derived []WorkSession) sessionChanges {
	unmatchedByID := make(map[uuid.UUID]WorkSession, len(stored))
	for _, session := range stored {
		unmatchedByID[session.ID] = session
	}
	var changes sessionChanges
	for _, session := range derived {
		original, isStored := unmatchedByID[session.ID]
		delete(unmatchedByID, session.ID)
		changes.hasPunctualityChange = changes.hasPunctualityChange || !session.hasSamePunctuality(original)
		if !isStored {
			changes.created = append(changes.created, session)
		} else if !session.hasSameDerivedFields(original) {
			changes.updated = append(changes.updated, session)
			if original.EndedAt == nil && session.IsAutoClosed {
				changes.autoClosed = append(changes.autoClosed, session)
			}
		}
	}
	for _, session := range unmatchedByID {
		changes.hasPunctualityChange = changes.hasPunctualityChange || session.IsOnTime != nil
	}
	changes.deletedIDs = slices.Collect(maps.Keys(unmatchedByID))
	return changes
}

func (c sessionChanges) save(tx *gorm.DB) error {
	const insertBatchSize = 1000
	if len(c.created)+len(c.updated)+len(c.deletedIDs) == 0 {
		return nil
	}
	database.AnnounceChange(tx, Entity)
	if len(c.deletedIDs) > 0 {
		if err := tx.Where("id IN ?", c.deletedIDs).Delete(&WorkSession{}).Error; err != nil {
			return err
		}
	}
	for _, session := range c.updated {
		if err := saveSession(tx, session); err != nil {
			return err
		}
	}
	for batch := range slices.Chunk(c.created, insertBatchSize) {
		if err := tx.Create(&batch).Error; err != nil {
			return err
		}
	}
	for _, session := range c.autoClosed {
		if err := reportAutoClose(tx, session); err != nil {
			return err
		}
	}
	return nil
}

func saveSession(tx *gorm.DB, session WorkSession) error {
	return tx.Where("id = ?", session.ID).Select("*").Updates(&session).Error
}
