import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp, setOnline } from '../../../test/renderApp';
import { startEachTestAt } from '../../../test/startEachTestAt';

startEachTestAt('2027-03-01T08:00Z');

async function renderOverdueTruck(role) {
  const phone = await createPhone({ role });
  const truck = buildRecord('Asset', { name: 'Truck', status: 'maintenance', serviceDue: '2027-02-26' });
  phone.api.seed('/assets', [truck]);
  await renderApp(phone, 'AssetDetail', { id: truck.id });
  await screen.findByText('Service overdue since Fri 26 Feb');
  return phone;
}

test('"Mark serviced" records today, sets the next date and ends the maintenance', async () => {
  const phone = await renderOverdueTruck('manager');
  fireEvent.press(screen.getByLabelText('Mark serviced'));
  fireEvent.press(await screen.findByText('3 months'));

  fireEvent.press(screen.getByLabelText('Record service'));

  await waitFor(() => expect(phone.api.listRequests('PATCH')).toHaveLength(1));
  expect(phone.api.listRequests('PATCH')[0].body).toMatchObject({
    lastServicedOn: '2027-03-01',
    serviceDue: '2027-06-01',
    status: 'available',
  });
});

test('a service recorded offline clears the flag at once', async () => {
  await setOnline(await renderOverdueTruck('manager'), false);
  fireEvent.press(screen.getByLabelText('Mark serviced'));

  fireEvent.press(await screen.findByLabelText('Record service'));

  expect(await screen.findByText('To sync')).toBeOnTheScreen();
  expect(screen.queryByText(/Service overdue/)).toBeNull();
});

test('an employee can only read', async () => {
  await renderOverdueTruck('employee');

  expect(screen.queryByLabelText(/Mark serviced|Edit asset/)).toBeNull();
});
