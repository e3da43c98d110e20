import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createLeavePhone } from '../../../test/leaveFixtures';
import { createPhone, renderApp, setOnline } from '../../../test/renderApp';

test('Home links to a module that has no section of its own', async () => {
  await renderApp(await createPhone({ modules: ['crm'] }));

  fireEvent.press(await screen.findByText('Customers'));

  expect(await screen.findByText(/^No customers yet/)).toBeOnTheScreen();
});

test('Home explains that no module is available to the member', async () => {
  await renderApp(await createPhone({ role: 'employee', modules: ['reports'] }));

  expect(await screen.findByText('Nothing is switched on for you')).toBeOnTheScreen();
});

test('the leave balance is available offline after opening only Home', async () => {
  const phone = await createLeavePhone({ modules: ['leave'] });
  await renderApp(phone);
  await waitFor(() => expect(phone.api.listRequests('GET', '/leave-balance')).toHaveLength(1));
  await setOnline(phone, false);

  fireEvent.press(screen.getByText('Leave'));

  expect(await screen.findByText(/of 20 days left/)).toBeOnTheScreen();
});
