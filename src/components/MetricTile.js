import { AppText } from './AppText';
import { Chevron } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { SurfaceCard } from './SurfaceCard';

/** A half-width card. Put tiles in `<Row wraps align="stretch">`. */
export function MetricTile({ icon, tone, value, label, caption, onPress }) {
  return (
    <SurfaceCard onPress={onPress} style={{ flexGrow: 1, flexBasis: '45%', padding: 14 }}>
      <Row style={{ marginBottom: 8 }}>
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={{ flex: 1 }}>
          {value}
        </AppText>
        {onPress && <Chevron />}
      </Row>
      <AppText variant="label">{label}</AppText>
      {Boolean(caption) && (
        <AppText variant="caption" isSecondary numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </SurfaceCard>
  );
}
