import { AppText, IconTile, Row, Stack, SurfaceCard } from '../../../components';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { usePointSummary } from '../hooks/usePoints';
import { describeNextStreakAward } from '../lib/streak';
import { StreakBar, StreakCaption } from './StreakBar';

/** The points that the attendance `event` earned, on Scan confirmation. Without any it draws nothing. */
export function ScanPoints({ event }) {
  const summary = usePointSummary(useSession().member.id).data;
  const awards = summary?.latestAttendanceAwards.filter(
    (award) => Date.parse(award.at) === Date.parse(event.at),
  );
  const earnedPoints = awards?.reduce((sum, award) => sum + award.points, 0);
  if (!earnedPoints) return null;

  const hasStreakAward = awards.some((award) => award.reason === 'streak');
  return (
    <SurfaceCard style={{ gap: 12 }}>
      <Row>
        <IconTile icon="star" tone="hero" />
        <Stack gap={0} isFlexible>
          <AppText variant="bodyStrong">+{formatCount(earnedPoints, 'point')}</AppText>
          <AppText variant="caption" isSecondary>
            {hasStreakAward ? 'On time, with a streak bonus' : 'For clocking in on time'}
          </AppText>
        </Stack>
        <Stack gap={0} align="flex-end">
          <AppText variant="bodyStrong">{formatNumber(summary.points)}</AppText>
          <AppText variant="caption" isSecondary>
            total
          </AppText>
        </Stack>
      </Row>
      <StreakBar streak={summary.streak} />
      <StreakCaption text={describeNextStreakAward(summary.streak, summary.rules.streakPoints)} />
    </SurfaceCard>
  );
}
