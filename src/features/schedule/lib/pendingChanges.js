import { addDays, countDaysBetween, getWeekdayIndex, toLocalDate } from '../../../lib/dates';
import { ChangeStatus, isWaiting } from '../../../offline';
import { SERIES_PATH } from './assignments';
import { MINUTES_PER_DAY, moveSlot } from './wallClock';

function listSlots({ start, end, repeat }, days, timeZone) {
  if (!repeat) return [{ start, end }];
  const firstDate = toLocalDate(start, timeZone);
  // A night shift of the Sunday before reaches into the week.
  return [addDays(days[0].date, -1), ...days.map((day) => day.date)]
    .filter(
      (date) =>
        date >= firstDate && date <= repeat.until && repeat.weekdays.includes(getWeekdayIndex(date) + 1),
    )
    .map((date) => moveSlot({ start, end }, countDaysBetween(firstDate, date) * MINUTES_PER_DAY, timeZone));
}

/**
 * Returns what the series that wait in `changes` will add to `days`. The server assigns the real
 * IDs, so these have `isPreview` and cannot be edited.
 */
export function listSeriesPreviews(changes, days, timeZone) {
  return changes
    .filter((change) => change.url === SERIES_PATH && isWaiting(change))
    .flatMap(({ body, error }) => {
      const resources = [
        ...body.memberIds.map((memberId) => ({ memberId })),
        ...body.assetIds.map((assetId) => ({ assetId })),
      ];
      return listSlots(body, days, timeZone).flatMap((slot) =>
        resources.map((resource, index) => ({
          ...resource,
          ...slot,
          id: `${body.id}/${slot.start}/${index}`,
          projectId: body.projectId,
          conflicts: error?.conflicts?.filter(
            ({ memberId, assetId }) => memberId === resource.memberId && assetId === resource.assetId,
          ),
          isPendingSync: true,
          isPreview: true,
        })),
      );
    });
}

/** Gives each assignment whose change waits for confirmation the conflicts that the server reported. */
export function addUnconfirmedConflicts(assignments, changes) {
  const conflictsById = new Map(
    changes
      .filter((change) => change.status === ChangeStatus.NeedsConfirmation)
      .map((change) => [change.recordId, change.error.conflicts]),
  );
  return assignments.map((assignment) =>
    conflictsById.has(assignment.id)
      ? { ...assignment, conflicts: conflictsById.get(assignment.id), needsConfirmation: true }
      : assignment,
  );
}
