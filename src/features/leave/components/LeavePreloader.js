import { useOwnLeave } from '../hooks/useOwnLeave';

/** Caches the requests, balance and holidays that an offline leave request is checked against. */
export function LeavePreloader() {
  useOwnLeave();
  return null;
}
