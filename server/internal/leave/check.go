package leave

import (
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
)

func checkNewRequest(request Request, memberLedger ledger) error {
	if request.Type == api.LeaveTypeAnnual && request.Days == 0 {
		return apperror.NewRuleViolation("no_leave_days", "These dates are all weekends or holidays, so they need no annual leave.")
	}
	for _, other := range memberLedger.openRequests[request.MemberID] {
		if request.overlaps(other.Period) {
			message := fmt.Sprintf("These dates overlap your %s leave (%s).", other.Status, other.formatLabel())
			return apperror.NewRuleViolation("leave_overlap", message)
		}
	}
	return checkBalance(request, memberLedger)
}

func checkBalance(request Request, memberLedger ledger) error {
	for _, change := range memberLedger.calculateChanges(request) {
		if change.RemainingDaysAfter < 0 {
			message := fmt.Sprintf("Not enough leave: this needs %s, and the balance for %d is %s.",
				formatDays(change.RemainingDays-change.RemainingDaysAfter), change.Year, formatDays(change.RemainingDays))
			return apperror.NewRuleViolation("insufficient_balance", message)
		}
	}
	return nil
}
