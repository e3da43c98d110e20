import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { showErrorToast } from '../../../components';
import { openTab } from '../../../navigation/openTab';
import { useChanges } from '../../../offline';
import { useRuntime } from '../../../runtime';
import { NOTIFICATIONS } from '../api/resources';
import { getDestination } from '../lib/destinations';

const { entity, path } = NOTIFICATIONS;

/** Opens notifications and marks them as read, also offline. */
export function useNotificationActions() {
  const navigation = useNavigation();
  const { submitChange } = useChanges();
  const { clock } = useRuntime();

  return useMemo(() => {
    function submitRead(notifications, request) {
      const values = { readAt: new Date(clock.getNow()).toISOString() };
      const patches = notifications.map(({ id }) => ({ entity, id, values }));
      submitChange({ entity, patches, ...request }).catch(showErrorToast);
    }

    function openNotification(notification) {
      const { id, title, readAt } = notification;
      if (!readAt)
        submitRead([notification], { url: `${path}/${id}/read`, label: `Mark “${title}” as read` });
      const { route, tab, params } = getDestination(notification);
      if (tab) openTab(navigation, tab, params);
      else navigation.navigate(route, params);
    }

    /** `notifications` are newest first. Any that arrive later stay unread. */
    function markAllRead(notifications) {
      submitRead(
        notifications.filter(({ readAt }) => !readAt),
        {
          url: `${path}/read-all`,
          body: { until: notifications[0].createdAt },
          label: 'Mark all notifications as read',
        },
      );
    }

    return { openNotification, markAllRead };
  }, [clock, navigation, submitChange]);
}
