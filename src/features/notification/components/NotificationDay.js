import { memo } from 'react';
import { View } from 'react-native';

import { AppText, EventTimeline, Row, Section, SurfaceCard } from '../../../components';
import { addDays, formatDate, formatTime } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { makeStyles, radius } from '../../../theme';
import { getAppearance } from '../lib/appearance';

function formatDay(date, today) {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date, today);
}

export const NotificationDay = memo(function NotificationDay({ day, today, onOpen }) {
  const styles = useStyles();
  const { timeZone } = useSession();
  const events = day.notifications.map((notification) => ({
    ...getAppearance(notification),
    key: notification.id,
    title: notification.title,
    text: notification.body,
    isBold: !notification.readAt,
    trailing: (
      <Row gap={6}>
        <AppText variant="caption" isSecondary>
          {formatTime(notification.createdAt, timeZone)}
        </AppText>
        {!notification.readAt && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
      </Row>
    ),
    onPress: () => onOpen(notification),
  }));
  return (
    <Section title={formatDay(day.id, today)}>
      <SurfaceCard>
        <EventTimeline events={events} />
      </SurfaceCard>
    </Section>
  );
});

const useStyles = makeStyles((theme) => ({
  unreadDot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: theme.tones.primary.graphic },
}));
