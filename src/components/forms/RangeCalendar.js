import { useState } from 'react';
import { View } from 'react-native';

import {
  addDays,
  addMonths,
  formatDateAs,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  isWeekend,
  listDates,
} from '../../lib/dates';
import { useToday } from '../../runtime';
import { makeStyles, radius, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns the range after a tap on `date`: the first tap picks one day, and a tap on a later day extends it. */
export function selectRangeDate({ from, to }, date) {
  return from && from === to && date > from ? { from, to: date } : { from: date, to: date };
}

function clampDate(date, minDate, maxDate) {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

function Day({ date, from, to, isToday, isMuted, isDisabled, onPress }) {
  const styles = useStyles();
  const theme = useTheme();
  const isEnd = date === from || date === to;
  const isInRange = Boolean(from) && date >= from && date <= to;
  return (
    <Touchable
      aria-label={formatDateAs(date, 'dddd D MMMM YYYY')}
      aria-selected={isInRange}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isInRange && (
        <View style={[styles.band, date === from && styles.bandStart, date === to && styles.bandEnd]} />
      )}
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isEnd && styles.rangeEnd,
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          weight={isEnd || (isInRange && !isMuted) ? 700 : 500}
          tone={isInRange && !isMuted ? 'primary' : undefined}
          color={isEnd ? theme.colorOnPrimary : undefined}
          isSecondary={isMuted}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A month with the range `from` to `to` marked. Weekends and `mutedDates`, such as holidays, are greyed. */
export function RangeCalendar({ from, to = from, minDate, maxDate, mutedDates = [], onDatePress }) {
  const styles = useStyles();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(from ?? clampDate(today, minDate, maxDate)));
  const monthEnd = getMonthEnd(monthStart);
  const weekStarts = listDates(getWeekStart(monthStart), monthEnd).filter((_, index) => index % 7 === 0);
  return (
    <View>
      <Row>
        <IconButton
          variant="muted"
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.flexible}>
          {formatDateAs(monthStart, 'MMMM YYYY')}
        </AppText>
        <IconButton
          variant="muted"
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="captionSmall"
            weight={500}
            isSecondary
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.flexible}
          >
            {label}
          </AppText>
        ))}
      </Row>
      {weekStarts.map((weekStart) => (
        <Row key={weekStart} gap={0}>
          {listDates(weekStart, addDays(weekStart, 6)).map((date) =>
            date < monthStart || date > monthEnd ? (
              <View key={date} style={styles.cell} />
            ) : (
              <Day
                key={date}
                date={date}
                from={from}
                to={to}
                isToday={date === today}
                isMuted={isWeekend(date) || mutedDates.includes(date)}
                isDisabled={date < minDate || date > maxDate}
                onPress={onDatePress}
              />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  flexible: { flex: 1 },
  weekdays: { marginTop: 12, marginBottom: 4 },
  cell: { flex: 1, height: 48, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: theme.tones.primary.soft,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: '100%',
    maxWidth: 44,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  today: { borderWidth: 1, borderColor: theme.colorBorderStrong },
  rangeEnd: { borderWidth: 0, backgroundColor: theme.colorPrimary },
  disabled: { opacity: 0.35 },
}));
