import { AppText, InlineBanner, Stack } from '../../../components';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { useSession, useToday } from '../../../runtime';
import { getResourceId } from '../lib/assignments';
import { formatLeavePeriod, formatSlot } from '../lib/labels';
import { UNAVAILABLE_LABELS } from '../lib/resources';

function describeConflict(conflict, directory, timeZone, today) {
  if (conflict.kind === 'leave')
    return { icon: 'sunny', title: 'On leave', text: formatLeavePeriod(conflict, timeZone, today) };
  if (conflict.kind === 'overlap') {
    const text = `${formatSlot(conflict, timeZone, today)} · ${directory.getTitle(conflict)}`;
    return { icon: 'time', title: 'Already booked', text };
  }
  const title = UNAVAILABLE_LABELS[conflict.kind];
  if (conflict.kind === 'retired') return { icon: 'archive', title, text: 'It has been taken out of use.' };
  const { serviceDue } = directory.getResource(conflict.assetId);
  const isOverdue = Boolean(serviceDue) && serviceDue < today;
  const text = isOverdue
    ? `Service overdue since ${formatDate(serviceDue, today)}.`
    : 'It isn’t ready for use.';
  return { icon: 'construct', title, text };
}

/** One banner for each of the first `maxCount` conflicts. `showsNames` says whom each one concerns. */
export function ConflictBanners({ conflicts, directory, showsNames, maxCount = 3 }) {
  const { timeZone } = useSession();
  const today = useToday();
  const hiddenCount = conflicts.length - maxCount;
  return (
    <Stack gap={8}>
      {conflicts.slice(0, maxCount).map((conflict, index) => {
        const { title, ...banner } = describeConflict(conflict, directory, timeZone, today);
        const { shortName } = directory.getResource(getResourceId(conflict));
        return (
          <InlineBanner
            key={index}
            tone="danger"
            title={showsNames ? `${shortName} · ${title}` : title}
            {...banner}
          />
        );
      })}
      {hiddenCount > 0 && (
        <AppText variant="caption" tone="danger">
          And {formatCount(hiddenCount, 'more conflict')}
        </AppText>
      )}
    </Stack>
  );
}
