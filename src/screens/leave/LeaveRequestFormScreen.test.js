import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLeaveRequest, createLeavePhone } from '../../../test/leaveFixtures';
import { buildRecord, refuse, renderApp } from '../../../test/renderApp';
import { startEachTestAt } from '../../../test/startEachTestAt';

startEachTestAt('2027-03-01T08:00Z');

async function selectDays(...days) {
  for (const day of days) fireEvent.press(await screen.findByLabelText(new RegExp(`day ${day} March 2027`)));
}

test('the count follows the range and leaves out holidays', async () => {
  const phone = await createLeavePhone();
  phone.api.seed('/holidays', [buildRecord('Holiday', { date: '2027-03-12' })]);
  await renderApp(phone, 'LeaveRequestForm');

  await selectDays(11, 16);

  expect(await screen.findByLabelText('From 20 to 17 days left')).toBeOnTheScreen();
  expect(screen.getByText('3 days')).toBeOnTheScreen();
});

test('one day is a morning or an afternoon, never both', async () => {
  const phone = await createLeavePhone();
  await renderApp(phone, 'LeaveRequestForm');
  await selectDays(11);
  fireEvent.press(await screen.findByText('Afternoon only'));
  fireEvent.press(screen.getByText('Morning only'));

  fireEvent.press(screen.getByLabelText('Send request'));

  await waitFor(() => expect(phone.api.listRequests('POST', '/leave-requests')).toHaveLength(1));
  expect(phone.api.listRequests('POST', '/leave-requests')[0].body).toMatchObject({
    startDate: '2027-03-11',
    endDate: '2027-03-11',
    startsAtNoon: false,
    endsAtNoon: true,
  });
});

test('an overlapping range cannot be sent', async () => {
  const phone = await createLeavePhone();
  phone.api.seed('/leave-requests', [buildLeaveRequest(phone.member)]);
  await renderApp(phone, 'LeaveRequestForm');

  await selectDays(12, 16);

  expect(await screen.findByText('They overlap your pending leave (Wed 10 – Fri 12 Mar).')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send request')).toBeDisabled();
});

test('a refusal by the server is shown and keeps the input', async () => {
  const phone = await createLeavePhone();
  phone.api.on('POST /leave-requests', refuse(422, 'insufficient_balance', 'Not enough leave any more.'));
  await renderApp(phone, 'LeaveRequestForm');
  await selectDays(11, 16);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Wedding');

  fireEvent.press(screen.getByLabelText('Send request'));

  expect(await screen.findByText('Not enough leave any more.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
  expect(screen.getByText('4 days')).toBeOnTheScreen();
});
