import { memo } from 'react';

import { AppText, InitialsAvatar, ListRow, ToneBadge } from '../../../components';
import { getMemberBadge } from '../lib/badges';

export const MemberRow = memo(function MemberRow({ member, onPress }) {
  return (
    <ListRow
      title={member.name}
      subtitle={
        member.email && (
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {member.email}
          </AppText>
        )
      }
      leading={<InitialsAvatar id={member.id} name={member.name} />}
      trailing={<ToneBadge {...getMemberBadge(member)} />}
      onPress={() => onPress(member)}
    />
  );
});
