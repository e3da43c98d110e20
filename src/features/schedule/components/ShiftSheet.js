import { ActionButton, ModalSheet } from '../../../components';
import { useSession, useToday } from '../../../runtime';
import { hasConflicts } from '../lib/assignments';
import { formatMinuteCount, formatSlot } from '../lib/labels';
import { getDurationMinutes } from '../lib/wallClock';
import { ConflictBanners } from './ConflictBanners';

/** An assignment as an employee sees it. `sheet` is from `useSheet`, with the assignment as its value. */
export function ShiftSheet({ sheet, directory, onProjectPress }) {
  const { timeZone } = useSession();
  const today = useToday();
  const shift = sheet.value;
  if (!shift) return null;

  function handleProjectPress() {
    sheet.close();
    onProjectPress(shift.projectId);
  }

  return (
    <ModalSheet
      {...sheet.props}
      icon="calendar"
      tone={directory.getTone(shift)}
      title={directory.getTitle(shift)}
      subtitle={`${formatSlot(shift, timeZone, today)} · ${formatMinuteCount(getDurationMinutes(shift))}`}
    >
      {hasConflicts(shift) && <ConflictBanners conflicts={shift.conflicts} directory={directory} />}
      {Boolean(shift.projectId) && (
        <ActionButton variant="muted" icon="briefcase" label="Open project" onPress={handleProjectPress} />
      )}
    </ModalSheet>
  );
}
