import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText, Icon, Stack } from '../../../components';
import { formatLongDate, formatTime, toLocalDate } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { durations, radius, useTheme } from '../../../theme';

const SHORT_SCREEN_HEIGHT = 700;
const CIRCLES = [
  { scale: 1, opacity: 0.1 },
  { scale: 0.76, opacity: 0.16 },
  { scale: 0.52, opacity: 1 },
];
const ENTRANCE = {
  animationName: { from: { transform: [{ scale: 0.6 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: durations.slide,
  animationTimingFunction: 'ease-out',
};

/** The large mark and time of Scan confirmation. */
export function ScanHeadline({ event, tone }) {
  const theme = useTheme();
  const { timeZone } = useSession();
  const isMotionReduced = useReducedMotion();
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 112 : 180;
  return (
    <Stack gap={0} align="center" style={styles.headline}>
      <Animated.View style={[styles.mark, { width: size, height: size }, !isMotionReduced && ENTRANCE]}>
        {CIRCLES.map(({ scale, opacity }) => (
          <View
            key={scale}
            style={[
              styles.circle,
              {
                width: size * scale,
                height: size * scale,
                opacity,
                backgroundColor: theme.tones[tone].graphic,
              },
            ]}
          />
        ))}
        <Icon
          name={event.isPendingSync ? 'cloud-upload' : 'checkmark-sharp'}
          size={Math.round(size * 0.3)}
          color={theme.colorSurface}
        />
      </Animated.View>
      <AppText variant="title" role="heading" tone={tone} align="center">
        {event.isPendingSync ? 'Saved on this phone' : `You’re clocked ${event.type}`}
      </AppText>
      <AppText variant="displayLarge" isTabular>
        {formatTime(event.at, timeZone)}
      </AppText>
      <AppText isSecondary>{formatLongDate(toLocalDate(event.at, timeZone))}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: 16 },
  mark: { alignItems: 'center', justifyContent: 'center', marginBottom: 16 },
  circle: { position: 'absolute', borderRadius: radius.full },
});
