import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp } from '../../../test/renderApp';

async function openMember(values) {
  const phone = await createPhone({ role: 'admin', modules: [] });
  const member = buildRecord('Member', { name: 'Marcus Reid', role: 'employee', active: true, ...values });
  phone.api.seed('/members', [phone.member, member]);
  await renderApp(phone, 'MemberDetail', { id: member.id });
  await screen.findByText(member.name);
  return phone;
}

async function saveRole(label) {
  fireEvent.press(screen.getByRole('button', { name: 'Edit name and role' }));
  fireEvent.press(await screen.findByRole('radio', { name: label }));
  fireEvent.press(screen.getByText('Save'));
}

test('deactivation waits for a confirmation', async () => {
  const phone = await openMember();

  fireEvent.press(screen.getByRole('switch', { name: /^Active/ }));
  const confirmButton = await screen.findByText('Deactivate');
  expect(phone.api.listRequests('PATCH')).toEqual([]);
  fireEvent.press(confirmButton);

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
});

test('a refused role change shows the server’s reason', async () => {
  const phone = await openMember({ role: 'admin' });
  phone.api.on('PATCH /members/{id}', refuse(422, 'last_admin', 'A company needs an admin.'));

  await saveRole('Manager');

  expect(await screen.findByText('A company needs an admin.')).toBeOnTheScreen();
});

test('an erased member has nothing to edit', async () => {
  await openMember({ name: 'Former member', active: false, erasedAt: '2027-03-01T08:00:00Z' });

  expect(screen.getByText('This person has been erased')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Erase|Reset)/ })).toBeNull();
});
