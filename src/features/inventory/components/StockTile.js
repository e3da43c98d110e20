import { StyleSheet } from 'react-native';

import { AppText, IconTile, Stack, SurfaceCard } from '../../../components';

/** A lower `MetricTile`, with its icon beside the number. Put tiles in `<Row wraps align="stretch">`. */
export function StockTile({ icon, tone, value, label }) {
  return (
    <SurfaceCard accessible style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <Stack gap={0} isFlexible>
        <AppText variant={value.length > 7 ? 'heading' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="caption" isSecondary>
          {label}
        </AppText>
      </Stack>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
});
