import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp, sendLiveMessage, setOnline } from '../../../test/renderApp';

const cement = buildRecord('Material', { name: 'Cement', unit: 'bags', quantity: '4', minQuantity: '5' });

const buildNotification = (values) =>
  buildRecord('Notification', {
    kind: 'low_stock',
    title: 'Low stock: Cement',
    body: '4 bags left.',
    entity: 'material',
    entityId: cement.id,
    ...values,
  });

async function createPhoneWithInbox(notifications) {
  const phone = await createPhone({ role: 'manager' });
  phone.api.seed('/materials', [cement]);
  phone.api.on('GET /notifications', { items: notifications });
  phone.api.on('POST /notifications/{id}/read', { ...notifications[0], readAt: '2027-03-02T07:00:00Z' });
  return phone;
}

test('the bell on Home shows the unread count and opens the inbox', async () => {
  const phone = await createPhone();
  phone.api.on('GET /home', { notifications: { unreadCount: 3 } });
  await renderApp(phone);

  fireEvent.press(await screen.findByLabelText('Notifications, 3 unread'));

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('notifications are grouped by the day of the company', async () => {
  const createdAts = ['2024-03-04T22:30:00Z', '2024-03-04T23:30:00Z'];
  await renderApp(
    await createPhoneWithInbox(createdAts.map((createdAt) => buildNotification({ createdAt }))),
    'Notifications',
  );

  expect(await screen.findByText('Tue 5 Mar 2024')).toBeOnTheScreen();
  expect(screen.getByText('Mon 4 Mar 2024')).toBeOnTheScreen();
});

test('a tap opens the record and marks the notification as read', async () => {
  const notification = buildNotification();
  const phone = await createPhoneWithInbox([notification]);
  await renderApp(phone, 'Notifications');

  fireEvent.press(await screen.findByText('Low stock: Cement'));

  expect(await screen.findByText('History')).toBeOnTheScreen();
  await waitFor(() =>
    expect(phone.api.listRequests('POST', `/notifications/${notification.id}/read`)).toHaveLength(1),
  );
});

test('a notification about an import opens the list', async () => {
  const entityId = '00000000-0000-0000-0000-000000000000';
  await renderApp(
    await createPhoneWithInbox([buildNotification({ title: 'Import finished', entityId })]),
    'Notifications',
  );

  fireEvent.press(await screen.findByText('Import finished'));

  expect(await screen.findByLabelText('Search materials')).toBeOnTheScreen();
});

test('marking all as read offline covers only what the member has seen', async () => {
  const notification = buildNotification();
  const phone = await createPhoneWithInbox([notification]);
  await renderApp(phone, 'Notifications');
  await screen.findByLabelText('Unread');
  await setOnline(phone, false);

  fireEvent.press(screen.getByLabelText('Mark all as read'));
  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
  await setOnline(phone, true);

  await waitFor(() =>
    expect(phone.api.listRequests('POST', '/notifications/read-all')).toMatchObject([
      { body: { until: notification.createdAt } },
    ]),
  );
});

test('an alert in the open app leads to its record', async () => {
  const phone = await createPhoneWithInbox([buildNotification()]);
  await renderApp(phone, 'More');
  await screen.findByText('Sign out');

  await sendLiveMessage(phone, { type: 'push', title: 'Low stock: Cement', body: '4 bags left.' });
  fireEvent.press(await screen.findByText('View'));

  expect(await screen.findByText('History')).toBeOnTheScreen();
});
