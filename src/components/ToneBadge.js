import { radius, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function ToneBadge({ label, tone = 'neutral', icon, style }) {
  const pill = {
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: radius.full,
    backgroundColor: useTheme().tones[tone].soft,
  };
  return (
    <Row gap={4} style={[pill, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="captionSmall" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Row>
  );
}

/** Shown for a record with `isPendingSync`. */
export const PendingSyncBadge = () => <ToneBadge label="To sync" icon="cloud-upload" />;
