import { StyleSheet } from 'react-native';

import { AppText, Chevron, IconTile, Row, Stack, SurfaceCard } from '../../../components';
import { formatCount } from '../../../lib/numbers';
import { describeRank } from '../lib/rank';
import { countStreakSteps } from '../lib/streak';
import { StreakBar, StreakCaption } from './StreakBar';

/** `score` has `points`, `rank` and, if the company's modules allow one, `streak`. */
export function PointsCard({ score, onPress }) {
  const { points, streak } = score;
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <Row wraps>
        <Row style={styles.total}>
          <IconTile icon="trophy" tone="primary" size={44} />
          <Stack gap={0} isFlexible>
            <AppText variant="heading">{formatCount(points, 'point')}</AppText>
            <AppText variant="caption" isSecondary>
              {describeRank(score)}
            </AppText>
          </Stack>
        </Row>
        {streak && (
          <Stack gap={6} style={styles.streak}>
            <StreakCaption text={`${countStreakSteps(streak)} of ${streak.targetDayCount} days on time`} />
            <StreakBar streak={streak} />
          </Stack>
        )}
        {!streak && onPress && <Chevron />}
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  total: { flexGrow: 1, flexBasis: 156 },
  streak: { flexGrow: 1, flexBasis: 148 },
});
