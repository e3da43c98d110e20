import { addDays, formatTime, toInstant, toLocalDate } from '../../../lib/dates';
import { getDurationMinutes, MINUTES_PER_DAY } from './wallClock';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Returns the values of a new assignment. `initialValues` may set any of them, and `memberId` or `assetId`. */
export function getNewFormValues({ memberId, assetId, ...initialValues }, today) {
  return {
    kind: assetId ? 'asset' : 'member',
    memberIds: memberId ? [memberId] : [],
    assetIds: assetId ? [assetId] : [],
    projectId: null,
    date: today,
    startTime: '08:00',
    endTime: '16:00',
    endDate: null,
    isRepeated: false,
    weekdays: MONDAY_TO_FRIDAY,
    until: null,
    ...initialValues,
  };
}

export function getFormValues(assignment, timeZone) {
  const { memberId, assetId, projectId = null, start, end } = assignment;
  return getNewFormValues({
    memberId,
    assetId,
    projectId,
    date: toLocalDate(start, timeZone),
    startTime: formatTime(start, timeZone),
    endTime: formatTime(end, timeZone),
    endDate: getDurationMinutes(assignment) >= MINUTES_PER_DAY ? toLocalDate(end, timeZone) : null,
  });
}

/** Without an `endDate`, an end at or before the start is on the next day. */
export const endsOnNextDay = ({ startTime, endTime, endDate }) => !endDate && endTime <= startTime;

/** @returns {import('../../../api/schema').components['schemas']['AssignmentSeriesCreate']} */
export function toSeries(values, timeZone) {
  const { kind, date, isRepeated, weekdays, until } = values;
  const endDate = values.endDate ?? addDays(date, Number(endsOnNextDay(values)));
  return {
    memberIds: kind === 'member' ? values.memberIds : [],
    assetIds: kind === 'asset' ? values.assetIds : [],
    projectId: values.projectId,
    start: toInstant(date, values.startTime, timeZone),
    end: toInstant(endDate, values.endTime, timeZone),
    ...(isRepeated && { repeat: { weekdays, until } }),
  };
}

export const listResourceIds = ({ memberIds, assetIds }) => [...memberIds, ...assetIds];

/** Returns the fields of the one assignment that `series` describes. */
export function toAssignmentValues({ memberIds, assetIds, projectId, start, end }) {
  return { memberId: memberIds[0] ?? null, assetId: assetIds[0] ?? null, projectId, start, end };
}
