import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';

import { makeStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';

const COLUMN_RADIUS = 7;
const MIN_COLUMN_HEIGHT = 4;
const LABEL_HEIGHT = 20;

function Column({ height, isHatched }) {
  const theme = useTheme();
  const fillId = `column${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height={height}>
      <Defs>
        {isHatched ? (
          <Pattern
            id={fillId}
            width={8}
            height={8}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={8} height={8} fill={theme.tones.warning.soft} />
            <Rect width={3} height={8} fill={theme.tones.warning.graphic} />
          </Pattern>
        ) : (
          <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={theme.colorHeroStart} />
            <Stop offset="1" stopColor={theme.colorHeroEnd} />
          </LinearGradient>
        )}
      </Defs>
      <Rect width="100%" height={height} rx={Math.min(COLUMN_RADIUS, height / 2)} fill={`url(#${fillId})`} />
    </Svg>
  );
}

/** `columns` are `{ key, label, value, valueLabel, isHatched }`. `height` is that of the tallest. */
export function ColumnChart({ columns, height = 104 }) {
  const styles = useStyles();
  const maxValue = Math.max(...columns.map((column) => column.value));
  return (
    <Row gap={2} align="flex-end" style={{ minHeight: height + 2 * LABEL_HEIGHT }}>
      {columns.map(({ key, label, value, valueLabel, isHatched }) => (
        <View key={key} accessible aria-label={`${label}: ${valueLabel ?? value}`} style={styles.cell}>
          {value > 0 && (
            <AppText
              variant="captionSmall"
              tone={isHatched ? 'warning' : undefined}
              maxFontSizeMultiplier={1.2}
            >
              {valueLabel}
            </AppText>
          )}
          <View style={styles.column}>
            {value > 0 ? (
              <Column
                height={Math.max((value / maxValue) * height, MIN_COLUMN_HEIGHT)}
                isHatched={isHatched}
              />
            ) : (
              <View style={styles.baseline} />
            )}
          </View>
          <AppText variant="captionSmall" weight={500} isSecondary maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  cell: { flex: 1, alignItems: 'center', gap: 4 },
  column: { width: '80%', maxWidth: 28 },
  baseline: { height: MIN_COLUMN_HEIGHT, borderRadius: 2, backgroundColor: theme.colorBorder },
}));
