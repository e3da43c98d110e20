import { formatNumber } from '../../../lib/numbers';
import { calculateBalance } from './balance';
import { formatDays, formatPeriod } from './format';
import { countLeaveDays, hasOverlap, listYears } from './period';

function listBalanceChanges(draft, ledger) {
  if (draft.type !== 'annual' || ledger.allowanceDays === undefined) return [];
  return listYears(draft)
    .map((year) => {
      const { remainingDays } = calculateBalance(ledger, year);
      const days = countLeaveDays(draft, ledger.holidayDates, year);
      return { year, days, remainingDays, remainingDaysAfter: remainingDays - days };
    })
    .filter(({ days }) => days > 0);
}

function findProblem(draft, { days, balances }, requests, today) {
  if (draft.type === 'annual' && days === 0)
    return { title: 'No working days', text: 'Weekends and holidays need no annual leave.' };
  const overlapping = requests.find(
    (request) =>
      request.id !== draft.id &&
      ['pending', 'approved'].includes(request.status) &&
      hasOverlap(request, draft),
  );
  if (overlapping)
    return {
      title: 'These dates are taken',
      text: `They overlap your ${overlapping.status} leave (${formatPeriod(overlapping, today)}).`,
    };
  const exceeded = balances.find(({ remainingDaysAfter }) => remainingDaysAfter < 0);
  return (
    exceeded && {
      title: 'Not enough leave',
      text: `This needs ${formatDays(exceeded.days)}. Your ${exceeded.year} balance is ${formatNumber(exceeded.remainingDays)}.`,
    }
  );
}

/**
 * Returns the `days` of a request that is being written, its effect on each year's balance (`balances`), and
 * the `problem` for which the server would refuse it. The balance is not checked without `ledger.allowanceDays`.
 */
export function evaluateDraft(draft, ledger, today) {
  const outcome = {
    days: countLeaveDays(draft, ledger.holidayDates),
    balances: listBalanceChanges(draft, ledger),
  };
  return { ...outcome, problem: findProblem(draft, outcome, ledger.requests, today) };
}
