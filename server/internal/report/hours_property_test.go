package report_test

import (
	"bytes"
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/optional"
)

// Generated instants are multiples of slotDuration after scenarioStart. The ten days hold the end
// of a month and the end of daylight saving time in Berlin, in the Azores (where midnight happens
// twice) and in Havana.
const (
	slotDuration = 15 * time.Minute
	slotsPerDay  = 96
	scenarioDays = 10
)

var (
	scenarioStart = time.Date(2027, time.October, 29, 0, 0, 0, 0, time.UTC)
	timeZones     = []string{"Europe/Berlin", "Atlantic/Azores", "America/Havana", "Asia/Kathmandu", "Pacific/Kiritimati", "Pacific/Pago_Pago"}
)

// period is a work session, or an assignment with an optional projectID.
type period struct {
	id         uuid.UUID
	memberID   uuid.UUID
	projectID  *uuid.UUID
	start, end time.Time
}

func (p period) contains(instant time.Time) bool {
	return !instant.Before(p.start) && instant.Before(p.end)
}

// scenario applies random changes to a company, and keeps a copy of its rows for the reference.
type scenario struct {
	fixture
	memberIDs   []uuid.UUID
	projectIDs  []*uuid.UUID
	location    *time.Location
	sessions    []period
	assignments []period
}

func TestHoursMatchTheReferenceAfterEveryChange(t *testing.T) {
	server := newFixture(t).Server
	rapid.Check(t, func(rt *rapid.T) {
		f := fixture{Company: server.NewCompany(), t: t}
		s := &scenario{
			fixture:    f,
			memberIDs:  []uuid.UUID{f.Employee.MemberID, f.Manager.MemberID},
			projectIDs: []*uuid.UUID{nil, f.addProject("Riverside"), f.addProject("Oakfield"), f.addProject("Mill Lane")},
		}
		s.changeTimeZone(rt)
		rt.Repeat(map[string]func(*rapid.T){
			"insert session":    s.insertSession,
			"shorten session":   s.shortenSession,
			"delete session":    s.deleteSession,
			"insert assignment": s.insertAssignment,
			"move assignment":   s.moveAssignment,
			"delete assignment": s.deleteAssignment,
			"change time zone":  s.changeTimeZone,
			"":                  s.checkReports,
		})
	})
}

func (s *scenario) drawPeriod(rt *rapid.T, maxSlots int) period {
	start := scenarioStart.Add(time.Duration(rapid.IntRange(0, scenarioDays*slotsPerDay).Draw(rt, "start")) * slotDuration)
	return period{
		id:        uuid.New(),
		memberID:  rapid.SampledFrom(s.memberIDs).Draw(rt, "member"),
		projectID: rapid.SampledFrom(s.projectIDs).Draw(rt, "project"),
		start:     start,
		end:       start.Add(time.Duration(maxSlots-rapid.IntRange(0, maxSlots-1).Draw(rt, "shortening")) * slotDuration),
	}
}

func drawIndex(rt *rapid.T, periods []period) int {
	if len(periods) == 0 {
		rt.Skip("no period to change")
	}
	return rapid.IntRange(0, len(periods)-1).Draw(rt, "index")
}

func (s *scenario) insertSession(rt *rapid.T) {
	session := s.drawPeriod(rt, 2*slotsPerDay)
	for _, other := range s.sessions {
		if other.memberID == session.memberID && other.start.Before(session.end) && session.start.Before(other.end) {
			rt.Skip("the work sessions of a member never overlap")
		}
	}
	s.sessions = append(s.sessions, session)
	s.Server.Exec(`INSERT INTO work_sessions (company_id, id, member_id, started_at, ended_at) VALUES (?, ?, ?, ?, ?)`,
		s.ID, session.id, session.memberID, session.start, session.end)
}

func (s *scenario) shortenSession(rt *rapid.T) {
	session := &s.sessions[drawIndex(rt, s.sessions)]
	slotCount := rapid.IntRange(1, int(session.end.Sub(session.start)/slotDuration)).Draw(rt, "slot count")
	session.end = session.start.Add(time.Duration(slotCount) * slotDuration)
	s.Server.Exec(`UPDATE work_sessions SET ended_at = ? WHERE id = ?`, session.end, session.id)
}

func (s *scenario) deleteSession(rt *rapid.T) {
	index := drawIndex(rt, s.sessions)
	s.Server.Exec(`DELETE FROM work_sessions WHERE id = ?`, s.sessions[index].id)
	s.sessions = slices.Delete(s.sessions, index, index+1)
}

