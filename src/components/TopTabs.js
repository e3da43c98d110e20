import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, radius, SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. For a screen's `header`. */
export function TopTabs({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const windowWidth = useWindowDimensions().width;

  // A screen that mounts a new bar for each tab would otherwise leave the selected one off screen.
  function revealTab({ nativeEvent: { layout } }) {
    if (layout.x + layout.width > windowWidth)
      scrollRef.current.scrollTo({ x: layout.x - windowWidth / 2, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? revealTab : undefined}
            style={styles.tab}
          >
            <AppText weight={isSelected ? 700 : 600} isSecondary={!isSelected}>
              {option.label}
            </AppText>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderColor: theme.colorBorder,
  },
  barContent: { paddingHorizontal: 8 },
  tab: { minHeight: 48, minWidth: 48, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 11 },
  underline: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 0,
    height: 3,
    borderRadius: radius.full,
    backgroundColor: theme.tones.primary.graphic,
  },
}));
