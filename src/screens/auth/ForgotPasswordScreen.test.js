import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, renderApp } from '../../../test/renderApp';

async function openForgotPassword() {
  const phone = await createPhone({ isSignedIn: false });
  await renderApp(phone);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'marcus@example.com');
  fireEvent.press(screen.getByText('Forgot password?'));
  await screen.findByText('Forgot your password?');
  return phone;
}

test.each([
  [true, 'Check your inbox'],
  [false, 'Ask your admin for a code'],
])('with isEmailEnabled %s, a request leads to “%s”', async (isEmailEnabled, expected) => {
  const phone = await openForgotPassword();
  phone.api.on('POST /auth/forgot-password', { isEmailEnabled });

  fireEvent.press(screen.getByText('Send code'));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a code from an admin resets the password without asking for an e-mail', async () => {
  const phone = await openForgotPassword();
  phone.api.on('POST /auth/reset-password', { member: phone.member, company: phone.company });

  fireEvent.press(screen.getByText('I have a code'));
  fireEvent.changeText(await screen.findByLabelText('Reset code'), 'K7QM 4XTD');
  fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');
  fireEvent.press(screen.getByText('Save and sign in'));

  await screen.findByText('More');
  expect(phone.api.listRequests('POST', '/auth/forgot-password')).toEqual([]);
  expect(phone.api.listRequests('POST', '/auth/reset-password')[0].body).toEqual({
    email: 'marcus@example.com',
    code: 'K7QM4XTD',
    newPassword: 'battery staple',
  });
});
