import { StyleSheet } from 'react-native';

import { AppText, RowGroup, Section, Stack, ToneBadge } from '../../../components';
import { formatCount, formatNumber } from '../../../lib/numbers';

const ROW_PADDING = 16;

/** Draws `renderRow(row)` for each of `rows`, which are the first of `totalCount` rows of the file. */
export function RowSection({ title, tone, rows, totalCount, renderRow }) {
  if (totalCount === 0) return null;
  return (
    <Section title={title} trailing={<ToneBadge label={formatNumber(totalCount)} tone={tone} />}>
      <RowGroup dividerInset={ROW_PADDING}>
        {rows.map((row) => (
          <Stack key={row.rowNumber} gap={2} style={styles.row}>
            {renderRow(row)}
          </Stack>
        ))}
        {totalCount > rows.length && (
          <AppText variant="caption" isSecondary style={styles.row}>
            And {formatCount(totalCount - rows.length, 'more row')}
          </AppText>
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: ROW_PADDING, paddingVertical: 12 } });
