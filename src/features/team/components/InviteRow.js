import { memo } from 'react';

import { AppText, IconTile, ListRow, ToneBadge } from '../../../components';
import { formatShortDate, toLocalDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { formatCode } from '../../auth';
import { ROLE_BADGES } from '../../member';

export const InviteRow = memo(function InviteRow({ invite, onPress }) {
  const expiryDate = formatShortDate(toLocalDate(invite.expiresAt, useSession().timeZone), useToday());
  return (
    <ListRow
      title={formatCode(invite.code)}
      subtitle={
        <AppText variant="caption" isSecondary numberOfLines={1}>
          {invite.email ?? `Expires ${expiryDate}`}
        </AppText>
      }
      leading={<IconTile icon={invite.email ? 'mail' : 'key'} tone="primary" isRound />}
      trailing={<ToneBadge {...ROLE_BADGES[invite.role]} />}
      onPress={onPress && (() => onPress(invite))}
    />
  );
});
