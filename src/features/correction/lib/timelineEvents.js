// The entries of an `EventTimeline`. `context` is `{ scans, timeZone, today, getMemberName, getSiteName }`.
import { formatDate, formatTime } from '../../../lib/dates';
import { formatSessionTimes, formatShortDuration } from '../../attendance';
import { CORRECTION_KINDS } from './correctionKinds';

function describeChange(correction, { scans, timeZone }) {
  const original = { startedAt: correction.originalStartedAt, endedAt: correction.originalEndedAt };
  if (correction.kind === 'void_scan') {
    const scan = scans.find(({ id }) => id === correction.scanId);
    return scan && `Scan at ${formatTime(scan.at, timeZone)}`;
  }
  const times = [original, correction]
    .filter(({ startedAt }) => startedAt)
    .map((entry) => formatSessionTimes(entry, timeZone));
  return [...new Set(times)].join(' → ');
}

export function toCorrectionEvent(correction, context) {
  const { icon, logTitle, isDestructive } = CORRECTION_KINDS[correction.kind];
  const author = [context.getMemberName(correction.createdBy), correction.reason].filter(Boolean).join(': ');
  return {
    key: correction.id,
    icon,
    tone: isDestructive ? 'danger' : 'violet',
    title: logTitle,
    time: formatDate(correction.date, context.today),
    text: [describeChange(correction, context), author].filter(Boolean).join('\n'),
  };
}

function getScanLook(scan, session) {
  if (scan.id === session.clockInScanId) return { icon: 'log-in', tone: 'success', title: 'Clock-in scan' };
  if (scan.id === session.clockOutScanId)
    return { icon: 'log-out', tone: 'neutral', title: 'Clock-out scan' };
  if (scan.status === 'voided') return { icon: 'close', tone: 'danger', title: 'Voided scan' };
  return { icon: 'repeat', tone: 'neutral', title: 'Scan not counted' };
}

function toScanEvent(scan, session, { timeZone, getSiteName }) {
  const delay = formatShortDuration(Date.parse(scan.receivedAt) - Date.parse(scan.at));
  return {
    key: scan.id,
    ...getScanLook(scan, session),
    time: formatTime(scan.at, timeZone, 'HH:mm:ss'),
    text: [getSiteName(scan.siteId), scan.isOffline && `Scanned offline, arrived ${delay} later`]
      .filter(Boolean)
      .join('\n'),
  };
}

/** Returns the scans of `session` and those inside it, its auto-close, and its `corrections`. */
export function listSessionEvents(session, corrections, context) {
  const [start, end] = [
    Date.parse(session.startedAt),
    session.endedAt ? Date.parse(session.endedAt) : Infinity,
  ];
  const belongsToSession = ({ id, at }) =>
    [session.clockInScanId, session.clockOutScanId].includes(id) ||
    (Date.parse(at) > start && Date.parse(at) < end);
  const autoClose = session.isAutoClosed && {
    key: 'autoClose',
    icon: 'warning',
    tone: 'warning',
    title: 'Closed automatically',
    time: formatTime(session.endedAt, context.timeZone),
    text: session.isUnconfirmed
      ? 'No clock-out scan. A manager still has to confirm these hours.'
      : 'No clock-out scan.',
  };
  return [
    ...context.scans.filter(belongsToSession).map((scan) => toScanEvent(scan, session, context)),
    autoClose,
    ...corrections
      .filter(({ workSessionId }) => workSessionId === session.id)
      .map((correction) => toCorrectionEvent(correction, context)),
  ].filter(Boolean);
}
