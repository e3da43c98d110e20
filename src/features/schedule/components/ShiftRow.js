import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, Row, ToneBadge } from '../../../components';
import { formatTime } from '../../../lib/dates';
import { useNow, useSession } from '../../../runtime';
import { useTheme } from '../../../theme';
import { hasConflicts } from '../lib/assignments';

/** Where the text of a padded `ShiftRow` starts. */
export const SHIFT_TEXT_INSET = 88;

function getBadge(shift, now) {
  if (hasConflicts(shift)) return { label: 'Conflict', tone: 'danger', icon: 'warning' };
  const isRunning = Date.parse(shift.start) <= now && now < Date.parse(shift.end);
  return isRunning ? { label: 'Now', tone: 'success' } : undefined;
}

/** A `ListRow` with the times of `shift` and a line in `tone`. */
export function ShiftRow({ shift, tone, ...rowProps }) {
  const { timeZone } = useSession();
  const color = useTheme().tones[tone].graphic;
  const badge = getBadge(shift, useNow());
  const leading = (
    <Row>
      <View style={styles.times}>
        <AppText variant="label" isTabular>
          {formatTime(shift.start, timeZone)}
        </AppText>
        <AppText variant="label" weight={500} isSecondary isTabular>
          {formatTime(shift.end, timeZone)}
        </AppText>
      </View>
      <View style={[styles.line, { backgroundColor: color }]} />
    </Row>
  );
  return (
    <ListRow
      leading={leading}
      trailing={badge && <ToneBadge {...badge} />}
      hasChevron={!badge}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 44, gap: 2 },
  line: { width: 4, height: 36, borderRadius: 2 },
});
