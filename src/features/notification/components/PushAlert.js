import { useNavigation } from '@react-navigation/native';

import { useLiveMessage } from '../../../api';
import { showToast } from '../../../components';
import { useRuntime } from '../../../runtime';
import { NOTIFICATIONS } from '../api/resources';
import { useNotificationActions } from '../hooks/useNotificationActions';

/** Shows each alert that the push gateway sends while the app is open. */
export function PushAlert() {
  const navigation = useNavigation();
  const { api, services } = useRuntime();
  const { openNotification } = useNotificationActions();

  // An alert carries only its text, so the record comes from the newest inbox entry with that text.
  async function openAlert({ title, body }) {
    const inbox = await api.get(NOTIFICATIONS.path).catch(() => null);
    const notification = inbox?.items.find((item) => item.title === title && item.body === body);
    if (notification) openNotification(notification);
    else navigation.navigate('Notifications');
  }

  useLiveMessage('push', (alert) => {
    services.haptics.signalImpact();
    showToast(`${alert.title}\n${alert.body}`, {
      icon: 'notifications',
      action: { label: 'View', onPress: () => openAlert(alert) },
    });
  });

  return null;
}
