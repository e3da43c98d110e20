import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { makeStyles, radius, useTheme } from '../theme';

const CIRCLE_SIZES = [300, 220, 140];

/** The brand's diagonal gradient. Text on it is `colorOnHero`. */
export function HeroGradient(props) {
  const { colorHeroStart, colorHeroEnd } = useTheme();
  return (
    <LinearGradient
      colors={[colorHeroStart, colorHeroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

export function HeroCard({ style, children, ...props }) {
  const styles = useStyles();
  return (
    <HeroGradient style={[styles.card, style]} {...props}>
      {CIRCLE_SIZES.map((size) => (
        <View
          key={size}
          style={[styles.circle, { width: size, height: size, top: 56 - size / 2, right: 56 - size / 2 }]}
        />
      ))}
      {children}
    </HeroGradient>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { padding: 18, borderRadius: radius.hero, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radius.full, backgroundColor: theme.colorHeroDecoration },
}));
