import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, RowGroup, Section } from '../../../components';
import { formatDate, formatTime, toLocalDate } from '../../../lib/dates';
import { openTab } from '../../../navigation/openTab';
import { useSession, useToday } from '../../../runtime';
import { getFirstName, useMemberNames } from '../../member';
import { getProjectTone } from '../../project';
import { formatMinuteCount, joinNames } from '../lib/labels';
import { getDurationMinutes } from '../lib/wallClock';
import { SHIFT_TEXT_INSET, ShiftRow } from './ShiftRow';

/** The Home section with the member's own shifts. */
export function TodayShifts({ home }) {
  const navigation = useNavigation();
  const { timeZone, hasModule } = useSession();
  const today = useToday();
  const getMemberName = useMemberNames();
  if (!home?.schedule) return null;

  const { shifts, nextStart } = home.schedule;
  const nextDate = nextStart && toLocalDate(nextStart, timeZone);
  const openCalendar = (date) => openTab(navigation, 'Calendar', { date });
  const link = hasModule('attendance') && {
    linkLabel: 'Timesheet',
    onLinkPress: () => navigation.navigate('Timesheet'),
  };

  function describeShift(shift) {
    const names = shift.colleagueIds.map((id) => getFirstName(getMemberName(id))).filter(Boolean);
    return names.length > 0
      ? `With ${joinNames(names, shift.colleagueCount)}`
      : formatMinuteCount(getDurationMinutes(shift));
  }

  // Without signal overnight, the cached section is that of an earlier day; the Calendar may have today.
  const isCurrent = home.date === today;
  const nextShiftText = nextDate
    ? `Next: ${formatDate(nextDate, today)}, ${formatTime(nextStart, timeZone)}`
    : 'Open the calendar';
  return (
    <Section title="Today’s shifts" {...link}>
      <RowGroup dividerInset={SHIFT_TEXT_INSET}>
        {!isCurrent && (
          <ListRow
            leading={<IconTile icon="calendar" />}
            title="See today in the calendar"
            hasChevron
            onPress={() => openCalendar(today)}
          />
        )}
        {isCurrent &&
          shifts.map((shift) => (
            <ShiftRow
              key={shift.id}
              shift={shift}
              tone={shift.projectId ? getProjectTone(shift.projectId) : 'neutral'}
              title={shift.projectName ?? 'Shift'}
              subtitle={describeShift(shift)}
              onPress={() => openCalendar(today)}
            />
          ))}
        {isCurrent && shifts.length === 0 && (
          <ListRow
            leading={<IconTile icon="calendar" />}
            title="No shift today"
            subtitle={nextShiftText}
            hasChevron
            onPress={() => openCalendar(nextDate ?? today)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
