package leave

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
)

// ledger holds what the balances of some members depend on, for a range of years.
type ledger struct {
	companyAllowanceDays float64
	ownAllowanceDays     map[uuid.UUID]float64
	holidays             dateSet
	// openRequests holds each member's pending and approved requests, of every type.
	openRequests map[uuid.UUID][]Request
}

func loadLedger(tx *gorm.DB, memberIDs []uuid.UUID, firstYear, lastYear int) (ledger, error) {
	from, to := getFirstDate(firstYear), getLastDate(lastYear)
	loaded := ledger{
		companyAllowanceDays: float64(access.FromTx(tx).Company.LeaveDaysPerYear),
		openRequests:         map[uuid.UUID][]Request{},
	}
	var requests []Request
	err := selectPeriods(tx, from, to).Where("member_id IN ? AND status IN ('pending', 'approved')", memberIDs).Find(&requests).Error
	if err != nil {
		return loaded, fmt.Errorf("list leave requests from %s to %s: %w", from, to, err)
	}
	for _, request := range requests {
		loaded.openRequests[request.MemberID] = append(loaded.openRequests[request.MemberID], request)
	}
	if loaded.ownAllowanceDays, err = loadAllowances(tx, memberIDs); err != nil {
		return loaded, err
	}
	loaded.holidays, err = loadHolidayDates(tx, from, to)
	return loaded, err
}

// loadLedgerFor returns the ledger of the members and years of requests, which must not be empty.
func loadLedgerFor(tx *gorm.DB, requests ...Request) (ledger, error) {
	memberIDs := make([]uuid.UUID, len(requests))
	firstYear, lastYear := requests[0].StartDate.Year(), requests[0].EndDate.Year()
	for index, request := range requests {
		memberIDs[index] = request.MemberID
		firstYear, lastYear = min(firstYear, request.StartDate.Year()), max(lastYear, request.EndDate.Year())
	}
	return loadLedger(tx, memberIDs, firstYear, lastYear)
}

func loadBalance(tx *gorm.DB, memberID uuid.UUID, year int) (api.LeaveBalance, error) {
	loaded, err := loadLedger(tx, []uuid.UUID{memberID}, year, year)
	return loaded.calculateBalance(memberID, year), err
}

func (l ledger) calculateBalance(memberID uuid.UUID, year int) api.LeaveBalance {
	balance := api.LeaveBalance{Year: year}
	if balance.AllowanceDays, balance.HasOwnAllowance = l.ownAllowanceDays[memberID]; !balance.HasOwnAllowance {
		balance.AllowanceDays = l.companyAllowanceDays
	}
	for _, request := range l.openRequests[memberID] {
		if request.Type != api.LeaveTypeAnnual {
			continue
		}
		if days := request.countDaysInYear(year, l.holidays); request.Status == api.LeaveStatusApproved {
			balance.UsedDays += days
		} else {
			balance.PendingDays += days
		}
	}
	balance.RemainingDays = balance.AllowanceDays - balance.UsedDays
	return balance
}

// calculateChanges returns what approving request would do to the balance of each year that it is
// charged to.
func (l ledger) calculateChanges(request Request) []api.LeaveBalanceChange {
	changes := []api.LeaveBalanceChange{}
	if request.Type != api.LeaveTypeAnnual {
		return changes
	}
	for year := request.StartDate.Year(); year <= request.EndDate.Year(); year++ {
		if days := request.countDaysInYear(year, l.holidays); days > 0 {
			remainingDays := l.calculateBalance(request.MemberID, year).RemainingDays
			changes = append(changes, api.LeaveBalanceChange{Year: year, RemainingDays: remainingDays, RemainingDaysAfter: remainingDays - days})
		}
	}
	return changes
}
