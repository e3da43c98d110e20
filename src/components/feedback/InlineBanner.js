import { View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';

const DEFAULT_ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** `action` is `{ label, icon, onPress }`. With `onPress` instead, the whole banner is a link. */
export function InlineBanner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle',
  title,
  text,
  action,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  const banner = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: action ? 10 : 14,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: useTheme().tones[tone].soft,
  };
  return (
    <Container role={onPress ? 'button' : 'alert'} onPress={onPress} style={banner}>
      <Icon name={icon} tone={tone} />
      <Stack gap={2} isFlexible>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {Boolean(text) && <AppText variant="caption">{text}</AppText>}
      </Stack>
      {action && <ActionButton variant="outline" isCompact {...action} />}
      {onPress && <Icon name="chevron-forward" size={20} tone={tone} />}
    </Container>
  );
}
