import { useNavigation } from '@react-navigation/native';

import { useToday } from '../../../runtime';

/** Returns `openTimesheet(memberId)`, which shows the latest day of `range` that is not in the future. */
export function useOpenTimesheet(range) {
  const navigation = useNavigation();
  const today = useToday();
  return (memberId) =>
    navigation.navigate('Timesheet', { memberId, date: range.to < today ? range.to : today });
}
