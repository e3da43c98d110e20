import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ALL_MODULES } from '../../../test/contract';
import { createPhone, refuse, renderApp } from '../../../test/renderApp';

async function fillForm({ budget = '', modules } = {}) {
  const phone = await createPhone({ role: 'manager', modules });
  await renderApp(phone, 'ProjectForm');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Riverside');
  fireEvent.changeText(screen.getByLabelText('Budget in EUR'), budget);
  return phone;
}

test('a budget with a decimal comma is sent as a decimal string', async () => {
  const phone = await fillForm({ budget: '1250,75' });

  fireEvent.press(screen.getByText('Create project'));

  await waitFor(() => expect(phone.api.listRequests('POST', '/projects')).toHaveLength(1));
  expect(phone.api.listRequests('POST', '/projects')[0].body).toMatchObject({
    name: 'Riverside',
    budget: '1250.75',
  });
});

test('a budget that is not a number is not sent', async () => {
  const phone = await fillForm({ budget: '12k' });

  fireEvent.press(screen.getByText('Create project'));

  expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  expect(phone.api.listRequests('POST')).toEqual([]);
});

test('a refused project keeps its input', async () => {
  const phone = await fillForm();
  phone.api.on('POST /projects', refuse(422, 'invalid_reference', 'Something you picked no longer exists.'));

  fireEvent.press(screen.getByText('Create project'));

  expect(await screen.findByText('Something you picked no longer exists.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Riverside');
});

test('the form has no customer while Customers is off', async () => {
  await fillForm({ modules: ALL_MODULES.filter((module) => module !== 'crm') });

  expect(screen.queryByText('No customer')).toBeNull();
});
