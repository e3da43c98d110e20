import { StyleSheet, View } from 'react-native';

import { AppText, DateTile, Icon, Row, Stack, ToneBadge, Touchable } from '../../../components';
import { formatDateAs } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import {
  formatLateness,
  formatSessionDuration,
  formatSessionTimes,
  listSessionFlags,
} from '../lib/workSessions';

export function WorkSessionRow({ session, siteName, onPress }) {
  const { timeZone } = useSession();
  const caption = [siteName, formatLateness(session)].filter(Boolean).join(' · ');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <DateTile caption={formatDateAs(session.date, 'ddd')} day={formatDateAs(session.date, 'D')} />
      <Stack gap={0} isFlexible>
        <Row justify="space-between" wraps gap={4}>
          <AppText variant="bodyStrong">{formatSessionTimes(session, timeZone)}</AppText>
          {session.endedAt ? (
            <AppText variant="bodyStrong">{formatSessionDuration(session)}</AppText>
          ) : (
            <ToneBadge tone="success" label="Clocked in" />
          )}
        </Row>
        <View style={styles.captions}>
          {caption !== '' && (
            <AppText variant="caption" isSecondary>
              {caption}
            </AppText>
          )}
          {listSessionFlags(session).map(({ label, icon, tone }) => (
            <Row key={label} gap={4}>
              <Icon name={icon} size={14} tone={tone} />
              <AppText variant="caption" weight={600} tone={tone}>
                {label}
              </AppText>
            </Row>
          ))}
        </View>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
