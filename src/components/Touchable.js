import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be tapped. It shrinks and dims while pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const animateTo = (toValue) =>
    Animated.timing(pressProgress, { toValue, duration: durations.press, useNativeDriver: true }).start();
  const interpolateTo = (pressedValue) =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[
        style,
        { opacity: interpolateTo(0.8), transform: [{ scale: interpolateTo(isMotionReduced ? 1 : 0.98) }] },
      ]}
      {...props}
    />
  );
}
