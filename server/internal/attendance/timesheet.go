package attendance

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/member"
)

const maxTimesheetDays = 62

// ResolveMemberID returns whose timesheet a request is for: memberID, or the actor if it is nil.
// It refuses an employee who names someone else, and an unknown member.
func ResolveMemberID(tx *gorm.DB, memberID *uuid.UUID) (uuid.UUID, error) {
	actor := access.FromTx(tx)
	if memberID == nil || *memberID == actor.MemberID {
		return actor.MemberID, nil
	}
	if !actor.CanManage() {
		return uuid.Nil, apperror.NewForbidden("You can only see your own timesheet.")
	}
	if _, err := database.FindByID[member.Member](tx.Select("id"), *memberID); err != nil {
		return uuid.Nil, fmt.Errorf("load member %s: %w", *memberID, err)
	}
	return *memberID, nil
}

// ValidateRange refuses a timesheet range that is reversed or longer than maxTimesheetDays.
func ValidateRange(from, to civil.Date) error {
	if to.Before(from) || to.DaysSince(from) >= maxTimesheetDays {
		return apperror.NewInvalidField("to", fmt.Sprintf("Pick between 1 and %d days.", maxTimesheetDays))
	}
	return nil
}

func loadTimesheet(tx *gorm.DB, memberID uuid.UUID, from, to civil.Date) (api.Timesheet, error) {
	location := access.FromTx(tx).Company.Location
	start, end := from.Start(location), to.End(location)
	sessions, err := listSessions(tx, memberID, start, end)
	if err != nil {
		return api.Timesheet{}, err
	}
	// A work session across midnight can have a scan on the day before or after the range.
	var scans []Scan
	scanStart, scanEnd := from.AddDays(-1).Start(location), to.AddDays(1).End(location)
	if err := tx.Where("member_id = ? AND at >= ? AND at < ?", memberID, scanStart, scanEnd).Order("at, id").Find(&scans).Error; err != nil {
		return api.Timesheet{}, fmt.Errorf("list scans of member %s: %w", memberID, err)
	}
	timesheet := api.Timesheet{
		MemberID:     memberID,
		WorkSessions: listing.MapRows(sessions, func(session WorkSession) api.WorkSession { return session.ToAPI(location) }),
		Scans:        listing.MapRows(scans, Scan.toAPI),
	}
	timesheet.TotalSeconds, timesheet.UnconfirmedSeconds = sumSeconds(sessions, start, end)
	for date := from; !date.After(to); date = date.AddDays(1) {
		day := api.TimesheetDay{Date: date}
		day.DurationSeconds, day.UnconfirmedSeconds = sumSeconds(sessions, date.Start(location), date.End(location))
		timesheet.Days = append(timesheet.Days, day)
	}
	return timesheet, nil
}

// listSessions returns the work sessions of memberID that overlap the time from start to end.
// A member's work sessions never overlap, so only the last one before start can reach into it.
func listSessions(tx *gorm.DB, memberID uuid.UUID, start, end time.Time) ([]WorkSession, error) {
	const query = `
		SELECT * FROM work_sessions
		WHERE company_id = @company_id AND member_id = @member_id AND started_at < @end
			AND (ended_at IS NULL OR ended_at > @start)
			AND started_at >= coalesce((
				SELECT max(started_at) FROM work_sessions
				WHERE company_id = @company_id AND member_id = @member_id AND started_at < @start), @start)
		ORDER BY started_at`
	var sessions []WorkSession
	if err := database.Raw(tx, query, database.Args{"member_id": memberID, "start": start, "end": end}).Scan(&sessions).Error; err != nil {
		return nil, fmt.Errorf("list work sessions of member %s: %w", memberID, err)
	}
	return sessions, nil
}

// sumSeconds returns the time of the closed work sessions between start and end, and the part of
// it that is unconfirmed. Like the reports, it drops the fraction of a second from each instant.
func sumSeconds(sessions []WorkSession, start, end time.Time) (totalSeconds, unconfirmedSeconds int) {
	for _, session := range sessions {
		if session.EndedAt == nil {
			continue
		}
		overlap := int(max(0, getEarlier(*session.EndedAt, end).Unix()-getLater(session.StartedAt, start).Unix()))
		totalSeconds += overlap
		if session.IsUnconfirmed {
			unconfirmedSeconds += overlap
		}
	}
	return totalSeconds, unconfirmedSeconds
}
