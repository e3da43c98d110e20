import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ActionButton,
  AppText,
  Icon,
  IconButton,
  ModalSheet,
  RangeCalendar,
  Row,
  SegmentedControl,
  Touchable,
  useSheet,
} from '../../../components';
import { formatDateAs } from '../../../lib/dates';
import { useToday } from '../../../runtime';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, useTheme } from '../../../theme';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

/** The width of the controls beside the month, and of one of its letters. */
const CONTROLS_WIDTH = 250;
const LETTER_WIDTH = 17;

function formatMonth(date, today, maxLength) {
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDateAs(date, 'MMM ’YY');
  const month = formatDateAs(date, 'MMMM');
  return month.length <= maxLength ? month : formatDateAs(date, 'MMM');
}

/** The month, which opens a date picker, the switch between day and week, and "+" if `onAdd` is set. */
export function CalendarBar({ date, onDateChange, view, onViewChange, onAdd }) {
  const today = useToday();
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const dateSheet = useSheet();

  function selectDate(selectedDate) {
    onDateChange(selectedDate);
    dateSheet.close();
  }

  return (
    <Row gap={8} style={styles.bar}>
      <View style={styles.title}>
        <Touchable
          aria-label={`${formatDateAs(date, 'MMMM YYYY')}, go to a date`}
          onPress={() => dateSheet.open()}
          style={styles.month}
        >
          <AppText variant="titleLarge" numberOfLines={1} adjustsFontSizeToFit style={styles.monthText}>
            {formatMonth(date, today, (width - CONTROLS_WIDTH) / LETTER_WIDTH)}
          </AppText>
          <Icon name="chevron-down" size={18} color={theme.colorTextSecondary} />
        </Touchable>
      </View>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={onViewChange} style={styles.segments} />
      {onAdd && <IconButton variant="primary" icon="add" label="New assignment" onPress={onAdd} />}
      <ModalSheet {...dateSheet.props} icon="calendar" title="Go to a date">
        <RangeCalendar from={date} onDatePress={selectDate} />
        <ActionButton variant="muted" label="Today" onPress={() => selectDate(today)} />
      </ModalSheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN },
  title: { flex: 1, paddingLeft: 4 },
  month: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH_TARGET_SIZE },
  monthText: { flexShrink: 1 },
  segments: { width: 128 },
});
