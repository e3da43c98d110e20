import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

/** Serves an all-time leaderboard that a colleague leads, and no points for the other periods. */
async function createPhoneWithLeader(role) {
  const phone = await createPhone({ role });
  const leader = buildRecord('Member', { name: 'Priya Shah' });
  phone.api.seed('/members', [phone.member, leader]);
  phone.api.on('GET /leaderboard', ({ params }) => ({
    entries: params.period === 'all_time' ? [{ memberId: leader.id, points: 420, rank: 1 }] : [],
    ownEntry: { memberId: phone.member.id, points: 0, rank: 2 },
  }));
  return { phone, leader };
}

test('a member without points still finds their own row', async () => {
  await renderApp((await createPhoneWithLeader()).phone, 'Leaderboard');

  await screen.findByLabelText('Rank 1, Priya Shah, 420 points');

  expect(screen.getAllByText('You')).not.toHaveLength(0);
});

test('a period without points says so', async () => {
  await renderApp((await createPhoneWithLeader()).phone, 'Leaderboard');

  fireEvent.press(await screen.findByText('Week'));

  expect(await screen.findByText('No points this week yet')).toBeOnTheScreen();
});

test('a locked badge says how much is missing', async () => {
  const { phone } = await createPhoneWithLeader();
  phone.api.on('GET /point-summary', { badges: [{ kind: 'points_club', count: 345, targetCount: 500 }] });

  await renderApp(phone, 'Leaderboard');

  expect(await screen.findByText('155 to go')).toBeOnTheScreen();
});

test('a manager opens the awards of a member', async () => {
  const { phone, leader } = await createPhoneWithLeader('manager');
  phone.api.seed('/point-events', [
    buildRecord('PointEvent', {
      memberId: leader.id,
      reason: 'task_done',
      points: 10,
      taskTitle: 'Pour slab',
    }),
  ]);
  await renderApp(phone, 'Leaderboard');

  fireEvent.press(await screen.findByText('Priya'));

  expect(await screen.findByText('Pour slab')).toBeOnTheScreen();
});
