import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme';

/** An Ionicon. It is decoration: the control or text beside it carries the label. */
export function Icon({ name, size = 22, tone, color, style }) {
  const theme = useTheme();
  const iconColor = color ?? (tone ? theme.tones[tone].text : theme.colorText);
  return <Ionicons name={name} size={size} color={iconColor} style={style} aria-hidden />;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={20} color={useTheme().colorBorderStrong} />;
}
