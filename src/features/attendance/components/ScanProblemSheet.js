import { getErrorMessage } from '../../../api';
import { ActionButton, AppText, ModalSheet, Stack } from '../../../components';
import { formatTime } from '../../../lib/dates';
import { useSession } from '../../../runtime';

const SCAN_LIVE_CODE = 'Nothing was recorded. Scan the live code on the site screen.';

const REFUSALS_BY_CODE = {
  expired: { icon: 'time', title: 'This code has expired', text: SCAN_LIVE_CODE },
  scan_too_old: { icon: 'hourglass', title: 'Scan too old', text: SCAN_LIVE_CODE },
  invalid_qr_payload: {
    icon: 'help-circle',
    title: 'This code isn’t known',
    text: 'Nothing was recorded. It isn’t the code of one of your company’s active sites.',
  },
  clock_mismatch: {
    icon: 'time',
    title: 'The clocks don’t agree',
    text: 'Nothing was recorded. Check the time on this phone and on the site screen, and tell your manager.',
  },
};

function describeRefusal(error) {
  const fallback = { icon: 'alert-circle', title: 'Nothing was recorded', text: getErrorMessage(error) };
  return { tone: 'danger', ...(REFUSALS_BY_CODE[error.code] ?? fallback) };
}

function describeRepeat({ type, at, workSession }, timeZone) {
  return {
    tone: 'info',
    icon: 'checkmark-done',
    title: workSession ? `You’re already clocked ${type}` : 'This time is already recorded',
    text: workSession
      ? `Your scan at ${formatTime(at, timeZone)} counts. Scans within a minute of it are ignored.`
      : 'A manager has entered it in your timesheet.',
  };
}

/** Explains a scan that yielded no event. `problem` is `{ error }` or `{ repeatedEvent }`. */
export function ScanProblemSheet({ problem, onLeave, ...sheetProps }) {
  const { timeZone } = useSession();
  if (!problem) return null;
  const { error, repeatedEvent } = problem;
  const { text, ...header } = error ? describeRefusal(error) : describeRepeat(repeatedEvent, timeZone);
  return (
    <ModalSheet {...sheetProps} {...header}>
      <AppText isSecondary>{text}</AppText>
      <Stack gap={8}>
        <ActionButton
          variant={error ? 'primary' : 'muted'}
          icon="scan"
          label="Scan again"
          onPress={sheetProps.onClose}
        />
        <ActionButton variant={error ? 'text' : 'primary'} label="Back to Home" onPress={onLeave} />
      </Stack>
    </ModalSheet>
  );
}
