import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, InitialsAvatar, Row, SectionSlot, Stack, Touchable } from '../../../components';
import { formatLongDate, formatTime, toLocalDate } from '../../../lib/dates';
import { useNow, useSession } from '../../../runtime';
import { getFirstName } from '../../member';

function getGreeting(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function GreetingBar({ home }) {
  const navigation = useNavigation();
  const { member, timeZone } = useSession();
  const now = useNow();
  return (
    <Row gap={8} style={styles.bar}>
      <Stack gap={0} isFlexible>
        <AppText variant="caption" isSecondary>
          {formatLongDate(toLocalDate(now, timeZone))}
        </AppText>
        <AppText variant="title" role="heading" numberOfLines={2} style={styles.greeting}>
          {getGreeting(Number(formatTime(now, timeZone, 'H')))}, {getFirstName(member.name)}
        </AppText>
      </Stack>
      <SectionSlot name="homeHeader" home={home} />
      <Touchable aria-label="Profile" onPress={() => navigation.navigate('Profile')}>
        <InitialsAvatar id={member.id} name={member.name} size={48} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingLeft: 20, paddingRight: 16, paddingVertical: 6 },
  greeting: { fontSize: 21, lineHeight: 26 },
});
