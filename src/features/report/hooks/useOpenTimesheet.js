import { useNavigation } from '@react-navigation/native';

import { addDays } from '../../../lib/dates';
import { useToday } from '../../../runtime';

/** Returns `openTimesheet(memberId)`, which shows the latest past day of `range`, or else its first day. */
export function useOpenTimesheet({ from, to }) {
  const navigation = useNavigation();
  const yesterday = addDays(useToday(), -1);
  const lastPastDate = to < yesterday ? to : yesterday;
  const date = lastPastDate < from ? from : lastPastDate;
  return (memberId) => navigation.navigate('Timesheet', { memberId, date });
}
