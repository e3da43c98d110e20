import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLeaveRequest, createLeavePhone } from '../../../test/leaveFixtures';
import { refuse, renderApp, setOnline } from '../../../test/renderApp';
import { startEachTestAt } from '../../../test/startEachTestAt';

startEachTestAt('2027-03-01T08:00Z');

describe('my leave', () => {
  test('the balance shows pending days beside the days left', async () => {
    const phone = await createLeavePhone();
    phone.api.seed('/leave-requests', [
      buildLeaveRequest(phone.member),
      buildLeaveRequest(phone.member, { status: 'approved', startDate: '2027-02-15', endDate: '2027-02-19' }),
    ]);
    await renderApp(phone, 'Leave');

    expect(await screen.findByText('15 of 20 days left')).toBeOnTheScreen();
    expect(screen.getByText('3 pending')).toBeOnTheScreen();
    expect(screen.getByText('12 unplanned')).toBeOnTheScreen();
  });

  test('an employee has no Approvals, even through a link', async () => {
    const phone = await createLeavePhone();
    await renderApp(phone, 'Leave', { tab: 'approvals' });

    expect(await screen.findByText('Decided requests appear here.')).toBeOnTheScreen();
    expect(phone.api.listRequests('GET', '/leave-approvals')).toEqual([]);
  });

  test('a pending request can be cancelled offline', async () => {
    const phone = await createLeavePhone();
    const request = buildLeaveRequest(phone.member);
    phone.api.seed('/leave-requests', [request]);
    await renderApp(phone, 'Leave');
    fireEvent.press(await screen.findByLabelText('Cancel request'));
    await screen.findByText('Cancel this request?');
    await setOnline(phone, false);

    fireEvent.press(screen.getAllByLabelText('Cancel request').at(-1));

    expect(await screen.findByText('0 pending')).toBeOnTheScreen();
    await setOnline(phone, true);
    await waitFor(() =>
      expect(phone.api.listRequests('POST', `/leave-requests/${request.id}/cancel`)).toHaveLength(1),
    );
  });

  test('a failed balance offers a retry', async () => {
    const phone = await createLeavePhone();
    phone.api.on('GET /leave-balance', refuse(500, 'internal'));
    await renderApp(phone, 'Leave');
    await screen.findByText('Couldn’t load your leave');
    phone.api.on('GET /leave-balance', { allowanceDays: 12 });

    fireEvent.press(screen.getByLabelText('Retry'));

    expect(await screen.findByText('12 of 12 days left')).toBeOnTheScreen();
  });
});

describe('approvals', () => {
  async function renderQueue() {
    const phone = await createLeavePhone({ role: 'manager' });
    const impact = {
      balances: [{ year: 2027, remainingDays: 15, remainingDaysAfter: 12 }],
      clashes: [{ projectName: 'Riverside', shiftCount: 2 }],
      othersAwayCount: 0,
    };
    const request = buildLeaveRequest(phone.colleague, { impact });
    phone.api.on('GET /leave-approvals', { items: [request] });
    await renderApp(phone, 'Leave', { tab: 'approvals' });
    await screen.findByText('Marcus Reid');
    const listDecisions = (action) =>
      phone.api.listRequests('POST', `/leave-requests/${request.id}/${action}`);
    return { phone, listDecisions };
  }

  test('a card shows the balance afterwards and the clashing shifts', async () => {
    await renderQueue();

    expect(screen.getByText('15 days left now, 12 after approval')).toBeOnTheScreen();
    expect(screen.getByText('Clashes with 2 Riverside shifts')).toBeOnTheScreen();
  });

  test('an approved request leaves the queue', async () => {
    const { phone, listDecisions } = await renderQueue();
    fireEvent.press(screen.getByLabelText('Approve'));
    phone.api.on('GET /leave-approvals', { items: [] });

    fireEvent.press(await screen.findByLabelText('Approve leave'));

    expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
    expect(listDecisions('approve')).toHaveLength(1);
  });

  test('a rejection is not sent without a reason', async () => {
    const { listDecisions } = await renderQueue();
    fireEvent.press(screen.getByLabelText('Reject'));

    fireEvent.press(await screen.findByLabelText('Reject request'));

    expect(await screen.findByText('Say why, so they can plan around it.')).toBeOnTheScreen();
    expect(listDecisions('reject')).toEqual([]);
  });

  test('a refused decision shows why and keeps the reason', async () => {
    const { phone } = await renderQueue();
    phone.api.on('POST /leave-requests/{id}/reject', refuse(409, 'leave_not_pending', 'Already approved.'));
    fireEvent.press(screen.getByLabelText('Reject'));
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Slab pour');

    fireEvent.press(screen.getByLabelText('Reject request'));

    expect(await screen.findByText('Already approved.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Slab pour')).toBeOnTheScreen();
  });

  test('offline, decisions are disabled and say why', async () => {
    const { phone } = await renderQueue();

    await setOnline(phone, false);

    expect(screen.getByText('Leave decisions need a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Approve')).toBeDisabled();
  });

  test('the tile on Home opens the queue', async () => {
    const phone = await createLeavePhone({ role: 'manager' });
    phone.api.on('GET /home', { leave: { approvalCount: 3, oldestCreatedAt: '2027-02-25T07:00:00Z' } });
    await renderApp(phone, 'Home');

    fireEvent.press(await screen.findByText('Oldest from Thu 25 Feb'));

    expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
  });
});
