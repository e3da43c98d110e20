import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createPhone, refuse, renderApp, setOnline } from '../../../test/renderApp';

async function openSignIn() {
  const phone = await createPhone({ isSignedIn: false });
  phone.api.on('POST /auth/login', { member: phone.member, company: phone.company });
  await renderApp(phone);
  await screen.findByText('Welcome back');
  return phone;
}

function submitCredentials(email, password) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in opens the app', async () => {
  const phone = await openSignIn();

  submitCredentials('marcus@example.com', 'correct horse');

  expect(await screen.findByText('More')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST', '/auth/login')[0].body).toEqual({
    email: 'marcus@example.com',
    password: 'correct horse',
  });
});

test('a wrong password shows the refusal and keeps the input', async () => {
  const phone = await openSignIn();
  phone.api.on(
    'POST /auth/login',
    refuse(401, 'invalid_credentials', 'The e-mail or the password is wrong.'),
  );

  submitCredentials('marcus@example.com', 'wrong password');

  expect(await screen.findByText('The e-mail or the password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('marcus@example.com');
});

test('invalid fields are named before anything is sent', async () => {
  const phone = await openSignIn();

  submitCredentials('marcus', '');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST')).toEqual([]);
});

test('signing in offline says that it needs a connection', async () => {
  await setOnline(await openSignIn(), false);

  submitCredentials('marcus@example.com', 'correct horse');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

test('the hero collapses to the logo while the keyboard is open', async () => {
  await openSignIn();
  expect(screen.getByText(/^Every crew/)).toBeOnTheScreen();

  const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await act(async () =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }),
  );

  expect(screen.queryByText(/^Every crew/)).toBeNull();
  expect(screen.getByText('Shiftyard')).toBeOnTheScreen();
});
