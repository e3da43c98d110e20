import { createContext, useMemo } from 'react';

export const SessionContext = createContext(null);

/**
 * Provides the signed-in `member` and `company`. It takes them as props, so that a screen or sheet
 * which is still closing after a sign-out never reads a missing member.
 */
export function SessionProvider({ member, company, children }) {
  const session = useMemo(() => {
    const hasModule = (module) => company.modules.includes(module);
    return {
      member,
      company,
      timeZone: company.timeZone,
      isAdmin: member.role === 'admin',
      canManage: member.role !== 'employee',
      hasModule,
      /** `roles` must include the member's, and one of `modules` must be on. Either may be absent. */
      canAccess: ({ roles, modules }) =>
        (!roles || roles.includes(member.role)) && (!modules || modules.some(hasModule)),
    };
  }, [company, member]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
