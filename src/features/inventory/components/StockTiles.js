import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, IconTile, Row, Stack, SurfaceCard } from '../../../components';

const NARROW_SCREEN_WIDTH = 360;
const MAX_LARGE_VALUE_LENGTH = 7;
const MAX_VALUE_LENGTH_BESIDE_ICON = 9;

/** A row of `tiles` (`{ icon, tone, value, label }`) that is lower than one of `MetricTile`. */
export function StockTiles({ tiles }) {
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const valueLength = Math.max(...tiles.map(({ value }) => value.length));
  const hasIcons = tiles.length === 1 || (!isNarrowScreen && valueLength <= MAX_VALUE_LENGTH_BESIDE_ICON);
  return (
    <Row align="stretch">
      {tiles.map(({ icon, tone, value, label }) => (
        <SurfaceCard key={label} accessible style={styles.tile}>
          {hasIcons && <IconTile icon={icon} tone={tone} />}
          <Stack gap={0} isFlexible>
            <AppText
              variant={valueLength > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
            <AppText variant="caption" isSecondary>
              {label}
            </AppText>
          </Stack>
        </SurfaceCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
