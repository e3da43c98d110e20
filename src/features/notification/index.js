export { NotificationBell } from './components/NotificationBell';
export { NotificationDay } from './components/NotificationDay';
export { PushAlert } from './components/PushAlert';
export { useNotificationActions } from './hooks/useNotificationActions';
export { useNotifications } from './hooks/useNotifications';
