import { ROLE_BADGES } from '../../member';

/** The props of the `ToneBadge` that says what `member` can do. */
export function getMemberBadge(member) {
  if (member.erasedAt) return { label: 'Erased' };
  return member.active ? ROLE_BADGES[member.role] : { label: 'Inactive' };
}
