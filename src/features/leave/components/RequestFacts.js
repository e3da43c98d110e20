import { StyleSheet } from 'react-native';

import { AppText, Icon, InsetPanel, Row } from '../../../components';
import { formatCount } from '../../../lib/numbers';
import { useToday } from '../../../runtime';
import {
  describeBalanceChange,
  describeClashes,
  describeHalfDays,
  formatDays,
  formatPeriod,
} from '../lib/format';

function Fact({ icon, tone, text }) {
  return (
    <Row gap={5} align="flex-start">
      {icon && <Icon name={icon} size={14} tone={tone ?? 'neutral'} style={styles.icon} />}
      <AppText variant="caption" weight={tone ? 600 : 500} tone={tone} isSecondary style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** The dates of `request` and, for its reviewer while it is pending, what approving it would mean. */
export function RequestFacts({ request, showsNote }) {
  const today = useToday();
  const halfDays = describeHalfDays(request);
  const {
    balances = [],
    clashes = [],
    othersAwayCount = 0,
  } = (request.status === 'pending' && request.impact) || {};
  return (
    <InsetPanel style={styles.panel}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" style={styles.text}>
          {formatPeriod(request, today)}
        </AppText>
        <AppText variant="bodyStrong">{formatDays(request.days)}</AppText>
      </Row>
      {halfDays && <Fact text={halfDays} />}
      {balances.map((change) => (
        <Fact
          key={change.year}
          text={describeBalanceChange(change, today)}
          {...(change.remainingDaysAfter < 0 && { icon: 'alert-circle', tone: 'danger' })}
        />
      ))}
      {showsNote && Boolean(request.note) && <AppText numberOfLines={4}>“{request.note}”</AppText>}
      {clashes.length > 0 && <Fact icon="warning" tone="warning" text={describeClashes(clashes)} />}
      {othersAwayCount > 0 && (
        <Fact icon="people" text={`${formatCount(othersAwayCount, 'colleague')} also away then`} />
      )}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingVertical: 12 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
