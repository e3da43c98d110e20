import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

const buildInvite = (values) =>
  buildRecord('Invite', { code: 'K7QM4XTD', role: 'employee', email: null, ...values });

async function openMembers(invites = []) {
  const phone = await createPhone({ role: 'admin' });
  phone.api.seed('/members', [
    phone.member,
    buildRecord('Member', { name: 'Sofía Núñez', role: 'employee', active: true }),
    buildRecord('Member', { name: 'Owen Price', role: 'employee', active: false }),
  ]);
  phone.api.seed('/invites', invites);
  await renderApp(phone, 'Admin', { tab: 'members' });
  await screen.findByText('Sofía Núñez');
  return phone;
}

test('an inactive member is listed only under Inactive', async () => {
  await openMembers();
  expect(screen.queryByText('Owen Price')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: /^Inactive/ }));

  expect(await screen.findByText('Owen Price')).toBeOnTheScreen();
});

test('search ignores accents', async () => {
  await openMembers();

  fireEvent.changeText(screen.getByLabelText('Search by name or e-mail'), 'nunez');

  await waitFor(() => expect(screen.queryByText('Test Member')).toBeNull());
  expect(screen.getByText('Sofía Núñez')).toBeOnTheScreen();
});

test('a new invite has the chosen role, and its code can be shared', async () => {
  const phone = await openMembers();
  phone.api.on('POST /invites', ({ body }) => buildInvite(body));

  fireEvent.press(screen.getByText('Invite people'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Manager' }));
  fireEvent.press(screen.getByText('Create code'));
  fireEvent.press(await screen.findByText('Share'));

  expect(screen.getByText('Manager invite')).toBeOnTheScreen();
  expect(phone.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Test Company.*K7QM 4XTD/),
  );
});

test('an open invite can be revoked', async () => {
  const invite = buildInvite();
  const phone = await openMembers([invite]);

  fireEvent.press(screen.getByRole('radio', { name: /^Invited/ }));
  fireEvent.press(await screen.findByText('K7QM 4XTD'));
  fireEvent.press(await screen.findByText('Revoke code'));
  fireEvent.press(await screen.findByText('Revoke'));

  await screen.findByText('Code revoked');
  expect(phone.api.listRequests('DELETE', `/invites/${invite.id}`)).toHaveLength(1);
});
