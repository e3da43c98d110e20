import { radius, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getColors(theme, variant) {
  return {
    outline: { background: theme.colorSurface, icon: theme.colorText, border: theme.colorBorder },
    primary: { background: theme.colorPrimary, icon: theme.colorOnPrimary },
    muted: { background: theme.colorSurfaceMuted, icon: theme.colorText },
    plain: { icon: theme.colorTextSecondary },
    hero: { background: theme.colorHeroTrack, icon: theme.colorOnHero },
  }[variant];
}

/** A round button. `label` is read by screen readers. `variant` is outline, primary, muted, plain or hero. */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = TOUCH_TARGET_SIZE,
  isDisabled,
  style,
  children,
  ...props
}) {
  const theme = useTheme();
  const colors = getColors(theme, variant);
  const circle = {
    width: size,
    height: size,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border ?? 'transparent',
    backgroundColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={[circle, style]} {...props}>
      <Icon
        name={icon}
        size={Math.round(size * 0.46)}
        color={isDisabled ? theme.colorBorderStrong : colors.icon}
      />
      {children}
    </Touchable>
  );
}
