import Svg, { Path } from 'react-native-svg';
import { View } from 'react-native';

import { useTheme } from '../theme';
import { HeroGradient } from './HeroCard';

const HALF_MARK = 'M25.75 13H51l-4.5 9H25.75a2.75 2.75 0 0 0 0 5.5H33l-4.5 9h-2.75a11.75 11.75 0 0 1 0-23.5z';

/** `isOnHero` gives the dark tile, for the orange gradient. */
export function Logo({ size = 44, isOnHero }) {
  const theme = useTheme();
  const Tile = isOnHero ? View : HeroGradient;
  return (
    <Tile style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: theme.colorInk }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={HALF_MARK} fill={theme.colorWhite} />
        <Path
          d={HALF_MARK}
          transform="rotate(180 32 32)"
          fill={isOnHero ? theme.colorPrimary : theme.colorInk}
        />
      </Svg>
    </Tile>
  );
}
