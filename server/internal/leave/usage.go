package leave

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
)

// DaysByType holds a number of leave days for each type of leave.
type DaysByType = map[api.LeaveType]float64

// SumApprovedDays returns each member's approved leave days in the range from and to, both
// included. A request that crosses an end of the range counts with its days inside it. Members
// without approved leave in the range are absent.
func SumApprovedDays(tx *gorm.DB, from, to civil.Date) (map[uuid.UUID]DaysByType, error) {
	holidays, err := loadHolidayDates(tx, from, to)
	if err != nil {
		return nil, err
	}
	var requests []Request
	if err := selectPeriods(tx, from, to).Where("status = 'approved'").Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("list approved leave from %s to %s: %w", from, to, err)
	}
	daysByMember := map[uuid.UUID]DaysByType{}
	for _, request := range requests {
		if daysByMember[request.MemberID] == nil {
			daysByMember[request.MemberID] = DaysByType{}
		}
		daysByMember[request.MemberID][request.Type] += request.countDaysBetween(from, to, holidays)
	}
	return daysByMember, nil
}
