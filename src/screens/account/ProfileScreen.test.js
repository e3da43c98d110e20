import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone, refuse, renderApp, setOnline } from '../../../test/renderApp';

async function openProfile() {
  const phone = await createPhone({ modules: [] });
  await renderApp(phone, 'Profile');
  await screen.findByText('member@example.com');
  return phone;
}

test('a wrong current password is shown beside its field', async () => {
  const phone = await openProfile();
  const fields = { currentPassword: 'This isn’t your current password.' };
  phone.api.on('POST /me/password', refuse(422, 'invalid_value', 'Refused.', { fields }));

  fireEvent.press(screen.getByText('Change password'));
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');
  fireEvent.press(screen.getByText('Save new password'));

  expect(await screen.findByText(fields.currentPassword)).toBeOnTheScreen();
});

test('a new name shows after saving', async () => {
  const phone = await openProfile();
  phone.api.on('PATCH /me', ({ body }) => Object.assign(phone.member, body));

  fireEvent.press(screen.getByRole('button', { name: 'Edit your name' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Marcus Reid');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Marcus Reid')).toBeOnTheScreen();
});

test('“Export my data” shares the export as a JSON file', async () => {
  const phone = await openProfile();
  const records = { scans: [{ at: '2027-03-01T07:00:00Z' }] };
  phone.api.on('GET /members/{id}/export', { records });

  fireEvent.press(screen.getByText('Export my data'));

  await waitFor(() => expect(phone.services.sharing.shareFile).toHaveBeenCalled());
  const [{ name, content }] = phone.services.sharing.shareFile.mock.lastCall;
  expect(name).toBe('shiftyard-data-test-member.json');
  expect(JSON.parse(content).records).toEqual(records);
});

test('an export offline says that it needs a connection', async () => {
  await setOnline(await openProfile(), false);

  fireEvent.press(screen.getByText('Export my data'));

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

test('a deletion request shows as waiting', async () => {
  const phone = await openProfile();
  phone.api.on('POST /me/erasure-request', () =>
    Object.assign(phone.member, { erasureRequestedAt: '2027-03-01T08:00:00Z' }),
  );

  fireEvent.press(screen.getByText('Ask to delete my account'));
  fireEvent.press(await screen.findByText('Send request'));

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});
