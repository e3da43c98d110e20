import { useCallback, useState } from 'react';

import { toLocalDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { useAssignment } from './useAssignments';

/**
 * The Calendar's `date`, `view` and project filter. Each new set of route `params` replaces them:
 * `date` or `assignmentId` opens that day, and `projectId` the week of that project.
 */
export function useCalendarSelection(params) {
  const { timeZone, hasModule } = useSession();
  const today = useToday();
  const [changes, setChanges] = useState({ params });
  const linkedAssignment = useAssignment(params?.assignmentId).data;
  const linkedDate = linkedAssignment && toLocalDate(linkedAssignment.start, timeZone);
  const selection = {
    date: params?.date ?? linkedDate ?? today,
    view: params?.projectId ? 'week' : 'day',
    projectId: params?.projectId ?? null,
    ...(changes.params === params && changes.values),
  };
  const select = useCallback(
    (values) =>
      setChanges((current) => ({
        params,
        values: { ...(current.params === params && current.values), ...values },
      })),
    [params],
  );
  return { ...selection, projectId: hasModule('projects') ? selection.projectId : null, select };
}
