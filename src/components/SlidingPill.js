import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations, radius } from '../theme';

/** The pill behind the selected one of `count` equally wide siblings. */
export function SlidingPill({ index, count, style }) {
  const position = {
    left: `${(index / count) * 100}%`,
    width: `${100 / count}%`,
    transitionProperty: 'left',
    transitionDuration: useReducedMotion() ? 0 : durations.slide,
    transitionTimingFunction: 'ease-out',
  };
  return (
    <View style={StyleSheet.absoluteFill}>
      {index >= 0 && <Animated.View style={[styles.pill, position, style]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.full },
});
