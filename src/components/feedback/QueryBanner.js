import { useQueryClient } from '@tanstack/react-query';

import { formatMoment } from '../../lib/dates';
import { useIsOnline } from '../../offline';
import { useSession, useToday } from '../../runtime';
import { InlineBanner } from './InlineBanner';

/** Says that `query` could not load `subject`. Offline, it shows only if the cache has nothing. */
export function QueryBanner({ query, subject }) {
  const { timeZone } = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const updatedAt = useQueryClient().getQueryState(query.queryKey)?.dataUpdatedAt;
  const hasFailed = isOnline
    ? query.error && query.error.status !== 404
    : (query.items ?? query.data) === undefined;
  if (!hasFailed || query.isUnsent) return null;

  const cause = isOnline ? query.error.message : 'This isn’t on your phone yet.';
  return (
    <InlineBanner
      tone="danger"
      title={`Couldn’t load ${subject}`}
      text={updatedAt ? `Last updated: ${formatMoment(updatedAt, timeZone, today)}.` : cause}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => query.refresh() }}
    />
  );
}
