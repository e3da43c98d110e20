package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/database"
)

// addWeekWithOneAbsence gives the employee five on-time days around a missed shift on 2027-02-23.
func addWeekWithOneAbsence(company *apitest.Company) {
	addShift(company, "2027-02-23 07:00", "2027-02-23 15:00")
	for _, date := range []string{"2027-02-22", "2027-02-24", "2027-02-25", "2027-02-26", "2027-02-27"} {
		start, end := apitest.ParseTime(date+" 07:00"), apitest.ParseTime(date+" 15:00")
		company.Server.Exec(
			`INSERT INTO work_sessions (company_id, id, member_id, started_at, ended_at, shift_starts_at, is_on_time) VALUES (?, ?, ?, ?, ?, ?, true)`,
			company.ID, database.NewID(), company.Employee.MemberID, start, end, start)
	}
}

func countStreakAwards(company *apitest.Company) int {
	return company.Server.CountRows("point_events WHERE reason = 'streak'")
}

func TestSickDayApprovedAfterwardsKeepsTheStreak(t *testing.T) {
	company := newCompany(t)
	addWeekWithOneAbsence(company)

	createApproved(company, "2027-02-23", "2027-02-23", apitest.JSON{"type": "sick"})

	assert.Equal(t, 1, countStreakAwards(company))
}

func TestCancelledSickDayBreaksTheStreak(t *testing.T) {
	company := newCompany(t)
	addWeekWithOneAbsence(company)
	request := createApproved(company, "2027-02-23", "2027-02-23", apitest.JSON{"type": "sick"})

	company.Manager.Post(getPath(request)+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Zero(t, countStreakAwards(company))
}
