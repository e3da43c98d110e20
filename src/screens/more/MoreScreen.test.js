import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, renderApp, sendLiveMessage, setOnline } from '../../../test/renderApp';

test('an employee has no Admin entry', async () => {
  await renderApp(await createPhone({ role: 'employee' }), 'More');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Admin')).toBeNull();
});

test('a promotion shows the Admin entry without a restart', async () => {
  const phone = await createPhone({ role: 'employee' });
  await renderApp(phone, 'More');
  await screen.findByText('Employee');

  phone.member.role = 'admin';
  await sendLiveMessage(phone, { type: 'changed', entities: ['member'] });

  // Once as the role badge, and once as the entry.
  expect(await screen.findAllByText('Admin')).toHaveLength(2);
});

test('the offline bar opens Waiting changes', async () => {
  const phone = await createPhone();
  await renderApp(phone, 'More');
  await setOnline(phone, false);

  fireEvent.press(await screen.findByText('You’re offline'));

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});
