import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durations, radius, useTheme } from '../theme';

const clampFraction = (value) => Math.min(Math.max(value || 0, 0), 1);

const getAccessibilityProps = (fraction, label) => ({
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.round(fraction * 100),
});

/** `value` is from 0 to 1. */
export function LinearProgress({ value, tone = 'primary', label, style }) {
  const theme = useTheme();
  const fraction = clampFraction(value);
  const fill = {
    width: `${fraction * 100}%`,
    backgroundColor: theme.tones[tone].graphic,
    transitionProperty: 'width',
    transitionDuration: useReducedMotion() ? 0 : durations.progress,
  };
  return (
    <View
      accessible
      {...getAccessibilityProps(fraction, label)}
      style={[styles.bar, { backgroundColor: theme.colorSurfaceMuted }, style]}
    >
      <Animated.View style={[styles.bar, fill]} />
    </View>
  );
}

/** `value` is from 0 to 1. `children` are centred in the ring. `color` and `trackColor` replace the tone's. */
export function CircularProgress({
  value,
  size = 88,
  strokeWidth = 9,
  tone = 'primary',
  color,
  trackColor,
  label,
  children,
}) {
  const theme = useTheme();
  const fraction = clampFraction(value);
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View {...getAccessibilityProps(fraction, label)} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ringGraphic}>
        <Circle {...ring} stroke={trackColor ?? theme.colorSurfaceMuted} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={color ?? theme.tones[tone].graphic}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringGraphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
