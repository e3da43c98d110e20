import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

const LINE_SPACING = 8;

/** Fills its parent with diagonal lines, which mark time that is not available. */
export function Hatching() {
  const patternId = `hatching${useId().replace(/\W/g, '')}`;
  const color = useTheme().colorBorderStrong;
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Pattern
          id={patternId}
          width={LINE_SPACING}
          height={LINE_SPACING}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Line x1={1} x2={1} y1={0} y2={LINE_SPACING} stroke={color} strokeOpacity={0.3} />
        </Pattern>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
