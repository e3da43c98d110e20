import { useCallback } from 'react';

import { IconButton, RecordList, Screen, StateView } from '../../components';
import { NotificationDay, useNotificationActions, useNotifications } from '../../features/notification';
import { useToday } from '../../runtime';

export function NotificationsScreen() {
  const inbox = useNotifications();
  const { openNotification, markAllRead } = useNotificationActions();
  const today = useToday();
  const renderDay = useCallback(
    (day) => <NotificationDay day={day} today={today} onOpen={openNotification} />,
    [openNotification, today],
  );
  // A page that is not loaded yet may hold unread ones too.
  const canMarkAllRead = inbox.hasMore || inbox.items?.some((notification) => !notification.readAt);

  return (
    <Screen
      title="Notifications"
      actions={
        canMarkAllRead && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => markAllRead(inbox.items)}
          />
        )
      }
      query={inbox}
      subject="notifications"
    >
      <RecordList
        list={inbox}
        items={inbox.days}
        renderItem={renderDay}
        empty={
          <StateView
            icon="notifications"
            title="No notifications yet"
            text="When something needs your attention, it shows up here."
          />
        }
      />
    </Screen>
  );
}
