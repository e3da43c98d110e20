import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  QueryContent,
  RowDivider,
  ScreenScroll,
  SectionHeading,
} from '../../../components';
import { formatLongDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { countNotes } from '../lib/dayNotes';
import { formatMinuteCount } from '../lib/labels';
import { getDurationMinutes } from '../lib/wallClock';
import { belongsToDay } from '../lib/weekLayout';
import { DayNoteRows } from './DayNotes';
import { ShiftRow } from './ShiftRow';
import { WeekStrip } from './WeekStrip';

const MAX_NOTE_COUNT = 5;

function AgendaDay({ date, shifts, notes, directory, onAssignmentPress, onNotesPress, onProjectPress }) {
  const today = useToday();
  const noteCount = countNotes(notes);
  const isEmpty = shifts.length + noteCount === 0;
  const emptyLabel = isEmpty && (
    <AppText variant="caption" isSecondary>
      Nothing planned
    </AppText>
  );
  return (
    <View>
      <RowDivider inset={0} />
      <View style={styles.heading}>
        <SectionHeading title={date === today ? 'Today' : formatLongDate(date)} trailing={emptyLabel} />
      </View>
      {shifts.map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          tone={directory.getTone(shift)}
          title={directory.getTitle(shift)}
          subtitle={formatMinuteCount(getDurationMinutes(shift))}
          style={styles.row}
          onPress={() => onAssignmentPress(shift)}
        />
      ))}
      <DayNoteRows
        notes={notes}
        directory={directory}
        maxCount={MAX_NOTE_COUNT}
        onProjectPress={onProjectPress}
        rowStyle={styles.noteRow}
      />
      {noteCount > MAX_NOTE_COUNT && (
        <ActionButton
          variant="text"
          tone="primary"
          isCompact
          label={`Show all ${noteCount}`}
          onPress={() => onNotesPress(date)}
        />
      )}
    </View>
  );
}

/**
 * The member's own shifts and the notes of each day, as a list: an employee's week, and every view
 * while the `resources` module is off. Other props go to each day.
 */
export function AgendaView({ calendar, date, isWholeWeek, getNotes, onDateChange, onDayPress, ...dayProps }) {
  const { member } = useSession();
  const { query, days, resources, directory } = calendar;
  const assignments = resources.find(({ id }) => id === member.id)?.assignments ?? [];
  return (
    <>
      <View style={styles.strip}>
        <WeekStrip days={days} date={date} onDateChange={onDateChange} onDayPress={onDayPress} />
      </View>
      <QueryContent query={query}>
        {() => (
          <ScreenScroll query={query}>
            <View>
              {days
                .filter((day) => isWholeWeek || day.date === date)
                .map((day) => (
                  <AgendaDay
                    key={day.date}
                    date={day.date}
                    shifts={assignments.filter((assignment) => belongsToDay(assignment, day))}
                    notes={getNotes(day.date)}
                    directory={directory}
                    {...dayProps}
                  />
                ))}
            </View>
          </ScreenScroll>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: 12, marginBottom: 8 },
  heading: { marginHorizontal: -4 },
  // Lines a note's text up with that of a shift.
  noteRow: { gap: 32 },
  row: { paddingHorizontal: 0 },
});
