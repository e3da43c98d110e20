import { IconTile, InitialsAvatar } from '../../../components';

/** A member's initials, or an asset's icon. The calendar keeps assets neutral; `isTinted` shows the kind's tone. */
export function ResourceAvatar({ resource, size = 32, isTinted, isRound }) {
  if (resource.kind === 'member') return <InitialsAvatar id={resource.id} name={resource.name} size={size} />;
  return (
    <IconTile
      icon={resource.icon}
      tone={isTinted ? resource.tone : 'neutral'}
      size={size}
      isRound={isRound}
    />
  );
}
