import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp, setOnline } from '../../../test/renderApp';
import { startEachTestAt } from '../../../test/startEachTestAt';

startEachTestAt('2027-03-01T08:00Z');

async function renderFleet() {
  const phone = await createPhone();
  phone.api.seed('/assets', [
    buildRecord('Asset', { name: 'Asset A', status: 'retired' }),
    buildRecord('Asset', { name: 'Asset B', tag: 'NG23 VNB' }),
    buildRecord('Asset', { name: 'Asset C', serviceDue: '2027-03-04' }),
    buildRecord('Asset', { name: 'Asset D', status: 'maintenance', serviceDue: '2027-02-26' }),
  ]);
  await renderApp(phone, 'Assets');
  await screen.findByText('Asset A');
  return phone;
}

const listNames = () => screen.queryAllByText(/^Asset [A-D]$/).map((text) => text.props.children);

test('assets that need a service come first, and retired ones last', async () => {
  await renderFleet();

  expect(listNames()).toEqual(['Asset D', 'Asset C', 'Asset B', 'Asset A']);
});

test('a chip filters by status', async () => {
  await renderFleet();

  fireEvent.press(screen.getByRole('radio', { name: /^Maintenance/ }));

  await waitFor(() => expect(listNames()).toEqual(['Asset D']));
});

test('the search finds a number plate offline', async () => {
  await setOnline(await renderFleet(), false);

  fireEvent.changeText(screen.getByLabelText('Search vehicles and equipment'), 'ng23');

  await waitFor(() => expect(listNames()).toEqual(['Asset B']));
});

test('a manager’s empty list offers to create or import', async () => {
  await renderApp(await createPhone({ role: 'manager' }), 'Assets');

  expect(await screen.findByLabelText('Create first asset')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import from a file')).toBeOnTheScreen();
});

test('an employee’s empty list has no way to add', async () => {
  await renderApp(await createPhone(), 'Assets');

  expect(await screen.findByText('No assets yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Add asset|Create first asset|Import/)).toBeNull();
});
