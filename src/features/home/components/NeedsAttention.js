import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, MetricTile, Row, RowGroup, Section, useAreaEntries } from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { useSession } from '../../../runtime';

export function NeedsAttention({ home }) {
  const navigation = useNavigation();
  const session = useSession();
  const entries = useAreaEntries('attentionTiles');
  if (!home || entries.length === 0) return null;

  const tiles = entries.map(({ getTile }) => getTile(home, session)).filter((tile) => tile?.count > 0);
  return (
    <Section title="Needs attention">
      {tiles.length === 0 ? (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="checkmark-circle" tone="success" />}
            title="All clear"
            subtitle="Nothing is waiting for you."
          />
        </RowGroup>
      ) : (
        <Row wraps align="stretch">
          {tiles.map(({ count, open, ...tile }) => (
            <MetricTile
              key={tile.label}
              {...tile}
              value={formatNumber(count)}
              onPress={() => open(navigation)}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}
