export { useRuntime, useServices } from './RuntimeContext';
export { useIsForeground } from './useIsForeground';
export { useNow, useToday } from './useNow';
export { ADMIN_ROLES, MANAGER_ROLES, useSession } from './useSession';
