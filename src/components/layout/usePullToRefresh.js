import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../offline';
import { useTheme } from '../../theme';

/** Returns the `refreshControl` that reloads `query`, or undefined without a query. */
export function usePullToRefresh(query) {
  const theme = useTheme();
  const color = theme.tones.primary.graphic;
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await query.refresh();
    setIsRefreshing(false);
  }

  // Offline, the reload waits for a connection, and the spinner must not.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={theme.colorSurfaceRaised}
    />
  );
}
