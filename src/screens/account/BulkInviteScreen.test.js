import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp } from '../../../test/renderApp';

async function submitAddresses(addresses, response) {
  const phone = await createPhone({ role: 'admin' });
  phone.api.on('POST /invite-batches', response);
  await renderApp(phone, 'BulkInvite', { role: 'employee' });
  fireEvent.changeText(await screen.findByLabelText('E-mail addresses'), addresses);
  fireEvent.press(screen.getByText('Invite everyone'));
  return phone;
}

test('the shared list pairs each address with its code', async () => {
  const invites = [
    buildRecord('Invite', { email: 'tom@example.com', code: 'K7QM4XTD' }),
    buildRecord('Invite', { email: 'priya@example.com', code: 'AC34DE79' }),
  ];
  const phone = await submitAddresses('tom@example.com priya@example.com', { invites });

  fireEvent.press(await screen.findByText('Share list'));

  expect(phone.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('tom@example.com: K7QM 4XTD\npriya@example.com: AC34 DE79'),
  );
});

test('addresses of members are named', async () => {
  await submitAddresses('member@example.com', { invites: [], memberAddresses: ['member@example.com'] });

  expect(await screen.findByText('Already in your company')).toBeOnTheScreen();
  expect(screen.queryByText('Share list')).toBeNull();
});

test('a refused list stays in its field', async () => {
  const message = '“tom@” isn’t a valid e-mail address.';
  await submitAddresses('tom@', refuse(422, 'invalid_value', message, { fields: { addresses: message } }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue('tom@');
});
