import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

test('a request leads to the erasure of its sender, after a confirmation', async () => {
  const phone = await createPhone({ role: 'admin' });
  const requester = buildRecord('Member', {
    name: 'Owen Price',
    active: true,
    erasureRequestedAt: '2027-03-01T08:00:00Z',
  });
  phone.api.seed('/members', [phone.member, requester]);
  await renderApp(phone, 'Admin', { tab: 'privacy' });

  fireEvent.press(await screen.findByText('Owen Price asks to be deleted'));
  fireEvent.press(screen.getByText('Erase person'));
  await screen.findByText('The name becomes “Former member”.');
  expect(phone.api.listRequests('DELETE')).toEqual([]);
  fireEvent.press(screen.getByText('Erase for good'));

  await screen.findByText('Person erased');
  expect(phone.api.listRequests('DELETE', `/members/${requester.id}`)).toHaveLength(1);
});
