import { ScrollView, View } from 'react-native';

import { makeStyles, radius, SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. For a screen's `header`. */
export function TopTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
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
