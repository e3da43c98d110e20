import { useApiMutation, useRecordList } from '../../../api';

const ENTITY = 'pay_rate';
const PATH = '/pay-rates';

const matchesMember = (rate, { memberId }) => rate.memberId === memberId;
const compareLatestFirst = (first, second) => second.validFrom.localeCompare(first.validFrom);

/** One member's pay rates, latest `validFrom` first. */
export function usePayRates(memberId) {
  return useRecordList({
    entity: ENTITY,
    path: PATH,
    params: { memberId },
    matches: matchesMember,
    compare: compareLatestFirst,
    loadsAllPages: true,
  });
}

/** Pay rates belong to the Admin area, so these writes need a connection. */
export function usePayRateActions() {
  const mutate = useApiMutation();
  const entities = [ENTITY];
  return {
    createPayRate: (data) => mutate({ method: 'POST', url: PATH, data, entities }),
    updatePayRate: (id, data) => mutate({ method: 'PATCH', url: `${PATH}/${id}`, data, entities }),
    deletePayRate: (id) => mutate({ method: 'DELETE', url: `${PATH}/${id}`, entities }),
  };
}
