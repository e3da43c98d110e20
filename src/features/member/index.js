export { MemberField } from './components/MemberField';
export { useMemberNames, useMembers } from './hooks/useMembers';
export { getFirstName, ROLE_BADGES } from './lib/roles';
