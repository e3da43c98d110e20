import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, renderApp, setOnline } from '../../../test/renderApp';

async function openModules() {
  const phone = await createPhone({ role: 'admin', modules: ['projects', 'leave'] });
  phone.api.on('PATCH /company', ({ body }) => Object.assign(phone.company, body));
  await renderApp(phone, 'Admin', { tab: 'modules' });
  return phone;
}

const findSwitch = (name, state) => screen.findByRole('switch', { name, ...state });

test('switching a module off waits for a confirmation', async () => {
  const phone = await openModules();

  fireEvent.press(await findSwitch(/^Leave/));
  const confirmButton = await screen.findByRole('button', { name: 'Switch off' });
  expect(phone.api.listRequests('PATCH')).toEqual([]);
  fireEvent.press(confirmButton);

  await findSwitch(/^Leave/, { checked: false });
  expect(phone.company.modules).toEqual(['projects']);
});

test('switching a module on keeps the others', async () => {
  const phone = await openModules();

  fireEvent.press(await findSwitch(/^Assets/));

  await findSwitch(/^Assets/, { checked: true });
  expect(phone.company.modules).toEqual(['projects', 'leave', 'assets']);
});

test('offline, a switch stays as it is and says why', async () => {
  await setOnline(await openModules(), false);

  fireEvent.press(await findSwitch(/^Assets/));

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(await findSwitch(/^Assets/)).not.toBeChecked();
});
