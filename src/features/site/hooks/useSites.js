import { useMemo } from 'react';

import { useApiMutation, useRecordList } from '../../../api';
import { compareByName } from '../../../lib/search';

const ENTITY = 'site';
const STALE_TIME_MS = 30_000;

/** Every site. An admin's copy has the secrets, so that Site QR opens without a connection. */
export function useSites() {
  return useRecordList({
    entity: ENTITY,
    path: '/sites',
    compare: compareByName,
    loadsAllPages: true,
    staleTime: STALE_TIME_MS,
  });
}

/** Returns `getSiteName(id)`, which gives undefined for a site that is not on this phone yet. */
export function useSiteNames() {
  const { items } = useSites();
  return useMemo(() => {
    const namesById = new Map(items?.map(({ id, name }) => [id, name]));
    return (id) => namesById.get(id);
  }, [items]);
}

export function useSiteActions() {
  const mutate = useApiMutation();
  const send = (method, url, data) => mutate({ method, url, data, entities: [ENTITY] });
  return {
    /** @param {import('../../../api/schema').components['schemas']['SiteCreate']} values */
    createSite: (values) => send('POST', '/sites', values),
    /** @param {import('../../../api/schema').components['schemas']['SiteUpdate']} values */
    updateSite: (id, values) => send('PATCH', `/sites/${id}`, values),
    replaceSecret: (id) => send('POST', `/sites/${id}/replace-secret`),
  };
}
