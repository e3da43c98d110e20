import { View } from 'react-native';

import { AppText, Icon, IconTile, ListRow, ModalSheet, Row, Touchable } from '../../../components';
import { formatLongDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { useSession, useToday } from '../../../runtime';
import { makeStyles, radius, SCREEN_MARGIN } from '../../../theme';
import { countNotes } from '../lib/dayNotes';
import { formatLeavePeriod, getLeaveLabel } from '../lib/labels';

const HOLIDAY = { icon: 'gift', tone: 'violet' };
const DEADLINE = { icon: 'flag', tone: 'primary' };
const LEAVE = { icon: 'sunny', tone: 'warning' };
const MAX_SHEET_ROW_COUNT = 100;
const FLUSH_ROW = { paddingHorizontal: 0 };

function summarizeNotes({ holiday, deadlines, leave }, directory) {
  const getAbsentees = () =>
    leave.length === 1 ? directory.getResource(leave[0].memberId).shortName : leave.length;
  return [
    holiday && { ...HOLIDAY, text: holiday.name },
    deadlines.length > 0 && {
      ...DEADLINE,
      text: `${deadlines.length === 1 ? deadlines[0].title : formatCount(deadlines.length, 'task')} due`,
    },
    leave.length > 0 && { ...LEAVE, text: `${getAbsentees()} ${getLeaveLabel(leave[0]).toLowerCase()}` },
  ].filter(Boolean);
}

/** One line about the day's holiday, deadlines and leave. */
export function DayNotesBar({ notes, directory, onPress }) {
  const styles = useStyles();
  if (countNotes(notes) === 0) return null;
  return (
    <Touchable onPress={onPress} hitSlop={6} style={styles.bar}>
      {summarizeNotes(notes, directory).map(({ icon, tone, text }) => (
        <Row key={icon} gap={6} style={icon === LEAVE.icon ? styles.fixedNote : styles.note}>
          <Icon name={icon} size={15} tone={tone} />
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.note}>
            {text}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
}

/** A row for each of `notes`, up to `maxCount`. */
export function DayNoteRows({ notes, directory, maxCount, rowStyle, onProjectPress }) {
  const { timeZone } = useSession();
  const today = useToday();
  const { holiday, deadlines, leave } = notes;
  const rows = [
    ...(holiday ? [{ ...HOLIDAY, key: holiday.date, title: holiday.name, subtitle: 'Company holiday' }] : []),
    ...deadlines.map((deadline) => ({
      ...DEADLINE,
      key: deadline.id,
      title: deadline.title,
      subtitle: `Due · ${directory.getTitle(deadline)}`,
      hasChevron: true,
      onPress: () => onProjectPress(deadline.projectId),
    })),
    ...leave.map((entry) => ({
      ...LEAVE,
      key: entry.id,
      title: directory.getResource(entry.memberId).name,
      subtitle: `${getLeaveLabel(entry)} · ${formatLeavePeriod(entry, timeZone, today)}`,
    })),
  ];
  return rows
    .slice(0, maxCount)
    .map(({ key, icon, tone, ...row }) => (
      <ListRow
        key={key}
        leading={<IconTile icon={icon} tone={tone} />}
        style={[FLUSH_ROW, rowStyle]}
        {...row}
      />
    ));
}

/** `sheet` is from `useSheet`, with the value `{ date, notes }`. */
export function DayNotesSheet({ sheet, directory, onProjectPress }) {
  if (!sheet.value) return null;
  const { date, notes } = sheet.value;
  const hiddenCount = countNotes(notes) - MAX_SHEET_ROW_COUNT;

  function handleProjectPress(projectId) {
    sheet.close();
    onProjectPress(projectId);
  }

  return (
    <ModalSheet {...sheet.props} icon="calendar" title={formatLongDate(date)}>
      <View>
        <DayNoteRows
          notes={notes}
          directory={directory}
          maxCount={MAX_SHEET_ROW_COUNT}
          onProjectPress={handleProjectPress}
        />
      </View>
      {hiddenCount > 0 && (
        <AppText isSecondary>And {hiddenCount} more. Filter by project to see them.</AppText>
      )}
    </ModalSheet>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    marginTop: 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 10,
    borderRadius: radius.tile,
    backgroundColor: theme.colorBackground,
  },
  note: { flexShrink: 1 },
  fixedNote: { maxWidth: '60%' },
}));
