import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { AppText, Icon, Row, Section, Stack, SurfaceCard } from '../../../components';
import { useTheme } from '../../../theme';
import { describeBadge, isEarned } from '../lib/badges';

const EMBLEM_SIZE = 56;
const OUTER_HEXAGON = '28,2 50.5,15 50.5,41 28,54 5.5,41 5.5,15';
const INNER_HEXAGON = '28,7 46,17.5 46,38.5 28,49 10,38.5 10,17.5';

function BadgeEmblem({ icon, tone }) {
  const { soft, graphic } = useTheme().tones[tone];
  return (
    <View style={styles.emblem}>
      <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} style={StyleSheet.absoluteFill}>
        <Polygon points={OUTER_HEXAGON} fill={soft} stroke={soft} strokeWidth={4} strokeLinejoin="round" />
        <Polygon
          points={INNER_HEXAGON}
          fill="none"
          stroke={graphic}
          strokeOpacity={0.45}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

function Badge({ badge }) {
  const { icon, tone, title, caption, label } = describeBadge(badge);
  return (
    <Stack accessible role="img" aria-label={label} gap={0} align="center" isFlexible>
      <BadgeEmblem icon={icon} tone={tone} />
      <AppText variant="captionSmall" align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <AppText variant="captionSmall" weight={500} isSecondary align="center" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Stack>
  );
}

export function BadgeSection({ title = 'Your badges', badges }) {
  const earnedCount = (
    <AppText variant="caption" isSecondary>
      {badges.filter(isEarned).length} of {badges.length}
    </AppText>
  );
  return (
    <Section title={title} trailing={earnedCount}>
      <SurfaceCard style={styles.card}>
        <Row gap={0} align="flex-start">
          {badges.map((badge) => (
            <Badge key={badge.kind} badge={badge} />
          ))}
        </Row>
      </SurfaceCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 12 },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    marginBottom: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
