import { memo } from 'react';

import { PendingSyncBadge, TimelineEvent } from '../../../components';
import { formatMoment } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { getFirstName } from '../../member';
import { INTERACTION_KINDS } from '../lib/interactions';

const FORMER_MEMBER_NAME = 'Former member';

/** One entry of the log. A manager's tap calls `onEdit(interaction)`. */
export const InteractionEvent = memo(function InteractionEvent({
  interaction,
  memberName,
  today,
  onEdit,
  ...eventProps
}) {
  const { timeZone, canManage } = useSession();
  const { label, icon, tone } = INTERACTION_KINDS[interaction.kind];
  const author = memberName === FORMER_MEMBER_NAME ? memberName : getFirstName(memberName);
  return (
    <TimelineEvent
      icon={icon}
      tone={tone}
      title={author ? `${label} · ${author}` : label}
      time={formatMoment(interaction.at, timeZone, today)}
      trailing={interaction.isPendingSync ? <PendingSyncBadge /> : undefined}
      text={interaction.text}
      onPress={canManage ? () => onEdit(interaction) : undefined}
      {...eventProps}
    />
  );
});
