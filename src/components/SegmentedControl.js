import { View } from 'react-native';

import { makeStyles, radius, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlidingPill } from './SlidingPill';
import { Touchable } from './Touchable';

/** Two or three `options` of `{ value, label, icon }`. Set `isOnBackground` outside a card or sheet. */
export function SegmentedControl({ options, value, onChange, isOnBackground, style }) {
  const styles = useStyles();
  const theme = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" style={[styles.track, isOnBackground && styles.trackOnBackground, style]}>
      <View style={styles.segments}>
        <SlidingPill index={selectedIndex} count={options.length} style={styles.pill} />
        {options.map((option, index) => {
          const color = index === selectedIndex ? theme.colorText : theme.colorTextSecondary;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={index === selectedIndex}
              hitSlop={{ top: 4, bottom: 4 }}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              {option.icon && <Icon name={option.icon} size={17} color={color} />}
              <AppText
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: { padding: 4, borderRadius: radius.full, backgroundColor: theme.colorSurfaceMuted },
  trackOnBackground: { backgroundColor: theme.dark ? theme.colorSurfaceMuted : theme.colorBorder },
  segments: { flexDirection: 'row' },
  pill: { backgroundColor: theme.colorSurfaceRaised, boxShadow: '0 1px 4px rgba(16, 24, 40, 0.14)' },
  segment: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
  label: { flexShrink: 1 },
}));
