package demo

import (
	"fmt"
	"hash/crc32"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/site"
)

const attendanceDayCount = 21

// workday is the time from a member's first shift of a day to the end of their last.
type workday struct {
	StartsAt  time.Time
	EndsAt    time.Time
	ProjectID *uuid.UUID
}

// deviation is how a demo workday differs from a punctual one with two live scans.
type deviation struct {
	isAbsent          bool
	lateMinutes       int
	isClockOutMissing bool
	isClockOutOffline bool
}

type memberDate struct {
	memberKey string
	date      civil.Date
}

// scanner scans the codes of the demo sites.
type scanner struct {
	*seeder
	secretsBySiteKey map[string]string
}

func (s *seeder) seedAttendance() {
	scanner := scanner{seeder: s, secretsBySiteKey: map[string]string{}}
	for siteKey, name := range map[string]string{"riverside": "Riverside gate", "oakfield": "Oakfield School", "yard": "Main yard"} {
		created := s.send("dana", s.getTime(-attendanceDayCount-7, 9, 0), http.MethodPost, "/sites", object{"id": NewID("site", siteKey), "name": name})
		scanner.secretsBySiteKey[siteKey], _ = created["qrSecret"].(string)
	}
	lastMonday := s.today.StartOfWeek().AddDays(-7)
	deviations := map[memberDate]deviation{
		{"marcus", lastMonday.AddDays(1)}: {lateMinutes: 9},
		{"marcus", lastMonday.AddDays(3)}: {isClockOutMissing: true},
		{"marcus", lastMonday.AddDays(4)}: {isClockOutOffline: true},
		{"tom", lastMonday.AddDays(-5)}:   {lateMinutes: 22},
		{"tom", lastMonday.AddDays(2)}:    {lateMinutes: 14},
		{"jonas", lastMonday.AddDays(2)}:  {isAbsent: true},
		{"liam", lastMonday}:              {lateMinutes: 31},
		{"liam", s.today}:                 {isAbsent: true},
		{"ravi", lastMonday.AddDays(-4)}:  {lateMinutes: 7},
	}
	for _, memberKey := range slices.Sorted(maps.Keys(s.authSessionIDs)) {
		for _, day := range s.listWorkdays(memberKey) {
			scanner.scanWorkday(memberKey, day, deviations[memberDate{memberKey, civil.DateOf(day.StartsAt, s.location)}])
		}
	}
	s.send("jonas", lastMonday.AddDays(3).At(16, 5, s.location), http.MethodPost, "/attendance/correction-requests", object{
		"date": lastMonday.AddDays(2), "message": "My phone was flat, so I couldn’t scan. I worked 07:00 to 15:30 with Tom.",
	})
}

// listWorkdays returns the member's scheduled days so far, less leave. The manager has no shifts,
// and keeps office hours.
func (s *seeder) listWorkdays(memberKey string) (workdays []workday) {
	if memberKey == "elena" {
		for dayOffset := -attendanceDayCount; dayOffset <= 0; dayOffset++ {
			if weekday := s.today.AddDays(dayOffset).Weekday(); weekday != time.Saturday && weekday != time.Sunday {
				workdays = append(workdays, workday{StartsAt: s.getTime(dayOffset, 7, 35), EndsAt: s.getTime(dayOffset, 16, 0)})
			}
		}
		return workdays
	}
	const query = `
		SELECT min(starts_at) AS starts_at, max(ends_at) AS ends_at, (array_agg(project_id ORDER BY starts_at))[1] AS project_id
		FROM assignments a, CAST(starts_at AT TIME ZONE @time_zone AS date) AS date
		WHERE company_id = @company_id AND member_id = @member_id AND starts_at < @end AND NOT EXISTS (
			SELECT FROM leave_requests
			WHERE company_id = @company_id AND member_id = @member_id AND status = 'approved' AND date BETWEEN start_date AND end_date)
		GROUP BY date ORDER BY date`
	ctx, err := s.server.Store.WithCompany(s.ctx, CompanyID, s.now)
	if err == nil {
		args := database.Args{"member_id": NewID("member", memberKey), "time_zone": timeZone, "end": s.today.End(s.location)}
		err = database.Raw(s.server.Store.Read(ctx), query, args).Scan(&workdays).Error
	}
	if err != nil && s.err == nil {
		s.err = fmt.Errorf("list workdays of %s: %w", memberKey, err)
	}
	return workdays
}

func (s scanner) scanWorkday(memberKey string, day workday, deviation deviation) {
	if deviation.isAbsent {
		return
	}
	siteKey := "yard"
	for _, candidate := range []string{"riverside", "oakfield"} {
		if day.ProjectID != nil && *day.ProjectID == NewID("project", candidate) {
			siteKey = candidate
		}
	}
	// A checksum varies the times by a few minutes, and is the same on every run.
	checksum := crc32.ChecksumIEEE([]byte(memberKey + day.StartsAt.String()))
	clockInAt := day.StartsAt.Add(-time.Minute - time.Duration(checksum%420)*time.Second)
	if deviation.lateMinutes > 0 {
		clockInAt = day.StartsAt.Add(time.Duration(deviation.lateMinutes) * time.Minute)
	}
	s.scan(memberKey, siteKey, clockInAt, 0)
	clockOutAt := day.EndsAt.Add(time.Duration(checksum%660) * time.Second)
	switch {
	case deviation.isClockOutOffline:
		s.scan(memberKey, siteKey, clockOutAt, 47*time.Minute)
	case !deviation.isClockOutMissing:
		s.scan(memberKey, siteKey, clockOutAt, 0)
	}
}

// scan sends a scan of deviceTime after uploadDelay, unless deviceTime is still to come.
func (s scanner) scan(memberKey, siteKey string, deviceTime time.Time, uploadDelay time.Duration) {
	if deviceTime.After(s.now) {
		return
	}
	payload := site.NewPayload(NewID("site", siteKey), s.secretsBySiteKey[siteKey], site.GetTimeslot(deviceTime))
	s.send(memberKey, deviceTime.Add(uploadDelay), http.MethodPost, "/attendance/scan", object{"payload": payload.String(), "deviceTime": deviceTime})
}
