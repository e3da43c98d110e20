import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radius, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

function getColors(theme, variant) {
  return {
    primary: { background: theme.colorPrimary, text: theme.colorOnPrimary },
    muted: { background: theme.colorSurfaceMuted, text: theme.colorText },
    outline: { background: theme.colorSurface, text: theme.colorText, border: theme.colorBorder },
    text: { text: theme.colorText },
    destructive: { background: theme.tones.danger.text, text: theme.colorOnDanger },
    hero: { background: theme.colorHeroButton, text: theme.colorOnHeroButton },
    disabled: { background: theme.colorSurfaceMuted, text: theme.colorTextSecondary },
  }[variant];
}

/**
 * `variant` is primary, muted, outline, text, destructive or hero. `tone` colours the label of the
 * muted, outline and text variants. It is 56 high, or 48 with `isCompact`.
 */
export function ActionButton({
  label,
  icon,
  variant = 'primary',
  tone,
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const theme = useTheme();
  const colors = getColors(theme, isDisabled ? 'disabled' : variant);
  const textColor = tone && !isDisabled ? theme.tones[tone].text : colors.text;
  const shape = { backgroundColor: colors.background, borderColor: colors.border ?? 'transparent' };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, shape, style]}
      {...props}
    >
      <Row gap={8} style={[styles.label, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 20 : 22} color={textColor} />}
        <AppText
          variant="bodyStrong"
          weight={isCompact ? 600 : 700}
          color={textColor}
          align="center"
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      </Row>
      {isLoading && <ActivityIndicator size={22} color={textColor} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: radius.full,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: 48, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
  hidden: { opacity: 0 },
});
