/**
 * Returns what `calendar` has on `date` besides assignments: `{ holiday, deadlines, leave }`.
 * A `projectId` keeps only that project's deadlines.
 */
export function getDayNotes(calendar, date, projectId) {
  return {
    holiday: calendar.holidays.find((holiday) => holiday.date === date),
    deadlines: calendar.deadlines.filter(
      (deadline) => deadline.dueDate === date && (!projectId || deadline.projectId === projectId),
    ),
    leave: calendar.leave.filter(({ startDate, endDate }) => startDate <= date && date <= endDate),
  };
}

export const countNotes = ({ holiday, deadlines, leave }) =>
  Number(Boolean(holiday)) + deadlines.length + leave.length;
