import { Pressable, StyleSheet, View } from 'react-native';

import { isWeekend } from '../../../../lib/dates';
import { makeStyles, useTheme } from '../../../../theme';
import { NAME_COLUMN_WIDTH } from '../../lib/weekLayout';

/**
 * A row of the week grid: `leading` in the name column, a button for each of `days`, and `children` drawn
 * over those. `getLabel(day, dayIndex)` and `renderCell(day)` give a button's label and content.
 */
export function WeekCells({ days, height, leading, getLabel, renderCell, onDayPress, children }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.row, { height }]}>
      <View aria-hidden style={styles.leading}>
        {leading}
      </View>
      <View style={styles.days}>
        {days.map((day, dayIndex) => (
          <Pressable
            key={day.date}
            role="button"
            aria-label={getLabel(day, dayIndex)}
            onPress={() => onDayPress(day.date)}
            style={({ pressed }) => [
              styles.cell,
              isWeekend(day.date) && styles.weekend,
              pressed && { backgroundColor: theme.tones.primary.soft },
            ]}
          >
            {renderCell?.(day)}
          </Pressable>
        ))}
        <View aria-hidden style={styles.overlay}>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.colorBorder },
  leading: { width: NAME_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 1 },
  days: { flex: 1, flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colorBorder,
  },
  weekend: { backgroundColor: theme.colorBackground },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
