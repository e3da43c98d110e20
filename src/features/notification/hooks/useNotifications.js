import { useMemo } from 'react';

import { useRecordList } from '../../../api';
import { toLocalDate } from '../../../lib/dates';
import { compareText } from '../../../lib/search';
import { useSession } from '../../../runtime';
import { NOTIFICATIONS } from '../api/resources';

const compareNewestFirst = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt) || compareText(second.id, first.id);

function groupByDay(notifications, timeZone) {
  const days = [];
  for (const notification of notifications) {
    const date = toLocalDate(notification.createdAt, timeZone);
    if (days.at(-1)?.id !== date) days.push({ id: date, notifications: [] });
    days.at(-1).notifications.push(notification);
  }
  return days;
}

/** The inbox. `days` holds its items as `{ id, notifications }`, where `id` is the company's date. */
export function useNotifications() {
  const { timeZone } = useSession();
  const list = useRecordList({ ...NOTIFICATIONS, compare: compareNewestFirst });
  const days = useMemo(() => list.items && groupByDay(list.items, timeZone), [list.items, timeZone]);
  return { ...list, days };
}