func (s *scenario) insertAssignment(rt *rapid.T) {
	assignment := s.drawPeriod(rt, 5*slotsPerDay)
	s.assignments = append(s.assignments, assignment)
	s.Server.Exec(`
		INSERT INTO assignments (company_id, id, member_id, project_id, starts_at, ends_at, updated_at) VALUES (?, ?, ?, ?, ?, ?, now())`,
		s.ID, assignment.id, assignment.memberID, assignment.projectID, assignment.start, assignment.end)
}

func (s *scenario) moveAssignment(rt *rapid.T) {
	index := drawIndex(rt, s.assignments)
	moved := s.drawPeriod(rt, 5*slotsPerDay)
	moved.id = s.assignments[index].id
	s.assignments[index] = moved
	s.Server.Exec(`UPDATE assignments SET member_id = ?, project_id = ?, starts_at = ?, ends_at = ? WHERE id = ?`,
		moved.memberID, moved.projectID, moved.start, moved.end, moved.id)
}

func (s *scenario) deleteAssignment(rt *rapid.T) {
	index := drawIndex(rt, s.assignments)
	s.Server.Exec(`DELETE FROM assignments WHERE id = ?`, s.assignments[index].id)
	s.assignments = slices.Delete(s.assignments, index, index+1)
}

func (s *scenario) changeTimeZone(rt *rapid.T) {
	var err error
	s.location, err = civil.LoadLocation(rapid.SampledFrom(timeZones).Draw(rt, "time zone"))
	require.NoError(rt, err)
	s.Server.Exec(`UPDATE companies SET time_zone = ? WHERE id = ?`, s.location.String(), s.ID)
}

// checkReports compares a random range, which may reach far enough to hold a whole month.
func (s *scenario) checkReports(rt *rapid.T) {
	from := apitest.ParseDate("2027-10-27").AddDays(rapid.IntRange(0, scenarioDays).Draw(rt, "from"))
	to := from.AddDays(rapid.IntRange(0, 40).Draw(rt, "day count"))
	expectedByMember, expectedByProject := s.calculateReferenceHours(from, to)
	query := fmt.Sprintf("from=%s&to=%s", from, to)

	byMember, memberSum := s.getSecondsByID("groupBy=member&" + query)
	byProject, projectSum := s.getSecondsByID("groupBy=project&" + query)

	require.Equal(rt, expectedByMember, byMember)
	require.Equal(rt, expectedByProject, byProject)
	require.Equal(rt, memberSum, projectSum)
	require.Equal(rt, memberSum, s.sumTimesheetSeconds(rt, query))
}

// getSecondsByID returns the rows of the hours report, with uuid.Nil for Unassigned, and their sum.
func (s *scenario) getSecondsByID(query string) (secondsByID map[uuid.UUID]int, sum int) {
	secondsByID = map[uuid.UUID]int{}
	for _, row := range s.getHours(query).Rows {
		secondsByID[optional.GetOrDefault(row.ID, uuid.Nil)] = row.DurationSeconds
		sum += row.DurationSeconds
	}
	return secondsByID, sum
}

func (s *scenario) sumTimesheetSeconds(rt *rapid.T, query string) (sum int) {
	for _, cell := range getColumn(s.getCSV("/reports/timesheet?"+query), "Seconds") {
		seconds, err := strconv.Atoi(cell)
		require.NoError(rt, err)
		sum += seconds
	}
	return sum
}

// calculateReferenceHours visits each slot of each work session.
func (s *scenario) calculateReferenceHours(from, to civil.Date) (byMember, byProject map[uuid.UUID]int) {
	byMember, byProject = map[uuid.UUID]int{}, map[uuid.UUID]int{}
	for _, session := range s.sessions {
		for instant := session.start; instant.Before(session.end); instant = instant.Add(slotDuration) {
			if date := civil.DateOf(instant, s.location); !date.Before(from) && !date.After(to) {
				byMember[session.memberID] += int(slotDuration.Seconds())
				byProject[s.findProjectID(session.memberID, instant)] += int(slotDuration.Seconds())
			}
		}
	}
	return byMember, byProject
}

// findProjectID returns the project of the assignment with the latest start, then the lowest id,
// or uuid.Nil if no assignment with a project covers instant.
func (s *scenario) findProjectID(memberID uuid.UUID, instant time.Time) uuid.UUID {
	var candidates []period
	for _, assignment := range s.assignments {
		if assignment.memberID == memberID && assignment.projectID != nil && assignment.contains(instant) {
			candidates = append(candidates, assignment)
		}
	}
	if len(candidates) == 0 {
		return uuid.Nil
	}
	return *slices.MinFunc(candidates, func(first, second period) int {
		return cmp.Or(second.start.Compare(first.start), bytes.Compare(first.id[:], second.id[:]))
	}).projectID
}
