import { screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

async function openAuditLog(values) {
  const phone = await createPhone({ role: 'admin' });
  const { id } = phone.member;
  phone.api.seed('/audit-logs', [
    buildRecord('AuditLog', { memberId: id, entityId: id, at: '2021-03-01T23:30:00Z', ...values }),
  ]);
  await renderApp(phone, 'AuditLog');
}

test.each([
  ['leave_request', 'approve', 'Approved a leave request'],
  ['member', 'export', 'Exported the data of Test Member'],
  ['auth_session', 'sign_in', 'Signed in'],
  ['tool_kit', 'hand_over', 'Changed tool kit (hand over)'],
])('entity %s with action %s reads “%s”', async (entity, action, expected) => {
  await openAuditLog({ entity, action });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a job’s entry is attributed to Shiftyard, in the company’s time zone', async () => {
  await openAuditLog({ memberId: null, entity: 'work_session', action: 'auto_close' });

  expect(await screen.findByText('Tue 2 Mar 2021, 00:30 · Shiftyard')).toBeOnTheScreen();
});
