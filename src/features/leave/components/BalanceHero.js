import { StyleSheet, View } from 'react-native';

import { AppText, HeroCard, Row } from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { radius, useTheme } from '../../../theme';
import { formatDays } from '../lib/format';

export function BalanceHero({ balance }) {
  const { colorOnHero, colorWhite, colorHeroTrack } = useTheme();
  const { year, allowanceDays, usedDays, pendingDays, remainingDays } = balance;
  const segments = [
    { label: 'unplanned', days: Math.max(remainingDays - pendingDays, 0), backgroundColor: colorOnHero },
    { label: 'pending', days: pendingDays, backgroundColor: colorWhite },
    { label: 'approved', days: usedDays, backgroundColor: colorHeroTrack },
  ];
  return (
    <HeroCard>
      <AppText variant="label" color={colorOnHero}>
        Annual leave {year}
      </AppText>
      <AppText variant="display" color={colorOnHero}>
        {formatNumber(remainingDays)}
        <AppText variant="bodyStrong" color={colorOnHero}>
          {`  of ${formatDays(allowanceDays)} left`}
        </AppText>
      </AppText>
      <Row gap={3} aria-hidden style={styles.bar}>
        {segments.map(
          ({ label, days, backgroundColor }) =>
            days > 0 && <View key={label} style={{ flex: days, height: '100%', backgroundColor }} />,
        )}
      </Row>
      <Row wraps gap={4}>
        {segments.map(({ label, days, backgroundColor }) => (
          <Row key={label} gap={6} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="caption" color={colorOnHero}>
              {formatNumber(days)} {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, marginTop: 8, marginBottom: 12, borderRadius: radius.full, overflow: 'hidden' },
  legendItem: { marginRight: 10 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
