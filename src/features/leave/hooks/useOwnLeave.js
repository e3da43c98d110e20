import { useMemo } from 'react';

import { useSession } from '../../../runtime';
import { useHolidays } from './useHolidays';
import { useLeaveBalance } from './useLeaveBalance';
import { useLeaveRequests } from './useLeaveRequests';

/**
 * The signed-in member's requests as a list result, with the `ledger` that their balances are calculated
 * from. `ledger.allowanceDays` is undefined until all three of its sources have loaded.
 */
export function useOwnLeave() {
  const memberId = useSession().member.id;
  const requests = useLeaveRequests({ memberId }, { loadsAllPages: true });
  const holidays = useHolidays();
  const balance = useLeaveBalance(memberId);
  const allowanceDays = requests.data && holidays.data && balance.data?.allowanceDays;
  const ledger = useMemo(
    () => ({
      allowanceDays,
      requests: requests.items ?? [],
      holidayDates: holidays.items?.map(({ date }) => date) ?? [],
    }),
    [allowanceDays, holidays.items, requests.items],
  );
  return {
    ...requests,
    ledger,
    error: requests.error ?? holidays.error ?? balance.error,
    refresh: () => Promise.all([requests.refresh(), holidays.refresh(), balance.refresh()]),
  };
}
