import { View } from 'react-native';

import { useTheme } from '../theme';
import { AppText } from './AppText';
import { HeroGradient } from './HeroCard';
import { Icon } from './Icon';

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

/** A filled icon on its tone's soft colour. The tones `hero` and `inverse` are solid. */
export function IconTile({ icon, tone = 'neutral', size = 40, isRound }) {
  const theme = useTheme();
  const shape = { ...CENTERED, width: size, height: size, borderRadius: isRound ? size / 2 : size * 0.3 };
  const iconSize = Math.round(size * 0.54);
  if (tone === 'hero') {
    return (
      <HeroGradient style={shape}>
        <Icon name={icon} size={iconSize} color={theme.colorOnHero} />
      </HeroGradient>
    );
  }
  const colors =
    tone === 'inverse' ? { soft: theme.colorInverse, text: theme.colorOnInverse } : theme.tones[tone];
  return (
    <View style={[shape, { backgroundColor: colors.soft }]}>
      <Icon name={icon} size={iconSize} color={colors.text} />
    </View>
  );
}

/** A weekday or month (`caption`) above a day of the month. */
export function DateTile({ caption, day }) {
  const shape = {
    ...CENTERED,
    minWidth: 40,
    minHeight: 44,
    borderRadius: 12,
    backgroundColor: useTheme().colorSurfaceMuted,
  };
  return (
    <View style={shape}>
      <AppText variant="captionSmall" isSecondary>
        {caption}
      </AppText>
      <AppText variant="heading" style={{ lineHeight: 20 }}>
        {day}
      </AppText>
    </View>
  );
}
