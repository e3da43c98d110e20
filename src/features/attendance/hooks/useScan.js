import { ApiError } from '../../../api';
import { formatTime } from '../../../lib/dates';
import { useChanges } from '../../../offline';
import { useRuntime, useSession } from '../../../runtime';
import { useHome } from '../../home';
import { parsePayload, useSiteNames } from '../../site';
import { findShift, predictEvent } from '../lib/clockStatus';
import { WORK_SESSION_ENTITY } from './useAttendanceQueries';
import { useClockStatus } from './useClockStatus';
import { SCAN_URL } from './useQueuedScans';

const MAX_CODE_AGE_MS = 90_000;
/** The server refuses an offline scan whose time is further than this from its code's. */
const MAX_CLOCK_SKEW_MS = 600_000;

/** Refuses, while the person is still at the site, a code that must not be queued. */
function validateCode(code, now) {
  if (!code) throw new ApiError(422, { code: 'invalid_qr_payload' });
  if (now - code.issuedAt > MAX_CODE_AGE_MS) throw new ApiError(422, { code: 'expired' });
  if (code.issuedAt - now > MAX_CLOCK_SKEW_MS) throw new ApiError(422, { code: 'clock_mismatch' });
}

/**
 * Returns the clock `status` and `submitScan(payload)`, which resolves to the server's `ScanResult`, or
 * to a prediction of it with `isPendingSync`. It rejects with an `ApiError` if nothing was recorded.
 */
export function useScan() {
  const { clock, services } = useRuntime();
  const { timeZone } = useSession();
  const { submitChange } = useChanges();
  const getSiteName = useSiteNames();
  const status = useClockStatus(useHome().data);

  async function submitScan(payload) {
    const now = clock.getNow();
    const code = parsePayload(payload);
    validateCode(code, now);
    const scan = { id: services.crypto.createId(), siteId: code.siteId, at: new Date(now).toISOString() };
    const siteName = getSiteName(scan.siteId);
    const { isSent, record } = await submitChange({
      entity: WORK_SESSION_ENTITY,
      url: SCAN_URL,
      body: { id: scan.id, payload, deviceTime: scan.at },
      label: `Scan at ${siteName ?? 'a site'}, ${formatTime(now, timeZone, 'ddd D MMM HH:mm')}`,
      // The queue stores the server's answer in this patch, where ScanResultRecorder reads it.
      patches: [{ entity: WORK_SESSION_ENTITY, id: scan.id }],
      // A retry can arrive after the code has expired and before the scan is old enough to count as offline.
      grace: { errorCode: 'expired', until: now + MAX_CLOCK_SKEW_MS },
    });
    if (isSent) return record;
    const event = predictEvent(status.session, scan, status.shifts, timeZone);
    return {
      ...event,
      type: status.isKnown ? event.type : undefined,
      siteName,
      shift: findShift(status.shifts, Date.parse(event.workSession.startedAt)),
      isPendingSync: true,
    };
  }

  return { status, submitScan };
}
