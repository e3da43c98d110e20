import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp } from '../../../test/renderApp';

const COST_LABEL = 'Cost per hour (EUR)';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openMember(rates = []) {
  const phone = await createPhone({ role: 'admin' });
  phone.api.seed(
    '/pay-rates',
    rates.map((rate) => buildRecord('PayRate', { ...rate, memberId: phone.member.id })),
  );
  await renderApp(phone, 'MemberDetail', { id: phone.member.id });
  return phone;
}

async function submitRate(hourlyCost) {
  await press('Add rate');
  fireEvent.changeText(await screen.findByLabelText(COST_LABEL), hourlyCost);
  await press('Save');
}

test('a rate typed with a decimal comma is saved and listed', async () => {
  await openMember();

  await submitRate('27,83');

  expect(await screen.findByText('€27.83 an hour')).toBeOnTheScreen();
});

test('a rate that is not a number is not sent', async () => {
  const phone = await openMember();

  await submitRate('abc');

  expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  expect(phone.api.listRequests('POST', '/pay-rates')).toEqual([]);
});

test('a refused rate keeps its input', async () => {
  const phone = await openMember();
  const message = 'Another rate starts on this day.';
  phone.api.on('POST /pay-rates', refuse(422, 'invalid_value', message, { fields: { validFrom: message } }));

  await submitRate('30');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(COST_LABEL)).toHaveDisplayValue('30');
});

test('a future rate is not the current one', async () => {
  await openMember([
    { hourlyCost: '25', validFrom: '2020-01-01' },
    { hourlyCost: '30', validFrom: '2199-01-01' },
  ]);

  expect(await screen.findByRole('button', { name: /€25.00/ })).toHaveTextContent(/Current/);
});

test('a corrected rate replaces the old one', async () => {
  await openMember([{ hourlyCost: '52', validFrom: '2020-01-01' }]);
  await press(/€52.00/);

  fireEvent.changeText(await screen.findByLabelText(COST_LABEL), '25');
  await press('Save');

  expect(await screen.findByText('€25.00 an hour')).toBeOnTheScreen();
  expect(screen.queryByText('€52.00 an hour')).toBeNull();
});

test('a rate is deleted only after a confirmation', async () => {
  const phone = await openMember([{ hourlyCost: '25', validFrom: '2020-01-01' }]);
  await press(/€25.00/);

  await press('Delete rate');
  expect(phone.api.listRequests('DELETE')).toEqual([]);
  await press('Delete');

  await waitFor(() => expect(phone.api.listRequests('DELETE')).toHaveLength(1));
});
