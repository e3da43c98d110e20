import { formatCode } from '../../auth';

const getJoinInstruction = (companyName) =>
  `Join ${companyName} on Shiftyard: open the app, tap “Use invite code” and enter`;

export const formatInviteMessage = (companyName, invite) =>
  `${getJoinInstruction(companyName)} ${formatCode(invite.code)}`;

export function formatInviteList(companyName, invites) {
  const lines = invites.map(({ email, code }) => `${email}: ${formatCode(code)}`);
  return [`${getJoinInstruction(companyName)} your code.`, '', ...lines].join('\n');
}

export const formatResetMessage = (code) =>
  `To choose a new Shiftyard password, tap “Forgot password?”, then “I have a code”, and enter ${formatCode(code)}`;
