import { memo } from 'react';

import { InitialsAvatar, ListRow, PendingSyncBadge, ToneBadge } from '../../../components';
import { describeLastInteraction } from '../lib/interactions';
import { STAGE_BADGES } from '../lib/stages';

export const CustomerRow = memo(function CustomerRow({ customer, timeZone, today, onOpen }) {
  const { id, name, stage, lastInteraction, isPendingSync } = customer;
  return (
    <ListRow
      title={name}
      subtitle={describeLastInteraction(lastInteraction, timeZone, today)}
      leading={<InitialsAvatar id={id} name={name} isSquare />}
      trailing={isPendingSync ? <PendingSyncBadge /> : <ToneBadge {...STAGE_BADGES[stage]} />}
      style={{ minHeight: 72 }}
      onPress={() => onOpen(id)}
    />
  );
});
