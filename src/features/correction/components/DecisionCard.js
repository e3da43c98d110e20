import { StyleSheet } from 'react-native';

import { ActionButton, ListRow, Row, Stack, SurfaceCard } from '../../../components';

/** A row, its facts, and the `actions` (`ActionButton` props) that decide on it. Other props go to the row. */
export function DecisionCard({ actions = [], children, ...rowProps }) {
  return (
    <SurfaceCard isFlush>
      <ListRow {...rowProps} style={styles.row} />
      <Stack style={styles.body}>
        {children}
        {actions.length > 0 && (
          <Row gap={8} align="stretch">
            {actions.map((action) => (
              <ActionButton key={action.label} isCompact style={styles.action} {...action} />
            ))}
          </Row>
        )}
      </Stack>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 14, paddingBottom: 12 },
  body: { paddingHorizontal: 16, paddingBottom: 16 },
  action: { flex: 1 },
});
