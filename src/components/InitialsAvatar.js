import { Avatar } from 'react-native-paper';

import { FONT_FAMILIES, pickTone, useTheme } from '../theme';
import { Row } from './Stack';

const AVATAR_TONES = ['primary', 'info', 'success', 'violet', 'teal', 'warning'];
const MAX_GROUP_SIZE = 3;

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

function LabelAvatar({ label, tone, size, isSquare }) {
  const { text, soft } = useTheme().tones[tone];
  const fontSize = Math.max(12, Math.round(size * 0.35));
  return (
    <Avatar.Text
      aria-hidden
      label={label}
      size={size}
      color={text}
      maxFontSizeMultiplier={1}
      style={[{ backgroundColor: soft }, isSquare && { borderRadius: size * 0.3 }]}
      labelStyle={{ fontFamily: FONT_FAMILIES[700], fontSize }}
    />
  );
}

/** Its tone follows from `id`. `isSquare` is for firms. */
export function InitialsAvatar({ id, name, size = 40, isSquare }) {
  return (
    <LabelAvatar
      label={getInitials(name)}
      tone={pickTone(id, AVATAR_TONES)}
      size={size}
      isSquare={isSquare}
    />
  );
}

/** Up to three of `people` (`{ id, name }`), then "+n" for the rest of `totalCount`. */
export function AvatarGroup({ people, totalCount = people.length, size = 32 }) {
  const shownPeople = people.slice(0, MAX_GROUP_SIZE);
  const hiddenCount = totalCount - shownPeople.length;
  return (
    <Row gap={2}>
      {shownPeople.map(({ id, name }) => (
        <InitialsAvatar key={id} id={id} name={name} size={size} />
      ))}
      {hiddenCount > 0 && <LabelAvatar label={`+${Math.min(hiddenCount, 99)}`} tone="neutral" size={size} />}
    </Row>
  );
}
