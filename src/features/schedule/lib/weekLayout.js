import { groupItems, hasConflicts } from './assignments';
import { getDurationMinutes, MINUTES_PER_DAY, overlapsDay } from './wallClock';

export const NAME_COLUMN_WIDTH = 62;
const LEAVE_KEY = 'leave';

/** A night shift belongs to the day on which it starts, and a longer booking to each of its days. */
export function belongsToDay(assignment, day) {
  if (getDurationMinutes(assignment) >= MINUTES_PER_DAY) return overlapsDay(assignment, day);
  const startMs = Date.parse(assignment.start);
  return startMs >= day.startMs && startMs < day.endMs;
}

/** Returns an entry for the leave of `resource` on `day`, and one for each project, conflicts first. */
export function listDayEntries(resource, day) {
  const leave = resource.leave.find((candidate) => overlapsDay(candidate, day));
  const assignments = resource.assignments.filter((assignment) => belongsToDay(assignment, day));
  const entries = [...groupItems(assignments, ({ projectId }) => projectId ?? null)].map(
    ([projectId, group]) => {
      const hasConflict = group.some(hasConflicts);
      const isPendingSync = group.some((assignment) => assignment.isPendingSync);
      return {
        key: `${projectId}/${hasConflict}/${isPendingSync}`,
        assignment: group[0],
        hasConflict,
        isPendingSync,
      };
    },
  );
  entries.sort((first, second) => second.hasConflict - first.hasConflict);
  return leave ? [...entries, { key: LEAVE_KEY, leave }] : entries;
}

/**
 * Returns the bars for `entriesByDay`. Consecutive days with the same single entry merge into one bar.
 * A day with several has two half-height bars (`laneIndex` 0 and 1); if there are more than two, the second
 * only has their `hiddenCount`.
 */
export function layOutBars(entriesByDay) {
  const bars = [];
  entriesByDay.forEach((entries, dayIndex) => {
    const previous = bars.at(-1);
    const position = { dayIndex, dayCount: 1 };
    if (entries.length > 1) {
      const second = entries.length > 2 ? { hiddenCount: entries.length - 1 } : entries[1];
      bars.push({ ...entries[0], ...position, laneIndex: 0 }, { ...second, ...position, laneIndex: 1 });
    } else if (entries.length === 1) {
      const continuesPrevious = entriesByDay[dayIndex - 1]?.length === 1 && previous.key === entries[0].key;
      if (continuesPrevious) previous.dayCount += 1;
      else bars.push({ ...entries[0], ...position });
    }
  });
  return bars;
}
