import { use } from 'react';

import { SessionContext } from './SessionContext';

export const MANAGER_ROLES = ['admin', 'manager'];
export const ADMIN_ROLES = ['admin'];

/** Returns `{ member, company, timeZone, isAdmin, canManage, hasModule, canAccess }`, or null if signed out. */
export const useSession = () => use(SessionContext);
