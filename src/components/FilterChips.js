// In a sheet on Android, the sheet's drag gesture would cancel React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { formatNumber } from '../lib/numbers';
import { makeStyles, radius, SCREEN_MARGIN, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Chip({ label, count, isSelected, role = 'radio', onPress }) {
  const styles = useStyles();
  const theme = useTheme();
  const selectedColor = isSelected ? theme.colorOnInverse : undefined;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={selectedColor}>
        {label}
      </AppText>
      {count != null && (
        <AppText variant="label" weight={500} isSecondary color={selectedColor}>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

/** `options` are `{ value, label, count }`. The row scrolls past the margin of its parent. */
export function FilterChips({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurface,
  },
  selected: { backgroundColor: theme.colorInverse, borderColor: theme.colorInverse },
}));
