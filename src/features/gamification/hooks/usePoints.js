import { useApiMutation, useApiQuery, useRecordList } from '../../../api';

const EVENT_ENTITY = 'point_event';
const RULES_ENTITY = 'point_rules';

const isOwnedByMember = (event, { memberId }) => event.memberId === memberId;

const compareNewestFirst = (first, second) => Date.parse(second.at) - Date.parse(first.at);

/** @returns {{ data?: import('../../../api/schema').components['schemas']['PointSummary'] }} */
export function usePointSummary(memberId) {
  return useApiQuery({
    path: '/point-summary',
    params: { memberId },
    entities: [EVENT_ENTITY, RULES_ENTITY],
  });
}

export function usePointEvents(memberId) {
  return useRecordList({
    entity: EVENT_ENTITY,
    path: '/point-events',
    params: { memberId },
    matches: isOwnedByMember,
    compare: compareNewestFirst,
  });
}

/** @returns {{ data?: import('../../../api/schema').components['schemas']['Leaderboard'] }} */
export function useLeaderboard(period) {
  return useApiQuery({ path: '/leaderboard', params: { period }, entities: [EVENT_ENTITY, 'member'] });
}

export function usePointRules() {
  return useApiQuery({ path: '/point-rules', entities: [RULES_ENTITY] });
}

/** Returns `saveRules(values)`, which needs a connection. */
export function useSavePointRules() {
  const mutate = useApiMutation();
  return (values) => mutate({ method: 'PATCH', url: '/point-rules', data: values, entities: [RULES_ENTITY] });
}
