import { IconTile, ListRow, LoadingPlaceholder, RowGroup } from '../../../components';
import { useIsOnline } from '../../../offline';

/** Stands in for a section's `list` without rows: loading, not available, or empty (`title`). */
export function EmptySection({ list, isKnownEmpty, icon, title }) {
  const isOnline = useIsOnline();
  const leading = <IconTile icon={icon} />;
  if (list.items || isKnownEmpty) {
    return (
      <RowGroup>
        <ListRow title={title} leading={leading} />
      </RowGroup>
    );
  }
  if (isOnline && !list.error) return <LoadingPlaceholder shape="rows" count={1} />;
  return (
    <RowGroup>
      {isOnline ? (
        <ListRow
          title="Couldn’t load this"
          subtitle="Tap to try again"
          leading={leading}
          onPress={() => list.refresh()}
        />
      ) : (
        <ListRow
          title="Not on your phone yet"
          subtitle="It loads when you’re back online"
          leading={leading}
        />
      )}
    </RowGroup>
  );
}
