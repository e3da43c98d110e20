import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressBackButton } from '../../../test/deviceEvents';
import { createPhone, refuse, renderApp } from '../../../test/renderApp';

async function renderSignIn() {
  const phone = await createPhone({ isSignedIn: false });
  await renderApp(phone);
  await screen.findByLabelText('E-mail');
  return phone;
}

const pressSignIn = () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

const waitForAnnouncement = (text) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(text),
    ),
  );

test('the sign-in fields ask for the e-mail keypad and the saved login', async () => {
  await renderSignIn();

  expect(screen.getByLabelText('E-mail').props).toMatchObject({
    inputMode: 'email',
    autoCapitalize: 'none',
    textContentType: 'username',
  });
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
});

test('a screen reader hears why a form is invalid', async () => {
  await renderSignIn();

  pressSignIn();

  await waitForAnnouncement('Enter your password.');
});

test('a screen reader hears the refusal of the server', async () => {
  const phone = await renderSignIn();
  phone.api.on('POST /auth/login', refuse(401, 'invalid_credentials', 'That password is wrong.'));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'member@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong-password');

  pressSignIn();

  await waitForAnnouncement('That password is wrong.');
});

test('the back button asks before it discards input', async () => {
  await renderApp(await createPhone({ role: 'manager', modules: ['crm'] }), 'CustomerForm');
  fireEvent.changeText(await screen.findByLabelText('Phone'), '030 1234');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
