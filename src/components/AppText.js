import { Text } from 'react-native-paper';

import { FONT_FAMILIES, typography, useTheme } from '../theme';

const MAX_SCALED_FONT_SIZE = 44;
const MAX_FONT_SCALE = 2;

/**
 * All text. `variant` is a name from `typography`. The colour is `color`, or the text colour of
 * `tone`, or secondary with `isSecondary`. Text scales up to 200 %; large type, which is readable
 * already, scales less.
 */
export function AppText({
  variant = 'body',
  tone,
  color,
  isSecondary,
  weight,
  align,
  isTabular,
  style,
  ...props
}) {
  const theme = useTheme();
  const defaultColor = isSecondary ? theme.colorTextSecondary : theme.colorText;
  const maxScale = Math.min(Math.max(MAX_SCALED_FONT_SIZE / typography[variant].fontSize, 1), MAX_FONT_SCALE);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={maxScale}
      style={[
        { color: color ?? (tone ? theme.tones[tone].text : defaultColor) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
