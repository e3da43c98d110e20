import { screen } from '@testing-library/react-native';

import { buildLeaveRequest, createLeavePhone } from '../../../test/leaveFixtures';
import { renderApp } from '../../../test/renderApp';
import { startEachTestAt } from '../../../test/startEachTestAt';

startEachTestAt('2027-03-01T08:00Z');

async function renderRequest(phone, request) {
  phone.api.seed('/leave-requests', [request]);
  await renderApp(phone, 'LeaveRequestDetail', { id: request.id });
  await screen.findByText('Timeline');
}

test('the timeline says who decided, when and why', async () => {
  const phone = await createLeavePhone();
  const decision = { reviewerId: phone.colleague.id, decidedAt: '2027-02-26T08:15:00Z', reason: 'Slab pour' };

  await renderRequest(phone, buildLeaveRequest(phone.member, { status: 'rejected', ...decision }));

  expect(await screen.findByText('Rejected by Marcus Reid')).toBeOnTheScreen();
  expect(screen.getByText('Fri 26 Feb, 09:15 “Slab pour”')).toBeOnTheScreen();
});

test.each([
  ['employee', 'member', 'pending', ['Cancel request']],
  ['employee', 'member', 'approved', []],
  ['manager', 'member', 'pending', ['Cancel request']],
  ['manager', 'member', 'approved', []],
  ['manager', 'colleague', 'pending', ['Reject', 'Approve']],
  ['manager', 'colleague', 'approved', ['Cancel leave']],
  ['admin', 'member', 'pending', ['Reject', 'Approve', 'Cancel request']],
])(
  'role %s, with the %s’s request %s, has the actions %j',
  async (role, requester, status, expectedLabels) => {
    const phone = await createLeavePhone({ role });

    await renderRequest(phone, buildLeaveRequest(phone[requester], { status }));

    const labels = ['Reject', 'Approve', 'Cancel leave', 'Cancel request'].filter((label) =>
      screen.queryByLabelText(label),
    );
    expect(labels).toEqual(expectedLabels);
  },
);
