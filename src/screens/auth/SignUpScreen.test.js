import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, refuse, renderApp } from '../../../test/renderApp';

const ACCOUNT = { name: 'Marcus Reid', email: 'marcus@example.com', password: 'correct horse' };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const listSignUps = (phone) => phone.api.listRequests('POST', '/auth/signup').map(({ body }) => body);

async function openSignUp(buttonName, locale) {
  const phone = await createPhone({ isSignedIn: false });
  Object.assign(phone.services.locale, locale);
  phone.api.on('POST /auth/signup', { member: phone.member, company: phone.company });
  await renderApp(phone);
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  fireEvent.changeText(await screen.findByLabelText('Your name'), ACCOUNT.name);
  fillField('E-mail', ACCOUNT.email);
  fillField('Password', ACCOUNT.password);
  return phone;
}

test('a new company gets the phone’s time zone and currency', async () => {
  const phone = await openSignUp('Create company');

  fillField('Company name', 'Northgate');
  pressButton('Create company');

  await screen.findByText('More');
  expect(listSignUps(phone)).toEqual([
    { ...ACCOUNT, companyName: 'Northgate', timeZone: 'Europe/Berlin', currency: 'EUR' },
  ]);
});

test('a phone without a usable region gets UTC and euros', async () => {
  await openSignUp('Create company', { getTimeZone: () => 'GMT+02:00', getCurrency: () => null });

  expect(screen.getByRole('button', { name: 'Time zone: UTC' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Currency: Euro' })).toBeOnTheScreen();
});

test('switching to an invite code keeps the account fields and sends no company', async () => {
  const phone = await openSignUp('Create company');

  fireEvent.press(screen.getByRole('radio', { name: 'Use invite code' }));
  fillField('Invite code', ' k7qm-4xtd ');
  pressButton('Join company');

  await screen.findByText('More');
  expect(listSignUps(phone)).toEqual([{ ...ACCOUNT, inviteCode: 'K7QM4XTD' }]);
});

test('an incomplete code is not sent', async () => {
  const phone = await openSignUp('Use invite code');

  fillField('Invite code', 'K7QM');
  pressButton('Join company');

  expect(await screen.findByText('Enter all 8 characters of the code.')).toBeOnTheScreen();
  expect(listSignUps(phone)).toEqual([]);
});

test('a refused code is explained and stays in its field', async () => {
  const phone = await openSignUp('Use invite code');
  phone.api.on(
    'POST /auth/signup',
    refuse(422, 'invalid_invite_code', 'Refused.', { fields: { inviteCode: 'This code has expired.' } }),
  );

  fillField('Invite code', 'k7qm4xtd');
  pressButton('Join company');

  expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XTD');
});

test('going back asks before discarding input', async () => {
  await openSignUp('Use invite code');

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
