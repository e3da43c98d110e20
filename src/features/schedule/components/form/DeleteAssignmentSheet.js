import { useState } from 'react';

import { ConfirmSheet, ToggleRow } from '../../../../components';
import { useSession, useToday } from '../../../../runtime';
import { getResourceId } from '../../lib/assignments';
import { formatSlot } from '../../lib/labels';

/** Calls `onDelete({ includeFollowing })`. */
export function DeleteAssignmentSheet({ assignment, directory, onDelete, ...sheetProps }) {
  const { timeZone } = useSession();
  const today = useToday();
  const [includeFollowing, setIncludeFollowing] = useState(false);
  const { name } = directory.getResource(getResourceId(assignment));
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash"
      title="Delete this assignment?"
      text={`${name} · ${formatSlot(assignment, timeZone, today)}`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => onDelete({ includeFollowing })}
    >
      {assignment.isRepeated && (
        <ToggleRow
          title="Also delete the later repeats"
          isOn={includeFollowing}
          onChange={setIncludeFollowing}
          style={{ paddingHorizontal: 0 }}
        />
      )}
    </ConfirmSheet>
  );
}
