import { useEffect, useMemo } from 'react';

import { useApiQuery, useRecord, useRecordList } from '../../../api';
import { compareByName } from '../../../lib/search';
import { useIsOnline } from '../../../offline';
import { CUSTOMER_COUNTS, CUSTOMERS } from '../api/resources';
import { matchesCustomer } from '../lib/filters';
import { countByStage } from '../lib/stages';

/** About as many as one entry of the stored cache holds. */
const OFFLINE_CUSTOMER_COUNT = 2000;
const LIST_OPTIONS = { ...CUSTOMERS, matches: matchesCustomer, compare: compareByName };

export const useCustomer = (id) => useRecord({ ...CUSTOMERS, id });

/** The unfiltered list. It loads further pages in the background, so that they are there offline. */
function useDirectory() {
  const directory = useRecordList(LIST_OPTIONS);
  const isOnline = useIsOnline();
  const { data, loadMore, loadMoreError } = directory;
  const shouldLoadMore = isOnline && !loadMoreError && data?.items.length < OFFLINE_CUSTOMER_COUNT;
  // loadMore changes with each render, and does nothing during a request or after the last page.
  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [loadMore, shouldLoadMore]);
  return directory;
}

/**
 * The customers that match `search` and `stage`, and the `counts` per stage for `search`. While the
 * phone holds every customer it filters them itself; otherwise it asks the server, and offline it
 * searches those that it has (`isPartial`).
 */
export function useCustomers({ search, stage }) {
  const directory = useDirectory();
  const isOnline = useIsOnline();
  const asksServer = directory.hasMore && isOnline;
  const serverList = useRecordList({
    ...LIST_OPTIONS,
    params: asksServer ? { search, stage } : {},
    isEnabled: asksServer,
  });
  const serverCounts = useApiQuery({ ...CUSTOMER_COUNTS, params: { search }, isEnabled: asksServer });

  const local = useMemo(() => {
    if (asksServer || !directory.items) return {};
    const found = directory.items.filter((customer) => matchesCustomer(customer, { search }));
    return {
      items: found.filter((customer) => matchesCustomer(customer, { stage })),
      counts: countByStage(found),
    };
  }, [asksServer, directory.items, search, stage]);

  if (asksServer) return { ...serverList, counts: serverCounts.data };
  return {
    ...directory,
    ...local,
    isPartial: directory.hasMore,
    hasNoCustomers: directory.items?.length === 0,
  };
}
