import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme';

// Drawn in a square of 280 units. The mask dims what lies outside the frame's round corners.
const MASK =
  'M0 0H280V280H0ZM36 3A33 33 0 0 0 3 36V244A33 33 0 0 0 36 277H244A33 33 0 0 0 277 244V36A33 33 0 0 0 244 3Z';
const BRACKETS =
  'M3 64V36A33 33 0 0 1 36 3H64M216 3H244A33 33 0 0 1 277 36V64M277 216V244A33 33 0 0 1 244 277H216M64 277H36A33 33 0 0 1 3 244V216';

export function ViewfinderFrame({ size, hasError }) {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 280 280" style={{ pointerEvents: 'none' }}>
      <Path d={MASK} fill={theme.colorScrim} fillRule="evenodd" />
      <Path
        d={BRACKETS}
        fill="none"
        stroke={hasError ? theme.tones.danger.text : theme.colorPrimary}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
