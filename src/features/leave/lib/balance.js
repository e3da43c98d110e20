import { countLeaveDays } from './period';

/**
 * Returns the member's balance in `year`, in the shape of `GET /leave-balance`. It is calculated here so
 * that it includes requests which wait on the phone.
 */
export function calculateBalance({ allowanceDays, requests, holidayDates }, year) {
  const sumDays = (status) =>
    requests
      .filter((request) => request.type === 'annual' && request.status === status)
      .reduce((days, request) => days + countLeaveDays(request, holidayDates, year), 0);
  const usedDays = sumDays('approved');
  return {
    year,
    allowanceDays,
    usedDays,
    pendingDays: sumDays('pending'),
    remainingDays: allowanceDays - usedDays,
  };
}
