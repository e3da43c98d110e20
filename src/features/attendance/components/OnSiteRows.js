import { StyleSheet, View } from 'react-native';

import { AppText, InitialsAvatar, ListRow, Row, ToneBadge } from '../../../components';
import { formatTime, formatTimeRange } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { useTheme } from '../../../theme';
import { countPeople, getGroupTone } from '../lib/onSite';

/** One project or site, with how many of its people are in. */
export function OnSiteGroupHeading({ group, variant = 'body', style }) {
  const backgroundColor = useTheme().tones[getGroupTone(group)].graphic;
  return (
    <Row gap={10} style={[styles.heading, style]}>
      <View style={[styles.dot, { backgroundColor }]} />
      <AppText
        variant={variant}
        weight={variant === 'body' ? 500 : undefined}
        numberOfLines={2}
        style={styles.name}
      >
        {group.name}
      </AppText>
      {group.absentCount > 0 && <ToneBadge tone="warning" label={`${group.absentCount} not in`} />}
      <AppText variant="label">
        {group.presentCount} of {countPeople(group)}
      </AppText>
    </Row>
  );
}

export function OnSitePersonRow({ person, name, siteName, onPress }) {
  const { timeZone } = useSession();
  const { memberId, clockedInAt, shiftStartsAt, shiftEndsAt } = person;
  const shift = shiftStartsAt ? formatTimeRange(shiftStartsAt, shiftEndsAt, timeZone) : 'No shift';
  return (
    <ListRow
      leading={<InitialsAvatar id={memberId} name={name} />}
      title={name}
      subtitle={[shift, siteName].filter(Boolean).join(' · ')}
      trailing={
        clockedInAt ? (
          <ToneBadge tone="success" label={`In ${formatTime(clockedInAt, timeZone)}`} />
        ) : (
          <ToneBadge tone="warning" label="Not in" />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 48 },
  dot: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
});
