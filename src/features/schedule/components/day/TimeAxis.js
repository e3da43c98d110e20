import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components';
import { useNow, useSession } from '../../../../runtime';
import { makeStyles, radius, useTheme } from '../../../../theme';
import { GUTTER_WIDTH, HOUR_HEIGHT, MINUTE_HEIGHT } from '../../lib/dayLayout';
import { formatMinute, getMinuteOfDay } from '../../lib/wallClock';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour);
const LABEL_HEIGHT = 20;

const useCurrentMinute = () => getMinuteOfDay(useNow(), useSession().timeZone);

/** The hour labels and lines behind the columns. With `isToday`, the current time replaces a label near it. */
export function HourLines({ isToday }) {
  const styles = useStyles();
  const currentMinute = useCurrentMinute();
  const isCovered = (hour) => isToday && Math.abs(hour * 60 - currentMinute) * MINUTE_HEIGHT < LABEL_HEIGHT;
  return HOURS.map((hour) => (
    <View key={hour} aria-hidden style={[styles.row, { top: hour * HOUR_HEIGHT - LABEL_HEIGHT / 2 }]}>
      <AppText
        variant="captionSmall"
        weight={500}
        isSecondary
        isTabular
        align="center"
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {isCovered(hour) ? '' : formatMinute(hour * 60)}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
}

export function CurrentTimeLine() {
  const styles = useStyles();
  const color = useTheme().colorOnPrimary;
  const minute = useCurrentMinute();
  return (
    <View aria-hidden style={[styles.row, { top: minute * MINUTE_HEIGHT - LABEL_HEIGHT / 2 }]}>
      <View style={styles.currentTime}>
        <AppText variant="captionSmall" weight={700} color={color} isTabular maxFontSizeMultiplier={1}>
          {formatMinute(minute)}
        </AppText>
      </View>
      <View style={styles.currentLine} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { width: GUTTER_WIDTH },
  hourLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: theme.colorBorder },
  currentTime: {
    width: GUTTER_WIDTH - 3,
    height: LABEL_HEIGHT,
    marginLeft: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: theme.colorPrimary,
  },
  currentLine: { flex: 1, height: 2, backgroundColor: theme.tones.primary.graphic },
}));
