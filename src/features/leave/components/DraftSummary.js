import { StyleSheet } from 'react-native';

import { AppText, InlineBanner, Row, Stack } from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { useToday } from '../../../runtime';
import { formatDays, formatPeriod } from '../lib/format';
import { getYear } from '../lib/period';

function BalanceChange({ change, today }) {
  const before = formatNumber(change.remainingDays);
  const after = formatNumber(change.remainingDaysAfter);
  const caption = change.year === getYear(today) ? 'days left' : `left in ${change.year}`;
  return (
    <Stack gap={0} align="flex-end" accessible aria-label={`From ${before} to ${after} ${caption}`}>
      <AppText variant="title" weight={500} isSecondary>
        {before}
        <AppText isSecondary>{' → '}</AppText>
        <AppText variant="title">{after}</AppText>
      </AppText>
      <AppText variant="caption" isSecondary>
        {caption}
      </AppText>
    </Stack>
  );
}

/** The live count above "Send request". `evaluation` comes from `evaluateDraft`, and is null without a `period`. */
export function DraftSummary({ period, evaluation }) {
  const today = useToday();
  if (evaluation?.problem) return <InlineBanner tone="danger" {...evaluation.problem} />;
  return (
    <Row align="flex-start" aria-live="polite" style={styles.summary}>
      <Stack gap={0} isFlexible>
        <AppText variant="title">{period ? formatDays(evaluation.days) : 'Pick your dates'}</AppText>
        <AppText variant="caption" isSecondary>
          {period ? `${formatPeriod(period, today)} · weekdays only` : 'Tap the first day, then the last.'}
        </AppText>
      </Stack>
      {evaluation?.balances.map((change) => (
        <BalanceChange key={change.year} change={change} today={today} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: 4, paddingBottom: 4 } });
