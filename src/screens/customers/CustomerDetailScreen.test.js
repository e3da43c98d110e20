import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRecord,
  createPhone,
  refuse,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../test/renderApp';

async function openCustomer({ role = 'manager', interactionCount = 0, ...values } = {}) {
  const phone = await createPhone({ role });
  const customer = buildRecord('Customer', { name: 'Harbour Homes', stage: 'lead', ...values });
  const interactions = Array.from({ length: interactionCount }, (_, index) =>
    buildRecord('Interaction', {
      customerId: customer.id,
      memberId: phone.member.id,
      text: `Entry ${index + 1}`,
      at: `2027-01-0${index + 1}T09:00:00Z`,
    }),
  );
  phone.api.seed('/customers', [customer]);
  phone.api.seed('/interactions', interactions);
  phone.api.seed('/contacts', [
    buildRecord('Contact', { customerId: customer.id, name: 'Grace Whitfield', phone: '07700 900231' }),
  ]);
  await renderApp(phone, 'CustomerDetail', { id: customer.id });
  await screen.findByText('Grace Whitfield');
  return { phone, customer };
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const listBodies = (phone, method) => phone.api.listRequests(method).map(({ body }) => body);

test('Call dials the customer', async () => {
  const { phone } = await openCustomer({ phone: '020 7946 0321' });

  await pressButton('Call');

  expect(phone.services.linking.openUrl).toHaveBeenCalledWith('tel:02079460321');
});

test('E-mail is hidden without an address', async () => {
  await openCustomer({ phone: '020 7946 0321' });

  expect(screen.queryByRole('button', { name: 'E-mail' })).toBeNull();
});

test('an employee can call a contact, but not edit it', async () => {
  await openCustomer({ role: 'employee' });

  await pressButton(/Grace Whitfield/);

  expect(await screen.findByText('Call 07700 900231')).toBeOnTheScreen();
  expect(screen.queryByText('Edit contact')).toBeNull();
});

test('a tap on a step sets the stage', async () => {
  const { phone } = await openCustomer();

  fireEvent.press(screen.getByRole('radio', { name: /Active/ }));

  await waitFor(() =>
    expect(listBodies(phone, 'PATCH')).toMatchObject([
      { stage: 'active', previousValues: { stage: 'lead' } },
    ]),
  );
});

test('Lost is saved only after confirmation', async () => {
  const { phone } = await openCustomer();
  fireEvent.press(screen.getByRole('radio', { name: /Lost/ }));
  await screen.findByText('Mark as lost?');
  expect(listBodies(phone, 'PATCH')).toEqual([]);

  await pressButton('Mark as lost');

  await waitFor(() => expect(listBodies(phone, 'PATCH')).toMatchObject([{ stage: 'lost' }]));
});

test('an employee cannot set the stage', async () => {
  await openCustomer({ role: 'employee' });

  expect(screen.queryByRole('radio')).toBeNull();
});

test('a call logged offline shows at once and is sent later', async () => {
  const { phone } = await openCustomer({ role: 'employee' });
  await setOnline(phone, false);
  await pressButton('Add note, call or meeting');
  fireEvent.press(await screen.findByRole('radio', { name: /Call/ }));
  fireEvent.changeText(screen.getByLabelText('Details'), 'Agreed the pour.');
  await pressButton('Save');
  await screen.findByText('Call · Test');

  await setOnline(phone, true);

  await waitFor(() =>
    expect(listBodies(phone, 'POST')).toMatchObject([{ kind: 'call', text: 'Agreed the pour.' }]),
  );
});

test('See all opens the entries beyond the latest three', async () => {
  await openCustomer({ interactionCount: 4 });
  await screen.findByText('Entry 4');
  expect(screen.queryByText('Entry 1')).toBeNull();

  await pressButton('See all');

  expect(await screen.findByText('Entry 1')).toBeOnTheScreen();
});

test('an edit leaves alone a field that a colleague changed meanwhile', async () => {
  const { phone, customer } = await openCustomer();
  await pressButton('More actions');
  await pressButton(/Edit customer/);
  fireEvent.changeText(await screen.findByLabelText('Phone'), '020 7946 0321');
  customer.name = 'Harbour Living';
  await sendLiveMessage(phone, { type: 'changed', entities: ['customer'] });

  await pressButton('Save');

  await waitFor(() => expect(listBodies(phone, 'PATCH')).toHaveLength(1));
  expect(listBodies(phone, 'PATCH')[0].previousValues).toEqual({ phone: null });
});

test('a refused deletion says why and keeps the customer', async () => {
  const { phone } = await openCustomer();
  phone.api.on('DELETE /customers/{id}', refuse(409, 'customer_has_projects', 'This customer has projects.'));
  await pressButton('More actions');
  await pressButton(/Delete customer/);

  await pressButton('Delete');

  expect(await screen.findByText('This customer has projects.')).toBeOnTheScreen();
  expect(screen.getByText('Activity', { includeHiddenElements: true })).toBeOnTheScreen();
});
