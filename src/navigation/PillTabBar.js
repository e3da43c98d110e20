import { View } from 'react-native';

import { AppText, Icon, SlidingPill, Touchable } from '../components';
import { makeStyles, useTheme } from '../theme';

export function PillTabBar({ state, navigation, insets, tabs }) {
  const styles = useStyles();
  const theme = useTheme();
  const selectedName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingPill
          index={tabs.findIndex(({ name }) => name === selectedName)}
          count={tabs.length}
          style={styles.pill}
        />
        {tabs.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? theme.tones.primary.text : theme.colorTextSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <AppText variant="captionSmall" color={color} maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: {
    paddingTop: 7,
    paddingHorizontal: 12,
    borderTopWidth: 1,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurface,
  },
  tabs: { flexDirection: 'row' },
  pill: { backgroundColor: theme.tones.primary.soft },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
