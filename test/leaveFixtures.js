import { buildRecord, createPhone } from './renderApp';

/** A phone whose member has 20 days of leave, and a `colleague` named Marcus Reid. */
export async function createLeavePhone(options) {
  const phone = await createPhone(options);
  const colleague = buildRecord('Member', { name: 'Marcus Reid', role: 'employee', active: true });
  phone.api.seed('/members', [phone.member, colleague]);
  phone.api.on('GET /leave-balance', { year: 2027, allowanceDays: 20, remainingDays: 20 });
  return { ...phone, colleague };
}

/** A pending request of `member` for annual leave from Wednesday 10 to Friday 12 March 2027. */
export const buildLeaveRequest = (member, values) =>
  buildRecord('LeaveRequest', {
    memberId: member.id,
    type: 'annual',
    status: 'pending',
    startDate: '2027-03-10',
    endDate: '2027-03-12',
    days: 3,
    ...values,
  });
