import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, Touchable } from '../../../components';
import { addDays, formatDateAs, formatLongDate, isWeekend } from '../../../lib/dates';
import { useToday } from '../../../runtime';
import { makeStyles, radius, useTheme } from '../../../theme';

const SWIPE_ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 48;

function DayButton({ date, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const theme = useTheme();
  const textProps = {
    color: isSelected ? theme.colorOnInverse : undefined,
    tone: isToday ? 'primary' : undefined,
    maxFontSizeMultiplier: 1.2,
  };
  return (
    <Touchable
      aria-label={formatLongDate(date)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText variant="captionSmall" weight={500} isSecondary {...textProps}>
          {formatDateAs(date, 'ddd')}
        </AppText>
        <AppText variant="heading" isSecondary={isWeekend(date)} {...textProps}>
          {formatDateAs(date, 'D')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The seven `days`. A swipe goes to the week before or after; the date picker does the same without one. */
export function WeekStrip({ days, date, onDateChange, onDayPress = onDateChange }) {
  const styles = useStyles();
  const today = useToday();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .withTestId('week-swipe')
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onDateChange(addDays(date, translationX < 0 ? 7 : -7));
    });
  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.strip}>
        {days.map((day) => (
          <DayButton
            key={day.date}
            date={day.date}
            isSelected={day.date === date}
            isToday={day.date === today}
            onPress={() => onDayPress(day.date)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((theme) => ({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  pill: {
    width: '94%',
    maxWidth: 48,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  selectedPill: { backgroundColor: theme.colorInverse },
}));
