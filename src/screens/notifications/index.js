import { NotificationBell, PushAlert } from '../../features/notification';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsArea = {
  routes: [{ name: 'Notifications', title: 'Notifications', Component: NotificationsScreen }],
  sections: [
    { slot: 'homeHeader', key: 'bell', order: 10, Component: NotificationBell },
    { slot: 'root', key: 'pushAlert', order: 20, Component: PushAlert },
  ],
};
